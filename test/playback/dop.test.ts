import path from 'node:path';
import { createDopTestTone } from '@/services/sound/dop-test-tone';
import { writeFileWithParents } from '../support/audio-files';
import {
  createPlaybackApp,
  getPlayback,
  playSongs,
  renderAudibleTitle,
  renderAudio,
  waitForPreload,
  waitForStatus,
} from '../support/playback-app';
import { waitUntil } from '../support/wait-until';

const SONGS = [{ title: 'Dsd', format: 'dsf', durationMs: 2000 }, 'Pcm'];
const CONFIRMED_SETTINGS = { dsdOutput: 'dop', dopConfirmedRouteIds: ['usbDac'] };

const getSound = (app) => app.services.sound.store.getState();

async function createAppWithDevice(deviceId, settings) {
  const app = await createPlaybackApp(SONGS, { settings });
  app.ports.audioRouteMonitor.connectDevice(deviceId);
  await waitUntil(() => getSound(app).canRouteCarryDop === (deviceId === 'usbDac'));
  return app;
}

async function startDopTest(app) {
  app.services.sound.playDopTest();
  await waitUntil(() => app.output.isRunning() && app.output.getFormat()?.isDop);
}

/** Returns the amplitudes of harmonics 1 to `harmonicCount` in one period of a signal. */
function measureHarmonics(period, harmonicCount) {
  return Array.from({ length: harmonicCount }, (_, harmonicIndex) => {
    const phaseStep = (2 * Math.PI * (harmonicIndex + 1)) / period.length;
    const correlate = (basis) =>
      period.reduce((sum, sample, index) => sum + sample * basis(phaseStep * index), 0);
    return (2 * Math.hypot(correlate(Math.cos), correlate(Math.sin))) / period.length;
  });
}

describe('the output of a DSD track', () => {
  test('is DoP on a confirmed DAC', async () => {
    const app = await createAppWithDevice('usbDac', CONFIRMED_SETTINGS);

    await playSongs(app, ['Dsd']);

    expect(app.output.getFormat()).toMatchObject({ isDop: true, sampleRate: 176_400 });
  });

  test.each([
    ['usbDac', { ...CONFIRMED_SETTINGS, dsdOutput: 'pcm' }, 'notSelected'],
    ['usbDac', { dsdOutput: 'dop' }, 'notConfirmed'],
    ['usbAdapter', { dsdOutput: 'dop', dopConfirmedRouteIds: ['usbAdapter'] }, 'rateUnsupported'],
    ['bluetooth', CONFIRMED_SETTINGS, 'routeNotUsb'],
    ['speaker', CONFIRMED_SETTINGS, 'routeNotUsb'],
  ])('is PCM on %s with %j, because of %s', async (deviceId, settings, expectedReason) => {
    const app = await createAppWithDevice(deviceId, settings);

    await playSongs(app, ['Dsd']);

    expect(app.output.getFormat().isDop).toBe(false);
    expect(getPlayback(app).dsdDecision).toBe(expectedReason);
  });

  test('is paused PCM after the DAC is unplugged', async () => {
    const app = await createAppWithDevice('usbDac', CONFIRMED_SETTINGS);
    await playSongs(app, ['Dsd']);

    app.ports.audioRouteMonitor.disconnectDevice();

    await expect
      .poll(() => getPlayback(app))
      .toMatchObject({ status: 'paused', dsdDecision: 'routeNotUsb', format: { isDop: false } });
  });

  test('changes to PCM at the same position when the confirmation is withdrawn', async () => {
    const app = await createAppWithDevice('usbDac', CONFIRMED_SETTINGS);
    await playSongs(app, ['Dsd']);
    app.services.playback.seekTo(1000);

    await app.services.sound.revokeDop();

    await expect
      .poll(() => getPlayback(app))
      .toMatchObject({ status: 'playing', positionMs: 1000, format: { isDop: false } });
  });

  test('is decided again for the preloaded track when the device changes', async () => {
    const app = await createAppWithDevice('usbDac', CONFIRMED_SETTINGS);
    await playSongs(app, ['Pcm', 'Dsd']);
    await waitForPreload(app);

    app.ports.audioRouteMonitor.connectDevice('bluetooth');

    await expect
      .poll(() => getPlayback(app).preload?.preparedTrack?.dsdDecision)
      .toBe('routeNotUsb');
  });
});

describe('the confirmation of a DAC', () => {
  test('is stored once the test has played', async () => {
    const app = await createAppWithDevice('usbDac', { dsdOutput: 'dop' });
    await startDopTest(app);
    await app.output.pullUntilSilent();

    await app.services.sound.confirmDop();

    expect(app.services.settings.store.getState().dopConfirmedRouteIds).toEqual(['usbDac']);
  });

  test('is refused before the test has played', async () => {
    const app = await createAppWithDevice('usbDac', { dsdOutput: 'dop' });

    await app.services.sound.confirmDop();

    expect(app.services.settings.store.getState().dopConfirmedRouteIds).toEqual([]);
  });

  test('is refused for a device that replaced the tested one', async () => {
    const app = await createAppWithDevice('usbDac', { dsdOutput: 'dop' });
    await startDopTest(app);
    await app.output.pullUntilSilent();
    app.ports.audioRouteMonitor.connectDevice('usbAdapter');

    await app.services.sound.confirmDop();

    expect(app.services.settings.store.getState().dopConfirmedRouteIds).toEqual([]);
  });
});

describe('the quiet test', () => {
  test('is a 441 Hz tone at −40 dBFS, with audible noise below −75 dBFS', async () => {
    const app = await createPlaybackApp([]);
    const tonePath = writeFileWithParents(
      path.join(app.directory, 'tone.dff'),
      createDopTestTone(),
    );
    app.ports.audioEngine.loadTrack(
      { loadId: 0, path: tonePath, linearGain: 1, dsdOutput: 'pcm' },
      0,
    );
    app.ports.audioEngine.play();

    const leftSamples = (await renderAudio(app, 200)).filter((_, index) => index % 2 === 0);

    // 200 frames are one period at 88.2 kHz, and harmonic 45 is the last below 20 kHz.
    const [toneAmplitude, ...noiseAmplitudes] = measureHarmonics(leftSamples.slice(-200), 45);
    expect(20 * Math.log10(toneAmplitude)).toBeCloseTo(-40, 1);
    expect(20 * Math.log10(Math.hypot(...noiseAmplitudes))).toBeLessThan(-75);
  });

  test('does not play when the output refuses DoP', async () => {
    const app = await createAppWithDevice('usbDac', { dsdOutput: 'dop' });
    app.output.changeRoute({ canCarryDop: false });

    app.services.sound.playDopTest();

    await expect.poll(() => getSound(app).dopTestStatus).toBe('refused');
    expect(await renderAudio(app, 100)).toEqual([]);
  });

  test('keeps the position of the song that it paused', async () => {
    const app = await createAppWithDevice('usbDac', { dsdOutput: 'dop' });
    await playSongs(app, ['Pcm']);
    app.services.playback.seekTo(4000);

    await startDopTest(app);
    await app.output.pullUntilSilent();

    expect(getPlayback(app)).toMatchObject({ status: 'paused', positionMs: 4000 });
  });

  test('is cancelled by a play command', async () => {
    const app = await createAppWithDevice('usbDac', { dsdOutput: 'dop' });
    await playSongs(app, ['Pcm']);
    await startDopTest(app);

    app.services.playback.play();

    await waitForStatus(app, 'playing');
    expect(getSound(app).dopTestStatus).toBe('idle');
    expect(await renderAudibleTitle(app)).toBe('Pcm');
  });
});
