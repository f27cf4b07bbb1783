import { readFileSync, truncateSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { encodeDsf } from '../../dev/encoders/dsd-files';
import {
  DSD_FIXTURE_NAMES,
  getFixturePath,
  LOSSLESS_FIXTURES,
  LOSSY_FIXTURES,
} from '../fixtures/audio/catalog';
import { createTemporaryDirectory } from '../support/cleanup';
import {
  createRequest,
  createTestEngine,
  measureMaxError,
  measurePeak,
  renderFiles,
  startPlayback,
  writeConstantWav,
  writeTemporaryFile,
  writeWav,
} from './engine-harness';

const ALL_FIXTURE_NAMES = [
  ...Object.keys({ ...LOSSLESS_FIXTURES, ...LOSSY_FIXTURES }),
  ...DSD_FIXTURE_NAMES,
];

const readFixture = (fileName: string) => readFileSync(getFixturePath(fileName));

/** Returns seeded integers below a limit. */
function createRandomIntegers(seed: number) {
  let state = seed;
  return (limit: number) => (state = (state * 48_271) % 2_147_483_647) % limit;
}

function writeFairPlayFile(): string {
  const file = readFixture('sweep-edit-list.m4a');
  file.write('drms', file.lastIndexOf('mp4a'));
  return writeTemporaryFile('purchased.m4a', file);
}

describe('a file that cannot play names the cause', () => {
  test.each([
    ['a missing file', 'fileNotFound', () => `${createTemporaryDirectory()}/missing.flac`],
    ['a directory', 'readFailed', createTemporaryDirectory],
    ['an empty file', 'unsupportedFormat', () => writeTemporaryFile('empty.mp3', '')],
    [
      'text',
      'unsupportedFormat',
      () => writeTemporaryFile('text.flac', 'Not audio. '.repeat(1000)),
    ],
    ['AC-3 in M4A', 'unsupportedCodec', () => getFixturePath('unsupported-ac3.m4a')],
    ['ADPCM in WAV', 'unsupportedCodec', () => getFixturePath('unsupported-adpcm.wav')],
    ['Common Encryption', 'drmProtected', () => getFixturePath('encrypted.m4a')],
    ['FairPlay', 'drmProtected', writeFairPlayFile],
    [
      'a FLAC header alone',
      'damagedFile',
      () => writeTemporaryFile('cut.flac', readFixture('sweep-16-bit.flac').subarray(0, 60)),
    ],
    [
      'M4A without its index',
      'damagedFile',
      () => writeTemporaryFile('cut.m4a', readFixture('sweep-edit-list.m4a').subarray(0, 9000)),
    ],
    ['nine channels', 'unsupportedFormat', () => writeWav(Array(9).fill(0), { channelCount: 9 })],
  ])('%s: %s', async (_, code, createPath) => {
    const { events } = await startPlayback(createPath());

    expect(events).toMatchObject([{ type: 'failed', loadId: 1, error: { code } }]);
  });

  test('the message has the parameter and its value', async () => {
    const file = encodeDsf({ channels: Array(9).fill(new Uint8Array(8)) });

    const { events } = await startPlayback(writeTemporaryFile('wide.dsf', file));

    expect(events).toMatchObject([
      { error: { message: 'Unsupported DSD channelCount=9; expected 1 to 6' } },
    ]);
  });
});

test('the current track plays to its end when the next one fails', async () => {
  const { audioEngine, output, listStateEvents } = await startPlayback(writeConstantWav(0.5, 1000));

  audioEngine.setNextTrack(createRequest(2, getFixturePath('encrypted.m4a')));

  expect((await output.pullUntilSilent()).frameCount).toBe(1000);
  expect(listStateEvents()).toEqual(['loaded 1', 'failed 2', 'ended 1']);
});

test('a file that becomes unreadable fails after its decoded part has played', async () => {
  const path = writeTemporaryFile(
    'long.dsf',
    encodeDsf({ channels: [new Uint8Array(1_500_000).fill(0x69)] }),
  );
  const { output, events } = await startPlayback(path);

  truncateSync(path, 1000);

  expect((await output.pullUntilSilent()).frameCount).toBeGreaterThan(88_200);
  expect(events.at(-1)).toMatchObject({ type: 'failed', loadId: 1, error: { code: 'readFailed' } });
});

test.each([
  'sweep-16-bit.flac',
  'sweep-flac.ogg',
  'sweep-rf64.wav',
  'sweep-vbr.mp3',
  'sweep.opus',
  'sweep-vorbis.ogg',
  'tone.dsf',
  'tone.dff',
  'tone-dst.dff',
])('the intact part of a truncated %s plays', async (fileName) => {
  const intact = await renderFiles([getFixturePath(fileName)]);
  const file = readFixture(fileName);

  const { samples } = await renderFiles([
    writeTemporaryFile(fileName, file.subarray(0, file.length * 0.8)),
  ]);

  // The DSD filter's last frames depend on the samples that were cut.
  const comparedSampleCount = samples.length - 100;
  expect(samples.length).toBeGreaterThan(intact.samples.length * 0.4);
  expect(
    measureMaxError(
      samples.subarray(0, comparedSampleCount),
      intact.samples.subarray(0, comparedSampleCount),
    ),
  ).toBe(0);
});

test.each([
  'sweep-16-bit.flac',
  'sweep-flac.ogg',
  'sweep-16-bit-alac.m4a',
  'sweep-cbr.mp3',
  'sweep-edit-list.m4a',
  'sweep.opus',
  'sweep-vorbis.ogg',
])('%s plays on after damaged bytes, without a burst of noise', async (fileName) => {
  const intact = await renderFiles([getFixturePath(fileName)]);
  const file = readFixture(fileName);
  const getRandomInteger = createRandomIntegers(7);
  for (let index = 0; index < 200; index++)
    file[Math.floor(file.length / 2) + index] = getRandomInteger(256);

  const { samples } = await renderFiles([writeTemporaryFile(fileName, file)]);

  // Ogg loses the whole damaged page, which is up to 42% of these files.
  expect(samples.length).toBeGreaterThan(0.55 * intact.samples.length);
  expect(measurePeak(samples)).toBeLessThan(1.5 * measurePeak(intact.samples));
});

test('a damaged DST frame plays as silence', async () => {
  const path = writeTemporaryFile(
    'damaged.dff',
    readFixture('tone-dst.dff').fill(0xff, 2000, 5000),
  );

  const { samples, frameCount } = await renderFiles([path]);

  expect(frameCount).toBe(3528);
  expect(measurePeak(samples)).toBeLessThan(0.6);
});

test('NaN and infinity in a float WAV play as silence', async () => {
  const { samples } = await renderFiles([writeWav([NaN, Infinity], { encoding: 'float32' })]);

  expect([...samples]).toEqual([0, 0]);
});

test.each(ALL_FIXTURE_NAMES)(
  'seeded truncations and mutations of %s end or fail, with finite samples',
  async (fileName) => {
    const { audioEngine, output, events } = createTestEngine({ sampleRate: 44_100 });
    const getRandomInteger = createRandomIntegers(fileName.length);

    for (let loadId = 0; loadId < 12; loadId++) {
      const file = readFixture(fileName);
      // Odd rounds damage the header, where most of the parsing is.
      const damagedSize = loadId % 2 === 1 ? 200 : file.length;
      for (let count = 0; count < 4; count++)
        file[getRandomInteger(damagedSize)] = getRandomInteger(256);
      const size = loadId % 3 === 0 ? getRandomInteger(file.length) : file.length;

      audioEngine.loadTrack(
        createRequest(loadId, writeTemporaryFile(fileName, file.subarray(0, size))),
        getRandomInteger(2) * 2000,
      );
      audioEngine.play();
      const { samples } = await output.pullUntilSilent();

      expect(events.at(-1)).toMatchObject({ loadId, type: expect.stringMatching(/ended|failed/) });
      expect(samples.every(Number.isFinite)).toBe(true);
    }
  },
);
