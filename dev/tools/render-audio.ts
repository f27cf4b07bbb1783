// Plays files as one gapless queue, as fast as possible, into raw interleaved samples.
import { closeSync, openSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { formatSignalBadge } from '@/lib/format-badge';
import type { TrackRequest } from '@/ports/audio-engine';
import type * as MetadataModule from '@/services/tags/read-track-metadata';
import type * as ReplayGainModule from '@/services/sound/replay-gain';
import type * as EqualizerModule from '@/services/equalizer/load-equalizer-text';

import { buildEngine } from '../engine/build-engine';
import { createHostEngine, type HostEngine } from '../engine/host-engine';
import { playTracks } from '../engine/play-tracks';
import type * as FileStorageModule from '../stand-ins/node-file-storage';
import { runTool } from './command-line';
import { parseRenderOptions, type RenderOptions } from './render-audio-options';

const BUFFER_SAMPLE_COUNT = 1 << 19;

/** Tag and equalizer parsing load on demand, which keeps the start-up of a plain render short. */
const loadModule = createRequire(__filename);

async function readLinearGain(
  { mediaProbe }: HostEngine,
  path: string,
  { replayGainMode }: RenderOptions,
): Promise<number> {
  if (replayGainMode === 'off') return 1;
  const { readTrackMetadata } = loadModule(
    '@/services/tags/read-track-metadata',
  ) as typeof MetadataModule;
  const { computeReplayGain } = loadModule(
    '@/services/sound/replay-gain',
  ) as typeof ReplayGainModule;
  const { createNodeFileStorage } = loadModule(
    '../stand-ins/node-file-storage',
  ) as typeof FileStorageModule;
  const fileStorage = createNodeFileStorage({ musicDirectory: '.', dataDirectory: '.' });
  const { tags } = await readTrackMetadata(
    { fileStorage, mediaProbe },
    { path, sizeBytes: statSync(path).size },
  );
  return computeReplayGain(tags, { replayGainMode, rgPreampDb: 0 }).linearGain;
}

async function applyEqualizer({ audioEngine }: HostEngine, equalizerPath: string): Promise<void> {
  const { loadEqualizerText } = loadModule(
    '@/services/equalizer/load-equalizer-text',
  ) as typeof EqualizerModule;
  const { configuration } = await loadEqualizerText(
    readFileSync(equalizerPath, 'utf8'),
    audioEngine,
  );
  audioEngine.setEqualizer(configuration);
}

/** Fixes the device at the format in which it plays `track`, so that the whole output has one format. */
async function fixOutputFormat(
  { audioEngine, output }: HostEngine,
  track: Omit<TrackRequest, 'loadId'>,
): Promise<void> {
  audioEngine.loadTrack({ ...track, loadId: 0 }, 0);
  await output.waitUntilIdle();
  const format = output.getFormat();
  audioEngine.stop();
  if (format)
    output.changeRoute({ sampleRate: format.sampleRate, channelCount: format.channelCount });
}

async function renderAudio(host: HostEngine, options: RenderOptions): Promise<void> {
  const tracks = [];
  for (const path of options.inputPaths) {
    tracks.push({
      path,
      linearGain: await readLinearGain(host, path, options),
      dsdOutput: options.dsdOutput,
    });
  }
  if (tracks[0] && tracks.length > 1) await fixOutputFormat(host, tracks[0]);
  if (options.equalizerPath) await applyEqualizer(host, options.equalizerPath);

  const descriptor = openSync(options.outputPath, 'w');
  const { formats, frameCount } = await playTracks(host, {
    tracks,
    startMs: options.startMs,
    buffer: new (options.sampleFormat === 's32le' ? Int32Array : Float64Array)(BUFFER_SAMPLE_COUNT),
    onSamples: (samples) => writeFileSync(descriptor, samples),
  }).finally(() => closeSync(descriptor));

  const format = formats[0]!;
  const { outputSampleRate: sampleRate, outputChannelCount: channelCount } = format;
  console.log(
    JSON.stringify({
      sampleRate,
      channelCount,
      frameCount,
      formatBadge: formatSignalBadge(format),
    }),
  );
}

async function main(): Promise<void> {
  const options = parseRenderOptions(process.argv.slice(2));
  await buildEngine();
  const host = createHostEngine({
    sampleRate: options.sampleRate,
    channelCount: options.channelCount,
    fadeDurationMs: 0,
  });
  await renderAudio(host, options).finally(host.dispose);
}

runTool(main);
