import { and, gt, lt, sql } from 'drizzle-orm';
import type { Orm } from '../database';
import { queueItems } from '../schema/queue';
import { tracks } from '../schema/tracks';

export type QueueRow = typeof queueItems.$inferSelect;

/** Exclusive bounds. `undefined` leaves that side open. */
export interface PositionRange {
  afterPosition: number | undefined;
  beforePosition: number | undefined;
}

/** Reads share the connection, so a long insert is split to let them run in between. */
const INSERT_BATCH_ROW_COUNT = 2000;

/** Maps the rows itself: it runs at launch, and Drizzle's mapping of 30,000 rows takes 200 ms. */
export async function selectQueueRows(orm: Orm): Promise<QueueRow[]> {
  const rows = await orm.values<[number, number, string, QueueRow['source'], number]>(
    sql`select position, id, trackId, source, unshuffledIndex from ${queueItems} order by position`,
  );
  return rows.map(([position, id, trackId, source, unshuffledIndex]) => ({
    position,
    id,
    trackId,
    source,
    unshuffledIndex,
  }));
}

/** Replaces the rows in `range` with `rows`, except those whose track no longer exists. */
export async function replaceQueueRows(
  orm: Orm,
  { afterPosition, beforePosition }: PositionRange,
  rows: QueueRow[],
): Promise<void> {
  await orm
    .delete(queueItems)
    .where(
      and(
        afterPosition === undefined ? undefined : gt(queueItems.position, afterPosition),
        beforePosition === undefined ? undefined : lt(queueItems.position, beforePosition),
      ),
    );

  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_ROW_COUNT) {
    // One JSON parameter: binding each value separately is far slower without a JIT.
    const rowsJson = JSON.stringify(rows.slice(offset, offset + INSERT_BATCH_ROW_COUNT));
    await orm.run(sql`
      insert into ${queueItems} (position, id, trackId, source, unshuffledIndex)
      select value ->> 'position', value ->> 'id', value ->> 'trackId', value ->> 'source',
        value ->> 'unshuffledIndex'
      from json_each(${rowsJson})
      where exists (select 1 from ${tracks} where ${tracks.id} = value ->> 'trackId')`);
  }
}
