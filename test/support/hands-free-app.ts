import path from 'node:path';
import type { CarListLimits, CarPage } from '@/ports/car-screen';
import { writeAudioFile } from './audio-files';
import { createTestApp, type TestApp } from './create-test-app';

type Song = Parameters<typeof writeAudioFile>[1];

export const CARPLAY_LIMITS: CarListLimits = { maxRowCount: 12, rangeAction: 'replaceList' };

export const SAMPLE_SONGS = [
  { title: 'Slack Water', artist: 'Marlowe', album: 'Harbour Lights', trackNo: 1 },
  { title: 'Blue Hour', artist: 'Marlowe', album: 'Harbour Lights', trackNo: 2 },
  { title: 'Après la pluie', artist: 'Élodie Vasseur', album: 'Les Marées', trackNo: 1 },
];

/** Returns `songCount` songs, dealt in turn to `artistCount` artists with one album each. */
export function createSongs(songCount: number, artistCount: number) {
  return Array.from({ length: songCount }, (_value, index) => ({
    title: `Song ${index + 1}`,
    artist: `Artist ${(index % artistCount) + 1}`,
    album: `Album ${(index % artistCount) + 1}`,
  }));
}

export async function addSongs(app: TestApp, songs: Song[], directoryName = 'songs') {
  for (const [index, song] of songs.entries()) {
    await writeAudioFile(path.join(app.musicDirectory, directoryName, `${index}.flac`), song);
  }
  await app.services.scan.scanLibrary();
}

export async function createAppWithSongs(
  songs: Song[] = SAMPLE_SONGS,
  options?: Parameters<typeof createTestApp>[0],
) {
  const app = await createTestApp(options);
  await addSongs(app, songs);
  return app;
}

export async function findTrack({ services }: TestApp, title: string) {
  const tracks = await services.library.listTracks({ type: 'all' });
  return tracks.find((track) => track.title === title)!;
}

export function sayPhrase({ ports }: TestApp, text: string) {
  return ports.voiceAssistant.sendRequest({ phase: 'handle', command: { type: 'phrase', text } });
}

export async function loadCarPage(
  { ports }: TestApp,
  nodeId: string,
  limits = CARPLAY_LIMITS,
): Promise<CarPage> {
  const reply = await ports.carScreen.sendRequest({ type: 'loadPage', nodeId, ...limits });
  if (reply.type !== 'page') throw new Error(`No page for nodeId=${nodeId}: ${reply.type}`);
  return reply.page;
}

export function getPlaybackState({ services }: TestApp) {
  return services.playback.store.getState();
}

/** Returns the title of the song that is audibly playing, or null. */
export function getPlayingTitle(app: TestApp) {
  const { status, currentTrack } = getPlaybackState(app);
  return status === 'playing' ? (currentTrack?.title ?? null) : null;
}

export function listQueuedTracks(app: TestApp) {
  const trackIds = getPlaybackState(app).queue.items.map(({ trackId }) => trackId);
  return app.services.library.getTracks(trackIds);
}

export function getMaxCountPerArtist(tracks: { artist: string }[]) {
  return Math.max(
    ...tracks.map(({ artist }) => tracks.filter((track) => track.artist === artist).length),
  );
}
