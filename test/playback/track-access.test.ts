import { createPlaybackService } from '@/services/playback/playback.service';
import { registerCleanup } from '../support/cleanup';
import {
  createPlaybackApp,
  getPlayback,
  getToast,
  playSongs,
  renderAudibleTitle,
  requestSongs,
  waitForStatus,
} from '../support/playback-app';

/** Replaces the app's playback with one whose preparation of each title is `getStatus(title)`. */
async function createAppWithTrackAccess(getStatus) {
  const app = await createPlaybackApp();
  await app.services.playback.dispose();
  const preparedTitles = [];
  const trackAccess = {
    async prepareTrack(track) {
      preparedTitles.push(track.title);
      return { status: await getStatus(track.title), track };
    },
  };
  const playback = createPlaybackService({ ...app.ports, ...app.services, trackAccess });
  await playback.start();
  registerCleanup(playback.dispose);
  return { ...app, services: { ...app.services, playback }, preparedTitles };
}

test('stays loading and silent until the download ends', async () => {
  let finishDownload;
  const download = new Promise((resolve) => (finishDownload = resolve));
  const app = await createAppWithTrackAccess((title) => (title === 'B' ? download : 'ready'));
  await playSongs(app, ['A', 'B']);

  app.services.playback.skipToNext();
  await expect.poll(() => getPlayback(app).currentTrack.title).toBe('B');
  expect(getPlayback(app).status).toBe('loading');
  expect(await renderAudibleTitle(app)).toBeNull();
  finishDownload('ready');

  await waitForStatus(app, 'playing');
  expect(await renderAudibleTitle(app)).toBe('B');
});

test('fetches the next track ahead, and no other', async () => {
  const app = await createAppWithTrackAccess(() => 'ready');

  await playSongs(app, ['A', 'B', 'C']);

  await expect.poll(() => app.preparedTitles).toEqual(['A', 'B']);
});

test('starts no download while paused', async () => {
  const app = await createAppWithTrackAccess(() => 'ready');
  await app.services.library.setDownloadState([app.tracks.C.id], 'cloudOnly');
  await playSongs(app, ['C', 'A'], 1);
  app.services.playback.pause();

  app.services.playback.skipToPrevious();

  await waitForStatus(app, 'paused');
  expect(getPlayback(app).currentTrack.title).toBe('C');
  expect(app.preparedTitles).toEqual(['A']);
});

test('passes over a track that is offline, without the 3 s wait', async () => {
  const app = await createAppWithTrackAccess((title) => (title === 'A' ? 'offline' : 'ready'));

  await playSongs(app, ['A', 'B']);

  expect(await renderAudibleTitle(app)).toBe('B');
  expect(getToast(app).message).toBe('“A” isn’t downloaded, and you’re offline.');
});

test('Previous passes over an offline track backwards', async () => {
  const app = await createAppWithTrackAccess((title) => (title === 'B' ? 'offline' : 'ready'));
  await playSongs(app, ['A', 'B', 'C'], 2);

  app.services.playback.skipToPrevious();

  await waitForStatus(app, 'playing');
  expect(await renderAudibleTitle(app)).toBe('A');
});

test('stops after one pass when every track is offline under repeat all', async () => {
  const app = await createAppWithTrackAccess(() => 'offline');
  app.services.playback.setRepeat('all');

  requestSongs(app, ['A', 'B', 'C']);

  await waitForStatus(app, 'paused');
  expect(app.preparedTitles).toEqual(['A', 'B', 'C']);
});

test.each(['off', 'all'])(
  'keeps the track and its position when nothing further is downloaded, under repeat %s',
  async (repeat) => {
    let status = 'ready';
    const app = await createAppWithTrackAccess(() => status);
    const { playback } = app.services;
    playback.setRepeat(repeat);
    await playSongs(app, ['A', 'B', 'C'], 1);
    playback.seekTo(8000);
    playback.releaseEngine();
    status = 'offline';

    playback.play();

    await waitForStatus(app, 'paused');
    expect(getPlayback(app)).toMatchObject({ currentTrack: { title: 'B' }, positionMs: 8000 });
  },
);

test('a failed download offers a retry that plays the track', async () => {
  let status = 'failed';
  const app = await createAppWithTrackAccess(() => status);
  requestSongs(app, ['A', 'B']);
  await waitForStatus(app, 'error');
  status = 'ready';

  getToast(app).action.onPress();

  await waitForStatus(app, 'playing');
  expect(await renderAudibleTitle(app)).toBe('A');
});
