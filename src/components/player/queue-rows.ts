import type { Track } from '@/database/library.types';
import type { QueueItem, QueueItemSource } from '@/services/playback/queue/queue';
import type { ItemMove } from '@/services/playback/queue/queue-edits';

export type QueueRow =
  | { type: 'label'; key: string; source: QueueItemSource }
  | { type: 'item'; key: string; item: QueueItem; track: Track };

/** Puts a label before each run of items with one source. An item without a track gets no row. */
export function createQueueRows(items: readonly QueueItem[], tracks: readonly Track[]): QueueRow[] {
  const tracksById = new Map(tracks.map((track) => [track.id, track]));
  const rows: QueueRow[] = [];
  let previousSource: QueueItemSource | null = null;
  for (const item of items) {
    const track = tracksById.get(item.trackId);
    if (track === undefined) continue;
    if (item.source !== previousSource) {
      rows.push({ type: 'label', key: `label-${item.id}`, source: item.source });
    }
    rows.push({ type: 'item', key: `item-${item.id}`, item, track });
    previousSource = item.source;
  }
  return rows;
}

/**
 * Translates a drag into a queue edit. The item joins the section in which it lands; above the
 * first label it plays next, as a user item.
 */
export function resolveRowMove(
  rows: readonly QueueRow[],
  { fromIndex, toIndex }: { fromIndex: number; toIndex: number },
  currentItemId: number,
): ItemMove | null {
  const movedRow = rows[fromIndex];
  if (movedRow?.type !== 'item') return null;
  const rowsAbove = rows.filter((row) => row !== movedRow).slice(0, toIndex);
  return {
    itemId: movedRow.item.id,
    afterItemId: rowsAbove.findLast((row) => row.type === 'item')?.item.id ?? currentItemId,
    source: rowsAbove.findLast((row) => row.type === 'label')?.source ?? 'user',
  };
}
