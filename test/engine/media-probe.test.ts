import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { encodeDff } from '../../dev/encoders/dsd-files';
import { encodeBigEndian, encodeLittleEndian } from '../../dev/encoders/integers';
import { createHostMediaProbe } from '../../dev/engine/host-media-probe';
import { getFixturePath, LOSSLESS_FIXTURES, LOSSY_FIXTURES } from '../fixtures/audio/catalog';
import { type AudioFileOptions, createAudioFile, createPicture } from '../support/audio-files';
import { concatBytes } from '../support/audio-files/bytes';
import { createTemporaryDirectory } from '../support/cleanup';
import { writeTemporaryFile } from './engine-harness';

const FORMATS = ['flac', 'wav', 'm4a', 'mp3', 'opus', 'ogg', 'oggFlac', 'dsf', 'dff'];
const MEBIBYTE = 2 ** 20;

const mediaProbe = createHostMediaProbe();

function writeAudio(format: string, options: AudioFileOptions = {}): string {
  return writeTemporaryFile('audio', createAudioFile(format, { durationMs: 100, ...options }));
}

async function extractPicture(path: string): Promise<Buffer | null> {
  const outputDirectory = createTemporaryDirectory();
  const fileName = await mediaProbe.extractArtwork(path, outputDirectory);
  return fileName === null ? null : readFileSync(join(outputDirectory, fileName));
}

describe('probeFile', () => {
  test.each(Object.entries({ ...LOSSLESS_FIXTURES, ...LOSSY_FIXTURES }))(
    'measures %s',
    async (fileName, fixture) => {
      const { codec, sampleRate, bitDepth, channelCount, frameCount } = fixture;

      expect(await mediaProbe.probeFile(getFixturePath(fileName))).toMatchObject({
        properties: {
          codec,
          sampleRate,
          bitDepth,
          channelCount,
          durationMs: expect.closeTo((frameCount * 1000) / sampleRate, 6),
        },
      });
    },
  );

  test.each([
    ['tone.dsf', 'dsd'],
    ['tone.dff', 'dsd'],
    ['tone-dst.dff', 'dst'],
  ])('measures %s at its 1-bit rate', async (fileName, codec) => {
    expect(await mediaProbe.probeFile(getFixturePath(fileName))).toMatchObject({
      properties: { codec, sampleRate: 2_822_400, bitDepth: 1, channelCount: 2, durationMs: 40 },
    });
  });

  test.each(FORMATS)('reads the tags of %s', async (format) => {
    const result = await mediaProbe.probeFile(writeAudio(format, { title: 'Été 🎵' }));

    expect(result).toMatchObject({
      tags: expect.arrayContaining([{ key: expect.stringMatching(/^title$/i), value: 'Été 🎵' }]),
    });
  });

  test('reads the tags of a DFF file whose outer chunk size is overstated', async () => {
    const file = readFileSync(getFixturePath('tone.dff')).fill(0x7f, 8, 10);

    expect(await mediaProbe.probeFile(writeTemporaryFile('overstated.dff', file))).toMatchObject({
      tags: expect.arrayContaining([{ key: 'title', value: 'Tone' }]),
    });
  });

  test('reads the title in the DIIN chunk of a DFF file without an ID3 tag', async () => {
    const createChunk = (id: string, body: Buffer) =>
      concatBytes(id, encodeBigEndian(body.length, 8), body);
    const information = createChunk('DIIN', createChunk('DITI', concatBytes([0, 0, 0, 4], 'Aria')));
    const file = concatBytes(encodeDff({ channels: [new Uint8Array(100)] }), information);

    expect(await mediaProbe.probeFile(writeTemporaryFile('master.dff', file))).toMatchObject({
      tags: [{ key: 'title', value: 'Aria' }],
    });
  });

  test('returns the cause for an unreadable file', async () => {
    expect(await mediaProbe.probeFile(getFixturePath('encrypted.m4a'))).toMatchObject({
      isReadable: false,
      error: { code: 'drmProtected' },
    });
  });
});

describe('extractArtwork', () => {
  test.each(FORMATS)('prefers the front cover of %s', async (format) => {
    const picture = createPicture('front');

    expect(
      await extractPicture(writeAudio(format, { picture, backPicture: createPicture('back') })),
    ).toEqual(picture);
  });

  test.each(['mp3', 'flac', 'dsf', 'dff'])(
    'ignores a misspelled media type in %s',
    async (format) => {
      const picture = createPicture('front');
      const file = createAudioFile(format, { picture });
      file.write('Image/P-G', file.indexOf('image/png'));

      expect(await extractPicture(writeTemporaryFile('audio', file))).toEqual(picture);
    },
  );

  test.each(['flac', 'ogg', 'opus'])('reads the legacy COVERART comment of %s', async (format) => {
    const picture = createPicture('legacy');

    expect(
      await extractPicture(
        writeAudio(format, { customTags: { COVERART: picture.toString('base64') } }),
      ),
    ).toEqual(picture);
  });

  test('reads the cover in the APEv2 tag of an MP3 file', async () => {
    const picture = createPicture('ape');
    const value = concatBytes('cover.png\0', picture);
    const item = concatBytes(
      encodeLittleEndian(value.length, 4),
      [2, 0, 0, 0],
      'Cover Art (Front)\0',
      value,
    );
    const footer = concatBytes(
      'APETAGEX',
      ...[2000, item.length + 32, 1, 0, 0, 0].map((field) => encodeLittleEndian(field, 4)),
    );

    expect(
      await extractPicture(
        writeTemporaryFile('audio', concatBytes(createAudioFile('mp3'), item, footer)),
      ),
    ).toEqual(picture);
  });

  test('falls back to another picture type', async () => {
    const backPicture = createPicture('back');

    expect(await extractPicture(writeAudio('mp3', { backPicture }))).toEqual(backPicture);
  });

  test.each(FORMATS)('returns null for %s without a picture', async (format) => {
    expect(await extractPicture(writeAudio(format))).toBeNull();
  });

  // A FLAC metadata block holds at most 16 MiB.
  test.each(FORMATS)('extracts a very large picture from %s', async (format) => {
    const picture = createPicture('large', (/flac/i.test(format) ? 15 : 20) * MEBIBYTE);

    expect((await extractPicture(writeAudio(format, { picture })))?.equals(picture)).toBe(true);
  });

  test('ignores a picture over 32 MiB', async () => {
    expect(
      await extractPicture(writeAudio('mp3', { picture: createPicture('huge', 32 * MEBIBYTE) })),
    ).toBeNull();
  });

  test('ignores embedded bytes that are no image', async () => {
    expect(
      await extractPicture(writeAudio('flac', { picture: Buffer.from('no image') })),
    ).toBeNull();
  });

  test('writes one file for the same picture in many tracks and in an image file', async () => {
    const picture = createPicture('shared');
    const paths = [
      ...FORMATS.map((format) => writeAudio(format, { picture })),
      writeTemporaryFile('cover.png', picture),
    ];
    const outputDirectory = join(createTemporaryDirectory(), 'artwork');

    const fileNames = await Promise.all(
      paths.map((path) => mediaProbe.extractArtwork(path, outputDirectory)),
    );

    expect(readdirSync(outputDirectory)).toEqual([...new Set(fileNames)]);
    expect(fileNames[0]).toMatch(/^[0-9a-f]{32}\.png$/);
  });

  test('rejects if it cannot write the picture', async () => {
    const blockedDirectory = writeTemporaryFile('file', '');

    await expect(
      mediaProbe.extractArtwork(getFixturePath('tone.dsf'), blockedDirectory),
    ).rejects.toThrow('Cannot write artwork');
  });
});

describe('computeFileDigest', () => {
  const computeDigest = (content: Buffer) =>
    mediaProbe.computeFileDigest(writeTemporaryFile('file', content));

  test('is equal for equal content', async () => {
    expect(await computeDigest(Buffer.alloc(MEBIBYTE, 1))).toBe(
      await computeDigest(Buffer.alloc(MEBIBYTE, 1)),
    );
  });

  test('differs when only the last byte differs', async () => {
    expect(await computeDigest(Buffer.alloc(MEBIBYTE).fill(1, MEBIBYTE - 1))).not.toBe(
      await computeDigest(Buffer.alloc(MEBIBYTE)),
    );
  });

  test('rejects for a missing file', async () => {
    await expect(
      mediaProbe.computeFileDigest(join(createTemporaryDirectory(), 'missing')),
    ).rejects.toMatchObject({ code: 'fileNotFound' });
  });
});
