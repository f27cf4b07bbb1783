import { screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../test/support/create-test-app';
import {
  createAppWithSongs,
  findTrack,
  getPlayingTitle,
} from '../../../test/support/hands-free-app';
import { renderApp } from '../../../test/support/render-app';

test('a song link plays the song', async () => {
  const app = await createAppWithSongs();

  renderApp(app, `/open/song/${(await findTrack(app, 'Blue Hour')).id}`);

  await waitFor(() => expect(getPlayingTitle(app)).toBe('Blue Hour'));
});

test('a playlist link opens the page of the playlist', async () => {
  const app = await createAppWithSongs();
  const { id } = await app.services.playlists.createPlaylist('Road');

  renderApp(app, `/open/playlist/${id}`);

  expect(await screen.findByRole('heading', { name: 'Road' })).toBeOnTheScreen();
});

test.each([
  ['/open/album/gone', 'That’s no longer in your library'],
  ['/open/podcast/1', 'Clarino couldn’t open that link'],
  ['/no/such/page', 'Clarino couldn’t open that link'],
])('%s opens the library with a message', async (location, message) => {
  renderApp(await createAppWithSongs(), location);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await screen.findByText('Blue Hour')).toBeOnTheScreen();
});

test('a link before the first run opens the storage choice', async () => {
  renderApp(await createTestApp({ settings: { storageMode: null } }), '/open/now-playing');

  expect(await screen.findByText('This device only')).toBeOnTheScreen();
});
