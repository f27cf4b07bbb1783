import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPlaybackApp, getPlayback, getTrackIds } from '../../../test/support/playback-app';
import { renderApp } from '../../../test/support/render-app';
import {
  longPressText,
  pressRole,
  pressText,
  runAccessibilityAction,
  typeText,
  waitForTexts,
} from '../../../test/support/screen-actions';

const TITLES = /^Song .$/;

async function openPlaylist(titles = ['Song A', 'Song B']) {
  const app = await createPlaybackApp(['Song A', 'Song B', 'Song C']);
  await app.services.playlists.createPlaylist('Road', getTrackIds(app, titles));
  renderApp(app, '/playlists');
  await pressText('Road');
  await screen.findByText('Add songs');
  return app;
}

async function chooseAction(label) {
  await pressRole('button', 'More actions');
  await pressText(label);
}

describe('a new playlist', () => {
  async function submitName(name) {
    const app = await createPlaybackApp([]);
    renderApp(app, '/playlists');
    await pressText('Create a playlist');
    await typeText('Playlist name', name);
    await pressText('Create');
  }

  test('opens empty', async () => {
    await submitName('Dinner');
    expect(await screen.findByText('This playlist is empty.')).toBeOnTheScreen();
  });

  test.each([
    ['a blank name', '   ', 'Enter a name.'],
    ['a name of 101 characters', 'x'.repeat(101), 'Use 100 characters or fewer.'],
  ])('refuses %s', async (_description, name, expectedError) => {
    await submitName(name);
    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });
});

test('the search field filters the playlists', async () => {
  const app = await createPlaybackApp([]);
  for (const name of ['Dinner', 'Road']) await app.services.playlists.createPlaylist(name);
  renderApp(app, '/playlists');
  await typeText('Search playlists', 'roa');

  await waitForTexts(/^(Dinner|Road)$/, ['Road']);
});

test('a press on the second entry of a repeated song plays that entry', async () => {
  const app = await openPlaylist(['Song A', 'Song B', 'Song A']);
  fireEvent.press(screen.getAllByText('Song A')[1]);

  await waitFor(() => expect(getPlayback(app).queue.currentIndex).toBe(2));
});

test('"Rename" changes the title', async () => {
  await openPlaylist();
  await chooseAction('Rename');
  await typeText('Playlist name', 'Highway');
  await pressText('Save');

  expect(await screen.findByRole('heading', { name: 'Highway' })).toBeOnTheScreen();
});

test('"Undo" returns a removed entry to its position', async () => {
  await openPlaylist();
  await runAccessibilityAction('Song A, Marlowe', 'remove');
  await waitForTexts(TITLES, ['Song B']);
  await pressText('Undo');

  await waitForTexts(TITLES, ['Song A', 'Song B']);
});

test('"Remove from playlist" keeps the song in the library', async () => {
  const { services, tracks } = await openPlaylist();
  await longPressText('Song A');
  await pressText('Remove from playlist');

  await waitForTexts(TITLES, ['Song B']);
  expect(await services.library.getTrack(tracks['Song A'].id)).not.toBeNull();
});

test('"Delete playlist" returns to the list after a confirmation', async () => {
  await openPlaylist();
  await chooseAction('Delete playlist');
  await screen.findByText('Delete “Road”?');
  await pressText('Delete playlist');

  expect(await screen.findByText('No playlists yet')).toBeOnTheScreen();
});

test('"Pin to widget" marks the row', async () => {
  await openPlaylist();
  await chooseAction('Pin to widget');
  await pressRole('button', 'Back');

  expect(await screen.findByLabelText('Pinned to widget')).toBeOnTheScreen();
});

test('a fifth pin is refused with the limit', async () => {
  const { playlists } = (await openPlaylist()).services;
  for (const name of ['1', '2', '3', '4']) {
    await playlists.setPinned((await playlists.createPlaylist(name)).id, true);
  }
  await chooseAction('Pin to widget');

  expect(
    await screen.findByText('The widget holds 4 playlists. Unpin one first.'),
  ).toBeOnTheScreen();
});

describe('the song picker', () => {
  async function selectSong() {
    const app = await openPlaylist([]);
    await pressText('Add songs');
    await pressRole('checkbox', 'Song B');
    return app;
  }

  test('keeps the selection across a search', async () => {
    await selectSong();
    await typeText('Search songs', 'song c');
    await waitForTexts(TITLES, ['Song C']);
    await pressRole('checkbox', 'Song C');
    await pressText('Add 2 songs');

    await waitForTexts(TITLES, ['Song B', 'Song C']);
  });

  test('asks before it discards a selection', async () => {
    await selectSong();
    await pressRole('button', 'Dismiss');
    await pressText('Keep selecting');

    expect(await screen.findByRole('checkbox', { name: 'Song B' })).toBeChecked();
  });
});
