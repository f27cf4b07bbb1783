import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { AudioEngine, AudioEngineEvent } from '@/ports/audio-engine';
import type { AudioProperties, MediaProbe, RawTag } from '@/ports/media-probe';

import { ADDON_PATH } from './engine-paths';

export interface OutputFormat {
  sampleRate: number;
  channelCount: number;
  isDop: boolean;
}

/** What the simulated device supports. A missing rate or channel count follows the source. */
export interface DeviceOptions {
  sampleRate?: number | undefined;
  channelCount?: number | undefined;
  /** Defaults to true. */
  canCarryDop?: boolean | undefined;
}

export interface HostEngineOptions extends DeviceOptions {
  /** Defaults to 10. At 0, the samples after a seek are exact. */
  fadeDurationMs?: number | undefined;
}

export interface NativeChunk {
  format: OutputFormat;
  /** Interleaved 32-bit floats. */
  buffer: ArrayBuffer;
}

export interface NativeEngine extends Omit<AudioEngine, 'subscribe' | 'getFrequencyResponse'> {
  suspend(): void;
  changeRoute(options: DeviceOptions): void;
  waitUntilIdle(): Promise<null>;
  pullFrames(
    samples: Float64Array | Int32Array,
    maxFrameCount: number,
  ): Promise<{ format: OutputFormat | null; frameCount: number; isInterrupted: boolean }>;
  renderFrames(frameCount: number): NativeChunk | null;
  startClock(): void;
  stopClock(): void;
  getFormat(): OutputFormat | null;
  isRunning(): boolean;
  getUnderrunCount(): number;
  takeEvents(): AudioEngineEvent[];
  takeChunks(): NativeChunk[];
  dispose(): void;
}

/** The exports of modules/audio-engine/host/NodeBinding.cpp. */
interface NativeAddon
  extends Omit<MediaProbe, 'probeFile'>, Pick<AudioEngine, 'getFrequencyResponse'> {
  /** Calls `onMessage` when events or chunks are waiting. */
  Engine: new (options: HostEngineOptions, onMessage: () => void) => NativeEngine;
  /** Rejects with an error whose `code` is an `AudioErrorCode`. */
  probeFile(path: string): Promise<{ properties: AudioProperties; tags: RawTag[] }>;
}

export function loadAddon(): NativeAddon {
  if (!existsSync(ADDON_PATH))
    throw new Error('The audio engine is not built. Run: npm run build-engine');
  return createRequire(__filename)(ADDON_PATH) as NativeAddon;
}
