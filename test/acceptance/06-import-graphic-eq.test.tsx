import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../support/create-test-app';
import { renderApp } from '../support/render-app';

async function pasteAndImport(text: string) {
  const app = await createTestApp();
  app.ports.clipboard.writeText(text);
  renderApp(app, '/equalizer');
  fireEvent.press(await screen.findByRole('button', { name: 'Import GraphicEQ' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Paste' }));
  await screen.findByDisplayValue(text);
  fireEvent.press(screen.getByRole('button', { name: 'Import' }));
  return app;
}

/** Returns the y coordinates of the drawn curve, from 20 Hz to 20 kHz. They grow downwards. */
function getCurveCoordinates(): number[] {
  const path: string = screen.getByTestId('response-curve').props.d;
  return path.split('L').map((point) => Number(point.split(' ')[1]));
}

test('pasting valid GraphicEQ text shows a new preset with its curve', async () => {
  await pasteAndImport('GraphicEQ: 20 6; 1000 0; 20000 -6');

  expect(await screen.findByRole('button', { name: 'Imported', selected: true })).toBeOnTheScreen();
  expect(screen.getByText('3 points')).toBeOnTheScreen();
  // The graph has 8 points per dB, with 0 dB at 120.
  await waitFor(() => expect(getCurveCoordinates().at(-1)).toBeCloseTo(168, 0));
  expect(Math.abs(getCurveCoordinates()[0]! - 72)).toBeLessThan(2);
});

test('pasting "foo" shows an error and creates no preset', async () => {
  const app = await pasteAndImport('foo');

  expect(await screen.findByText('Could not read GraphicEQ line')).toBeOnTheScreen();
  const { presets } = (await app.restartApp()).services.equalizer.store.getState();
  expect(presets.filter((preset) => !preset.isBuiltIn)).toEqual([]);
});
