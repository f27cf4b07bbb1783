import { screen } from '@testing-library/react-native';
import { createPlaybackApp } from '../support/playback-app';
import { renderApp } from '../support/render-app';
import {
  pressRole,
  pressText,
  runAccessibilityAction,
  typeText,
  waitForTexts,
} from '../support/screen-actions';

test('the playlist "Road" keeps its new order after a restart', async () => {
  const app = await createPlaybackApp(['Song A', 'Song B', 'Song C']);
  renderApp(app, '/playlists');
  await pressRole('button', 'New playlist');
  await typeText('Playlist name', 'Road');
  await pressText('Create');
  await pressText('Add songs');
  for (const title of ['Song A', 'Song B', 'Song C']) await pressRole('checkbox', title);
  await pressText('Add 3 songs');
  await runAccessibilityAction('Song C, Marlowe', 'moveUp');
  await waitForTexts(/^Song .$/, ['Song A', 'Song C', 'Song B']);
  screen.unmount();

  renderApp(await app.restartApp(), '/playlists');
  await pressText('Road');

  await waitForTexts(/^Song .$/, ['Song A', 'Song C', 'Song B']);
});
