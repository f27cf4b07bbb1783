import type { IdentifiedRequest, RequestChannel } from '@/ports/request-channel';

export interface SimulatedRequestChannel<Request, Reply> extends RequestChannel<Request, Reply> {
  /** Sends `request` as the system would. Without a subscriber it waits, as on a cold start. */
  sendRequest(request: Request): Promise<Reply>;
}

export function createSimulatedRequestChannel<Request, Reply>(): SimulatedRequestChannel<
  Request,
  Reply
> {
  const undeliveredRequests: IdentifiedRequest<Request>[] = [];
  const resolversByRequestId = new Map<string, (reply: Reply) => void>();
  let currentListener: ((request: IdentifiedRequest<Request>) => void) | null = null;
  let requestCount = 0;

  function deliverRequests(): void {
    if (currentListener) undeliveredRequests.splice(0).forEach(currentListener);
  }

  return {
    subscribe(listener) {
      currentListener = listener;
      deliverRequests();
      return () => {
        currentListener = null;
      };
    },
    sendReply(requestId, reply) {
      resolversByRequestId.get(requestId)?.(reply);
      resolversByRequestId.delete(requestId);
    },
    sendRequest: (request) =>
      new Promise((resolve) => {
        const requestId = String(++requestCount);
        resolversByRequestId.set(requestId, resolve);
        undeliveredRequests.push({ requestId, request });
        deliverRequests();
      }),
  };
}
