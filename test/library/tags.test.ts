import { readFileSync, writeFileSync } from 'node:fs';
import { TRACK_FORMATS } from '@/database/schema/tracks';
import { MAX_TAG_LENGTH } from '@/services/library/limits';
import { createAudioFile, createPicture, writeFileWithParents } from '../support/audio-files';
import { createLibraryApp } from '../support/library-app';

async function scanFile(name, options) {
  const app = await createLibraryApp({ [name]: options });
  const [track] = await app.listTracks();
  return track;
}

async function scanBytes(name, bytes) {
  const app = await createLibraryApp();
  writeFileWithParents(app.getPath(name), bytes);
  await app.scan.scanLibrary();
  const [track] = await app.listTracks();
  return track;
}

async function listArtistNames(app) {
  return (await app.library.listArtists()).map((artist) => artist.name);
}

test.each(TRACK_FORMATS)('reads the tags and the duration of a .%s file', async (format) => {
  const tags = {
    title: 'Après la pluie',
    artist: 'Élodie Vasseur',
    albumArtist: '坂本 Quartet',
    album: 'Les Marées',
    trackNo: 7,
    discNo: 2,
    year: 1999,
    genre: 'Jazz',
  };

  const track = await scanFile(`song.${format}`, { ...tags, durationMs: 2000 });

  expect(track).toMatchObject({ ...tags, format, relativePath: `song.${format}` });
  expect(Math.abs(track.durationMs - 2000)).toBeLessThan(100);
});

test.each(['AC/DC', 'Earth, Wind & Fire'])(
  'keeps the ID3v2.3 artist "%s" whole',
  async (artist) => {
    const app = await createLibraryApp({ 'song.mp3': { artist, id3Version: 3 } });

    expect(await listArtistNames(app)).toEqual([artist]);
  },
);

test.each(['flac', 'mp3', 'm4a'])('lists a .%s track under each of its artists', async (format) => {
  const app = await createLibraryApp({
    [`song.${format}`]: { title: 'Duet', artist: ['Ella', 'Louis'] },
  });

  const artists = await app.library.listArtists();
  const trackLists = await Promise.all(
    artists.map(({ id }) => app.library.listTracks({ type: 'artist', id })),
  );

  expect(artists.map((artist) => artist.name)).toEqual(['Ella', 'Louis']);
  expect(trackLists).toMatchObject([[{ artist: 'Ella, Louis' }], [{ artist: 'Ella, Louis' }]]);
});

test('takes the individual artists of a joint credit from ARTISTS', async () => {
  const app = await createLibraryApp({
    'song.flac': { artist: 'Ella feat. Louis', customTags: { ARTISTS: ['Ella', 'Louis'] } },
  });

  expect(await listArtistNames(app)).toEqual(['Ella', 'Louis']);
});

test('takes the first of several ID3v2.3 titles that a NUL separates', async () => {
  const track = await scanFile('song.mp3', { id3Version: 3, title: ['First', 'Second'] });

  expect(track.title).toBe('First');
});

test('merges spellings of one artist under the most frequent', async () => {
  const app = await createLibraryApp({
    'a.flac': { artist: 'Björk' },
    'b.flac': { artist: 'BJORK' },
    'c.flac': { artist: 'Björk' },
    'd.flac': { artist: 'Bjo\u0308rk' },
  });

  expect(await app.library.listArtists()).toMatchObject([{ name: 'Björk', trackCount: 4 }]);
});

test.each([
  ['flac', 'REPLAYGAIN_TRACK_GAIN', '-6.5', -6.5],
  ['flac', 'REPLAYGAIN_TRACK_GAIN', '+2.25 dB', 2.25],
  ['ogg', 'ReplayGain_Track_Gain', '-3,5 dB', -3.5],
  ['mp3', 'replaygain_track_gain', '0.00 dB', 0],
  ['m4a', 'replaygain_track_gain', '-7 dB', -7],
  ['m4a', 'REPLAYGAIN_TRACK_GAIN\0', '1.5', 1.5],
  ['opus', 'R128_TRACK_GAIN', '-2816', -6],
  ['flac', 'REPLAYGAIN_TRACK_GAIN', 'loud', null],
  ['flac', 'REPLAYGAIN_TRACK_GAIN', '+900 dB', null],
])('reads .%s %j=%j as %s dB', async (format, key, value, rgTrackGainDb) => {
  const track = await scanFile(`song.${format}`, { customTags: { [key]: value } });

  expect(track.rgTrackGainDb).toBe(rgTrackGainDb);
});

test('reads the album gain and both peaks', async () => {
  const customTags = {
    REPLAYGAIN_TRACK_PEAK: '0.5',
    REPLAYGAIN_ALBUM_GAIN: '-4 dB',
    REPLAYGAIN_ALBUM_PEAK: '1.25',
  };

  expect(await scanFile('song.dsf', { customTags })).toMatchObject({
    rgTrackPeak: 0.5,
    rgAlbumGainDb: -4,
    rgAlbumPeak: 1.25,
  });
});

test.each([
  ['YEAR', '1974'],
  ['DATE', '1974-03-01'],
  ['DATE', '01/03/1974'],
])('reads the year from %s=%s', async (key, value) => {
  expect((await scanFile('song.flac', { customTags: { [key]: value } })).year).toBe(1974);
});

test('reports the decoded rate of Opus, not the input rate in its header', async () => {
  expect((await scanFile('song.opus', { sampleRate: 8000 })).sampleRate).toBe(48_000);
});

test('reports the doubled output rate of HE-AAC', async () => {
  const bytes = createAudioFile('m4a');
  // Object type 5 (SBR), a 22.05 kHz stereo core, a 44.1 kHz extension, then object type 2 (LC).
  const lowComplexityConfiguration = Buffer.from([5, 2, 0x12, 0x10, 6, 1, 2]);
  bytes.set([5, 4, 0x2b, 0x92, 0x08, 0x00], bytes.indexOf(lowComplexityConfiguration));
  bytes.writeUInt16BE(22_050, bytes.indexOf('mp4a') + 28);

  expect((await scanBytes('song.m4a', bytes)).sampleRate).toBe(44_100);
});

test('describes DSD by its 1-bit rate', async () => {
  expect(await scanFile('song.dsf', {})).toMatchObject({ bitDepth: 1, dsdRate: 2_822_400 });
});

test.each([
  ['song.mp3', 'flac', { format: 'flac', codec: 'flac' }],
  ['song.ogg', 'opus', { format: 'opus', codec: 'opus' }],
  ['song.ogg', 'oggFlac', { format: 'ogg', codec: 'flac' }],
])('identifies %s that holds %s by its content', async (name, format, expected) => {
  const track = await scanFile(name, { format, title: 'Title' });

  expect(track).toMatchObject({ ...expected, title: 'Title' });
});

test('reads the tags of a DFF file whose outer chunk size is overstated', async () => {
  const bytes = createAudioFile('dff', { title: 'Title', artist: 'AC/DC', trackNo: 4 });
  bytes.writeUInt32BE(bytes.length + 5000, 8);

  expect(await scanBytes('song.dff', bytes)).toMatchObject({
    title: 'Title',
    artist: 'AC/DC',
    trackNo: 4,
    durationMs: 1000,
  });
});

test('reads an unsynchronised ID3v2.3 tag', async () => {
  const original = createAudioFile('mp3', {
    title: 'ÿ title',
    picture: createPicture(1, 5000),
    id3Version: 3,
  });
  const audioOffset = original.indexOf('Info') - 36;
  const body = Buffer.from(
    original.toString('latin1', 10, audioOffset).replaceAll('\xff', '\xff\0'),
    'latin1',
  );
  const size = [21, 14, 7, 0].map((shift) => (body.length >> shift) & 0x7f);
  const header = Buffer.from([...Buffer.from('ID3'), 3, 0, 0x80, ...size]);

  const track = await scanBytes(
    'song.mp3',
    Buffer.concat([header, body, original.subarray(audioOffset)]),
  );

  expect(track.title).toBe('ÿ title');
});

test('prefers ID3v2 to ID3v1 field by field', async () => {
  const app = await createLibraryApp({ 'song.mp3': { title: 'The full title' } });
  const id3v1Tag = Buffer.alloc(128);
  id3v1Tag.write('TAGThe fu');
  id3v1Tag.write('Only in ID3v1', 33);
  writeFileSync(
    app.getPath('song.mp3'),
    Buffer.concat([readFileSync(app.getPath('song.mp3')), id3v1Tag]),
  );

  await app.scan.scanLibrary();

  expect(await app.listTracks()).toMatchObject([
    { title: 'The full title', artist: 'Only in ID3v1' },
  ]);
});

test.each([
  ['an empty file', ''],
  ['a file that is not audio', 'Not audio at all. '.repeat(100)],
  ['a file cut inside its header', createAudioFile('flac', { title: 'Lost' }).subarray(0, 20)],
])('indexes %s under its file name', async (_description, content) => {
  const track = await scanBytes('My song.flac', content);

  expect(track).toMatchObject({ title: 'My song', artist: 'Unknown Artist', format: 'flac' });
});

test.each([MAX_TAG_LENGTH + 1, 1_000_000])(
  'skips a title of %i characters and keeps the other tags',
  async (length) => {
    const track = await scanFile('song.flac', { title: 'x'.repeat(length), album: 'Album' });

    expect(track).toMatchObject({ title: 'song', album: 'Album' });
  },
);

test('stores a tag with SQL and JSON syntax as text', async () => {
  const title = `'); DROP TABLE tracks; -- {"a": [1]} \\ 100%`;

  expect((await scanFile('song.flac', { title })).title).toBe(title);
});

test('keeps a title that looks like a number as text', async () => {
  expect((await scanFile('song.flac', { title: '007' })).title).toBe('007');
});
