import { spawnSync } from 'node:child_process';

/** Runs the ffmpeg on PATH with `input` on stdin and returns its log. Throws if it is missing or fails. */
export function runFfmpeg(parameters: string[], input?: Uint8Array): string {
  const { error, status, stderr } = spawnSync('ffmpeg', ['-y', '-nostats', ...parameters], {
    input,
  });
  if (error) throw new Error(`Cannot run ffmpeg: ${error.message}`);
  if (status !== 0) throw new Error(`ffmpeg ended with status=${status}: ${stderr.toString()}`);
  return stderr.toString();
}

export interface Pcm {
  sampleRate: number;
  channels: Float64Array[];
}

/** Runs ffmpeg with `pcm` as its first input. */
export function runFfmpegOnPcm({ sampleRate, channels }: Pcm, parameters: string[]) {
  const channelCount = channels.length;
  const samples = Float64Array.from(
    { length: channels[0]!.length * channelCount },
    (_sample, index) => channels[index % channelCount]![Math.floor(index / channelCount)]!,
  );
  const format = ['-f', 'f64le', '-ar', String(sampleRate), '-ac', String(channelCount)];
  return runFfmpeg([...format, '-i', '-', ...parameters], new Uint8Array(samples.buffer));
}

/** Returns the integrated EBU R 128 loudness in LUFS. */
export function measureLoudness(pcm: Pcm): number {
  const log = runFfmpegOnPcm(pcm, ['-af', 'ebur128=framelog=verbose', '-f', 'null', '-']);
  return Number(/I:\s+(\S+) LUFS/.exec(log)?.[1]);
}
