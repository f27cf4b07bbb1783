import type { StoreApi } from 'zustand/vanilla';
import type { StorageKind } from '@/database/library.types';

export interface ScanState {
  /** `listing` compares files with the database; `indexing` reads the new and changed ones. */
  status: 'idle' | 'listing' | 'indexing' | 'failed';
  /** "Indexed n of m". Both keep their final values until the next scan or import has files to read. */
  indexedCount: number;
  totalCount: number;
  /** Whether a scan has ended since launch. Until then an empty library may still be loading. */
  hasScanned: boolean;
  /** The roots that the last scan could not read. Their tracks are hidden, not deleted. */
  unavailableRoots: StorageKind[];
}

export interface ScanResult {
  /** The number of audio files that were opened. */
  parsedCount: number;
}

export interface ScanService {
  store: StoreApi<ScanState>;
  /** Scans in the background now, and on each return to the foreground. */
  start(): Promise<void>;
  dispose(): Promise<void>;
  /**
   * Resolves when a scan that began after this call has ended. It never rejects: a failure sets
   * `status` to `failed` and returns `null`.
   */
  scanLibrary(): Promise<ScanResult | null>;
}
