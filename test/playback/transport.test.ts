import {
  createPlaybackApp,
  getPlayback,
  getSongLevel,
  getToast,
  playSongs,
  renderAudibleTitle,
  renderAudio,
  waitForPreload,
  waitForStatus,
} from '../support/playback-app';

test('passes through loading to playing', async () => {
  const app = await createPlaybackApp();
  const statuses = new Set([getPlayback(app).status]);
  app.services.playback.store.subscribe(({ status }) => statuses.add(status));

  await playSongs(app, ['A', 'B'], 1);

  expect([...statuses]).toEqual(['idle', 'loading', 'playing']);
  expect(await renderAudibleTitle(app)).toBe('B');
});

test('pause silences the output, and play continues from the same position', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A']);
  await renderAudio(app, 2000);

  app.services.playback.pause();
  expect(await renderAudibleTitle(app)).toBeNull();
  app.services.playback.play();

  expect(await renderAudibleTitle(app)).toBe('A');
  expect(getPlayback(app).positionMs).toBeGreaterThanOrEqual(2000);
});

test('joins consecutive tracks without a gap', async () => {
  const app = await createPlaybackApp([{ title: 'A', durationMs: 1000 }, 'B']);
  await playSongs(app, ['A', 'B']);
  await waitForPreload(app);

  const samples = await renderAudio(app, 1500);

  const boundaryIndex = 8000 * 2;
  expect(samples.slice(boundaryIndex - 1, boundaryIndex + 1)).toEqual([
    getSongLevel(app, 'A'),
    getSongLevel(app, 'B'),
  ]);
  expect(getPlayback(app)).toMatchObject({ status: 'playing', currentTrack: { title: 'B' } });
});

test('the end of the queue pauses on its first track', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A', 'B'], 1);

  await app.output.pullUntilSilent();

  await waitForStatus(app, 'paused');
  expect(getPlayback(app)).toMatchObject({ currentTrack: { title: 'A' }, positionMs: 0 });
});

test.each([
  { repeat: 'one', expectedTitle: 'B' },
  { repeat: 'all', expectedTitle: 'A' },
])(
  'repeat $repeat follows the last track with $expectedTitle',
  async ({ repeat, expectedTitle }) => {
    const app = await createPlaybackApp();
    await playSongs(app, ['A', 'B'], 1);
    app.services.playback.setRepeat(repeat);
    await waitForPreload(app);

    await renderAudio(app, 10_000);

    expect(await renderAudibleTitle(app)).toBe(expectedTitle);
    expect(getPlayback(app).positionMs).toBeLessThan(1000);
  },
);

test.each([
  { positionMs: 2000, expectedTitle: 'A' },
  { positionMs: 4000, expectedTitle: 'B' },
])('Previous at $positionMs ms starts $expectedTitle', async ({ positionMs, expectedTitle }) => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A', 'B'], 1);
  await renderAudio(app, positionMs);

  app.services.playback.skipToPrevious();

  await waitForStatus(app, 'playing');
  expect(await renderAudibleTitle(app)).toBe(expectedTitle);
  expect(getPlayback(app).positionMs).toBeLessThan(1000);
});

test('after 50 rapid skips the title and the sound agree', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A', 'B', 'C']);
  app.services.playback.setRepeat('all');

  for (let skipCount = 0; skipCount < 50; skipCount++) {
    app.services.playback.skipToNext();
    await new Promise(setImmediate);
  }

  await waitForStatus(app, 'playing');
  expect(getPlayback(app).currentTrack.title).toBe('C');
  expect(await renderAudibleTitle(app)).toBe('C');
});

test('after 50 rapid seeks the position and the sound agree', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A']);

  for (let seekCount = 1; seekCount <= 50; seekCount++) {
    app.services.playback.seekTo(seekCount % 2 === 0 ? seekCount * 160 : 100);
    await new Promise(setImmediate);
  }
  await app.output.waitUntilIdle();

  expect(getPlayback(app).positionMs).toBe(8000);
  const { frameCount } = await app.output.pullUntilSilent();
  expect(frameCount / 8000).toBeCloseTo(2, 1);
});

test('stays paused and says why when the system refuses the audio session', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A']);
  app.services.playback.pause();
  app.ports.mediaSession.setActivationAllowed(false);

  app.services.playback.play();

  await waitForStatus(app, 'paused');
  expect(getToast(app).message).toMatch(/another app is using the audio/);
  expect(await renderAudibleTitle(app)).toBeNull();
});

test('stores the play count and the last-played time after half of the track', async () => {
  const app = await createPlaybackApp();
  await playSongs(app, ['A']);

  await renderAudio(app, 6000);

  await expect
    .poll(() => app.services.library.getTrack(app.tracks.A.id))
    .toMatchObject({ playCount: 1, lastPlayedAt: expect.any(Number) });
});
