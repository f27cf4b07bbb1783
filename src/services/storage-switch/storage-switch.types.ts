import type { StoreApi } from 'zustand/vanilla';
import type { StorageKind } from '@/database/library.types';

export const SKIP_REASONS = [
  'nameTaken',
  'downloadFailed',
  'copyFailed',
  'copyMissing',
  'deleteFailed',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

export interface SwitchEstimate {
  /** `null` if the source root is unavailable, so that nothing can be copied. */
  songCount: number | null;
  sizeBytes: number;
  /** The cloud-only files, which have to be downloaded before they can be copied or compared. */
  downloadBytes: number;
  /** Greater than 0 if the device lacks the space. */
  missingBytes: number;
}

/** The result of the copy phase or of the deletion phase. It counts audio files only. */
export interface SwitchReport {
  songCount: number;
  sizeBytes: number;
  /** The songs that stay in the source root. */
  skippedCount: number;
  /** The first of them. */
  skippedFiles: { name: string; reason: SkipReason }[];
}

export interface SwitchProgress {
  status: 'copying' | 'uploading' | 'deleting';
  /** Songs. `totalCount` is 0 while the roots are being listed. */
  completedCount: number;
  totalCount: number;
  /** Of the bytes, from 0 to 1. */
  fraction: number;
}

export type Interruption =
  | { reason: 'offline' | 'driveUnavailable' | 'failed' }
  | { reason: 'insufficientSpace'; missingBytes: number };

export type ActiveSwitchState = { target: StorageKind } & (
  | { status: 'estimating' }
  | { status: 'reviewing'; estimate: SwitchEstimate }
  | SwitchProgress
  | { status: 'cancelling' }
  | { status: 'interrupted'; interruption: Interruption }
  /** `target` is the active storage now, and the originals await the user's decision. */
  | { status: 'copied'; report: SwitchReport }
  | { status: 'deleted'; report: SwitchReport }
);

export type StorageSwitchState = { status: 'idle' } | ActiveSwitchState;

/**
 * A command that does not apply to the current status does nothing. Each resolves when the switch
 * next needs the user, and none rejects.
 */
export interface StorageSwitchService {
  store: StoreApi<StorageSwitchState>;
  /** Continues a switch that the previous process did not finish. */
  start(): Promise<void>;
  dispose(): Promise<void>;

  /** `idle` → `reviewing`. With no music in the other root, it switches at once. */
  reviewSwitch(target: StorageKind): Promise<void>;
  /** `reviewing` → `idle`. The music stays where it is, and in the library. */
  switchWithoutCopying(): Promise<void>;
  /** `reviewing`, or `copied` to retry the skipped songs → `copying` → `copied`. */
  copyFiles(): Promise<void>;
  /** `copied` → `uploading` → `deleting` → `deleted`. Call it only after the user has confirmed. */
  deleteOriginals(): Promise<void>;
  /** `interrupted` → the phase that was interrupted. */
  resumeSwitch(): Promise<void>;
  /** Any status → `idle`. It cancels running work, and keeps every file that exists. */
  closeSwitch(): Promise<void>;
}
