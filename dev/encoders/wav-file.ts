export type WavEncoding = 'int16' | 'int24' | 'int32' | 'float32' | 'float64';

export interface WavFormat {
  sampleRate: number;
  channelCount: number;
  encoding: WavEncoding;
}

const SAMPLE_SIZES: Record<WavEncoding, number> = {
  int16: 2,
  int24: 3,
  int32: 4,
  float32: 4,
  float64: 8,
};
const INTEGER_FORMAT_TAG = 1;
const FLOAT_FORMAT_TAG = 3;
const HEADER_SIZE = 44;

export function encodeWavHeader(
  { sampleRate, channelCount, encoding }: WavFormat,
  dataSize: number,
): Buffer {
  const frameSize = SAMPLE_SIZES[encoding] * channelCount;
  const header = Buffer.alloc(HEADER_SIZE);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_SIZE - 8 + dataSize, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(encoding.startsWith('float') ? FLOAT_FORMAT_TAG : INTEGER_FORMAT_TAG, 20);
  header.writeUInt16LE(channelCount, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * frameSize, 28);
  header.writeUInt16LE(frameSize, 32);
  header.writeUInt16LE(SAMPLE_SIZES[encoding] * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataSize, 40);
  return header;
}

/** `samples` are interleaved, with full scale at ±1. Integer encodings need them below +1. */
export function encodeWav({
  samples,
  ...format
}: WavFormat & { samples: ArrayLike<number> }): Buffer {
  const sampleSize = SAMPLE_SIZES[format.encoding];
  const data = Buffer.alloc(samples.length * sampleSize);
  for (let index = 0; index < samples.length; index++) {
    const [sample, offset] = [samples[index]!, index * sampleSize];
    if (format.encoding === 'float32') data.writeFloatLE(sample, offset);
    else if (format.encoding === 'float64') data.writeDoubleLE(sample, offset);
    else data.writeIntLE(Math.round(sample * 2 ** (sampleSize * 8 - 1)), offset, sampleSize);
  }
  return Buffer.concat([encodeWavHeader(format, data.length), data]);
}
