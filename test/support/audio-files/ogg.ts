import { encodeLittleEndian } from '../../../dev/encoders/integers';
import { concatBytes, createCrcFunction } from './bytes';
import { createFlacAudioBlocks, createFlacBlocks } from './flac';
import { createFlacPictures, createVorbisComments, type TagOptions } from './tags';

const SEGMENT_BYTES = 255;
const MAX_SEGMENT_COUNT = 255;
const PACKETS_PER_PAGE = 50;
const OPUS_PRE_SKIP = 312;

const computeCrc32 = createCrcFunction(32, 0x04c11db7);

/** Packets that start on a new page, with the granule position at their end. */
interface PacketGroup {
  packets: Buffer[];
  granulePosition: number;
}

function createPages(groups: PacketGroup[]): Buffer {
  const pages: Buffer[] = [];
  groups.forEach(({ packets, granulePosition }, groupIndex) => {
    const lacingValues = packets.flatMap(({ length }) => [
      ...Array<number>(Math.floor(length / SEGMENT_BYTES)).fill(SEGMENT_BYTES),
      length % SEGMENT_BYTES,
    ]);
    let payload = Buffer.concat(packets);
    for (let startIndex = 0; startIndex < lacingValues.length; startIndex += MAX_SEGMENT_COUNT) {
      const pageLacing = lacingValues.slice(startIndex, startIndex + MAX_SEGMENT_COUNT);
      const pageBytes = pageLacing.reduce((sum, value) => sum + value, 0);
      const endsGroup = startIndex + MAX_SEGMENT_COUNT >= lacingValues.length;
      const flags =
        (lacingValues[startIndex - 1] === SEGMENT_BYTES ? 1 : 0) |
        (pages.length === 0 ? 2 : 0) |
        (endsGroup && groupIndex === groups.length - 1 ? 4 : 0);
      const page = concatBytes(
        'OggS',
        [0, flags],
        endsGroup ? encodeLittleEndian(granulePosition, 8) : Buffer.alloc(8, 0xff),
        ...[1, pages.length, 0].map((value) => encodeLittleEndian(value, 4)),
        [pageLacing.length, ...pageLacing],
        payload.subarray(0, pageBytes),
      );
      page.writeUInt32LE(computeCrc32(page), 22);
      pages.push(page);
      payload = payload.subarray(pageBytes);
    }
  });
  return Buffer.concat(pages);
}

function createStream(
  headerPackets: Buffer[],
  audioPackets: Buffer[],
  getGranulePosition: (packetCount: number) => number,
): Buffer {
  const groups = headerPackets.map((packet) => ({ packets: [packet], granulePosition: 0 }));
  for (let startIndex = 0; startIndex < audioPackets.length; startIndex += PACKETS_PER_PAGE) {
    const packets = audioPackets.slice(startIndex, startIndex + PACKETS_PER_PAGE);
    groups.push({ packets, granulePosition: getGranulePosition(startIndex + packets.length) });
  }
  return createPages(groups);
}

export function createOpusFile(options: TagOptions, inputSampleRate: number, durationMs: number) {
  const endPosition = durationMs * 48 + OPUS_PRE_SKIP;
  const header = concatBytes(
    'OpusHead',
    [1, 2],
    encodeLittleEndian(OPUS_PRE_SKIP, 2),
    encodeLittleEndian(inputSampleRate, 4),
    [0, 0, 0],
  );
  const tags = concatBytes('OpusTags', createVorbisComments(options, createFlacPictures(options)));
  const silentPacket = Buffer.from([0xfc, 0xff, 0xfe]);
  const packets = Array<Buffer>(Math.ceil(endPosition / 960)).fill(silentPacket);
  return createStream([header, tags], packets, (count) => Math.min(count * 960, endPosition));
}

/** The smallest valid Vorbis setup, as value and bit count pairs. */
const VORBIS_SETUP_FIELDS = [
  // One codebook of two one-bit entries.
  [0, 8, 0x564342, 24, 1, 16, 2, 24, 0, 2, 0, 10, 0, 4],
  // One unused time transform, and one type 1 floor without partitions.
  [0, 6, 0, 16, 0, 6, 1, 16, 0, 5, 0, 2, 10, 4],
  // One empty residue.
  [0, 6, 0, 16, 0, 24, 0, 24, 31, 24, 0, 6, 0, 8, 0, 4],
  // One mapping and one mode, then the framing bit.
  [0, 6, 0, 16, 0, 4, 0, 24, 0, 6, 0, 1, 0, 32, 0, 8, 1, 1],
].flat();

function packVorbisSetup(): Buffer {
  let bits = 0n;
  let bitCount = 0;
  for (let index = 0; index < VORBIS_SETUP_FIELDS.length; index += 2) {
    bits |= BigInt(VORBIS_SETUP_FIELDS[index]!) << BigInt(bitCount);
    bitCount += VORBIS_SETUP_FIELDS[index + 1]!;
  }
  return Buffer.from(bits.toString(16).padStart(Math.ceil(bitCount / 8) * 2, '0'), 'hex').reverse();
}

export function createVorbisFile(
  options: TagOptions,
  sampleRate: number,
  frameCount: number,
  startGranulePosition = 0,
) {
  const headers = [
    // 0xbb sets both block sizes to 2,048, so each packet after the first yields 1,024 frames.
    concatBytes('\x01vorbis', [0, 0, 0, 0, 2], encodeLittleEndian(sampleRate, 16), [0xbb, 1]),
    concatBytes('\x03vorbis', createVorbisComments(options, createFlacPictures(options)), [1]),
    concatBytes('\x05vorbis', packVorbisSetup()),
  ];
  const packets = Array<Buffer>(Math.ceil(frameCount / 1024) + 1).fill(Buffer.alloc(1));
  return createStream(
    headers,
    packets,
    (count) => startGranulePosition + Math.min((count - 1) * 1024, frameCount),
  );
}

export function createOggFlacFile(options: TagOptions, sampleRate: number, frameCount: number) {
  const [streamInfo, ...blocks] = createFlacBlocks(options, sampleRate, frameCount);
  const header = concatBytes('\x7fFLAC', [1, 0, 0, blocks.length], 'fLaC', streamInfo!);
  return createStream([header, ...blocks], createFlacAudioBlocks(frameCount), (count) =>
    Math.min(count * 4096, frameCount),
  );
}
