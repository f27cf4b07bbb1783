import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';
import type { CarPage } from '@/ports/car-screen';
import { createPicture } from '../../../test/support/audio-files';
import { createTestApp, type TestApp } from '../../../test/support/create-test-app';
import {
  addSongs,
  createAppWithSongs,
  createSongs,
  findTrack,
  getPlaybackState,
  getPlayingTitle,
  loadCarPage,
  SAMPLE_SONGS,
} from '../../../test/support/hands-free-app';

const listTitles = (page: CarPage) => page.rows.map(({ title }) => title);
const findNodeId = (page: CarPage, title: string) =>
  page.rows.find((row) => row.title === title)!.nodeId;
const playNode = ({ ports }: TestApp, nodeId: string) =>
  ports.carScreen.sendRequest({ type: 'playNode', nodeId });
const getTabs = ({ ports }: TestApp) => ports.carScreen.store.getState().tabs;

async function followRows(app: TestApp, tabId: string, titles: string[]) {
  let page = await loadCarPage(app, tabId);
  for (const title of titles) page = await loadCarPage(app, findNodeId(page, title));
  return page;
}

test('lists all songs from A to Z under a shuffle row', async () => {
  const page = await loadCarPage(await createAppWithSongs(), 'songs');

  expect(listTitles(page)).toEqual(['Shuffle', 'Après la pluie', 'Blue Hour', 'Slack Water']);
});

test('lists Artists and then Albums under Browse', async () => {
  const page = await loadCarPage(await createAppWithSongs(), 'browse');

  expect(listTitles(page)).toEqual(['Artists', 'Albums']);
});

test('leads from an artist to the songs of an album, in track order', async () => {
  const app = await createAppWithSongs();

  const page = await followRows(app, 'browse', ['Artists', 'Marlowe', 'Harbour Lights']);

  expect(listTitles(page)).toEqual(['Shuffle', 'Slack Water', 'Blue Hour']);
});

test.each([
  ['songs', 'No music yet'],
  ['favorites', 'No favorites yet'],
  ['playlists', 'No playlists yet'],
  ['browse', 'No music yet'],
])('explains the empty %s tab', async (tabId, title) => {
  const page = await loadCarPage(await createTestApp(), tabId);

  expect(page).toMatchObject({ rows: [], emptyState: { title } });
});

test('gives a row the absolute path of its artwork', async () => {
  const app = await createAppWithSongs([{ title: 'Drift', picture: createPicture(1) }]);

  expect(existsSync((await loadCarPage(app, 'songs')).rows[1].artworkPath!)).toBe(true);
});

test('labels the ranges of a long list with their first and last titles', async () => {
  const page = await loadCarPage(await createAppWithSongs(createSongs(25, 1)), 'songs');

  expect(listTitles(page).slice(1)).toEqual([
    'Song 1 – Song 11',
    'Song 12 – Song 22',
    'Song 23 – Song 25',
  ]);
});

test.each([
  ['artists', 'Artist 1 – Artist 11'],
  ['albums', 'Album 1 – Album 11'],
])('labels the ranges of a long list of %s', async (nodeId, expectedTitle) => {
  const songs = Array.from({ length: 13 }, (_, index) => ({
    title: `Song ${index + 1}`,
    artist: `Artist ${index + 1}`,
    album: `Album ${index + 1}`,
  }));

  const page = await loadCarPage(await createAppWithSongs(songs), nodeId);

  expect(listTitles(page)[0]).toBe(expectedTitle);
});

test('leads back from a range that replaced its list', async () => {
  const app = await createAppWithSongs(createSongs(25, 1));

  const page = await followRows(app, 'songs', ['Song 12 – Song 22', 'Back']);

  expect(page).toEqual(await loadCarPage(app, 'songs'));
});

test('shows the whole list in place of a range that no longer exists', async () => {
  const app = await createAppWithSongs();

  expect(await loadCarPage(app, 'songs@7@3')).toEqual(await loadCarPage(app, 'songs'));
});

test('plays the selected song although the list changed after it was drawn', async () => {
  const app = await createAppWithSongs();
  const nodeId = findNodeId(await loadCarPage(app, 'songs'), 'Blue Hour');
  await addSongs(app, [{ title: 'Aardvark' }], 'later');

  await playNode(app, nodeId);

  await expect.poll(() => getPlayingTitle(app)).toBe('Blue Hour');
});

test('starts at the selected entry of a playlist that has a song twice', async () => {
  const app = await createAppWithSongs();
  const { id } = await findTrack(app, 'Blue Hour');
  await app.services.playlists.createPlaylist('Road', [id, id]);

  await playNode(app, (await followRows(app, 'playlists', ['Road'])).rows[2].nodeId);

  expect(getPlaybackState(app).queue.currentIndex).toBe(1);
});

test('shuffles a list from its shuffle row', async () => {
  const app = await createAppWithSongs();

  await playNode(app, findNodeId(await loadCarPage(app, 'songs'), 'Shuffle'));

  expect(getPlaybackState(app).queue.isShuffled).toBe(true);
});

test('refuses a song that was removed after it was drawn', async () => {
  const app = await createAppWithSongs();
  const nodeId = findNodeId(await loadCarPage(app, 'songs'), 'Blue Hour');
  await app.services.library.removeTracks([(await findTrack(app, 'Blue Hour')).id]);

  expect(await playNode(app, nodeId)).toEqual({
    type: 'error',
    message: 'That’s no longer in your library',
  });
});

test.each(['', 'album/gone', 'nonsense'])('has no page for the id "%s"', async (nodeId) => {
  await expect(loadCarPage(await createTestApp(), nodeId)).rejects.toThrow('error');
});

test('returns playable rows for a search', async () => {
  const app = await createAppWithSongs();
  const reply = await app.ports.carScreen.sendRequest({
    type: 'search',
    text: 'blue',
    maxRowCount: 12,
  });

  await playNode(app, reply.page.rows[0].nodeId);

  await expect.poll(() => getPlayingTitle(app)).toBe('Blue Hour');
});

test('asks the car to reload after a scan', async () => {
  const app = await createTestApp();
  await app.services.scan.scanLibrary();
  const tabs = getTabs(app);

  await addSongs(app, SAMPLE_SONGS);

  expect(getTabs(app)).not.toBe(tabs);
});

test('renames the tabs after a language change', async () => {
  const app = await createTestApp();

  await app.services.settings.updateSettings({ language: 'fr' });

  expect(getTabs(app)[1].title).toBe('Favoris');
});
