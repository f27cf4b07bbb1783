import { encodeBigEndian, encodeLittleEndian } from '../../../dev/encoders/integers';
import { concatBytes, type BytePart } from './bytes';
import { createId3Tag, type TagOptions } from './tags';

const DSD64_RATE = 2_822_400;
const DSD_SILENCE = 0x69;
const DSF_BLOCK_BYTES = 4096;

/** MPEG-1 Layer III, 32 kbit/s, 44.1 kHz, stereo, led by a frame that holds the frame count. */
export function createMp3File(options: TagOptions, durationMs: number): Buffer {
  const createFrame = (...parts: BytePart[]) =>
    Buffer.concat([concatBytes([0xff, 0xfb, 0x10, 0x00], Buffer.alloc(32), ...parts)], 104);
  const frameCount = Math.max(4, Math.ceil((durationMs * 44.1) / 1152));
  const infoFrame = createFrame('Info', encodeBigEndian(1, 4), encodeBigEndian(frameCount, 4));
  const audio = Buffer.alloc(frameCount * 104, createFrame());
  return concatBytes(createId3Tag(options), infoFrame, audio);
}

function createChunk(id: string, encodeSize: (size: number) => Buffer, parts: BytePart[]): Buffer {
  const body = concatBytes(...parts);
  return concatBytes(id, encodeSize(body.length), body, Buffer.alloc(body.length % 2));
}

export function createWavFile(options: TagOptions, sampleRate: number, frameCount: number): Buffer {
  const createRiffChunk = (id: string, ...parts: BytePart[]) =>
    createChunk(id, (size) => encodeLittleEndian(size, 4), parts);
  const rates = [sampleRate, sampleRate * 4].map((value) => encodeLittleEndian(value, 4));
  return createRiffChunk(
    'RIFF',
    'WAVE',
    createRiffChunk('fmt ', [1, 0, 2, 0], ...rates, [4, 0, 16, 0]),
    createRiffChunk('data', Buffer.alloc(frameCount * 4)),
    createRiffChunk('id3 ', createId3Tag(options)),
  );
}

export function createDsfFile(options: TagOptions, durationMs: number): Buffer {
  const bytesPerChannel = Math.round((durationMs * DSD64_RATE) / 8000);
  const blockCount = 2 * Math.ceil(bytesPerChannel / DSF_BLOCK_BYTES);
  const audio = Buffer.alloc(blockCount * DSF_BLOCK_BYTES, DSD_SILENCE);
  const tag = createId3Tag(options);
  const tagOffset = 28 + 52 + 12 + audio.length;
  return concatBytes(
    'DSD ',
    ...[28, tagOffset + tag.length, tagOffset].map((value) => encodeLittleEndian(value, 8)),
    'fmt ',
    encodeLittleEndian(52, 8),
    // Version, format, channel type, channel count, rate and bits per sample.
    ...[1, 0, 2, 2, DSD64_RATE, 1].map((value) => encodeLittleEndian(value, 4)),
    encodeLittleEndian(bytesPerChannel * 8, 8),
    encodeLittleEndian(DSF_BLOCK_BYTES, 8),
    'data',
    encodeLittleEndian(12 + audio.length, 8),
    audio,
    tag,
  );
}

export function createDffFile(options: TagOptions, durationMs: number): Buffer {
  const createDffChunk = (id: string, ...parts: BytePart[]) =>
    createChunk(id, (size) => encodeBigEndian(size, 8), parts);
  const bytesPerChannel = Math.round((durationMs * DSD64_RATE) / 8000);
  return createDffChunk(
    'FRM8',
    'DSD ',
    createDffChunk('FVER', [1, 5, 0, 0]),
    createDffChunk(
      'PROP',
      'SND ',
      createDffChunk('FS  ', encodeBigEndian(DSD64_RATE, 4)),
      createDffChunk('CHNL', [0, 2], 'SLFTSRGT'),
      createDffChunk('CMPR', 'DSD ', [3], 'raw'),
    ),
    createDffChunk('DSD ', Buffer.alloc(2 * bytesPerChannel, DSD_SILENCE)),
    createDffChunk('ID3 ', createId3Tag(options)),
  );
}
