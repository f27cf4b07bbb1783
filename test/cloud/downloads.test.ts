import { TAG_READ_TIMEOUT_MS } from '@/services/cloud/track-downloads';
import { createPicture } from '../support/audio-files';
import { ALBUM_FILES, createCloudApp } from '../support/cloud-app';
import { getPlayback, getToast, waitForPreload, waitForStatus } from '../support/playback-app';

async function createAlbumApp(downloadMode = 'instant') {
  const app = await createCloudApp({ cloudFiles: ALBUM_FILES });
  await app.drive.setConditions({ downloadMode });
  const getProgress = () => Object.fromEntries(app.cloud.store.getState().progressByPath);
  return { ...app, getProgress };
}

describe('playing a cloud-only song', () => {
  test('downloads it and reads its tags first', async () => {
    const app = await createAlbumApp();
    await app.playAllTracks();
    await waitForStatus(app, 'playing');

    expect(getPlayback(app).currentTrack).toMatchObject({ title: 'One', downloadState: 'local' });
  });

  test('starts without its tags if the scan takes too long', async () => {
    const app = await createAlbumApp();
    vi.spyOn(app.scan, 'scanLibrary').mockReturnValue(new Promise(() => {}));
    const startTimer = vi.spyOn(app.ports.backgroundTimer, 'startTimer');
    const preparation = app.cloud.prepareTrack(await app.getTrack('1'));
    await expect.poll(() => startTimer).toHaveBeenCalled();
    app.ports.backgroundTimer.advanceTime(TAG_READ_TIMEOUT_MS);

    expect(await preparation).toMatchObject({ status: 'ready', track: { title: '1' } });
  });

  test('fetches the next song ahead, and no other', async () => {
    const app = await createAlbumApp();
    await app.playAllTracks();
    await waitForPreload(app);

    expect(await app.drive.listDownloadRequests()).toEqual(['Blue/1.flac', 'Blue/2.flac']);
  });

  test('reports the progress', async () => {
    const app = await createAlbumApp('stalled');
    await app.playAllTracks();

    await expect.poll(app.getProgress).toEqual({ 'Blue/1.flac': 0.4 });
    expect(await app.listDownloadStates()).toEqual(['downloading', 'cloudOnly', 'cloudOnly']);
  });

  test('offers a retry after a failure', async () => {
    const app = await createAlbumApp('failing');
    await app.playAllTracks();
    await waitForStatus(app, 'error');
    await app.drive.setConditions({ downloadMode: 'instant' });
    getToast(app).action.onPress();
    await waitForStatus(app, 'playing');

    expect(getPlayback(app).currentTrack.title).toBe('One');
  });

  test('passes over it offline', async () => {
    const app = await createCloudApp({ cloudFiles: ALBUM_FILES, localFiles: { 'Z.flac': {} } });
    app.ports.networkMonitor.setOnline(false);
    await app.playAllTracks();
    await waitForStatus(app, 'playing');

    expect(getPlayback(app).currentTrack.title).toBe('Z');
  });

  test('aborts when the network is lost during the download', async () => {
    const app = await createAlbumApp('stalled');
    const preparation = app.cloud.prepareTrack(await app.getTrack('1'));
    await expect.poll(app.getProgress).not.toEqual({});
    app.ports.networkMonitor.setOnline(false);

    expect(await preparation).toEqual({ status: 'offline' });
    expect((await app.getTrack('1')).downloadState).toBe('cloudOnly');
  });

  test('downloads a file that was evicted after its row was read', async () => {
    const app = await createAlbumApp();
    await app.downloadAllTracks();
    const staleTrack = await app.getTrack('One');
    await app.drive.evictFiles();
    await app.cloud.prepareTrack(staleTrack);

    expect(await app.drive.isDownloaded('Blue/1.flac')).toBe(true);
  });

  test("fetches its directory's cover too", async () => {
    const app = await createAlbumApp();
    await app.drive.addRemoteFile('Blue/cover.png', createPicture(1));
    await app.scan.scanLibrary();
    await app.cloud.prepareTrack(await app.getTrack('1'));

    await expect.poll(async () => (await app.getTrack('One')).artworkPath).not.toBeNull();
  });
});

describe('downloading a collection', () => {
  test('downloads each song once, also if it is repeated', async () => {
    const app = await createAlbumApp();
    const trackIds = await app.listTrackIds();
    await Promise.all([
      app.cloud.downloadTracks([...trackIds, ...trackIds]),
      app.cloud.downloadTracks(trackIds),
    ]);

    expect(await app.drive.listDownloadRequests()).toEqual(Object.keys(ALBUM_FILES));
  });

  test('offers to retry the failed songs', async () => {
    const app = await createAlbumApp('failing');
    await app.downloadAllTracks();
    expect(await app.listDownloadStates()).toEqual(['error', 'error', 'error']);

    await app.drive.setConditions({ downloadMode: 'instant' });
    getToast(app).action.onPress();

    await expect.poll(app.listTitles).toEqual(['One', 'Three', 'Two']);
  });

  test('is refused without enough space', async () => {
    const app = await createAlbumApp();
    app.ports.fileStorage.getAvailableBytes = async () => 0;
    await app.downloadAllTracks();

    expect(getToast(app).message).toMatch(/^Not enough space/);
    expect(await app.drive.listDownloadRequests()).toEqual([]);
  });

  test('a cancellation makes the songs cloud-only again', async () => {
    const app = await createAlbumApp('stalled');
    void app.cloud.downloadTracks(await app.listTrackIds());
    await expect.poll(app.getProgress).not.toEqual({});
    app.cloud.cancelDownloads();

    await expect.poll(app.listDownloadStates).toEqual(['cloudOnly', 'cloudOnly', 'cloudOnly']);
  });

  test('a cancellation leaves the download that playback waits for', async () => {
    const app = await createAlbumApp('stalled');
    await app.playAllTracks();
    await expect.poll(app.getProgress).not.toEqual({});
    void app.cloud.downloadTracks(await app.listTrackIds());
    await expect.poll(() => app.cloud.store.getState().batch).not.toBeNull();
    app.cloud.cancelDownloads();
    await app.drive.setConditions({ downloadMode: 'instant' });
    await waitForStatus(app, 'playing');

    expect(getPlayback(app).currentTrack.title).toBe('One');
  });
});

test('a download that a killed process left behind is cloud-only at the next launch', async () => {
  const app = await createAlbumApp();
  await app.library.setDownloadState(await app.listTrackIds(), 'downloading');
  await app.stopApp();

  const nextApp = await createCloudApp({ directory: app.directory });
  expect(await nextApp.listDownloadStates()).toEqual(['cloudOnly', 'cloudOnly', 'cloudOnly']);
});
