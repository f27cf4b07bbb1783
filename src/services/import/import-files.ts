import type { Database } from '@/database/database';
import type { StorageKind } from '@/database/library.types';
import { restoreRemovedTracks } from '@/database/queries/track-files.queries';
import { splitIntoBatches } from '@/lib/batches';
import type { FileStorage } from '@/ports/file-storage';
import type { MediaProbe } from '@/ports/media-probe';
import { BATCH_SIZE, changeTracks } from '../library/change-tracks';
import { createTrackId } from '../library/library-keys';
import type { StorageRoots } from '../library/storage-roots';
import type { Indexer, IndexingSession } from '../scan/indexer';
import type { AudioFile } from '../scan/list-roots';
import { chooseDirectories } from './choose-directories';
import { createDuplicateFinder } from './duplicate-finder';
import type { ImportResult } from './import.types';
import { createRootWriter } from './root-writer';

/** Left free for the database, the artwork and the system. */
export const RESERVED_BYTES = 50 * 1024 * 1024;

export interface ImportDependencies {
  database: Database;
  fileStorage: FileStorage;
  getActiveStorage(): StorageKind;
  indexer: Indexer;
  mediaProbe: MediaProbe;
  storageRoots: StorageRoots;
}

export interface ImportJob {
  sources: AudioFile[];
  /** Updated as the import proceeds, so that it is also right after a failure. */
  result: ImportResult;
  isCancelled(): boolean;
  reportProgress(processedCount: number): void;
}

/** Copies the sources into the active root, and indexes the copies after each batch. */
export async function importFiles(
  dependencies: ImportDependencies,
  session: IndexingSession,
  { sources, result, isCancelled, reportProgress }: ImportJob,
): Promise<void> {
  const { database, fileStorage, indexer, mediaProbe, storageRoots } = dependencies;
  const storage = dependencies.getActiveStorage();
  const directory = await storageRoots.getRoot(storage)?.getDirectory();
  const files = session.listings.filesByStorage.get(storage);
  if (!directory || !files) {
    result.outcome = 'storageUnavailable';
    return;
  }
  const copyAudioFile = await createRootWriter(fileStorage, { storage, directory, files });
  const duplicates = await createDuplicateFinder(mediaProbe, session.listings.audioFiles.values());
  let processedCount = 0;

  /** Ends the import if `requiredFiles` do not fit. */
  async function checkSpace(requiredFiles: AudioFile[]): Promise<void> {
    const requiredBytes = requiredFiles.reduce((sum, file) => sum + file.sizeBytes, 0);
    const missingBytes = requiredBytes + RESERVED_BYTES - (await fileStorage.getAvailableBytes());
    if (requiredFiles.length > 0 && missingBytes > 0) {
      Object.assign(result, { outcome: 'insufficientSpace', missingBytes });
    }
  }

  async function handleCopyFailure(source: AudioFile): Promise<void> {
    // A platform error does not reliably name a full disk, so the free space tells.
    if ((await fileStorage.getAvailableBytes()) < source.sizeBytes + RESERVED_BYTES) {
      await checkSpace(sources.slice(processedCount));
    } else {
      result.skippedFiles.push({ name: source.name, reason: 'copyFailed' });
    }
  }

  async function restoreTracks(trackIds: string[]): Promise<Set<string>> {
    let restoredIds: string[] = [];
    await changeTracks(database, trackIds, async (orm) => {
      restoredIds = await restoreRemovedTracks(orm, trackIds);
    });
    return new Set(restoredIds);
  }

  async function importBatch(batch: AudioFile[]): Promise<void> {
    const copies: AudioFile[] = [];
    const presentFiles: { name: string; trackId: string }[] = [];
    for (const source of batch) {
      if (isCancelled()) result.outcome = 'cancelled';
      if (result.outcome !== 'completed') break;
      try {
        const duplicate = await duplicates.findDuplicate(source);
        if (duplicate) {
          presentFiles.push({ name: source.name, trackId: createTrackId(duplicate) });
        } else {
          const copy = await copyAudioFile(source);
          copies.push(copy);
          result.addedCount++;
          // Equal files in different directories of one import are both kept, as part of their albums.
          if (copy.relativePath === copy.name) duplicates.addFile(copy);
        }
      } catch {
        await handleCopyFailure(source);
      }
      reportProgress(++processedCount);
    }

    await session.indexBatch(copies);
    // A copy can also inherit the row of a removed track whose file was deleted since.
    const restoredIds = await restoreTracks([
      ...presentFiles.map(({ trackId }) => trackId),
      ...copies.map(createTrackId),
    ]);
    for (const { name, trackId } of presentFiles) {
      if (restoredIds.delete(trackId)) result.restoredCount++;
      else result.skippedFiles.push({ name, reason: 'alreadyPresent' });
    }
    indexer.store.setState({ indexedCount: processedCount });
  }

  await checkSpace(sources.filter((source) => !duplicates.hasCandidate(source)));
  if (result.outcome !== 'completed') return;
  indexer.store.setState({ status: 'indexing', indexedCount: 0, totalCount: sources.length });
  reportProgress(0);
  for (const batch of splitIntoBatches(await chooseDirectories(sources, files), BATCH_SIZE)) {
    if (result.outcome === 'completed') await importBatch(batch);
  }
}
