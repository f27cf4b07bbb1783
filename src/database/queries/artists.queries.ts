import { and, count, countDistinct, desc, eq, getTableColumns, not, sql } from 'drizzle-orm';
import type { Orm } from '../database';
import type { Artist, ListOptions, ListSummary, SearchOptions } from '../library.types';
import { albums } from '../schema/albums';
import { artists, trackArtists } from '../schema/artists';
import { isVisible, tracks } from '../schema/tracks';
import { getListSummary } from './list-summary.queries';
import { isInList, matchesSearch, NO_LIMIT, upsertRows } from './sql-fragments';

const { sortKey, searchText, ...artistColumns } = getTableColumns(artists);

export async function listArtists(
  orm: Orm,
  { search, offset = 0, limit = NO_LIMIT }: ListOptions = {},
): Promise<Artist[]> {
  return orm
    .select(artistColumns)
    .from(artists)
    .where(matchesSearch(searchText, search))
    .orderBy(sortKey, artists.id)
    .limit(limit)
    .offset(offset);
}

export function getArtistSummary(orm: Orm, options?: SearchOptions): Promise<ListSummary> {
  return getListSummary(orm, artists, options);
}

export async function getArtist(orm: Orm, artistId: string): Promise<Artist | null> {
  const [artist] = await orm.select(artistColumns).from(artists).where(eq(artists.id, artistId));
  return artist ?? null;
}

export async function listTrackArtists(orm: Orm, trackId: string): Promise<Artist[]> {
  return orm
    .select(artistColumns)
    .from(trackArtists)
    .innerJoin(artists, eq(artists.id, trackArtists.artistId))
    .where(eq(trackArtists.trackId, trackId))
    .orderBy(trackArtists.position);
}

/** Returns the artists of every track, hidden or not, that has one of `albumKeys`. */
export async function listArtistIds(orm: Orm, albumKeys: string[]): Promise<string[]> {
  const rows = await orm
    .selectDistinct({ artistId: trackArtists.artistId })
    .from(tracks)
    .innerJoin(trackArtists, eq(trackArtists.trackId, tracks.id))
    .where(isInList(tracks.albumKey, albumKeys));
  return rows.map((row) => row.artistId);
}

/** Computes the artists from their visible tracks. Each gets its most frequent spelling. */
export async function aggregateArtists(orm: Orm, artistIds: string[]): Promise<Artist[]> {
  const spellings = await orm
    .select({ id: trackArtists.artistId, name: trackArtists.name })
    .from(trackArtists)
    .where(isInList(trackArtists.artistId, artistIds))
    .groupBy(trackArtists.artistId, trackArtists.name)
    .orderBy(desc(count()), desc(trackArtists.name));
  const totals = await orm
    .select({
      id: trackArtists.artistId,
      trackCount: count(),
      albumCount: countDistinct(tracks.albumId),
      // A cover of the artist's own album wins over that of a compilation or a guest appearance.
      artworkPath: sql<string | null>`coalesce(
        max(${tracks.artworkPath}) filter (where ${albums.artistId} = ${trackArtists.artistId}),
        max(${tracks.artworkPath}))`,
    })
    .from(trackArtists)
    .innerJoin(tracks, eq(tracks.id, trackArtists.trackId))
    .innerJoin(albums, eq(albums.id, tracks.albumId))
    .where(and(isInList(trackArtists.artistId, artistIds), isVisible))
    .groupBy(trackArtists.artistId);
  // The last entry of a key wins in a Map.
  const namesById = new Map(spellings.reverse().map(({ id, name }) => [id, name]));
  return totals.map((total) => ({ ...total, name: namesById.get(total.id) ?? '' }));
}

/** Stores `rows` and deletes the rest of `artistIds`. */
export async function replaceArtists(
  orm: Orm,
  artistIds: string[],
  rows: (typeof artists.$inferSelect)[],
): Promise<void> {
  const remainingIds = rows.map((row) => row.id);
  await orm
    .delete(artists)
    .where(and(isInList(artists.id, artistIds), not(isInList(artists.id, remainingIds))));
  await upsertRows(orm, artists, rows);
}
