export type QueueItemSource = 'user' | 'context';

export interface QueueItem {
  /** Unique in the queue, also when a track is queued twice. */
  id: number;
  trackId: string;
  source: QueueItemSource;
  /** The item's order once shuffle is switched off. Items with equal values keep their play order. */
  unshuffledIndex: number;
}

/** Immutable. An edit reuses the item objects that it does not change. */
export interface Queue {
  /** In play order, including the items already played. */
  items: readonly QueueItem[];
  /** 0 in an empty queue. */
  currentIndex: number;
  isShuffled: boolean;
  nextItemId: number;
}

export const EMPTY_QUEUE: Queue = { items: [], currentIndex: 0, isShuffled: false, nextItemId: 1 };

export function getCurrentItem(queue: Queue): QueueItem | undefined {
  return queue.items[queue.currentIndex];
}

export function findItemIndex(queue: Queue, itemId: number): number {
  return queue.items.findIndex((item) => item.id === itemId);
}

export function isUserItem(item: QueueItem): boolean {
  return item.source === 'user';
}

export function getUpcomingUserItems(queue: Queue): QueueItem[] {
  return queue.items.slice(queue.currentIndex + 1).filter(isUserItem);
}

/** Returns the index one `step` from the current item, or `null` past an end unless `wraps`. */
export function getAdjacentIndex(queue: Queue, step: 1 | -1, wraps: boolean): number | null {
  const itemCount = queue.items.length;
  const index = queue.currentIndex + step;
  if (index >= 0 && index < itemCount) return index;
  return wraps && itemCount > 0 ? (index + itemCount) % itemCount : null;
}
