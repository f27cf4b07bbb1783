import { readFileSync } from 'node:fs';
import path from 'node:path';
import { RESERVED_BYTES } from '@/services/import/import-files';
import { MAX_DIRECTORY_DEPTH } from '@/services/library/limits';
import { createPicture, writeFileWithParents } from '../support/audio-files';
import { createLibraryApp, createSourceDirectory, listFilePaths } from '../support/library-app';

const THREE_FILES = { 'a.flac': {}, 'b.flac': {}, 'c.flac': {} };

test('copies and indexes the picked files, and leaves the sources', async () => {
  const app = await createLibraryApp();
  const source = createSourceDirectory({ 'a.flac': { title: 'A' }, 'b.mp3': { title: 'B' } });

  expect(await app.importFiles(source)).toMatchObject({ outcome: 'completed', addedCount: 2 });
  expect(await app.listTitles()).toEqual(['A', 'B']);
  expect(readFileSync(app.getPath('a.flac'))).toEqual(readFileSync(path.join(source, 'a.flac')));
});

test('the scan after an import parses nothing', async () => {
  const app = await createLibraryApp();
  await app.importFiles(createSourceDirectory(THREE_FILES));

  expect(await app.scan.scanLibrary()).toEqual({ parsedCount: 0 });
});

test("releases the picker's copies, also of skipped files", async () => {
  const app = await createLibraryApp();
  const source = createSourceDirectory({ 'a.flac': {} });
  const bookletPath = writeFileWithParents(path.join(source, 'booklet.pdf'), '');

  await app.importFiles(source);

  expect(app.ports.filePicker.releasedPaths).toEqual([path.join(source, 'a.flac'), bookletPath]);
});

test('stays idle when the picker is cancelled', async () => {
  const { importer } = await createLibraryApp();

  await importer.importPickedFiles();

  expect(importer.store.getState()).toEqual({ status: 'idle' });
});

test('keeps the structure of a directory and copies its cover', async () => {
  const app = await createLibraryApp();
  const source = createSourceDirectory({
    'Blue/CD1/a.flac': {},
    'Blue/CD2/b.flac': {},
    'Blue/._b.flac': {},
  });
  writeFileWithParents(path.join(source, 'Blue/Cover.png'), createPicture(1));

  const result = await app.importDirectory(path.join(source, 'Blue'));

  expect(result.skippedFiles).toEqual([]);
  expect(listFilePaths(app.musicDirectory)).toEqual([
    'Blue/CD1/a.flac',
    'Blue/CD2/b.flac',
    'Blue/Cover.png',
  ]);
  expect(await app.library.listAlbums()).toMatchObject([{ artworkPath: expect.any(String) }]);
});

test('keeps two albums apart whose directories have one name', async () => {
  const app = await createLibraryApp();
  for (const [index, artist] of ['Ann', 'Bo'].entries()) {
    const source = createSourceDirectory({ [`Hits/${artist}.flac`]: { artist, album: 'Hits' } });
    writeFileWithParents(path.join(source, 'Hits/cover.png'), createPicture(index));
    await app.importDirectory(path.join(source, 'Hits'));
  }

  const albums = await app.library.listAlbums();

  expect(albums.map((album) => album.artist)).toEqual(['Ann', 'Bo']);
  expect(albums[0].artworkPath).not.toBe(albums[1].artworkPath);
});

test.each([
  ['another song', { 'Blue/CD1/a.flac': {}, 'Blue/CD1/b.flac': {} }, 'Blue/CD1/b.flac'],
  ['only another disc', { 'Blue/CD2/b.flac': {} }, 'Blue/CD2/b.flac'],
])('adds to a directory that is imported again with %s', async (_description, files, newPath) => {
  const app = await createLibraryApp({ 'Blue/CD1/a.flac': {} });

  await app.importDirectory(path.join(createSourceDirectory(files), 'Blue'));

  expect(listFilePaths(app.musicDirectory)).toEqual(['Blue/CD1/a.flac', newPath]);
});

test('lists skipped files grouped by reason', async () => {
  const app = await createLibraryApp();
  const source = createSourceDirectory();
  for (const name of ['a.pdf', 'b.WMA', 'cover.jpg'])
    writeFileWithParents(path.join(source, name), '');

  expect((await app.importFiles(source)).skippedFiles).toEqual([
    { name: 'a.pdf', reason: 'notAudio' },
    { name: 'cover.jpg', reason: 'notAudio' },
    { name: 'b.WMA', reason: 'unsupportedFormat' },
  ]);
});

test('reports a directory that would lie past the depth limit', async () => {
  const app = await createLibraryApp();
  const source = createSourceDirectory({
    [`${'d/'.repeat(MAX_DIRECTORY_DEPTH)}a.flac`]: {},
    'b.flac': {},
  });

  expect(await app.importDirectory(source)).toMatchObject({
    addedCount: 1,
    skippedFiles: [{ name: 'd', reason: 'tooDeep' }],
  });
});

test('keeps both of two files with one name and different content', async () => {
  const app = await createLibraryApp({ 'song.flac': { title: 'One' } });

  await app.importFiles(createSourceDirectory({ 'song.flac': { title: 'Two' } }));

  expect(await app.listTracks()).toMatchObject([
    { title: 'One', relativePath: 'song.flac' },
    { title: 'Two', relativePath: 'song (2).flac' },
  ]);
});

test.each(['song.flac', 'song (2).flac', 'Album/song.flac'])(
  'reports a file that is stored as %s as already present',
  async (storedPath) => {
    const app = await createLibraryApp({ [storedPath]: { title: 'One' } });

    const result = await app.importFiles(createSourceDirectory({ 'song.flac': { title: 'One' } }));

    expect(result.skippedFiles).toEqual([{ name: 'song.flac', reason: 'alreadyPresent' }]);
    expect(listFilePaths(app.musicDirectory)).toEqual([storedPath]);
  },
);

test('restores a removed track whose file is imported again', async () => {
  const app = await createLibraryApp({ 'song.flac': {} });
  await app.library.removeTracks([(await app.getTrack('song')).id]);

  const result = await app.importFiles(createSourceDirectory({ 'song.flac': {} }));

  expect(result).toMatchObject({ addedCount: 0, restoredCount: 1, skippedFiles: [] });
  expect(await app.listTitles()).toEqual(['song']);
});

test('shows an imported file that was once removed and then deleted', async () => {
  const app = await createLibraryApp({ 'song.flac': {} });
  await app.library.removeTracks([(await app.getTrack('song')).id]);
  app.deletePath('song.flac');
  await app.scan.scanLibrary();

  await app.importFiles(createSourceDirectory({ 'song.flac': {} }));

  expect(await app.listTitles()).toEqual(['song']);
});

test('copies nothing when the files do not fit', async () => {
  const app = await createLibraryApp();
  const source = createSourceDirectory(THREE_FILES);
  const fileBytes = readFileSync(path.join(source, 'a.flac')).length;
  vi.spyOn(app.ports.fileStorage, 'getAvailableBytes').mockResolvedValue(
    RESERVED_BYTES + 2 * fileBytes,
  );

  expect(await app.importFiles(source)).toMatchObject({
    outcome: 'insufficientSpace',
    missingBytes: fileBytes,
  });
  expect(listFilePaths(app.musicDirectory)).toEqual([]);
});

test('stops when the disk fills, and keeps the songs copied until then', async () => {
  const app = await createLibraryApp();
  const { fileStorage } = app.ports;
  const { copyFile } = fileStorage;
  vi.spyOn(fileStorage, 'copyFile')
    .mockImplementationOnce(copyFile)
    .mockImplementationOnce(async () => {
      vi.spyOn(fileStorage, 'getAvailableBytes').mockResolvedValue(0);
      throw new Error('ENOSPC');
    });

  const result = await app.importFiles(createSourceDirectory(THREE_FILES));

  expect(result).toMatchObject({ outcome: 'insufficientSpace', addedCount: 1 });
  expect(await app.listTitles()).toEqual(['a']);
});

test('skips a file that cannot be copied, and continues', async () => {
  const app = await createLibraryApp();
  vi.spyOn(app.ports.fileStorage, 'copyFile').mockRejectedValueOnce(new Error('EIO'));

  expect(await app.importFiles(createSourceDirectory(THREE_FILES))).toMatchObject({
    outcome: 'completed',
    addedCount: 2,
    skippedFiles: [{ name: 'a.flac', reason: 'copyFailed' }],
  });
});

test('a cancelled import keeps and indexes what it has copied', async () => {
  const app = await createLibraryApp();
  app.importer.store.subscribe((state) => {
    if (state.status === 'copying' && state.processedCount === 2 && !state.isCancelling) {
      app.importer.cancelImport();
    }
  });

  const result = await app.importFiles(createSourceDirectory(THREE_FILES));

  expect(result).toMatchObject({ outcome: 'cancelled', addedCount: 2 });
  expect(await app.listTitles()).toEqual(['a', 'b']);
});

test('reports an active root that is unavailable', async () => {
  const app = await createLibraryApp();
  app.deletePath('');

  const result = await app.importFiles(createSourceDirectory(THREE_FILES));

  expect(result.outcome).toBe('storageUnavailable');
});
