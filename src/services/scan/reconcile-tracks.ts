import type { Database } from '@/database/database';
import type { StorageKind } from '@/database/library.types';
import { deleteTracksWithoutUserData } from '@/database/queries/track-files.queries';
import { updateTracks } from '@/database/queries/tracks.queries';
import { splitIntoBatches } from '@/lib/batches';
import type { EventEmitter } from '@/lib/event-emitter';
import { groupItems } from '@/lib/groups';
import { yieldToEventLoop } from '@/lib/time-slicing';
import type { ArtworkStore } from '../library/artwork-store';
import { BATCH_SIZE, changeTracks, changeTracksInBatches } from '../library/change-tracks';
import type { LibraryEvent } from '../library/library.types';
import { getFormatFromName } from './file-types';
import type { IndexingSession } from './indexer';
import { getDownloadState, type KnownFile } from './plan-scan';
import { createCoverReader } from './read-files';

// The stages of a scan that update rows without opening an audio file.

export interface ReconcileDependencies {
  artworkStore: ArtworkStore;
  database: Database;
  libraryEvents: EventEmitter<LibraryEvent>;
}

const getTrackIds = (knownFiles: KnownFile[]) => knownFiles.map(({ record }) => record.id);

export async function updateFileStates(
  { database }: ReconcileDependencies,
  knownFiles: KnownFile[],
): Promise<void> {
  for (const batch of splitIntoBatches(knownFiles, BATCH_SIZE)) {
    const idsByChanges = groupItems(batch, ({ record, file }) =>
      JSON.stringify({
        isMissing: false,
        storage: file.storage,
        downloadState: getDownloadState(file, record.downloadState),
        // The two roots can spell one path in different Unicode normalization forms.
        ...(file.relativePath !== record.relativePath && { relativePath: file.relativePath }),
      }),
    );
    await changeTracks(database, getTrackIds(batch), async (orm) => {
      for (const [changesJson, group] of idsByChanges) {
        await updateTracks(orm, getTrackIds(group), JSON.parse(changesJson));
      }
    });
    await yieldToEventLoop();
  }
}

export async function updateCovers(
  { artworkStore, database }: ReconcileDependencies,
  knownFiles: KnownFile[],
): Promise<void> {
  for (const group of groupItems(knownFiles, ({ file }) => file.coverFiles).values()) {
    const [firstKnownFile] = group;
    if (firstKnownFile === undefined) continue;
    await artworkStore.addArtwork(async (extractArtwork) => {
      const artwork = await createCoverReader(extractArtwork)(firstKnownFile.file);
      await changeTracksInBatches(database, getTrackIds(group), (orm, batchIds) =>
        updateTracks(orm, batchIds, artwork),
      );
    });
  }
}

/**
 * Hides the tracks of `storage` whose files are gone, and deletes those without user data.
 * An unavailable or empty root may be temporary, so it deletes nothing.
 */
export async function hideAbsentTracks(
  { database, libraryEvents }: ReconcileDependencies,
  { listings, plan, isInherited }: IndexingSession,
  storage: StorageKind,
): Promise<void> {
  const records = plan.absentRecords.filter(
    (record) => record.storage === storage && !isInherited(record.id),
  );
  const rootFiles = listings.filesByStorage.get(storage) ?? [];
  const hasAudioFiles = rootFiles.some((file) => getFormatFromName(file.name) !== null);

  const trackIds = records.filter((record) => !record.isMissing).map((record) => record.id);
  if (trackIds.length > 0) {
    await changeTracksInBatches(database, trackIds, (orm, batchIds) =>
      updateTracks(orm, batchIds, { isMissing: true }),
    );
    const reason = hasAudioFiles ? 'fileMissing' : 'rootUnavailable';
    libraryEvents.emitEvent({ type: 'tracksRemoved', trackIds, reason });
  }

  if (!hasAudioFiles) return;
  for (const batch of splitIntoBatches(records, BATCH_SIZE)) {
    const batchIds = batch.map((record) => record.id);
    // These rows are hidden, so no reader needs a notification.
    await database.runTransaction([], (orm) => deleteTracksWithoutUserData(orm, batchIds));
    await yieldToEventLoop();
  }
}
