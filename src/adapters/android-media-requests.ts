import type { CarReply, CarRequest, CarScreen } from '@/ports/car-screen';
import type { WidgetReply, WidgetRequest } from '@/ports/home-widgets';
import type { RequestChannel } from '@/ports/request-channel';
import type { VoiceAssistant } from '@/ports/voice-assistant';
import { getMediaRequestsModule, type RequestEventName } from '../../modules/media-session/src';

function createRequestChannel<Request, Reply>(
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

export function createAndroidCarScreen(): CarScreen {
  return {
    ...createRequestChannel<CarRequest, CarReply>('onCarRequest'),
    publishTabs(tabs) {
      const titlesByTabId = Object.fromEntries(tabs.map(({ id, title }) => [id, title]));
      getMediaRequestsModule().publishCarTabs(titlesByTabId);
    },
  };
}

export function createAndroidVoiceAssistant(): VoiceAssistant {
  return createRequestChannel('onVoiceRequest');
}

/** The button presses of the home-screen widgets, which go straight to the playback service. */
export function createAndroidWidgetRequests(): RequestChannel<WidgetRequest, WidgetReply> {
  return createRequestChannel('onWidgetRequest');
}
