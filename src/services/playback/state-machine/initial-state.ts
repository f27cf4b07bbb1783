import type { PlaybackState } from '../playback.types';
import { EMPTY_QUEUE } from '../queue/queue';

/** Playback never issues this id, so another user of the engine can load a track under it. */
export const RESERVED_LOAD_ID = 0;

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  status: 'idle',
  shouldPlay: false,
  context: null,
  queue: EMPTY_QUEUE,
  repeat: 'off',
  currentTrack: null,
  positionMs: 0,
  durationMs: 0,
  format: null,
  dsdDecision: null,
  errorCode: null,
  pausesAfterCurrentTrack: false,
  loadId: RESERVED_LOAD_ID + 1,
  lastLoadId: RESERVED_LOAD_ID + 1,
  loadPhase: 'unloaded',
  preload: null,
  seekTargetMs: null,
  listenedMs: 0,
  isPlayCounted: false,
  failureCount: 0,
  skipStep: 1,
  passOrigin: null,
  pauseCause: null,
};
