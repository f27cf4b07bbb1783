import { cpSync, renameSync } from 'node:fs';
import path from 'node:path';
import { createDirectoryRoot } from '@/services/library/storage-roots';
import { createPicture } from '../support/audio-files';
import { createLibraryApp, createSourceDirectory } from '../support/library-app';

const FILES = { 'Blue/01 Song.flac': { title: 'Song', artist: 'Ann', picture: createPicture(1) } };

/** Adds a cloud root whose files are all cloud-only while `drive.isEvicted`. */
async function createCloudApp(isEvicted: boolean) {
  const app = await createLibraryApp();
  const drive = { directory: createSourceDirectory(FILES), isEvicted };
  const root = createDirectoryRoot(app.ports.fileStorage, async () => drive.directory);
  app.storageRoots.setCloudRoot({
    ...root,
    listFiles: async () =>
      (await root.listFiles()).map((file) => ({ ...file, isCloudOnly: drive.isEvicted })),
  });
  const openSpies = [
    vi.spyOn(app.ports.mediaProbe, 'probeFile'),
    vi.spyOn(app.ports.mediaProbe, 'extractArtwork'),
    vi.spyOn(app.ports.fileStorage, 'readBytes'),
  ];
  /** Scans, and returns how often a file was opened. */
  async function scanAndCountOpens() {
    for (const spy of openSpies) spy.mockClear();
    await app.scan.scanLibrary();
    return openSpies.flatMap((spy) => spy.mock.calls).length;
  }
  return { ...app, drive, scanAndCountOpens };
}

test('lists a cloud-only file from its path without opening it', async () => {
  const app = await createCloudApp(true);

  expect(await app.scanAndCountOpens()).toBe(0);
  expect(await app.listTracks()).toMatchObject([
    { title: '01 Song', album: 'Blue', storage: 'cloud', downloadState: 'cloudOnly' },
  ]);
});

test('reads the tags of a cloud-only file once it is downloaded, under the same id', async () => {
  const app = await createCloudApp(true);
  await app.scan.scanLibrary();
  const { id } = await app.getTrack('01 Song');

  app.drive.isEvicted = false;
  await app.scan.scanLibrary();

  expect(await app.listTracks()).toMatchObject([{ id, title: 'Song', downloadState: 'local' }]);
});

test('an evicted file keeps its tags, artwork and playlist entry, and is not opened', async () => {
  const app = await createCloudApp(false);
  await app.scan.scanLibrary();
  const track = await app.getTrack('Song');
  const playlist = await app.playlists.createPlaylist('Road', [track.id]);

  app.drive.isEvicted = true;

  expect(await app.scanAndCountOpens()).toBe(0);
  expect(await app.playlists.listItems(playlist.id)).toMatchObject([
    { track: { ...track, downloadState: 'cloudOnly' } },
  ]);
  expect(app.listArtworkFiles()).toHaveLength(1);
});

test('an evicted file that another device moves keeps its tags', async () => {
  const app = await createCloudApp(false);
  await app.scan.scanLibrary();

  app.drive.isEvicted = true;
  renameSync(path.join(app.drive.directory, 'Blue'), path.join(app.drive.directory, 'Red'));
  await app.scan.scanLibrary();

  expect(await app.listTracks()).toMatchObject([
    { title: 'Song', relativePath: 'Red/01 Song.flac' },
  ]);
});

test('a scan leaves a running download in its state', async () => {
  const app = await createCloudApp(true);
  await app.scan.scanLibrary();
  await app.library.setDownloadState([(await app.getTrack('01 Song')).id], 'downloading');

  await app.scan.scanLibrary();

  expect(await app.listTracks()).toMatchObject([{ downloadState: 'downloading' }]);
});

test('shows a file that is in both roots once, from the active root', async () => {
  const app = await createCloudApp(false);
  await app.scan.scanLibrary();

  cpSync(app.drive.directory, app.musicDirectory, { recursive: true });
  await app.scan.scanLibrary();

  expect(await app.listTracks()).toMatchObject([{ storage: 'local' }]);
});

test('a deleted track does not return through its copy in the other root', async () => {
  const app = await createCloudApp(false);
  cpSync(app.drive.directory, app.musicDirectory, { recursive: true });
  await app.scan.scanLibrary();

  await app.library.deleteTrackFiles([(await app.getTrack('Song')).id]);
  await app.scan.scanLibrary();

  expect(await app.listTracks()).toEqual([]);
  expect(await app.library.listRemovedTracks()).toMatchObject([{ storage: 'cloud' }]);
});
