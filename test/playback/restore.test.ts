import { renameSync, rmSync } from 'node:fs';
import { selectQueueRows } from '@/database/queries/queue.queries';
import { SAVE_DELAY_MS } from '@/services/playback/storage/playback-autosave';
import { createTestApp } from '../support/create-test-app';
import {
  ALBUM_CONTEXT,
  createPlaybackApp,
  getPlayback,
  getSongPath,
  getToast,
  getTrackIds,
  listQueueTitles,
  playSongs,
  renderAudibleTitle,
  renderAudio,
  waitForStatus,
} from '../support/playback-app';

async function restartApp(app, options?) {
  return { ...(await app.restartApp(options)), tracks: app.tracks };
}

async function readSavedState(app) {
  return JSON.parse(await app.ports.keyValueStorage.getItem('playback'));
}

const countQueueRows = async (app) => (await selectQueueRows(app.services.database.orm)).length;

test('a killed process restores the queue, track and position, paused', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A', 'B', 'C'], 1);
  await renderAudio(app, 7000);
  app.ports.backgroundTimer.advanceTime(SAVE_DELAY_MS);
  const { positionMs } = getPlayback(app);
  await expect.poll(() => readSavedState(app)).toMatchObject({ positionMs });

  // The first app is not stopped, so it has no chance to save on exit.
  const nextApp = { ...(await createTestApp({ directory: app.directory })), tracks: app.tracks };

  expect(listQueueTitles(nextApp)).toEqual(['A', 'B', 'C']);
  expect(getPlayback(nextApp)).toMatchObject({
    status: 'paused',
    currentTrack: { title: 'B' },
    context: ALBUM_CONTEXT,
    positionMs,
  });
});

test('play continues from the restored position', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A']);
  app.services.playback.seekTo(8000);
  const nextApp = await restartApp(app);

  nextApp.services.playback.play();

  await waitForStatus(nextApp, 'playing');
  expect((await nextApp.output.pullUntilSilent()).frameCount).toBe(2 * 8000);
});

test('a play command that launched the app resumes the restored track', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A', 'B'], 1);

  const nextApp = await restartApp(app, {
    replacePorts({ mediaSession }) {
      mediaSession.emitEvent({ type: 'play' });
      return {};
    },
  });

  await waitForStatus(nextApp, 'playing');
  expect(await renderAudibleTitle(nextApp)).toBe('B');
});

test('a restored shuffle keeps its order and can still be switched off', async () => {
  const titles = ['A', 'B', 'C', 'D', 'E', 'F'];
  const app = await createPlaybackApp(titles);
  const trackIds = getTrackIds(app, titles);
  app.services.playback.playContext({ context: ALBUM_CONTEXT, trackIds, shuffle: true });
  const shuffledTitles = listQueueTitles(app);

  const nextApp = await restartApp(app);

  expect(listQueueTitles(nextApp)).toEqual(shuffledTitles);
  nextApp.services.playback.setShuffle(false);
  expect(listQueueTitles(nextApp)).toEqual(titles);
});

test('a play is not counted again after a restart', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A']);
  await renderAudio(app, 6000);
  const nextApp = await restartApp(app);

  nextApp.services.playback.play();
  await waitForStatus(nextApp, 'playing');
  await nextApp.output.pullUntilSilent();

  await waitForStatus(nextApp, 'paused');
  expect(await nextApp.services.library.getTrack(app.tracks.A.id)).toMatchObject({ playCount: 1 });
});

test('a restored file that has disappeared shows no error at launch', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A', 'B']);
  await app.stopApp();
  rmSync(getSongPath(app, 'A'));

  const nextApp = await restartApp(app);

  await waitForStatus(nextApp, 'paused');
  expect(getToast(nextApp)).toBeNull();
});

test('Play while the storage is unavailable keeps the track and its position', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A', 'B', 'C'], 1);
  app.services.playback.seekTo(8000);
  await app.stopApp();
  renameSync(app.musicDirectory, `${app.musicDirectory}-unmounted`);
  const nextApp = await restartApp(app);
  await nextApp.services.scan.scanLibrary();

  nextApp.services.playback.play();

  await waitForStatus(nextApp, 'paused');
  expect(getPlayback(nextApp)).toMatchObject({ queue: { currentIndex: 1 }, positionMs: 8000 });
});

test('an unreadable saved state restores the queue from its start', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A', 'B'], 1);
  await app.stopApp();
  await app.ports.keyValueStorage.setItem('playback', '{"positionMs":');

  const nextApp = await restartApp(app);

  expect(getPlayback(nextApp)).toMatchObject({ status: 'paused', currentTrack: { title: 'A' } });
});

test('the sound starts before the queue is written', async () => {
  const app = await createPlaybackApp();

  await playSongs(app, ['A', 'B']);

  expect(await renderAudibleTitle(app)).toBe('A');
  expect(await countQueueRows(app)).toBe(0);
});

test('leaving the app saves at once', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A', 'B']);

  app.ports.device.emitEvent({ type: 'enteredBackground' });

  await expect.poll(() => countQueueRows(app)).toBe(2);
});

test('Play next in a 30,000-track queue writes one row', async () => {
  const app = await createPlaybackApp();
  const countChanges = async () =>
    (await app.ports.sqlConnection.executeStatement('select total_changes()', []))[0][0];
  const trackIds = new Array(30_000).fill(app.tracks.A.id);
  app.services.playback.playContext({ context: ALBUM_CONTEXT, trackIds, startIndex: 100 });
  app.ports.backgroundTimer.advanceTime(SAVE_DELAY_MS);
  await expect.poll(() => readSavedState(app)).not.toBeNull();
  const previousChangeCount = await countChanges();

  app.services.playback.playNext([app.tracks.B.id]);
  app.ports.backgroundTimer.advanceTime(SAVE_DELAY_MS);

  await expect.poll(() => countQueueRows(app)).toBe(30_001);
  expect(await countChanges()).toBe(previousChangeCount + 1);
});

test('a failed save is shown and playback continues', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A']);
  app.ports.keyValueStorage.setItem = () => Promise.reject(new Error('ENOSPC'));

  app.ports.backgroundTimer.advanceTime(SAVE_DELAY_MS);

  await expect.poll(() => getToast(app)?.message).toMatch(/queue couldn’t be saved/);
  expect(await renderAudibleTitle(app)).toBe('A');
});
