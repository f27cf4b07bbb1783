import { createTranslator } from '@/i18n';
import { describeSignalPath } from './signal-path';

const OUTPUT = { isDop: false, outputChannelCount: 2 };
const FLAC = {
  ...OUTPUT,
  source: { container: 'flac', codec: 'flac', sampleRate: 96_000, bitDepth: 24, channelCount: 2 },
  decodedSampleRate: 96_000,
  outputSampleRate: 96_000,
};
const DSD = {
  ...OUTPUT,
  source: { container: 'dsf', codec: 'dsd', sampleRate: 2_822_400, bitDepth: 1, channelCount: 2 },
  decodedSampleRate: 88_200,
  outputSampleRate: 88_200,
};
const DAC = { name: 'USB DAC', kind: 'usb', sampleRate: null, isBitPerfect: false };
const ALBUM_GAIN = { source: 'album', linearGain: 10 ** (-3.2 / 20) };

function describePath(overrides, language = 'en') {
  const defaults = {
    format: FLAC,
    dsdDecision: null,
    replayGain: { source: 'off', linearGain: 1 },
    equalizerSummary: null,
    route: DAC,
  };
  const { stages, verdict } = describeSignalPath(
    { ...defaults, ...overrides },
    createTranslator(language),
  );
  const details = stages.map(({ type, detail }) => [type, detail.replaceAll('\u00a0', ' ')]);
  return { verdict, ...Object.fromEntries(details) };
}

test('lists each stage of a converted DSD file', () => {
  expect(
    describePath({
      format: DSD,
      dsdDecision: 'notConfirmed',
      replayGain: ALBUM_GAIN,
      equalizerSummary: 'Open-back',
    }),
  ).toEqual({
    verdict: 'converted',
    file: 'DSF · DSD64 · 2.8224 MHz · stereo',
    dsd: '88.2 kHz · DoP isn’t set up for this DAC',
    replayGain: 'Album · −3.2 dB',
    equalizer: 'Open-back',
    output: '88.2 kHz · not resampled by Clarino',
  });
});

test('DoP bypasses ReplayGain and the equalizer', () => {
  const format = { ...DSD, isDop: true };

  expect(describePath({ format, replayGain: ALBUM_GAIN, equalizerSummary: 'Warm' })).toMatchObject({
    verdict: 'unaltered',
    replayGain: 'Bypassed by DoP',
    equalizer: 'Bypassed by DoP',
  });
});

test('states that the output refused a DoP request', () => {
  expect(describePath({ format: DSD, dsdDecision: 'dop' }).dsd).toMatch(/refused DoP/);
});

test.each([
  ['unaltered', 'the platform confirms nothing', {}],
  ['bitPerfect', 'the platform confirms it', { route: { ...DAC, isBitPerfect: true } }],
  [
    'processed',
    'a gain applies',
    { route: { ...DAC, isBitPerfect: true }, replayGain: ALBUM_GAIN },
  ],
  ['converted', 'Bluetooth compresses it', { route: { ...DAC, kind: 'bluetooth' } }],
  ['converted', 'the hardware runs at another rate', { route: { ...DAC, sampleRate: 48_000 } }],
])('the verdict is %s when %s', (expectedVerdict, _condition, overrides) => {
  expect(describePath(overrides).verdict).toBe(expectedVerdict);
});

test('shows the engine’s resampling and downmix', () => {
  const format = { ...FLAC, source: { ...FLAC.source, channelCount: 6 }, outputSampleRate: 48_000 };

  expect(describePath({ format })).toMatchObject({
    channelMix: '6 channels → stereo',
    resampling: '96 kHz → 48 kHz',
  });
});

test('uses decimal commas in French', () => {
  expect(describePath({ format: DSD }, 'fr').file).toBe('DSF · DSD64 · 2,8224 MHz · stéréo');
});
