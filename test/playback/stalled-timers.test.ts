import path from 'node:path';
import { selectQueueRows } from '@/database/queries/queue.queries';
import { SAVE_DELAY_MS } from '@/services/playback/storage/playback-autosave';
import { writeAudioFile } from '../support/audio-files';
import { registerCleanup } from '../support/cleanup';
import { createPlaybackApp, playSongs, renderAudibleTitle } from '../support/playback-app';

/** Android stops JavaScript timers in the background, which suspends a scan at its next yield. */
async function createAppWithStalledScan() {
  const app = await createPlaybackApp();
  writeAudioFile(path.join(app.musicDirectory, 'new.flac'));
  const { setTimeout } = globalThis;
  const stalledCallbacks = [];
  const spy = vi
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((callback, delayMs) =>
      delayMs === 0 ? stalledCallbacks.push(callback) : setTimeout(callback, delayMs),
    );
  registerCleanup(() => {
    spy.mockRestore();
    stalledCallbacks.forEach((callback) => callback());
  });
  void app.services.scan.scanLibrary();
  await expect.poll(() => stalledCallbacks.length).toBeGreaterThan(0);
  return app;
}

test('a stalled scan does not delay playback', async () => {
  const app = await createAppWithStalledScan();

  await playSongs(app, ['A', 'B']);

  expect(await renderAudibleTitle(app)).toBe('A');
});

test('a stalled scan does not delay the saving of the queue', async () => {
  const app = await createAppWithStalledScan();

  await playSongs(app, ['A', 'B']);
  app.ports.backgroundTimer.advanceTime(SAVE_DELAY_MS);

  await expect.poll(() => selectQueueRows(app.services.database.orm)).toHaveLength(2);
});
