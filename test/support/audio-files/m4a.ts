import { encodeBigEndian } from '../../../dev/encoders/integers';
import { concatBytes } from './bytes';
import { createBox, createMp4ItemList, type TagOptions } from './tags';

const SAMPLE_RATE = 44_100;
const FRAMES_PER_PACKET = 1024;
const SILENT_AAC_PACKET = Buffer.from([0x21, 0x10, 0x04, 0x60, 0x8c, 0x1c]);

const encodeWords = (...values: number[]) =>
  Buffer.concat(values.map((value) => encodeBigEndian(value, 4)));

/** Describes AAC-LC, 44.1 kHz, stereo. */
function createSampleDescription(): Buffer {
  const descriptors = concatBytes(
    [3, 25, 0, 0, 0],
    [4, 17, 0x40, 0x15],
    Buffer.alloc(11),
    [5, 2, 0x12, 0x10],
    [6, 1, 2],
  );
  const entry = createBox(
    'mp4a',
    encodeWords(0, 1, 0, 0, 0x0002_0010, 0, SAMPLE_RATE * 0x1_0000),
    createBox('esds', encodeWords(0), descriptors),
  );
  return createBox('stsd', encodeWords(0, 1), entry);
}

export function createM4aFile(options: TagOptions, durationMs: number): Buffer {
  const packetCount = Math.ceil((durationMs * SAMPLE_RATE) / 1000 / FRAMES_PER_PACKET);
  const frameCount = packetCount * FRAMES_PER_PACKET;
  const fileType = createBox('ftyp', 'M4A ', encodeWords(0), 'M4A isom');
  const mediaData = createBox(
    'mdat',
    Buffer.alloc(packetCount * SILENT_AAC_PACKET.length, SILENT_AAC_PACKET),
  );
  const packetSizes = Buffer.alloc(packetCount * 4, encodeWords(SILENT_AAC_PACKET.length));
  const sampleTable = createBox(
    'stbl',
    createSampleDescription(),
    createBox('stts', encodeWords(0, 1, packetCount, FRAMES_PER_PACKET)),
    createBox('stsc', encodeWords(0, 1, 1, packetCount, 1)),
    createBox('stsz', encodeWords(0, 0, packetCount), packetSizes),
    createBox('stco', encodeWords(0, 1, fileType.length + 8)),
  );
  const createHandler = (type: string) =>
    createBox('hdlr', Buffer.alloc(8), type, Buffer.alloc(13));
  const track = createBox(
    'trak',
    createBox('tkhd', encodeWords(3, 0, 0, 1, 0, frameCount), Buffer.alloc(60)),
    createBox(
      'mdia',
      createBox('mdhd', encodeWords(0, 0, 0, SAMPLE_RATE, frameCount, 0)),
      createHandler('soun'),
      createBox('minf', sampleTable),
    ),
  );
  const movie = createBox(
    'moov',
    createBox('mvhd', encodeWords(0, 0, 0, SAMPLE_RATE, frameCount), Buffer.alloc(80)),
    track,
    createBox(
      'udta',
      createBox('meta', encodeWords(0), createHandler('mdir'), createMp4ItemList(options)),
    ),
  );
  return concatBytes(fileType, mediaData, movie);
}
