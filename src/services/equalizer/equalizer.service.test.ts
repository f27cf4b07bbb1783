import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { createTemporaryDirectory } from '../../../test/support/cleanup';
import { createTestApp, type TestApp } from '../../../test/support/create-test-app';

const CURVE_TEXT = 'GraphicEQ: 20 -14; 1000 2; 20000 -0.5';

const getState = (app: TestApp) => app.services.equalizer.store.getState();
const getConfiguration = (app: TestApp) => getState(app).activeDraft.configuration;
const getUserPresets = (app: TestApp) =>
  getState(app).presets.filter((preset) => !preset.isBuiltIn);
const getUserPresetNames = (app: TestApp) => getUserPresets(app).map((preset) => preset.name);
const pressUndo = (app: TestApp) => app.services.toasts.store.getState().toast?.action?.onPress();

async function createEqualizerApp(options?: Parameters<typeof createTestApp>[0]) {
  const app = await createTestApp(options);
  return { app, equalizer: app.services.equalizer };
}

describe('editing', () => {
  test('starts switched off and flat', async () => {
    const { app } = await createEqualizerApp();
    expect(getState(app)).toMatchObject({ isEnabled: false, activeDraft: { presetId: 'flat' } });
  });

  test('an edit switches the equalizer on', async () => {
    const { app, equalizer } = await createEqualizerApp();
    equalizer.updateBand(0, { gainDb: 3 });
    expect(app.services.settings.store.getState().eqEnabled).toBe(true);
  });

  test('switching off removes the filters from the engine', async () => {
    const { app, equalizer } = await createEqualizerApp({ settings: { eqEnabled: true } });
    const setEqualizer = vi.spyOn(app.ports.audioEngine, 'setEqualizer');
    equalizer.setEnabled(false);
    expect(setEqualizer.mock.calls).toEqual([[null]]);
  });

  test('each mode keeps its own edits', async () => {
    const { app, equalizer } = await createEqualizerApp();
    equalizer.updateBand(2, { gainDb: -4 });
    equalizer.selectMode('parametric');
    equalizer.updateBand(2, { gainDb: 7 });
    equalizer.selectMode('graphic');
    expect(getConfiguration(app).bands[2]?.gainDb).toBe(-4);
  });

  test('unsaved edits and the switch survive a restart', async () => {
    const { app, equalizer } = await createEqualizerApp();
    equalizer.selectMode('parametric');
    equalizer.updateBand(1, { freqHz: 333, q: 2.5 });
    equalizer.setPreamp(-2);
    expect(getState(await app.restartApp())).toEqual(getState(app));
  });

  test('a new band goes into the widest gap', async () => {
    const { app, equalizer } = await createEqualizerApp();
    await equalizer.importText('Filter: ON PK Fc 50 Hz Gain 1 dB Q 1', 'One band');
    equalizer.addBand();
    expect(getConfiguration(app).bands[1]).toEqual({ type: 'peak', freqHz: 1000, gainDb: 0, q: 1 });
  });

  test('there are at most 10 parametric bands', async () => {
    const { app, equalizer } = await createEqualizerApp();
    equalizer.selectMode('parametric');
    for (let count = 0; count < 12; count++) equalizer.addBand();
    expect(getConfiguration(app).bands).toHaveLength(10);
  });

  test('Undo restores a removed band', async () => {
    const { app, equalizer } = await createEqualizerApp();
    equalizer.selectMode('parametric');
    const { bands } = getConfiguration(app);
    equalizer.removeBand(1);
    pressUndo(app);
    expect(getConfiguration(app).bands).toEqual(bands);
  });

  test('Undo restores the edits that selecting a preset discarded', async () => {
    const { app, equalizer } = await createEqualizerApp();
    equalizer.updateBand(0, { gainDb: -7 });
    equalizer.selectPreset('warm');
    pressUndo(app);
    expect(getConfiguration(app).bands[0]?.gainDb).toBe(-7);
  });
});

describe('presets', () => {
  test('saved, updated and renamed presets survive a restart, newest first', async () => {
    const { app, equalizer } = await createEqualizerApp();
    await equalizer.saveNewPreset('Desk');
    equalizer.updateBand(4, { gainDb: 2.5 });
    await equalizer.updateActivePreset();
    const { preset } = await equalizer.importText(CURVE_TEXT, 'Curve');
    await equalizer.renamePreset(preset.id, "Léa's; DROP TABLE");

    const presets = getUserPresets(await app.restartApp());

    expect(presets.map(({ name }) => name)).toEqual(["Léa's; DROP TABLE", 'Desk']);
    expect(presets[0]?.configuration).toEqual(preset.configuration);
    expect(presets[1]?.configuration.bands[4]?.gainDb).toBe(2.5);
  });

  test('a name that is taken gets a number', async () => {
    const { app, equalizer } = await createEqualizerApp();
    await Promise.all([equalizer.saveNewPreset('Warm'), equalizer.saveNewPreset('Warm')]);
    expect(getUserPresetNames(app)).toEqual(['Warm (3)', 'Warm (2)']);
  });

  test('a blank name is refused', async () => {
    const { equalizer } = await createEqualizerApp();
    await expect(equalizer.saveNewPreset('  ')).rejects.toThrow('blank');
  });

  test('a deleted preset is gone after a restart', async () => {
    const { app, equalizer } = await createEqualizerApp();
    const { preset } = await equalizer.importText(CURVE_TEXT, 'Curve');
    await equalizer.deletePreset(preset.id);
    expect(getUserPresets(await app.restartApp())).toEqual([]);
  });

  test('deleting the active preset returns to the graphic bands', async () => {
    const { app, equalizer } = await createEqualizerApp();
    equalizer.selectPreset('warm');
    const { preset } = await equalizer.importText(CURVE_TEXT, 'Curve');
    await equalizer.deletePreset(preset.id);
    expect(getState(app)).toMatchObject({ activeDraft: { presetId: 'warm' }, inactiveDrafts: [] });
  });

  test('a failed write adds no preset', async () => {
    const { app, equalizer } = await createEqualizerApp();
    await app.ports.sqlConnection.executeStatement(
      "create temp trigger failWrite before insert on eqBands begin select raise(fail, 'disk full'); end",
      [],
    );
    await expect(equalizer.saveNewPreset('Desk')).rejects.toThrow();
    expect([...getUserPresets(app), ...getUserPresets(await app.restartApp())]).toEqual([]);
  });

  test('built-in names follow the language', async () => {
    const { app } = await createEqualizerApp();
    await app.services.settings.updateSettings({ language: 'fr' });
    expect(getState(app).presets[0]?.name).toBe('Neutre');
  });
});

describe('import', () => {
  test('reports how many points were clamped', async () => {
    const { equalizer } = await createEqualizerApp();
    expect((await equalizer.importText(CURVE_TEXT, '')).clampedPointCount).toBe(1);
  });

  test.each([
    ['cancels the boost of one filter', ['Gain 4.5 dB'], -4.5],
    ['cancels the sum of overlapping filters', ['Gain 4 dB', 'Gain 3 dB'], -7],
    ['is 0 when opposing filters leave no boost', ['Gain 20 dB', 'Gain -20 dB'], 0],
  ])('a missing preamp %s', async (_title, gains, expectedPreampDb) => {
    const { app, equalizer } = await createEqualizerApp();
    await equalizer.importText(
      gains.map((gain) => `Filter: ON PK Fc 900 Hz ${gain} Q 8`).join('\n'),
      '',
    );
    expect(getConfiguration(app).preampDb).toBe(expectedPreampDb);
  });

  test('a picked file is named after the headphones', async () => {
    const { app, equalizer } = await createEqualizerApp();
    const filePath = path.join(createTemporaryDirectory(), 'Studio 600 GraphicEQ.txt');
    writeFileSync(filePath, CURVE_TEXT);
    app.ports.filePicker.selectPaths([filePath]);
    expect(await equalizer.pickTextFile()).toEqual({ name: 'Studio 600', text: CURVE_TEXT });
  });

  test('clipboard text over 100,000 characters is refused', async () => {
    const { app, equalizer } = await createEqualizerApp();
    app.ports.clipboard.writeText('a'.repeat(100_001));
    await expect(equalizer.readClipboardText()).rejects.toMatchObject({ problem: 'tooLong' });
  });

  test('a picked file over 100 KB is refused', async () => {
    const { app, equalizer } = await createEqualizerApp();
    const filePath = path.join(createTemporaryDirectory(), 'novel.txt');
    writeFileSync(filePath, 'a'.repeat(100_001));
    app.ports.filePicker.selectPaths([filePath]);
    await expect(equalizer.pickTextFile()).rejects.toMatchObject({ problem: 'tooLong' });
  });
});
