import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { runWithLock } from './build-lock';
import {
  ADDON_PATH,
  ENGINE_BUILD_DIRECTORY,
  FFMPEG_BUILD_DIRECTORY,
  MODULE_DIRECTORY,
} from './engine-paths';

const STAMP_PATH = join(ENGINE_BUILD_DIRECTORY, 'build.stamp');
const CMAKE_DIRECTORY = join(ENGINE_BUILD_DIRECTORY, 'cmake');

const PREREQUISITES = [
  { command: 'cc', name: 'a C compiler (cc)' },
  { command: process.env.CXX ?? 'c++', name: 'a C++20 compiler (c++)' },
  { command: 'make', name: 'make' },
  { command: 'cmake', name: 'CMake' },
  { command: 'patch', name: 'patch' },
  // The tar of macOS decompresses xz itself.
  ...(process.platform === 'linux' ? [{ command: 'xz', name: 'xz' }] : []),
];

function computeSourceStamp(): string {
  const paths = ['cpp', 'host', 'scripts', 'test/dsp'].flatMap((directoryName) => {
    const directory = join(MODULE_DIRECTORY, directoryName);
    return readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((name) =>
      join(directory, name),
    );
  });
  const hash = createHash('sha256').update(`${process.platform} ${process.arch}`);
  for (const path of [...paths, join(MODULE_DIRECTORY, 'sources.cmake')].sort()) {
    if (statSync(path).isFile()) hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

function isBuildCurrent(stamp: string): boolean {
  return (
    existsSync(ADDON_PATH) && existsSync(STAMP_PATH) && readFileSync(STAMP_PATH, 'utf8') === stamp
  );
}

function checkPrerequisites(): void {
  for (const { command, name } of PREREQUISITES) {
    if (spawnSync(command, ['--version']).error) {
      throw new Error(`Missing prerequisite: install ${name}, which builds the audio engine.`);
    }
  }
}

/** Sends the command's output to stderr, because callers such as render-audio own stdout. */
async function runCommand(command: string, commandArguments: string[]): Promise<void> {
  const child = spawn(command, commandArguments, {
    stdio: ['ignore', process.stderr, process.stderr],
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0)
    throw new Error(`The engine build failed: ${command} exited with status ${exitCode}.`);
}

async function compileAddon(): Promise<void> {
  const jobCount = process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? String(availableParallelism());
  console.error('Building the audio engine. The first build takes a few minutes.');
  await runCommand('bash', [
    join(MODULE_DIRECTORY, 'scripts/build-ffmpeg.sh'),
    ...['--output-directory', FFMPEG_BUILD_DIRECTORY, '--job-count', jobCount],
  ]);
  await runCommand('cmake', [
    ...['-S', join(MODULE_DIRECTORY, 'host'), '-B', CMAKE_DIRECTORY, '--log-level=WARNING'],
    ...['-DCMAKE_BUILD_TYPE=Release', `-DFFMPEG_DIRECTORY=${FFMPEG_BUILD_DIRECTORY}`],
  ]);
  await runCommand('cmake', [
    '--build',
    CMAKE_DIRECTORY,
    '--target',
    'addon',
    'dsp-tests',
    '--parallel',
    jobCount,
  ]);

  // A rename leaves the previous file intact for processes that have it loaded.
  copyFileSync(join(CMAKE_DIRECTORY, 'addon.node'), `${ADDON_PATH}.tmp`);
  renameSync(`${ADDON_PATH}.tmp`, ADDON_PATH);
}

/** Builds the Node addon unless it is current. Concurrent callers wait for one build. */
export async function buildEngine(): Promise<void> {
  const stamp = computeSourceStamp();
  if (isBuildCurrent(stamp)) return;
  checkPrerequisites();
  mkdirSync(ENGINE_BUILD_DIRECTORY, { recursive: true });
  await runWithLock(join(ENGINE_BUILD_DIRECTORY, 'build.lock'), async () => {
    if (isBuildCurrent(stamp)) return;
    await compileAddon();
    writeFileSync(STAMP_PATH, stamp);
  });
}

if (process.argv[1] === __filename) {
  buildEngine().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
