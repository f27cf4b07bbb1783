import type { Database, Orm } from '@/database/database';
import {
  changeTrackId,
  upsertTracks,
  type IndexedRow,
} from '@/database/queries/track-files.queries';
import { updateTracks } from '@/database/queries/tracks.queries';
import { forEachInSlices } from '@/lib/time-slicing';
import { changeTracks } from '../library/change-tracks';
import { createAlbumKey } from '../library/library-keys';
import type { TrackIdChange } from '../library/library.types';
import type { MovedFileMatcher } from './match-moved-files';
import type { ReadResult } from './read-files';

/** Points an existing row at its unread file, and keeps the tags and artwork that it has. */
function relocateTrack(orm: Orm, row: IndexedRow, predecessor: IndexedRow | null): Promise<void> {
  const { storage, relativePath, sizeBytes, downloadState } = row;
  return updateTracks(orm, [row.id], {
    storage,
    relativePath,
    sizeBytes,
    downloadState,
    modifiedAt: null,
    isMissing: false,
    ...(predecessor && {
      albumKey: createAlbumKey(relativePath, predecessor.album, predecessor.artistId),
    }),
  });
}

/**
 * Writes one batch atomically. A moved or retagged file takes over its previous row, and with it
 * the playlist entries, favorite flag and play count. `existingIds` already have their own row.
 */
export async function storeTracks(
  database: Database,
  results: ReadResult[],
  matcher: MovedFileMatcher,
  existingIds: ReadonlySet<string>,
): Promise<TrackIdChange[]> {
  const idChanges: TrackIdChange[] = [];
  const replacements: ReadResult[] = [];
  const relocations: { row: IndexedRow; predecessor: IndexedRow | null }[] = [];

  await forEachInSlices(results, (result) => {
    const { row, isRead } = result;
    const isExisting = existingIds.has(row.id);
    const predecessor = isExisting ? null : matcher.takePredecessor(row);
    if (predecessor && predecessor.id !== row.id) {
      idChanges.push({ previousId: predecessor.id, id: row.id });
    }
    const hasStoredTags = isExisting || Boolean(predecessor?.codec);
    if (!isRead && hasStoredTags) relocations.push({ row, predecessor });
    else replacements.push(result);
  });

  const trackIds = [
    ...results.map(({ row }) => row.id),
    ...idChanges.map(({ previousId }) => previousId),
  ];
  await changeTracks(database, trackIds, async (orm) => {
    for (const { previousId, id } of idChanges) await changeTrackId(orm, previousId, id);
    for (const { row, predecessor } of relocations) await relocateTrack(orm, row, predecessor);
    await upsertTracks(
      orm,
      replacements.map(({ row }) => row),
      replacements.flatMap(({ artistRows }) => artistRows),
    );
  });
  return idChanges;
}
