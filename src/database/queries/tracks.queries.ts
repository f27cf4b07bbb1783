import { and, count, eq, getTableColumns, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteSelect } from 'drizzle-orm/sqlite-core';
import type { Orm } from '../database';
import type {
  ListOptions,
  SearchOptions,
  Track,
  TrackCollection,
  TrackListSummary,
} from '../library.types';
import { albums } from '../schema/albums';
import { trackArtists } from '../schema/artists';
import { playlistEntries } from '../schema/playlists';
import { isVisible, tracks } from '../schema/tracks';
import {
  createJsonObject,
  getInitial,
  isInList,
  matchesSearch,
  NO_LIMIT,
  parseJsonRows,
  summarizeGroups,
} from './sql-fragments';

const {
  isRemoved,
  isMissing,
  modifiedAt,
  coverSignature,
  albumKey,
  albumArtistId,
  albumOrderKey,
  isCompilation,
  sortKey,
  searchText,
  ...publicColumns
} = getTableColumns(tracks);

export const displayedArtworkPath = sql<string | null>`coalesce(tracks.artworkPath,
  (select fallbackArtworkPath from albums as album
    where album.id = tracks.albumId and album.artworkPath is null))`;

export const trackJson = createJsonObject({ ...publicColumns, artworkPath: displayedArtworkPath });

const selectTracks = (orm: Orm) => orm.select({ trackJson }).from(tracks);

/** Restricts `query`, a selection from `tracks`, to the visible tracks of `collection` that pass `filter`. */
function filterTracks<Query extends SQLiteSelect>(
  query: Query,
  collection: TrackCollection,
  filter: SQL | undefined,
): Query {
  const addFilter = (condition?: SQL) => query.where(and(isVisible, condition, filter));
  switch (collection.type) {
    case 'all':
      return addFilter();
    case 'favorites':
      return addFilter(eq(tracks.isFavorite, true));
    case 'album':
      return addFilter(eq(tracks.albumId, collection.id));
    case 'artist':
      query.innerJoin(trackArtists, eq(trackArtists.trackId, tracks.id));
      query.innerJoin(albums, eq(albums.id, tracks.albumId));
      return addFilter(eq(trackArtists.artistId, collection.id));
    case 'playlist':
      query.innerJoin(playlistEntries, eq(playlistEntries.trackId, tracks.id));
      return addFilter(eq(playlistEntries.playlistId, collection.id));
  }
}

export const CHRONOLOGICAL_ALBUM_ORDER = [
  sql`${albums.year} nulls last`,
  albums.sortKey,
  albums.id,
];

const TRACK_ORDERS = {
  all: [sortKey, tracks.id],
  favorites: [sortKey, tracks.id],
  album: [albumOrderKey, tracks.id],
  artist: [...CHRONOLOGICAL_ALBUM_ORDER, albumOrderKey, tracks.id],
  playlist: [playlistEntries.position],
} satisfies Record<TrackCollection['type'], SQLWrapper[]>;

function selectPage<Query extends SQLiteSelect>(
  query: Query,
  collection: TrackCollection,
  { search, offset = 0, limit = NO_LIMIT }: ListOptions,
): Query {
  return filterTracks(query, collection, matchesSearch(searchText, search))
    .orderBy(...TRACK_ORDERS[collection.type])
    .limit(limit)
    .offset(offset);
}

export async function listTracks(
  orm: Orm,
  collection: TrackCollection,
  options: ListOptions = {},
): Promise<Track[]> {
  return parseJsonRows(
    await selectPage(selectTracks(orm).$dynamic(), collection, options).values(),
  );
}

/** Lists a track once, even if a playlist holds it several times. */
export async function listCloudOnlyTracks(orm: Orm, collection: TrackCollection): Promise<Track[]> {
  const isCloudOnly = ne(tracks.downloadState, 'local');
  const query = filterTracks(selectTracks(orm).$dynamic(), collection, isCloudOnly);
  const rows = await parseJsonRows<Track>(
    await query.orderBy(...TRACK_ORDERS[collection.type]).values(),
  );
  return [...new Map(rows.map((track) => [track.id, track])).values()];
}

export async function listTrackIds(
  orm: Orm,
  collection: TrackCollection,
  { search }: SearchOptions = {},
): Promise<string[]> {
  // One JSON row crosses to JavaScript much faster than 25,000 rows do.
  const order = sql.join(TRACK_ORDERS[collection.type], sql`, `);
  const idsJson = sql<string>`json_group_array(${tracks.id} order by ${order})`;
  const query = orm.select({ idsJson }).from(tracks).$dynamic();
  const row = await filterTracks(query, collection, matchesSearch(searchText, search)).get();
  return JSON.parse(row?.idsJson ?? '[]') as string[];
}

export async function listTrackNames(orm: Orm, options: ListOptions = {}) {
  const { id, title, artist, album, genre, artistId, isFavorite, playCount } = tracks;
  const query = orm.select({ id, title, artist, album, genre, artistId, isFavorite, playCount });
  return selectPage(query.from(tracks).$dynamic(), { type: 'all' }, options);
}

export async function getTrackSummary(
  orm: Orm,
  collection: TrackCollection,
  { search }: SearchOptions = {},
): Promise<TrackListSummary> {
  const initial = getInitial(sortKey);
  const query = orm
    .select({ initial, rowCount: count(), durationMs: sql<number>`sum(${tracks.durationMs})` })
    .from(tracks)
    .$dynamic();
  const groups = await filterTracks(query, collection, matchesSearch(searchText, search))
    .groupBy(initial)
    .orderBy(initial);
  const durationMs = groups.reduce((sum, group) => sum + group.durationMs, 0);
  return { ...summarizeGroups(groups), durationMs };
}

export async function getTracks(orm: Orm, trackIds: string[]): Promise<Track[]> {
  const query = selectTracks(orm).where(and(isInList(tracks.id, trackIds), isVisible));
  const rows = await parseJsonRows<Track>(await query.values());
  const tracksById = new Map(rows.map((track) => [track.id, track]));
  return trackIds.flatMap((trackId) => tracksById.get(trackId) ?? []);
}

export async function listRemovedTracks(orm: Orm): Promise<Track[]> {
  const query = selectTracks(orm)
    .where(and(eq(isRemoved, true), eq(isMissing, false)))
    .orderBy(sortKey, tracks.id);
  return parseJsonRows(await query.values());
}

export async function updateTracks(
  orm: Orm,
  trackIds: string[],
  changes: Partial<typeof tracks.$inferInsert>,
): Promise<void> {
  await orm.update(tracks).set(changes).where(isInList(tracks.id, trackIds));
}

export async function recordPlay(orm: Orm, trackId: string, playedAt: number): Promise<void> {
  await orm
    .update(tracks)
    .set({ playCount: sql`${tracks.playCount} + 1`, lastPlayedAt: playedAt })
    .where(eq(tracks.id, trackId));
}

export async function deleteTracks(orm: Orm, trackIds: string[]): Promise<void> {
  await orm.delete(tracks).where(isInList(tracks.id, trackIds));
}
