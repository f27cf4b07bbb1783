import type { AudioError, AudioProperties } from './media-probe';
import type { EventSource } from './subscription';

export type DsdOutput = 'pcm' | 'dop';

export interface TrackRequest {
  /** Unique per request. Events repeat it, so the receiver can discard stale ones. */
  loadId: number;
  /** An absolute file system path or, on Android, a `content://` URI. */
  path: string;
  /** ReplayGain as a factor. At 1, with no equalizer, samples pass through unchanged. */
  linearGain: number;
  /** Ignored for PCM and DST sources. */
  dsdOutput: DsdOutput;
}

export type EqualizerBandType = 'peak' | 'lowShelf' | 'highShelf';

export interface EqualizerBand {
  type: EqualizerBandType;
  freqHz: number;
  gainDb: number;
  q: number;
}

/**
 * - `parametric`: each band is one RBJ cookbook biquad.
 * - `graphic`: each band gives the response at its centre frequency; `type` and `q` are ignored.
 * - `curve`: bands are points, interpolated on a log-frequency axis; `type` and `q` are ignored.
 */
export type EqualizerMode = 'parametric' | 'graphic' | 'curve';

export interface EqualizerConfiguration {
  mode: EqualizerMode;
  preampDb: number;
  bands: EqualizerBand[];
}

/** What the engine does to the audible track. */
export interface SignalFormat {
  source: AudioProperties;
  /** PCM rate before resampling: the source rate, the DSD conversion rate or the DoP carrier rate. */
  decodedSampleRate: number;
  isDop: boolean;
  outputSampleRate: number;
  outputChannelCount: number;
}

export type AudioEngineEvent =
  /** The track of `loadTrack` is open. */
  | { type: 'loaded'; loadId: number; positionMs: number; format: SignalFormat }
  /** The track of `setNextTrack` became audible. It can be one that was replaced a moment too late. */
  | { type: 'advanced'; loadId: number; format: SignalFormat }
  /** The output was reconfigured, for example after a route change. */
  | { type: 'formatChanged'; loadId: number; format: SignalFormat }
  /** About 4 times a second while playing, and once after each seek and pause. */
  | { type: 'position'; loadId: number; positionMs: number }
  /** The native side paused the engine: a disconnected route, an interruption, or DoP on a route change. */
  | { type: 'suspended'; loadId: number; positionMs: number }
  /** The track finished and stays loaded. No next track was set, or it failed to open. */
  | { type: 'ended'; loadId: number }
  /** `loadId` identifies the next track, or the current one, in which case both are unloaded. */
  | { type: 'failed'; loadId: number; error: AudioError };

/** Commands return at once and take effect in call order. Outcomes arrive as events. */
export interface AudioEngine extends EventSource<AudioEngineEvent> {
  /** Replaces the current track, clears the next track, and stays paused until `play`. */
  loadTrack(request: TrackRequest, positionMs: number): void;
  /** Sets the track that follows without a gap. `null` clears it. */
  setNextTrack(request: TrackRequest | null): void;
  play(): void;
  pause(): void;
  /** Closes the current and the next track and releases the output. */
  stop(): void;
  /** Ignored unless `loadId` identifies the current track. */
  seek(loadId: number, positionMs: number): void;
  /** Changes the gain of the current or the next track. */
  setTrackGain(loadId: number, linearGain: number): void;
  /** `null` switches the equalizer off. */
  setEqualizer(configuration: EqualizerConfiguration | null): void;
  /** Returns the response in dB, without the preamp, of the filters that `setEqualizer` would apply. */
  getFrequencyResponse(
    configuration: EqualizerConfiguration,
    sampleRate: number,
    frequenciesHz: number[],
  ): Promise<number[]>;
}
