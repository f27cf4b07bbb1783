import { and, eq, getTableColumns, inArray, not, sql } from 'drizzle-orm';
import type { Orm } from '../database';
import type { Album, AlbumRow, ListOptions, ListSummary, SearchOptions } from '../library.types';
import { albums } from '../schema/albums';
import { trackArtists } from '../schema/artists';
import { isVisible, tracks } from '../schema/tracks';
import { getListSummary } from './list-summary.queries';
import { isInList, matchesSearch, NO_LIMIT, upsertRows } from './sql-fragments';
import { CHRONOLOGICAL_ALBUM_ORDER } from './tracks.queries';

const { sortKey, searchText, albumKey, fallbackArtworkPath, ...publicColumns } =
  getTableColumns(albums);

const albumColumns = {
  ...publicColumns,
  artworkPath: sql<string | null>`coalesce(${albums.artworkPath}, ${fallbackArtworkPath})`,
};

export async function listAlbums(
  orm: Orm,
  { search, offset = 0, limit = NO_LIMIT }: ListOptions = {},
): Promise<Album[]> {
  return orm
    .select(albumColumns)
    .from(albums)
    .where(matchesSearch(searchText, search))
    .orderBy(sortKey, albums.id)
    .limit(limit)
    .offset(offset);
}

export function getAlbumSummary(orm: Orm, options?: SearchOptions): Promise<ListSummary> {
  return getListSummary(orm, albums, options);
}

export async function getAlbum(orm: Orm, albumId: string): Promise<Album | null> {
  const [album] = await orm.select(albumColumns).from(albums).where(eq(albums.id, albumId));
  return album ?? null;
}

export async function listArtistAlbums(orm: Orm, artistId: string): Promise<Album[]> {
  const albumIds = orm
    .select({ albumId: tracks.albumId })
    .from(trackArtists)
    .innerJoin(tracks, eq(tracks.id, trackArtists.trackId))
    .where(and(eq(trackArtists.artistId, artistId), isVisible));
  return orm
    .select(albumColumns)
    .from(albums)
    .where(inArray(albums.id, albumIds))
    .orderBy(...CHRONOLOGICAL_ALBUM_ORDER);
}

/** Applies to every album if `albumIds` is `undefined`. */
export async function setFallbackArtwork(
  orm: Orm,
  albumIds: string[] | undefined,
  artworkPath: string | null,
): Promise<void> {
  await orm
    .update(albums)
    .set({ fallbackArtworkPath: artworkPath })
    .where(albumIds && isInList(albums.id, albumIds));
}

/** Makes `rows` the only albums of `albumKeys`. A remaining album keeps its fallback cover. */
export async function replaceAlbums(
  orm: Orm,
  albumKeys: string[],
  rows: AlbumRow[],
): Promise<void> {
  const albumIds = rows.map((row) => row.id);
  await orm
    .delete(albums)
    .where(and(isInList(albumKey, albumKeys), not(isInList(albums.id, albumIds))));
  await upsertRows(orm, albums, rows);
}
