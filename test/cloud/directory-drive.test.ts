import { renameSync } from 'node:fs';
import { createDirectoryDrive } from '@/adapters/cloud/directory-drive';
import { ALBUM_FILES, createCloudApp } from '../support/cloud-app';
import { createSourceDirectory, listFilePaths } from '../support/library-app';
import { getPlayback, waitForStatus } from '../support/playback-app';

// Android's adapter, over directories of the host instead of `content://` trees.

const replacePorts = (ports) => ({ cloudDrive: createDirectoryDrive(ports) });
const getAvailability = (app) => app.cloud.store.getState().drive.availability;

async function chooseDirectory(app, directory) {
  app.ports.filePicker.selectPaths([directory]);
  await app.cloud.chooseDirectory();
  await app.scan.scanLibrary();
}

async function createAndroidApp(syncedFiles, localFiles = {}) {
  const app = await createCloudApp({ localFiles, replacePorts });
  const syncedDirectory = createSourceDirectory(syncedFiles);
  await chooseDirectory(app, syncedDirectory);
  return { ...app, syncedDirectory };
}

test('a cancelled picker leaves the directory unchosen', async () => {
  const app = await createCloudApp({ replacePorts });

  expect(await app.cloud.chooseDirectory()).toBe(false);
  expect(getAvailability(app)).toBe('notChosen');
});

test('plays the chosen directory in place, also offline', async () => {
  const app = await createAndroidApp(ALBUM_FILES);
  app.ports.networkMonitor.setOnline(false);
  await app.playAllTracks();
  await waitForStatus(app, 'playing');

  expect(getPlayback(app).currentTrack).toMatchObject({ title: 'One', storage: 'cloud' });
  expect(listFilePaths(app.musicDirectory)).toEqual([]);
});

test('remembers the directory after a restart', async () => {
  const app = await createAndroidApp(ALBUM_FILES);
  await app.stopApp();

  const nextApp = await createCloudApp({ directory: app.directory, replacePorts });
  expect(await nextApp.listTitles()).toEqual(['One', 'Three', 'Two']);
});

test('choosing an unreadable directory again restores its playlists', async () => {
  const app = await createAndroidApp(ALBUM_FILES);
  const playlist = await app.playlists.createPlaylist('Road', await app.listTrackIds());
  const newDirectory = `${createSourceDirectory()}/Music`;
  renameSync(app.syncedDirectory, newDirectory);
  await app.scan.scanLibrary();
  expect(getAvailability(app)).toBe('revoked');

  await chooseDirectory(app, newDirectory);
  expect(await app.listPlaylistTitles(playlist.id)).toEqual(['One', 'Three', 'Two']);
});

test('a switch moves the local music into the directory', async () => {
  const app = await createAndroidApp({}, ALBUM_FILES);
  await app.copyToStorage('cloud');
  await app.storageSwitch.deleteOriginals();

  expect(listFilePaths(app.syncedDirectory)).toEqual(Object.keys(ALBUM_FILES));
  expect(listFilePaths(app.musicDirectory)).toEqual([]);
});
