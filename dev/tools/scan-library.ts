// Usage: npm run --silent scan-library -- DIRECTORY --data-directory PATH
// Indexes DIRECTORY in place and prints {"parsedCount", "albumCount", "tracks"} as JSON.
import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { buildEngine } from '../engine/build-engine';
import { resolveArgumentPath, runTool } from './command-line';
import { scanDirectory } from './scan-directory';

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'data-directory': { type: 'string' } },
  });
  const [directory] = positionals;
  const dataDirectory = values['data-directory'];
  if (positionals.length !== 1 || !directory || !dataDirectory) {
    throw new Error('Usage: scan-library DIRECTORY --data-directory PATH');
  }
  if (!statSync(resolveArgumentPath(directory), { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`DIRECTORY=${directory} is not a directory`);
  }
  await buildEngine();
  const report = await scanDirectory(
    resolveArgumentPath(directory),
    resolveArgumentPath(dataDirectory),
  );
  console.log(JSON.stringify(report));
}

runTool(main);
