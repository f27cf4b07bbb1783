import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/database/database';
import type { StorageKind } from '@/database/library.types';
import type { EventEmitter } from '@/lib/event-emitter';
import { createTaskQueue } from '@/lib/task-queue';
import { yieldToEventLoop } from '@/lib/time-slicing';
import type { Device } from '@/ports/device';
import type { FileStorage } from '@/ports/file-storage';
import type { MediaProbe } from '@/ports/media-probe';
import type { ArtworkStore } from '../library/artwork-store';
import type { LibraryEvent } from '../library/library.types';
import type { StorageRoots } from '../library/storage-roots';
import { listRoots, type AudioFile, type RootListings } from './list-roots';
import { loadMovedFileMatcher, type MovedFileMatcher } from './match-moved-files';
import { planScan, type ScanPlan } from './plan-scan';
import { readFiles } from './read-files';
import type { ScanState } from './scan.types';
import { storeTracks } from './store-tracks';

/** A snapshot of storage against the database, and the means to index files against it. */
export interface IndexingSession {
  listings: RootListings;
  plan: ScanPlan;
  /** Reads `files` and stores them in one transaction. */
  indexBatch(files: AudioFile[]): Promise<void>;
  /** Whether an indexed file has taken over the absent row `trackId`. */
  isInherited(trackId: string): boolean;
}

/** The stages that a scan and an import share. */
export interface Indexer {
  store: StoreApi<ScanState>;
  /** Runs one session at a time, since each assumes that no other adds files or rows. */
  runSession<Result>(task: (session: IndexingSession) => Promise<Result>): Promise<Result>;
}

interface Dependencies {
  artworkStore: ArtworkStore;
  database: Database;
  device: Device;
  fileStorage: FileStorage;
  getActiveStorage(): StorageKind;
  libraryEvents: EventEmitter<LibraryEvent>;
  mediaProbe: MediaProbe;
  storageRoots: StorageRoots;
}

export function createIndexer(dependencies: Dependencies): Indexer {
  const { artworkStore, database, getActiveStorage, libraryEvents, storageRoots } = dependencies;
  const enqueueTask = createTaskQueue();
  const store = createStore<ScanState>(() => ({
    status: 'idle',
    indexedCount: 0,
    totalCount: 0,
    hasScanned: false,
    unavailableRoots: [],
  }));

  async function openSession(): Promise<IndexingSession> {
    const listings = await listRoots(storageRoots, getActiveStorage());
    const plan = await planScan(database.orm, listings.audioFiles);
    const absentIds = plan.absentRecords.map((record) => record.id);
    let loadedMatcher: MovedFileMatcher | null = null;

    return {
      listings,
      plan,
      isInherited: (trackId) => loadedMatcher?.isTaken(trackId) ?? false,
      async indexBatch(files) {
        const matcher = (loadedMatcher ??= await loadMovedFileMatcher(
          database.orm,
          absentIds,
          plan.filesToIndex,
        ));
        const changes = await artworkStore.addArtwork(async (extractArtwork) => {
          const results = await readFiles(dependencies, files, extractArtwork);
          await yieldToEventLoop();
          return storeTracks(database, results, matcher, plan.changedIds);
        });
        if (changes.length > 0) libraryEvents.emitEvent({ type: 'trackIdsChanged', changes });
      },
    };
  }

  return {
    store,
    runSession: (task) =>
      enqueueTask(async () => {
        store.setState({ status: 'listing' });
        try {
          const session = await openSession();
          store.setState({ unavailableRoots: session.listings.unavailableRoots });
          const result = await task(session);
          store.setState({ status: 'idle' });
          return result;
        } catch (error) {
          store.setState({ status: 'failed' });
          throw error;
        } finally {
          libraryEvents.emitEvent({ type: 'indexingFinished' });
        }
      }),
  };
}
