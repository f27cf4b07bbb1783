function formatLane(lane: number): string {
  return ((lane ^ (lane >>> 15)) >>> 0).toString(16).padStart(8, '0');
}

/**
 * Returns a 64-bit, non-cryptographic hash as 16 hexadecimal digits.
 * Stored ids depend on it, so its results must never change.
 */
export function hashText(text: string): string {
  let lowLane = 0x811c9dc5;
  let highLane = 0x27d4eb2f;
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    lowLane = Math.imul(lowLane ^ (lowLane >>> 13) ^ codeUnit, 0x85ebca6b);
    highLane = Math.imul(highLane ^ (highLane >>> 16) ^ codeUnit, 0xc2b2ae35);
  }
  return formatLane(highLane) + formatLane(lowLane);
}
