// Rewrites dev/sample-library/music from catalog.ts. Needs ffmpeg and Chromium.
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { launchChromium } from '../preview/automation/chromium';
import { SAMPLE_ALBUMS, VARIOUS_ARTISTS, type SampleAlbum, type SampleTrack } from './catalog';
import { composePiece } from './compose-piece';
import { ENCODINGS, type Encoding } from './encodings';
import { measureLoudness, runFfmpeg } from './ffmpeg';
import { PEAK_AMPLITUDE, synthesizeNotes } from './synthesize-notes';
import { writeTrack } from './write-track';

const MUSIC_DIRECTORY = path.join(__dirname, 'music');
const COVER_PATH = path.resolve(__dirname, '../../build/sample-cover.png');
const COVER_SIZE = 800;
const REPLAY_GAIN_REFERENCE_LUFS = -18;
const R128_REFERENCE_LUFS = -23;

async function writeCover(page: Page, shapes: string): Promise<void> {
  await page.setContent(
    `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${shapes}</svg>`,
  );
  // Every track embeds the cover, so a small palette saves much space.
  const filter = 'split[a][b];[a]palettegen=max_colors=16[p];[b][p]paletteuse=dither=none';
  runFfmpeg(['-i', '-', '-lavfi', filter, COVER_PATH], await page.screenshot());
}

function getGainTags(
  encoding: Encoding,
  trackLufs: number,
  albumLufs: number,
): Record<string, string> {
  if (encoding.extension === 'opus') {
    const formatGain = (lufs: number) => String(Math.round((R128_REFERENCE_LUFS - lufs) * 256));
    return { R128_TRACK_GAIN: formatGain(trackLufs), R128_ALBUM_GAIN: formatGain(albumLufs) };
  }
  const formatGain = (lufs: number) => `${(REPLAY_GAIN_REFERENCE_LUFS - lufs).toFixed(2)} dB`;
  return {
    REPLAYGAIN_TRACK_GAIN: formatGain(trackLufs),
    REPLAYGAIN_TRACK_PEAK: String(PEAK_AMPLITUDE),
    REPLAYGAIN_ALBUM_GAIN: formatGain(albumLufs),
    REPLAYGAIN_ALBUM_PEAK: String(PEAK_AMPLITUDE),
  };
}

function getDescriptiveTags(album: SampleAlbum, track: SampleTrack) {
  const getDiscNumber = ({ discNumber = 1 }: SampleTrack) => discNumber;
  const discTracks = album.tracks.filter((other) => getDiscNumber(other) === getDiscNumber(track));
  return {
    title: track.title,
    artist: track.artist ?? album.artist,
    album: album.title,
    album_artist: album.artist,
    genre: album.genre,
    date: String(album.year),
    track: `${discTracks.indexOf(track) + 1}/${discTracks.length}`,
    disc: `${getDiscNumber(track)}/${Math.max(...album.tracks.map(getDiscNumber))}`,
    ...(album.artist === VARIOUS_ARTISTS && { compilation: '1' }),
  };
}

/** ASCII only, because Git and macOS disagree about the Unicode form of accented names. */
function createFileName(text: string): string {
  return text
    .replace('œ', 'oe')
    .normalize('NFD')
    .replace(/[^\w -]/g, '');
}

function writeAlbum(album: SampleAlbum): void {
  const recordings = album.tracks.map((track) => {
    const encoding = ENCODINGS[track.encoding ?? album.encoding];
    const notes = composePiece(track.title, album.style, track.durationSeconds);
    const channels = synthesizeNotes(notes, {
      ...encoding,
      durationSeconds: track.durationSeconds,
    });
    const pcm = { sampleRate: encoding.sampleRate, channels };
    return { track, encoding, pcm, lufs: measureLoudness(pcm) };
  });
  const powerSum = recordings.reduce((sum, { lufs }) => sum + 10 ** (lufs / 10), 0);
  const albumLufs = 10 * Math.log10(powerSum / recordings.length);

  const directory = path.join(MUSIC_DIRECTORY, createFileName(album.title));
  mkdirSync(directory, { recursive: true });
  for (const [index, { track, encoding, pcm, lufs }] of recordings.entries()) {
    const tags = { ...getDescriptiveTags(album, track), ...getGainTags(encoding, lufs, albumLufs) };
    const fileName = `0${index + 1} ${createFileName(track.title)}.${encoding.extension}`;
    writeTrack(path.join(directory, fileName), { pcm, encoding, tags, coverPath: COVER_PATH });
  }
}

async function generateSampleLibrary(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: COVER_SIZE, height: COVER_SIZE } });
  rmSync(MUSIC_DIRECTORY, { recursive: true, force: true });
  mkdirSync(path.dirname(COVER_PATH), { recursive: true });
  for (const album of SAMPLE_ALBUMS) {
    await writeCover(page, album.cover);
    writeAlbum(album);
    console.log(`wrote ${album.title}`);
  }
  await browser.close();
}

generateSampleLibrary().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
