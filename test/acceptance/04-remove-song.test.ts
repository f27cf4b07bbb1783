import { existsSync } from 'node:fs';
import { createLibraryApp } from '../support/library-app';

test('a song removed with the default setting keeps its file and stays out of a rescan', async () => {
  const app = await createLibraryApp({ 'kept.flac': {}, 'removed.flac': {} });
  expect(app.settings.store.getState().removeLibraryOnly).toBe(true);

  await app.library.removeTracks([(await app.getTrack('removed')).id]);
  expect(await app.listTitles()).toEqual(['kept']);
  expect(existsSync(app.getPath('removed.flac'))).toBe(true);

  await app.stopApp();
  const rescannedApp = await createLibraryApp({}, { directory: app.directory });
  expect(await rescannedApp.listTitles()).toEqual(['kept']);
});
