import { sql } from 'drizzle-orm';
import type { Orm } from '../database';
import { isVisible } from '../schema/tracks';
import { isInList } from './sql-fragments';

/**
 * Returns a pair for each of `trackIds` whose file has a copy that was indexed after it. Tracks of
 * `untaggedAlbum` must also have equal modification times, since names such as "Track 01" repeat.
 */
export async function findLaterCopies(
  orm: Orm,
  trackIds: string[],
  untaggedAlbum: string,
): Promise<{ trackId: string; copyId: string }[]> {
  const rows = await orm.values<[string, string]>(sql`
    select original.id, copy.id
    from tracks as original
    cross join (select * from tracks where ${isVisible}) as copy on copy.sortKey = original.sortKey
    where ${isInList(sql`original.id`, trackIds)} and original.isRemoved = 0
      and copy.addedAt > original.addedAt
      and (copy.sizeBytes, copy.durationMs, copy.artist, copy.album)
        = (original.sizeBytes, original.durationMs, original.artist, original.album)
      and (original.album <> ${untaggedAlbum} or copy.modifiedAt = original.modifiedAt)`);
  return rows.map(([trackId, copyId]) => ({ trackId, copyId }));
}

/** Adds the user data of `sourceId` to `targetId`, and deletes the source row. */
export async function mergeTrack(orm: Orm, sourceId: string, targetId: string): Promise<void> {
  await orm.run(sql`update playlistEntries set trackId = ${targetId} where trackId = ${sourceId}`);
  await orm.run(sql`update queueItems set trackId = ${targetId} where trackId = ${sourceId}`);
  await orm.run(sql`
    update tracks
    set (isFavorite, playCount, lastPlayedAt, addedAt) = (
      select max(isFavorite), sum(playCount), max(lastPlayedAt), min(addedAt)
      from tracks where id in (${sourceId}, ${targetId}))
    where id = ${targetId}`);
  await orm.run(sql`delete from tracks where id = ${sourceId}`);
}
