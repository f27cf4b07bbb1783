import { cpSync, mkdirSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { MAX_DIRECTORY_DEPTH } from '@/services/library/limits';
import { createPicture, writeAudioFile, writeFileWithParents } from '../support/audio-files';
import { createTemporaryDirectory } from '../support/cleanup';
import { createTestApp } from '../support/create-test-app';
import { createLibraryApp, writeAudioFiles } from '../support/library-app';

test('an unchanged rescan parses no file', async () => {
  const app = await createLibraryApp({ 'a.flac': {}, 'B/b.mp3': {} });
  writeFileWithParents(app.getPath('damaged.m4a'), 'not audio');
  await app.scan.scanLibrary();
  const probeFile = vi.spyOn(app.ports.mediaProbe, 'probeFile');

  expect(await app.scan.scanLibrary()).toEqual({ parsedCount: 0 });
  expect(probeFile).not.toHaveBeenCalled();
});

test('reads a file again whose modification time changed but not its size', async () => {
  const app = await createLibraryApp({ 'a.flac': { title: 'Old' }, 'b.flac': {} });

  app.rewriteFile('a.flac', { title: 'New' });

  expect(await app.scan.scanLibrary()).toEqual({ parsedCount: 1 });
  expect(await app.listTitles()).toEqual(['b', 'New']);
});

test('scans at launch', async () => {
  const directory = createTemporaryDirectory();
  writeAudioFile(path.join(directory, 'music/a.flac'));

  const { services } = await createTestApp({ directory });

  await expect.poll(() => services.library.listTrackIds({ type: 'all' })).toHaveLength(1);
});

test('scans on return to the foreground', async () => {
  const app = await createLibraryApp();
  writeAudioFile(app.getPath('a.flac'));

  app.ports.device.emitEvent({ type: 'enteredForeground' });

  await expect.poll(() => app.listTitles()).toEqual(['a']);
});

test('the first batch can be browsed and played while the scan continues', async () => {
  const app = await createLibraryApp();
  for (let index = 0; index < 201; index++) writeAudioFile(app.getPath(`${index}.flac`));
  const { probeFile } = app.ports.mediaProbe;
  let resumeScan;
  const pause = new Promise((resolve) => (resumeScan = resolve));
  vi.spyOn(app.ports.mediaProbe, 'probeFile').mockImplementation(async (filePath) => {
    if (app.scan.store.getState().indexedCount === 200) await pause;
    return probeFile(filePath);
  });

  const scan = app.scan.scanLibrary();
  await expect.poll(() => app.scan.store.getState().indexedCount).toBe(200);
  const tracks = await app.listTracks();
  const trackPath = await app.library.resolveTrackPath(tracks[0]);
  resumeScan();
  await scan;

  expect(tracks).toHaveLength(200);
  expect(trackPath).toBe(app.getPath(tracks[0].relativePath));
});

test.each([
  'LOUD.FLAC',
  'No. 1 #2.mp3',
  '100% %20.m4a',
  'Why?.opus',
  `It's "so".wav`,
  '🎵 [live].ogg',
])('indexes and resolves a file named %s', async (name) => {
  const app = await createLibraryApp({
    [`${name}/${name}`]: { title: 'Title', picture: createPicture(1) },
  });

  const track = await app.getTrack('Title');

  expect(track.artworkPath).not.toBeNull();
  expect(await app.library.resolveTrackPath(track)).toBe(app.getPath(`${name}/${name}`));
});

test('ignores hidden files, AppleDouble files and hidden directories', async () => {
  const app = await createLibraryApp({
    'track.flac': {},
    '._track.flac': {},
    '.hidden.mp3': {},
    '.Trash/deleted.flac': {},
  });

  expect(await app.listTitles()).toEqual(['track']);
});

test('indexes a file and a directory whose names start with an ellipsis', async () => {
  const app = await createLibraryApp({ '...And Then/...Again.flac': {} });

  expect(await app.listTitles()).toEqual(['...Again']);
});

test('skips a directory past the depth limit and indexes the rest', async () => {
  const deepestDirectory = 'd/'.repeat(MAX_DIRECTORY_DEPTH);
  const app = await createLibraryApp({
    [`${deepestDirectory}at the limit.flac`]: {},
    [`${deepestDirectory}d/past the limit.flac`]: {},
  });

  expect(await app.listTitles()).toEqual(['at the limit']);
});

test('does not follow a link that loops', async () => {
  const app = await createLibraryApp({ 'A/a.flac': {} });
  symlinkSync(app.musicDirectory, app.getPath('A/loop'));

  await app.scan.scanLibrary();

  expect(await app.listTitles()).toEqual(['a']);
});

test('keeps the tags of a file that cannot be read now, and reads it at the next scan', async () => {
  const app = await createLibraryApp({ 'a.flac': { title: 'Old' } });
  app.rewriteFile('a.flac', { title: 'New' });
  vi.spyOn(app.ports.mediaProbe, 'probeFile').mockResolvedValueOnce({
    isReadable: false,
    error: { code: 'readFailed', message: 'I/O error' },
  });

  await app.scan.scanLibrary();
  expect(await app.listTitles()).toEqual(['Old']);

  await app.scan.scanLibrary();
  expect(await app.listTitles()).toEqual(['New']);
});

test('opens tracks and artwork after the app directory has moved', async () => {
  const app = await createLibraryApp({ 'A/a.flac': { picture: createPicture(1) } });
  await app.stopApp();
  const directory = createTemporaryDirectory();
  cpSync(app.directory, directory, { recursive: true, preserveTimestamps: true });
  rmSync(app.directory, { recursive: true });

  const movedApp = await createLibraryApp({}, { directory });
  const track = await movedApp.getTrack('a');

  expect(await movedApp.library.resolveTrackPath(track)).toBe(movedApp.getPath('A/a.flac'));
  expect(movedApp.library.getArtworkFilePath(track.artworkPath)).toBe(
    path.join(movedApp.dataDirectory, 'artwork', movedApp.listArtworkFiles()[0]),
  );
});

describe.each([
  ['unavailable', () => undefined],
  ['empty', (app) => mkdirSync(app.musicDirectory)],
])('while the root is %s', (_description, prepareRoot) => {
  const FILES = { 'a.flac': {}, 'b.flac': {} };

  async function scanWithoutFiles(app) {
    app.movePath('', '../elsewhere');
    prepareRoot(app);
    await app.scan.scanLibrary();
  }

  test('its tracks are hidden', async () => {
    const app = await createLibraryApp(FILES);

    await scanWithoutFiles(app);

    expect(await app.listTracks()).toEqual([]);
    expect(await app.library.listAlbums()).toEqual([]);
  });

  test('nothing is deleted, and all returns with the files', async () => {
    const app = await createLibraryApp(FILES);
    const { id } = await app.getTrack('a');
    const playlist = await app.playlists.createPlaylist('Road', [id]);
    await app.library.setFavorite(id, true);
    const tracks = await app.listTracks();

    await scanWithoutFiles(app);
    app.movePath('../elsewhere', '');

    expect(await app.scan.scanLibrary()).toEqual({ parsedCount: 0 });
    expect(await app.listTracks()).toEqual(tracks);
    expect(await app.listPlaylistTitles(playlist.id)).toEqual(['a']);
  });
});

test('reports a root that cannot be read', async () => {
  const app = await createLibraryApp();
  app.deletePath('');

  await app.scan.scanLibrary();

  expect(app.scan.store.getState().unavailableRoots).toEqual(['local']);
});

test('announces the tracks whose files were deleted', async () => {
  const app = await createLibraryApp({ 'a.flac': {}, 'b.flac': {} });
  const { id } = await app.getTrack('a');
  const listener = vi.fn();
  app.library.subscribe(listener);

  app.deletePath('a.flac');
  await app.scan.scanLibrary();

  expect(listener).toHaveBeenCalledWith({
    type: 'tracksRemoved',
    trackIds: [id],
    reason: 'fileMissing',
  });
});

test('requests made during a scan share one further scan', async () => {
  const app = await createLibraryApp();
  writeAudioFiles(app.musicDirectory, { 'a.flac': {} });
  const listener = vi.fn();
  app.library.subscribe(listener);

  const firstScan = app.scan.scanLibrary();
  await Promise.resolve();
  await Promise.all([firstScan, app.scan.scanLibrary(), app.scan.scanLibrary()]);

  expect(listener.mock.calls).toEqual([
    [{ type: 'indexingFinished' }],
    [{ type: 'indexingFinished' }],
  ]);
});
