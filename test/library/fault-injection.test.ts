import { cpSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createPicture, writeFileWithParents } from '../support/audio-files';
import { createTemporaryDirectory } from '../support/cleanup';
import {
  createLibraryApp,
  createSourceDirectory,
  listFilePaths,
  writeAudioFiles,
} from '../support/library-app';

const describeSong = (title, durationMs) => ({ title, durationMs, picture: createPicture(title) });

function copyDirectory(directory) {
  const copy = createTemporaryDirectory();
  cpSync(directory, copy, { recursive: true, preserveTimestamps: true });
  return copy;
}

/**
 * Runs `task`, and copies the app's directory before each of its writes and after the last.
 * Each copy is what a process killed at that moment leaves on disk, open transaction included.
 */
async function captureCrashStates(app, task) {
  const { fileStorage, mediaProbe, sqlConnection } = app.ports;
  const crashDirectories = [];
  let lastWrite = Promise.resolve();

  function interceptWrites(port, method, isWrite = (..._arguments) => true) {
    const original = port[method];
    port[method] = (...callArguments) => {
      if (!isWrite(...callArguments)) return original(...callArguments);
      // One write at a time, so that no file changes during a copy.
      const write = lastWrite.then(() => {
        crashDirectories.push(copyDirectory(app.directory));
        return original(...callArguments);
      });
      lastWrite = write.catch(() => undefined);
      return write;
    };
  }
  interceptWrites(sqlConnection, 'executeStatement', (sql) => !/^\s*select/.test(sql));
  interceptWrites(sqlConnection, 'executeScript', (sql) => sql === 'COMMIT');
  interceptWrites(mediaProbe, 'extractArtwork');
  interceptWrites(fileStorage, 'copyFile');
  interceptWrites(fileStorage, 'deleteFile');

  await task();
  await app.stopApp();
  return [...crashDirectories, app.directory];
}

async function createAppWithUserData() {
  const app = await createLibraryApp({
    'A/moved.flac': describeSong('Moved', 1000),
    'B/retagged.mp3': describeSong('Retagged', 2000),
    'B/deleted.opus': describeSong('Deleted', 3000),
    'removed.flac': describeSong('Removed', 4000),
  });
  const trackIds = [(await app.getTrack('Retagged')).id, (await app.getTrack('Moved')).id];
  const playlist = await app.playlists.createPlaylist('Road', trackIds);
  for (const trackId of trackIds) {
    await app.library.setFavorite(trackId, true);
    await app.library.recordPlay(trackId);
  }
  await app.library.removeTracks([(await app.getTrack('Removed')).id]);
  return { ...app, playlistId: playlist.id };
}

async function describeLibrary(app, playlistId) {
  const tracks = await app.listTracks();
  const items = await app.playlists.listItems(playlistId);
  const albums = await app.library.listAlbums();
  return {
    titles: tracks.map((track) => track.title),
    playlist: items.map(({ track }) => [track.title, track.isFavorite, track.playCount]),
    albumTrackCount: albums.reduce((sum, album) => sum + album.trackCount, 0),
    hasAllArtwork: tracks.every(({ artworkPath }) =>
      existsSync(app.library.getArtworkFilePath(artworkPath)),
    ),
  };
}

const EXPECTED_PLAYLIST = [
  ['Retagged', true, 1],
  ['Moved', true, 1],
];

test('a scan that is killed at any write loses nothing', async () => {
  const app = await createAppWithUserData();
  app.movePath('A', 'C');
  app.rewriteFile('B/retagged.mp3', { ...describeSong('Retagged', 2000), album: 'New album' });
  app.deletePath('B/deleted.opus');
  writeAudioFiles(app.musicDirectory, { 'D/added.m4a': describeSong('Added', 5000) });

  const crashDirectories = await captureCrashStates(app, app.scan.scanLibrary);

  expect(crashDirectories.length).toBeGreaterThan(15);
  for (const directory of crashDirectories) {
    const relaunchedApp = await createLibraryApp({}, { directory });
    expect(await describeLibrary(relaunchedApp, app.playlistId)).toEqual({
      titles: ['Added', 'Moved', 'Retagged'],
      playlist: EXPECTED_PLAYLIST,
      albumTrackCount: 3,
      hasAllArtwork: true,
    });
    await relaunchedApp.stopApp();
  }
});

test('an import that is killed at any write loses nothing, and a repeat completes it', async () => {
  const app = await createAppWithUserData();
  const source = createSourceDirectory({
    'New/first.flac': describeSong('First', 5000),
    'New/second.mp3': { title: 'Second', durationMs: 6000 },
    'New/removed.flac': describeSong('Removed', 4000),
  });
  writeFileWithParents(path.join(source, 'New/cover.png'), createPicture('cover'));
  const importSource = (targetApp) => targetApp.importDirectory(path.join(source, 'New'));
  const copiedPaths = ['New/cover.png', 'New/first.flac', 'New/second.mp3'];
  const expectedPaths = [...listFilePaths(app.musicDirectory), ...copiedPaths].sort();

  const crashDirectories = await captureCrashStates(app, () => importSource(app));

  expect(crashDirectories.length).toBeGreaterThan(15);
  for (const directory of crashDirectories) {
    const relaunchedApp = await createLibraryApp({}, { directory });
    await importSource(relaunchedApp);
    expect(await describeLibrary(relaunchedApp, app.playlistId)).toEqual({
      titles: ['Deleted', 'First', 'Moved', 'Removed', 'Retagged', 'Second'],
      playlist: EXPECTED_PLAYLIST,
      albumTrackCount: 6,
      hasAllArtwork: true,
    });
    expect(listFilePaths(relaunchedApp.musicDirectory)).toEqual(expectedPaths);
    for (const copiedPath of copiedPaths) {
      expect(readFileSync(relaunchedApp.getPath(copiedPath))).toEqual(
        readFileSync(path.join(source, copiedPath)),
      );
    }
    await relaunchedApp.stopApp();
  }
});

test('a scan whose commit fails reports the failure, and the next scan recovers', async () => {
  const app = await createAppWithUserData();
  app.movePath('A', 'C');
  const { sqlConnection } = app.ports;
  const { executeScript } = sqlConnection;
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  onTestFinished(() => warn.mockRestore());
  sqlConnection.executeScript = (sql) =>
    sql === 'COMMIT' && app.scan.store.getState().status === 'indexing'
      ? Promise.reject(new Error('Disk full'))
      : executeScript(sql);

  await app.scan.scanLibrary();
  expect(app.scan.store.getState().status).toBe('failed');

  sqlConnection.executeScript = executeScript;
  await app.scan.scanLibrary();
  expect((await describeLibrary(app, app.playlistId)).playlist).toEqual(EXPECTED_PLAYLIST);
});
