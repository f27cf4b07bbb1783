/** Reads a number with a decimal point or comma and any common minus sign. Returns `null` otherwise. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(/^[−–]/, '-').replace(',', '.');
  if (!/^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(normalizedText)) return null;
  // Adding 0 turns -0 into 0.
  return Number(normalizedText) + 0;
}
