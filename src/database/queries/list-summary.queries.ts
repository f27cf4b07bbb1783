import { count } from 'drizzle-orm';
import type { Orm } from '../database';
import type { ListSummary, SearchOptions } from '../library.types';
import type { albums } from '../schema/albums';
import type { artists } from '../schema/artists';
import { getInitial, matchesSearch, summarizeGroups } from './sql-fragments';

/** Returns the row count and the A–Z sections of the rows of `table` that match `search`. */
export async function getListSummary(
  orm: Orm,
  table: typeof albums | typeof artists,
  { search }: SearchOptions = {},
): Promise<ListSummary> {
  const initial = getInitial(table.sortKey);
  const groups = await orm
    .select({ initial, rowCount: count() })
    .from(table)
    .where(matchesSearch(table.searchText, search))
    .groupBy(initial)
    .orderBy(initial);
  return summarizeGroups(groups);
}
