import { expect, test, vi } from 'vitest';
import { createTestApp, type TestApp } from '../../../test/support/create-test-app';
import {
  createAppWithSongs,
  findTrack,
  getPlayingTitle,
  sayPhrase,
} from '../../../test/support/hands-free-app';

const getWidgetState = ({ ports }: TestApp) => ports.homeWidgets.store.getState().state!;

async function createPlayingApp() {
  const app = await createAppWithSongs();
  await sayPhrase(app, 'Play Blue Hour');
  await expect.poll(() => getPlayingTitle(app)).toBe('Blue Hour');
  return app;
}

test('shows "Nothing playing" at first', async () => {
  expect(getWidgetState(await createTestApp())).toMatchObject({
    song: null,
    labels: { nothingPlaying: 'Nothing playing' },
  });
});

test('shows the song that is playing', async () => {
  const { song } = getWidgetState(await createPlayingApp());

  expect(song).toMatchObject({ title: 'Blue Hour', artist: 'Marlowe', isPlaying: true });
});

test('pauses from the widget', async () => {
  const app = await createPlayingApp();

  await app.ports.homeWidgets.sendRequest({ type: 'pause' });

  expect([getPlayingTitle(app), getWidgetState(app).song?.isPlaying]).toEqual([null, false]);
});

test('plays the restored song from the widget after a restart', async () => {
  const app = await (await createPlayingApp()).restartApp();

  await app.ports.homeWidgets.sendRequest({ type: 'play' });

  await expect.poll(() => getPlayingTitle(app)).toBe('Blue Hour');
});

test('does not redraw the widgets when only the position changes', async () => {
  const app = await createPlayingApp();
  const publishState = vi.spyOn(app.ports.homeWidgets, 'publishState');

  app.services.playback.seekTo(50);

  expect(publishState).not.toHaveBeenCalled();
});

test('lists only the pinned playlists', async () => {
  const app = await createAppWithSongs();
  const { playlists } = app.services;
  await playlists.createPlaylist('Dinner');
  const { id } = await playlists.createPlaylist('Road', [(await findTrack(app, 'Blue Hour')).id]);

  await playlists.setPinned(id, true);

  await expect
    .poll(() => getWidgetState(app).playlists)
    .toMatchObject([{ name: 'Road', subtitle: '1 song' }]);
});

test('starts a playlist on a tap', async () => {
  const app = await createAppWithSongs();
  const track = await findTrack(app, 'Blue Hour');
  const { id } = await app.services.playlists.createPlaylist('Road', [track.id]);

  await app.ports.homeWidgets.sendRequest({ type: 'playPlaylist', playlistId: id });

  await expect.poll(() => getPlayingTitle(app)).toBe('Blue Hour');
});

test('declines a tap on a deleted playlist', async () => {
  const { ports } = await createAppWithSongs();

  const reply = await ports.homeWidgets.sendRequest({ type: 'playPlaylist', playlistId: 'gone' });

  expect(reply).toEqual({ isHandled: false });
});

test('follows a language change', async () => {
  const app = await createTestApp();

  await app.services.settings.updateSettings({ language: 'fr' });

  await expect.poll(() => getWidgetState(app).labels.nothingPlaying).toBe('Aucune lecture');
});
