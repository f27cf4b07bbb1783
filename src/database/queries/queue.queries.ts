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

export function selectQueueRows(orm: Orm): Promise<QueueRow[]> {
  return orm.select().from(queueItems).orderBy(queueItems.position);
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
