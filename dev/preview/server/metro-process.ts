import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const DEV_DIRECTORY = path.resolve(__dirname, '../..');
const POLL_INTERVAL_MS = 200;

const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // No Bonjour announcement and no debugger download.
  EXPO_UNSTABLE_HEADLESS: '1',
  // Headless mode would skip this check and print a warning about it.
  EXPO_NO_WEB_SETUP: '0',
  EXPO_NO_METRO_LAZY: '1',
  // Vitest sets "test", which selects Jest's Babel plugins.
  NODE_ENV: 'development',
} as const;

export interface MetroProcess {
  url: string;
  /** Resolves with the exit code, which is `null` after a signal. */
  exitPromise: Promise<number | null>;
  stopMetro(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function isMetroReady(url: string): Promise<boolean> {
  const response = await fetch(`${url}/status`).catch(() => null);
  return response?.ok ?? false;
}

/** Runs `expo start dev --web` on a free loopback port and resolves once it answers. */
export async function startMetro({ isVerbose }: { isVerbose: boolean }): Promise<MetroProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const expoArguments = ['start', DEV_DIRECTORY, '--web', '--localhost', '--port', String(port)];
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killChild = () => child.kill();
  process.once('exit', killChild);
  const exitPromise = once(child, 'exit').then(([exitCode]) => {
    process.off('exit', killChild);
    return exitCode;
  });

  // Expo first prints its own URL, where the app has no engine, so that output is discarded.
  let isReady = false;
  child.stdout.on('data', (output: Buffer) => {
    if (isReady && isVerbose) process.stdout.write(output);
  });
  while (!(await isMetroReady(url))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`Metro ended during startup with exitCode=${child.exitCode}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  isReady = true;

  return {
    url,
    exitPromise,
    async stopMetro() {
      killChild();
      await exitPromise;
    },
  };
}
