// Usage: npm run --silent scan-library -- DIRECTORY --data-directory PATH
// Indexes DIRECTORY in place and prints {"parsedCount", "albumCount", "tracks"} as JSON.
import { statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildEngine } from '../engine/build-engine';
import { scanDirectory } from './scan-directory';

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'data-directory': { type: 'string' } },
  });
  const [directory] = positionals;
  const dataDirectory = values['data-directory'];
  if (positionals.length !== 1 || !directory || !dataDirectory) {
    throw new Error('Usage: scan-library DIRECTORY --data-directory PATH');
  }
  // npm runs a script in the package root, and records the caller's directory in INIT_CWD.
  const resolveArgument = (argument: string) => path.resolve(process.env.INIT_CWD ?? '', argument);
  if (!statSync(resolveArgument(directory), { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`DIRECTORY=${directory} is not a directory`);
  }
  await buildEngine();
  const report = await scanDirectory(resolveArgument(directory), resolveArgument(dataDirectory));
  console.log(JSON.stringify(report));
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
