import { screen } from '@testing-library/react-native';
import { createArtistApp } from '../support/artist-app';
import { renderApp } from '../support/render-app';

const songs = [
  { artist: 'Northfold Array', album: 'Tides' },
  { artist: 'The Tidewater Oscillators', album: 'Harbour Lights' },
];

async function launchOfflineWithFirstArtistCached() {
  const onlineApp = await createArtistApp(songs);
  await onlineApp.artistInfo.refreshArtistInfo(onlineApp.artist);
  const { localImagePath } = await onlineApp.getEntry();
  const app = await onlineApp.restartApp();
  app.ports.networkMonitor.setOnline(false);
  return { app, artists: onlineApp.artists, localImagePath };
}

test('in airplane mode, a cached artist shows the biography and the photo', async () => {
  const { app, artists, localImagePath } = await launchOfflineWithFirstArtistCached();
  renderApp(app, `/artist/${artists[0].id}`);

  expect(await screen.findByText(/An ambient trio that records tape loops/)).toBeOnTheScreen();
  const imageSources = screen.root
    .findAll((node) => node.props.source)
    .map((node) => node.props.source);
  expect(JSON.stringify(imageSources)).toContain(localImagePath);
});

test('in airplane mode, an uncached artist shows "No artist info available"', async () => {
  const { app, artists } = await launchOfflineWithFirstArtistCached();
  renderApp(app, `/artist/${artists[1].id}`);

  expect(await screen.findByText('No artist info available')).toBeOnTheScreen();
});
