import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import type { Orm } from '../database';
import { isVisible, tracks } from '../schema/tracks';
import { isInList } from './sql-fragments';

/**
 * Visible tracks that agree on everything that decides their album. SQLite aggregates them, so
 * the work in JavaScript does not grow with a directory of thousands of untagged files.
 */
export type TrackGroup = Awaited<ReturnType<typeof listTrackGroups>>[number];

const edition = sql<string>`concat_ws('/', codec, sampleRate, bitDepth)`;

/** Returns the groups in the order of their first tracks. */
export async function listTrackGroups(orm: Orm, albumKeys: string[]) {
  const { albumKey, albumId, albumArtistId, artistId } = tracks;
  return orm
    .select({
      albumKey,
      albumId,
      albumArtistId,
      artistId,
      edition,
      // With exactly one min() in a query, SQLite takes the bare columns from the minimal row.
      firstOrderKey: sql<string>`min(albumOrderKey) as firstOrderKey`,
      album: tracks.album,
      albumArtist: tracks.albumArtist,
      artist: tracks.artist,
      isCompilation: tracks.isCompilation,
      format: tracks.format,
      codec: tracks.codec,
      sampleRate: tracks.sampleRate,
      bitDepth: tracks.bitDepth,
      dsdRate: tracks.dsdRate,
      year: tracks.year,
      genre: tracks.genre,
      artworkPath: sql<string | null>`json_group_array(artworkPath order by albumOrderKey)
        filter (where artworkPath is not null) ->> 0`,
      discNumberList: sql<string>`group_concat(distinct coalesce(discNo, 1))`,
      trackCount: count(),
      durationMs: sql<number>`sum(durationMs)`,
    })
    .from(tracks)
    .where(and(isInList(albumKey, albumKeys), isVisible))
    .groupBy(albumKey, albumId, albumArtistId, artistId, edition)
    .orderBy(sql`firstOrderKey`);
}

/** Returns those of `albumKeys` under which one song exists in several audio formats. */
export async function listMultiEditionKeys(orm: Orm, albumKeys: string[]): Promise<string[]> {
  const rows = await orm
    .selectDistinct({ albumKey: tracks.albumKey })
    .from(tracks)
    .where(and(isInList(tracks.albumKey, albumKeys), isVisible, isNotNull(tracks.trackNo)))
    .groupBy(tracks.albumKey, tracks.artistId, tracks.discNo, tracks.trackNo, tracks.sortKey)
    .having(sql`count(distinct ${edition}) > 1`);
  return rows.map((row) => row.albumKey);
}

export async function assignAlbum(orm: Orm, group: TrackGroup, albumId: string): Promise<void> {
  await orm
    .update(tracks)
    .set({ albumId })
    .where(
      and(
        eq(tracks.albumKey, group.albumKey),
        eq(tracks.artistId, group.artistId),
        sql`${tracks.albumArtistId} is ${group.albumArtistId}`,
        eq(edition, group.edition),
      ),
    );
}

export async function listAlbumKeys(orm: Orm, trackIds: string[]): Promise<string[]> {
  const rows = await orm
    .selectDistinct({ albumKey: tracks.albumKey })
    .from(tracks)
    .where(isInList(tracks.id, trackIds));
  return rows.map((row) => row.albumKey);
}
