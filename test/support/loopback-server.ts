import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { registerCleanup } from './cleanup';

export interface ReceivedRequest {
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: string;
}

type RequestHandler = (response: ServerResponse, request: ReceivedRequest) => void;

export function replyWithJson(body: unknown, status = 200, headers = {}): RequestHandler {
  return (response) => {
    response.writeHead(status, { 'Content-Type': 'application/json', ...headers });
    response.end(JSON.stringify(body));
  };
}

/** Serves `handlersByPath` on 127.0.0.1 until the current test ends, and records each request. */
export async function startLoopbackServer(handlersByPath: Record<string, RequestHandler>) {
  const requests: ReceivedRequest[] = [];
  const server = createServer(async (message, response) => {
    const { pathname, searchParams } = new URL(message.url, 'http://127.0.0.1');
    const request = {
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: message.headers,
      body: await text(message),
    };
    requests.push(request);
    (handlersByPath[pathname] ?? replyWithJson({ message: 'Not found' }, 404))(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => {
    server.closeAllConnections();
    server.close();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
