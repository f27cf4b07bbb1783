import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { createArtistApp } from '../../../test/support/artist-app';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createAppWithEntry() {
  const app = await createArtistApp();
  await app.artistInfo.refreshArtistInfo(app.artist);
  return app;
}

describe('refreshArtistInfo', () => {
  test('is not called by a scan', async () => {
    const app = await createArtistApp();
    expect(app.discogs.requests).toEqual([]);
  });

  test('stores the photo in the data directory', async () => {
    const app = await createAppWithEntry();
    expect(existsSync(path.join(app.dataDirectory, (await app.getEntry()).localImagePath))).toBe(
      true,
    );
  });

  test('sends nothing offline', async () => {
    const app = await createArtistApp();
    app.ports.networkMonitor.setOnline(false);
    expect(await app.artistInfo.refreshArtistInfo(app.artist)).toBe('offline');
    expect(app.discogs.requests).toEqual([]);
  });

  test.each(['Unknown Artist', 'Various Artists'])('never looks up %s', async (name) => {
    const app = await createArtistApp();
    await app.artistInfo.refreshArtistInfo({ id: 'placeholder', name });
    expect(app.discogs.requests).toEqual([]);
  });

  test.each([
    [29, 1],
    [30, 2],
  ])('after %i days has sent %i requests', async (dayCount, requestCount) => {
    const app = await createAppWithEntry();
    app.ports.device.advanceClock(dayCount * DAY_MS);
    await app.artistInfo.refreshArtistInfo(app.artist);
    expect(app.discogs.requests).toHaveLength(requestCount);
  });

  test.each(['network', 'timeout', 'unauthorized', 'rateLimited', 'unavailable'])(
    'uses the next source after the failure %s',
    async (failure) => {
      const app = await createArtistApp();
      await app.enableSpotify();
      app.discogs.setFailure(failure);
      await app.artistInfo.refreshArtistInfo(app.artist);
      expect(await app.getEntry()).toMatchObject({ source: 'spotify', userOverride: false });
    },
  );

  test('skips a source without its credentials', async () => {
    const app = await createArtistApp();
    app.discogs.setFailure('timeout');
    expect(await app.artistInfo.refreshArtistInfo(app.artist)).toBe('timeout');
    expect(app.spotify.requests).toEqual([]);
  });

  test('keeps an expired entry when the refresh fails', async () => {
    const app = await createAppWithEntry();
    const entry = await app.getEntry();
    app.ports.device.advanceClock(31 * DAY_MS);
    app.discogs.setFailure('unavailable');
    await app.artistInfo.refreshArtistInfo(app.artist);
    expect(await app.getEntry()).toEqual(entry);
  });

  test('keeps the user’s override', async () => {
    const app = await createAppWithEntry();
    await app.artistInfo.selectNextMatch(app.artist);
    app.ports.device.advanceClock(31 * DAY_MS);
    expect(await app.artistInfo.refreshArtistInfo(app.artist)).toBeNull();
    expect(await app.getEntry()).toMatchObject({ sourceId: '2', userOverride: true });
  });

  test('downloads a photo that failed earlier, without a new lookup', async () => {
    const app = await createArtistApp();
    vi.spyOn(app.ports.imageDownloader, 'downloadImage').mockRejectedValueOnce(new Error('Reset'));
    await app.artistInfo.refreshArtistInfo(app.artist);
    await app.artistInfo.refreshArtistInfo(app.artist);
    expect((await app.getEntry()).localImagePath).not.toBeNull();
    expect(app.discogs.requests).toHaveLength(1);
  });

  test('looks an artist without a photo up again after a token is saved', async () => {
    const app = await createArtistApp([{ artist: 'Trio Sinusoïde', album: 'Marées' }]);
    await app.artistInfo.refreshArtistInfo(app.artist);
    await app.artistInfo.saveCredentials({ discogsToken: 'abc' });
    await app.artistInfo.refreshArtistInfo(app.artist);
    expect(app.discogs.requests).toHaveLength(2);
  });
});

describe('selectNextMatch', () => {
  test('cycles through the sources and sets userOverride', async () => {
    const app = await createAppWithEntry();
    await app.enableSpotify();
    await app.artistInfo.selectNextMatch(app.artist);
    expect(await app.getEntry()).toMatchObject({
      source: 'spotify',
      bio: null,
      userOverride: true,
    });
    await app.artistInfo.selectNextMatch(app.artist);
    expect(await app.getEntry()).toMatchObject({ source: 'discogs', userOverride: true });
  });

  test('selects the next namesake when only one source is available', async () => {
    const app = await createAppWithEntry();
    await app.artistInfo.selectNextMatch(app.artist);
    expect(await app.getEntry()).toMatchObject({ source: 'discogs', sourceId: '2' });
  });

  test('deletes the previous artist’s photo', async () => {
    const app = await createAppWithEntry();
    await app.artistInfo.selectNextMatch(app.artist);
    expect(readdirSync(path.join(app.dataDirectory, 'artist-images'))).toEqual([]);
  });

  test('keeps the entry and returns the cause when the other source fails', async () => {
    const app = await createAppWithEntry();
    await app.enableSpotify();
    const entry = await app.getEntry();
    app.spotify.setFailure('rateLimited');
    expect(await app.artistInfo.selectNextMatch(app.artist)).toBe('rateLimited');
    expect(await app.getEntry()).toEqual(entry);
  });
});

test('the cache size includes the photo', async () => {
  const app = await createAppWithEntry();
  expect(await app.artistInfo.getCacheSizeBytes()).toBeGreaterThan(
    (await app.getEntry()).imageSizeBytes,
  );
});

test('clearCache removes rows and images', async () => {
  const app = await createAppWithEntry();
  await app.artistInfo.clearCache();
  expect(await app.getEntry()).toBeNull();
  expect(readdirSync(path.join(app.dataDirectory, 'artist-images'))).toEqual([]);
});

test('saveCredentials trims pasted white space', async () => {
  const app = await createArtistApp();
  await app.artistInfo.saveCredentials({ discogsToken: ' abc\n' });
  expect(await app.ports.secretStorage.getItem('discogsToken')).toBe('abc');
});
