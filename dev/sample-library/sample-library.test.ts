import { cpSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { createTestApp } from '../../test/support/create-test-app';
import { SAMPLE_MUSIC_DIRECTORY } from '../preview/server/data-presets';
import { SAMPLE_ALBUMS } from './catalog';

async function scanSampleLibrary() {
  const { services, musicDirectory } = await createTestApp();
  cpSync(SAMPLE_MUSIC_DIRECTORY, musicDirectory, { recursive: true });
  await services.scan.scanLibrary();
  return services.library.listTracks({ type: 'all' });
}

test('the committed files carry the tags of the catalog and a cover', async () => {
  const expectedTracks = SAMPLE_ALBUMS.flatMap((album) =>
    album.tracks.map((track) => ({
      title: track.title,
      artist: track.artist ?? album.artist,
      album: album.title,
      year: album.year,
      discNo: track.discNumber ?? 1,
      durationMs: expect.closeTo(track.durationSeconds * 1000, -2),
      artworkPath: expect.any(String),
    })),
  );
  const sortByTitle = (tracks) =>
    tracks.sort((left, right) => left.title.localeCompare(right.title));
  expect(sortByTitle(await scanSampleLibrary())).toMatchObject(sortByTitle(expectedTracks));
});

test('the files total less than 10 MB', () => {
  const sizes = readdirSync(SAMPLE_MUSIC_DIRECTORY, { recursive: true }).map(
    (name) => statSync(path.join(SAMPLE_MUSIC_DIRECTORY, name)).size,
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(10_000_000);
});
