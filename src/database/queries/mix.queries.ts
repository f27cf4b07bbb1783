import { and, count, desc, gt, inArray, isNotNull, eq, notInArray, sql } from 'drizzle-orm';
import type { Orm } from '../database';
import { artists } from '../schema/artists';
import { isVisible, tracks } from '../schema/tracks';

export interface GenreStatistics {
  name: string;
  playCount: number;
}

export interface ArtistStatistics extends GenreStatistics {
  id: string;
  genre: string | null;
}

export interface MixCriteria {
  /** Tracks with one of these artists or genres come first. */
  artistIds: string[];
  genres: string[];
}

export interface MixCandidate {
  id: string;
  artistId: string;
  artist: string;
  matchesCriteria: boolean;
  /** A favorite, or one of the most played tracks. */
  isPreferred: boolean;
}

const TOP_PLAYED_COUNT = 50;

// The unary plus makes SQLite scan the table, which is faster than visiting every row in the order
// of the partial index.
const isVisibleByScan = sql`+(${isVisible})`;

const totalPlayCount = sql<number>`sum(${tracks.playCount})`;
const popularityOrder = [desc(sql`sum(${tracks.playCount} + ${tracks.isFavorite})`), desc(count())];

/** Most played first. */
export function listGenreStatistics(orm: Orm): Promise<GenreStatistics[]> {
  return orm
    .select({ name: sql<string>`${tracks.genre}`, playCount: totalPlayCount })
    .from(tracks)
    .where(and(isVisibleByScan, isNotNull(tracks.genre)))
    .groupBy(tracks.genre)
    .orderBy(...popularityOrder);
}

/** Most played first. */
export function listArtistStatistics(orm: Orm, limit: number): Promise<ArtistStatistics[]> {
  const topArtists = orm
    .select({
      id: tracks.artistId,
      genre: sql<string | null>`max(${tracks.genre})`.as('genre'),
      playCount: totalPlayCount.as('playCount'),
    })
    .from(tracks)
    .where(isVisibleByScan)
    .groupBy(tracks.artistId)
    .orderBy(...popularityOrder)
    .limit(limit)
    .as('topArtists');
  const { genre, playCount } = topArtists;
  return orm
    .select({ id: artists.id, name: artists.name, genre, playCount })
    .from(topArtists)
    .innerJoin(artists, eq(artists.id, topArtists.id))
    .orderBy(desc(playCount));
}

/**
 * Returns a random sample in order of priority: tracks that match the criteria come first, and
 * within those and the rest, preferred tracks, then others, then unreadable or cloud-only ones.
 */
export function listMixCandidates(
  orm: Orm,
  { artistIds, genres }: MixCriteria,
  { excludedArtistIds, limit }: { excludedArtistIds: string[]; limit: number },
): Promise<MixCandidate[]> {
  const topPlayedIds = orm
    .select({ id: tracks.id })
    .from(tracks)
    .where(and(isVisibleByScan, gt(tracks.playCount, 0)))
    .orderBy(desc(tracks.playCount))
    .limit(TOP_PLAYED_COUNT);
  const matchesCriteria = sql`ifnull(${inArray(tracks.artistId, artistIds)} or ${inArray(tracks.genre, genres)}, 0)`;
  const isPlayable = sql`(${tracks.downloadState} = 'local' and ${tracks.codec} is not null)`;
  const isPreferred = sql`(${isPlayable} and (${tracks.isFavorite} or (${tracks.playCount} > 0 and ${inArray(tracks.id, topPlayedIds)})))`;
  return orm
    .select({
      id: tracks.id,
      artistId: tracks.artistId,
      artist: tracks.artist,
      matchesCriteria: matchesCriteria.mapWith(Boolean).as('matchesCriteria'),
      isPreferred: isPreferred.mapWith(Boolean).as('isPreferred'),
    })
    .from(tracks)
    .where(and(isVisibleByScan, notInArray(tracks.artistId, excludedArtistIds)))
    .orderBy(sql`matchesCriteria desc, isPreferred desc`, desc(isPlayable), sql`random()`)
    .limit(limit);
}
