import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { getFixturePath } from '../fixtures/audio/catalog';
import { createTestApp } from '../support/create-test-app';
import { waitForStatus } from '../support/playback-app';
import { renderApp } from '../support/render-app';
import { pressRole, pressText } from '../support/screen-actions';

test('a DSF file plays as PCM, and the badge reads "DSD64 → PCM 88.2"', async () => {
  const app = await createTestApp({ settings: { dsdOutput: 'pcm' } });
  copyFileSync(getFixturePath('tone.dsf'), path.join(app.musicDirectory, 'tone.dsf'));
  await app.services.scan.scanLibrary();
  const [track] = await app.services.library.listTracks({ type: 'all' });
  renderApp(app);

  await pressText(track.title);
  await pressRole('button', /^Now playing/);
  await waitForStatus(app, 'playing');

  expect(await screen.findByText('DSD64 → PCM 88.2')).toBeOnTheScreen();
  const { format, samples } = await app.output.pullUntilSilent();
  expect(format).toMatchObject({ sampleRate: 88_200, isDop: false });
  expect(samples.reduce((peak, sample) => Math.max(peak, sample), 0)).toBeCloseTo(0.5, 1);
});
