import { expect, test } from 'vitest';
import {
  createAppWithSongs,
  createSongs,
  getMaxCountPerArtist,
  getPlaybackState,
  listQueuedTracks,
  sayPhrase,
} from '../support/hands-free-app';

test('"make me a mix" with 100 songs plays 20 to 50 of them, at most 3 per artist', async () => {
  const app = await createAppWithSongs(createSongs(100, 10));

  await sayPhrase(app, 'make me a mix');

  await expect.poll(() => getPlaybackState(app).status).toBe('playing');
  const tracks = await listQueuedTracks(app);
  expect(getPlaybackState(app).context?.type).toBe('mix');
  expect(new Set(tracks.map(({ id }) => id)).size).toBe(getPlaybackState(app).queue.items.length);
  expect(tracks.length).toBeGreaterThanOrEqual(20);
  expect(tracks.length).toBeLessThanOrEqual(50);
  expect(getMaxCountPerArtist(tracks)).toBeLessThanOrEqual(3);
});
