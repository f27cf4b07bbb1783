import { screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../test/support/create-test-app';
import { renderWithServices } from '../../../test/support/render-app';
import { pressRole, pressText, waitForTextRemoval } from '../../../test/support/screen-actions';
import { waitUntil } from '../../../test/support/wait-until';
import { SoundSettingsRows } from './SoundSettingsRows';

const getSettings = (app) => app.services.settings.store.getState();

async function renderRows(settings = {}) {
  const app = await createTestApp({ settings });
  renderWithServices(app, <SoundSettingsRows />);
  return app;
}

test('selects the ReplayGain mode', async () => {
  const app = await renderRows();

  await pressText('Track');

  expect(getSettings(app).replayGainMode).toBe('track');
});

test('the preamp steps by 0.5 dB and stops at +12 dB', async () => {
  await renderRows({ rgPreampDb: 11.5 });

  await pressRole('button', 'Raise the ReplayGain preamp');

  expect(await screen.findByText('+12.0 dB')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Raise the ReplayGain preamp' })).toBeDisabled();
});

test('choosing DoP without a DAC explains that PCM continues', async () => {
  await renderRows();

  await pressText('DoP');

  expect(await screen.findByText(/until you connect a USB DAC/)).toBeOnTheScreen();
});

describe('choosing DoP with a DAC', () => {
  async function beginSetup() {
    const app = await renderRows();
    app.ports.audioRouteMonitor.connectDevice('usbDac');
    await waitUntil(() => app.services.sound.store.getState().canRouteCarryDop);
    await pressText('DoP');
    await screen.findByText('DoP plays at full volume');
    return app;
  }

  async function playQuietTest(app) {
    await pressText('Yes, it has one');
    await pressText('Play the test');
    await waitUntil(app.output.isRunning);
    await app.output.pullUntilSilent();
  }

  test('confirms the DAC after the volume question and a clean tone', async () => {
    const app = await beginSetup();
    await playQuietTest(app);

    await pressText('A clean tone');

    expect(await screen.findByText('Stop using DoP with USB DAC')).toBeOnTheScreen();
    expect(getSettings(app).dopConfirmedRouteIds).toEqual(['usbDac']);
  });

  test('keeps PCM when the DAC has no volume control', async () => {
    const app = await beginSetup();

    await pressText('No, or I’m not sure');

    expect(await screen.findByText('Staying with PCM')).toBeOnTheScreen();
    expect(getSettings(app).dopConfirmedRouteIds).toEqual([]);
  });

  test('keeps PCM when the test sounds like noise', async () => {
    const app = await beginSetup();
    await playQuietTest(app);

    await pressText('Hiss, noise or nothing');

    expect(await screen.findByText(/doesn’t seem to understand DoP/)).toBeOnTheScreen();
    expect(getSettings(app).dopConfirmedRouteIds).toEqual([]);
  });

  test('offers a retry when the test cannot play', async () => {
    const app = await beginSetup();
    app.ports.mediaSession.setActivationAllowed(false);

    await pressText('Yes, it has one');
    await pressText('Play the test');

    await waitFor(() => expect(screen.getByText('Try again')).toBeOnTheScreen());
  });

  test('ends the setup when the DAC is unplugged', async () => {
    const app = await beginSetup();

    app.ports.audioRouteMonitor.disconnectDevice();

    await waitForTextRemoval('DoP plays at full volume');
  });
});
