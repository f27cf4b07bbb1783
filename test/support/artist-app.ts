import path from 'node:path';
import { writeAudioFile } from './audio-files';
import { createTestApp } from './create-test-app';

/** Starts an app whose library has one song for each of `songs`, and returns the first song's artist. */
export async function createArtistApp(songs = [{ artist: 'Northfold Array', album: 'Tides' }]) {
  const app = await createTestApp();
  for (const [index, tags] of songs.entries()) {
    await writeAudioFile(path.join(app.musicDirectory, `${index}`, 'song.flac'), {
      title: `Song ${index}`,
      ...tags,
    });
  }
  await app.services.scan.scanLibrary();
  const artists = await app.services.library.listArtists();
  const [discogs, spotify] = app.ports.artistSources;
  const artist = artists.find(({ name }) => name === songs[0].artist);
  const { artistInfo } = app.services;
  return {
    ...app,
    artist,
    artists,
    artistInfo,
    discogs,
    spotify,
    getEntry: () => artistInfo.getArtistInfo(artist.name),
    enableSpotify: () =>
      artistInfo.saveCredentials({ spotifyClientId: 'id', spotifyClientSecret: 'secret' }),
  };
}
