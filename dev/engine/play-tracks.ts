import type { SignalFormat, TrackRequest } from '@/ports/audio-engine';
import type { AudioError } from '@/ports/media-probe';

import type { HostEngine } from './host-engine';

class TrackError extends Error {
  constructor(
    readonly path: string,
    readonly audioError: AudioError,
  ) {
    super(`${path}: ${audioError.code}: ${audioError.message}`);
  }
}

interface PlayTracksParameters<Samples> {
  tracks: Omit<TrackRequest, 'loadId'>[];
  startMs?: number;
  /** Reused for every chunk. Its type selects the sample format. */
  buffer: Samples;
  onSamples(samples: Samples): void;
}

/**
 * Plays `tracks` as one gapless queue, as fast as possible, and returns the format of each.
 * Throws a `TrackError` if one fails.
 */
export async function playTracks<Samples extends Float64Array | Int32Array>(
  { audioEngine, output }: HostEngine,
  { tracks, startMs = 0, buffer, onSamples }: PlayTracksParameters<Samples>,
): Promise<{ formats: SignalFormat[]; frameCount: number }> {
  const requests = tracks.map((track, loadId) => ({ ...track, loadId }));
  const halfLength = Math.floor(buffer.length / 2);
  const formats: SignalFormat[] = [];
  const errors: TrackError[] = [];
  const unsubscribe = audioEngine.subscribe((event) => {
    if (event.type === 'failed')
      errors.push(new TrackError(tracks[event.loadId]?.path ?? '', event.error));
    if (event.type === 'loaded' || event.type === 'advanced') {
      formats.push(event.format);
      audioEngine.setNextTrack(requests[event.loadId + 1] ?? null);
    }
  });

  try {
    if (requests[0]) audioEngine.loadTrack(requests[0], startMs);
    audioEngine.play();
    await output.waitUntilIdle();
    let frameCount = 0;
    let [currentHalf, nextHalf] = [buffer.subarray(0, halfLength), buffer.subarray(halfLength)];
    let chunk = await output.pullFramesInto(currentHalf);
    while (chunk.frameCount > 0 && errors.length === 0) {
      frameCount += chunk.frameCount;
      const samples = currentHalf.subarray(
        0,
        chunk.frameCount * chunk.format.channelCount,
      ) as Samples;
      // The engine fills one half of the buffer while the caller consumes the other.
      const nextPull = output.pullFramesInto(nextHalf);
      try {
        onSamples(samples);
      } finally {
        chunk = await nextPull;
      }
      [currentHalf, nextHalf] = [nextHalf, currentHalf];
    }
    if (errors[0]) throw errors[0];
    return { formats, frameCount };
  } finally {
    unsubscribe();
  }
}
