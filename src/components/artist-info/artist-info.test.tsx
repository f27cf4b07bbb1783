import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createArtistApp } from '../../../test/support/artist-app';
import { renderApp } from '../../../test/support/render-app';

const BIOGRAPHY = /An ambient trio/;

const openArtistPage = (app) => renderApp(app, `/artist/${app.artist.id}`);

describe('artist page', () => {
  test('links the attribution to the provider', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    openArtistPage(await createArtistApp());
    fireEvent.press(await screen.findByRole('link', { name: 'Data provided by Discogs.' }));
    expect(openUrl).toHaveBeenCalledWith('https://www.discogs.com');
  });

  test('says so when a link cannot be opened', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No browser'));
    openArtistPage(await createArtistApp());
    fireEvent.press(await screen.findByRole('link', { name: 'Data provided by Discogs.' }));
    expect(await screen.findByText('Couldn’t open https://www.discogs.com')).toBeOnTheScreen();
  });

  test('expands a long biography', async () => {
    openArtistPage(await createArtistApp());
    fireEvent.press(await screen.findByText('More'));
    expect(await screen.findByText(/tunes every piece to the foghorn/)).toBeOnTheScreen();
  });

  test('"Wrong artist?" replaces the Discogs biography with the Spotify state', async () => {
    const app = await createArtistApp();
    await app.enableSpotify();
    openArtistPage(app);
    fireEvent.press(await screen.findByText('Wrong artist?'));
    expect(await screen.findByText('Open in Spotify')).toBeOnTheScreen();
    expect(screen.queryByText(BIOGRAPHY)).toBeNull();
  });

  test('a failed "Wrong artist?" keeps the biography and says why', async () => {
    const app = await createArtistApp();
    openArtistPage(app);
    const button = await screen.findByText('Wrong artist?');
    app.discogs.setFailure('timeout');
    fireEvent.press(button);
    expect(await screen.findByText('The source took too long to answer.')).toBeOnTheScreen();
    expect(screen.getByText(BIOGRAPHY)).toBeOnTheScreen();
  });

  test('retries a failed lookup', async () => {
    const app = await createArtistApp();
    app.discogs.setFailure('unavailable');
    openArtistPage(app);
    const button = await screen.findByText('Try again');
    app.discogs.setFailure(null);
    fireEvent.press(button);
    expect(await screen.findByText(BIOGRAPHY)).toBeOnTheScreen();
  });

  test('looks the artist up when the network returns', async () => {
    const app = await createArtistApp();
    app.ports.networkMonitor.setOnline(false);
    openArtistPage(app);
    await screen.findByText('No artist info available');
    app.ports.networkMonitor.setOnline(true);
    expect(await screen.findByText(BIOGRAPHY)).toBeOnTheScreen();
  });

  test('suggests a token when Discogs returns no photo', async () => {
    openArtistPage(await createArtistApp([{ artist: 'Trio Sinusoïde', album: 'Marées' }]));
    expect(await screen.findByText('Add a Discogs token to get photos')).toBeOnTheScreen();
  });
});

describe('artist info sources', () => {
  test('stores a typed token in secret storage', async () => {
    const app = await createArtistApp();
    renderApp(app, '/artist-sources');
    fireEvent.changeText(await screen.findByLabelText('Personal token (optional)'), 'abc');
    await waitFor(async () =>
      expect(await app.ports.secretStorage.getItem('discogsToken')).toBe('abc'),
    );
  });

  test.each([
    [null, 'The connection works.'],
    ['unauthorized', 'The source refused access. Check your token or credentials.'],
  ])('reports the connection test’s failure=%s', async (failure, expectedText) => {
    const app = await createArtistApp();
    app.discogs.setFailure(failure);
    renderApp(app, '/artist-sources');
    fireEvent.press(await screen.findByLabelText('Test connection, Discogs'));
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('asks for both Spotify credentials before a test', async () => {
    renderApp(await createArtistApp(), '/artist-sources');
    fireEvent.press(await screen.findByLabelText('Test connection, Spotify'));
    expect(
      await screen.findByText('Enter both the client ID and the client secret.'),
    ).toBeOnTheScreen();
  });
});

test('Settings clears the artist cache after a confirmation', async () => {
  const app = await createArtistApp();
  await app.artistInfo.refreshArtistInfo(app.artist);
  renderApp(app, '/settings');
  fireEvent.press(await screen.findByText(/^\d+\sKB$/));
  fireEvent.press(await screen.findByText('Clear cache'));
  expect(await screen.findByText('Empty')).toBeOnTheScreen();
});
