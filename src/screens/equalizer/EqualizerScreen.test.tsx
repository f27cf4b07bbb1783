import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { EqualizerSettingsRow } from '@/components/equalizer/EqualizerSettingsRow';
import type { SignalFormat } from '@/ports/audio-engine';
import { createTestApp, type TestApp } from '../../../test/support/create-test-app';
import { renderWithServices } from '../../../test/support/render-app';
import { EqualizerScreen } from './EqualizerScreen';

const FILTER_TEXT = [
  'Preamp: -5.6 dB',
  'Filter 1: ON PK Fc 1000 Hz Gain 3.2 dB Q 1.41',
  'Filter 2: ON PK Fc 16671 Hz Gain -40 dB Q 0.33',
].join('\n');

const getConfiguration = (app: TestApp) =>
  app.services.equalizer.store.getState().activeDraft.configuration;

async function renderScreen(importedText?: string, options?: Parameters<typeof createTestApp>[0]) {
  const app = await createTestApp(options);
  if (importedText !== undefined) await app.services.equalizer.importText(importedText, 'Studio');
  renderWithServices(app, <EqualizerScreen />);
  await screen.findByTestId('response-curve');
  return app;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function drag(testId: string, translationX: number, translationY: number) {
  fireGestureHandler(getByGestureTestId(testId), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { translationX, translationY },
    { state: State.END, translationX, translationY },
  ]);
}

function incrementSlider(name: string) {
  fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

describe('graphic mode', () => {
  test('the switch turns the equalizer on', async () => {
    const app = await renderScreen();
    fireEvent.press(screen.getByRole('switch', { name: 'Equalizer' }));
    expect(app.services.settings.store.getState().eqEnabled).toBe(true);
  });

  test('a chip loads its preset into the faders', async () => {
    await renderScreen();
    await pressButton('Bass boost');
    expect(
      await screen.findByRole('slider', { name: '31 Hz', value: { text: '+6.0 dB' } }),
    ).toBeOnTheScreen();
  });

  test('dragging a fader past the top stops at +12 dB', async () => {
    const app = await renderScreen();
    drag('gain-fader-250', 0, -500);
    expect(getConfiguration(app).bands[3]?.gainDb).toBe(12);
  });

  test('a screen reader can adjust a fader, which marks the preset as edited', async () => {
    await renderScreen();
    incrementSlider('1.00 kHz');
    expect(await screen.findByRole('button', { name: 'Flat (edited)' })).toBeOnTheScreen();
  });

  test('the curve follows an edit', async () => {
    await renderScreen();
    const flatPath = screen.getByTestId('response-curve').props.d;
    incrementSlider('1.00 kHz');
    await waitFor(() => expect(screen.getByTestId('response-curve').props.d).not.toBe(flatPath));
  });
});

describe('parametric mode', () => {
  test('dragging a handle down and right lowers its gain and raises its frequency', async () => {
    const app = await renderScreen(FILTER_TEXT);
    drag('band-handle-1', 40, 20);
    expect(getConfiguration(app).bands[0]?.gainDb).toBeLessThan(0);
    expect(getConfiguration(app).bands[0]?.freqHz).toBeGreaterThan(1200);
  });

  test('dragging an imported band sideways keeps its gain beyond -12 dB', async () => {
    const app = await renderScreen(FILTER_TEXT);
    drag('band-handle-2', -10, 0);
    expect(getConfiguration(app).bands[1]?.gainDb).toBe(-40);
  });

  test('a typed value with a decimal comma is applied exactly', async () => {
    const app = await renderScreen(FILTER_TEXT);
    await pressButton(/^Frequency: 1.00 kHz/);
    fireEvent.changeText(await screen.findByLabelText('Frequency (Hz)'), '1234,5');
    await pressButton('Done');
    expect(getConfiguration(app).bands[0]?.freqHz).toBe(1234.5);
  });

  test('a typed value out of range shows the range', async () => {
    await renderScreen(FILTER_TEXT);
    await pressButton(/^Preamp: /);
    fireEvent.changeText(await screen.findByLabelText('Preamp (dB)'), '13');
    await pressButton('Done');
    expect(await screen.findByText('Enter a number from -12 to 12.')).toBeOnTheScreen();
  });

  test('an added band is selected', async () => {
    await renderScreen(FILTER_TEXT);
    await pressButton('Add band');
    expect(await screen.findByRole('heading', { name: 'Band 3' })).toBeOnTheScreen();
  });
});

describe('presets', () => {
  test('saving adds a selected chip', async () => {
    await renderScreen();
    await pressButton('Save preset');
    fireEvent.changeText(await screen.findByLabelText('Preset name'), 'Desk');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Desk', selected: true })).toBeOnTheScreen();
  });

  test('saving an edited preset can update it', async () => {
    await renderScreen(FILTER_TEXT);
    incrementSlider('Gain');
    await screen.findByRole('button', { name: 'Studio (edited)' });
    await pressButton('Save preset');
    await pressButton('Update “Studio”');
    expect(await screen.findByRole('button', { name: 'Studio', selected: true })).toBeOnTheScreen();
  });

  test('the active chip offers Rename', async () => {
    await renderScreen(FILTER_TEXT);
    await pressButton('Studio');
    await pressButton('Rename');
    fireEvent.changeText(await screen.findByLabelText('Preset name'), 'Desk');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Desk' })).toBeOnTheScreen();
  });

  test('deleting a preset after a confirmation removes its chip', async () => {
    await renderScreen(FILTER_TEXT);
    await pressButton('Studio');
    await pressButton('Delete preset');
    await pressButton('Delete');
    expect(await screen.findByRole('button', { name: 'Flat', selected: true })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Studio' })).toBeNull());
  });
});

describe('import sheet', () => {
  test('importing a file says how many points were limited', async () => {
    const app = await renderScreen();
    const filePath = path.join(app.directory, 'Open-back GraphicEQ.txt');
    writeFileSync(filePath, 'GraphicEQ: 20 -15; 100 13; 1000 0');
    app.ports.filePicker.selectPaths([filePath]);
    await pressButton('Import GraphicEQ');
    await pressButton('Choose file');
    await screen.findByDisplayValue('Open-back');
    await pressButton('Import');
    expect(
      await screen.findByText('Preset “Open-back” added. 2 points were limited to ±12 dB.'),
    ).toBeOnTheScreen();
  });

  test('an empty clipboard says what to do', async () => {
    await renderScreen();
    await pressButton('Import GraphicEQ');
    await pressButton('Paste');
    expect(await screen.findByText(/no text to paste/)).toBeOnTheScreen();
  });
});

test('says that DoP bypasses the equalizer', async () => {
  const app = await renderScreen();
  app.services.playback.store.setState({ format: { isDop: true } as SignalFormat });
  expect(await screen.findByText('Bypassed during DoP')).toBeOnTheScreen();
});

test('shows French labels and decimal commas', async () => {
  await renderScreen(FILTER_TEXT, { languageCodes: ['fr'] });
  expect(
    screen.getByRole('slider', { name: 'Préampli', value: { text: '−5,6 dB' } }),
  ).toBeOnTheScreen();
});

test('the settings row names the active preset', async () => {
  const app = await createTestApp();
  app.services.equalizer.selectPreset('lateNight');
  renderWithServices(app, <EqualizerSettingsRow />);
  expect(await screen.findByText('Late night')).toBeOnTheScreen();
});
