// Usage: npm run check-corpus-tags -- DIRECTORY
// Scans the directory and compares each track with the directory's manifest.json.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Track } from '@/database/library.types';
import { buildEngine } from '../engine/build-engine';
import { readDirectoryArgument, runTool } from './command-line';
import { scanDirectory } from './scan-directory';

const DURATION_TOLERANCE_MS = 100;
const NUMBER_TOLERANCE = 1e-6;

interface ManifestEntry {
  path: string;
  codec: string;
  sampleRate: number;
  durationMs: number;
  hasArtwork: boolean;
  tags: Partial<Track>;
  /** Only `tags` and `hasArtwork` are authoritative. */
  tagsOnly?: boolean;
}

/**
 * The manifest's `hasArtwork` comes from mutagen and ffprobe, and neither reads the PICTURE block
 * of Ogg FLAC. Their `false` for such a file says nothing about the picture.
 */
function isArtworkUnverifiable(entry: ManifestEntry): boolean {
  return entry.codec === 'flac' && entry.path.endsWith('.ogg') && !entry.hasArtwork;
}

function listMismatches(entry: ManifestEntry, track: Track | undefined): string[] {
  if (track === undefined) return ['not indexed'];
  const { sampleRate, durationMs, hasArtwork, tags, tagsOnly } = entry;
  const expectedValues = {
    ...tags,
    ...(!isArtworkUnverifiable(entry) && { hasArtwork }),
    ...(!tagsOnly && { sampleRate, durationMs }),
  };
  const actualValues: Record<string, unknown> = {
    ...track,
    hasArtwork: track.artworkPath !== null,
  };
  return Object.entries(expectedValues).flatMap(([field, expected]) => {
    const actual = actualValues[field];
    const tolerance = field === 'durationMs' ? DURATION_TOLERANCE_MS : NUMBER_TOLERANCE;
    const isEqual =
      typeof expected === 'number' && typeof actual === 'number'
        ? Math.abs(actual - expected) <= tolerance
        : actual === expected;
    return isEqual
      ? []
      : `${field}=${JSON.stringify(actual)}; expected ${JSON.stringify(expected)}`;
  });
}

async function checkCorpusTags(directory: string): Promise<void> {
  const manifestText = readFileSync(path.join(directory, 'manifest.json'), 'utf8');
  const manifest = JSON.parse(manifestText) as ManifestEntry[];
  await buildEngine();

  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'clarino-corpus-'));
  const { tracks } = await scanDirectory(directory, dataDirectory).finally(() =>
    rmSync(dataDirectory, { recursive: true }),
  );
  const tracksByPath = new Map(tracks.map((track) => [track.relativePath, track]));
  let matchCount = 0;
  for (const entry of manifest) {
    const track = tracksByPath.get(entry.path);
    const mismatches = listMismatches(entry, track);
    if (isArtworkUnverifiable(entry) && track?.artworkPath) {
      console.log(`${entry.path}: hasArtwork=true from a PICTURE block that the manifest omits`);
    }
    if (mismatches.length === 0) matchCount++;
    for (const mismatch of mismatches) console.error(`${entry.path}: ${mismatch}`);
  }
  console.log(`${matchCount} of ${manifest.length} files match in every compared field`);
  if (matchCount < manifest.length) process.exitCode = 1;
}

runTool(() => checkCorpusTags(readDirectoryArgument('check-corpus-tags')));
