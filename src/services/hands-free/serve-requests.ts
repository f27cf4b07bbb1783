import type { RequestChannel } from '@/ports/request-channel';
import type { Unsubscribe } from '@/ports/subscription';

/** Replies once to each request, also when `handleRequest` rejects: the system is waiting. */
export function serveRequests<Request, Reply>(
  channel: RequestChannel<Request, Reply>,
  handleRequest: (request: Request) => Promise<Reply>,
  createFailureReply: () => Reply,
): Unsubscribe {
  return channel.subscribe(async ({ requestId, request }) => {
    const reply = await handleRequest(request).catch((error: unknown) => {
      console.error(`Request failed: requestId=${requestId}`, error);
      return createFailureReply();
    });
    channel.sendReply(requestId, reply);
  });
}
