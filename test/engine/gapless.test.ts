import { describe, expect, test } from 'vitest';

import { encodeDff, encodeDsf } from '../../dev/encoders/dsd-files';
import { modulateDsd } from '../../dev/encoders/dsd-modulator';
import { getFixturePath, LOSSY_FIXTURES } from '../fixtures/audio/catalog';
import { createSweep, getToneSample } from '../fixtures/audio/signals';
import {
  CD_FORMAT,
  createRequest,
  joinSamples,
  measureMaxError,
  renderFiles,
  startPlayback,
  writeConstantWav,
  writeTemporaryFile,
  writeWav,
} from './engine-harness';

const SWEEP = createSweep({ ...CD_FORMAT, frameCount: 150_000 });

function writeSplitSweep(frameIndices: number[]): string[] {
  return [0, ...frameIndices].map((start, index) =>
    writeWav(SWEEP.subarray(start * 2, (frameIndices[index] ?? Infinity) * 2)),
  );
}

describe('a split signal', () => {
  test('renders sample-identical to the unsplit one, even with a track of one frame', async () => {
    const { samples } = await renderFiles(writeSplitSweep([44_100, 44_101, 44_400, 140_003]));

    expect(measureMaxError(samples, SWEEP)).toBe(0);
  });

  test.each([48_000, 32_000])(
    'stays identical through the resampler at %i Hz',
    async (sampleRate) => {
      const unsplit = await renderFiles([writeWav(SWEEP)], { sampleRate });

      const split = await renderFiles(writeSplitSweep([44_100, 44_101, 44_400, 140_003]), {
        sampleRate,
      });

      expect(measureMaxError(split.samples, unsplit.samples)).toBe(0);
    },
  );

  test.each(['pcm', 'dop'] as const)(
    'stays identical from DSF to DFF as %s, split at an odd byte',
    async (dsdOutput) => {
      const bytes = modulateDsd(getToneSample, 30_000);
      const unsplit = await renderFiles(
        [writeTemporaryFile('whole.dsf', encodeDsf({ channels: [bytes] }))],
        { dsdOutput },
      );
      const paths = [
        writeTemporaryFile('1.dsf', encodeDsf({ channels: [bytes.subarray(0, 10_001)] })),
        writeTemporaryFile('2.dff', encodeDff({ channels: [bytes.subarray(10_001)] })),
      ];

      const split = await renderFiles(paths, { dsdOutput });

      expect(measureMaxError(split.samples, unsplit.samples)).toBe(0);
    },
  );
});

test.each(Object.entries(LOSSY_FIXTURES))(
  '%s follows itself with no frame added or lost',
  async (fileName, fixture) => {
    const { frameCount } = await renderFiles([getFixturePath(fileName), getFixturePath(fileName)]);

    expect(frameCount).toBe(2 * fixture.frameCount);
  },
);

test('a device callback spans the transition without waiting for JavaScript', async () => {
  const { audioEngine, output } = await startPlayback(writeConstantWav(0.5, 2));
  audioEngine.setNextTrack(createRequest(2, writeConstantWav(0.25, 100)));
  await output.waitUntilIdle();

  const { samples } = output.renderFrames(4);

  expect([...samples]).toEqual([0.5, 0.5, 0.5, 0.5, 0.25, 0.25, 0.25, 0.25]);
});

describe('track gain', () => {
  test('switches at the first sample of the next track', async () => {
    const paths = [writeConstantWav(0.5, 2), writeConstantWav(0.5, 2)];

    const { samples } = await renderFiles(paths, { linearGains: [0.5, 0.25] });

    expect([...samples]).toEqual([0.25, 0.25, 0.25, 0.25, 0.125, 0.125, 0.125, 0.125]);
  });

  test("switches at the track boundary despite the resampler's delay", async () => {
    const paths = [writeConstantWav(0.5, 4410), writeConstantWav(0.5, 4410)];

    const { samples } = await renderFiles(paths, { linearGains: [1, 0.5], sampleRate: 48_000 });

    expect(samples.findIndex((sample) => sample < 0.375) / 2).toBe(4800);
  });

  test('can change for a next track that is already decoded', async () => {
    const { audioEngine, output } = await startPlayback(writeConstantWav(0.5, 1));
    audioEngine.setNextTrack(createRequest(2, writeConstantWav(0.5, 1)));
    await output.waitUntilIdle();

    audioEngine.setTrackGain(2, 0.5);

    expect([...(await output.pullUntilSilent()).samples]).toEqual([0.5, 0.5, 0.25, 0.25]);
  });
});

describe('a next track that is already decoded', () => {
  async function prepareTransition(sampleRate: number) {
    const [firstPath, secondPath] = writeSplitSweep([20_000]) as [string, string];
    const engine = await startPlayback(firstPath, { sampleRate });
    engine.audioEngine.setNextTrack(createRequest(2, writeConstantWav(0.9, 20_000)));
    const start = await engine.output.pullFrames(19_000);
    const pullAll = async () =>
      joinSamples(start.samples, (await engine.output.pullUntilSilent()).samples);
    return { ...engine, firstPath, secondPath, pullAll };
  }

  test.each([44_100, 48_000])('is replaced without a trace at %i Hz', async (sampleRate) => {
    const { audioEngine, secondPath, pullAll } = await prepareTransition(sampleRate);

    audioEngine.setNextTrack(createRequest(3, secondPath));

    const unsplit = await renderFiles([writeWav(SWEEP)], { sampleRate });
    expect(measureMaxError(await pullAll(), unsplit.samples)).toBe(0);
  });

  test.each([44_100, 48_000])('is cleared without a trace at %i Hz', async (sampleRate) => {
    const { audioEngine, firstPath, pullAll } = await prepareTransition(sampleRate);

    audioEngine.setNextTrack(null);

    const firstTrackOutput = await renderFiles([firstPath], { sampleRate });
    expect(measureMaxError(await pullAll(), firstTrackOutput.samples)).toBe(0);
  });

  test('still plays from its start after a seek in the current track', async () => {
    const { audioEngine, output } = await startPlayback(writeConstantWav(0.5, 4410), {
      fadeDurationMs: 0,
    });
    audioEngine.setNextTrack(createRequest(2, writeWav(SWEEP)));
    await output.waitUntilIdle();

    audioEngine.seek(1, 50);

    expect(measureMaxError((await output.pullUntilSilent()).samples.subarray(4410), SWEEP)).toBe(0);
  });
});

describe('a change of sample rate', () => {
  test('plays each track in full at its own rate', async () => {
    const { audioEngine, output } = await startPlayback(writeConstantWav(0.5, 1000));
    audioEngine.setNextTrack(
      createRequest(2, writeConstantWav(0.25, 2000, { sampleRate: 96_000 })),
    );

    const chunks = [await output.pullFrames(5000), await output.pullFrames(5000)];

    expect(chunks).toMatchObject([
      { format: { sampleRate: 44_100 }, frameCount: 1000 },
      { format: { sampleRate: 96_000 }, frameCount: 2000 },
    ]);
  });

  test('keeps the total duration on a device with one rate', async () => {
    const paths = [
      writeConstantWav(0.5, 4410),
      writeConstantWav(0.5, 9600, { sampleRate: 96_000 }),
      getFixturePath('tone.dsf'),
    ];

    const { frameCount } = await renderFiles(paths, { sampleRate: 48_000 });

    expect(frameCount).toBe(4800 + 4800 + 1920);
  });
});
