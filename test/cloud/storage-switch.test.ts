import { appendFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createPicture, writeFileWithParents } from '../support/audio-files';
import { ALBUM_FILES, createCloudApp, readRoots } from '../support/cloud-app';

const ALBUM_PATHS = Object.keys(ALBUM_FILES);

const createLocalAlbumApp = (cloudFiles = {}) =>
  createCloudApp({ localFiles: ALBUM_FILES, cloudFiles });
const createCloudAlbumApp = () =>
  createCloudApp({ cloudFiles: ALBUM_FILES, settings: { storageMode: 'cloud' } });
const listPaths = (app, storage) => Object.keys(readRoots(app.directory)[storage]);

describe('the copy', () => {
  test('leaves identical files in both roots, and shows each song once', async () => {
    const app = await createLocalAlbumApp();
    await app.copyToStorage('cloud');

    const { local, cloud } = readRoots(app.directory);
    expect(cloud).toEqual(local);
    expect(await app.listTitles()).toEqual(['One', 'Three', 'Two']);
    expect(app.getStorageMode()).toBe('cloud');
  });

  test('downloads cloud-only songs first', async () => {
    const app = await createCloudAlbumApp();
    await app.copyToStorage('local');

    expect(listPaths(app, 'local')).toEqual(ALBUM_PATHS);
  });

  test('does not start without enough space', async () => {
    const app = await createLocalAlbumApp();
    app.ports.fileStorage.getAvailableBytes = async () => 0;
    await app.copyToStorage('cloud');

    expect(app.getSwitchState().interruption.reason).toBe('insufficientSpace');
    expect(listPaths(app, 'cloud')).toEqual([]);
  });

  test('pauses when the disk fills midway', async () => {
    const app = await createLocalAlbumApp();
    app.ports.fileStorage.copyFile = async () => {
      app.ports.fileStorage.getAvailableBytes = async () => 0;
      throw new Error('ENOSPC');
    };
    await app.copyToStorage('cloud');

    expect(app.getSwitchState().interruption.reason).toBe('insufficientSpace');
  });

  test('discards a copy that differs from its original', async () => {
    const app = await createLocalAlbumApp();
    const { copyFile } = app.ports.fileStorage;
    vi.spyOn(app.ports.fileStorage, 'copyFile').mockImplementationOnce(async (...parameters) => {
      const copy = await copyFile(...parameters);
      writeFileSync(copy.path, Buffer.alloc(copy.sizeBytes));
      return copy;
    });
    await app.copyToStorage('cloud');

    expect(app.getSwitchState().report.skippedFiles).toMatchObject([{ reason: 'copyFailed' }]);
    expect(listPaths(app, 'cloud')).toHaveLength(2);
  });

  test('discards a copy whose name the file system altered', async () => {
    const app = await createCloudApp({ localFiles: { 'Why?.flac': {} } });
    const { copyFile } = app.ports.fileStorage;
    app.ports.fileStorage.copyFile = (source, directory) =>
      copyFile(source, directory, 'Why_.flac');
    await app.copyToStorage('cloud');

    expect(listPaths(app, 'cloud')).toEqual([]);
  });

  test('a cancellation keeps the storage mode, also after a restart', async () => {
    const app = await createCloudAlbumApp();
    await app.drive.setConditions({ downloadMode: 'stalled' });
    void app.copyToStorage('local');
    await expect.poll(app.drive.listDownloadRequests).toHaveLength(1);
    await app.storageSwitch.closeSwitch();

    const { services } = await app.restartApp();
    expect(services.storageSwitch.store.getState()).toEqual({ status: 'idle' });
    expect(services.settings.store.getState().storageMode).toBe('cloud');
  });

  test('pauses offline, and continues when the network returns', async () => {
    const app = await createCloudAlbumApp();
    app.ports.networkMonitor.setOnline(false);
    await app.copyToStorage('local');
    expect(app.getSwitchState().interruption).toEqual({ reason: 'offline' });

    app.ports.networkMonitor.setOnline(true);
    await expect.poll(app.getSwitchState).toMatchObject({ report: { songCount: 3 } });
  });

  test('pauses at a sign-out, and continues when the drive returns', async () => {
    const app = await createCloudAlbumApp();
    await app.drive.setConditions({ downloadMode: 'stalled' });
    const copying = app.copyToStorage('local');
    await expect.poll(app.drive.listDownloadRequests).toHaveLength(1);
    await app.drive.setConditions({ availability: 'signedOut' });
    await copying;
    expect(app.getSwitchState().interruption).toEqual({ reason: 'driveUnavailable' });

    await app.drive.setConditions({ availability: 'available', downloadMode: 'instant' });
    await expect.poll(app.getSwitchState).toMatchObject({ report: { songCount: 3 } });
  });
});

describe('the deletion of the originals', () => {
  test('waits until the copies have uploaded', async () => {
    const app = await createLocalAlbumApp();
    await app.drive.setConditions({ areUploadsPaused: true });
    await app.copyToStorage('cloud');
    const deletion = app.storageSwitch.deleteOriginals();
    await expect.poll(app.getSwitchState).toMatchObject({ status: 'uploading' });
    expect(listPaths(app, 'local')).toEqual(ALBUM_PATHS);

    await app.drive.setConditions({ areUploadsPaused: false });
    await deletion;
    expect(listPaths(app, 'local')).toEqual([]);
  });

  test('does not happen by itself at the next launch', async () => {
    const app = await createLocalAlbumApp();
    await app.copyToStorage('cloud');

    const { services } = await app.restartApp();
    expect(services.storageSwitch.store.getState().status).toBe('copied');
    expect(listPaths(app, 'local')).toEqual(ALBUM_PATHS);
  });

  test.each([
    ['size', { title: 'Another song' }],
    ['content', { ...ALBUM_FILES['Blue/1.flac'], title: 'Uno' }],
  ])('keeps both files if the one with the same name has another %s', async (_name, otherSong) => {
    const app = await createLocalAlbumApp({ 'Blue/1.flac': otherSong });
    const rootsBefore = readRoots(app.directory);
    await app.copyToStorage('cloud');
    await app.storageSwitch.deleteOriginals();

    const { local, cloud } = readRoots(app.directory);
    expect(local).toEqual({ 'Blue/1.flac': rootsBefore.local['Blue/1.flac'] });
    expect(cloud).toMatchObject(rootsBefore.cloud);
  });

  test('keeps an original that changed after the copy', async () => {
    const app = await createLocalAlbumApp();
    await app.copyToStorage('cloud');
    appendFileSync(app.getPath('Blue/2.flac'), 'edit');
    await app.storageSwitch.deleteOriginals();

    expect(listPaths(app, 'local')).toEqual(['Blue/2.flac']);
  });

  test('keeps an original whose copy another device deleted, and its cover', async () => {
    const app = await createLocalAlbumApp();
    writeFileWithParents(app.getPath('Blue/cover.png'), createPicture(1));
    await app.copyToStorage('cloud');
    rmSync(path.join(app.directory, 'cloud/device/Blue/2.flac'));
    await app.storageSwitch.deleteOriginals();

    expect(listPaths(app, 'local')).toEqual(['Blue/2.flac', 'Blue/cover.png']);
  });

  test('leaves files that are not music', async () => {
    const app = await createCloudAlbumApp();
    await app.drive.addRemoteFile('Blue/Booklet.pdf', new Uint8Array(4));
    await app.copyToStorage('local');
    await app.storageSwitch.deleteOriginals();

    expect(listPaths(app, 'cloud')).toEqual(['Blue/Booklet.pdf']);
  });

  test('keeps a removed song out of the library', async () => {
    const app = await createLocalAlbumApp();
    await app.library.removeTracks([(await app.getTrack('Two')).id]);
    await app.copyToStorage('cloud');
    await app.storageSwitch.deleteOriginals();

    expect(await app.listTitles()).toEqual(['One', 'Three']);
  });
});

test('a switch without copying keeps the songs where they are, and in the library', async () => {
  const app = await createLocalAlbumApp();
  await app.storageSwitch.reviewSwitch('cloud');
  await app.storageSwitch.switchWithoutCopying();

  expect(app.getStorageMode()).toBe('cloud');
  expect((await app.listTracks()).map((track) => track.storage)).toEqual(Array(3).fill('local'));
});

test('an empty library switches at once', async () => {
  const app = await createCloudApp();
  await app.storageSwitch.reviewSwitch('cloud');

  expect(app.getStorageMode()).toBe('cloud');
});
