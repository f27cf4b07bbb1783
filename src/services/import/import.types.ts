import type { StoreApi } from 'zustand/vanilla';
import type { DirectoryEntry, FileEntry } from '@/ports/file-storage';

export type SkipReason =
  /** Not audio, such as a PDF. */
  | 'notAudio'
  /** Audio in a format that cannot be played, such as WMA. */
  | 'unsupportedFormat'
  | 'alreadyPresent'
  /** The source could not be read, or the copy failed. */
  | 'copyFailed'
  /** A directory nested past the depth limit. */
  | 'tooDeep';

export interface SkippedFile {
  name: string;
  reason: SkipReason;
}

export interface ImportResult {
  /** Every outcome but `completed` ends the import early. The songs added until then remain. */
  outcome: 'completed' | 'cancelled' | 'insufficientSpace' | 'storageUnavailable' | 'failed';
  addedCount: number;
  /** Songs that had been removed from the library and are visible again. */
  restoredCount: number;
  /** Grouped by reason. */
  skippedFiles: SkippedFile[];
  /** With `insufficientSpace`: how much more space the remaining files need. Otherwise 0. */
  missingBytes: number;
}

export type ImportState =
  | { status: 'idle' }
  | { status: 'preparing' }
  | { status: 'copying'; processedCount: number; totalCount: number; isCancelling: boolean }
  | { status: 'finished'; result: ImportResult };

/** No method rejects, and a request during a running import is ignored. */
export interface ImportService {
  store: StoreApi<ImportState>;
  /** Opens the system picker, then imports the selection. */
  importPickedFiles(): Promise<void>;
  importPickedDirectory(): Promise<void>;
  /** Imports without the picker. */
  importEntries(entries: (FileEntry | DirectoryEntry)[]): Promise<void>;
  cancelImport(): void;
  /** Returns from `finished` to `idle`. */
  dismissResult(): void;
}
