import { createNodeKeyValueStorage } from '../../../dev/stand-ins/node-key-value-storage';
import { createTemporaryDirectory } from '../../../test/support/cleanup';
import { replyWithJson, startLoopbackServer } from '../../../test/support/loopback-server';
import { createDiscogsSource } from './discogs-source';

async function createSource({ results = [], artist = {}, search = replyWithJson({ results }) }) {
  const server = await startLoopbackServer({
    '/database/search': search,
    '/artists/1': replyWithJson({ id: 1, ...artist }),
    '/artists/2': replyWithJson({ id: 2, ...artist }),
  });
  const secretStorage = createNodeKeyValueStorage(createTemporaryDirectory());
  const source = createDiscogsSource({
    secretStorage,
    apiUrl: server.url,
    getCurrentTimeMs: Date.now,
    timeoutMs: 4_000,
  });
  return { server, secretStorage, source };
}

test('returns the biography as plain text with the primary image', async () => {
  const { source } = await createSource({
    results: [{ id: 1, title: 'Miles Davis' }],
    artist: {
      profile: '[b]Trumpeter[/b] with [a=Charlie Parker].',
      images: [
        { type: 'secondary', uri: 'https://i.discogs.com/b.jpg' },
        { type: 'primary', uri: 'https://i.discogs.com/a.jpg' },
      ],
    },
  });
  expect(await source.fetchArtist('miles davis')).toEqual({
    source: 'discogs',
    sourceId: '1',
    pageUrl: 'https://www.discogs.com/artist/1',
    bio: 'Trumpeter with Charlie Parker.',
    imageUrl: 'https://i.discogs.com/a.jpg',
  });
});

test('returns null for empty results', async () => {
  const { source } = await createSource({ results: [] });
  expect(await source.fetchArtist('Nobody')).toBeNull();
});

test('returns null rather than an artist with another name', async () => {
  const { source } = await createSource({ results: [{ id: 1, title: 'Miles Davis Quintet' }] });
  expect(await source.fetchArtist('Miles Davis')).toBeNull();
});

test.each([
  {},
  { profile: '', images: [{ type: 'primary', uri: '' }] },
  { profile: null, images: null },
])('treats the fields of %j as absent', async (artist) => {
  const { source } = await createSource({ results: [{ id: 1, title: 'Low' }], artist });
  expect(await source.fetchArtist('Low')).toMatchObject({ bio: null, imageUrl: null });
});

test.each(['AC/DC', 'Sigur Rós', 'Earth, Wind & Fire', '+/-', '#1 Dads?', '100%'])(
  'sends the name %s as text',
  async (name) => {
    const { server, source } = await createSource({ results: [{ id: 1, title: name }] });
    expect(await source.fetchArtist(name)).toMatchObject({ sourceId: '1' });
    expect(server.requests[0].query).toMatchObject({ q: name, type: 'artist' });
  },
);

test('selects the numbered namesake after the given artist', async () => {
  const { source } = await createSource({
    results: [
      { id: 1, title: 'Nirvana' },
      { id: 2, title: 'Nirvana (2)' },
    ],
  });
  expect(await source.fetchArtist('Nirvana', { afterSourceId: '1' })).toMatchObject({
    sourceId: '2',
  });
});

test('identifies only the app when there is no token', async () => {
  const { server, source } = await createSource({});
  await source.testConnection();
  expect(server.requests[0].headers['user-agent']).toBe('Clarino/1.0');
  expect(server.requests[0].headers.authorization).toBeUndefined();
});

test('sends the stored token', async () => {
  const { server, secretStorage, source } = await createSource({});
  await secretStorage.setItem('discogsToken', 'abc');
  await source.testConnection();
  expect(server.requests[0].headers.authorization).toBe('Discogs token=abc');
});

test('returns the cover of the master with the same artist and title', async () => {
  const { source } = await createSource({
    results: [
      { id: 1, title: 'Tribute Band - Kind Of Blue', cover_image: 'https://i.discogs.com/1.jpg' },
      { id: 2, title: 'Miles Davis* - Kind Of Blue', cover_image: 'https://i.discogs.com/2.jpg' },
    ],
  });
  expect(await source.fetchAlbumCoverUrl('Miles Davis', 'Kind of Blue (Remastered)')).toBe(
    'https://i.discogs.com/2.jpg',
  );
});

test('treats the spacer image as no cover', async () => {
  const { source } = await createSource({
    results: [
      { id: 1, title: 'Low - Trust', cover_image: 'https://st.discogs.com/images/spacer.gif' },
    ],
  });
  expect(await source.fetchAlbumCoverUrl('Low', 'Trust')).toBeNull();
});

test.each([
  ['rateLimited', replyWithJson({ message: 'Too quick' }, 429, { 'Retry-After': '5' })],
  ['unauthorized', replyWithJson({ message: 'Invalid consumer token.' }, 401)],
  ['unavailable', (response) => response.end('<html>')],
  ['timeout', () => undefined],
])('rejects with the failure %s', async (failure, search) => {
  const { source } = await createSource({ search });
  await expect(source.fetchArtist('Low')).rejects.toMatchObject({ failure });
});
