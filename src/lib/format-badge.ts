import type { SignalFormat } from '@/ports/audio-engine';
import type { AudioCodec } from '@/ports/media-probe';

/** The audio properties of a track. `codec` is `null` until the file has been read. */
export interface FileFormat {
  codec: AudioCodec | null;
  sampleRate: number;
  bitDepth: number | null;
  dsdRate: number | null;
}

const CODEC_NAMES: Record<AudioCodec, string> = {
  flac: 'FLAC',
  alac: 'ALAC',
  pcm: 'WAV',
  aac: 'AAC',
  mp3: 'MP3',
  opus: 'Opus',
  vorbis: 'Vorbis',
  dsd: 'DSD',
  dst: 'DST',
};

export function getCodecName(codec: AudioCodec): string {
  return CODEC_NAMES[codec];
}

export function isDsdCodec(codec: AudioCodec | null): boolean {
  return codec === 'dsd' || codec === 'dst';
}

/** Returns "DSD64" for 64 × 44.1 kHz, and also for 64 × 48 kHz. */
export function formatDsdName(dsdRate: number): string {
  const baseSampleRate = dsdRate % 44_100 === 0 ? 44_100 : 48_000;
  return `DSD${Math.round(dsdRate / baseSampleRate)}`;
}

function formatPcmResolution({
  sampleRate,
  bitDepth,
}: Pick<FileFormat, 'sampleRate' | 'bitDepth'>): string {
  return bitDepth === null ? `${sampleRate / 1000}` : `${bitDepth}/${sampleRate / 1000}`;
}

/** Returns "24/96" or "DSD64", or `null` for lossy audio and anything up to 16 bits at 48 kHz. */
export function formatResolutionBadge(file: Omit<FileFormat, 'codec'>): string | null {
  if (file.dsdRate !== null) return formatDsdName(file.dsdRate);
  if (file.bitDepth === null || (file.bitDepth <= 16 && file.sampleRate <= 48_000)) return null;
  return formatPcmResolution(file);
}

/** Returns "FLAC 24/96", "MP3 44.1" or "DSD64", or `null` if the file has not been read. */
export function formatFileBadge(file: FileFormat): string | null {
  if (file.dsdRate !== null) return formatDsdName(file.dsdRate);
  if (file.codec === null) return null;
  return `${getCodecName(file.codec)} ${formatPcmResolution(file)}`;
}

/** Returns what the engine plays: "FLAC 24/96", "DSD64 → PCM 88.2" or "DSD64 DoP". */
export function formatSignalBadge({ source, isDop, decodedSampleRate }: SignalFormat): string {
  if (!isDsdCodec(source.codec)) {
    return `${getCodecName(source.codec)} ${formatPcmResolution(source)}`;
  }
  const dsdName = formatDsdName(source.sampleRate);
  return isDop ? `${dsdName} DoP` : `${dsdName} → PCM ${decodedSampleRate / 1000}`;
}
