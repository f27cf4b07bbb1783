import { cpSync, utimesSync } from 'node:fs';
import { writeAudioFile } from '../support/audio-files';
import { createLibraryApp } from '../support/library-app';

const SONG = { title: 'Song', artist: 'Ann', album: 'Blue', trackNo: 1, durationMs: 3000 };

/** Indexes `A/song.flac` beside another file, and gives it every kind of user data. */
async function createAppWithUserData(songOptions: object = SONG) {
  const app = await createLibraryApp({ 'A/song.flac': songOptions, 'other.flac': {} });
  const { id } = (await app.listTracks()).find((track) => track.title !== 'other');
  const playlist = await app.playlists.createPlaylist('Road', [id]);
  await app.library.setFavorite(id, true);
  await app.library.recordPlay(id);
  const listPlaylistTracks = () => app.library.listTracks({ type: 'playlist', id: playlist.id });
  return { ...app, songId: id, listPlaylistTracks };
}

function replaceSong(app, relativePath, options) {
  app.deletePath('A/song.flac');
  writeAudioFile(app.getPath(relativePath), options);
}

test.each([
  ['is renamed', 'A/new.flac', (app) => app.movePath('A/song.flac', 'A/new.flac')],
  ['has its directory renamed', 'B/C/song.flac', (app) => app.movePath('A', 'B/C')],
  [
    'has every tag edited',
    'A/song.flac',
    (app) => app.rewriteFile('A/song.flac', { title: 'Another title', durationMs: 3000 }),
  ],
  [
    'is retagged and moved at once',
    'Ann/01.flac',
    (app) => replaceSong(app, 'Ann/01.flac', { ...SONG, album: 'Blue (Remaster)', year: 2000 }),
  ],
  [
    'is retitled and renamed at once',
    'A/Right title.flac',
    (app) => replaceSong(app, 'A/Right title.flac', { ...SONG, title: 'Right title' }),
  ],
])('user data follows a file that %s', async (_description, relativePath, changeFile) => {
  const app = await createAppWithUserData();

  changeFile(app);
  await app.scan.scanLibrary();

  expect(await app.listTracks()).toHaveLength(2);
  expect(await app.listPlaylistTracks()).toMatchObject([
    { relativePath, isFavorite: true, playCount: 1 },
  ]);
});

test('user data follows an untagged file that is renamed', async () => {
  const app = await createAppWithUserData({});

  app.movePath('A/song.flac', 'renamed.flac');
  await app.scan.scanLibrary();

  expect(await app.listPlaylistTracks()).toMatchObject([{ title: 'renamed' }]);
});

test('user data follows a file that is absent for one scan and returns elsewhere', async () => {
  const app = await createAppWithUserData();

  app.movePath('A', '../outside');
  await app.scan.scanLibrary();
  app.movePath('../outside', 'B');
  await app.scan.scanLibrary();

  expect(await app.listPlaylistTracks()).toMatchObject([{ relativePath: 'B/song.flac' }]);
});

test.each([
  ['takes over the path', 'A/song.flac', { title: 'Different', durationMs: 9000 }],
  ['has the same size and duration', 'A/sung.flac', { ...SONG, title: 'Sung', trackNo: 2 }],
])('a different song that %s inherits nothing', async (_description, relativePath, options) => {
  const app = await createAppWithUserData();

  replaceSong(app, relativePath, options);
  await app.scan.scanLibrary();

  expect(await app.listPlaylistTracks()).toEqual([]);
});

test('a copy of a file that is still there inherits nothing', async () => {
  const app = await createAppWithUserData();

  writeAudioFile(app.getPath('B/song.flac'), SONG);
  await app.scan.scanLibrary();

  expect(await app.listTracks()).toHaveLength(3);
  expect(await app.listPlaylistTracks()).toMatchObject([{ relativePath: 'A/song.flac' }]);
});

test('two editions of a song that move together each keep their own user data', async () => {
  const app = await createLibraryApp({ 'A/a.wav': SONG, 'A/b.flac': SONG, 'A/c.dff': SONG });
  const { id } = (await app.listTracks()).find((track) => track.format === 'flac');
  await app.library.setFavorite(id, true);

  app.movePath('A', 'B');
  await app.scan.scanLibrary();

  expect(await app.library.listTracks({ type: 'favorites' })).toMatchObject([{ format: 'flac' }]);
});

test.each(['dsf', 'dff'])(
  'of a DSF and a DFF edition that are retagged and moved, the .%s keeps its user data',
  async (format) => {
    const app = await createLibraryApp({ 'A/a.dsf': SONG, 'A/a.dff': SONG });
    const { id } = (await app.listTracks()).find((track) => track.format === format);
    await app.library.setFavorite(id, true);

    app.deletePath('A');
    for (const name of ['B/b.dsf', 'B/b.dff']) {
      writeAudioFile(app.getPath(name), { ...SONG, year: 2000 });
    }
    await app.scan.scanLibrary();

    expect(await app.library.listTracks({ type: 'favorites' })).toMatchObject([{ format }]);
  },
);

test('announces the new id of a moved file, and no removal', async () => {
  const app = await createAppWithUserData();
  const events = [];
  app.library.subscribe((event) => events.push(event));

  app.movePath('A', 'B');
  await app.scan.scanLibrary();

  const { id } = await app.getTrack('Song');
  expect(events).toEqual([
    { type: 'trackIdsChanged', changes: [{ previousId: app.songId, id }] },
    { type: 'indexingFinished' },
  ]);
});

test('user data follows a moved file, not another edition that takes over its path', async () => {
  const app = await createAppWithUserData();

  app.movePath('A', 'Older edition');
  writeAudioFile(app.getPath('A/song.flac'), { ...SONG, sampleRate: 96_000 });
  await app.scan.scanLibrary();

  expect(await app.listPlaylistTracks()).toMatchObject([
    { relativePath: 'Older edition/song.flac' },
  ]);
});

test('user data follows a file that is copied before one scan and deleted before the next', async () => {
  const app = await createAppWithUserData();

  cpSync(app.getPath('A'), app.getPath('B'), { recursive: true });
  await app.scan.scanLibrary();
  app.deletePath('A');
  await app.scan.scanLibrary();

  expect(await app.listPlaylistTracks()).toMatchObject([
    { relativePath: 'B/song.flac', isFavorite: true, playCount: 1 },
  ]);
});

test('a queue item follows a file that is copied before one scan and deleted before the next', async () => {
  const app = await createAppWithUserData();
  app.playback.addToQueue([app.songId]);

  cpSync(app.getPath('A'), app.getPath('B'), { recursive: true });
  await app.scan.scanLibrary();
  app.deletePath('A');
  await app.scan.scanLibrary();

  const { id } = await app.getTrack('Song');
  expect(app.playback.store.getState().queue.items).toMatchObject([{ trackId: id }]);
});

test('an untagged file with the name and size of a deleted one inherits nothing later', async () => {
  const app = await createAppWithUserData({});

  utimesSync(writeAudioFile(app.getPath('B/song.flac')), 0, 0);
  await app.scan.scanLibrary();
  app.deletePath('A');
  await app.scan.scanLibrary();

  expect(await app.listPlaylistTracks()).toEqual([]);
});
