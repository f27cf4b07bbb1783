import type { PositionRange, QueueRow } from '@/database/queries/queue.queries';
import type { QueueItem } from '../queue/queue';

/** The queue as the database holds it. `positions[i]` belongs to `items[i]`. */
export interface StoredQueue {
  items: readonly QueueItem[];
  positions: readonly number[];
}

export interface QueueSplice {
  range: PositionRange;
  /** The rows that replace those in `range`. */
  rows: QueueRow[];
  result: StoredQueue;
}

export const EMPTY_STORED_QUEUE: StoredQueue = { items: [], positions: [] };

/** Leaves room for 32 successive insertions between two rows, and for 2 million rows. */
const POSITION_STEP = 2 ** 32;

/** Returns `count` increasing positions inside `range`, or `null` if they do not fit. */
function spreadPositions({ afterPosition, beforePosition }: PositionRange, count: number) {
  const spanOfOpenRange = POSITION_STEP * (count + 1);
  const lowerBound = afterPosition ?? (beforePosition ?? spanOfOpenRange) - spanOfOpenRange;
  const upperBound = beforePosition ?? lowerBound + spanOfOpenRange;
  const step = Math.floor((upperBound - lowerBound) / (count + 1));
  if (step < 1) return null;
  return Array.from({ length: count }, (_, index) => lowerBound + step * (index + 1));
}

/** Returns the write that turns `stored` into `items`. It spares their common start and end. */
export function computeQueueSplice(stored: StoredQueue, items: readonly QueueItem[]): QueueSplice {
  let startIndex = 0;
  let endIndex = items.length;
  let storedEndIndex = stored.items.length;
  const hasUnmatchedItems = () => startIndex < endIndex && startIndex < storedEndIndex;
  while (hasUnmatchedItems() && items[startIndex] === stored.items[startIndex]) startIndex++;
  while (hasUnmatchedItems() && items[endIndex - 1] === stored.items[storedEndIndex - 1]) {
    endIndex--;
    storedEndIndex--;
  }

  const range = {
    afterPosition: stored.positions[startIndex - 1],
    beforePosition: stored.positions[storedEndIndex],
  };
  const newPositions = spreadPositions(range, endIndex - startIndex);
  if (newPositions === null) return computeQueueSplice(EMPTY_STORED_QUEUE, items);

  const rows = items
    .slice(startIndex, endIndex)
    .map(({ id, trackId, source, unshuffledIndex }, index): QueueRow => ({
      position: newPositions[index] as number,
      id,
      trackId,
      source,
      unshuffledIndex,
    }));
  const positions = stored.positions
    .slice(0, startIndex)
    .concat(newPositions, stored.positions.slice(storedEndIndex));
  return { range, rows, result: { items, positions } };
}
