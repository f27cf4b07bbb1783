import { findItemIndex, getCurrentItem, type QueueItem } from '../queue/queue';
import { addUserItems, removeItems, restoreItems } from '../queue/queue-edits';
import type { EventOfType, Transition } from './events';
import { loadCurrentItem, startItem, startItemOrFinish } from './loading';
import { beginNewPass, requestPlayback } from './transport';

export function addItems(transition: Transition, event: EventOfType<'addItems'>): void {
  const { state } = transition;
  if (event.trackIds.length === 0) return;
  const firstItemId = state.queue.nextItemId;
  state.queue = addUserItems(state.queue, event.trackIds, event.placement);
  // The queue was empty, or its current track is unavailable.
  if (state.currentTrack === null && state.loadPhase === 'unloaded') {
    requestPlayback(state);
    startItem(transition, findItemIndex(state.queue, firstItemId));
  }
}

/** If the current item is among the removed, its successor takes over. */
export function removeMatchingItems(
  transition: Transition,
  shouldRemove: (item: QueueItem) => boolean,
): void {
  const { state } = transition;
  const previousItem = getCurrentItem(state.queue);
  const { queue, hasWrapped } = removeItems(state.queue, shouldRemove);
  state.queue = queue;
  if (getCurrentItem(queue) === previousItem) return;

  beginNewPass(state);
  startItemOrFinish(transition, hasWrapped && state.repeat === 'off' ? null : queue.currentIndex);
}

export function undoRemoval(transition: Transition, items: readonly QueueItem[]): void {
  const { state } = transition;
  state.queue = restoreItems(state.queue, items);
  if (state.status === 'idle') startItem(transition, 0);
}

export function restorePlayback(
  transition: Transition,
  { saved, track }: EventOfType<'restored'>,
): void {
  const { state } = transition;
  if (state.status !== 'idle') return;
  Object.assign(state, saved);
  // Without its track, as when the cloud drive is signed out, the item keeps its position unloaded.
  if (track === null) return;
  state.currentTrack = track;
  state.durationMs = track.durationMs;
  loadCurrentItem(transition);
}
