import { createPlaybackApp, playSongs, renderAudio } from '../support/playback-app';

async function measureRmsLevel(replayGainMode) {
  const song = { title: 'Loud', customTags: { REPLAYGAIN_TRACK_GAIN: '-6.00 dB' } };
  const app = await createPlaybackApp([song], { settings: { replayGainMode } });
  await playSongs(app, ['Loud']);
  const samples = await renderAudio(app, 2000);
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

test('a track tagged −6 dB plays at about half the level of ReplayGain off', async () => {
  const levelRatio = (await measureRmsLevel('track')) / (await measureRmsLevel('off'));

  expect(levelRatio).toBeCloseTo(0.501, 3);
});
