// Narrow reads of an A–Z list, for a car page that labels up to 20 ranges within 50 ms.
import { and, count, eq, sql } from 'drizzle-orm';
import type { Orm } from '../database';
import { albums } from '../schema/albums';
import { artists } from '../schema/artists';
import { isVisible, tracks } from '../schema/tracks';

const LISTS = {
  all: { table: tracks, title: tracks.title, filter: isVisible },
  favorites: {
    table: tracks,
    title: tracks.title,
    filter: and(isVisible, eq(tracks.isFavorite, true)),
  },
  albums: { table: albums, title: albums.title, filter: undefined },
  artists: { table: artists, title: artists.name, filter: undefined },
};

type ListType = keyof typeof LISTS;

export async function countListRows(orm: Orm, listType: ListType): Promise<number> {
  const { table, filter } = LISTS[listType];
  const row = await orm.select({ count: count() }).from(table).where(filter).get();
  return row?.count ?? 0;
}

/** Returns the title at each of `indices`, or `''` past the end. It reads the index only once. */
export async function listTitlesAtIndices(
  orm: Orm,
  listType: ListType,
  indices: number[],
): Promise<string[]> {
  const { table, title, filter } = LISTS[listType];
  const orderedRows = orm
    .select({ rowId: sql`rowid`.as('listRowId') })
    .from(table)
    .where(filter)
    .orderBy(table.sortKey, table.id)
    .limit(Math.max(...indices) + 1);
  const rows = await orm.values<[string | null]>(sql`
    with list as materialized (select jsonb_group_array(listRowId) as rowIds from ${orderedRows})
    select (select ${title} from ${table} where rowid = list.rowIds ->> listIndex.value)
    from list, json_each(${JSON.stringify(indices)}) as listIndex order by listIndex.key`);
  return rows.map(([rowTitle]) => rowTitle ?? '');
}
