import { splitIntoBatches } from '@/lib/batches';
import type { Device } from '@/ports/device';
import type { Unsubscribe } from '@/ports/subscription';
import { BATCH_SIZE } from '../library/change-tracks';
import type { Indexer, IndexingSession } from './indexer';
import { mergeCopiedTracks } from './merge-copied-tracks';
import {
  hideAbsentTracks,
  updateCovers,
  updateFileStates,
  type ReconcileDependencies,
} from './reconcile-tracks';
import type { ScanResult, ScanService } from './scan.types';

/** Each batch aggregates Unknown Artist again, under which every unread file is listed. */
const CLOUD_ONLY_BATCH_SIZE = 1000;

interface Dependencies extends ReconcileDependencies {
  device: Device;
  indexer: Indexer;
}

export function createScanService(dependencies: Dependencies): ScanService {
  const { artworkStore, device, indexer } = dependencies;
  const { store } = indexer;
  let isDisposed = false;
  let unsubscribe: Unsubscribe | null = null;
  let lastScan: Promise<unknown> = Promise.resolve();
  /** A requested scan that has not begun. Later requests share it. */
  let pendingScan: Promise<ScanResult | null> | null = null;

  async function runStages(session: IndexingSession): Promise<ScanResult | null> {
    const { filesToIndex, filesWithNewState, filesWithNewCover } = session.plan;
    await updateFileStates(dependencies, filesWithNewState);

    if (filesToIndex.length > 0) {
      store.setState({ status: 'indexing', indexedCount: 0, totalCount: filesToIndex.length });
    }
    const readableFiles = filesToIndex.filter((file) => !file.isCloudOnly);
    const cloudOnlyFiles = filesToIndex.filter((file) => file.isCloudOnly);
    const batches = [
      ...splitIntoBatches(readableFiles, BATCH_SIZE),
      ...splitIntoBatches(cloudOnlyFiles, CLOUD_ONLY_BATCH_SIZE),
    ];
    for (const batch of batches) {
      if (isDisposed) return null;
      await session.indexBatch(batch);
      store.setState((state) => ({ indexedCount: state.indexedCount + batch.length }));
    }

    await updateCovers(dependencies, filesWithNewCover);
    // After indexing, because until then an absent row may still be inherited by a moved file.
    await mergeCopiedTracks(dependencies, session);
    await hideAbsentTracks(dependencies, session, 'local');
    await hideAbsentTracks(dependencies, session, 'cloud');
    await artworkStore.deleteUnreferencedArtwork();
    return { parsedCount: readableFiles.length };
  }

  async function runScan(): Promise<ScanResult | null> {
    pendingScan = null;
    if (isDisposed) return null;
    try {
      return await indexer.runSession(runStages);
    } catch (error) {
      console.warn('Library scan failed', error);
      return null;
    } finally {
      store.setState({ hasScanned: true });
    }
  }

  function scanLibrary(): Promise<ScanResult | null> {
    pendingScan ??= lastScan.then(runScan);
    lastScan = pendingScan;
    return pendingScan;
  }

  return {
    store,
    scanLibrary,
    async start() {
      unsubscribe = device.subscribe((event) => {
        if (event.type === 'enteredForeground') void scanLibrary();
      });
      void scanLibrary();
    },
    async dispose() {
      isDisposed = true;
      unsubscribe?.();
      await lastScan;
    },
  };
}
