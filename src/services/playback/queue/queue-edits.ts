import {
  findItemIndex,
  getCurrentItem,
  getUpcomingUserItems,
  isUserItem,
  type Queue,
  type QueueItem,
  type QueueItemSource,
} from './queue';
import { shuffleInPlace } from './queue-shuffle';

function insertItems(items: readonly QueueItem[], index: number, newItems: QueueItem[]) {
  return items.slice(0, index).concat(newItems, items.slice(index));
}

export interface ContextSelection {
  /** Must not be empty. */
  trackIds: readonly string[];
  startIndex: number;
  /** `null` plays in order. */
  shuffleSeed: number | null;
}

/** Replaces everything except the upcoming user items, which follow the new current item. */
export function replaceContext(
  queue: Queue,
  { trackIds, startIndex, shuffleSeed }: ContextSelection,
): Queue {
  const { nextItemId } = queue;
  let contextItems = trackIds.map((trackId, index): QueueItem => ({
    id: nextItemId + index,
    trackId,
    source: 'context',
    unshuffledIndex: index,
  }));
  if (shuffleSeed !== null) {
    const startItems = contextItems.splice(startIndex, 1);
    contextItems = startItems.concat(shuffleInPlace(contextItems, shuffleSeed));
  }
  const currentIndex = shuffleSeed === null ? startIndex : 0;
  const userItems = getUpcomingUserItems(queue).map((item) => ({
    ...item,
    unshuffledIndex: startIndex,
  }));
  return {
    items: insertItems(contextItems, currentIndex + 1, userItems),
    currentIndex,
    isShuffled: shuffleSeed !== null,
    nextItemId: nextItemId + trackIds.length,
  };
}

/** `first` inserts directly after the current item, `last` after the other upcoming user items. */
export type UserItemPlacement = 'first' | 'last';

export function addUserItems(
  queue: Queue,
  trackIds: readonly string[],
  placement: UserItemPlacement,
): Queue {
  const unshuffledIndex = getCurrentItem(queue)?.unshuffledIndex ?? 0;
  const newItems = trackIds.map((trackId, index): QueueItem => ({
    id: queue.nextItemId + index,
    trackId,
    source: 'user',
    unshuffledIndex,
  }));
  const lastUserIndex = placement === 'last' ? queue.items.findLastIndex(isUserItem) : -1;
  return {
    ...queue,
    items: insertItems(queue.items, Math.max(queue.currentIndex, lastUserIndex) + 1, newItems),
    nextItemId: queue.nextItemId + trackIds.length,
  };
}

export interface ItemMove {
  itemId: number;
  /** The current item or an upcoming one. */
  afterItemId: number;
  /** The section in which the item lands. */
  source: QueueItemSource;
}

/** Moves an upcoming item. Returns `queue` itself if either item has been played or removed. */
export function moveItem(queue: Queue, { itemId, afterItemId, source }: ItemMove): Queue {
  const itemIndex = findItemIndex(queue, itemId);
  const item = queue.items[itemIndex];
  if (item === undefined || itemIndex <= queue.currentIndex) return queue;

  const otherItems = queue.items.filter((otherItem) => otherItem !== item);
  const afterIndex = otherItems.findIndex(({ id }) => id === afterItemId);
  if (afterIndex < queue.currentIndex) return queue;
  return { ...queue, items: insertItems(otherItems, afterIndex + 1, [{ ...item, source }]) };
}

/** Makes the item at `index` current. The user items that this passes over remain upcoming. */
export function jumpToIndex(queue: Queue, index: number): Queue {
  const passedItems = queue.items.slice(queue.currentIndex + 1, index);
  const userItems = passedItems.filter(isUserItem);
  if (userItems.length === 0) return { ...queue, currentIndex: index };

  const items = queue.items.slice(0, queue.currentIndex + 1).concat(
    passedItems.filter((item) => !isUserItem(item)),
    queue.items.slice(index, index + 1),
    userItems,
    queue.items.slice(index + 1),
  );
  return { ...queue, items, currentIndex: index - userItems.length };
}

/**
 * If the current item is removed, its successor becomes current. Without one, the first item does,
 * and `hasWrapped` is true.
 */
export function removeItems(
  queue: Queue,
  shouldRemove: (item: QueueItem) => boolean,
): { queue: Queue; hasWrapped: boolean } {
  const shouldKeep = (item: QueueItem) => !shouldRemove(item);
  const playedItems = queue.items.slice(0, queue.currentIndex).filter(shouldKeep);
  const items = playedItems.concat(queue.items.slice(queue.currentIndex).filter(shouldKeep));
  if (items.length === queue.items.length) return { queue, hasWrapped: false };

  const hasWrapped = playedItems.length === items.length;
  return {
    queue: { ...queue, items, currentIndex: hasWrapped ? 0 : playedItems.length },
    hasWrapped,
  };
}

/** Reverts a removal: `items` is the earlier list. The current item stays current. */
export function restoreItems(queue: Queue, items: readonly QueueItem[]): Queue {
  const currentItem = getCurrentItem(queue);
  return { ...queue, items, currentIndex: currentItem ? items.indexOf(currentItem) : 0 };
}

export function replaceTrackIds(queue: Queue, newIdsByPreviousId: Map<string, string>): Queue {
  if (!queue.items.some((item) => newIdsByPreviousId.has(item.trackId))) return queue;
  const items = queue.items.map((item) => {
    const trackId = newIdsByPreviousId.get(item.trackId);
    return trackId === undefined ? item : { ...item, trackId };
  });
  return { ...queue, items };
}
