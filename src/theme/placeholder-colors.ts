const PLACEHOLDER_COLORS = [
  { background: '#2A1A5E', foreground: '#B394FF' },
  { background: '#0F3550', foreground: '#5CC8F5' },
  { background: '#0E3B36', foreground: '#5FDDB4' },
  { background: '#4A1535', foreground: '#FF85B6' },
  { background: '#4A2C10', foreground: '#FFBE6B' },
  { background: '#1B2660', foreground: '#8FA5FF' },
  { background: '#4B1C1C', foreground: '#FF9585' },
  { background: '#3D1658', foreground: '#DE92FF' },
] as const;

/** Returns the same color pair for every use of `name`. */
export function getPlaceholderColors(name: string) {
  let hash = 0;
  for (let index = 0; index < name.length; index++) {
    hash = (hash * 31 + name.charCodeAt(index)) % 65_521;
  }
  return PLACEHOLDER_COLORS[hash % PLACEHOLDER_COLORS.length] ?? PLACEHOLDER_COLORS[0];
}
