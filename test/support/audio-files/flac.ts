import { encodeBigEndian } from '../../../dev/encoders/integers';
import { concatBytes, createCrcFunction } from './bytes';
import { createFlacPictures, createVorbisComments, type TagOptions } from './tags';

const FLAC_BLOCK_SIZE = 4096;

const computeCrc8 = createCrcFunction(8, 0x07);
const computeCrc16 = createCrcFunction(16, 0x8005);

/** Returns the metadata blocks of a 16-bit stereo stream, STREAMINFO first. */
export function createFlacBlocks(options: TagOptions, sampleRate: number, frameCount: number) {
  const streamInfo = concatBytes(
    encodeBigEndian(FLAC_BLOCK_SIZE, 2),
    encodeBigEndian(FLAC_BLOCK_SIZE, 2),
    Buffer.alloc(6),
    // 20 bits of sample rate, 3 of channel count − 1, 5 of bit depth − 1, 4 of the frame count.
    encodeBigEndian(sampleRate * 4096 + (1 << 9) + (15 << 4), 4),
    encodeBigEndian(frameCount, 4),
    Buffer.alloc(16),
  );
  const blocks = [
    { type: 0, body: streamInfo },
    { type: 4, body: createVorbisComments(options) },
    ...createFlacPictures(options).map((body) => ({ type: 6, body })),
  ];
  return blocks.map(({ type, body }, index) => {
    const lastBlockFlag = index === blocks.length - 1 ? 0x80 : 0;
    return concatBytes([type | lastBlockFlag], encodeBigEndian(body.length, 3), body);
  });
}

/** Each block holds two constant subframes of silence. */
export function createFlacAudioBlocks(frameCount: number): Buffer[] {
  return Array.from({ length: Math.ceil(frameCount / FLAC_BLOCK_SIZE) }, (_, blockIndex) => {
    const blockSize = Math.min(FLAC_BLOCK_SIZE, frameCount - blockIndex * FLAC_BLOCK_SIZE);
    // FLAC codes the block number as UTF-8 does a code point.
    const codedIndex = Buffer.from(String.fromCodePoint(blockIndex));
    const header = concatBytes(
      [0xff, 0xf8, 0x70, 0x18],
      codedIndex,
      encodeBigEndian(blockSize - 1, 2),
    );
    const block = concatBytes(header, [computeCrc8(header)], Buffer.alloc(6));
    return concatBytes(block, encodeBigEndian(computeCrc16(block), 2));
  });
}
