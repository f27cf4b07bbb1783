import { describe, expect, test } from 'vitest';
import { createLogSequence } from '@/lib/logarithmic-scale';
import type { EqualizerBand, EqualizerConfiguration } from '@/ports/audio-engine';
import { DEFAULT_GRAPHIC_DRAFT } from '@/services/equalizer/built-in-presets';
import {
  computeExpectedResponseDb,
  computeMaxErrorDb,
  encodeImpulseFile,
  measureResponseDb,
} from '../../dev/measurement/equalizer-response';
import { convertGainToDb, extractChannel, measureTone } from '../../dev/measurement/spectrum';
import {
  createRequest,
  createTestEngine,
  joinSamples,
  measureMaxError,
  measureMaxStep,
  measurePeak,
  writeConstantWav,
  writeTemporaryFile,
  writeWav,
} from './engine-harness';

const SAMPLE_RATES = [44_100, 96_000, 192_000];
const AUDIO_BAND = { min: 20, max: 20_000 };
const FREQUENCIES_HZ = createLogSequence(90, AUDIO_BAND);

const createPeak = (freqHz: number, gainDb: number, q = 1): EqualizerBand => ({
  type: 'peak',
  freqHz,
  gainDb,
  q,
});

const PARAMETRIC: EqualizerConfiguration = {
  mode: 'parametric',
  preampDb: -5.5,
  bands: [
    { type: 'lowShelf', freqHz: 105, gainDb: 6.5, q: 0.7 },
    createPeak(30, -12, 4),
    createPeak(3000, 12, 10),
    createPeak(8000, 25, 0.3),
    createPeak(16_000, -45, 0.35),
    { type: 'highShelf', freqHz: 10_000, gainDb: -3, q: 1.5 },
  ],
};

/** Like a headphone correction: a steep bass slope, and narrow treble resonances. */
const CURVE: EqualizerConfiguration = {
  mode: 'curve',
  preampDb: 1,
  bands: createLogSequence(127, AUDIO_BAND).map((freqHz, index) =>
    createPeak(
      freqHz,
      Math.max(-12, 4 - index * 0.8) + index / 10 + 5 * (index / 127) ** 2 * Math.sin(index),
    ),
  ),
};

const PREAMP_ONLY: EqualizerConfiguration = {
  ...DEFAULT_GRAPHIC_DRAFT.configuration,
  preampDb: -12,
};

function createGraphic(getGainDb: (index: number) => number): EqualizerConfiguration {
  const { configuration } = DEFAULT_GRAPHIC_DRAFT;
  return {
    ...configuration,
    bands: configuration.bands.map((band, index) => ({ ...band, gainDb: getGainDb(index) })),
  };
}

const createStereoTone = (freqHz: number, amplitude: number) =>
  Float64Array.from(
    { length: 2 * 44_100 },
    (_, index) => amplitude * Math.sin((2 * Math.PI * freqHz * (index >> 1)) / 44_100),
  );

async function startWithEqualizer(path: string, configuration: EqualizerConfiguration | null) {
  const engine = createTestEngine({ fadeDurationMs: 0 });
  engine.audioEngine.setEqualizer(configuration);
  engine.audioEngine.loadTrack(createRequest(1, path), 0);
  engine.audioEngine.play();
  await engine.output.waitUntilIdle();
  return engine;
}

async function render(path: string, configuration: EqualizerConfiguration) {
  return (await (await startWithEqualizer(path, configuration)).output.pullUntilSilent()).samples;
}

/** Changes the configuration after 100 ms of a 44.1 kHz file. */
async function renderChange(
  path: string,
  first: EqualizerConfiguration | null,
  second: EqualizerConfiguration | null,
) {
  const { audioEngine, output } = await startWithEqualizer(path, first);
  const before = (await output.pullFrames(4410)).samples;
  audioEngine.setEqualizer(second);
  await output.waitUntilIdle();
  return { before, after: (await output.pullUntilSilent()).samples };
}

async function measureResponse(
  configuration: EqualizerConfiguration,
  sampleRate: number,
  frequenciesHz: number[],
) {
  const samples = await render(
    writeTemporaryFile('impulse.wav', encodeImpulseFile(sampleRate)),
    configuration,
  );
  return measureResponseDb(samples, sampleRate, frequenciesHz);
}

async function measureErrorDb(
  configuration: EqualizerConfiguration,
  sampleRate: number,
  frequenciesHz: number[],
) {
  return computeMaxErrorDb(
    await measureResponse(configuration, sampleRate, frequenciesHz),
    computeExpectedResponseDb(configuration, sampleRate, frequenciesHz),
  );
}

describe.each(SAMPLE_RATES)('the rendered response at %i Hz', (sampleRate) => {
  test('is within 0.01 dB of the cookbook filters', async () => {
    expect(await measureErrorDb(PARAMETRIC, sampleRate, FREQUENCIES_HZ)).toBeLessThan(0.01);
  });

  test('is within 0.5 dB of a 127-point curve', async () => {
    const frequenciesHz = [...FREQUENCIES_HZ, ...CURVE.bands.map((band) => band.freqHz)];
    expect(await measureErrorDb(CURVE, sampleRate, frequenciesHz)).toBeLessThan(0.5);
  });

  test.each([
    ['all at +12 dB', () => 12],
    ['alternating between +12 and -12 dB', (index: number) => (index % 2 === 0 ? 12 : -12)],
    ['flat but for one', (index: number) => (index === 8 ? -12 : 0)],
  ])('is within 0.05 dB of graphic sliders %s', async (_pattern, getGainDb) => {
    const configuration = createGraphic(getGainDb);
    const frequenciesHz = configuration.bands.map((band) => band.freqHz);
    expect(await measureErrorDb(configuration, sampleRate, frequenciesHz)).toBeLessThan(0.05);
  });
});

test.each([PARAMETRIC, CURVE, createGraphic((index) => index - 4)])(
  'the drawn $mode response is the rendered one',
  async (configuration) => {
    const drawnDb = await createTestEngine().audioEngine.getFrequencyResponse(
      configuration,
      48_000,
      FREQUENCIES_HZ,
    );
    const renderedDb = await measureResponse(
      { ...configuration, preampDb: 0 },
      48_000,
      FREQUENCIES_HZ,
    );
    expect(computeMaxErrorDb(drawnDb, renderedDb)).toBeLessThan(0.05);
  },
);

test('every combination of graphic sliders at ±12 dB is met within 0.05 dB', async () => {
  const { audioEngine } = createTestEngine();
  const errorsDb = Array.from({ length: 1024 }, async (_, bits) => {
    const configuration = createGraphic((index) => ((bits >> index) & 1 ? 12 : -12));
    const { bands } = configuration;
    const responseDb = await audioEngine.getFrequencyResponse(
      configuration,
      44_100,
      bands.map((band) => band.freqHz),
    );
    return computeMaxErrorDb(
      responseDb,
      bands.map((band) => band.gainDb),
    );
  });
  expect(Math.max(...(await Promise.all(errorsDb)))).toBeLessThan(0.05);
});

test('graphic bands below the Nyquist frequency of an 8 kHz file keep their gains', async () => {
  expect(
    await measureErrorDb(
      createGraphic(() => 6),
      8000,
      [31, 250, 2000],
    ),
  ).toBeLessThan(0.05);
});

test('a band with a Q of 0 is refused', async () => {
  const configuration = { ...PARAMETRIC, bands: [createPeak(100, 3, 0)] };
  await expect(
    createTestEngine().audioEngine.getFrequencyResponse(configuration, 48_000, [100]),
  ).rejects.toThrow('q=0');
});

test.each([PARAMETRIC, CURVE])(
  '$mode output has the frame count of its source',
  async (configuration) => {
    expect(await render(writeConstantWav(0.9, 12_345), configuration)).toHaveLength(2 * 12_345);
  },
);

test('the filters run across a gapless transition', async () => {
  const tone = createStereoTone(100, 0.25);
  const { audioEngine, output } = await startWithEqualizer(
    writeWav(tone.subarray(0, 2 * 30_001)),
    CURVE,
  );
  audioEngine.setNextTrack(createRequest(2, writeWav(tone.subarray(2 * 30_001))));
  await output.waitUntilIdle();
  expect(
    measureMaxError((await output.pullUntilSilent()).samples, await render(writeWav(tone), CURVE)),
  ).toBeLessThan(1e-12);
});

test('a boost of a loud tone is limited without distortion', async () => {
  const boost: EqualizerConfiguration = {
    mode: 'parametric',
    preampDb: 0,
    bands: [createPeak(100, 12)],
  };
  const samples = await render(writeWav(createStereoTone(100, 0.9), { encoding: 'int24' }), boost);
  expect(measurePeak(samples)).toBeLessThanOrEqual(1);
  expect(measureTone(extractChannel(samples, 0, 2), 44_100, 100).thdNoiseDb).toBeLessThan(-100);
});

describe('a change during playback', () => {
  const getLevelDb = (samples: Float64Array, timeMs: number) =>
    convertGainToDb(samples[2 * Math.round(44.1 * timeMs)]! / 0.5);

  test('that lowers the level is complete within 50 ms', async () => {
    const { after } = await renderChange(writeConstantWav(0.5, 44_100), null, PREAMP_ONLY);
    expect(getLevelDb(after, 50)).toBeCloseTo(-12);
  });

  test('that raises the level takes about half a second', async () => {
    const { after } = await renderChange(writeConstantWav(0.5, 44_100), PREAMP_ONLY, null);
    expect([100, 260, 530].map((timeMs) => Math.round(getLevelDb(after, timeMs)))).toEqual([
      -8, -4, 0,
    ]);
  });

  test('does not click', async () => {
    const { before, after } = await renderChange(
      writeWav(createStereoTone(50, 0.25)),
      CURVE,
      PARAMETRIC,
    );
    // The tone alone steps by 0.0018.
    expect(measureMaxStep(joinSamples(before.subarray(-100), after))).toBeLessThan(0.0025);
  });

  test('that switches off returns to the exact source samples', async () => {
    const tone = createStereoTone(440, 0.7);
    const { after } = await renderChange(writeWav(tone, { encoding: 'float64' }), CURVE, null);
    expect(measureMaxError(after.subarray(-20_000), tone.subarray(-20_000))).toBe(0);
  });
});
