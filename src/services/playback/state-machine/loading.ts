import type { PlaybackState } from '../playback.types';
import { getAdjacentIndex, getCurrentItem } from '../queue/queue';
import type { EventOfType, Transition } from './events';

/** Abandons the current load and the preload, which makes their remaining events stale. */
export function unloadTrack(state: PlaybackState): void {
  state.loadId = ++state.lastLoadId;
  state.loadPhase = 'unloaded';
  state.preload = null;
  state.format = null;
  state.dsdDecision = null;
  state.seekTargetMs = null;
  state.errorCode = null;
}

/** Loads the current item at the current position, or stops if the queue is empty. */
export function loadCurrentItem({ state, effects }: Transition): void {
  const wasLoaded = state.loadPhase === 'loaded';
  unloadTrack(state);
  const item = getCurrentItem(state.queue);
  if (item === undefined) {
    state.shouldPlay = false;
    state.pauseCause = null;
    state.pausesAfterCurrentTrack = false;
    state.context = null;
    state.currentTrack = null;
    effects.push({ type: 'stop' });
    return;
  }
  state.loadPhase = 'loading';
  // The previous track must not stay audible during a download.
  if (wasLoaded) effects.push({ type: 'pause' });
  effects.push({ type: 'prepareTrack', loadId: state.loadId, trackId: item.trackId });
}

/** Makes the item at `index` current, at its start, without touching the engine. */
export function selectItem(state: PlaybackState, index: number): void {
  state.queue = { ...state.queue, currentIndex: index };
  state.positionMs = 0;
  state.durationMs = 0;
  state.seekTargetMs = null;
  state.listenedMs = 0;
  state.isPlayCounted = false;
}

export function startItem(transition: Transition, index: number): void {
  selectItem(transition.state, index);
  loadCurrentItem(transition);
}

/** Starts the item at `index`. `null`, the end of the queue, pauses on the first item. */
export function startItemOrFinish(transition: Transition, index: number | null): void {
  if (index === null) {
    transition.state.shouldPlay = false;
    transition.state.pauseCause = null;
  }
  startItem(transition, index ?? 0);
}

/** Returns the index that a skip reaches. A skip leaves the track also with repeat one. */
export function getSkipIndex({ queue, repeat }: PlaybackState, step: 1 | -1): number | null {
  return getAdjacentIndex(queue, step, repeat !== 'off');
}

/** Returns the index that follows when the current track finishes. */
export function getFollowingIndex(state: PlaybackState): number | null {
  return state.repeat === 'one' ? state.queue.currentIndex : getSkipIndex(state, 1);
}

/** Keeps the engine's next track equal to the item that follows the current one. */
export function updatePreload({ state, effects }: Transition): void {
  if (state.loadPhase !== 'loaded') return;
  const index = state.pausesAfterCurrentTrack ? null : getFollowingIndex(state);
  const item = index === null ? undefined : state.queue.items[index];
  if (state.preload?.itemId === item?.id) return;

  discardPreload({ state, effects });
  // Preparing can start a download, so it waits for playback.
  if (item === undefined || !state.shouldPlay) return;
  state.preload = { loadId: ++state.lastLoadId, itemId: item.id, preparedTrack: null };
  effects.push({ type: 'prepareTrack', loadId: state.preload.loadId, trackId: item.trackId });
}

function discardPreload({ state, effects }: Transition): void {
  if (state.preload?.preparedTrack) effects.push({ type: 'clearNextTrack' });
  state.preload = null;
}

export function handleTrackRead({ state }: Transition, event: EventOfType<'trackRead'>): void {
  const { loadId, track } = event;
  if (loadId === state.loadId) {
    state.currentTrack = track;
    state.durationMs = state.format?.source.durationMs ?? track.durationMs;
  } else if (loadId === state.preload?.loadId && state.preload.preparedTrack !== null) {
    state.preload = { ...state.preload, preparedTrack: { ...state.preload.preparedTrack, track } };
  }
}

export function handleTrackPrepared(
  { state, effects }: Transition,
  { loadId, preparedTrack }: EventOfType<'trackPrepared'>,
): void {
  if (loadId === state.loadId) {
    state.currentTrack = preparedTrack.track;
    state.dsdDecision = preparedTrack.dsdDecision;
    state.seekTargetMs = null;
    effects.push({ type: 'loadTrack', loadId, preparedTrack, positionMs: state.positionMs });
  } else if (loadId === state.preload?.loadId) {
    state.preload = { ...state.preload, preparedTrack };
    effects.push({ type: 'setNextTrack', loadId, preparedTrack });
  }
}

/** The engine switches between DoP and PCM only on a load, so a changed output needs a new one. */
export function handleDsdOutputDecided(
  transition: Transition,
  { loadId, dsdDecision }: EventOfType<'dsdOutputDecided'>,
): void {
  const { state } = transition;
  if (loadId === state.loadId) {
    if ((dsdDecision === 'dop') === (state.dsdDecision === 'dop')) state.dsdDecision = dsdDecision;
    else loadCurrentItem(transition);
  } else if (loadId === state.preload?.loadId) {
    if (dsdDecision !== state.preload.preparedTrack?.dsdDecision) discardPreload(transition);
  }
}
