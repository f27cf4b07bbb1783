import { clampToRange } from '@/lib/range';
import type { PlaybackState } from '../playback.types';
import { findItemIndex } from '../queue/queue';
import { jumpToIndex, replaceContext } from '../queue/queue-edits';
import type { EventOfType, Transition } from './events';
import {
  getSkipIndex,
  loadCurrentItem,
  startItem,
  startItemOrFinish,
  unloadTrack,
} from './loading';

/** Past this position, Previous restarts the track. */
const RESTART_THRESHOLD_MS = 3000;

export function beginNewPass(state: PlaybackState, skipStep: 1 | -1 = 1): void {
  state.failureCount = 0;
  state.skipStep = skipStep;
  state.passOrigin = null;
}

export function requestPlayback(state: PlaybackState): void {
  state.shouldPlay = true;
  state.pauseCause = null;
  beginNewPass(state);
}

export function playContext(transition: Transition, event: EventOfType<'playContext'>): void {
  const { state } = transition;
  state.context = event.context;
  state.queue = replaceContext(state.queue, event.selection);
  requestPlayback(state);
  startItem(transition, state.queue.currentIndex);
}

export function resumePlayback(transition: Transition): void {
  const { state, effects } = transition;
  if (state.status === 'idle') return;
  requestPlayback(state);
  if (state.loadPhase === 'unloaded') loadCurrentItem(transition);
  else if (state.loadPhase === 'loaded') effects.push({ type: 'play' });
}

export function pausePlayback(
  { state, effects }: Transition,
  pauseCause: PlaybackState['pauseCause'] = null,
): void {
  if (state.status === 'playing') effects.push({ type: 'pause' });
  state.shouldPlay = false;
  state.pauseCause = pauseCause;
}

export function seekTo({ state, effects }: Transition, requestedPositionMs: number): void {
  if (state.status === 'idle' || !Number.isFinite(requestedPositionMs)) return;
  const endMs = state.durationMs > 0 ? state.durationMs : Infinity;
  const positionMs = clampToRange(Math.round(requestedPositionMs), { min: 0, max: endMs });
  state.positionMs = positionMs;
  state.seekTargetMs = positionMs;
  if (state.loadPhase === 'loaded')
    effects.push({ type: 'seek', loadId: state.loadId, positionMs });
}

/** A skip keeps a paused player paused, unless an error stopped it. */
function beginSkip(state: PlaybackState, skipStep: 1 | -1): void {
  if (state.status === 'error') requestPlayback(state);
  beginNewPass(state, skipStep);
}

export function skipToNext(transition: Transition): void {
  const { state } = transition;
  if (state.status === 'idle') return;
  beginSkip(state, 1);
  startItemOrFinish(transition, getSkipIndex(state, 1));
}

export function skipToPrevious(transition: Transition): void {
  const { state } = transition;
  const index = getSkipIndex(state, -1);
  if (index === null || state.positionMs > RESTART_THRESHOLD_MS) {
    seekTo(transition, 0);
    return;
  }
  beginSkip(state, -1);
  startItem(transition, index);
}

export function skipToItem(transition: Transition, itemId: number): void {
  const { state } = transition;
  const index = findItemIndex(state.queue, itemId);
  if (index < 0) return;
  state.queue = jumpToIndex(state.queue, index);
  requestPlayback(state);
  startItem(transition, state.queue.currentIndex);
}

export function releaseEngine({ state, effects }: Transition): void {
  state.shouldPlay = false;
  state.pauseCause = null;
  unloadTrack(state);
  effects.push({ type: 'stop' });
}

/** The engine's `suspended` and the session's `interruptionBegan` arrive in either order. */
export function handleInterruptionBegan(transition: Transition): void {
  const { shouldPlay, pauseCause } = transition.state;
  if (shouldPlay || pauseCause === 'suspension') pausePlayback(transition, 'interruption');
}

export function handleInterruptionEnded(transition: Transition, shouldResume: boolean): void {
  if (transition.state.pauseCause !== 'interruption') return;
  transition.state.pauseCause = null;
  if (shouldResume) resumePlayback(transition);
}
