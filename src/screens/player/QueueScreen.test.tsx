import { screen } from '@testing-library/react-native';
import {
  ALBUM_CONTEXT,
  createPlaybackApp,
  getTrackIds,
  listQueueTitles,
  playSongs,
} from '../../../test/support/playback-app';
import { renderApp } from '../../../test/support/render-app';
import {
  pressText,
  runAccessibilityAction,
  waitForTexts,
} from '../../../test/support/screen-actions';

const ROW_TEXT = /^(Song .|Now playing|Added by you|Next from .*)$/;

async function openQueue() {
  const app = await createPlaybackApp(['Song A', 'Song B', 'Song C', 'Song D']);
  await playSongs(app, ['Song A', 'Song B', 'Song C']);
  app.services.playback.addToQueue(getTrackIds(app, ['Song D']));
  renderApp(app, '/queue');
  await screen.findByText('Song C');
  return app;
}

test('lists the current song, the user’s songs and the rest of the album', async () => {
  await openQueue();

  await waitForTexts(ROW_TEXT, [
    'Now playing',
    'Song A',
    'Added by you',
    'Song D',
    'Next from Harbour Lights',
    'Song B',
    'Song C',
  ]);
});

test('a tap plays that song, and the user’s songs stay next', async () => {
  await openQueue();

  await pressText('Song C');

  await waitForTexts(ROW_TEXT, ['Now playing', 'Song C', 'Added by you', 'Song D']);
});

test('a screen reader can reorder the songs', async () => {
  await openQueue();

  await runAccessibilityAction('Song C, Marlowe', 'moveUp');

  await waitForTexts(/^Song .$/, ['Song A', 'Song D', 'Song C', 'Song B']);
});

test('a removed song returns with Undo', async () => {
  await openQueue();
  await runAccessibilityAction('Song B, Marlowe', 'remove');
  await waitForTexts(/^Song .$/, ['Song A', 'Song D', 'Song C']);

  await pressText('Undo');

  await waitForTexts(/^Song .$/, ['Song A', 'Song D', 'Song B', 'Song C']);
});

test('Clear keeps the current song and says how to add more', async () => {
  const app = await openQueue();

  await pressText('Clear');

  expect(await screen.findByText('Nothing up next')).toBeOnTheScreen();
  expect(listQueueTitles(app)).toEqual(['Song A']);
});

test('a long queue is shown a page at a time', async () => {
  const app = await createPlaybackApp();
  const trackIds = new Array(30_001).fill(app.tracks.A.id);
  app.services.playback.playContext({ context: ALBUM_CONTEXT, trackIds });
  renderApp(app, '/queue');

  await pressText('Show more · 29,900 songs left');

  expect(await screen.findByText('Show more · 29,800 songs left')).toBeOnTheScreen();
});

test('a failed read offers a retry', async () => {
  const app = await createPlaybackApp(['Song A', 'Song B']);
  await playSongs(app, ['Song A', 'Song B']);
  const getTracks = jest
    .spyOn(app.services.library, 'getTracks')
    .mockRejectedValue(new Error('I/O'));
  renderApp(app, '/queue');
  await screen.findByText('Try again');
  getTracks.mockRestore();

  await pressText('Try again');

  expect(await screen.findByText('Song B')).toBeOnTheScreen();
});
