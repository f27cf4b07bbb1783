import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Duplex } from 'node:stream';
import { stripVTControlCharacters } from 'node:util';
import { createProxyServer } from 'http-proxy-3';
import { WebSocketServer } from 'ws';

/** Serves the app's document, bundle and assets from the preview server's origin. */
export interface MetroProxy {
  forwardRequest(request: IncomingMessage, response: ServerResponse): void | Promise<void>;
  forwardUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
}

/** Forwards everything, Fast Refresh included. */
export function createLiveProxy(metroUrl: string): MetroProxy {
  const proxy = createProxyServer({ target: metroUrl });
  proxy.on('error', (_error, _request, connection) => connection.destroy());
  return {
    forwardRequest: (request, response) => proxy.web(request, response),
    forwardUpgrade: (request, socket, head) => proxy.ws(request, socket, head),
  };
}

interface Resource {
  statusCode: number;
  contentType: string;
  body: Buffer;
}

async function fetchResource(url: string): Promise<Resource> {
  const response = await fetch(url, { headers: { accept: 'text/html,*/*' } });
  return {
    statusCode: response.status,
    contentType: response.headers.get('content-type') ?? 'application/octet-stream',
    body: Buffer.from(await response.arrayBuffer()),
  };
}

/**
 * Builds the bundle, then serves each resource as it first was and withholds Fast Refresh, so that
 * an edit cannot disturb a test or a capture. Rejects with Metro's message if bundling fails.
 */
export async function createSnapshotProxy(metroUrl: string): Promise<MetroProxy> {
  const resourcesByPath = new Map<string, Promise<Resource>>();
  function getResource(urlPath: string): Promise<Resource> {
    const resource = resourcesByPath.get(urlPath) ?? fetchResource(metroUrl + urlPath);
    resourcesByPath.set(urlPath, resource);
    return resource;
  }

  const html = (await getResource('/')).body.toString();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`No script element in the document at metroUrl=${metroUrl}`);
  const bundle = await getResource(bundlePath);
  if (bundle.statusCode !== 200) {
    const { message } = JSON.parse(bundle.body.toString()) as Error;
    throw new Error(`Bundling failed: ${stripVTControlCharacters(message)}`);
  }

  // Expo's client logs an error unless its sockets connect.
  const idleSockets = new WebSocketServer({ noServer: true });
  return {
    async forwardRequest(request, response) {
      const { statusCode, contentType, body } = await getResource(request.url ?? '/');
      response.writeHead(statusCode, { 'content-type': contentType }).end(body);
    },
    forwardUpgrade: (request, socket, head) =>
      idleSockets.handleUpgrade(request, socket, head, () => undefined),
  };
}
