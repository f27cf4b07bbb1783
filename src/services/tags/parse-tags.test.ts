import { createAudioFile, createPicture } from '../../../test/support/audio-files';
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
