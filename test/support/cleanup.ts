import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const cleanupTasks: (() => unknown)[] = [];

/** Runs `task` after the current test. Tasks run in reverse order of registration. */
export function registerCleanup(task: () => unknown) {
  cleanupTasks.push(task);
}

export async function runCleanupTasks() {
  for (const task of cleanupTasks.splice(0).reverse()) await task();
}

/** Returns an empty directory that is deleted after the current test. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'clarino-test-'));
  registerCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
