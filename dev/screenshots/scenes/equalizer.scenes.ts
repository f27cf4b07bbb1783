import { createLogSequence } from '@/lib/logarithmic-scale';
import type { SignalFormat } from '@/ports/audio-engine';
import type { Scene, SceneContext } from '../scene';

const PARAMETRIC_TEXT = `Preamp: -5.5 dB
Filter 1: ON LSC Fc 80 Hz Gain 5.5 dB Q 0.70
Filter 2: ON PK Fc 230 Hz Gain -3.5 dB Q 1.10
Filter 3: ON PK Fc 1800 Hz Gain 4.5 dB Q 1.40
Filter 4: ON PK Fc 5400 Hz Gain -5.5 dB Q 3.20
Filter 5: ON HSC Fc 11000 Hz Gain 3 dB Q 0.70`;

const OPPOSING_BANDS_TEXT = `Filter 1: ON PK Fc 14 Hz Gain 4 dB Q 0.80
Filter 2: ON PK Fc 8000 Hz Gain 24 dB Q 0.30
Filter 3: ON PK Fc 16000 Hz Gain -44 dB Q 0.35`;

const CURVE_TEXT = `GraphicEQ: ${createLogSequence(127, { min: 20, max: 20_000 })
  .map((freqHz, index) => {
    const gainDb =
      5 * Math.cos(index / 22) + 3.5 * (index / 127) ** 2 * Math.sin(index / 2.2) - index / 16;
    return `${Math.round(freqHz)} ${(gainDb - (index > 118 ? 2 * (index - 118) : 0)).toFixed(1)}`;
  })
  .join('; ')}`;

const DOP_FORMAT: SignalFormat = {
  source: {
    container: 'dsf',
    codec: 'dsd',
    sampleRate: 2_822_400,
    bitDepth: 1,
    channelCount: 2,
    durationMs: 60_000,
  },
  isDop: true,
  decodedSampleRate: 176_400,
  outputSampleRate: 176_400,
  outputChannelCount: 2,
};

async function importPreset({ page, runInApp }: SceneContext, text: string, name: string) {
  await runInApp(
    async ({ services }, preset) =>
      void (await services.equalizer.importText(preset.text, preset.name)),
    { text, name },
  );
  await page.getByRole('button', { name }).waitFor();
}

async function selectWarmPreset({ page, translate, runInApp }: SceneContext) {
  await runInApp(({ services }) => services.equalizer.selectPreset('warm'));
  await page.getByRole('switch', { name: translate('equalizer.title'), checked: true }).waitFor();
}

async function submitImport({ page, translate }: SceneContext, text: string) {
  await page.getByRole('button', { name: translate('equalizer.import.title') }).click();
  await page.getByLabel(translate('equalizer.import.text')).fill(text);
  await page
    .getByRole('button', { name: translate('equalizer.import.submit'), exact: true })
    .click();
}

const equalizerScenes: Scene[] = [
  {
    name: 'off',
    setUp: ({ page }) => page.getByTestId('response-curve').waitFor({ state: 'attached' }),
  },
  { name: 'graphic', setUp: selectWarmPreset },
  {
    name: 'graphic-edited',
    async setUp(context) {
      await selectWarmPreset(context);
      await context.runInApp(({ services }) => {
        [12, 11.5, 10.5, -10.5, -11.5, -12].forEach((gainDb, index) =>
          services.equalizer.updateBand(index, { gainDb }),
        );
      });
    },
  },
  {
    name: 'parametric',
    async setUp(context) {
      const { page, translate } = context;
      await importPreset(context, PARAMETRIC_TEXT, 'Open-back');
      await page
        .getByRole('button', { name: `${translate('equalizer.band', { number: 3 })},` })
        .click();
    },
  },
  {
    name: 'parametric-out-of-range',
    setUp: (context) => importPreset(context, OPPOSING_BANDS_TEXT, 'In-ear'),
  },
  {
    name: 'typed-value',
    async setUp({ page, translate }) {
      await page.getByRole('button', { name: translate('equalizer.parameters.preampDb') }).click();
      await page.getByRole('textbox').fill('-15');
      await page.getByRole('button', { name: translate('common.done') }).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'curve',
    async setUp(context) {
      await submitImport(context, CURVE_TEXT);
      await context.page.getByText(context.translate('equalizer.curveDescription')).waitFor();
    },
  },
  {
    name: 'import',
    async setUp({ page, translate }) {
      await page.getByRole('button', { name: translate('equalizer.import.title') }).click();
      await page.getByText(translate('equalizer.import.subtitle')).waitFor();
    },
  },
  {
    name: 'import-error',
    async setUp(context) {
      await submitImport(context, 'foo');
      await context.page.getByText(context.translate('equalizer.import.failed')).waitFor();
    },
  },
  {
    name: 'preset-options',
    async setUp(context) {
      await importPreset(context, PARAMETRIC_TEXT, 'Open-back');
      await context.runInApp(({ services }) => services.equalizer.setPreamp(-6));
      await context.page.getByRole('button', { name: 'Open-back' }).click();
      await context.page.getByText(context.translate('equalizer.deletePreset')).waitFor();
    },
  },
  {
    name: 'save-preset',
    async setUp({ page, translate }) {
      await page.getByRole('button', { name: translate('equalizer.savePreset') }).click();
      await page.getByText(translate('equalizer.newPreset')).waitFor();
    },
  },
  {
    name: 'dop-bypass',
    async setUp(context) {
      await selectWarmPreset(context);
      await context.runInApp(
        ({ services }, format) => services.playback.store.setState({ format }),
        DOP_FORMAT,
      );
      await context.page.getByText(context.translate('equalizer.dopTitle')).waitFor();
    },
  },
];

export const scenes: Scene[] = equalizerScenes.map((scene) => ({
  ...scene,
  path: '/equalizer',
  dataPreset: 'emptyLibrary',
}));
