import type { StoreApi } from 'zustand/vanilla';
import type { Track } from '@/database/library.types';
import { formatByteSize } from '@/lib/format-byte-size';
import { sumSizeBytes } from '@/lib/sum-size-bytes';
import { createTaskQueue } from '@/lib/task-queue';
import type { FileStorage } from '@/ports/file-storage';
import type { Toasts } from '@/stores/toast.store';
import { RESERVED_BYTES } from '../import/import-files';
import type { LibraryService } from '../library/library.types';
import type { NetworkService } from '../network/network.service';
import type { ScanService } from '../scan/scan.types';
import type { SettingsService } from '../settings/settings.service';
import type { CloudState } from './cloud.types';
import type { TrackDownloads } from './track-downloads';

/** Low, so that a track that is about to play still gets most of the bandwidth. */
const DOWNLOAD_CONCURRENCY = 2;

interface Batch {
  trackIds: Set<string>;
  waitingTracks: Track[];
  activePaths: Set<string>;
  failedIds: Set<string>;
  completedCount: number;
  controller: AbortController;
}

interface Dependencies {
  fileStorage: FileStorage;
  library: LibraryService;
  network: NetworkService;
  scan: ScanService;
  settings: SettingsService;
  store: StoreApi<CloudState>;
  toasts: Toasts;
  trackDownloads: TrackDownloads;
}

export function isDownloadable({ downloadState }: Track): boolean {
  return downloadState === 'cloudOnly' || downloadState === 'error';
}

/** The downloads that the user asks for. A request during a batch joins it. */
export function createDownloadBatch(dependencies: Dependencies) {
  const { fileStorage, library, network, scan, settings, store, toasts, trackDownloads } =
    dependencies;
  const { translate } = settings;
  // One at a time, so that a repeated tap finds its tracks already downloading.
  const enqueueRequest = createTaskQueue();
  let activeBatch: Batch | null = null;
  let lastRun = Promise.resolve();

  function publishProgress(): void {
    const batch = activeBatch && {
      completedCount: activeBatch.completedCount,
      totalCount: activeBatch.trackIds.size,
      activePaths: [...activeBatch.activePaths],
    };
    store.setState({ batch });
  }

  function offerRetry(trackIds: string[]): void {
    toasts.showToast({
      message: network.store.getState().isOnline
        ? translate('cloud.download.failed', { count: trackIds.length })
        : translate('cloud.download.offline'),
      tone: 'error',
      action: { label: translate('common.retry'), onPress: () => void downloadTracks(trackIds) },
    });
  }

  async function runWorker(batch: Batch): Promise<void> {
    for (let track = batch.waitingTracks.shift(); track; track = batch.waitingTracks.shift()) {
      batch.activePaths.add(track.relativePath);
      publishProgress();
      const outcome = await trackDownloads
        .downloadTrack(track, batch.controller.signal)
        .catch(() => 'failed');
      batch.activePaths.delete(track.relativePath);
      if (outcome === 'completed') {
        batch.completedCount++;
        void scan.scanLibrary();
      } else {
        batch.failedIds.add(track.id);
      }
      publishProgress();
    }
  }

  async function runBatch(batch: Batch): Promise<void> {
    while (batch.waitingTracks.length > 0) {
      await Promise.all(Array.from({ length: DOWNLOAD_CONCURRENCY }, () => runWorker(batch)));
    }
    if (batch.controller.signal.aborted) return;
    activeBatch = null;
    publishProgress();
    if (batch.failedIds.size > 0) return offerRetry([...batch.failedIds]);
    const message = translate('cloud.download.completed', { count: batch.completedCount });
    toasts.showToast({ message, tone: 'success' });
  }

  function enqueueTracks(tracks: Track[]): void {
    const isNewBatch = activeBatch === null;
    const batch: Batch = (activeBatch ??= {
      trackIds: new Set(),
      waitingTracks: [],
      activePaths: new Set(),
      failedIds: new Set(),
      completedCount: 0,
      controller: new AbortController(),
    });
    for (const track of tracks) {
      batch.trackIds.add(track.id);
      batch.failedIds.delete(track.id);
      batch.waitingTracks.push(track);
    }
    publishProgress();
    if (isNewBatch) lastRun = lastRun.then(() => runBatch(batch));
  }

  async function startDownloads(requestedIds: string[]): Promise<void> {
    const tracks = (await library.getTracks([...new Set(requestedIds)])).filter(isDownloadable);
    const trackIds = tracks.map(({ id }) => id);
    if (tracks.length === 0) return;
    if (!network.store.getState().isOnline) return offerRetry(trackIds);

    const requiredBytes = sumSizeBytes([...tracks, ...(activeBatch?.waitingTracks ?? [])]);
    const missingBytes = requiredBytes + RESERVED_BYTES - (await fileStorage.getAvailableBytes());
    if (missingBytes > 0) {
      const size = formatByteSize(missingBytes, settings.translatorStore.getState());
      const message = translate('cloud.download.insufficientSpace', { size });
      return toasts.showToast({ message, tone: 'error' });
    }
    await library.setDownloadState(trackIds, 'downloading');
    enqueueTracks(tracks);
  }

  async function downloadTracks(trackIds: string[]): Promise<void> {
    await enqueueRequest(() => startDownloads(trackIds)).catch(() => offerRetry(trackIds));
    await lastRun;
  }

  /** Resolves when the rows of the cancelled tracks have been reset. */
  async function cancelDownloads(): Promise<void> {
    const waitingIds = activeBatch?.waitingTracks.splice(0).map(({ id }) => id) ?? [];
    activeBatch?.controller.abort();
    activeBatch = null;
    publishProgress();
    if (waitingIds.length > 0) {
      await library
        .setDownloadState(waitingIds, 'cloudOnly')
        .catch((error: unknown) => console.warn('Resetting the cancelled downloads failed', error));
      // Playback may have downloaded one of them meanwhile.
      void scan.scanLibrary();
    }
    await lastRun;
  }

  return { downloadTracks, cancelDownloads };
}
