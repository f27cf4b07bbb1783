import { spawnSync } from 'node:child_process';
import { symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { createTemporaryDirectory } from '../../test/support/cleanup';
import { runWithLock } from './build-lock';

const createLockPath = () => join(createTemporaryDirectory(), 'build.lock');

test('concurrent tasks run one after the other', async () => {
  const lockPath = createLockPath();
  const steps: string[] = [];
  async function runTask() {
    steps.push('start');
    await setImmediate();
    steps.push('end');
  }

  await Promise.all([runWithLock(lockPath, runTask), runWithLock(lockPath, runTask)]);

  expect(steps).toEqual(['start', 'end', 'start', 'end']);
});

test('the lock of a process that has exited is taken over', async () => {
  const lockPath = createLockPath();
  symlinkSync(String(spawnSync('true').pid), lockPath);
  const task = vi.fn();

  await runWithLock(lockPath, task);

  expect(task).toHaveBeenCalledOnce();
});
