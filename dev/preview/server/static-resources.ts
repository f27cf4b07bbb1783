import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { ENDPOINTS } from '../protocol';

export interface StaticResource {
  contentType: string;
  readBody(): string | Uint8Array;
}

const PREVIEW_DIRECTORY = path.resolve(__dirname, '..');

function defineFile(filePath: string, contentType: string): StaticResource {
  return { contentType, readBody: () => readFileSync(path.resolve(PREVIEW_DIRECTORY, filePath)) };
}

/** Metro cannot bundle an AudioWorklet, so esbuild bundles the audio scripts. */
function defineScript(entryPath: string): StaticResource {
  const entryPoints = [path.join(PREVIEW_DIRECTORY, entryPath)];
  let script: string | undefined;
  return {
    contentType: 'text/javascript',
    readBody: () =>
      (script ??= buildSync({ entryPoints, bundle: true, write: false }).outputFiles[0]!.text),
  };
}

function defineFont(modulePath: string): StaticResource {
  return defineFile(require.resolve(modulePath), 'font/ttf');
}

/** The outer page: the phone frame, whose iframe holds the app, and the panel. */
export const SHELL_DOCUMENT = defineFile('panel/shell.html', 'text/html; charset=utf-8');

export const STATIC_RESOURCES = new Map<string, StaticResource>([
  [ENDPOINTS.audioWorker, defineScript('audio/audio-worker.ts')],
  [ENDPOINTS.audioWorklet, defineScript('audio/audio-worklet.ts')],
  ['/preview/shell.css', defineFile('panel/shell.css', 'text/css')],
  [
    '/preview/heading.ttf',
    defineFont('@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf'),
  ],
  ['/preview/text.ttf', defineFont('@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf')],
  [
    '/preview/icons.ttf',
    defineFont('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
  ],
]);
