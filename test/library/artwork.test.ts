import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TRACK_FORMATS } from '@/database/schema/tracks';
import { createPicture, writeFileWithParents } from '../support/audio-files';
import { createLibraryApp, createSourceDirectory, writeAudioFiles } from '../support/library-app';

const RED = createPicture('red');
const BLUE = createPicture('blue');

function readArtwork(app, { artworkPath }) {
  return artworkPath && readFileSync(app.library.getArtworkFilePath(artworkPath));
}

async function readTrackArtwork(app) {
  return (await app.listTracks()).map((track) => readArtwork(app, track));
}

async function addCoverFile(app, relativePath, picture) {
  writeFileWithParents(app.getPath(relativePath), picture);
  return app.scan.scanLibrary();
}

test.each([...TRACK_FORMATS, 'oggFlac'])('stores the picture embedded in %s', async (format) => {
  const extension = format === 'oggFlac' ? 'ogg' : format;
  const app = await createLibraryApp({ [`a.${extension}`]: { format, picture: RED } });

  expect(await readTrackArtwork(app)).toEqual([RED]);
});

test.each([
  ['opus', 20_000_000],
  ['mp3', 20_000_000],
  ['m4a', 20_000_000],
  ['ogg', 200_000],
  ['oggFlac', 16_000_000],
])('reads the tags and the picture of %s with a picture of %i bytes', async (format, byteCount) => {
  const picture = createPicture(1, byteCount);
  const app = await createLibraryApp({ 'a.ogg': { format, title: 'Title', picture } });

  expect(readArtwork(app, await app.getTrack('Title')).equals(picture)).toBe(true);
});

test('skips a picture past the size limit and keeps the tags', async () => {
  const picture = createPicture(1, 34_000_000);
  const app = await createLibraryApp({ 'a.mp3': { title: 'Title', picture } });

  expect(await app.listTracks()).toMatchObject([{ title: 'Title', artworkPath: null }]);
});

test('gives each untagged file its own picture', async () => {
  const app = await createLibraryApp({ 'a.flac': { picture: RED }, 'b.flac': { picture: BLUE } });

  expect(await readTrackArtwork(app)).toEqual([RED, BLUE]);
});

test.each(['flac', 'mp3', 'opus'])('prefers the front cover in %s', async (format) => {
  const app = await createLibraryApp({ [`a.${format}`]: { backPicture: BLUE, picture: RED } });

  expect(await readTrackArtwork(app)).toEqual([RED]);
});

test('stores a picture once for all files that share it', async () => {
  const app = await createLibraryApp({ 'a.flac': { picture: RED }, 'B/b.mp3': { picture: RED } });

  expect(app.listArtworkFiles()).toHaveLength(1);
});

test.each(['cover.png', 'Folder.JPG', 'COVER.jpg'])('uses a %s beside the file', async (name) => {
  const app = await createLibraryApp({
    'A/a.flac': {},
    'A/b.flac': { picture: BLUE },
    'c.flac': {},
  });

  await addCoverFile(app, `A/${name}`, RED);

  expect(await readTrackArtwork(app)).toEqual([RED, BLUE, null]);
});

test.each([
  ['empty', Buffer.alloc(0)],
  ['not a picture', Buffer.from('<html>404 Not Found</html>')],
])('uses folder.jpg if cover.jpg is %s', async (_description, bytes) => {
  const app = await createLibraryApp({ 'A/a.flac': {} });
  await addCoverFile(app, 'A/cover.jpg', bytes);

  await addCoverFile(app, 'A/folder.jpg', RED);

  expect(await readTrackArtwork(app)).toEqual([RED]);
});

test('picks up a new cover file without parsing the audio again', async () => {
  const app = await createLibraryApp({ 'A/a.flac': {} });

  expect(await addCoverFile(app, 'A/cover.png', RED)).toEqual({ parsedCount: 0 });
});

test('uses the cover of the parent directory for a disc directory', async () => {
  const app = await createLibraryApp({ 'A/CD1/a.flac': {}, 'A/Extras/b.flac': {} });

  await addCoverFile(app, 'A/cover.png', RED);

  expect(await readTrackArtwork(app)).toEqual([RED, null]);
});

test('drops the artwork when its cover file is deleted', async () => {
  const app = await createLibraryApp({ 'A/a.flac': {} });
  await addCoverFile(app, 'A/cover.png', RED);

  app.deletePath('A/cover.png');
  await app.scan.scanLibrary();

  expect(await app.library.listAlbums()).toMatchObject([{ artworkPath: null }]);
});

test('deletes a picture once no track refers to it', async () => {
  const app = await createLibraryApp({ 'a.flac': { picture: RED }, 'b.flac': { picture: BLUE } });

  app.deletePath('a.flac');
  await app.scan.scanLibrary();

  expect(app.listArtworkFiles()).toEqual([path.basename((await app.getTrack('b')).artworkPath)]);
});

describe('a fallback cover', () => {
  async function createAppWithFallback() {
    const app = await createLibraryApp({ 'a.flac': { album: 'Album' } });
    const { albumId } = await app.getTrack('a');
    const imagePath = writeFileWithParents(path.join(createSourceDirectory(), 'download'), BLUE);
    await app.library.setFallbackCover(albumId, imagePath);
    return { app, albumId };
  }

  test('is shown for the album and its tracks after a rescan', async () => {
    const { app, albumId } = await createAppWithFallback();

    app.rewriteFile('a.flac', { album: 'Album', year: 2000 });
    await app.scan.scanLibrary();

    expect(readArtwork(app, await app.library.getAlbum(albumId))).toEqual(BLUE);
    expect(await readTrackArtwork(app)).toEqual([BLUE]);
  });

  test('is overridden by embedded artwork', async () => {
    const { app, albumId } = await createAppWithFallback();

    app.rewriteFile('a.flac', { album: 'Album', picture: RED });
    await app.scan.scanLibrary();

    expect(readArtwork(app, await app.library.getAlbum(albumId))).toEqual(RED);
  });

  test('is deleted when it is cleared', async () => {
    const { app } = await createAppWithFallback();

    await app.library.clearFallbackCovers();

    expect(await readTrackArtwork(app)).toEqual([null]);
    expect(app.listArtworkFiles()).toEqual([]);
  });
});

test('deletes the pictures of an emptied root once it holds other music', async () => {
  const app = await createLibraryApp({ 'a.flac': { picture: RED } });
  app.deletePath('a.flac');
  await app.scan.scanLibrary();

  writeAudioFiles(app.musicDirectory, { 'b.mp3': {} });
  await app.scan.scanLibrary();

  expect(app.listArtworkFiles()).toEqual([]);
});

test.each([
  [RED, BLUE],
  [BLUE, RED],
])("shows an artist with their own album's cover, not a compilation's (%#)", async (own, other) => {
  const app = await createLibraryApp({
    'Own/a.flac': { artist: 'Ann', album: 'Own', picture: own },
    'Mix/b.flac': { artist: 'Ann', album: 'Mix', picture: other },
    'Mix/c.flac': { artist: 'Bob', album: 'Mix', picture: other },
  });

  const artists = await app.library.listArtists();

  expect(artists.map((artist) => readArtwork(app, artist))).toEqual([own, other]);
});
