import { createHash } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';
import { encodeBigEndian } from '../../../dev/encoders/integers';
import { concatBytes, type BytePart } from './bytes';

function createChunk(type: string, ...parts: BytePart[]): Buffer {
  const body = concatBytes(type, ...parts);
  return concatBytes(encodeBigEndian(body.length - 4, 4), body, encodeBigEndian(crc32(body), 4));
}

/** Returns a one-pixel PNG that differs for each `seed`, padded with `paddingBytes` of noise. */
export function createPicture(seed: number | string, paddingBytes = 16): Buffer {
  const noise = createHash('shake128', { outputLength: paddingBytes }).update(`${seed}`).digest();
  return concatBytes(
    '\x89PNG\r\n\x1a\n',
    createChunk('IHDR', encodeBigEndian(1, 4), encodeBigEndian(1, 4), [8, 2, 0, 0, 0]),
    createChunk('paDd', noise),
    createChunk('IDAT', deflateSync(concatBytes([0], noise.subarray(0, 3)))),
    createChunk('IEND'),
  );
}
