import { expect, test } from 'vitest';

import { createSignal, getToneSample } from '../fixtures/audio/signals';
import { CD_FORMAT, measureMaxError, measurePeak, renderFiles, writeWav } from './engine-harness';

test('mono plays unchanged on both sides', async () => {
  const { samples } = await renderFiles([writeWav([0.5, -0.25], { channelCount: 1 })], {
    channelCount: 2,
  });

  expect([...samples]).toEqual([0.5, 0.5, -0.25, -0.25]);
});

test.each([3, 4, 5, 6, 7, 8])(
  '%i full-scale channels downmix to full scale without clipping',
  async (channelCount) => {
    const { samples } = await renderFiles(
      [writeWav(Array(channelCount).fill(-1), { channelCount })],
      { channelCount: 2 },
    );

    expect(measureMaxError(samples, [-1, -1])).toBeLessThan(1e-12);
  },
);

test('the left surround channel of 5.1 stays on the left', async () => {
  const { samples } = await renderFiles([writeWav([0, 0, 0, 0, 0.5, 0], { channelCount: 6 })], {
    channelCount: 2,
  });

  expect([...samples]).toEqual([expect.closeTo(0.146, 3), 0]);
});

test.each([
  [44_100, 48_000],
  [192_000, 44_100],
  [35_467, 48_000],
])(
  'resampling from %i to %i Hz keeps the timing, with errors below −120 dB',
  async (sourceRate, sampleRate) => {
    const createTone = (rate: number) =>
      createSignal({ sampleRate: rate, channelCount: 2, frameCount: rate }, getToneSample);
    const path = writeWav(createTone(sourceRate), {
      sampleRate: sourceRate,
      encoding: 'float64',
    });

    const { samples } = await renderFiles([path], { sampleRate });

    expect(
      measureMaxError(samples.subarray(2000, -2000), createTone(sampleRate).subarray(2000, -2000)),
    ).toBeLessThan(1e-6);
  },
);

test('downsampling removes a tone above the new Nyquist frequency', async () => {
  const source = createSignal({ ...CD_FORMAT, sampleRate: 96_000, frameCount: 9600 }, (time) =>
    Math.sin(2 * Math.PI * 22_500 * time),
  );

  const { samples } = await renderFiles(
    [writeWav(source, { sampleRate: 96_000, encoding: 'float64' })],
    CD_FORMAT,
  );

  expect(measurePeak(samples.subarray(1000, -1000))).toBeLessThan(1e-6);
});
