import { DSD64_RATE, type DsdChannel } from './dsd-modulator';
import { encodeBigEndian, encodeLittleEndian } from './integers';

export interface DsdContent {
  /** All of one length. */
  channels: DsdChannel[];
  /** Default: DSD64. */
  dsdRate?: number;
  /** A complete ID3v2 tag. */
  id3Tag?: Uint8Array;
}

const DSF_BLOCK_SIZE = 4096;
const DSF_HEADER_SIZE = 92;
const DSF_CHANNEL_TYPES = [0, 1, 2, 3, 4, 6, 7];
const DFF_CHANNEL_IDS = [
  '',
  'C   ',
  'SLFTSRGT',
  'MLFTMRGTC   ',
  'MLFTMRGTLS  RS  ',
  'MLFTMRGTC   LS  RS  ',
  'MLFTMRGTC   LFE LS  RS  ',
];
const REVERSED_BYTES = Uint8Array.from({ length: 256 }, (_, byte) =>
  parseInt([...byte.toString(2).padStart(8, '0')].reverse().join(''), 2),
);

export function interleaveChannels(channels: DsdChannel[]): Buffer {
  const bytes = Buffer.alloc(channels.length * (channels[0]?.length ?? 0));
  channels.forEach((channel, channelIndex) =>
    channel.forEach((byte, index) => (bytes[index * channels.length + channelIndex] = byte)),
  );
  return bytes;
}

/** The last block is padded with zeros, as the format requires. */
export function encodeDsf({
  channels,
  dsdRate = DSD64_RATE,
  id3Tag = new Uint8Array(),
}: DsdContent): Buffer {
  const byteCount = channels[0]?.length ?? 0;
  const audio = Buffer.alloc(
    Math.ceil(byteCount / DSF_BLOCK_SIZE) * DSF_BLOCK_SIZE * channels.length,
  );
  channels.forEach((channel, channelIndex) =>
    channel.forEach((byte, index) => {
      const blockIndex = Math.floor(index / DSF_BLOCK_SIZE) * channels.length + channelIndex;
      audio[blockIndex * DSF_BLOCK_SIZE + (index % DSF_BLOCK_SIZE)] = REVERSED_BYTES[byte]!;
    }),
  );
  const tagOffset = DSF_HEADER_SIZE + audio.length;
  const [formatVersion, formatId, bitsPerSample] = [1, 0, 1];
  const channelType = DSF_CHANNEL_TYPES[channels.length] ?? 0;
  return Buffer.concat([
    Buffer.from('DSD '),
    ...[28, tagOffset + id3Tag.length, id3Tag.length > 0 ? tagOffset : 0].map((value) =>
      encodeLittleEndian(value, 8),
    ),
    Buffer.from('fmt '),
    encodeLittleEndian(52, 8),
    ...[formatVersion, formatId, channelType, channels.length, dsdRate, bitsPerSample].map(
      (value) => encodeLittleEndian(value, 4),
    ),
    encodeLittleEndian(byteCount * 8, 8),
    encodeLittleEndian(DSF_BLOCK_SIZE, 8),
    Buffer.from('data'),
    encodeLittleEndian(12 + audio.length, 8),
    audio,
    id3Tag,
  ]);
}

function encodeChunk(id: string, ...parts: (Uint8Array | string)[]): Buffer {
  const body = Buffer.concat(
    parts.map((part) => (typeof part === 'string' ? Buffer.from(part) : part)),
  );
  return Buffer.concat([
    Buffer.from(id),
    encodeBigEndian(body.length, 8),
    body,
    Buffer.alloc(body.length % 2),
  ]);
}

function encodeDffForm(
  { channels, dsdRate = DSD64_RATE, id3Tag }: DsdContent,
  soundChunk: Buffer,
): Buffer {
  const compressionType = soundChunk.subarray(0, 4);
  return encodeChunk(
    'FRM8',
    'DSD ',
    encodeChunk('FVER', Uint8Array.of(1, 5, 0, 0)),
    encodeChunk(
      'PROP',
      'SND ',
      encodeChunk('FS  ', encodeBigEndian(dsdRate, 4)),
      encodeChunk(
        'CHNL',
        encodeBigEndian(channels.length, 2),
        DFF_CHANNEL_IDS[channels.length] ?? '',
      ),
      encodeChunk('CMPR', compressionType, Uint8Array.of(0, 0)),
    ),
    soundChunk,
    ...(id3Tag ? [encodeChunk('ID3 ', id3Tag)] : []),
  );
}

export function encodeDff(content: DsdContent): Buffer {
  return encodeDffForm(content, encodeChunk('DSD ', interleaveChannels(content.channels)));
}

/** `dstFrames` come from `encodeDstFrames`. */
export function encodeDstDff(content: DsdContent, dstFrames: Uint8Array[]): Buffer {
  const frameInformation = encodeChunk(
    'FRTE',
    encodeBigEndian(dstFrames.length, 4),
    encodeBigEndian(75, 2),
  );
  const frameChunks = Buffer.concat(dstFrames.map((frame) => encodeChunk('DSTF', frame)));
  return encodeDffForm(content, encodeChunk('DST ', frameInformation, frameChunks));
}
