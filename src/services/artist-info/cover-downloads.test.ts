import { createArtistApp } from '../../../test/support/artist-app';
import { createPicture } from '../../../test/support/audio-files';

async function openArtist(songs) {
  const app = await createArtistApp(songs);
  await app.artistInfo.refreshArtistInfo(app.artist);
  return {
    ...app,
    downloadCovers: (signal = new AbortController().signal) =>
      app.artistInfo.downloadMissingCovers(app.artist, signal),
    getCoverPath: async () =>
      (await app.services.library.listArtistAlbums(app.artist.id))[0].artworkPath,
  };
}

test('gives an album without artwork a cover', async () => {
  const app = await openArtist();
  await app.downloadCovers();
  expect(await app.getCoverPath()).not.toBeNull();
});

test('requests no cover for an album with embedded artwork', async () => {
  const app = await openArtist([
    { artist: 'Northfold Array', album: 'Tides', picture: createPicture(1) },
  ]);
  await app.downloadCovers();
  expect(app.discogs.requests).toEqual(['Northfold Array']);
});

test('does not repeat a lookup that found no cover', async () => {
  const app = await openArtist();
  const fetchCover = vi.spyOn(app.discogs, 'fetchAlbumCoverUrl').mockResolvedValue(null);
  await app.downloadCovers();
  await app.downloadCovers();
  expect(fetchCover).toHaveBeenCalledTimes(1);
});

test('downloads nothing from a host that is not the provider’s', async () => {
  const app = await openArtist();
  vi.spyOn(app.discogs, 'fetchAlbumCoverUrl').mockResolvedValue('https://example.com/cover.jpg');
  await app.downloadCovers();
  expect(await app.getCoverPath()).toBeNull();
});

test('continues after the rate limit’s delay', async () => {
  const app = await openArtist();
  const startTimer = vi.spyOn(app.ports.backgroundTimer, 'startTimer');
  app.discogs.setFailure('rateLimited');
  const download = app.downloadCovers();
  await expect.poll(() => startTimer).toHaveBeenCalledWith(60_000, expect.any(Function));
  app.discogs.setFailure(null);
  app.ports.backgroundTimer.advanceTime(60_000);
  await download;
  expect(await app.getCoverPath()).not.toBeNull();
});

test('stops waiting for the rate limit when the page closes', async () => {
  const app = await openArtist();
  const controller = new AbortController();
  app.discogs.setFailure('rateLimited');
  const download = app.downloadCovers(controller.signal);
  await expect.poll(() => app.discogs.requests).toHaveLength(2);
  controller.abort();
  await download;
  expect(app.discogs.requests).toHaveLength(2);
});

test('removes one provider’s covers when the page changes to the other', async () => {
  const app = await openArtist();
  await app.downloadCovers();
  await app.enableSpotify();
  await app.artistInfo.selectNextMatch(app.artist);
  expect(await app.getCoverPath()).toBeNull();
});

test('clearCache removes downloaded covers', async () => {
  const app = await openArtist();
  await app.downloadCovers();
  await app.artistInfo.clearCache();
  expect(await app.getCoverPath()).toBeNull();
});
