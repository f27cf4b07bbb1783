import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { encodeDstDff } from '../../dev/encoders/dsd-files';
import { DSD64_RATE, modulateDsd } from '../../dev/encoders/dsd-modulator';
import { encodeDstFrames } from '../../dev/encoders/dst-encoder';
import {
  DSD_FIXTURE_NAMES,
  getFixturePath,
  LOSSLESS_FIXTURES,
  LOSSY_FIXTURES,
} from '../fixtures/audio/catalog';
import { getSweepSample } from '../fixtures/audio/signals';
import {
  createRequest,
  measureMaxError,
  measureRmsError,
  startPlayback,
  writeConstantWav,
  writeTemporaryFile,
} from './engine-harness';

/** Backwards and forwards, to both ends of the track. */
const SEEK_FRACTIONS = [0.9, 0.01, 0.5, 0.999, 0, 0.27, 0.75];

/** Returns the largest error between the samples after a seek and those of continuous playback. */
async function measureSeekError(
  path: string,
  measureError: (actual: Float64Array, expected: Float64Array) => number,
) {
  const { audioEngine, output } = await startPlayback(path, { fadeDurationMs: 0 });
  const { format, frameCount, samples } = await output.pullUntilSilent();
  expect(frameCount).toBeGreaterThan(0);

  const errors = [];
  for (const fraction of SEEK_FRACTIONS) {
    const frameIndex = Math.floor(frameCount * fraction);
    audioEngine.seek(1, (frameIndex * 1000) / format.sampleRate);
    audioEngine.play();
    errors.push(
      measureError(
        (await output.pullUntilSilent()).samples,
        samples.subarray(frameIndex * format.channelCount),
      ),
    );
  }
  return Math.max(...errors);
}

test.each([...Object.keys(LOSSLESS_FIXTURES), ...DSD_FIXTURE_NAMES])(
  'a seek in %s is sample-exact',
  async (fileName) => {
    expect(await measureSeekError(getFixturePath(fileName), measureMaxError)).toBe(0);
  },
);

test.each([...Object.keys(LOSSY_FIXTURES), 'sweep-vbr-headerless.mp3'])(
  'a seek in %s lands on the exact frame',
  async (fileName) => {
    // AAC substitutes random noise, so its samples differ slightly. One frame of shift gives 0.025.
    expect(await measureSeekError(getFixturePath(fileName), measureRmsError)).toBeLessThan(0.01);
  },
);

test('a seek in a DST file of several seconds is sample-exact', async () => {
  const content = {
    channels: [modulateDsd((time) => getSweepSample(time, 0), (DSD64_RATE / 8) * 2.2)],
  };
  const frames = encodeDstFrames(content, (frameIndex) => frameIndex % 40 === 0);

  expect(
    await measureSeekError(
      writeTemporaryFile('sweep.dff', encodeDstDff(content, frames)),
      measureMaxError,
    ),
  ).toBe(0);
});

test('a seek in a chained Ogg file is exact in every link', async () => {
  const links = ['sweep-vorbis.ogg', 'sweep-short-vorbis.ogg'].map((fileName) =>
    readFileSync(getFixturePath(fileName)),
  );

  expect(
    await measureSeekError(
      writeTemporaryFile('chained.ogg', Buffer.concat(links)),
      measureMaxError,
    ),
  ).toBe(0);
});

test('a seek reports its position while paused', async () => {
  const { audioEngine, output, events } = await startPlayback(writeConstantWav(0.5, 44_100));
  audioEngine.pause();

  audioEngine.seek(1, 600);
  await output.waitUntilIdle();

  expect(events.at(-1)).toEqual({ type: 'position', loadId: 1, positionMs: 600 });
});

test.each([
  [-5, 0],
  [NaN, 0],
  [1e15, 1000],
])('a seek to %d ms is limited to %d ms', async (requestedMs, positionMs) => {
  const { audioEngine, output, events } = await startPlayback(writeConstantWav(0.5, 44_100));

  audioEngine.seek(1, requestedMs);
  await output.waitUntilIdle();

  expect(events.at(-1)).toMatchObject({ positionMs });
});

test.each(['sweep-16-bit.flac', 'sweep-vbr.mp3', 'sweep.opus', 'sweep-itunes.m4a', 'tone.dsf'])(
  'a seek to the end of %s ends it',
  async (fileName) => {
    const { audioEngine, output, listStateEvents } = await startPlayback(getFixturePath(fileName));

    audioEngine.seek(1, 60_000);

    expect((await output.pullUntilSilent()).frameCount).toBe(0);
    expect(listStateEvents()).toEqual(['loaded 1', 'ended 1']);
  },
);

test('a seek with a stale load id is ignored', async () => {
  const { audioEngine, output } = await startPlayback(writeConstantWav(0.5, 4410));
  audioEngine.loadTrack(createRequest(2, writeConstantWav(0.5, 4410)), 0);
  audioEngine.play();

  audioEngine.seek(1, 50);

  expect((await output.pullUntilSilent()).frameCount).toBe(4410);
});

test('the last of 50 rapid seeks wins', async () => {
  const { audioEngine, output } = await startPlayback(getFixturePath('sweep-16-bit.flac'));

  for (let index = 1; index <= 50; index++) audioEngine.seek(1, index * 40);

  expect((await output.pullUntilSilent()).frameCount).toBe(132_307 - 2000 * 44.1);
});
