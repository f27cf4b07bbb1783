// The simplest valid DST encoder (ISO/IEC 14496-3, subpart 10), for test fixtures: one short
// prediction filter and one probability, shared by all channels.
import { type DsdContent, interleaveChannels } from './dsd-files';
import { DSD64_RATE, type DsdChannel } from './dsd-modulator';

const FRAMES_PER_SECOND = 75;
/** Predicts that each bit is the inverse of the previous one. */
const FILTER_COEFFICIENT = -128;
/** The probability of a wrong prediction, out of 256. */
const ERROR_PROBABILITY = 80;
/** The standard derives it from the coefficient's low 7 bits, which are 0. */
const RESERVED_BIT_PROBABILITY = 1;
const CODE_BIT_COUNT = 12;

function convertToBits(value: number, bitCount: number): number[] {
  return Array.from({ length: bitCount }, (_, index) => (value >> (bitCount - 1 - index)) & 1);
}

function createHeaderBits(channelCount: number): number[] {
  return [
    // Compressed, one segment for all channels, and one filter and table for all channels.
    ...[1, 1, 1, 1, 1, 1],
    // No channel starts with even probabilities.
    ...convertToBits(0, channelCount),
    // The filter, then the probability table: length − 1, not entropy-coded, and the value.
    ...[...convertToBits(0, 7), 0, ...convertToBits(FILTER_COEFFICIENT, 9)],
    ...[...convertToBits(0, 6), 0, ...convertToBits(ERROR_PROBABILITY - 1, 7)],
    0,
  ];
}

function createArithmeticEncoder() {
  const bits = convertToBits(0, CODE_BIT_COUNT);
  let range = 2 ** CODE_BIT_COUNT - 1;

  function addToCode(value: number): void {
    for (let index = bits.length - 1, carry = value; carry > 0; index--) {
      carry += bits[index]!;
      bits[index] = carry & 1;
      carry >>= 1;
    }
  }

  function encodeDecision(isPredicted: boolean, errorProbability: number): void {
    const errorRange = ((range >> 8) | ((range >> 7) & 1)) * errorProbability;
    if (!isPredicted) addToCode(range - errorRange);
    range = isPredicted ? range - errorRange : errorRange;
    for (; range < 2 ** (CODE_BIT_COUNT - 1); range *= 2) bits.push(0);
  }

  return { bits, encodeDecision };
}

function compressFrame(channels: DsdChannel[]): Uint8Array {
  const encoder = createArithmeticEncoder();
  encoder.encodeDecision(true, RESERVED_BIT_PROBABILITY);
  const previousBits = channels.map(() => 0);
  for (let bitIndex = 0; bitIndex < channels[0]!.length * 8; bitIndex++) {
    channels.forEach((channel, channelIndex) => {
      const bit = (channel[bitIndex >> 3]! >> (7 - (bitIndex & 7))) & 1;
      encoder.encodeDecision(bit !== previousBits[channelIndex], ERROR_PROBABILITY);
      previousBits[channelIndex] = bit;
    });
  }
  const bits = createHeaderBits(channels.length).concat(encoder.bits);
  const bytes = new Uint8Array(Math.ceil(bits.length / 8));
  bits.forEach((bit, index) => (bytes[index >> 3]! |= bit << (7 - (index & 7))));
  return bytes;
}

/**
 * Returns one frame per 1/75 s; the channels must hold whole frames. A frame is stored uncompressed
 * if `shouldCompress` returns false or compression does not shorten it.
 */
export function encodeDstFrames(
  { channels, dsdRate = DSD64_RATE }: DsdContent,
  shouldCompress: (frameIndex: number) => boolean = () => true,
): Uint8Array[] {
  const bytesPerFrame = dsdRate / 8 / FRAMES_PER_SECOND;
  return Array.from({ length: channels[0]!.length / bytesPerFrame }, (_, frameIndex) => {
    const frameChannels = channels.map((channel) =>
      channel.subarray(frameIndex * bytesPerFrame, (frameIndex + 1) * bytesPerFrame),
    );
    const uncompressedFrame = Buffer.concat([Uint8Array.of(0), interleaveChannels(frameChannels)]);
    const frame = shouldCompress(frameIndex) ? compressFrame(frameChannels) : uncompressedFrame;
    return frame.length < uncompressedFrame.length ? frame : uncompressedFrame;
  });
}
