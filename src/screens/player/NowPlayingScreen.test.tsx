import { rmSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as ui from '@/components/ui/Text';
import {
  createPlaybackApp,
  getPlayback,
  getSongPath,
  playSongs,
  renderAudio,
  requestSongs,
} from '../../../test/support/playback-app';
import { renderApp, renderWithServices } from '../../../test/support/render-app';
import {
  pressRole,
  pressText,
  runAccessibilityAction,
  waitForTextRemoval,
} from '../../../test/support/screen-actions';
import { NowPlayingScreen } from './NowPlayingScreen';

const TITLES = ['Slack Water', 'Blue Hour'];

async function openScreen(location = '/now-playing') {
  const app = await createPlaybackApp(TITLES);
  await playSongs(app, TITLES);
  renderApp(app, location);
  return app;
}

async function openFromPlayerBar() {
  await openScreen('/settings');
  await pressRole('button', 'Now playing: Slack Water, Marlowe');
  await screen.findByText('Playing from album');
}

describe('the player bar', () => {
  test('pauses playback', async () => {
    const app = await openScreen('/settings');

    await pressRole('button', 'Pause');

    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
    expect(getPlayback(app).status).toBe('paused');
  });

  test('opens Now Playing, which a downward drag closes', async () => {
    await openFromPlayerBar();

    fireGestureHandler(getByGestureTestId('drag-to-dismiss'), [
      { translationY: 300, velocityY: 0 },
    ]);

    await waitForTextRemoval('Playing from album');
  });
});

test('without a song, offers the way back to the library', async () => {
  renderApp(await createPlaybackApp(TITLES), '/now-playing');

  await pressText('Browse your music');

  expect(await screen.findByRole('heading', { name: 'Songs' })).toBeOnTheScreen();
});

test('Next shows the next song', async () => {
  await openScreen();

  await pressRole('button', 'Next song');

  expect(await screen.findByRole('heading', { name: 'Blue Hour' })).toBeOnTheScreen();
});

test('the repeat button steps through off, all and one', async () => {
  await openScreen();

  await pressRole('button', 'Repeat: off');
  await pressRole('button', 'Repeat: all');
  await pressRole('button', 'Repeat: this song');

  expect(await screen.findByRole('button', { name: 'Repeat: off' })).toBeOnTheScreen();
});

test('the heart marks the song as a favorite', async () => {
  await openScreen();

  await pressRole('button', 'Add to favorites');

  expect(await screen.findByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
});

test('a screen reader can seek', async () => {
  const app = await openScreen();

  await runAccessibilityAction('Position in song', 'increment');

  expect(getPlayback(app).positionMs).toBeGreaterThan(0);
});

test('a drag on the seek bar shows the time and seeks only on release', async () => {
  const app = await openScreen();
  await screen.findByRole('heading', { name: 'Slack Water' });
  const slider = screen.UNSAFE_getByProps({ tapToSeek: true, maximumValue: 10_000 });

  fireEvent(slider, 'slidingStart', 0);
  fireEvent(slider, 'valueChange', 7000);
  await screen.findByText('0:07', { includeHiddenElements: true });
  expect(getPlayback(app).positionMs).toBe(0);
  fireEvent(slider, 'slidingComplete', 7000);

  expect(getPlayback(app).positionMs).toBe(7000);
});

test('a position update renders only the times of the seek bar', async () => {
  const textComponent = jest.spyOn(ui, 'Text');
  const app = await createPlaybackApp(TITLES);
  await playSongs(app, TITLES);
  renderWithServices(app, <NowPlayingScreen />);
  await screen.findByText('WAV 16/8');
  textComponent.mockClear();

  await renderAudio(app, 2100);

  await screen.findByText('0:02', { includeHiddenElements: true });
  const renderedTexts = textComponent.mock.calls.map(([props]) => props.children);
  expect(renderedTexts).toContain('0:02');
  expect(renderedTexts.filter((text) => !/^−?0:\d\d$/.test(text))).toEqual([]);
  textComponent.mockRestore();
});

test('shows the cause of an error under the title', async () => {
  const app = await createPlaybackApp(TITLES);
  rmSync(getSongPath(app, 'Slack Water'));
  renderApp(app, '/now-playing');

  requestSongs(app, TITLES);

  expect(await screen.findByText('The file was moved or deleted.')).toBeOnTheScreen();
});

test('the format badge opens the signal path, which follows the route', async () => {
  const app = await openScreen();
  await pressText('WAV 16/8');
  await screen.findByText('Unaltered');

  app.ports.audioRouteMonitor.connectDevice('bluetooth');

  expect(await screen.findByText(/8.kHz → 44.1.kHz/)).toBeOnTheScreen();
  expect(await screen.findByText('Wireless Buds')).toBeOnTheScreen();
});

describe('the sleep timer', () => {
  async function startCountdown() {
    const app = await openScreen();
    await pressRole('button', 'Sleep timer');
    await pressText('30 minutes');
    await screen.findByText('30 min');
    return app;
  }

  test('counts down on its button', async () => {
    const app = await startCountdown();

    app.ports.device.advanceClock(10 * 60_000);

    expect(await screen.findByText('20 min')).toBeOnTheScreen();
  });

  test('can be turned off', async () => {
    const app = await startCountdown();

    await pressText('30 min');
    await pressText('Turn off timer');

    await waitFor(() => expect(app.services.sleepTimer.store.getState().timer).toBeNull());
  });
});
