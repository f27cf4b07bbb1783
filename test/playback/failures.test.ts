import { copyFileSync, rmSync, writeFileSync } from 'node:fs';
import { getFixturePath } from '../fixtures/audio/catalog';
import {
  createPlaybackApp,
  getPlayback,
  getSongPath,
  getToast,
  playSongs,
  renderAudibleTitle,
  requestSongs,
  waitForStatus,
} from '../support/playback-app';

const damageFile = (app, title) => writeFileSync(getSongPath(app, title), 'not audio'.repeat(100));

test('the toast names the song and the cause', async () => {
  const app = await createPlaybackApp();
  rmSync(getSongPath(app, 'A'));

  requestSongs(app, ['A', 'B']);

  await waitForStatus(app, 'error');
  expect(getToast(app)).toMatchObject({
    tone: 'error',
    message: 'Couldn’t play “A”. The file was moved or deleted.',
  });
});

test('the toast gives the cause that the engine reports', async () => {
  const app = await createPlaybackApp();
  damageFile(app, 'A');

  requestSongs(app, ['A']);

  await waitForStatus(app, 'error');
  expect(getToast(app).message).toBe('Couldn’t play “A”. The file’s format isn’t supported.');
});

test.each([
  ['encrypted.m4a', 'The file is copy-protected (DRM).'],
  ['unsupported-ac3.m4a', 'The file’s codec isn’t supported.'],
])('the toast for %s says: %s', async (fixtureName, expectedCause) => {
  const app = await createPlaybackApp([{ title: 'A', format: 'm4a' }]);
  copyFileSync(getFixturePath(fixtureName), getSongPath(app, 'A'));

  requestSongs(app, ['A']);

  await waitForStatus(app, 'error');
  expect(getToast(app).message).toBe(`Couldn’t play “A”. ${expectedCause}`);
});

test('skips 3 s after an error, on the background timer', async () => {
  const app = await createPlaybackApp();
  damageFile(app, 'A');
  requestSongs(app, ['A', 'B']);
  await waitForStatus(app, 'error');

  app.ports.backgroundTimer.advanceTime(2999);
  expect(getPlayback(app).status).toBe('error');
  app.ports.backgroundTimer.advanceTime(1);

  await waitForStatus(app, 'playing');
  expect(await renderAudibleTitle(app)).toBe('B');
});

test('Pause cancels the skip', async () => {
  const app = await createPlaybackApp();
  damageFile(app, 'A');
  requestSongs(app, ['A', 'B']);
  await waitForStatus(app, 'error');

  app.services.playback.pause();
  app.ports.backgroundTimer.advanceTime(3000);

  expect(getPlayback(app).queue.currentIndex).toBe(0);
});

test('a damaged next track is reported only when its turn comes', async () => {
  const app = await createPlaybackApp();
  damageFile(app, 'B');
  await playSongs(app, ['A', 'B', 'C']);
  expect(await renderAudibleTitle(app)).toBe('A');
  expect(getToast(app)).toBeNull();

  await app.output.pullUntilSilent();

  await waitForStatus(app, 'error');
  expect(getToast(app).message).toMatch(/“B”/);
});

test('stops after one pass when every track fails under repeat all', async () => {
  const app = await createPlaybackApp();
  for (const title of ['A', 'B', 'C']) damageFile(app, title);
  app.services.playback.setRepeat('all');
  requestSongs(app, ['A', 'B', 'C']);

  const failedTitles = [];
  do {
    app.ports.backgroundTimer.advanceTime(3000);
    await waitForStatus(app, 'error');
    failedTitles.push(getPlayback(app).currentTrack.title);
  } while (getPlayback(app).shouldPlay && failedTitles.length < 10);

  expect(failedTitles).toEqual(['A', 'B', 'C']);
});

test('stops when repeat one meets a failing track', async () => {
  const app = await createPlaybackApp();
  damageFile(app, 'A');
  app.services.playback.setRepeat('one');
  requestSongs(app, ['A', 'B']);
  await waitForStatus(app, 'error');

  app.ports.backgroundTimer.advanceTime(3000);

  expect(getPlayback(app)).toMatchObject({ status: 'error', shouldPlay: false });
});
