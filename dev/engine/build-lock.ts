import { readlinkSync, rmSync, symlinkSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

const RETRY_INTERVAL_MS = 200;

function hasErrorCode(error: unknown, code: string): boolean {
  return (error as NodeJS.ErrnoException).code === code;
}

/** The lock is a symbolic link to the owner's process id, so it is created and filled atomically. */
function tryLock(lockPath: string): boolean {
  try {
    symlinkSync(String(process.pid), lockPath);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'EEXIST')) return false;
    throw error;
  }
}

function removeAbandonedLock(lockPath: string): void {
  try {
    process.kill(Number(readlinkSync(lockPath)), 0);
  } catch (error) {
    if (hasErrorCode(error, 'ESRCH')) rmSync(lockPath, { force: true });
  }
}

/** Runs `task` while no other process holds `lockPath`. */
export async function runWithLock(lockPath: string, task: () => Promise<void>): Promise<void> {
  while (!tryLock(lockPath)) {
    removeAbandonedLock(lockPath);
    await setTimeout(RETRY_INTERVAL_MS);
  }
  try {
    await task();
  } finally {
    rmSync(lockPath, { force: true });
  }
}
