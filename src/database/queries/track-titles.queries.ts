// Narrow reads of an A–Z track list, for a car page that labels up to 20 ranges within 50 ms.
import { and, count, eq } from 'drizzle-orm';
import type { Orm } from '../database';
import { isVisible, tracks } from '../schema/tracks';

type ListType = 'all' | 'favorites';

function createFilter(listType: ListType) {
  return and(isVisible, listType === 'favorites' ? eq(tracks.isFavorite, true) : undefined);
}

export async function countTracks(orm: Orm, listType: ListType): Promise<number> {
  const row = await orm.select({ count: count() }).from(tracks).where(createFilter(listType)).get();
  return row?.count ?? 0;
}

export async function listTrackTitles(
  orm: Orm,
  listType: ListType,
  { offset, limit }: { offset: number; limit: number },
): Promise<string[]> {
  const rows = await orm
    .select({ title: tracks.title })
    .from(tracks)
    .where(createFilter(listType))
    .orderBy(tracks.sortKey, tracks.id)
    .limit(limit)
    .offset(offset);
  return rows.map(({ title }) => title);
}
