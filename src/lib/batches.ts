export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  const batches: Item[][] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    batches.push(items.slice(startIndex, startIndex + batchSize));
  }
  return batches;
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupItems<Key, Item>(items: Item[], getKey: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) appendToGroup(groups, getKey(item), item);
  return groups;
}

/** Like `Promise.all(items.map(mapItem))`, with at most `concurrency` calls pending. */
export async function mapConcurrently<Item, Result>(
  items: Item[],
  concurrency: number,
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const sharedIterator = items.entries();
  async function runWorker(): Promise<void> {
    for (const [index, item] of sharedIterator) results[index] = await mapItem(item);
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));
  return results;
}
