import { createPicture } from '../support/audio-files';
import { createLibraryApp, listFilePaths } from '../support/library-app';

async function createAppWithPlaylist() {
  const app = await createLibraryApp({
    'A/a.flac': { artist: 'Ann', picture: createPicture(1) },
    'B/b.flac': { artist: 'Bob' },
  });
  const trackIds = await app.library.listTrackIds({ type: 'all' });
  const playlist = await app.playlists.createPlaylist('Road', trackIds);
  return { ...app, trackId: trackIds[0], playlistId: playlist.id };
}

test('a removed track leaves its playlist, album and artist', async () => {
  const app = await createAppWithPlaylist();

  await app.library.removeTracks([app.trackId]);

  expect(await app.listPlaylistTitles(app.playlistId)).toEqual(['b']);
  expect(await app.library.listAlbums()).toMatchObject([{ artist: 'Bob' }]);
  expect(await app.library.listArtists()).toMatchObject([{ name: 'Bob' }]);
});

test('a removed track is listed for restoring', async () => {
  const app = await createAppWithPlaylist();

  await app.library.removeTracks([app.trackId]);

  expect(await app.library.listRemovedTracks()).toMatchObject([{ title: 'a' }]);
});

test('a restored track returns to its playlist position and its album', async () => {
  const app = await createAppWithPlaylist();
  await app.library.removeTracks([app.trackId]);

  await app.library.restoreTracks([app.trackId]);

  expect(await app.listPlaylistTitles(app.playlistId)).toEqual(['a', 'b']);
  expect(await app.library.listAlbums()).toHaveLength(2);
});

test('a removed track stays removed when its file moves', async () => {
  const app = await createAppWithPlaylist();
  await app.library.removeTracks([app.trackId]);

  app.movePath('A', 'C');
  await app.scan.scanLibrary();

  expect(await app.listTitles()).toEqual(['b']);
});

test('deleting a track deletes its file, its playlist entry and its artwork', async () => {
  const app = await createAppWithPlaylist();

  await app.library.deleteTrackFiles([app.trackId]);

  expect(listFilePaths(app.musicDirectory)).toEqual(['B/b.flac']);
  expect(await app.listPlaylistTitles(app.playlistId)).toEqual(['b']);
  expect(app.listArtworkFiles()).toEqual([]);
});

test('a track whose file cannot be deleted stays in the library', async () => {
  const app = await createAppWithPlaylist();
  vi.spyOn(app.ports.fileStorage, 'deleteFile').mockRejectedValueOnce(new Error('Read-only'));

  await expect(app.library.deleteTrackFiles([app.trackId])).rejects.toThrow('Read-only');

  expect(await app.listPlaylistTitles(app.playlistId)).toEqual(['a', 'b']);
});
