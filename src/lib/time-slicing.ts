const SLICE_DURATION_MS = 12;

/** Lets rendering and touch events run. Awaiting a resolved promise does not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a function to await between synchronous steps. It yields once a time slice is used up. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) return;
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  };
}

/** Visits every item in order, and yields to the event loop after each time slice. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void,
): Promise<void> {
  let sliceStartMs = performance.now();
  for (const item of items) {
    visitItem(item);
    if (performance.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
  }
}
