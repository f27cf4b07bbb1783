import type { EventSource } from './subscription';

export interface IdentifiedRequest<Request> {
  requestId: string;
  request: Request;
}

/**
 * Requests from a system surface that waits for an answer. The native side starts JavaScript if
 * necessary and delivers earlier requests to the first subscription. Each request gets one reply.
 */
export interface RequestChannel<Request, Reply> extends EventSource<IdentifiedRequest<Request>> {
  sendReply(requestId: string, reply: Reply): void;
}
