import type { RequestChannel } from '@/ports/request-channel';
import { getMediaRequestsModule, type RequestEventName } from '../../../modules/media-session/src';

/** Requests and replies cross the native boundary as JSON. */
export function createRequestChannel<Request, Reply>(
  eventName: RequestEventName,
): RequestChannel<Request, Reply> {
  const nativeModule = getMediaRequestsModule();

  return {
    subscribe(listener) {
      const subscription = nativeModule.addListener(eventName, ({ requestId, requestJson }) =>
        listener({ requestId, request: JSON.parse(requestJson) }),
      );
      return () => subscription.remove();
    },
    sendReply: (requestId, reply) => nativeModule.sendReply(requestId, JSON.stringify(reply)),
  };
}
