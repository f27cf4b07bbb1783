import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import { DATA_PRESETS, ENDPOINTS, type DataPreset } from '../protocol';
import { receiveUpload, sendDataFile } from './data-files';
import type { MetroProxy } from './metro-proxy';
import { isOwnRequest } from './request-guard';
import { createSessionHost } from './session-host';
import { SHELL_DOCUMENT, STATIC_RESOURCES } from './static-resources';

interface PreviewServerOptions {
  /** 0 selects a free port. */
  port: number;
  /** An absolute path. */
  dataDirectory: string;
  metroProxy: MetroProxy;
  /** When false, the top-level page is the app itself. */
  showsPanel: boolean;
}

export interface PreviewServer {
  url: string;
  resetData(preset: DataPreset): Promise<void>;
  closeServer(): Promise<void>;
}

export async function startPreviewServer({
  port,
  dataDirectory,
  metroProxy,
  showsPanel,
}: PreviewServerOptions): Promise<PreviewServer> {
  const sessionHost = createSessionHost(dataDirectory);
  const socketServer = new WebSocketServer({ noServer: true });
  const upgradedSockets = new Set<Duplex>();

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    if (!isOwnRequest(request)) return response.writeHead(403).end();
    response.setHeader('cross-origin-resource-policy', 'same-origin');
    response.setHeader('x-frame-options', 'sameorigin');
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');

    if (pathname.startsWith(`${ENDPOINTS.files}/`)) {
      const filePath = decodeURIComponent(pathname.slice(ENDPOINTS.files.length));
      return sendDataFile(dataDirectory, filePath, response);
    }
    if (request.method === 'POST' && pathname === ENDPOINTS.upload) {
      return receiveUpload(dataDirectory, searchParams.get('path') ?? '', request, response);
    }
    if (request.method === 'POST' && pathname === ENDPOINTS.reset) {
      const preset = DATA_PRESETS.find((name) => name === searchParams.get('preset'));
      if (preset) await sessionHost.resetData(preset);
      return response.writeHead(preset ? 200 : 400).end();
    }
    // The shell and the app share each route's URL; the browser says which one it is loading.
    response.setHeader('vary', 'sec-fetch-dest');
    const isShellRequest = showsPanel && request.headers['sec-fetch-dest'] === 'document';
    const resource = isShellRequest ? SHELL_DOCUMENT : STATIC_RESOURCES.get(pathname);
    if (!resource) return metroProxy.forwardRequest(request, response);
    const body = resource.readBody();
    return response.writeHead(200, { 'content-type': resource.contentType }).end(body);
  }

  function handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void {
    upgradedSockets.add(socket);
    socket.on('close', () => upgradedSockets.delete(socket));
    socket.on('error', () => socket.destroy());
    if (!isOwnRequest(request)) {
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    } else if (request.url === ENDPOINTS.ports) {
      socketServer.handleUpgrade(request, socket, head, sessionHost.acceptPortsSocket);
    } else if (request.url === ENDPOINTS.audio) {
      socketServer.handleUpgrade(request, socket, head, sessionHost.acceptAudioSocket);
    } else {
      metroProxy.forwardUpgrade(request, socket, head);
    }
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => {
      if (response.headersSent) response.destroy();
      else response.writeHead(500, { 'content-type': 'text/plain' }).end(String(error));
    });
  });
  server.on('upgrade', handleUpgrade);
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    resetData: sessionHost.resetData,
    async closeServer() {
      server.close();
      server.closeAllConnections();
      for (const socket of upgradedSockets) socket.destroy();
      await sessionHost.endSession();
    },
  };
}
