import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_DIRECTORY } from '../native-sources';

/** Runs a tool from node_modules offline, and returns its standard output. */
export async function runTool(
  toolName: string,
  toolArguments: string[],
  { directory = PROJECT_DIRECTORY, environment = {} } = {},
) {
  const toolPath = path.join(PROJECT_DIRECTORY, 'node_modules/.bin', toolName);
  const { stdout } = await promisify(execFile)(toolPath, toolArguments, {
    cwd: directory,
    env: {
      ...process.env,
      // Vitest sets it to `test`, under which Babel compiles the app differently.
      NODE_ENV: undefined,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...environment,
    },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}
