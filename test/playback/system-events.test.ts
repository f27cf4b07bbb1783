import {
  ALBUM_CONTEXT,
  createPlaybackApp,
  getPlayback,
  playSongs,
  renderAudibleTitle,
  renderAudio,
  requestSongs,
  waitForStatus,
} from '../support/playback-app';

async function createPlayingApp() {
  const app = await createPlaybackApp();
  await playSongs(app, ['A', 'B', 'C']);
  return app;
}

describe('routes', () => {
  test.each(['headphones', 'bluetooth', 'usbDac'])(
    'pauses when %s disconnects',
    async (deviceId) => {
      const app = await createPlayingApp();
      app.ports.audioRouteMonitor.connectDevice(deviceId);

      app.ports.audioRouteMonitor.disconnectDevice();

      await waitForStatus(app, 'paused');
      expect(await renderAudibleTitle(app)).toBeNull();
    },
  );

  test('a track that was loading at the disconnection does not start on the speaker', async () => {
    const app = await createPlaybackApp();
    app.ports.audioRouteMonitor.connectDevice('usbDac');
    requestSongs(app, ['A']);

    app.ports.audioRouteMonitor.disconnectDevice();

    await waitForStatus(app, 'paused');
    expect(await renderAudibleTitle(app)).toBeNull();
  });

  test('continues at the rate of a newly connected device', async () => {
    const app = await createPlayingApp();

    app.ports.audioRouteMonitor.connectDevice('headphones');

    await app.output.waitUntilIdle();
    expect(getPlayback(app)).toMatchObject({
      status: 'playing',
      format: { outputSampleRate: 48_000 },
    });
  });
});

describe('the end of an interruption', () => {
  test('resumes the playback that it paused', async () => {
    const app = await createPlayingApp();
    app.ports.mediaSession.beginInterruption();
    await waitForStatus(app, 'paused');

    app.ports.mediaSession.endInterruption(true);

    expect(await renderAudibleTitle(app)).toBe('A');
  });

  test('does not resume unless the system recommends it', async () => {
    const app = await createPlayingApp();
    app.ports.mediaSession.beginInterruption();
    await waitForStatus(app, 'paused');

    app.ports.mediaSession.endInterruption(false);

    expect(getPlayback(app).status).toBe('paused');
  });

  test('does not resume playback that was already paused', async () => {
    const app = await createPlayingApp();
    app.services.playback.pause();
    app.ports.mediaSession.beginInterruption();
    await app.output.waitUntilIdle();

    app.ports.mediaSession.endInterruption(true);

    expect(getPlayback(app).status).toBe('paused');
  });

  test('does not resume if the headphones were unplugged meanwhile', async () => {
    const app = await createPlayingApp();
    app.ports.audioRouteMonitor.connectDevice('headphones');
    app.ports.mediaSession.beginInterruption();
    app.ports.audioRouteMonitor.disconnectDevice();
    await app.output.waitUntilIdle();

    app.ports.mediaSession.endInterruption(true);

    expect(getPlayback(app).status).toBe('paused');
  });
});

describe('the media session', () => {
  const getSessionTitles = (app) =>
    app.ports.mediaSession.getPublishedState().items.map((item) => item.title);

  test('shows the queue and the current song', async () => {
    const app = await createPlaybackApp();

    await playSongs(app, ['A', 'B', 'C'], 1);

    await expect.poll(() => getSessionTitles(app)).toEqual(['A', 'B', 'C']);
    expect(app.ports.mediaSession.getPublishedState()).toMatchObject({
      status: 'playing',
      playWhenReady: true,
      currentIndex: 1,
    });
  });

  test('receives a bounded window of a 30,000-track shuffle', async () => {
    const app = await createPlaybackApp();
    const trackIds = new Array(30_000).fill(app.tracks.A.id);

    app.services.playback.playContext({ context: ALBUM_CONTEXT, trackIds, shuffle: true });

    await waitForStatus(app, 'playing');
    expect(getSessionTitles(app)).toHaveLength(41);
  });

  test('receives the position of a seek immediately', async () => {
    const app = await createPlayingApp();

    app.services.playback.seekTo(7000);

    expect(app.ports.mediaSession.getPublishedState().positionMs).toBe(7000);
  });

  test('is not updated for the progress of playback', async () => {
    const app = await createPlayingApp();
    await expect.poll(() => getSessionTitles(app)).toHaveLength(3);

    await renderAudio(app, 3000);

    expect(app.ports.mediaSession.getPublishedState().positionMs).toBe(0);
  });

  test.each([
    [{ type: 'pause' }, { status: 'paused' }],
    [{ type: 'togglePlayback' }, { status: 'paused' }],
    [{ type: 'next' }, { queue: { currentIndex: 1 } }],
    [{ type: 'seek', positionMs: 4000 }, { positionMs: 4000 }],
    [{ type: 'skipToItem', itemId: '3' }, { queue: { currentIndex: 2 } }],
    [{ type: 'setShuffle', shuffle: true }, { queue: { isShuffled: true } }],
    [{ type: 'setRepeat', repeat: 'one' }, { repeat: 'one' }],
  ])('runs the command %j', async (command, expectedState) => {
    const app = await createPlayingApp();

    app.ports.mediaSession.emitEvent(command);

    expect(getPlayback(app)).toMatchObject(expectedState);
  });

  test('marks the current song as a favorite', async () => {
    const app = await createPlayingApp();

    app.ports.mediaSession.emitEvent({ type: 'setFavorite', isFavorite: true });

    await expect
      .poll(app.ports.mediaSession.getPublishedState)
      .toMatchObject({ isFavorite: true, favoriteLabel: 'Remove from favorites' });
  });
});
