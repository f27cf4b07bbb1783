import type { Track } from '@/database/library.types';
import type { AudioEngineEvent } from '@/ports/audio-engine';
import type { RepeatMode } from '@/ports/media-session';
import type { TrackIdChange } from '../../library/library.types';
import type { DsdDecision } from '../../sound/dsd-decision';
import type {
  PlaybackContext,
  PlaybackErrorCode,
  PlaybackState,
  PreparedTrack,
} from '../playback.types';
import type { QueueItem } from '../queue/queue';
import type { ContextSelection, ItemMove, UserItemPlacement } from '../queue/queue-edits';

export type SavedPlayback = Pick<
  PlaybackState,
  'context' | 'queue' | 'repeat' | 'positionMs' | 'listenedMs' | 'isPlayCounted'
>;

export type PlaybackEvent =
  // Transport commands.
  | { type: 'playContext'; context: PlaybackContext; selection: ContextSelection }
  | { type: 'play' }
  | { type: 'pause' }
  | { type: 'skipToNext' }
  | { type: 'skipToPrevious' }
  | { type: 'skipToItem'; itemId: number }
  | { type: 'seek'; positionMs: number }
  | { type: 'setRepeat'; repeat: RepeatMode }
  | { type: 'setPausesAfterCurrentTrack'; isEnabled: boolean }
  | { type: 'releaseEngine' }
  // Queue edits.
  | { type: 'enableShuffle'; seed: number }
  | { type: 'disableShuffle' }
  | { type: 'addItems'; trackIds: readonly string[]; placement: UserItemPlacement }
  | { type: 'moveItem'; move: ItemMove }
  | { type: 'removeItem'; itemId: number }
  | { type: 'clearQueue' }
  | { type: 'restoreItems'; items: readonly QueueItem[] }
  // The library and the saved state.
  | { type: 'restored'; saved: SavedPlayback; track: Track | null }
  | { type: 'tracksRemoved'; trackIds: string[] }
  | { type: 'trackIdsChanged'; changes: TrackIdChange[] }
  // The track loader. `loadId` identifies the current load or the preload.
  | { type: 'trackRead'; loadId: number; track: Track }
  | { type: 'trackPrepared'; loadId: number; preparedTrack: PreparedTrack }
  /** The file needs a download, which waits until the user presses play. */
  | { type: 'trackDeferred'; loadId: number }
  | { type: 'trackUnavailable'; loadId: number; reason: 'offline' | 'notInLibrary' }
  | { type: 'dsdOutputDecided'; loadId: number; dsdDecision: DsdDecision | null }
  | { type: 'failed'; loadId: number; error: { code: PlaybackErrorCode } }
  // The engine and the system.
  | Exclude<AudioEngineEvent, { type: 'failed' }>
  | { type: 'skipTimerElapsed'; loadId: number }
  | { type: 'interruptionBegan' }
  | { type: 'interruptionEnded'; shouldResume: boolean }
  | { type: 'routeDisconnected' };

export type EventOfType<Type extends PlaybackEvent['type']> = Extract<
  PlaybackEvent,
  { type: Type }
>;

export type PlaybackEffect =
  | { type: 'prepareTrack'; loadId: number; trackId: string }
  | { type: 'loadTrack'; loadId: number; preparedTrack: PreparedTrack; positionMs: number }
  | { type: 'setNextTrack'; loadId: number; preparedTrack: PreparedTrack }
  | { type: 'clearNextTrack' }
  | { type: 'play' }
  | { type: 'pause' }
  | { type: 'stop' }
  | { type: 'seek'; loadId: number; positionMs: number }
  | { type: 'startSkipTimer'; loadId: number }
  | { type: 'recordPlay'; trackId: string }
  | { type: 'reportFailure'; itemId: number; track: Track | null; errorCode: PlaybackErrorCode }
  /** `offlineTrack` is `null` if the item's track is not in the library. */
  | { type: 'reportUnavailable'; offlineTrack: Track | null };

/** The result of one event. The functions that build it mutate only this object. */
export interface Transition {
  state: PlaybackState;
  effects: PlaybackEffect[];
}
