import {
  createPlaybackApp,
  getPlayback,
  playSongs,
  waitForPreload,
  waitForStatus,
} from '../support/playback-app';

const MINUTE_MS = 60_000;

async function createPlayingApp() {
  const app = await createPlaybackApp();
  await playSongs(app, ['A', 'B']);
  await waitForPreload(app);
  return app;
}

test('pauses when the countdown ends', async () => {
  const app = await createPlayingApp();
  app.services.sleepTimer.startCountdown(15);

  app.ports.backgroundTimer.advanceTime(15 * MINUTE_MS - 1);
  expect(getPlayback(app).status).toBe('playing');
  app.ports.backgroundTimer.advanceTime(1);

  expect(getPlayback(app).status).toBe('paused');
  expect(app.services.sleepTimer.store.getState().timer).toBeNull();
});

test('a new countdown replaces the previous one', async () => {
  const app = await createPlayingApp();
  app.services.sleepTimer.startCountdown(5);

  app.services.sleepTimer.startCountdown(30);
  app.ports.backgroundTimer.advanceTime(5 * MINUTE_MS);

  expect(getPlayback(app).status).toBe('playing');
});

test('a countdown that expired while the app was suspended does not pause the next playback', async () => {
  const app = await createPlayingApp();
  app.services.sleepTimer.startCountdown(5);
  app.services.playback.pause();
  app.ports.device.advanceClock(480 * MINUTE_MS);

  app.services.playback.play();
  app.ports.backgroundTimer.advanceTime(5 * MINUTE_MS);

  expect(getPlayback(app).status).toBe('playing');
});

test('end of track plays no frame of the next track, and leaves that one ready', async () => {
  const app = await createPlayingApp();

  app.services.sleepTimer.pauseAtEndOfTrack();

  expect((await app.output.pullUntilSilent()).frameCount).toBe(10 * 8000);
  await waitForStatus(app, 'paused');
  expect(getPlayback(app)).toMatchObject({ currentTrack: { title: 'B' }, positionMs: 0 });
  expect(app.services.sleepTimer.store.getState().timer).toBeNull();
});

test('cancelling end of track restores the gapless transition', async () => {
  const app = await createPlayingApp();
  app.services.sleepTimer.pauseAtEndOfTrack();

  app.services.sleepTimer.cancelTimer();

  await waitForPreload(app);
  expect((await app.output.pullUntilSilent()).frameCount).toBe(20 * 8000);
});
