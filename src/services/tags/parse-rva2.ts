import type { RawTag } from '@/ports/media-probe';

const MASTER_VOLUME_CHANNEL_TYPE = 1;
const STEPS_PER_DB = 512;
/** The channel type, the 16-bit adjustment and the bit count of the peak. */
const CHANNEL_HEADER_SIZE = 4;

/**
 * Converts the master volume of an ID3v2.4 RVA2 frame to the text tags `RVA2_TRACK_GAIN` and
 * `RVA2_TRACK_PEAK`, or to their `ALBUM` forms if the frame's identification is "album".
 */
export function parseRva2Frame(body: Uint8Array): RawTag[] {
  const identificationSize = body.indexOf(0);
  if (identificationSize < 0) return [];
  const identification = String.fromCharCode(...body.subarray(0, identificationSize));
  const keyPrefix = identification.toLowerCase() === 'album' ? 'RVA2_ALBUM' : 'RVA2_TRACK';

  const view = new DataView(body.buffer, body.byteOffset, body.length);
  let offset = identificationSize + 1;
  while (offset + CHANNEL_HEADER_SIZE <= body.length) {
    const peakBitCount = view.getUint8(offset + 3);
    const endOffset = offset + CHANNEL_HEADER_SIZE + Math.ceil(peakBitCount / 8);
    if (endOffset > body.length) break;
    if (view.getUint8(offset) === MASTER_VOLUME_CHANNEL_TYPE) {
      const gainDb = view.getInt16(offset + 1) / STEPS_PER_DB;
      const peakBytes = body.subarray(offset + CHANNEL_HEADER_SIZE, endOffset);
      const peak = peakBytes.reduce((sum, byte) => sum * 256 + byte, 0) / 2 ** (peakBitCount - 1);
      const gainTag = { key: `${keyPrefix}_GAIN`, value: String(gainDb) };
      // Taggers write a peak of 0 when they have not measured it.
      return peak > 0 ? [gainTag, { key: `${keyPrefix}_PEAK`, value: String(peak) }] : [gainTag];
    }
    offset = endOffset;
  }
  return [];
}
