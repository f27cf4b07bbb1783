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
