import { and, eq, notExists, sql } from 'drizzle-orm';
import type { Orm } from '../database';
import type { TrackRow } from '../library.types';
import { trackArtists } from '../schema/artists';
import { playlistEntries } from '../schema/playlists';
import { tracks } from '../schema/tracks';
import { createJsonObject, isInList, upsertRows } from './sql-fragments';

/** What the last scan knew about a track's file. */
export type FileRecord = Pick<
  TrackRow,
  | 'id'
  | 'storage'
  | 'relativePath'
  | 'sizeBytes'
  | 'modifiedAt'
  | 'coverSignature'
  | 'downloadState'
  | 'isMissing'
>;

/** A track row without the columns that hold user data. */
export type IndexedRow = Omit<TrackRow, 'isFavorite' | 'playCount' | 'lastPlayedAt' | 'isRemoved'>;

export type TrackArtistRow = typeof trackArtists.$inferSelect;

const fileRecordJson = createJsonObject({
  id: tracks.id,
  storage: tracks.storage,
  relativePath: tracks.relativePath,
  sizeBytes: tracks.sizeBytes,
  modifiedAt: tracks.modifiedAt,
  coverSignature: tracks.coverSignature,
  downloadState: tracks.downloadState,
  isMissing: tracks.isMissing,
});

/** Returns up to `limit` records in storage order. `lastRowId` is `null` past the last page. */
export async function listFileRecords(
  orm: Orm,
  afterRowId: number,
  limit: number,
): Promise<{ records: FileRecord[]; lastRowId: number | null }> {
  const [recordsJson, lastRowId] = await orm.get<[string, number | null]>(sql`
    select json_group_array(${fileRecordJson}), max(rowid) from ${tracks}
    where rowid in (select rowid from ${tracks} where rowid > ${afterRowId} order by rowid limit ${limit})`);
  return { records: JSON.parse(recordsJson) as FileRecord[], lastRowId };
}

/** Returns hidden rows too. */
export async function getTrackRows(orm: Orm, trackIds: string[]): Promise<TrackRow[]> {
  return orm.select().from(tracks).where(isInList(tracks.id, trackIds));
}

/** Foreign keys carry the new id into playlist entries and queue items. */
export async function changeTrackId(orm: Orm, previousId: string, id: string): Promise<void> {
  await orm.run(sql`update tracks set id = ${id} where id = ${previousId}`);
}

/** Inserts or updates `rows`, keeping their user data, and replaces their artists. */
export async function upsertTracks(
  orm: Orm,
  rows: IndexedRow[],
  artistRows: TrackArtistRow[],
): Promise<void> {
  await upsertRows(orm, tracks, rows, ['addedAt']);
  const trackIds = rows.map((row) => row.id);
  await orm.delete(trackArtists).where(isInList(trackArtists.trackId, trackIds));
  await upsertRows(orm, trackArtists, artistRows);
}

/** Returns the ids of the tracks that had been removed. */
export async function restoreRemovedTracks(orm: Orm, trackIds: string[]): Promise<string[]> {
  const rows = await orm
    .update(tracks)
    .set({ isRemoved: false })
    .where(and(isInList(tracks.id, trackIds), eq(tracks.isRemoved, true)))
    .returning({ id: tracks.id });
  return rows.map((row) => row.id);
}

export async function deleteTracksWithoutUserData(orm: Orm, trackIds: string[]): Promise<void> {
  const entries = orm.select().from(playlistEntries).where(eq(playlistEntries.trackId, tracks.id));
  await orm
    .delete(tracks)
    .where(
      and(
        isInList(tracks.id, trackIds),
        eq(tracks.isFavorite, false),
        eq(tracks.playCount, 0),
        eq(tracks.isRemoved, false),
        notExists(entries),
      ),
    );
}

export async function listReferencedArtworkPaths(orm: Orm): Promise<string[]> {
  const [pathsJson] = await orm.get<[string]>(sql`
    select json_group_array(path)
    from (select artworkPath as path from tracks union select fallbackArtworkPath from albums)
    where path is not null`);
  return JSON.parse(pathsJson) as string[];
}
