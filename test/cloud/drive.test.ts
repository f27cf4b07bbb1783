import { selectNewestVersion } from '@/services/cloud/resolve-conflicts';
import { createAudioFile } from '../support/audio-files';
import { ALBUM_FILES, createCloudApp, readRoots } from '../support/cloud-app';
import { createSourceDirectory } from '../support/library-app';

const ONE_SONG = { 'Blue/1.flac': ALBUM_FILES['Blue/1.flac'] };

test('a scan lists cloud-only files by name and directory, and downloads none', async () => {
  const app = await createCloudApp({ cloudFiles: ONE_SONG });

  expect(await app.listTracks()).toMatchObject([
    { title: '1', album: 'Blue', downloadState: 'cloudOnly' },
  ]);
  expect(await app.drive.listDownloadRequests()).toEqual([]);
});

test('a file from another device appears without a manual rescan', async () => {
  const app = await createCloudApp();
  await app.addCloudFile('New.flac', {});

  await expect.poll(app.listTitles).toEqual(['New']);
});

test("ignores the drive's trash", async () => {
  const app = await createCloudApp({ cloudFiles: { '.Trash/Old.flac': {} } });

  expect(await app.listTitles()).toEqual([]);
});

test('an evicted file keeps its tags', async () => {
  const app = await createCloudApp({ cloudFiles: ONE_SONG });
  await app.downloadAllTracks();
  await app.drive.evictFiles();

  await expect.poll(app.listTracks).toMatchObject([{ title: 'One', downloadState: 'cloudOnly' }]);
});

test('an import goes to the cloud drive while it is the active storage', async () => {
  const app = await createCloudApp({ settings: { storageMode: 'cloud' } });
  await app.importFiles(createSourceDirectory({ 'Song.flac': {} }));

  expect(Object.keys(readRoots(app.directory).cloud)).toEqual(['Song.flac']);
});

test('deleting a cloud-only song removes it from the drive without a download', async () => {
  const app = await createCloudApp({ cloudFiles: ONE_SONG });
  await app.library.deleteTrackFiles(await app.listTrackIds());

  expect(readRoots(app.directory).cloud).toEqual({});
  expect(await app.drive.listDownloadRequests()).toEqual([]);
});

test('a deleted song does not return through its cloud-only second copy', async () => {
  const app = await createCloudApp({ localFiles: ONE_SONG, cloudFiles: ONE_SONG });
  await app.library.deleteTrackFiles(await app.listTrackIds());
  await app.scan.scanLibrary();

  expect(await app.listTitles()).toEqual([]);
});

test('playlists, favorites and play counts return after a sign-out and a restart', async () => {
  const app = await createCloudApp({ cloudFiles: ONE_SONG });
  const { id } = await app.getTrack('1');
  const playlist = await app.playlists.createPlaylist('Road', [id]);
  await app.library.setFavorite(id, true);
  await app.library.recordPlay(id);
  await app.drive.setConditions({ availability: 'signedOut' });
  await expect.poll(app.listTitles).toEqual([]);
  await app.stopApp();

  const nextApp = await createCloudApp({ directory: app.directory });
  await nextApp.drive.setConditions({ availability: 'available' });

  await expect
    .poll(() => nextApp.playlists.listItems(playlist.id))
    .toMatchObject([{ track: { id, isFavorite: true, playCount: 1 } }]);
});

describe('a conflict', () => {
  async function createConflict(ageMs: number) {
    const app = await createCloudApp({ cloudFiles: ONE_SONG });
    await app.downloadAllTracks();
    const playlist = await app.playlists.createPlaylist('Road', await app.listTrackIds());
    const [{ modifiedAt }] = await app.drive.listFiles();
    const version = createAudioFile('flac', { ...ONE_SONG['Blue/1.flac'], title: 'Edited' });
    await app.drive.addConflict('Blue/1.flac', version, modifiedAt - ageMs);
    await expect.poll(app.drive.listFiles).toMatchObject([{ hasConflict: false }]);
    await app.scan.scanLibrary();
    return app.listPlaylistTitles(playlist.id);
  }

  test('a newer version replaces the file, also in its playlists', async () => {
    expect(await createConflict(-60_000)).toEqual(['Edited']);
  });

  test('an older version is discarded', async () => {
    expect(await createConflict(60_000)).toEqual(['One']);
  });

  test('a tie keeps the current version', () => {
    const versions = ['current', 'other'].map((id) => ({ id, modifiedAt: 5 }));
    expect(selectNewestVersion(versions).id).toBe('current');
  });

  test('of a cloud-only file waits for the download', async () => {
    const app = await createCloudApp({ cloudFiles: ONE_SONG });
    const listVersions = vi.spyOn(app.drive, 'listVersions');
    await app.drive.addConflict('Blue/1.flac', createAudioFile('flac'), Date.now());
    await app.scan.scanLibrary();

    expect(listVersions).not.toHaveBeenCalled();
  });
});
