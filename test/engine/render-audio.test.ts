import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { PROJECT_DIRECTORY } from '../../dev/engine/engine-paths';
import { parseRenderOptions } from '../../dev/tools/render-audio-options';
import { getFixturePath, LOSSLESS_FIXTURES } from '../fixtures/audio/catalog';
import { createSweep } from '../fixtures/audio/signals';
import { createId3Tag } from '../support/audio-files/tags';
import { createTemporaryDirectory } from '../support/cleanup';
import { measureMaxError, measurePeak, writeTemporaryFile } from './engine-harness';

function runRenderAudio(...commandArguments: string[]) {
  const outputPath = join(createTemporaryDirectory(), 'output.raw');
  const npmArguments = [
    'run',
    '--silent',
    'render-audio',
    '--',
    '--output-path',
    outputPath,
    ...commandArguments,
  ];
  const result = spawnSync('npm', npmArguments, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' });
  return { ...result, readOutput: () => Uint8Array.from(readFileSync(outputPath)).buffer };
}

test('writes left-justified integers from the exact start position', () => {
  const { stdout, readOutput } = runRenderAudio(
    '--start-ms',
    '50',
    getFixturePath('sweep-32-bit.flac'),
  );

  const expected = createSweep(LOSSLESS_FIXTURES['sweep-32-bit.flac'], 32).subarray(2 * 9600);
  expect(
    measureMaxError(
      new Int32Array(readOutput()),
      expected.map((sample) => sample * 2 ** 31),
    ),
  ).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    sampleRate: 192_000,
    channelCount: 2,
    frameCount: 407,
    formatBadge: 'FLAC 32/192',
  });
});

test("renders a mixed queue in the first file's format", () => {
  const { stdout } = runRenderAudio(getFixturePath('tone.dsf'), getFixturePath('sweep-8-bit.wav'));

  expect(JSON.parse(stdout)).toEqual({
    sampleRate: 88_200,
    channelCount: 2,
    frameCount: 3528 + 2 * 10_007,
    formatBadge: 'DSD64 → PCM 88.2',
  });
});

test('applies ReplayGain and the equalizer', () => {
  const tag = createId3Tag({ customTags: { REPLAYGAIN_TRACK_GAIN: '-6.02 dB' } });
  const path = writeTemporaryFile(
    'tagged.mp3',
    Buffer.concat([tag, readFileSync(getFixturePath('sweep-vbr.mp3'))]),
  );
  const equalizerPath = writeTemporaryFile(
    'curve.txt',
    'Preamp: -6.02 dB\nFilter 1: ON PK Fc 15000 Hz Gain 1 dB Q 5',
  );

  const { readOutput } = runRenderAudio(
    '--sample-format',
    'f64le',
    '--replay-gain',
    'track',
    '--equalizer-path',
    equalizerPath,
    path,
  );

  expect(measurePeak(new Float64Array(readOutput()))).toBeCloseTo(0.4 / 4, 2);
});

test('fails with the cause on stderr', () => {
  const { status, stdout, stderr } = runRenderAudio(
    getFixturePath('tone.dsf'),
    getFixturePath('encrypted.m4a'),
  );

  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toContain('encrypted.m4a: drmProtected');
});

test.each([
  ['--sample-format', 's16le'],
  ['--sample-rate', '44.1'],
  ['--channel-count', '9'],
  ['--start-ms', 'soon'],
])('refuses %s %s', (name, value) => {
  expect(() =>
    parseRenderOptions([name, value, '--output-path', 'output.raw', 'song.flac']),
  ).toThrow(`Invalid ${name} ${value}`);
});

test('refuses to overwrite an input file', () => {
  const path = writeTemporaryFile('song.flac', 'audio');

  expect(() => parseRenderOptions(['--output-path', path, path])).toThrow(
    'it is also an input file',
  );
});
