import { createHash } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { encodeDff, encodeDsf } from '../../dev/encoders/dsd-files';
import { DSD64_RATE, modulateDsd } from '../../dev/encoders/dsd-modulator';
import { extractChannel, measureTone } from '../../dev/measurement/spectrum';
import { measurePeak, renderFiles, writeTemporaryFile } from './engine-harness';

const ENCODERS = { dsf: encodeDsf, dff: encodeDff };

/** More than two DSF blocks, and not a whole number of them. */
const createNoiseBytes = (seed: string) =>
  createHash('shake128', { outputLength: 9002 }).update(seed).digest();

/** Splits 24-bit DoP samples into their marker bytes and their DSD bytes. */
function unpackDop(samples: Float64Array) {
  const words = Array.from(samples, (sample) => sample * 2 ** 23);
  return {
    markers: words.map((word) => (word >> 16) & 0xff),
    bytes: Buffer.from(words.flatMap((word) => [(word >> 8) & 0xff, word & 0xff])),
  };
}

describe.each(['dsf', 'dff'] as const)('DoP from %s', (extension) => {
  async function renderDop(channels: Buffer[], dsdRate = DSD64_RATE) {
    const path = writeTemporaryFile(
      `noise.${extension}`,
      ENCODERS[extension]({ channels, dsdRate }),
    );
    const { format, samples } = await renderFiles([path], { dsdOutput: 'dop' });
    return {
      format,
      unpacked: channels.map((_, index) =>
        unpackDop(extractChannel(samples, index, channels.length)),
      ),
    };
  }

  test.each([
    [DSD64_RATE, 176_400],
    [2 * DSD64_RATE, 352_800],
    [4 * DSD64_RATE, 705_600],
  ])('at %i Hz unpacks to the source bits from a %i Hz carrier', async (dsdRate, carrierRate) => {
    const channels = [createNoiseBytes('left'), createNoiseBytes('right')];
    const { format, unpacked } = await renderDop(channels, dsdRate);
    expect(format.outputSampleRate).toBe(carrierRate);
    expect(unpacked.map(({ bytes }) => bytes.toString('hex'))).toEqual(
      channels.map((bytes) => bytes.toString('hex')),
    );
  });

  test('has alternating markers, the same in both channels', async () => {
    const { unpacked } = await renderDop([createNoiseBytes('left'), createNoiseBytes('right')]);
    const expectedMarkers = Array.from({ length: 4501 }, (_, index) =>
      index % 2 === 0 ? 0x05 : 0xfa,
    );
    expect(unpacked.map(({ markers }) => markers)).toEqual([expectedMarkers, expectedMarkers]);
  });
});

describe('conversion to PCM', () => {
  async function renderPcm(channel: Uint8Array, dsdRate = DSD64_RATE) {
    return renderFiles([
      writeTemporaryFile('audio.dsf', encodeDsf({ channels: [channel], dsdRate })),
    ]);
  }

  // The test modulator's own noise sets these limits.
  test.each([
    [DSD64_RATE, -100],
    [2 * DSD64_RATE, -133],
  ])(
    'of half modulation at %i Hz is a -6 dBFS tone with THD+N below %i dB',
    async (dsdRate, maxThdNoiseDb) => {
      const tone = modulateDsd(
        (timeSeconds) => 0.5 * Math.sin(2000 * Math.PI * timeSeconds),
        dsdRate / 25,
        dsdRate,
      );
      const { format, samples } = await renderPcm(tone, dsdRate);
      const { levelDb, thdNoiseDb } = measureTone(samples, format.outputSampleRate, 1000);
      expect(levelDb).toBeCloseTo(-6.02, 2);
      expect(thdNoiseDb).toBeLessThan(maxThdNoiseDb);
    },
  );

  test('of an excerpt of modulator noise has no transient at either end', async () => {
    const excerpt = modulateDsd(() => 0.0001, 9000).subarray(1001);
    const { samples } = await renderPcm(excerpt);
    expect(measurePeak(samples)).toBe(measurePeak(samples.subarray(11, -10)));
  });
});
