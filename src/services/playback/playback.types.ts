import type { StoreApi } from 'zustand/vanilla';
import type { Track } from '@/database/library.types';
import type { SignalFormat } from '@/ports/audio-engine';
import type { AudioErrorCode } from '@/ports/media-probe';
import type { RepeatMode } from '@/ports/media-session';
import type { DsdDecision } from '../sound/dsd-decision';
import type { Queue } from './queue/queue';
import type { ItemMove } from './queue/queue-edits';

export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'error';

export type PlaybackErrorCode = AudioErrorCode | 'downloadFailed';

export const CONTEXT_TYPES = ['album', 'artist', 'playlist', 'all', 'favorites', 'mix'] as const;

/** The list from which playback started. */
export interface PlaybackContext {
  type: (typeof CONTEXT_TYPES)[number];
  id: string | null;
  /** `null` shows the translated name of `type`. */
  name: string | null;
}

/** A track whose file is ready for the engine. */
export interface PreparedTrack {
  track: Track;
  path: string;
  dsdDecision: DsdDecision | null;
}

/** The item that the engine plays next, without a gap. */
export interface Preload {
  loadId: number;
  itemId: number;
  /** `null` until the engine has been given the track. */
  preparedTrack: PreparedTrack | null;
}

/** Where playback stood when it began to pass over unavailable items. */
export interface PassOrigin {
  itemId: number;
  positionMs: number;
  /** `null` if the library hides the track. */
  track: Track | null;
}

export interface PlaybackState {
  /** `idle` means an empty queue. */
  status: PlaybackStatus;
  /** The user's intent. It stays true while loading and while waiting to skip a failed track. */
  shouldPlay: boolean;
  context: PlaybackContext | null;
  queue: Queue;
  repeat: RepeatMode;
  /** Follows a change of the current item by one database read. */
  currentTrack: Track | null;
  positionMs: number;
  /** 0 while unknown. */
  durationMs: number;
  /** `null` until the engine has opened the current track. */
  format: SignalFormat | null;
  dsdDecision: DsdDecision | null;
  errorCode: PlaybackErrorCode | null;
  pausesAfterCurrentTrack: boolean;

  /** Identifies the current attempt to play the current item. Events with another id are stale. */
  loadId: number;
  /** The highest id issued to a load or a preload. */
  lastLoadId: number;
  loadPhase: 'unloaded' | 'loading' | 'loaded';
  preload: Preload | null;
  /** The target of a seek that the engine has not confirmed. */
  seekTargetMs: number | null;
  /** Time for which the current item has been audible. Seeks add nothing. */
  listenedMs: number;
  isPlayCounted: boolean;
  /** Items that failed or were passed over since the last command or finished track. */
  failureCount: number;
  /** The direction in which unavailable items are passed over. */
  skipStep: 1 | -1;
  passOrigin: PassOrigin | null;
  /** `suspension`: the native side paused the engine and has not reported why. */
  pauseCause: 'interruption' | 'suspension' | null;
}

export interface PlayContextRequest {
  context: PlaybackContext;
  /** In display order. */
  trackIds: readonly string[];
  /** Default: the first track, or a random one with `shuffle`. */
  startIndex?: number;
  /** Default: false, whatever the previous context used. */
  shuffle?: boolean;
}

/** Commands return at once. Their outcome appears in `store`, which every surface reads. */
export interface PlaybackService {
  store: StoreApi<PlaybackState>;
  /** Restores the saved queue and position, paused. */
  start(): Promise<void>;
  dispose(): Promise<void>;

  /** Replaces the context items and keeps the upcoming user items. */
  playContext(request: PlayContextRequest): void;
  play(): void;
  pause(): void;
  togglePlayback(): void;
  skipToNext(): void;
  /** Restarts the track if more than 3 s of it have played. */
  skipToPrevious(): void;
  skipToItem(itemId: number): void;
  seekTo(positionMs: number): void;
  setShuffle(shuffle: boolean): void;
  setRepeat(repeat: RepeatMode): void;

  /** Like `addToQueue`, it starts playback if the queue is empty. */
  playNext(trackIds: readonly string[]): void;
  addToQueue(trackIds: readonly string[]): void;
  moveQueueItem(move: ItemMove): void;
  /** Like `clearQueue`, it shows a toast with Undo. */
  removeQueueItem(itemId: number): void;
  /** Removes every item except the current one. */
  clearQueue(): void;

  setPausesAfterCurrentTrack(isEnabled: boolean): void;
  /** Pauses and closes the track, so that the caller can use the engine until the next command. */
  releaseEngine(): void;
}
