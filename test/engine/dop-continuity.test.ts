import { describe, expect, test } from 'vitest';

import { encodeDsf } from '../../dev/encoders/dsd-files';
import type { HostEngineOptions } from '../../dev/engine/host-engine';
import {
  createRequest,
  joinSamples,
  measurePeak,
  startPlayback,
  writeTemporaryFile,
} from './engine-harness';

const AUDIO_WORD = 0xd2d2;
const FILLER_WORD = 0x6969;
const DOP = { dsdOutput: 'dop' } as const;

function writeStereoDsf(byteCount: number): string {
  const channel = new Uint8Array(byteCount).fill(0xd2);
  return writeTemporaryFile('constant.dsf', encodeDsf({ channels: [channel, channel] }));
}

function startDop(byteCount = 20_000, options: HostEngineOptions = {}) {
  return startPlayback(writeStereoDsf(byteCount), options, DOP);
}

/** Returns whether the left channel's markers alternate, and its payload with repeats removed. */
function inspectStream(...chunks: { samples: ArrayLike<number> }[]) {
  const samples = joinSamples(...chunks.map((chunk) => chunk.samples));
  const words = [...samples.filter((_, index) => index % 2 === 0)].map(
    (sample) => sample * 2 ** 23,
  );
  return {
    areMarkersAlternating: words.every(
      (word, index) => ((word >> 16) & 0xff) === (index % 2 === 0 ? 0x05 : 0xfa),
    ),
    payloads: words
      .map((word) => word & 0xffff)
      .filter((payload, index, payloads) => payload !== payloads[index - 1]),
  };
}

describe('markers keep alternating, with DSD silence as filler', () => {
  test('across a pause', async () => {
    const { audioEngine, output } = await startDop();
    const before = output.renderFrames(101);

    audioEngine.pause();
    await output.waitUntilIdle();
    const during = output.renderFrames(33);
    audioEngine.play();
    await output.waitUntilIdle();

    expect(inspectStream(before, during, output.renderFrames(10))).toEqual({
      areMarkersAlternating: true,
      payloads: [AUDIO_WORD, FILLER_WORD, AUDIO_WORD],
    });
  });

  test('across a seek', async () => {
    const { audioEngine, output } = await startDop();
    const before = output.renderFrames(101);

    audioEngine.seek(1, 20);
    await output.waitUntilIdle();

    expect(inspectStream(before, output.renderFrames(10))).toEqual({
      areMarkersAlternating: true,
      payloads: [AUDIO_WORD],
    });
  });

  test('across a skip', async () => {
    const { audioEngine, output } = await startDop();
    const before = output.renderFrames(101);

    audioEngine.loadTrack(createRequest(2, writeStereoDsf(2000), DOP), 0);
    await output.waitUntilIdle();
    const during = output.renderFrames(33);
    audioEngine.play();
    await output.waitUntilIdle();

    expect(inspectStream(before, during, output.renderFrames(10))).toEqual({
      areMarkersAlternating: true,
      payloads: [AUDIO_WORD, FILLER_WORD, AUDIO_WORD],
    });
  });

  test('across a gapless transition after an odd frame count, and past the end', async () => {
    const { audioEngine, output } = await startDop(202);
    audioEngine.setNextTrack(createRequest(2, writeStereoDsf(200), DOP));
    await output.waitUntilIdle();

    expect(inspectStream(output.renderFrames(500))).toEqual({
      areMarkersAlternating: true,
      payloads: [AUDIO_WORD, FILLER_WORD],
    });
  });

  test('across an underrun', async () => {
    // The callback is longer than the current track, and the decoder has no time to catch up.
    const { output } = await startDop(1_500_000);

    const chunks = [output.renderFrames(800_001), output.renderFrames(11)];

    const { areMarkersAlternating, payloads } = inspectStream(...chunks);
    expect(areMarkersAlternating).toBe(true);
    expect(new Set(payloads)).toEqual(new Set([AUDIO_WORD, FILLER_WORD]));
  });
});

test('neither the track gain nor the equalizer touches DoP', async () => {
  const { audioEngine, output } = await startDop();

  audioEngine.setTrackGain(1, 0.5);
  audioEngine.setEqualizer({ mode: 'parametric', preampDb: -6, bands: [] });

  expect(inspectStream(await output.pullUntilSilent())).toEqual({
    areMarkersAlternating: true,
    payloads: [AUDIO_WORD],
  });
});

test.each([{ canCarryDop: false }, { sampleRate: 192_000 }, { channelCount: 1 }])(
  'DSD plays as PCM on a device with %o',
  async (options) => {
    const { output, events } = await startDop(20_000, options);

    expect(output.getFormat()?.isDop).toBe(false);
    expect(events).toMatchObject([
      { type: 'loaded', format: { isDop: false, decodedSampleRate: 88_200 } },
    ]);
  },
);

describe('a route change during DoP', () => {
  test('sends not even filler to the new device', async () => {
    const { output } = await startDop();
    output.renderFrames(100);

    output.changeRoute();

    expect(measurePeak(output.renderFrames(100).samples)).toBe(0);
  });

  test('suspends playback and falls back to PCM', async () => {
    const { output, listStateEvents } = await startDop();

    output.changeRoute({ canCarryDop: true });
    await output.waitUntilIdle();

    expect(listStateEvents()).toEqual(['loaded 1', 'suspended 1', 'formatChanged 1']);
    expect(output.getFormat()?.isDop).toBe(false);
  });

  test('keeps DoP away from the next track too', async () => {
    const { audioEngine, output, events } = await startDop();
    audioEngine.setNextTrack(createRequest(2, writeStereoDsf(2000), DOP));

    output.changeRoute({ canCarryDop: true });
    audioEngine.play();
    await output.pullUntilSilent();

    expect(events.find(({ type }) => type === 'advanced')).toMatchObject({
      format: { isDop: false },
    });
  });
});
