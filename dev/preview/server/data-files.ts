import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, realpath, stat } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { isInsideDirectory } from './path-guard';

export function getUploadDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'uploads');
}

/** Sends `filePath` if it is a file in `dataDirectory`, after symbolic links are resolved. */
export async function sendDataFile(
  dataDirectory: string,
  filePath: string,
  response: ServerResponse,
): Promise<void> {
  const realPath = await realpath(filePath).catch(() => null);
  const isServed =
    realPath !== null &&
    isInsideDirectory(await realpath(dataDirectory), realPath) &&
    (await stat(realPath)).isFile();
  if (!isServed) return void response.writeHead(404).end();
  // A browser detects an image from its bytes, and never renders this type as a document.
  response.writeHead(200, { 'content-type': 'application/octet-stream' });
  await pipeline(createReadStream(realPath), response);
}

/** Stores the request body at `relativePath` in the upload directory and replies with its path. */
export async function receiveUpload(
  dataDirectory: string,
  relativePath: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const uploadDirectory = getUploadDirectory(dataDirectory);
  const filePath = path.join(uploadDirectory, relativePath);
  if (!isInsideDirectory(uploadDirectory, path.dirname(filePath))) {
    return void response.writeHead(403).end();
  }
  await mkdir(path.dirname(filePath), { recursive: true });
  await pipeline(request, createWriteStream(filePath));
  response.end(filePath);
}
