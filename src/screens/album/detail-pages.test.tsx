import { screen, waitFor } from '@testing-library/react-native';
import {
  createPlaybackApp,
  getPlayback,
  listQueueTitles,
} from '../../../test/support/playback-app';
import { renderApp } from '../../../test/support/render-app';
import { pressRole, pressText, waitForTexts } from '../../../test/support/screen-actions';

const songs = [
  { title: 'Slack Water', format: 'flac', discNo: 1, trackNo: 1 },
  { title: 'Blue Hour', format: 'flac', discNo: 2, trackNo: 1 },
  { title: 'Mooring', format: 'flac', album: 'Night Ferry' },
];

async function openPage(kind) {
  const app = await createPlaybackApp(songs);
  renderApp(app, `/${kind}/${app.tracks['Slack Water'][`${kind}Id`]}`);
  return app;
}

describe('Album', () => {
  test('groups the songs under disc labels', async () => {
    await openPage('album');
    await waitForTexts(/^(Disc \d|Slack Water|Blue Hour)$/, [
      'Disc 1',
      'Slack Water',
      'Disc 2',
      'Blue Hour',
    ]);
  });

  test('shows the format badge', async () => {
    await openPage('album');
    expect(await screen.findByText('FLAC 16/44.1')).toBeOnTheScreen();
  });

  test('"Play" queues the album in order under its name', async () => {
    const app = await openPage('album');
    await pressText('Play');

    await waitFor(() => expect(listQueueTitles(app)).toEqual(['Slack Water', 'Blue Hour']));
    expect(getPlayback(app).context).toMatchObject({ type: 'album', name: 'Harbour Lights' });
  });

  test('"Add to queue" adds every song', async () => {
    const app = await openPage('album');
    await pressRole('button', 'More actions');
    await pressText('Add to queue');

    await waitFor(() => expect(listQueueTitles(app)).toEqual(['Slack Water', 'Blue Hour']));
  });

  test('the artist name opens the artist', async () => {
    await openPage('album');
    await pressRole('link', 'Marlowe');

    expect(await screen.findByRole('heading', { name: 'Marlowe' })).toBeOnTheScreen();
  });

  test('says so when its last song is removed', async () => {
    const { services, tracks } = await openPage('album');
    await screen.findByText('Play');
    await services.library.removeTracks([tracks['Slack Water'].id, tracks['Blue Hour'].id]);

    expect(await screen.findByText('Album not found')).toBeOnTheScreen();
  });

  test('"Back" reaches the library after a direct link', async () => {
    await openPage('album');
    await screen.findByText('Play');
    await pressRole('button', 'Back');

    expect(await screen.findByLabelText('Search songs')).toBeOnTheScreen();
  });
});

describe('Artist', () => {
  test('shows the album and song counts', async () => {
    await openPage('artist');
    expect(await screen.findByText('2 albums · 3 songs')).toBeOnTheScreen();
  });

  test('a press on a song plays it within the artist', async () => {
    const app = await openPage('artist');
    await pressText('Mooring');

    await waitFor(() => expect(getPlayback(app).currentTrack?.title).toBe('Mooring'));
    expect(getPlayback(app).context).toMatchObject({ type: 'artist', name: 'Marlowe' });
  });

  test('a failed read can be tried again', async () => {
    const app = await createPlaybackApp(songs);
    jest
      .spyOn(app.services.library, 'listArtistAlbums')
      .mockRejectedValueOnce(new Error('Read failed'));
    renderApp(app, `/artist/${app.tracks.Mooring.artistId}`);
    await pressText('Try again');

    expect(await screen.findByRole('heading', { name: 'Marlowe' })).toBeOnTheScreen();
  });
});
