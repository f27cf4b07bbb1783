export interface Encoding {
  extension: 'flac' | 'm4a' | 'mp3' | 'opus' | 'ogg' | 'wav' | 'dsf' | 'dff';
  /** The synthesis rate. */
  sampleRate: number;
  channelCount: number;
  /** ffmpeg options. DSD has none, because ffmpeg cannot encode it. */
  codecOptions: string;
}

const CD_FORMAT = { sampleRate: 44_100, channelCount: 2 };

// prettier-ignore
export const ENCODINGS = {
  flac: { ...CD_FORMAT, extension: 'flac', codecOptions: '-c:a flac -sample_fmt s16 -compression_level 12' },
  highResolutionFlac: { extension: 'flac', sampleRate: 96_000, channelCount: 2, codecOptions: '-c:a flac -sample_fmt s32 -bits_per_raw_sample 24 -compression_level 12' },
  alac: { ...CD_FORMAT, extension: 'm4a', codecOptions: '-c:a alac -sample_fmt s16p -max_prediction_order 24' },
  aac: { ...CD_FORMAT, extension: 'm4a', codecOptions: '-c:a aac -b:a 64k' },
  mp3: { ...CD_FORMAT, extension: 'mp3', codecOptions: '-c:a libmp3lame -q:a 6' },
  opus: { extension: 'opus', sampleRate: 48_000, channelCount: 2, codecOptions: '-c:a libopus -b:a 36k' },
  vorbis: { ...CD_FORMAT, extension: 'ogg', codecOptions: '-c:a libvorbis -q:a 3' },
  wav: { extension: 'wav', sampleRate: 44_100, channelCount: 1, codecOptions: '-c:a pcm_s16le' },
  dsf: { extension: 'dsf', sampleRate: 176_400, channelCount: 2, codecOptions: '' },
  dff: { extension: 'dff', sampleRate: 176_400, channelCount: 1, codecOptions: '' },
} satisfies Record<string, Encoding>;

export type EncodingName = keyof typeof ENCODINGS;
