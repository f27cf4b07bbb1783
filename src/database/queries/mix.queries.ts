import { and, count, desc, gt, inArray, isNotNull, lte, eq, or, sql } from 'drizzle-orm';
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
  maxTracksPerArtist: number;
  /** A placeholder that stands for many artists, so `maxTracksPerArtist` does not apply to it. */
  unlimitedArtistName: string;
  limit: number;
}

export interface MixCandidate {
  id: string;
  matchesCriteria: boolean;
  /** A favorite, or one of the most played tracks. */
  isPreferred: boolean;
}

const TOP_PLAYED_COUNT = 50;

const totalPlayCount = sql<number>`sum(${tracks.playCount})`;
const popularityOrder = [desc(sql`sum(${tracks.playCount} + ${tracks.isFavorite})`), desc(count())];

/** Most played first. */
export function listGenreStatistics(orm: Orm): Promise<GenreStatistics[]> {
  return orm
    .select({ name: sql<string>`${tracks.genre}`, playCount: totalPlayCount })
    .from(tracks)
    .where(and(isVisible, isNotNull(tracks.genre)))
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
    .where(isVisible)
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
 * Returns a random sample in order of priority: tracks that match the criteria, then preferred
 * tracks, then the others. Within each, tracks that are on the device and readable come first.
 */
export function listMixCandidates(orm: Orm, criteria: MixCriteria): Promise<MixCandidate[]> {
  const topPlayedIds = orm
    .select({ id: tracks.id })
    .from(tracks)
    .where(and(isVisible, gt(tracks.playCount, 0)))
    .orderBy(desc(tracks.playCount))
    .limit(TOP_PLAYED_COUNT);
  const matchesCriteria = sql`ifnull(${inArray(tracks.artistId, criteria.artistIds)} or ${inArray(tracks.genre, criteria.genres)}, 0)`;
  const isPreferred = sql`(${tracks.isFavorite} or (${tracks.playCount} > 0 and ${inArray(tracks.id, topPlayedIds)}))`;
  const isPlayable = sql`(${tracks.downloadState} = 'local' and ${tracks.codec} is not null)`;
  const priority = sql<number>`${matchesCriteria} * 4 + ${isPlayable} * (2 + ${isPreferred})`;

  const ranked = orm
    .select({
      id: tracks.id,
      isUnlimited: eq(tracks.artist, criteria.unlimitedArtistName).as('isUnlimited'),
      priority: priority.as('priority'),
      artistRank:
        sql`row_number() over (partition by ${tracks.artistId} order by ${priority} desc, random())`.as(
          'artistRank',
        ),
    })
    .from(tracks)
    .where(isVisible)
    .as('ranked');
  return orm
    .select({
      id: ranked.id,
      matchesCriteria: sql`${ranked.priority} >= 4`.mapWith(Boolean),
      isPreferred: sql`${ranked.priority} % 2`.mapWith(Boolean),
    })
    .from(ranked)
    .where(or(lte(ranked.artistRank, criteria.maxTracksPerArtist), sql`${ranked.isUnlimited}`))
    .orderBy(desc(ranked.priority), sql`random()`)
    .limit(criteria.limit);
}
