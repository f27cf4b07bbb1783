import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildEngine } from '../engine/build-engine';
import { startMetro } from './server/metro-process';
import { createLiveProxy } from './server/metro-proxy';
import { startPreviewServer } from './server/preview-server';

const DATA_DIRECTORY = path.resolve(__dirname, '../../build/preview-data');

async function runPreview(): Promise<void> {
  const { values } = parseArgs({ options: { port: { type: 'string', default: '8080' } } });
  await buildEngine();
  const metro = await startMetro({ isVerbose: true });
  const server = await startPreviewServer({
    port: Number(values.port),
    dataDirectory: DATA_DIRECTORY,
    metroProxy: createLiveProxy(metro.url),
    showsPanel: true,
  });
  if (!existsSync(DATA_DIRECTORY)) await server.resetData('sampleLibrary');
  console.log(`\nClarino is running at ${server.url}\nPress Ctrl+C to stop.\n`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), metro.exitPromise]);
  await Promise.all([server.closeServer(), metro.stopMetro()]);
  process.exitCode = (await metro.exitPromise) ?? 0;
}

runPreview().catch((error: NodeJS.ErrnoException) => {
  const hint = error.code === 'EADDRINUSE' ? '; choose another with npm run dev -- --port N' : '';
  console.error(error.message + hint);
  process.exit(1);
});
