import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { encodeDff, encodeDsf } from '../../dev/encoders/dsd-files';
import { DSD64_RATE, modulateDsd } from '../../dev/encoders/dsd-modulator';
import { encodeWav } from '../../dev/encoders/wav-file';
import {
  DSD_FIXTURE_NAMES,
  getFixturePath,
  LOSSLESS_FIXTURES,
  LOSSY_FIXTURES,
} from '../fixtures/audio/catalog';
import { createSignal, createSweep, getToneSample } from '../fixtures/audio/signals';
import { createVorbisFile } from '../support/audio-files/ogg';
import { createId3Tag } from '../support/audio-files/tags';
import {
  CD_FORMAT,
  measureMaxError,
  measurePeak,
  measureRmsError,
  renderFiles,
  writeTemporaryFile,
  writeWav,
} from './engine-harness';

const readFixture = (fileName: string) => readFileSync(getFixturePath(fileName));

describe('lossless audio', () => {
  test.each(Object.entries(LOSSLESS_FIXTURES))(
    '%s equals its source bit for bit',
    async (fileName, fixture) => {
      const { samples } = await renderFiles([getFixturePath(fileName)]);

      expect(measureMaxError(samples, createSweep(fixture, fixture.bitDepth!))).toBe(0);
    },
  );

  test.each(['int16', 'int24', 'int32', 'float32', 'float64'] as const)(
    '%s WAV keeps its extreme values',
    async (encoding) => {
      const source = [-1, 1 - 2 ** -15, 2 ** -15, 0];

      const { samples } = await renderFiles([writeWav(source, { encoding })]);

      expect([...samples]).toEqual(source);
    },
  );

  test('float WAV keeps samples above full scale', async () => {
    const { samples } = await renderFiles([writeWav([1.5, -2], { encoding: 'float32' })]);

    expect([...samples]).toEqual([1.5, -2]);
  });

  test.each([16, 20, 24])('WAV with %i valid bits in 32-bit words is exact', async (bitDepth) => {
    const source = createSweep({ ...CD_FORMAT, frameCount: 4410 }, bitDepth);
    const plainFile = encodeWav({ ...CD_FORMAT, encoding: 'int32', samples: source });
    // The extension's size, the valid bits, the stereo channel mask, and the PCM format's GUID.
    const extension = Buffer.from(
      `1600${bitDepth.toString(16)}00030000000100000000001000800000aa00389b71`,
      'hex',
    );
    const file = Buffer.concat([plainFile.subarray(0, 36), extension, plainFile.subarray(36)]);
    file.writeUInt32LE(40, 16);
    file.writeUInt16LE(0xfffe, 20);

    const { samples, format } = await renderFiles([writeTemporaryFile('padded.wav', file)]);

    expect(measureMaxError(samples, source)).toBe(0);
    expect(format.source).toMatchObject({ bitDepth, durationMs: 100 });
  });

  test('FLAC with an ID3v1 tag after its last frame plays in full', async () => {
    const file = Buffer.concat([readFixture('sweep-24-bit.flac'), Buffer.from('TAG'.padEnd(128))]);

    expect((await renderFiles([writeTemporaryFile('tagged.flac', file)])).frameCount).toBe(10_007);
  });

  test('FLAC without a total sample count has its true duration', async () => {
    const file = readFixture('sweep-16-bit.flac').fill(0, 22, 26);

    const { format } = await renderFiles([writeTemporaryFile('streamed.flac', file)]);

    expect(format.source.durationMs).toBeCloseTo(132_307 / 44.1, 6);
  });
});

describe('lossy audio', () => {
  test.each(Object.entries(LOSSY_FIXTURES))(
    '%s has the length and timing of its source',
    async (fileName, fixture) => {
      const { samples } = await renderFiles([getFixturePath(fileName)]);

      // A shift of one frame would raise the error to 0.025.
      expect(measureRmsError(samples, createSweep(fixture))).toBeLessThan(0.015);
    },
  );

  test('VBR MP3 without a header has the duration that it plays for', async () => {
    const { format, frameCount } = await renderFiles([getFixturePath('sweep-vbr-headerless.mp3')]);

    expect(format.source.durationMs).toBeCloseTo(frameCount / 44.1, 6);
  });

  test.each(['sweep-vbr-headerless.mp3', 'sweep-cbr.mp3'])(
    '60 concatenated copies of %s play for their reported duration',
    async (fileName) => {
      const path = writeTemporaryFile(
        'long.mp3',
        Buffer.concat(Array(60).fill(readFixture(fileName))),
      );

      const { format, frameCount } = await renderFiles([path]);

      expect(frameCount).toBeGreaterThan(60 * 132_307);
      expect(format.source.durationMs).toBeCloseTo(frameCount / 44.1, 6);
    },
  );

  test('an .mp3 file that holds Layer II plays', async () => {
    const { samples, frameCount } = await renderFiles([getFixturePath('sweep-layer-2.mp3')]);

    expect([frameCount, measurePeak(samples)]).toEqual([11_520, expect.closeTo(0.4, 1)]);
  });

  test('the Opus header gain is applied exactly once', async () => {
    const unchanged = await renderFiles([getFixturePath('sweep.opus')]);

    const attenuated = await renderFiles([getFixturePath('sweep-header-gain.opus')]);

    expect(measurePeak(attenuated.samples) / measurePeak(unchanged.samples)).toBeCloseTo(
      10 ** (-6 / 20),
      4,
    );
  });

  test.each([0, 500, 1024, 1_000_000])(
    'Ogg Vorbis that starts at granule position %i has no end padding',
    async (startGranulePosition) => {
      const frameCount = 100_000;
      const bytes = createVorbisFile({}, 44_100, frameCount, startGranulePosition);

      const { samples } = await renderFiles([writeTemporaryFile('offset.ogg', bytes)]);

      expect(samples.length / 2).toBe(frameCount);
    },
  );

  test('each link of a chained Ogg file plays with its own codebooks', async () => {
    const links = ['sweep-short-vorbis.ogg', 'sweep-vorbis.ogg'];
    const secondLink = await renderFiles([getFixturePath('sweep-vorbis.ogg')]);

    const { samples } = await renderFiles([
      writeTemporaryFile('chained.ogg', Buffer.concat(links.map(readFixture))),
    ]);

    expect(measureMaxError(samples.subarray(-secondLink.samples.length), secondLink.samples)).toBe(
      0,
    );
  });
});

describe('DSD', () => {
  test.each(DSD_FIXTURE_NAMES)('%s converts to the tone at 88.2 kHz', async (fileName) => {
    const { samples } = await renderFiles([getFixturePath(fileName)]);

    const expected = createSignal(
      { sampleRate: 88_200, channelCount: 2, frameCount: 3528 },
      (time, channel) => (channel === 0 ? getToneSample(time) : -getToneSample(time)),
    );
    expect(measureRmsError(samples, expected)).toBeLessThan(0.005);
  });

  test('compressed and uncompressed DST frames decode to the source bits', async () => {
    const uncompressed = await renderFiles([getFixturePath('tone.dff')]);

    const compressed = await renderFiles([getFixturePath('tone-dst.dff')]);

    expect(measureMaxError(compressed.samples, uncompressed.samples)).toBe(0);
  });

  test('DST plays as PCM even when DoP is requested', async () => {
    const { format } = await renderFiles([getFixturePath('tone-dst.dff')], { dsdOutput: 'dop' });

    expect(format).toMatchObject({ isDop: false, outputSampleRate: 88_200 });
  });

  test.each([
    [1, 88_200],
    [2, 176_400],
    [4, 176_400],
    [8, 176_400],
  ])('DSD at %i times the base rate converts to %i Hz', async (multiple, sampleRate) => {
    const dsdRate = DSD64_RATE * multiple;
    const file = encodeDff({
      dsdRate,
      channels: [modulateDsd(getToneSample, dsdRate / 800, dsdRate)],
    });

    const { format, frameCount } = await renderFiles([writeTemporaryFile('tone.dff', file)]);

    expect([format.outputSampleRate, frameCount]).toEqual([sampleRate, sampleRate / 100]);
  });

  test('the padding of the last DSF block does not play', async () => {
    const file = encodeDsf({ channels: [new Uint8Array(5000).fill(0x69)] });

    const { samples } = await renderFiles([writeTemporaryFile('silence.dsf', file)]);

    expect(measureMaxError(samples, new Float64Array(1250))).toBeLessThan(1e-4);
  });

  test('DFF with an overstated outer chunk size plays in full', async () => {
    const file = readFixture('tone.dff').fill(0x7f, 8, 10);

    expect((await renderFiles([writeTemporaryFile('overstated.dff', file)])).frameCount).toBe(3528);
  });
});

describe('format detection', () => {
  test.each([
    ['sweep-24-bit.flac', 'flac', 'flac'],
    ['sweep.opus', 'ogg', 'opus'],
    ['sweep-flac.ogg', 'ogg', 'flac'],
    ['sweep-vbr.mp3', 'mp3', 'mp3'],
    ['sweep-24-bit-alac.m4a', 'm4a', 'alac'],
    ['tone.dsf', 'dsf', 'dsd'],
  ])('%s is recognized under a wrong extension', async (fileName, container, codec) => {
    const { format } = await renderFiles([writeTemporaryFile('song.wav', readFixture(fileName))]);

    expect(format.source).toMatchObject({ container, codec });
  });

  test.each(['sweep-24-bit.flac', 'sweep-rf64.wav', 'sweep.opus', 'sweep-24-bit-alac.m4a'])(
    '%s plays with an ID3 tag in front',
    async (fileName) => {
      const original = await renderFiles([getFixturePath(fileName)]);
      const file = Buffer.concat([createId3Tag({ title: 'Prefix' }), readFixture(fileName)]);

      const tagged = await renderFiles([writeTemporaryFile(fileName, file)]);

      expect(measureMaxError(tagged.samples, original.samples)).toBe(0);
    },
  );

  test('a path with URL characters and emoji opens', async () => {
    const path = writeTemporaryFile('concat:a#1 100%?"🎵.FLAC', readFixture('sweep-24-bit.flac'));

    expect((await renderFiles([path])).frameCount).toBe(10_007);
  });
});
