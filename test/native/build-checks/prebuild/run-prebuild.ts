import { cpSync, existsSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../native-sources';
import { runTool } from '../run-tool';

/** Prebuild rewrites package.json and adds ios/ and android/, so it runs on a copy of these. */
const INPUT_PATHS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'targets',
  'tsconfig.json',
];

/** Returns a temporary project directory with ios/ and android/. The caller deletes it. */
export async function runPrebuild(environment = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'clarino-prebuild-'));
  for (const inputPath of INPUT_PATHS) {
    const sourcePath = path.join(PROJECT_DIRECTORY, inputPath);
    if (existsSync(sourcePath))
      cpSync(sourcePath, path.join(directory, inputPath), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  await runTool('expo', ['prebuild', '--no-install'], { directory, environment });
  return directory;
}
