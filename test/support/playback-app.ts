import path from 'node:path';
import type { Track } from '@/database/library.types';
import { createAudioFile, writeFileWithParents, type AudioFileOptions } from './audio-files';
import { createTestApp, type TestApp } from './create-test-app';
import { waitUntil } from './wait-until';

type Song = AudioFileOptions & { title: string };

export type PlaybackApp = TestApp & { tracks: Record<string, Track> };

export const ALBUM_CONTEXT = { type: 'album', id: 'album', name: 'Harbour Lights' } as const;

const WAV_SAMPLE_RATE = 8000;
const WAV_DATA_OFFSET = 44;
const LEVEL_STEP = 1 / 64;

/** Every sample of a WAV song has the value `trackNo × LEVEL_STEP`, so a sample identifies its song. */
function createSongFile({ format = 'wav', ...options }: Song & { trackNo: number }) {
  if (format !== 'wav') return createAudioFile(format, options);
  const file = createAudioFile('wav', { sampleRate: WAV_SAMPLE_RATE, ...options });
  const sample = Buffer.alloc(2);
  sample.writeInt16LE(options.trackNo * LEVEL_STEP * 32_768);
  const dataSizeBytes = file.readUInt32LE(WAV_DATA_OFFSET - 4);
  return file.fill(sample, WAV_DATA_OFFSET, WAV_DATA_OFFSET + dataSizeBytes);
}

/** Starts the app with one album of 10 s songs. `tracks` holds them by title. */
export async function createPlaybackApp(
  songs: (string | Song)[] = ['A', 'B', 'C'],
  options?: Parameters<typeof createTestApp>[0],
): Promise<PlaybackApp> {
  const app = await createTestApp(options);
  for (const [index, titleOrSong] of songs.entries()) {
    const song = typeof titleOrSong === 'string' ? { title: titleOrSong } : titleOrSong;
    const defaults = { artist: 'Marlowe', album: ALBUM_CONTEXT.name, durationMs: 10_000 };
    writeFileWithParents(
      path.join(app.musicDirectory, `${song.title}.${song.format ?? 'wav'}`),
      createSongFile({ ...defaults, trackNo: index + 1, ...song }),
    );
  }
  await app.services.scan.scanLibrary();
  const tracks = await app.services.library.listTracks({ type: 'all' });
  return { ...app, tracks: Object.fromEntries(tracks.map((track) => [track.title, track])) };
}

export function getPlayback(app: TestApp) {
  return app.services.playback.store.getState();
}

export function getToast(app: TestApp) {
  return app.services.toasts.store.getState().toast;
}

export function getTrackIds(app: PlaybackApp, titles: string[]) {
  return titles.map((title) => app.tracks[title].id);
}

export function getSongPath(app: PlaybackApp, title: string) {
  return path.join(app.musicDirectory, app.tracks[title].relativePath);
}

export function listQueueTitles(app: PlaybackApp) {
  const tracks = Object.values(app.tracks);
  return getPlayback(app).queue.items.map(
    ({ trackId }) => tracks.find(({ id }) => id === trackId)?.title,
  );
}

/** Waits until the load has finished and the engine has run every command. */
export async function waitForStatus(app: TestApp, status: string) {
  await waitUntil(() => {
    const state = getPlayback(app);
    return state.status === status && state.loadPhase !== 'loading';
  });
  await app.output.waitUntilIdle();
}

export async function waitForPreload(app: TestApp) {
  await waitUntil(() => getPlayback(app).preload?.preparedTrack);
  await app.output.waitUntilIdle();
}

export function requestSongs(app: PlaybackApp, titles: string[], startIndex = 0) {
  const trackIds = getTrackIds(app, titles);
  app.services.playback.playContext({ context: ALBUM_CONTEXT, trackIds, startIndex });
}

export async function playSongs(app: PlaybackApp, titles: string[], startIndex = 0) {
  requestSongs(app, titles, startIndex);
  await waitForStatus(app, 'playing');
}

/** Renders up to `durationMs` and returns the samples. It returns fewer if the engine falls silent. */
export async function renderAudio({ output }: TestApp, durationMs: number) {
  await output.waitUntilIdle();
  let remainingFrameCount = Math.round(((output.getFormat()?.sampleRate ?? 0) * durationMs) / 1000);
  let samples: number[] = [];
  while (remainingFrameCount > 0) {
    const chunk = await output.pullFrames(remainingFrameCount);
    if (chunk.frameCount === 0) break;
    samples = samples.concat(Array.from(chunk.samples));
    remainingFrameCount -= chunk.frameCount;
  }
  await output.waitUntilIdle();
  return samples;
}

export function getSongLevel(app: PlaybackApp, title: string) {
  return (app.tracks[title].trackNo ?? 0) * LEVEL_STEP;
}

/** Renders 100 ms, which outlasts a fade, and returns the title of the song in the last sample. */
export async function renderAudibleTitle(app: PlaybackApp) {
  const level = (await renderAudio(app, 100)).at(-1);
  return Object.keys(app.tracks).find((title) => getSongLevel(app, title) === level) ?? null;
}
