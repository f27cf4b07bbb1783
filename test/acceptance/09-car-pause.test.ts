import { expect, test } from 'vitest';
import {
  createAppWithSongs,
  getPlaybackState,
  getPlayingTitle,
  loadCarPage,
  sayPhrase,
} from '../support/hands-free-app';

test('pausing on a car screen that connected during playback pauses the phone at once', async () => {
  const app = await createAppWithSongs();
  await sayPhrase(app, 'Play Blue Hour');
  await expect.poll(() => getPlayingTitle(app)).toBe('Blue Hour');
  await loadCarPage(app, 'songs');
  expect(app.ports.mediaSession.getPublishedState()?.status).toBe('playing');

  app.ports.mediaSession.emitEvent({ type: 'pause' });

  // No wait: the store changes during the event, so the limit of 1 s holds on any machine.
  expect(getPlaybackState(app).status).toBe('paused');
  await expect.poll(() => app.ports.mediaSession.getPublishedState()?.status).toBe('paused');
});
