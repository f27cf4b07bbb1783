import type { Database, Orm } from '@/database/database';
import type { AlbumRow } from '@/database/library.types';
import { replaceAlbums } from '@/database/queries/albums.queries';
import {
  aggregateArtists,
  listArtistIds,
  replaceArtists,
} from '@/database/queries/artists.queries';
import {
  assignAlbum,
  listAlbumKeys,
  listMultiEditionKeys,
  listTrackGroups,
} from '@/database/queries/track-groups.queries';
import { splitIntoBatches } from '@/lib/batches';
import { groupItems } from '@/lib/groups';
import { createSearchText, createSortKey } from '@/lib/text-keys';
import { yieldToEventLoop } from '@/lib/time-slicing';
import { createAlbumRow, groupAlbums } from './group-albums';

/** The number of tracks in one transaction. */
export const BATCH_SIZE = 200;

async function refreshAlbums(orm: Orm, albumKeys: string[]): Promise<void> {
  const groupsByKey = groupItems(await listTrackGroups(orm, albumKeys), (group) => group.albumKey);
  const multiEditionKeys = new Set(await listMultiEditionKeys(orm, albumKeys));
  const rows: AlbumRow[] = [];
  for (const [albumKey, keyGroups] of groupsByKey) {
    for (const [albumId, groups] of groupAlbums(keyGroups, multiEditionKeys.has(albumKey))) {
      rows.push(createAlbumRow(albumId, groups));
      for (const group of groups) {
        if (group.albumId !== albumId) await assignAlbum(orm, group, albumId);
      }
    }
  }
  await replaceAlbums(orm, albumKeys, rows);
}

async function refreshArtists(orm: Orm, artistIds: string[]): Promise<void> {
  const rows = (await aggregateArtists(orm, artistIds)).map((artist) => ({
    ...artist,
    sortKey: createSortKey(artist.name),
    searchText: createSearchText(artist.name),
  }));
  await replaceArtists(orm, artistIds, rows);
}

/**
 * Runs `writeTracks` and, in the same transaction, derives the affected albums and artists again.
 * `trackIds` must hold the id of each affected track both before and after the write.
 */
export function changeTracks(
  database: Database,
  trackIds: string[],
  writeTracks: (orm: Orm) => Promise<void>,
): Promise<void> {
  return database.runTransaction(['library'], async (orm) => {
    const previousAlbumKeys = await listAlbumKeys(orm, trackIds);
    const previousArtistIds = await listArtistIds(orm, previousAlbumKeys);
    await writeTracks(orm);
    const albumKeys = await listAlbumKeys(orm, trackIds);
    await refreshAlbums(orm, [...previousAlbumKeys, ...albumKeys]);
    await refreshArtists(orm, [...previousArtistIds, ...(await listArtistIds(orm, albumKeys))]);
  });
}

/** Calls `changeTracks` for each batch of `trackIds`. */
export async function changeTracksInBatches(
  database: Database,
  trackIds: string[],
  writeTracks: (orm: Orm, batchIds: string[]) => Promise<void>,
): Promise<void> {
  for (const [batchIndex, batchIds] of splitIntoBatches(trackIds, BATCH_SIZE).entries()) {
    if (batchIndex > 0) await yieldToEventLoop();
    await changeTracks(database, batchIds, (orm) => writeTracks(orm, batchIds));
  }
}
