import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { encodeDff, encodeDsf } from '../encoders/dsd-files';
import { modulatePcm } from '../encoders/dsd-modulator';
import type { Encoding } from './encodings';
import { runFfmpeg, runFfmpegOnPcm, type Pcm } from './ffmpeg';

export interface TrackContent {
  pcm: Pcm;
  encoding: Encoding;
  /** Keyed by ffmpeg's metadata names. */
  tags: Record<string, string>;
  /** A PNG file. */
  coverPath: string;
}

const FRONT_COVER_TYPE = 3;
const REPRODUCIBLE_OPTIONS = ['-fflags', '+bitexact', '-flags:a', '+bitexact'];

function getTagOptions(tags: Record<string, string>): string[] {
  return Object.entries(tags).flatMap(([key, value]) => ['-metadata', `${key}=${value}`]);
}

function getCoverOptions(coverPath: string): string[] {
  const streamOptions = '-map 0 -map 1 -c:v copy -disposition:v attached_pic'.split(' ');
  return ['-i', coverPath, ...streamOptions, '-metadata:s:v', 'comment=Cover (front)'];
}

/** Returns the METADATA_BLOCK_PICTURE comment, which ffmpeg does not write for Ogg. */
function encodePictureComment(coverPath: string): string {
  function encodeInteger(value: number): Buffer {
    const bytes = Buffer.alloc(4);
    bytes.writeUInt32BE(value);
    return bytes;
  }
  const mimeType = Buffer.from('image/png');
  const picture = readFileSync(coverPath);
  // An empty description, then the optional width, height, depth and palette size.
  const unsetFields = Buffer.alloc(5 * 4);
  return Buffer.concat([
    encodeInteger(FRONT_COVER_TYPE),
    encodeInteger(mimeType.length),
    mimeType,
    unsetFields,
    encodeInteger(picture.length),
    picture,
  ]).toString('base64');
}

/** Returns the ID3v2 tag of an MP3 stream, for the containers that ffmpeg cannot tag fully. */
function encodeId3Tag({ tags, coverPath }: TrackContent): Buffer {
  const silenceOptions = ['-f', 'lavfi', '-t', '0.1', '-i', 'anullsrc'];
  // A file, because ffmpeg seeks back to write the tag's size.
  const mp3Path = `${coverPath}.mp3`;
  runFfmpeg([
    ...silenceOptions,
    ...getCoverOptions(coverPath),
    ...getTagOptions(tags),
    ...REPRODUCIBLE_OPTIONS,
    mp3Path,
  ]);
  const mp3File = readFileSync(mp3Path);
  rmSync(mp3Path);
  // The 10-byte header ends with the size of the rest, in 7 bits a byte.
  const bodySize = mp3File.subarray(6, 10).reduce((size, byte) => size * 128 + byte, 0);
  return mp3File.subarray(0, 10 + bodySize);
}

function appendId3Chunk(wavPath: string, id3Tag: Buffer): void {
  const chunkHeader = Buffer.from('id3 \0\0\0\0');
  chunkHeader.writeUInt32LE(id3Tag.length, 4);
  const padding = Buffer.alloc(id3Tag.length % 2);
  const file = Buffer.concat([readFileSync(wavPath), chunkHeader, id3Tag, padding]);
  file.writeUInt32LE(file.length - 8, 4);
  writeFileSync(wavPath, file);
}

export function writeTrack(outputPath: string, content: TrackContent): void {
  const { pcm, encoding, tags, coverPath } = content;
  function encodePcm(options: string[]): void {
    const codecOptions = encoding.codecOptions.split(' ');
    runFfmpegOnPcm(pcm, [...options, ...codecOptions, ...REPRODUCIBLE_OPTIONS, outputPath]);
  }

  switch (encoding.extension) {
    case 'dsf':
    case 'dff': {
      const encodeFile = encoding.extension === 'dsf' ? encodeDsf : encodeDff;
      const channels = pcm.channels.map((channel) => modulatePcm(channel, pcm.sampleRate));
      return writeFileSync(outputPath, encodeFile({ channels, id3Tag: encodeId3Tag(content) }));
    }
    case 'wav':
      encodePcm([]);
      return appendId3Chunk(outputPath, encodeId3Tag(content));
    case 'ogg':
    case 'opus':
      return encodePcm(
        getTagOptions({ ...tags, METADATA_BLOCK_PICTURE: encodePictureComment(coverPath) }),
      );
    default:
      return encodePcm([...getCoverOptions(coverPath), ...getTagOptions(tags)]);
  }
}
