import type { SignalFormat } from '@/ports/audio-engine';
import type { PlaybackState } from '../playback.types';
import { getCurrentItem } from '../queue/queue';
import type { EventOfType, Transition } from './events';
import { getFollowingIndex, selectItem, startItemOrFinish } from './loading';
import { beginNewPass, pausePlayback } from './transport';

const PLAY_COUNT_THRESHOLD_MS = 4 * 60_000;

/** A position report further than this from the seek target was sent before the seek. */
const SEEK_CONFIRMATION_TOLERANCE_MS = 1000;

function setFormat(state: PlaybackState, format: SignalFormat): void {
  state.format = format;
  state.durationMs = format.source.durationMs;
}

/** Counts one play once half of the track, or 4 minutes of it, has been audible. */
function advancePosition({ state, effects }: Transition, positionMs: number): void {
  state.listenedMs += Math.max(0, positionMs - state.positionMs);
  state.positionMs = positionMs;

  const item = getCurrentItem(state.queue);
  const thresholdMs = Math.min(state.durationMs / 2, PLAY_COUNT_THRESHOLD_MS);
  if (item !== undefined && !state.isPlayCounted && state.listenedMs > thresholdMs) {
    state.isPlayCounted = true;
    effects.push({ type: 'recordPlay', trackId: item.trackId });
  }
}

export function handleLoaded({ state, effects }: Transition, event: EventOfType<'loaded'>): void {
  if (event.loadId !== state.loadId) return;
  state.loadPhase = 'loaded';
  state.passOrigin = null;
  setFormat(state, event.format);
  if (state.seekTargetMs === null) {
    state.positionMs = event.positionMs;
  } else {
    state.positionMs = state.seekTargetMs = Math.min(state.seekTargetMs, state.durationMs);
    effects.push({ type: 'seek', loadId: state.loadId, positionMs: state.positionMs });
  }
  if (state.shouldPlay) effects.push({ type: 'play' });
}

export function handlePosition(
  transition: Transition,
  { loadId, positionMs }: EventOfType<'position' | 'suspended'>,
): void {
  const { state } = transition;
  if (loadId !== state.loadId) return;
  if (state.seekTargetMs !== null) {
    if (Math.abs(positionMs - state.seekTargetMs) > SEEK_CONFIRMATION_TOLERANCE_MS) return;
    state.seekTargetMs = null;
  }
  advancePosition(transition, positionMs);
}

/** Pauses also for a stale `loadId`: the track that is loading must not start on the speaker. */
export function handleSuspended(transition: Transition, event: EventOfType<'suspended'>): void {
  handlePosition(transition, event);
  if (transition.state.shouldPlay) pausePlayback(transition, 'suspension');
}

export function handleFormatChanged(
  { state }: Transition,
  { loadId, format }: EventOfType<'formatChanged'>,
): void {
  if (loadId !== state.loadId) return;
  // A route change stopped DoP. That suspension was no interruption, so nothing may resume it.
  if (state.format?.isDop && state.pauseCause === 'suspension') state.pauseCause = null;
  setFormat(state, format);
}

function completeTrack(transition: Transition): void {
  advancePosition(transition, transition.state.durationMs);
  beginNewPass(transition.state);
}

function startFollowingItem(transition: Transition): void {
  const { state } = transition;
  if (state.pausesAfterCurrentTrack) {
    state.pausesAfterCurrentTrack = false;
    state.shouldPlay = false;
    state.pauseCause = null;
  }
  startItemOrFinish(transition, getFollowingIndex(state));
}

export function handleEnded(transition: Transition, event: EventOfType<'ended'>): void {
  if (event.loadId !== transition.state.loadId) return;
  completeTrack(transition);
  startFollowingItem(transition);
}

export function handleAdvanced(transition: Transition, event: EventOfType<'advanced'>): void {
  const { state } = transition;
  // Ids only increase, so a lower one was the preload of an earlier load.
  if (event.loadId <= state.loadId) return;
  completeTrack(transition);

  const preparedTrack = event.loadId === state.preload?.loadId ? state.preload.preparedTrack : null;
  const index = getFollowingIndex(state);
  if (preparedTrack === null || index === null) {
    // The engine reached a preload that a queue edit replaced a moment too late.
    startFollowingItem(transition);
    return;
  }
  selectItem(state, index);
  setFormat(state, event.format);
  state.loadId = event.loadId;
  state.currentTrack = preparedTrack.track;
  state.dsdDecision = preparedTrack.dsdDecision;
  state.preload = null;
}
