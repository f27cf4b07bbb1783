import { formatFileBadge, formatResolutionBadge, formatSignalBadge } from './format-badge';

test.each([
  ['flac', 96_000, 24, null, 'FLAC 24/96', '24/96'],
  ['alac', 44_100, 16, null, 'ALAC 16/44.1', null],
  ['pcm', 44_100, 24, null, 'WAV 24/44.1', '24/44.1'],
  ['mp3', 44_100, null, null, 'MP3 44.1', null],
  ['dsd', 5_644_800, 1, 5_644_800, 'DSD128', 'DSD128'],
  ['dsd', 3_072_000, 1, 3_072_000, 'DSD64', 'DSD64'],
  [null, 0, null, null, null, null],
])(
  'a %s file at %d Hz and %s bits has its badges',
  (codec, sampleRate, bitDepth, dsdRate, expectedFileBadge, expectedResolutionBadge) => {
    const file = { codec, sampleRate, bitDepth, dsdRate };

    expect(formatFileBadge(file)).toBe(expectedFileBadge);
    expect(formatResolutionBadge(file)).toBe(expectedResolutionBadge);
  },
);

test.each([
  ['DSD64 → PCM 88.2', { isDop: false, decodedSampleRate: 88_200 }],
  ['DSD64 DoP', { isDop: true, decodedSampleRate: 176_400 }],
])('the signal badge reads %s', (expected, format) => {
  const source = { codec: 'dsd', sampleRate: 2_822_400, bitDepth: 1 };

  expect(formatSignalBadge({ ...format, source })).toBe(expected);
});
