import { createAudioFile, createPicture } from '../../../test/support/audio-files';
import { concatBytes } from '../../../test/support/audio-files/bytes';
import { interpretTags } from './interpret-tags';
import { parseTags } from './parse-tags';

async function parseBytes(bytes) {
  const readLengths = [];
  const readBytes = async (_path, offset, length) => {
    readLengths.push(length);
    return bytes.subarray(offset, offset + length);
  };
  return { tagSets: await parseTags({ readBytes }, 'file', bytes.length), readLengths };
}

afterEach(() => vi.restoreAllMocks());

// These fail if patches/music-metadata is not applied.
test.each([
  ['opus', 'a picture', { picture: createPicture(1, 5000) }],
  ['ogg', 'a picture', { picture: createPicture(1, 500_000) }],
  ['flac', 'a large text', { customTags: { LOG: 'x'.repeat(500_000) } }],
  ['mp3', 'a large text', { customTags: { LOG: 'x'.repeat(500_000) } }],
  ['m4a', 'a large text', { customTags: { LOG: 'x'.repeat(500_000) } }],
])('in %s, %s is never decoded', async (format, _description, options) => {
  // Node decodes the source of a parser when it is first loaded.
  await parseBytes(createAudioFile(format));
  const decode = vi.spyOn(TextDecoder.prototype, 'decode');

  const { tagSets } = await parseBytes(createAudioFile(format, { title: 'Title', ...options }));

  expect(
    tagSets
      .flat()
      .map((tag) => tag.value)
      .filter(Boolean),
  ).toEqual(['Title']);
  expect(Math.max(...decode.mock.calls.map(([bytes]) => bytes.length))).toBeLessThan(1000);
});

test.each(['wav', 'dsf', 'dff'])('reads only the ends of a large %s file', async (format) => {
  const bytes = createAudioFile(format, { title: 'Title', durationMs: 20_000 });

  const { tagSets, readLengths } = await parseBytes(bytes);

  expect(tagSets).toEqual([[{ key: 'TIT2', value: 'Title' }]]);
  expect(readLengths.reduce((sum, length) => sum + length)).toBeLessThan(200_000);
});

describe('RVA2', () => {
  // Master volume: -6.5 dB with a 16-bit peak of 0.5, and +2 dB without a peak.
  const trackFrame = concatBytes('track\0', [1, 0xf3, 0x00, 16, 0x40, 0x00]);
  const albumFrame = concatBytes('album\0', [1, 0x04, 0x00, 16, 0, 0]);

  async function readTags(options) {
    return interpretTags((await parseBytes(createAudioFile('mp3', options))).tagSets);
  }

  test('supplies the track and album ReplayGain', async () => {
    expect(await readTags({ rva2Frames: [trackFrame, albumFrame] })).toMatchObject({
      rgTrackGainDb: -6.5,
      rgTrackPeak: 0.5,
      rgAlbumGainDb: 2,
      rgAlbumPeak: null,
    });
  });

  test('has a lower priority than a ReplayGain text frame', async () => {
    const customTags = { REPLAYGAIN_TRACK_GAIN: '-3 dB' };

    expect((await readTags({ rva2Frames: [trackFrame], customTags })).rgTrackGainDb).toBe(-3);
  });

  test('uses only the master volume channel', async () => {
    const frame = concatBytes('track\0', [2, 0x10, 0x00, 8, 0x7f], [1, 0xfe, 0x00, 0]);

    expect((await readTags({ rva2Frames: [frame] })).rgTrackGainDb).toBe(-1);
  });

  test('is ignored if truncated', async () => {
    const tags = await readTags({ title: 'Title', rva2Frames: [trackFrame.subarray(0, -1)] });

    expect(tags).toMatchObject({ title: 'Title', rgTrackGainDb: null });
  });
});
