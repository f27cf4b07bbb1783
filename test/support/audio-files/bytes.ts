export type BytePart = Uint8Array | number[] | string;

/** A string part is written as Latin-1. */
export function concatBytes(...parts: BytePart[]): Buffer {
  return Buffer.concat(
    parts.map((part) => {
      if (typeof part === 'string') return Buffer.from(part, 'latin1');
      return Array.isArray(part) ? Uint8Array.from(part) : part;
    }),
  );
}

/** Returns a most-significant-bit-first CRC with a zero initial value, as FLAC and Ogg use. */
export function createCrcFunction(bitCount: number, polynomial: number) {
  const alignedPolynomial = polynomial << (32 - bitCount);
  const table = Int32Array.from({ length: 256 }, (_, byte) => {
    let crc = byte << 24;
    for (let bit = 0; bit < 8; bit++) crc = crc < 0 ? (crc << 1) ^ alignedPolynomial : crc << 1;
    return crc;
  });
  return (bytes: Uint8Array): number => {
    let crc = 0;
    for (let index = 0; index < bytes.length; index++) {
      crc = (crc << 8) ^ table[(crc >>> 24) ^ bytes[index]!]!;
    }
    return crc >>> (32 - bitCount);
  };
}
