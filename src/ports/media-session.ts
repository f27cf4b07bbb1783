import type { EventSource } from './subscription';

export type RepeatMode = 'off' | 'all' | 'one';

export interface MediaSessionItem {
  /** The queue item's id. */
  id: string;
  title: string;
  artist: string;
  album: string;
  durationMs: number;
  /** Absolute path of the cover. */
  artworkPath: string | null;
}

export interface MediaSessionState {
  status: 'idle' | 'loading' | 'playing' | 'paused' | 'error';
  /**
   * True while playing, and while a load or an error skip will be followed by playback. The native
   * side keeps the process awake while it is true.
   */
  playWhenReady: boolean;
  /** A bounded window of the queue around the current item; empty when idle. */
  items: MediaSessionItem[];
  currentIndex: number;
  positionMs: number;
  shuffle: boolean;
  repeat: RepeatMode;
  isFavorite: boolean;
  /** Translated label of the favorite button. */
  favoriteLabel: string;
}

export type MediaSessionEvent =
  | { type: 'play' }
  | { type: 'pause' }
  | { type: 'togglePlayback' }
  | { type: 'next' }
  | { type: 'previous' }
  | { type: 'seek'; positionMs: number }
  | { type: 'skipToItem'; itemId: string }
  | { type: 'setShuffle'; shuffle: boolean }
  | { type: 'setRepeat'; repeat: RepeatMode }
  | { type: 'setFavorite'; isFavorite: boolean }
  /** A call or another app took the audio. The native side has already paused the engine. */
  | { type: 'interruptionBegan' }
  | { type: 'interruptionEnded'; shouldResume: boolean };

/**
 * The lock screen, notification, media buttons and audio focus.
 * Events that occur before the first subscription are delivered to it.
 */
export interface MediaSession extends EventSource<MediaSessionEvent> {
  /**
   * Acquires the right to play (the audio session on iOS; the foreground service and audio focus on
   * Android). Call it before each `AudioEngine.play`. Returns false if the system refuses.
   */
  activateSession(): Promise<boolean>;
  /** Call it on each state change and seek; the system extrapolates the position. */
  publishState(state: MediaSessionState): void;
}
