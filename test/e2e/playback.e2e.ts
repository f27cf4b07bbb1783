import { waitForStartup } from '../../dev/preview/automation/app-driver';
import { measureOutput } from './audio-output';
import { openPreview, translate } from './open-preview';

const AUDIBLE_AMPLITUDE = 0.02;

const SAMPLES_BY_FORMAT = [
  { format: 'FLAC 16/44.1', title: 'Blue Hour', sampleRate: 44_100 },
  { format: 'FLAC 24/96', title: 'Après la pluie', sampleRate: 96_000 },
  { format: 'ALAC', title: "L'Île aux cœurs", sampleRate: 44_100 },
  { format: 'DSF', title: 'First Light', sampleRate: 88_200 },
  { format: 'AAC', title: 'Jam Jar', sampleRate: 44_100 },
  { format: 'Opus', title: 'Aurora Lines', sampleRate: 48_000 },
  { format: 'MP3', title: 'Caldera', sampleRate: 44_100 },
  { format: 'DFF', title: 'Quantum', sampleRate: 88_200 },
  { format: 'Vorbis', title: 'III. Rondo', sampleRate: 44_100 },
  { format: 'WAV', title: 'Zero Crossing', sampleRate: 44_100 },
];

const getPlaybackState = ({ runInApp }) =>
  runInApp(({ services }) => {
    const { status, currentTrack, positionMs } = services.playback.store.getState();
    return { status, title: currentTrack?.title, positionMs };
  });

const getStoredPositionMs = ({ runInApp }) =>
  runInApp(
    async ({ ports }) => JSON.parse(await ports.keyValueStorage.getItem('playback'))?.positionMs,
  );

async function getAudibleSampleRate({ page }) {
  const output = await measureOutput(page);
  return output?.peakAmplitude > AUDIBLE_AMPLITUDE ? output.sampleRate : null;
}

async function pauseUntilSilent(preview) {
  await preview.app.getByRole('button', { name: translate('player.pause'), exact: true }).click();
  await expect.poll(async () => (await measureOutput(preview.page)).peakAmplitude).toBe(0);
}

test('the sample library plays in every format, at the rate of the source', async () => {
  const preview = await openPreview('sampleLibrary');
  // A short piece then cannot end, or give way to another, before it is measured.
  await preview.runInApp(({ services }) => services.playback.setRepeat('one'));

  for (const { format, title, sampleRate } of SAMPLES_BY_FORMAT) {
    await preview.app.getByPlaceholder(translate('library.search.songs')).fill(title);
    await preview.app.getByText(translate('common.songCount', { count: 1 })).waitFor();
    await preview.app.getByText(title).first().click();

    await expect.poll(() => getAudibleSampleRate(preview), { message: format }).toBe(sampleRate);
    expect((await getPlaybackState(preview)).title).toContain(title);
    await pauseUntilSilent(preview);
  }
});

test('a restart restores the song and its position, paused', async () => {
  const preview = await openPreview('sampleLibrary');
  await preview.app.getByText('Aurora Lines').click();
  await expect.poll(async () => (await getPlaybackState(preview)).positionMs).toBeGreaterThan(1500);
  await pauseUntilSilent(preview);
  const { positionMs } = await getPlaybackState(preview);
  // A reload kills the app without notice, and the save follows the pause after a short delay.
  await expect.poll(() => getStoredPositionMs(preview)).toBeCloseTo(positionMs, -3);

  await preview.page.reload();
  await waitForStartup(preview.page);

  await expect
    .poll(() => getPlaybackState(preview))
    .toEqual({
      status: 'paused',
      title: 'Aurora Lines',
      positionMs: expect.closeTo(positionMs, -3),
    });
});
