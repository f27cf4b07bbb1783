import { DSD64_RATE } from './dsd-decision';

const CHANNEL_COUNT = 2;
const TONE_FREQUENCY_HZ = 441;
/** −34 dB relative to the 50% modulation of a full-level recording. */
const TONE_MODULATION = 0.01;
const TONE_DURATION_MS = 2000;

const PERIOD_BIT_COUNT = DSD64_RATE / TONE_FREQUENCY_HZ;
const PERIOD_COUNT = (TONE_FREQUENCY_HZ * TONE_DURATION_MS) / 1000;

/** Returns one period of the tone from a second-order sigma-delta modulator, MSB first, interleaved. */
function modulatePeriod(): Uint8Array {
  const bytes = new Uint8Array((PERIOD_BIT_COUNT / 8) * CHANNEL_COUNT);
  let firstIntegrator = 0;
  let secondIntegrator = 0;
  let byte = 0;
  for (let bitIndex = 0; bitIndex < PERIOD_BIT_COUNT; bitIndex++) {
    const input = TONE_MODULATION * Math.sin((2 * Math.PI * bitIndex) / PERIOD_BIT_COUNT);
    const output = secondIntegrator >= 0 ? 1 : -1;
    firstIntegrator += input - output;
    secondIntegrator += firstIntegrator - output;
    byte = ((byte << 1) | (output > 0 ? 1 : 0)) & 0xff;
    if (bitIndex % 8 === 7) {
      const offset = (bitIndex >> 3) * CHANNEL_COUNT;
      bytes.fill(byte, offset, offset + CHANNEL_COUNT);
    }
  }
  return bytes;
}

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

function encodeBigEndian(value: number, byteCount: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(8));
  view.setUint32(4, value);
  return new Uint8Array(view.buffer, 8 - byteCount);
}

/** A DSDIFF chunk: a 4-character id, a 64-bit size, and `parts`, whose total size must be even. */
function createChunk(id: string, parts: Uint8Array[]): Uint8Array {
  const sizeBytes = parts.reduce((sum, part) => sum + part.length, 0);
  const chunk = new Uint8Array(12 + sizeBytes);
  let offset = 0;
  for (const part of [encodeText(id), encodeBigEndian(sizeBytes, 8), ...parts]) {
    chunk.set(part, offset);
    offset += part.length;
  }
  return chunk;
}

/** Returns a stereo DSD64 DSDIFF file with 2 s of a quiet 441 Hz tone. */
export function createDopTestTone(): Uint8Array {
  return createChunk('FRM8', [
    encodeText('DSD '),
    createChunk('FVER', [encodeBigEndian(0x01050000, 4)]),
    createChunk('PROP', [
      encodeText('SND '),
      createChunk('FS  ', [encodeBigEndian(DSD64_RATE, 4)]),
      createChunk('CHNL', [encodeBigEndian(CHANNEL_COUNT, 2), encodeText('SLFTSRGT')]),
      // The compression type, then its name with a length prefix.
      createChunk('CMPR', [encodeText('DSD '), encodeBigEndian(3, 1), encodeText('DSD')]),
    ]),
    createChunk('DSD ', new Array<Uint8Array>(PERIOD_COUNT).fill(modulatePeriod())),
  ]);
}
