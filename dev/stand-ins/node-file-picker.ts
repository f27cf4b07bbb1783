import type { FilePicker } from '@/ports/file-picker';
import { readEntry } from './node-file-storage';

export interface NodeFilePicker extends FilePicker {
  /** Sets what the next pick returns. Without a selection, the user cancels. */
  selectPaths(paths: string[]): void;
  /** Every path that was passed to `releaseFiles`. */
  releasedPaths: string[];
}

export function createNodeFilePicker(): NodeFilePicker {
  let selectedPaths: string[] = [];
  const releasedPaths: string[] = [];

  function takeSelection() {
    const entries = selectedPaths.map(readEntry);
    selectedPaths = [];
    return entries;
  }

  return {
    releasedPaths,
    selectPaths(paths) {
      selectedPaths = paths;
    },
    pickFiles: async () => takeSelection().filter((entry) => entry.type === 'file'),
    pickTextFile: async () => takeSelection().find((entry) => entry.type === 'file') ?? null,
    pickDirectory: async () => takeSelection().find((entry) => entry.type === 'directory') ?? null,
    async releaseFiles(paths) {
      releasedPaths.push(...paths);
    },
  };
}
