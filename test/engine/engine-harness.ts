import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { AudioEngineEvent, TrackRequest } from '@/ports/audio-engine';

import { encodeWav, type WavFormat } from '../../dev/encoders/wav-file';
import { createHostEngine, type HostEngineOptions } from '../../dev/engine/host-engine';
import { playTracks } from '../../dev/engine/play-tracks';
import { createTemporaryDirectory, registerCleanup } from '../support/cleanup';

export const CD_FORMAT = { sampleRate: 44_100, channelCount: 2 };

/** Returns an engine that is disposed after the test, and the events that it has delivered. */
export function createTestEngine(options: HostEngineOptions = {}) {
  const host = createHostEngine(options);
  registerCleanup(host.dispose);
  const events: AudioEngineEvent[] = [];
  host.audioEngine.subscribe((event) => events.push(event));
  return {
    ...host,
    events,
    /** Returns each event but `position` as "type loadId". */
    listStateEvents: () =>
      events
        .filter(({ type }) => type !== 'position')
        .map(({ type, loadId }) => `${type} ${loadId}`),
  };
}

export function createRequest(
  loadId: number,
  path: string,
  overrides: Partial<TrackRequest> = {},
): TrackRequest {
  return { loadId, path, linearGain: 1, dsdOutput: 'pcm', ...overrides };
}

/** Returns an engine that is playing `path` as load 1, and has rendered nothing yet. */
export async function startPlayback(
  path: string,
  options: HostEngineOptions = {},
  overrides: Partial<TrackRequest> = {},
) {
  const engine = createTestEngine(options);
  engine.audioEngine.loadTrack(createRequest(1, path, overrides), 0);
  engine.audioEngine.play();
  await engine.output.waitUntilIdle();
  return engine;
}

interface RenderOptions extends HostEngineOptions {
  startMs?: number;
  dsdOutput?: TrackRequest['dsdOutput'];
  /** One per path. */
  linearGains?: number[];
}

/** Plays `paths` as one queue, without fades. */
export async function renderFiles(
  paths: string[],
  { startMs = 0, dsdOutput = 'pcm', linearGains = [], ...options }: RenderOptions = {},
) {
  const host = createHostEngine({ fadeDurationMs: 0, ...options });
  const chunks: Float64Array[] = [];
  const { formats, frameCount } = await playTracks(host, {
    tracks: paths.map((path, index) => ({ path, dsdOutput, linearGain: linearGains[index] ?? 1 })),
    startMs,
    buffer: new Float64Array(1 << 17),
    onSamples: (samples) => chunks.push(samples.slice()),
  }).finally(host.dispose);
  return { format: formats[0]!, formats, frameCount, samples: joinSamples(...chunks) };
}

export function joinSamples(...parts: ArrayLike<number>[]): Float64Array {
  const samples = new Float64Array(parts.reduce((sum, part) => sum + part.length, 0));
  parts.reduce((offset, part) => (samples.set(part, offset), offset + part.length), 0);
  return samples;
}

export function writeTemporaryFile(fileName: string, content: Uint8Array | string): string {
  const path = join(createTemporaryDirectory(), fileName);
  writeFileSync(path, content);
  return path;
}

/** Defaults to 16-bit stereo at 44.1 kHz. */
export function writeWav(samples: ArrayLike<number>, format: Partial<WavFormat> = {}): string {
  return writeTemporaryFile(
    'audio.wav',
    encodeWav({ ...CD_FORMAT, encoding: 'int16', ...format, samples }),
  );
}

/** Returns a stereo file whose every sample is `level`. */
export function writeConstantWav(
  level: number,
  frameCount: number,
  format: Partial<WavFormat> = {},
): string {
  return writeWav(new Float64Array(frameCount * 2).fill(level), format);
}

export function measurePeak(samples: ArrayLike<number>): number {
  return Float64Array.from(samples).reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Returns the largest difference between two signals: 0 if identical, Infinity if their lengths differ. */
export function measureMaxError(actual: ArrayLike<number>, expected: ArrayLike<number>): number {
  if (actual.length !== expected.length) return Infinity;
  return measurePeak(Float64Array.from(actual, (sample, index) => sample - expected[index]!));
}

/** Returns the root mean square of the difference, or Infinity if the lengths differ. */
export function measureRmsError(actual: Float64Array, expected: Float64Array): number {
  if (actual.length !== expected.length) return Infinity;
  return Math.sqrt(
    actual.reduce((sum, sample, index) => sum + (sample - expected[index]!) ** 2, 0) /
      actual.length,
  );
}

/** Returns the largest step between consecutive frames of a stereo signal. A click is a large step. */
export function measureMaxStep(samples: Float64Array): number {
  return measureMaxError(samples.subarray(2), samples.subarray(0, -2));
}
