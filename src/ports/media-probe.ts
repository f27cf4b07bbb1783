export type AudioContainer = 'flac' | 'wav' | 'm4a' | 'mp3' | 'ogg' | 'dsf' | 'dff';

export type AudioCodec =
  'flac' | 'alac' | 'pcm' | 'aac' | 'mp3' | 'opus' | 'vorbis' | 'dsd' | 'dst';

export type AudioErrorCode =
  | 'fileNotFound'
  | 'readFailed'
  | 'unsupportedFormat'
  | 'unsupportedCodec'
  | 'drmProtected'
  | 'damagedFile'
  | 'outputFailed';

export interface AudioError {
  code: AudioErrorCode;
  /** Technical description for logs. The user sees a translation of `code`. */
  message: string;
}

/** Measured from the file's content, never from its extension. */
export interface AudioProperties {
  container: AudioContainer;
  codec: AudioCodec;
  /** Decoded rate in Hz. For DSD and DST it is the 1-bit rate (2,822,400 for DSD64). */
  sampleRate: number;
  /** Valid bits per sample: 1 for DSD and DST, `null` for lossy audio. */
  bitDepth: number | null;
  channelCount: number;
  durationMs: number;
}

export interface RawTag {
  key: string;
  value: string;
}

export type ProbeResult =
  | { isReadable: true; properties: AudioProperties; tags: RawTag[] }
  | { isReadable: false; error: AudioError };

/**
 * File inspection by the audio engine, off the JavaScript thread.
 * Every `path` is an absolute file system path or, on Android, a `content://` URI.
 */
export interface MediaProbe {
  probeFile(path: string): Promise<ProbeResult>;

  /**
   * Atomically writes the picture of `path` into `outputDirectory` under a name derived from the
   * picture's content, so equal pictures share one file. `path` is an audio file, whose front cover
   * wins over other picture types, or a JPEG or PNG file.
   * Returns the file name, or `null` if there is no picture of at most 32 MiB.
   */
  extractArtwork(path: string, outputDirectory: string): Promise<string | null>;

  /** Returns a hexadecimal digest of the whole file. Rejects if the file cannot be read. */
  computeFileDigest(path: string): Promise<string>;
}
