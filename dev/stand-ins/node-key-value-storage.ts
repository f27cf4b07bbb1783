import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { KeyValueStorage } from '@/ports/key-value-storage';

/** Stores each value as one file in `directory`. */
export function createNodeKeyValueStorage(directory: string): KeyValueStorage {
  mkdirSync(directory, { recursive: true });
  const getPath = (key: string) => path.join(directory, `${encodeURIComponent(key)}.txt`);
  return {
    async getItem(key) {
      return existsSync(getPath(key)) ? readFileSync(getPath(key), 'utf8') : null;
    },
    async setItem(key, value) {
      const temporaryPath = `${getPath(key)}.tmp`;
      writeFileSync(temporaryPath, value);
      renameSync(temporaryPath, getPath(key));
    },
    async removeItem(key) {
      rmSync(getPath(key), { force: true });
    },
  };
}
