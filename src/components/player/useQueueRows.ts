import { useMemo, useState } from 'react';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { createQueueRows } from './queue-rows';

const PAGE_ITEM_COUNT = 100;

/** Returns the rows of the upcoming items, a page at a time: a queue can hold a whole library. */
export function useQueueRows() {
  const { library } = useServices();
  const queue = usePlayback((state) => state.queue);
  const [itemLimit, setItemLimit] = useState(PAGE_ITEM_COUNT);

  const items = useMemo(
    () => queue.items.slice(queue.currentIndex + 1, queue.currentIndex + 1 + itemLimit),
    [queue, itemLimit],
  );
  // Sorted, so that reordering the items does not read their tracks again.
  const trackIds = useMemo(() => items.map((item) => item.trackId).sort(), [items]);
  const tracksQuery = useDatabaseQuery({
    key: ['queueTracks', trackIds],
    topics: ['library', 'favorites'],
    loadData: () => library.getTracks(trackIds),
    keepsPreviousData: true,
  });
  const tracks = tracksQuery.data;
  const rows = useMemo(() => createQueueRows(items, tracks ?? []), [items, tracks]);
  const upcomingItemCount = Math.max(0, queue.items.length - queue.currentIndex - 1);

  return {
    rows,
    tracksQuery,
    upcomingItemCount,
    hiddenItemCount: upcomingItemCount - items.length,
    showMoreItems: () => setItemLimit(itemLimit + PAGE_ITEM_COUNT),
  };
}
