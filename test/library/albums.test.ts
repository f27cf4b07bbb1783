import { createLibraryApp } from '../support/library-app';

async function listAlbums(files) {
  return (await createLibraryApp(files)).library.listAlbums();
}

test('separates albums of one title by album artist', async () => {
  const albums = await listAlbums({
    'a.flac': { album: 'Greatest Hits', albumArtist: 'Queen' },
    'b.flac': { album: 'Greatest Hits', albumArtist: 'ABBA' },
  });

  expect(albums.map((album) => album.artist)).toEqual(['ABBA', 'Queen']);
});

test('makes one compilation of a directory with one title and many artists', async () => {
  const albums = await listAlbums({
    'Mix/1.flac': { album: 'Summer', artist: 'Ann' },
    'Mix/2.mp3': { album: 'Summer', artist: 'Bob' },
    'Mix/3.opus': { album: 'Summer', artist: 'Cy' },
  });

  expect(albums).toMatchObject([{ artist: 'Various Artists', artistId: null, trackCount: 3 }]);
});

test('does not make a compilation of an album with a guest artist', async () => {
  const albums = await listAlbums({
    'A/1.flac': { album: 'Blue', artist: 'Ann feat. Bob', trackNo: 1 },
    'A/2.flac': { album: 'Blue', artist: 'Ann', trackNo: 2 },
  });

  expect(albums).toMatchObject([{ artist: 'Ann', trackCount: 2 }]);
});

test('adds a track without an album artist to the tagged album beside it', async () => {
  const app = await createLibraryApp({
    'A/1.flac': { album: 'Blue', artist: 'Ann', albumArtist: 'Ann' },
    'A/2.flac': { album: 'BLUE', artist: 'Bob' },
  });

  const [album] = await app.library.listAlbums();

  expect(await app.library.listTracks({ type: 'album', id: album.id })).toHaveLength(2);
});

test.each([
  ['Album/CD1', 'Album/CD2'],
  ['Album/Disc 1 - Studio', 'Album/Disc 2 - Live'],
  ['Album (Disc 1)', 'Album (Disc 2)'],
  ['Album/Disc One', 'Album/Disc Two'],
  ['Album/LP1', 'Album/LP2'],
  ['Album/Side A', 'Album/Side B'],
])('joins %s and %s into one album in disc order', async (firstDirectory, secondDirectory) => {
  const app = await createLibraryApp({
    [`${secondDirectory}/1.flac`]: { album: 'Album', title: 'A', trackNo: 1 },
    [`${firstDirectory}/10.flac`]: { album: 'Album', title: 'B', trackNo: 10 },
    [`${firstDirectory}/2.flac`]: { album: 'Album', title: 'C', trackNo: 2 },
  });

  const albums = await app.library.listAlbums();

  expect(albums).toMatchObject([{ discCount: 2, trackCount: 3, durationMs: 3000 }]);
  expect(await app.library.listTracks({ type: 'album', id: albums[0].id })).toMatchObject([
    { title: 'C', discNo: 1 },
    { title: 'B', discNo: 1 },
    { title: 'A', discNo: 2 },
  ]);
});

test.each([
  ['separate directories', 'CD/', 'SACD/'],
  ['one directory', '', ''],
])('keeps CD and DSD editions in %s apart', async (_description, cdPrefix, dsdPrefix) => {
  const tags = { album: 'Kind of Blue', artist: 'Miles', albumArtist: 'Miles' };
  const app = await createLibraryApp({
    [`${cdPrefix}1.flac`]: { ...tags, title: 'So What', trackNo: 1 },
    [`${cdPrefix}2.flac`]: { ...tags, title: 'Freddie', trackNo: 2 },
    [`${dsdPrefix}1.dsf`]: { ...tags, title: 'So What', trackNo: 1 },
    [`${dsdPrefix}2.dsf`]: { ...tags, title: 'Freddie', trackNo: 2 },
  });

  const editions = [];
  for (const album of await app.library.listAlbums()) {
    const tracks = await app.library.listTracks({ type: 'album', id: album.id });
    editions.push(`${album.format}: ${tracks.map((track) => track.format)}`);
  }

  expect(editions.sort()).toEqual(['dsf: dsf,dsf', 'flac: flac,flac']);
});

test('orders tracks without numbers by file name, comparing numbers by value', async () => {
  const app = await createLibraryApp({
    'A/10.flac': { album: 'Album', title: 'A' },
    'A/9.flac': { album: 'Album', title: 'B' },
  });
  const [{ id }] = await app.library.listAlbums();

  expect(await app.library.listTracks({ type: 'album', id })).toMatchObject([
    { title: 'B' },
    { title: 'A' },
  ]);
});

test('lists the albums and tracks of an artist oldest first', async () => {
  const app = await createLibraryApp({
    'A/1.flac': { artist: 'Ann', album: 'Alpha', title: 'Later', year: 2010 },
    'B/1.flac': { artist: 'Ann', album: 'Beta', title: 'Earlier', year: 1990 },
    'C/1.flac': { artist: 'Bob', album: 'Gamma', title: 'Other', year: 1980 },
  });
  const { artistId } = await app.getTrack('Later');

  expect(await app.library.listArtistAlbums(artistId)).toMatchObject([
    { title: 'Beta' },
    { title: 'Alpha' },
  ]);
  expect(await app.library.listTracks({ type: 'artist', id: artistId })).toMatchObject([
    { title: 'Earlier' },
    { title: 'Later' },
  ]);
});

test('replaces the album and the artist of a retagged file', async () => {
  const app = await createLibraryApp({ 'a.flac': { artist: 'Old artist', album: 'Old album' } });

  app.rewriteFile('a.flac', { artist: 'New artist', album: 'New album' });
  await app.scan.scanLibrary();

  expect(await app.library.listAlbums()).toMatchObject([{ title: 'New album' }]);
  expect(await app.library.listArtists()).toMatchObject([{ name: 'New artist', albumCount: 1 }]);
});

test('numbers the sides of a record by their directories, not by their shared disc tag', async () => {
  const app = await createLibraryApp({
    'Album/Side C/1.flac': { album: 'Album', title: 'C', discNo: 2 },
    'Album/Side D/1.flac': { album: 'Album', title: 'D', discNo: 2 },
  });

  expect(await app.listTracks()).toMatchObject([{ discNo: 3 }, { discNo: 4 }]);
});

test('takes no disc number from a directory that is named after its album', async () => {
  const app = await createLibraryApp({ 'Artist/LP2/1.flac': { album: 'LP2' } });

  expect(await app.listTracks()).toMatchObject([{ discNo: null }]);
});
