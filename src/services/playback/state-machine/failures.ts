import type { Track } from '@/database/library.types';
import type { PassOrigin, PlaybackState } from '../playback.types';
import { findItemIndex, getCurrentItem } from '../queue/queue';
import type { EventOfType, Transition } from './events';
import { getSkipIndex, selectItem, startItemOrFinish, unloadTrack } from './loading';
import { beginNewPass } from './transport';

/** Returns `null` if `currentTrack` still describes the previous item. */
function getTrackOfCurrentItem({ currentTrack, queue }: PlaybackState): Track | null {
  return currentTrack?.id === getCurrentItem(queue)?.trackId ? currentTrack : null;
}

function hasTriedEveryItem({ failureCount, queue }: PlaybackState): boolean {
  return failureCount >= queue.items.length;
}

function abandonLoad({ state, effects }: Transition): void {
  unloadTrack(state);
  effects.push({ type: 'stop' });
}

export function handleTrackDeferred(transition: Transition, loadId: number): void {
  if (loadId === transition.state.loadId) abandonLoad(transition);
}

/** A failed preload is ignored here: the item is loaded again, and reported, when its turn comes. */
export function handleFailed(transition: Transition, event: EventOfType<'failed'>): void {
  const { state, effects } = transition;
  const item = getCurrentItem(state.queue);
  if (event.loadId !== state.loadId || item === undefined) return;
  abandonLoad(transition);
  // While paused there is nothing to report yet. Play tries again.
  if (!state.shouldPlay) return;

  const errorCode = event.error.code;
  state.errorCode = errorCode;
  state.failureCount++;
  const track = getTrackOfCurrentItem(state);
  effects.push({ type: 'reportFailure', itemId: item.id, track, errorCode });

  // A broken output would fail every track, and skipping would lose the user's position.
  state.shouldPlay =
    errorCode !== 'outputFailed' &&
    state.repeat !== 'one' &&
    !hasTriedEveryItem(state) &&
    getSkipIndex(state, 1) !== null;
  if (state.shouldPlay) effects.push({ type: 'startSkipTimer', loadId: state.loadId });
}

export function handleSkipTimerElapsed(transition: Transition, loadId: number): void {
  const { state } = transition;
  if (loadId !== state.loadId || !state.shouldPlay) return;
  state.skipStep = 1;
  startItemOrFinish(transition, getSkipIndex(state, 1));
}

/** Pauses where the pass began, so that playback can continue there once the track is available. */
function returnToOrigin(transition: Transition, { itemId, positionMs, track }: PassOrigin): void {
  const { state } = transition;
  const index = findItemIndex(state.queue, itemId);
  state.shouldPlay = false;
  state.currentTrack = null;
  if (index >= 0) {
    selectItem(state, index);
    state.positionMs = positionMs;
    state.durationMs = track?.durationMs ?? 0;
    state.currentTrack = track;
  }
  abandonLoad(transition);
}

/** Passes over the item at once, in the direction of the skip that reached it. */
export function handleTrackUnavailable(
  transition: Transition,
  { loadId, reason }: EventOfType<'trackUnavailable'>,
): void {
  const { state, effects } = transition;
  const item = getCurrentItem(state.queue);
  if (loadId !== state.loadId || item === undefined) return;

  const track = reason === 'offline' ? getTrackOfCurrentItem(state) : null;
  if (state.shouldPlay && state.failureCount === 0) {
    effects.push({ type: 'reportUnavailable', offlineTrack: track });
  }

  if (state.skipStep === -1 && getSkipIndex(state, -1) === null) beginNewPass(state);
  state.failureCount++;
  state.passOrigin ??= { itemId: item.id, positionMs: state.positionMs, track };
  const index = getSkipIndex(state, state.skipStep);
  // A hidden track cannot be shown, so the search for another continues from the first item.
  const isPassComplete =
    hasTriedEveryItem(state) || (index === null && state.passOrigin.track !== null);
  if (isPassComplete) returnToOrigin(transition, state.passOrigin);
  else startItemOrFinish(transition, index);
}
