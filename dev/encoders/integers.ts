export function encodeBigEndian(value: number, byteCount: number): Buffer {
  return Buffer.from(value.toString(16).padStart(byteCount * 2, '0'), 'hex');
}

export function encodeLittleEndian(value: number, byteCount: number): Buffer {
  return encodeBigEndian(value, byteCount).reverse();
}
