import { and, getTableColumns, gt, lt, sql } from 'drizzle-orm';
import type { Orm } from '../database';
import { queueItems } from '../schema/queue';
import { tracks } from '../schema/tracks';
import { createJsonObject, withJsonRows } from './sql-fragments';

export type QueueRow = typeof queueItems.$inferSelect;

/** Exclusive bounds. `undefined` leaves that side open. */
export interface PositionRange {
  afterPosition: number | undefined;
  beforePosition: number | undefined;
}

/** Reads share the connection, so a long insert is split to let them run in between. */
const INSERT_BATCH_ROW_COUNT = 2000;

/** It runs at launch, and one JSON row crosses to JavaScript much faster than 30,000 rows do. */
export async function selectQueueRows(orm: Orm): Promise<QueueRow[]> {
  const rowJson = createJsonObject(getTableColumns(queueItems));
  const [rowsJson] = await orm.get<[string]>(
    sql`select json_group_array(${rowJson} order by position) from ${queueItems}`,
  );
  return JSON.parse(rowsJson) as QueueRow[];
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
    await orm.run(sql`
      ${withJsonRows(rows.slice(offset, offset + INSERT_BATCH_ROW_COUNT))}
      insert into ${queueItems} (position, id, trackId, source, unshuffledIndex)
      select value ->> 'position', value ->> 'id', value ->> 'trackId', value ->> 'source',
        value ->> 'unshuffledIndex'
      from jsonRows
      where exists (select 1 from ${tracks} where ${tracks.id} = value ->> 'trackId')`);
  }
}
