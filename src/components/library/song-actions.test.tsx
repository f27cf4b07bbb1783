import { existsSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createPlaybackApp,
  getSongPath,
  listQueueTitles,
  playSongs,
} from '../../../test/support/playback-app';
import { renderApp } from '../../../test/support/render-app';
import {
  longPressText,
  pressRole,
  pressText,
  typeText,
  waitForTextRemoval,
} from '../../../test/support/screen-actions';

const songs = ['Aurora', 'Blue Hour', 'Caldera'];

async function openSongActions(options) {
  const app = await createPlaybackApp(songs, options);
  renderApp(app);
  await longPressText('Caldera');
  return app;
}

test.each([
  ['Play next', ['Aurora', 'Caldera', 'Blue Hour']],
  ['Add to queue', ['Aurora', 'Caldera', 'Blue Hour']],
])('"%s" queues the song before the rest of the album', async (action, expectedTitles) => {
  const app = await openSongActions();
  await playSongs(app, ['Aurora', 'Blue Hour']);
  await pressText(action);

  await waitFor(() => expect(listQueueTitles(app)).toEqual(expectedTitles));
});

test('"Favorite" becomes "Remove from favorites"', async () => {
  await openSongActions();
  await pressText('Favorite');
  await screen.findByText('Added to favorites');
  await pressRole('tab', 'Favorites');
  await screen.findByText(/^1 song · /);
  await longPressText('Caldera');

  expect(await screen.findByText('Remove from favorites')).toBeOnTheScreen();
});

test('a failed save is reported', async () => {
  const app = await openSongActions();
  jest.spyOn(app.services.library, 'setFavorite').mockRejectedValue(new Error('Disk full'));
  await pressText('Favorite');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
});

test('"Add to playlist" appends to an existing playlist', async () => {
  const { services } = await openSongActions();
  const { id } = await services.playlists.createPlaylist('Road');
  await pressText('Add to playlist');
  await pressText('Road');

  await screen.findByText('Added to “Road”');
  expect(await services.playlists.listItems(id)).toMatchObject([{ track: { title: 'Caldera' } }]);
});

test('"Add to playlist" can create the playlist', async () => {
  const { services } = await openSongActions();
  await pressText('Add to playlist');
  await pressText('New playlist');
  await typeText('Playlist name', 'Dinner');
  await pressText('Create');

  await screen.findByText('Added to “Dinner”');
  expect(await services.playlists.listPlaylists()).toMatchObject([
    { name: 'Dinner', trackCount: 1 },
  ]);
});

test.each([
  ['Go to album', 'Harbour Lights'],
  ['Go to artist', 'Marlowe'],
])('"%s" opens that page', async (action, expectedHeading) => {
  await openSongActions();
  await pressText(action);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('"Go to artist" offers each artist of the song', async () => {
  renderApp(
    await createPlaybackApp([
      { title: 'Duet', format: 'flac', artist: 'Oru', albumArtist: 'Vasseur' },
    ]),
  );
  await longPressText('Duet');
  await pressText('Go to artist');
  await pressText('Vasseur');

  expect(await screen.findByRole('heading', { name: 'Vasseur' })).toBeOnTheScreen();
});

describe('"Remove" with the default setting', () => {
  async function removeSong() {
    const app = await openSongActions();
    await pressText('Remove');
    await screen.findByText(/its file is not deleted/);
    await pressText('Remove from library');
    await screen.findByText(/^2 songs · /);
    return app;
  }

  test('hides the row and keeps the file', async () => {
    const app = await removeSong();

    await waitForTextRemoval('Caldera');
    expect(existsSync(getSongPath(app, 'Caldera'))).toBe(true);
  });

  test('can be undone', async () => {
    await removeSong();
    await pressText('Undo');

    expect(await screen.findByText(/^3 songs · /)).toBeOnTheScreen();
  });
});

describe('"Remove" with "Remove from library only" off', () => {
  async function openSecondConfirmation() {
    const app = await openSongActions({ settings: { removeLibraryOnly: false } });
    await pressText('Remove');
    await pressText('Remove and delete file');
    await screen.findByText(/“Caldera.wav” will be deleted from this device/);
    return app;
  }

  test('deletes the file after a second confirmation', async () => {
    const app = await openSecondConfirmation();
    await pressText('Delete file');

    await screen.findByText('“Caldera” deleted');
    expect(existsSync(getSongPath(app, 'Caldera'))).toBe(false);
  });

  test('keeps the song when the second confirmation is cancelled', async () => {
    const app = await openSecondConfirmation();
    await pressText('Cancel');

    expect(await screen.findByText('Caldera')).toBeOnTheScreen();
    expect(existsSync(getSongPath(app, 'Caldera'))).toBe(true);
  });
});
