import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildEngine } from '../engine/build-engine';
import { createHostEngine, type HostEngine } from '../engine/host-engine';
import { playTracks } from '../engine/play-tracks';
import { readDirectoryArgument, runTool } from './command-line';

interface ManifestEntry {
  path: string;
  codec: string;
  sampleRate: number;
  bitDepth: number | null;
  channelCount: number;
  frameCount: number | null;
  durationMs: number | null;
  pcmMd5?: string | null;
  hasArtwork?: boolean;
  tagsOnly?: boolean;
}

/** The manifest's durations are rounded, and approximate where it has no frame count. */
const EXACT_DURATION_TOLERANCE_MS = 1;
const APPROXIMATE_DURATION_TOLERANCE_MS = 100;

/** Returns one line per value that differs from the manifest. */
async function checkEntry(
  host: HostEngine,
  path: string,
  entry: ManifestEntry,
  artworkDirectory: string,
): Promise<string[]> {
  const hash = createHash('md5');
  const { formats, frameCount } = await playTracks(host, {
    tracks: [{ path, linearGain: 1, dsdOutput: 'pcm' }],
    buffer: new Int32Array(1 << 18),
    onSamples: (samples) => hash.update(samples),
  });
  const [format] = formats;
  if (!format || frameCount === 0) return ['no frames were decoded'];

  const mismatches: string[] = [];
  function compare(name: string, actual: unknown, expected: unknown): void {
    if (expected !== undefined && actual !== expected)
      mismatches.push(`${name}=${actual}; expected ${expected}`);
  }
  // The manifest's tools miss the pictures of Ogg FLAC, so only a present picture is checked.
  const artworkName = await host.mediaProbe.extractArtwork(path, artworkDirectory);
  if (entry.hasArtwork) compare('hasArtwork', artworkName !== null, true);
  if (entry.tagsOnly) return mismatches;

  const { source, decodedSampleRate } = format;
  compare('codec', source.codec, entry.codec.replace(/^pcm_.*/, 'pcm'));
  compare('sampleRate', source.sampleRate, entry.sampleRate);
  compare('bitDepth', source.bitDepth, entry.bitDepth);
  compare('channelCount', source.channelCount, entry.channelCount);
  compare('pcmMd5', hash.digest('hex'), entry.pcmMd5 ?? undefined);
  if (entry.frameCount !== null) {
    // For DSD, the manifest counts 1-bit samples.
    compare(
      'frameCount',
      frameCount,
      Math.floor((entry.frameCount * decodedSampleRate) / entry.sampleRate),
    );
  }
  const toleranceMs =
    entry.frameCount === null ? APPROXIMATE_DURATION_TOLERANCE_MS : EXACT_DURATION_TOLERANCE_MS;
  if (entry.durationMs !== null && Math.abs(source.durationMs - entry.durationMs) > toleranceMs) {
    compare('durationMs', source.durationMs, entry.durationMs);
  }
  return mismatches;
}

async function checkCorpus(corpusDirectory: string): Promise<void> {
  const entries: ManifestEntry[] = JSON.parse(
    readFileSync(join(corpusDirectory, 'manifest.json'), 'utf8'),
  );
  await buildEngine();
  const host = createHostEngine();
  const artworkDirectory = mkdtempSync(join(tmpdir(), 'clarino-corpus-'));
  let failureCount = 0;
  for (const entry of entries) {
    const mismatches = await checkEntry(
      host,
      join(corpusDirectory, entry.path),
      entry,
      artworkDirectory,
    ).catch((error: Error) => [error.message]);
    for (const mismatch of mismatches) console.error(`${entry.path}: ${mismatch}`);
    if (mismatches.length > 0) failureCount += 1;
  }
  await host.dispose();
  rmSync(artworkDirectory, { recursive: true });
  console.log(`${entries.length - failureCount} of ${entries.length} files match the manifest.`);
  if (failureCount > 0) process.exitCode = 1;
}

runTool(() => checkCorpus(readDirectoryArgument('check-corpus')));
