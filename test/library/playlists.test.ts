import { createPicture } from '../support/audio-files';
import { createLibraryApp } from '../support/library-app';

/** Creates the playlist "Road" with the tracks a, b, c and d. */
async function createAppWithPlaylist() {
  const app = await createLibraryApp({ 'a.flac': {}, 'b.flac': {}, 'c.flac': {}, 'd.flac': {} });
  const trackIds = await app.library.listTrackIds({ type: 'all' });
  const { id } = await app.playlists.createPlaylist('Road', trackIds);
  const entryIds = (await app.playlists.listItems(id)).map((item) => item.entryId);
  const getOrder = async () => (await app.listPlaylistTitles(id)).join('');
  return { ...app, id, trackIds, entryIds, getOrder };
}

test('numbers duplicate names, ignoring case and surrounding spaces', async () => {
  const { playlists } = await createLibraryApp();

  for (const name of ['Road', ' road ', 'Road']) await playlists.createPlaylist(name);

  expect((await playlists.listPlaylists()).map(({ name }) => name)).toEqual([
    'Road',
    'road (2)',
    'Road (3)',
  ]);
});

test('keeps a numbered name within 100 characters', async () => {
  const { playlists } = await createLibraryApp();
  await playlists.createPlaylist('🎵'.repeat(100));

  expect((await playlists.createPlaylist('🎵'.repeat(100))).name).toBe(`${'🎵'.repeat(96)} (2)`);
});

test.each([
  ['blank', ' \n\u200b'],
  ['tooLong', 'x'.repeat(101)],
])('refuses a name that is %s', async (problem, name) => {
  const { playlists } = await createLibraryApp();

  await expect(playlists.createPlaylist(name)).rejects.toThrow(problem);
});

test('does not number a playlist that is renamed to its own name', async () => {
  const { playlists, id } = await createAppWithPlaylist();

  await playlists.renamePlaylist(id, 'ROAD');

  expect(await playlists.getPlaylist(id)).toMatchObject({ name: 'ROAD' });
});

test.each([
  [0, 3, 'bcda'],
  [3, 0, 'dabc'],
  [0, 1, 'bacd'],
  [2, 1, 'acbd'],
  [1, 1, 'abcd'],
])('moves the entry at %i to %i', async (fromIndex, toIndex, expectedOrder) => {
  const app = await createAppWithPlaylist();

  await app.playlists.moveEntry(app.entryIds[fromIndex], toIndex);

  expect(await app.getOrder()).toBe(expectedOrder);
});

test('counts only visible entries in the index of a move', async () => {
  const app = await createAppWithPlaylist();
  await app.library.removeTracks([app.trackIds[0]]);

  await app.playlists.moveEntry(app.entryIds[3], 1);

  expect(await app.getOrder()).toBe('bdc');
});

test('restores a removed entry at its position', async () => {
  const app = await createAppWithPlaylist();

  const entry = await app.playlists.removeEntry(app.entryIds[1]);
  expect(await app.getOrder()).toBe('acd');

  await app.playlists.restoreEntry(entry);
  expect(await app.getOrder()).toBe('abcd');
});

test('holds a track twice as independent entries', async () => {
  const app = await createAppWithPlaylist();
  await app.playlists.addTracks(app.id, [app.trackIds[0]]);

  await app.playlists.removeEntry(app.entryIds[0]);

  expect(await app.getOrder()).toBe('bcda');
});

test('deleting a playlist keeps its tracks', async () => {
  const app = await createAppWithPlaylist();

  await app.playlists.deletePlaylist(app.id);

  expect(await app.playlists.listPlaylists()).toEqual([]);
  expect(await app.listTracks()).toHaveLength(4);
});

test('totals the visible tracks', async () => {
  const app = await createAppWithPlaylist();

  await app.library.removeTracks([app.trackIds[0]]);

  expect(await app.playlists.getPlaylist(app.id)).toMatchObject({
    trackCount: 3,
    durationMs: 3000,
  });
});

test('builds the mosaic from the first four distinct pictures', async () => {
  const seeds = [5, 5, null, 4, 3, 5, 2, 1];
  const app = await createLibraryApp(
    Object.fromEntries(
      seeds.map((seed, index) => [`${index}.flac`, seed ? { picture: createPicture(seed) } : {}]),
    ),
  );
  const tracks = await app.listTracks();

  const playlist = await app.playlists.createPlaylist(
    'Road',
    tracks.map((track) => track.id),
  );

  expect(playlist.artworkPaths).toEqual([0, 3, 4, 6].map((index) => tracks[index].artworkPath));
});

test('refuses a fifth pin', async () => {
  const { playlists } = await createLibraryApp();
  const results = [];

  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    results.push(await playlists.setPinned((await playlists.createPlaylist(name)).id, true));
  }

  expect(results).toEqual([true, true, true, true, false]);
  expect(await playlists.listPinnedPlaylists()).toHaveLength(4);
});
