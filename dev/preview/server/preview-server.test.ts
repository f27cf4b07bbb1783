import { once } from 'node:events';
import { existsSync, symlinkSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { createBirpc } from 'birpc';
import { WebSocket } from 'ws';
import { createTemporaryDirectory, registerCleanup } from '../../../test/support/cleanup';
import { ENDPOINTS, getFileUrl, RPC_OPTIONS } from '../protocol';
import { startPreviewServer } from './preview-server';

const FOREIGN_ORIGIN = 'http://other.example';

/** Starts a server whose data directory has a sibling, `secretPath`, with the same name prefix. */
async function startServer() {
  const directory = createTemporaryDirectory();
  const dataDirectory = path.join(directory, 'preview');
  const secretPath = path.join(directory, 'preview-secret.txt');
  writeFileSync(secretPath, 'secret');
  const metroProxy = { forwardRequest: (_request, response) => response.end('app') };
  const server = await startPreviewServer({ port: 0, dataDirectory, metroProxy, showsPanel: true });
  registerCleanup(server.closeServer);
  await server.resetData('emptyLibrary');
  return { ...server, directory, dataDirectory, secretPath };
}

async function sendRequest(server, urlPath, options = {}) {
  const [response] = await once(
    request(server.url, { path: urlPath, ...options }).end(),
    'response',
  );
  return { statusCode: response.statusCode, body: await text(response) };
}

const sendPost = (server, urlPath, origin = server.url) =>
  sendRequest(server, urlPath, { method: 'POST', headers: { origin } });

async function openSocket(server, endpoint, origin) {
  const socket = new WebSocket(server.url + endpoint, { origin });
  await once(socket, 'open');
  return socket;
}

async function connectPage(server) {
  const socket = await openSocket(server, ENDPOINTS.ports, server.url);
  const rpc = createBirpc(
    { emitPortEvent: () => undefined },
    {
      ...RPC_OPTIONS,
      post: (message) => socket.send(message),
      on: (receiveMessage) => socket.on('message', (data) => receiveMessage(data.toString())),
    },
  );
  return { socket, callPort: rpc.callPort };
}

describe('Origin guard', () => {
  test.each([
    [ENDPOINTS.ports, FOREIGN_ORIGIN],
    [ENDPOINTS.ports, undefined],
    [ENDPOINTS.audio, FOREIGN_ORIGIN],
  ])('refuses a socket to %s from origin %s', async (endpoint, origin) => {
    await expect(openSocket(await startServer(), endpoint, origin)).rejects.toThrow('403');
  });

  test('refuses a reset from another origin', async () => {
    const server = await startServer();
    const response = await sendPost(
      server,
      `${ENDPOINTS.reset}?preset=freshInstall`,
      FOREIGN_ORIGIN,
    );
    expect(response.statusCode).toBe(403);
    expect(existsSync(path.join(server.dataDirectory, 'preferences'))).toBe(true);
  });

  test('refuses a Host header that is not a loopback name', async () => {
    const response = await sendRequest(await startServer(), '/', {
      headers: { host: 'other.example:80' },
    });
    expect(response.statusCode).toBe(403);
  });
});

describe('directory guard', () => {
  test('serves a file in the data directory', async () => {
    const server = await startServer();
    const filePath = path.join(server.dataDirectory, 'Marées 100% #1.txt');
    writeFileSync(filePath, 'content');
    expect(await sendRequest(server, getFileUrl(filePath))).toEqual({
      statusCode: 200,
      body: 'content',
    });
  });

  test('does not serve a file beside the data directory', async () => {
    const server = await startServer();
    expect((await sendRequest(server, getFileUrl(server.secretPath))).statusCode).toBe(404);
  });

  test('does not follow an encoded parent segment', async () => {
    const server = await startServer();
    const urlPath = `${getFileUrl(server.dataDirectory)}/..%2Fpreview-secret.txt`;
    expect((await sendRequest(server, urlPath)).statusCode).toBe(404);
  });

  test('does not follow a symbolic link out of the data directory', async () => {
    const server = await startServer();
    const linkPath = path.join(server.dataDirectory, 'link.txt');
    symlinkSync(server.secretPath, linkPath);
    expect((await sendRequest(server, getFileUrl(linkPath))).statusCode).toBe(404);
  });

  test('refuses an upload outside the upload directory', async () => {
    const server = await startServer();
    const response = await sendPost(server, `${ENDPOINTS.upload}?path=../../upload.txt`);
    expect(response.statusCode).toBe(403);
    expect(existsSync(path.join(server.directory, 'upload.txt'))).toBe(false);
  });

  test.each([
    ['fileStorage', 'readText', ({ secretPath }) => [secretPath]],
    ['fileStorage', 'resolvePath', ({ dataDirectory }) => [dataDirectory, '../preview-secret.txt']],
    ['mediaProbe', 'probeFile', ({ secretPath }) => [secretPath]],
    ['audioEngine', 'loadTrack', ({ secretPath }) => [{ loadId: 1, path: secretPath }, 0]],
  ])('refuses an outside path in %s.%s', async (portName, methodName, getParameters) => {
    const server = await startServer();
    const { callPort } = await connectPage(server);
    await expect(callPort(portName, methodName, getParameters(server))).rejects.toThrow(
      'Refused path=',
    );
  });
});

describe('sessions', () => {
  test("a new page rolls back the previous page's open transaction", async () => {
    const server = await startServer();
    const firstPage = await connectPage(server);
    await firstPage.callPort('sqlConnection', 'executeScript', [
      'CREATE TABLE items (id); BEGIN IMMEDIATE; INSERT INTO items VALUES (1);',
    ]);
    const { callPort } = await connectPage(server);
    await callPort('sqlConnection', 'executeScript', ['INSERT INTO items VALUES (2)']);
    expect(
      await callPort('sqlConnection', 'executeStatement', ['SELECT id FROM items', []]),
    ).toEqual([[2]]);
  });

  test('a new page disconnects the previous page', async () => {
    const server = await startServer();
    const { socket } = await connectPage(server);
    await connectPage(server);
    await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
  });

  test('a rejected call keeps the fields of its error', async () => {
    const { callPort } = await connectPage(await startServer());
    await expect(
      callPort('sqlConnection', 'executeScript', ['SELECT * FROM absent']),
    ).rejects.toMatchObject({
      code: 'SQLITE_ERROR',
      message: 'no such table: absent',
    });
  });
});
