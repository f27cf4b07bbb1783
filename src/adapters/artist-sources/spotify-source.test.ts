import { createNodeKeyValueStorage } from '../../../dev/stand-ins/node-key-value-storage';
import { createTemporaryDirectory } from '../../../test/support/cleanup';
import { replyWithJson, startLoopbackServer } from '../../../test/support/loopback-server';
import { createSpotifySource } from './spotify-source';

async function createSource({
  items = [],
  search = replyWithJson({ artists: { items }, albums: { items } }),
  token = undefined,
}) {
  let tokenCount = 0;
  const issueToken = (response) =>
    replyWithJson({
      access_token: `token-${++tokenCount}`,
      token_type: 'Bearer',
      expires_in: 3600,
    })(response);
  const server = await startLoopbackServer({
    '/api/token': token ?? issueToken,
    '/v1/search': search,
  });
  const secretStorage = createNodeKeyValueStorage(createTemporaryDirectory());
  await secretStorage.setItem('spotifyClientId', 'id');
  await secretStorage.setItem('spotifyClientSecret', 'secret');
  const clock = { timeMs: 0 };
  const source = createSpotifySource({
    secretStorage,
    apiUrl: server.url,
    accountsUrl: server.url,
    getCurrentTimeMs: () => clock.timeMs,
    timeoutMs: 4_000,
  });
  const getSearchTokens = () =>
    server.requests
      .filter(({ path }) => path === '/v1/search')
      .map(({ headers }) => headers.authorization);
  return { server, secretStorage, clock, source, getSearchTokens };
}

test('returns the widest image and no biography', async () => {
  const images = [
    { url: 'https://i.scdn.co/image/large' },
    { url: 'https://i.scdn.co/image/small' },
  ];
  const { source } = await createSource({ items: [{ id: 'a1', name: 'Sigur Rós', images }] });
  expect(await source.fetchArtist('Sigur Ros')).toEqual({
    source: 'spotify',
    sourceId: 'a1',
    pageUrl: 'https://open.spotify.com/artist/a1',
    bio: null,
    imageUrl: 'https://i.scdn.co/image/large',
  });
});

test('is unavailable without the client secret', async () => {
  const { secretStorage, source } = await createSource({});
  await secretStorage.removeItem('spotifyClientSecret');
  expect(await source.isAvailable()).toBe(false);
});

test('requests a token by the client credentials flow', async () => {
  const { server, source } = await createSource({});
  await source.testConnection();
  expect(server.requests[0]).toMatchObject({
    body: 'grant_type=client_credentials',
    headers: {
      authorization: `Basic ${btoa('id:secret')}`,
      'content-type': 'application/x-www-form-urlencoded',
    },
  });
});

test('reuses a token until it expires', async () => {
  const { clock, source, getSearchTokens } = await createSource({});
  await source.testConnection();
  await source.testConnection();
  clock.timeMs = 3_600_000;
  await source.testConnection();
  expect(getSearchTokens()).toEqual(['Bearer token-1', 'Bearer token-1', 'Bearer token-2']);
});

test('renews a token that the server refuses, once', async () => {
  const { source, getSearchTokens } = await createSource({
    search: replyWithJson({ error: { status: 401 } }, 401),
  });
  await expect(source.fetchArtist('Low')).rejects.toMatchObject({ failure: 'unauthorized' });
  expect(getSearchTokens()).toEqual(['Bearer token-1', 'Bearer token-2']);
});

test('requests a new token after the credentials change', async () => {
  const { secretStorage, source, getSearchTokens } = await createSource({});
  await source.testConnection();
  await secretStorage.setItem('spotifyClientSecret', 'other');
  await source.testConnection();
  expect(getSearchTokens()).toEqual(['Bearer token-1', 'Bearer token-2']);
});

test('reports wrong credentials as unauthorized', async () => {
  const { source } = await createSource({ token: replyWithJson({ error: 'invalid_client' }, 400) });
  await expect(source.testConnection()).rejects.toMatchObject({ failure: 'unauthorized' });
});

test.each([[[]], [[null]], [[{ id: 'a1', name: 'Low Roar' }]]])(
  'returns null for the items %j',
  async (items) => {
    const { source } = await createSource({ items });
    expect(await source.fetchArtist('Low')).toBeNull();
  },
);

test('accepts an artist without images', async () => {
  const { source } = await createSource({ items: [{ id: 'a1', name: 'Low' }] });
  expect(await source.fetchArtist('Low')).toMatchObject({ sourceId: 'a1', imageUrl: null });
});

test.each(['AC/DC', 'Sigur Rós'])('sends the name %s as text', async (name) => {
  const { server, source } = await createSource({});
  await source.fetchArtist(name);
  expect(server.requests[1].query).toEqual({ q: name, type: 'artist', limit: '10' });
});

test('returns the cover of the album with the same artist and title', async () => {
  const createAlbum = (id, artistName) => ({
    id,
    name: 'Trust',
    artists: [{ name: artistName }],
    images: [{ url: `https://i.scdn.co/image/${id}` }],
  });
  const { source } = await createSource({
    items: [createAlbum('b1', 'Other'), createAlbum('b2', 'Low')],
  });
  expect(await source.fetchAlbumCoverUrl('Low', 'Trust')).toBe('https://i.scdn.co/image/b2');
});

test.each([
  ['rateLimited', replyWithJson({ error: { status: 429 } }, 429, { 'Retry-After': '5' })],
  ['unavailable', (response) => response.end('{"artists":')],
  ['timeout', () => undefined],
])('rejects with the failure %s', async (failure, search) => {
  const { source } = await createSource({ search });
  await expect(source.fetchArtist('Low')).rejects.toMatchObject({ failure });
});
