import { parse, stringify } from 'devalue';

/** URL paths that the preview server handles. Every other path goes to Metro. */
export const ENDPOINTS = {
  ports: '/preview/ports',
  audio: '/preview/audio',
  audioWorker: '/preview/audio-worker.js',
  audioWorklet: '/preview/audio-worklet.js',
  files: '/preview/files',
  upload: '/preview/upload',
  reset: '/preview/reset',
} as const;

/** `freshInstall` shows the first run; the other presets have completed it. */
export const DATA_PRESETS = ['sampleLibrary', 'emptyLibrary', 'freshInstall'] as const;
export type DataPreset = (typeof DATA_PRESETS)[number];

export interface PortDescription {
  methodNames: string[];
  properties: Record<string, unknown>;
}

/** Functions that the page calls on the server. */
export interface ServerFunctions {
  describePorts(): Promise<Record<string, PortDescription>>;
  callPort(portName: string, methodName: string, parameters: unknown[]): Promise<unknown>;
}

/** Functions that the server calls on the page. */
export interface PageFunctions {
  emitPortEvent(portName: string, event: unknown): void;
}

/** Unlike JSON, this encoding keeps `undefined`, typed arrays and the fields of an `Error`. */
export const RPC_OPTIONS = {
  serialize: (message: unknown) =>
    stringify(message, {
      Error: (value) =>
        value instanceof Error && { ...value, name: value.name, message: value.message },
    }),
  deserialize: (text: string) =>
    parse(text, { Error: (fields: Error) => Object.assign(new Error(fields.message), fields) }),
  // A port call has no timeout on the phone either.
  timeout: -1,
};

/** Returns the URL of a file or directory in the data directory. */
export function getFileUrl(absolutePath: string): string {
  return ENDPOINTS.files + absolutePath.split('/').map(encodeURIComponent).join('/');
}
