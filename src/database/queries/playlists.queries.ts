import { and, count, eq, getTableColumns, gte, lt, max, sql, type SQL } from 'drizzle-orm';
import type { Orm } from '../database';
import type { ListOptions, Playlist, PlaylistEntry, PlaylistItem } from '../library.types';
import { playlistEntries, playlists } from '../schema/playlists';
import { isVisible, tracks } from '../schema/tracks';
import {
  createJsonObject,
  matchesSearch,
  NO_LIMIT,
  parseJsonRows,
  upsertRows,
} from './sql-fragments';
import { displayedArtworkPath, trackJson } from './tracks.queries';

type PlaylistRow = typeof playlists.$inferSelect;

const MOSAIC_TILE_COUNT = 4;

const { sortKey, searchText, ...publicColumns } = getTableColumns(playlists);

const playlistColumns = {
  ...publicColumns,
  trackCount: count(tracks.durationMs),
  durationMs: sql<number>`coalesce(sum(${tracks.durationMs}), 0)`,
  artworkPaths: sql`(select json_group_array(path) from (
    select distinct ${displayedArtworkPath} as path
    from playlistEntries join tracks on tracks.id = trackId
    where playlistId = playlists.id and ${isVisible} and path is not null
    order by position limit ${MOSAIC_TILE_COUNT}))`.mapWith(
    (pathsJson: string) => JSON.parse(pathsJson) as string[],
  ),
};

function selectPlaylists(orm: Orm, condition: SQL | undefined) {
  return orm
    .select(playlistColumns)
    .from(playlists)
    .leftJoin(playlistEntries, eq(playlistEntries.playlistId, playlists.id))
    .leftJoin(tracks, and(eq(tracks.id, playlistEntries.trackId), isVisible))
    .where(condition)
    .groupBy(playlists.id)
    .orderBy(sortKey, playlists.id);
}

export async function listPlaylists(
  orm: Orm,
  { search, offset = 0, limit = NO_LIMIT }: ListOptions = {},
): Promise<Playlist[]> {
  return selectPlaylists(orm, matchesSearch(searchText, search)).limit(limit).offset(offset);
}

export async function listPinnedPlaylists(orm: Orm): Promise<Playlist[]> {
  return selectPlaylists(orm, eq(playlists.pinnedToWidget, true));
}

export async function getPlaylist(orm: Orm, playlistId: string): Promise<Playlist | null> {
  const [playlist] = await selectPlaylists(orm, eq(playlists.id, playlistId));
  return playlist ?? null;
}

export async function listPlaylistRows(orm: Orm): Promise<PlaylistRow[]> {
  return orm.select().from(playlists);
}

export async function insertPlaylist(orm: Orm, row: typeof playlists.$inferInsert): Promise<void> {
  await orm.insert(playlists).values(row);
}

export async function updatePlaylist(
  orm: Orm,
  playlistId: string,
  changes: Partial<PlaylistRow>,
): Promise<void> {
  await orm.update(playlists).set(changes).where(eq(playlists.id, playlistId));
}

export async function deletePlaylist(orm: Orm, playlistId: string): Promise<void> {
  await orm.delete(playlists).where(eq(playlists.id, playlistId));
}

export async function listItems(orm: Orm, playlistId: string): Promise<PlaylistItem[]> {
  const query = orm
    .select({ itemJson: createJsonObject({ entryId: playlistEntries.id, track: trackJson }) })
    .from(playlistEntries)
    .innerJoin(tracks, eq(tracks.id, playlistEntries.trackId))
    .where(and(eq(playlistEntries.playlistId, playlistId), isVisible))
    .orderBy(playlistEntries.position);
  return parseJsonRows(await query.values());
}

/** Returns the position of the visible entry at `index`, or `null` past the end. */
export async function getPositionAtIndex(
  orm: Orm,
  playlistId: string,
  index: number,
): Promise<number | null> {
  const [entry] = await orm
    .select({ position: playlistEntries.position })
    .from(playlistEntries)
    .innerJoin(tracks, eq(tracks.id, playlistEntries.trackId))
    .where(and(eq(playlistEntries.playlistId, playlistId), isVisible))
    .orderBy(playlistEntries.position)
    .limit(1)
    .offset(index);
  return entry?.position ?? null;
}

export async function getEndPosition(orm: Orm, playlistId: string): Promise<number> {
  const [row] = await orm
    .select({ lastPosition: max(playlistEntries.position) })
    .from(playlistEntries)
    .where(eq(playlistEntries.playlistId, playlistId));
  return (row?.lastPosition ?? -1) + 1;
}

export function appendEntries(orm: Orm, entries: PlaylistEntry[]): Promise<void> {
  return upsertRows(orm, playlistEntries, entries);
}

async function shiftEntries(
  orm: Orm,
  playlistId: string,
  range: SQL | undefined,
  step: 1 | -1,
): Promise<void> {
  await orm
    .update(playlistEntries)
    .set({ position: sql`${playlistEntries.position} + ${step}` })
    .where(and(eq(playlistEntries.playlistId, playlistId), range));
}

/** Inserts `entry` before any entry that has its position. */
export async function insertEntry(orm: Orm, entry: PlaylistEntry): Promise<void> {
  await shiftEntries(orm, entry.playlistId, gte(playlistEntries.position, entry.position), 1);
  await orm.insert(playlistEntries).values(entry);
}

/** Inserts a deleted `entry` before `nextPosition`, and shifts only the entries that it passes. */
export async function reinsertEntry(
  orm: Orm,
  entry: PlaylistEntry,
  nextPosition: number,
): Promise<void> {
  const movesDown = nextPosition > entry.position;
  const passedRange = and(
    gte(playlistEntries.position, Math.min(entry.position, nextPosition)),
    lt(playlistEntries.position, Math.max(entry.position, nextPosition)),
  );
  await shiftEntries(orm, entry.playlistId, passedRange, movesDown ? -1 : 1);
  const position = movesDown ? nextPosition - 1 : nextPosition;
  await orm.insert(playlistEntries).values({ ...entry, position });
}

export async function deleteEntry(orm: Orm, entryId: string): Promise<PlaylistEntry | null> {
  const hasEntryId = eq(playlistEntries.id, entryId);
  const [entry] = await orm.select().from(playlistEntries).where(hasEntryId);
  await orm.delete(playlistEntries).where(hasEntryId);
  return entry ?? null;
}
