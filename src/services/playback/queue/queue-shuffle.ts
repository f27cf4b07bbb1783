import { getCurrentItem, isUserItem, type Queue } from './queue';

const RANDOM_MODULUS = 2 ** 31 - 1;
const RANDOM_MULTIPLIER = 48_271;

/** Fisher–Yates on a Park–Miller generator. `seed` is in [0, 1); equal seeds give equal orders. */
export function shuffleInPlace<Value>(values: Value[], seed: number): Value[] {
  let randomState = 1 + Math.floor(seed * (RANDOM_MODULUS - 1));
  for (let index = values.length - 1; index > 0; index--) {
    randomState = (randomState * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    const otherIndex = randomState % (index + 1);
    const value = values[index] as Value;
    values[index] = values[otherIndex] as Value;
    values[otherIndex] = value;
  }
  return values;
}

/** Shuffles every other context item after the current item. User items keep their order. */
export function enableShuffle(queue: Queue, seed: number): Queue {
  if (queue.isShuffled) return queue;
  const items = queue.items.map(({ id, trackId, source }, unshuffledIndex) => ({
    id,
    trackId,
    source,
    unshuffledIndex,
  }));
  const currentItem = items[queue.currentIndex];
  const keptItems = items.filter((item) => item === currentItem || isUserItem(item));
  const otherItems = items.filter((item) => item !== currentItem && !isUserItem(item));
  return {
    ...queue,
    items: keptItems.concat(shuffleInPlace(otherItems, seed)),
    currentIndex: currentItem === undefined ? 0 : keptItems.indexOf(currentItem),
    isShuffled: true,
  };
}

/** Restores the original order. Played user items stay played, and upcoming ones stay next. */
export function disableShuffle(queue: Queue): Queue {
  if (!queue.isShuffled) return queue;
  const currentItem = getCurrentItem(queue);
  if (currentItem === undefined) return { ...queue, isShuffled: false };

  const currentOrder = currentItem.unshuffledIndex;
  const items = queue.items
    .map((item, index) => {
      if (!isUserItem(item)) return { item, index, order: item.unshuffledIndex };
      const isUpcoming = index > queue.currentIndex;
      const order = isUpcoming ? currentOrder : Math.min(item.unshuffledIndex, currentOrder);
      return { item, index, order };
    })
    .sort((left, right) => left.order - right.order || left.index - right.index)
    .map(({ item }) => item);
  return { ...queue, items, currentIndex: items.indexOf(currentItem), isShuffled: false };
}
