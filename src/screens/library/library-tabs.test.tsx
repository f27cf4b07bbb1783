import path from 'node:path';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { writeAudioFile } from '../../../test/support/audio-files';
import { createTestApp } from '../../../test/support/create-test-app';
import {
  createPlaybackApp,
  getPlayback,
  listQueueTitles,
} from '../../../test/support/playback-app';
import { renderApp } from '../../../test/support/render-app';
import {
  pressRole,
  pressText,
  typeText,
  waitForTextRemoval,
  waitForTexts,
} from '../../../test/support/screen-actions';

const songs = [
  { title: 'Slack Water', format: 'flac' },
  { title: 'Blue Hour', format: 'flac' },
  { title: 'Été', format: 'flac', artist: 'Vasseur', album: 'Les Marées' },
];
const TITLES = /^(Slack Water|Blue Hour|Été)$/;

async function openLibrary(location = '/') {
  const app = await createPlaybackApp(songs);
  renderApp(app, location);
  return app;
}

describe('Songs', () => {
  test('lists the songs from A to Z', async () => {
    await openLibrary();
    await waitForTexts(TITLES, ['Blue Hour', 'Été', 'Slack Water']);
  });

  test('a press plays the list from that song', async () => {
    const app = await openLibrary();
    await pressText('Été');

    await waitFor(() => expect(getPlayback(app).currentTrack?.title).toBe('Été'));
    expect(listQueueTitles(app)).toEqual(['Blue Hour', 'Été', 'Slack Water']);
  });

  test('a press on a search result queues only the results', async () => {
    const app = await openLibrary();
    await typeText('Search songs', 'marlowe');
    await waitForTexts(TITLES, ['Blue Hour', 'Slack Water']);
    await pressText('Blue Hour');

    await waitFor(() => expect(listQueueTitles(app)).toEqual(['Blue Hour', 'Slack Water']));
  });

  test('the shuffle button shuffles the library', async () => {
    const app = await openLibrary();
    await pressRole('button', 'Shuffle');

    await waitFor(() => expect(getPlayback(app).queue.isShuffled).toBe(true));
  });

  test('a search without results offers to show everything again', async () => {
    await openLibrary();
    await typeText('Search songs', 'zzz');
    await screen.findByText(/Nothing matches “zzz”/);
    await pressText('Show everything');

    await waitForTexts(TITLES, ['Blue Hour', 'Été', 'Slack Water']);
  });

  test('an empty library offers an import', async () => {
    renderApp(await createTestApp());

    expect(await screen.findByText('No music yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
  });

  test('an empty library shows skeletons while a scan is indexing', async () => {
    const app = await createPlaybackApp([]);
    renderApp(app);
    await screen.findByText('No music yet');
    act(() => app.services.scan.store.setState({ status: 'indexing', totalCount: 5 }));

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed read can be tried again', async () => {
    const app = await createPlaybackApp(songs);
    jest.spyOn(app.services.library, 'listTracks').mockRejectedValueOnce(new Error('Read failed'));
    renderApp(app);
    await pressText('Try again');

    expect(await screen.findByText('Blue Hour')).toBeOnTheScreen();
  });

  test('pull to refresh finds a new file', async () => {
    const app = await openLibrary();
    await screen.findByText('Blue Hour');
    writeAudioFile(path.join(app.musicDirectory, 'new.flac'), { title: 'Newcomer' });
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Newcomer')).toBeOnTheScreen();
  });

  test('the banner keeps the final count on screen when a scan ends', async () => {
    const { store } = (await openLibrary()).services.scan;
    act(() => store.setState({ status: 'indexing', indexedCount: 1400, totalCount: 2500 }));
    await screen.findByText('Indexed 1400 of 2500');
    act(() => store.setState({ status: 'idle', indexedCount: 2500 }));

    expect(screen.getByText('Indexed 2500 of 2500')).toBeOnTheScreen();
  });

  test('a failed scan can be tried again from the banner', async () => {
    const { store } = (await openLibrary()).services.scan;
    act(() => store.setState({ status: 'failed' }));
    await pressText('Try again');

    await waitForTextRemoval(/The scan didn’t finish/);
  });
});

describe('a cloud-only song', () => {
  async function openWithCloudSong() {
    const app = await openLibrary();
    await app.services.library.setDownloadState([app.tracks['Été'].id], 'cloudOnly');
    return app;
  }

  test('shows the cloud icon', async () => {
    await openWithCloudSong();
    expect(await screen.findByLabelText('In the cloud drive')).toBeOnTheScreen();
  });

  test('says why it cannot play offline', async () => {
    const app = await openWithCloudSong();
    act(() => app.ports.networkMonitor.setOnline(false));
    await pressText('Not downloaded');

    expect(await screen.findByText(/Go online to play it/)).toBeOnTheScreen();
    expect(getPlayback(app).status).toBe('idle');
  });
});

test('Albums finds an album without its accents', async () => {
  await openLibrary('/albums');
  await typeText('Search albums', 'marees');

  await waitForTexts(/^(Harbour Lights|Les Marées)$/, ['Les Marées']);
});

test('Artists shows the album and song counts', async () => {
  await openLibrary('/artists');

  expect(await screen.findByRole('button', { name: 'Marlowe' })).toHaveTextContent(
    /1 album · 2 songs/,
  );
});

test('Favorites lists only the favorite songs', async () => {
  const app = await openLibrary('/favorites');
  await screen.findByText('No favorites yet');
  await app.services.library.setFavorite(app.tracks['Été'].id, true);

  await waitForTexts(TITLES, ['Été']);
});

describe('the tab bar', () => {
  test('keeps the tab selected on a page that it opened', async () => {
    await openLibrary('/albums');
    await pressText('Les Marées');
    await screen.findByText('Play');

    expect(screen.getByRole('tab', { name: 'Albums' })).toBeSelected();
  });

  test('leaves a detail page for the pressed tab', async () => {
    await openLibrary('/albums');
    await pressText('Les Marées');
    await screen.findByText('Play');
    await pressRole('tab', 'Artists');

    expect(await screen.findByLabelText('Search artists')).toBeOnTheScreen();
  });
});
