import { expect, test, vi } from 'vitest';
import type { TestApp } from '../../../test/support/create-test-app';
import { addSongs, createAppWithSongs, findTrack } from '../../../test/support/hands-free-app';

const SAMPLE_ITEM_COUNT = 7;

const listItems = ({ ports }: TestApp) =>
  ports.systemSearchIndex.getItems().map(({ title, subtitle }) => `${title} (${subtitle})`);
const getSentItemCount = ({ ports }: TestApp) =>
  ports.systemSearchIndex.store.getState().sentItemCount;

async function createIndexedApp() {
  const app = await createAppWithSongs();
  await app.services.systemSearch.updateIndex();
  return app;
}

test('indexes the songs, albums and artists of a scan', async () => {
  const app = await createAppWithSongs();

  await expect
    .poll(() => listItems(app).sort())
    .toEqual([
      'Après la pluie (Élodie Vasseur · Les Marées)',
      'Blue Hour (Marlowe · Harbour Lights)',
      'Harbour Lights (Album · Marlowe)',
      'Les Marées (Album · Élodie Vasseur)',
      'Marlowe (Artist)',
      'Slack Water (Marlowe · Harbour Lights)',
      'Élodie Vasseur (Artist)',
    ]);
});

test('sends the songs last, so that a full index still has the other kinds', async () => {
  const app = await createIndexedApp();
  await app.services.playlists.createPlaylist('Road');
  await app.services.systemSearch.updateIndex();

  app.ports.systemSearchIndex.emitEvent({ type: 'reindexRequested' });
  await app.services.systemSearch.updateIndex();

  const kinds = new Set(app.ports.systemSearchIndex.getItems().map(({ kind }) => kind));
  expect([...kinds]).toEqual(['playlist', 'artist', 'album', 'song']);
});

test('sends only the new items after a later scan', async () => {
  const app = await createIndexedApp();

  await addSongs(app, [{ title: 'Drift', artist: 'Marlowe', album: 'Tides' }], 'later');
  await app.services.systemSearch.updateIndex();

  expect(getSentItemCount(app)).toBe(SAMPLE_ITEM_COUNT + 2);
});

test('deletes a removed song, with its emptied album and artist', async () => {
  const app = await createIndexedApp();

  await app.services.library.removeTracks([(await findTrack(app, 'Après la pluie')).id]);

  await expect.poll(() => listItems(app).filter((item) => item.includes('Élodie'))).toEqual([]);
  expect(listItems(app)).toHaveLength(4);
});

test('updates a renamed playlist', async () => {
  const app = await createIndexedApp();
  const { id } = await app.services.playlists.createPlaylist('Road');
  await expect.poll(() => listItems(app)).toContain('Road (Playlist)');

  await app.services.playlists.renamePlaylist(id, 'Night drive');

  await expect.poll(() => listItems(app)).toContain('Night drive (Playlist)');
  expect(listItems(app)).not.toContain('Road (Playlist)');
});

test('sends nothing after a restart', async () => {
  const app = await createIndexedApp();
  const { systemSearchIndex } = app.ports;

  const nextApp = await app.restartApp({ replacePorts: () => ({ systemSearchIndex }) });
  await nextApp.services.scan.scanLibrary();
  await nextApp.services.systemSearch.updateIndex();

  expect(getSentItemCount(nextApp)).toBe(SAMPLE_ITEM_COUNT);
});

test('rebuilds an index that the system lost between launches', async () => {
  const app = await (await createIndexedApp()).restartApp();

  await expect.poll(() => listItems(app)).toHaveLength(SAMPLE_ITEM_COUNT);
});

test('sends everything again when the system asks', async () => {
  const app = await createIndexedApp();

  app.ports.systemSearchIndex.emitEvent({ type: 'reindexRequested' });

  await expect.poll(() => getSentItemCount(app)).toBe(2 * SAMPLE_ITEM_COUNT);
});

test('sends a batch that the system refused on the next update', async () => {
  const app = await createIndexedApp();
  const logError = vi.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  vi.spyOn(app.ports.systemSearchIndex, 'applyBatch').mockRejectedValueOnce(new Error('Busy'));
  await app.services.playlists.createPlaylist('Road');
  await expect.poll(() => logError).toHaveBeenCalled();

  await app.services.systemSearch.updateIndex();

  expect(listItems(app)).toContain('Road (Playlist)');
});

test('translates the labels on a language change without sending the songs again', async () => {
  const app = await createIndexedApp();

  await app.services.settings.updateSettings({ language: 'fr' });
  await app.services.systemSearch.updateIndex();

  expect(listItems(app)).toContain('Marlowe (Artiste)');
  expect(getSentItemCount(app)).toBe(SAMPLE_ITEM_COUNT + 4);
});
