import path from 'node:path';
import type { TrackRequest } from '@/ports/audio-engine';

export function isInsideDirectory(directory: string, candidatePath: string): boolean {
  return (path.resolve(candidatePath) + path.sep).startsWith(directory + path.sep);
}

/** Returns the file system paths that a port call would touch. */
function listCallPaths(portName: string, parameters: unknown[]): string[] {
  const strings = parameters.filter((parameter) => typeof parameter === 'string');
  switch (portName) {
    case 'fileStorage':
      // A relative path or a name follows the directory that contains it.
      return strings.map((_text, index) => path.resolve(...strings.slice(0, index + 1)));
    case 'mediaProbe':
      return strings;
    case 'audioEngine':
      return parameters.flatMap((parameter) => (parameter as TrackRequest | null)?.path ?? []);
    case 'sqlConnection':
    case 'keyValueStorage':
    case 'secretStorage':
      return [];
    default:
      return strings.filter((text) => path.isAbsolute(text));
  }
}

/** Throws if a port call names a path outside `dataDirectory`. */
export function checkCallPaths(dataDirectory: string, portName: string, parameters: unknown[]) {
  for (const callPath of listCallPaths(portName, parameters)) {
    if (!isInsideDirectory(dataDirectory, callPath)) {
      throw new Error(`Refused path=${callPath}; expected a path in ${dataDirectory}`);
    }
  }
}
