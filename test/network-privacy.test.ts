import { Socket } from 'node:net';
import { createDiscogsSource } from '@/adapters/artist-sources/discogs-source';
import { createSpotifySource } from '@/adapters/artist-sources/spotify-source';
import { getFixturePath } from './fixtures/audio/catalog';
import { createTestApp } from './support/create-test-app';
import { getPlaybackState, sayPhrase } from './support/hands-free-app';
import { replyWithJson, startLoopbackServer } from './support/loopback-server';

/** Uses the app from import to voice with the real artist sources, and records every TCP connection. */
async function runAppWithoutArtistPage() {
  const server = await startLoopbackServer({ '/database/search': replyWithJson({ results: [] }) });
  const connect = vi.spyOn(Socket.prototype, 'connect');
  onTestFinished(() => connect.mockRestore());
  const app = await createTestApp({
    replacePorts: ({ secretStorage }) => {
      const options = { secretStorage, apiUrl: server.url, getCurrentTimeMs: Date.now };
      return {
        artistSources: [
          createDiscogsSource(options),
          createSpotifySource({ ...options, accountsUrl: server.url }),
        ],
      };
    },
  });

  app.ports.filePicker.selectPaths([getFixturePath('tone.dsf')]);
  await app.services.importer.importPickedFiles();
  await app.services.scan.scanLibrary();
  await sayPhrase(app, 'make me a mix');
  await expect.poll(() => getPlaybackState(app).status).toBe('playing');
  await app.output.pullUntilSilent();
  return { app, server, connect };
}

test('import, scan, mix and playback open no connection', async () => {
  const { connect } = await runAppWithoutArtistPage();
  expect(connect).not.toHaveBeenCalled();
});

test('an artist lookup sends the name to Discogs and opens no other connection', async () => {
  const { app, server, connect } = await runAppWithoutArtistPage();
  const [artist] = await app.services.library.listArtists();

  await app.services.artistInfo.refreshArtistInfo(artist);

  expect(connect).toHaveBeenCalledTimes(1);
  expect(server.requests).toMatchObject([{ path: '/database/search', query: { q: artist.name } }]);
});
