import type { StoreApi } from 'zustand/vanilla';
import type { Track, TrackCollection } from '@/database/library.types';
import type { StorageUsage } from '@/database/queries/storage.queries';
import type { CloudDriveStatus, CloudFile } from '@/ports/cloud-drive';
import type { TrackAccess } from '../playback/track-access';

export interface CloudState {
  /** `null` until the first check has finished. */
  drive: CloudDriveStatus | null;
  /** The fraction received of each running download, by relative path. */
  progressByPath: Map<string, number>;
  /** The downloads that the user asked for. `null` while there are none. */
  batch: { completedCount: number; totalCount: number; activePaths: string[] } | null;
}

export type DownloadOutcome = 'completed' | 'failed' | 'offline' | 'cancelled';

export interface CloudService extends TrackAccess {
  store: StoreApi<CloudState>;
  start(): Promise<void>;
  dispose(): Promise<void>;

  /** Asks for the synced directory, and returns whether the drive is available afterwards. */
  chooseDirectory(): Promise<boolean>;
  /** Omits hidden files. Rejects while the drive is unavailable. */
  listFiles(): Promise<CloudFile[]>;
  /** Downloads one file without updating its track. It never rejects. */
  downloadFile(relativePath: string, signal?: AbortSignal): Promise<DownloadOutcome>;

  /**
   * Adds those tracks that are not on the device to the batch, and resolves when the batch has
   * ended. It never rejects: a failure shows a toast with a retry.
   */
  downloadTracks(trackIds: string[]): Promise<void>;
  cancelDownloads(): void;

  /** Returns each track of `collection` that is not on the device, once. */
  listCloudOnlyTracks(collection: TrackCollection): Promise<Track[]>;
  getStorageUsage(): Promise<StorageUsage>;
  /** Whether the library has, or had before the drive became unavailable, a cloud track. */
  hasCloudTracks(): Promise<boolean>;
}
