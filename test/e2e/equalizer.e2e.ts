import type { Locator } from 'playwright-core';
import { openPreview, translate } from './open-preview';

const FILTER_TEXT = [
  'Preamp: -5.6 dB',
  'Filter 1: ON PK Fc 1834 Hz Gain 4.3 dB Q 1.41',
  'Filter 2: ON PK Fc 14 Hz Gain -2.7 dB Q 0.71',
].join('\n');

async function openEqualizer() {
  const { page, app, runInApp } = await openPreview('emptyLibrary');
  await runInApp(({ router }) => router.push('/equalizer'));
  const getButton = (name: string) => app.getByRole('button', { name, exact: true });

  return {
    app,
    getButton,
    getConfiguration: () =>
      runInApp(({ services }) => services.equalizer.store.getState().activeDraft.configuration),
    async dragFromCenter(locator: Locator, distanceX: number, distanceY: number) {
      await locator.hover();
      const { x, y, width, height } = (await locator.boundingBox())!;
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + distanceX, y + height / 2 + distanceY, { steps: 12 });
      await page.mouse.up();
    },
    async importFilters() {
      await getButton(translate('equalizer.import.title')).click();
      await app.getByLabel(translate('equalizer.import.text')).fill(FILTER_TEXT);
      await getButton(translate('equalizer.import.submit')).click();
      await app
        .getByRole('heading', { name: translate('equalizer.band', { number: 1 }) })
        .waitFor();
    },
  };
}

test('dragging a fader up raises only its band', async () => {
  const { app, dragFromCenter, getConfiguration } = await openEqualizer();

  await dragFromCenter(app.getByRole('slider', { name: '250 Hz' }), 0, -48);

  await expect
    .poll(async () => (await getConfiguration()).bands.filter(({ gainDb }) => gainDb > 4))
    .toMatchObject([{ freqHz: 250 }]);
});

test('dragging a parametric handle down and left lowers its gain and frequency', async () => {
  const { app, dragFromCenter, getConfiguration, importFilters } = await openEqualizer();
  await importFilters();

  await dragFromCenter(app.getByRole('button', { name: /^Band 1,/ }), -60, 60);

  await expect
    .poll(async () => (await getConfiguration()).bands[0])
    .toSatisfy(({ freqHz, gainDb }) => freqHz < 800 && gainDb < -3);
});

test('showing imported bands on the sliders does not round their values', async () => {
  const { app, getButton, getConfiguration, importFilters } = await openEqualizer();
  await importFilters();

  await getButton(translate('equalizer.nextBand')).click();
  await app.getByText('14 Hz', { exact: true }).waitFor();
  await getButton(translate('equalizer.previousBand')).click();
  await app.getByText('1.83 kHz').waitFor();

  expect(await getConfiguration()).toMatchObject({
    preampDb: -5.6,
    bands: [
      { freqHz: 1834, gainDb: 4.3, q: 1.41 },
      { freqHz: 14, gainDb: -2.7, q: 0.71 },
    ],
  });
});
