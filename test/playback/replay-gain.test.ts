import {
  createPlaybackApp,
  getSongLevel,
  playSongs,
  renderAudio,
  waitForPreload,
} from '../support/playback-app';

const createSong = (title, trackGainDb, albumGainDb) => ({
  title,
  durationMs: 3000,
  customTags: {
    REPLAYGAIN_TRACK_GAIN: `${trackGainDb} dB`,
    REPLAYGAIN_ALBUM_GAIN: `${albumGainDb} dB`,
  },
});

const SONGS = [createSong('A', -6, -3), createSong('B', -12, -3)];

const getGainDb = (app, title, sample) => 20 * Math.log10(sample / getSongLevel(app, title));

test('applies the album gain by default', async () => {
  const app = await createPlaybackApp(SONGS);
  await playSongs(app, ['A']);

  const samples = await renderAudio(app, 100);

  expect(getGainDb(app, 'A', samples.at(-1))).toBeCloseTo(-3, 3);
});

test('the gain changes at the exact sample of a gapless transition', async () => {
  const app = await createPlaybackApp(SONGS, { settings: { replayGainMode: 'track' } });
  await playSongs(app, ['A', 'B']);
  await waitForPreload(app);

  const samples = await renderAudio(app, 3100);

  const boundaryIndex = 3 * 8000 * 2;
  expect(getGainDb(app, 'A', samples[boundaryIndex - 1])).toBeCloseTo(-6, 3);
  expect(getGainDb(app, 'B', samples[boundaryIndex])).toBeCloseTo(-12, 3);
});

test('a preamp change reaches the track that is playing', async () => {
  const app = await createPlaybackApp(SONGS);
  await playSongs(app, ['A']);
  await renderAudio(app, 100);

  await app.services.settings.updateSettings({ rgPreampDb: -4 });

  expect(getGainDb(app, 'A', (await renderAudio(app, 1000)).at(-1))).toBeCloseTo(-7, 3);
});

test('a mode change reaches the preloaded track', async () => {
  const app = await createPlaybackApp(SONGS);
  await playSongs(app, ['A', 'B']);
  await waitForPreload(app);

  await app.services.settings.updateSettings({ replayGainMode: 'track' });

  expect(getGainDb(app, 'B', (await renderAudio(app, 3100)).at(-1))).toBeCloseTo(-12, 3);
});
