// Builds small, valid, tagged audio files in every supported format. Their audio is silence.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { concatBytes } from './bytes';
import { createFlacAudioBlocks, createFlacBlocks } from './flac';
import { createDffFile, createDsfFile, createMp3File, createWavFile } from './id3-containers';
import { createM4aFile } from './m4a';
import { createOggFlacFile, createOpusFile, createVorbisFile } from './ogg';
import type { TagOptions } from './tags';

export { createPicture } from './picture';

export interface AudioFileOptions extends TagOptions {
  /** An extension, or `oggFlac`. Default: the extension of the path. `ogg` holds Vorbis. */
  format?: string;
  /** Default: 1,000. */
  durationMs?: number;
  /** For FLAC, WAV and Ogg; for Opus it is the header's input rate. Default: 44,100. */
  sampleRate?: number;
}

export function createAudioFile(format: string, options: AudioFileOptions = {}): Buffer {
  const { durationMs = 1000, sampleRate = 44_100 } = options;
  const frameCount = Math.round((durationMs * sampleRate) / 1000);
  switch (format) {
    case 'flac': {
      const blocks = createFlacBlocks(options, sampleRate, frameCount);
      return concatBytes('fLaC', ...blocks, Buffer.concat(createFlacAudioBlocks(frameCount)));
    }
    case 'wav':
      return createWavFile(options, sampleRate, frameCount);
    case 'm4a':
      return createM4aFile(options, durationMs);
    case 'mp3':
      return createMp3File(options, durationMs);
    case 'opus':
      return createOpusFile(options, sampleRate, durationMs);
    case 'ogg':
      return createVorbisFile(options, sampleRate, frameCount);
    case 'oggFlac':
      return createOggFlacFile(options, sampleRate, frameCount);
    case 'dsf':
      return createDsfFile(options, durationMs);
    case 'dff':
      return createDffFile(options, durationMs);
    default:
      throw new Error(`Unsupported format=${format}`);
  }
}

/** Creates the parent directories too, and returns `filePath`. */
export function writeFileWithParents(filePath: string, content: Uint8Array | string): string {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  return filePath;
}

/** Creates the parent directories too, and returns `filePath`. */
export function writeAudioFile(filePath: string, options: AudioFileOptions = {}): string {
  const format = options.format ?? path.extname(filePath).slice(1).toLowerCase();
  return writeFileWithParents(filePath, createAudioFile(format, options));
}
