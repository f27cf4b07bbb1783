/** The logo's geometry in a 100 × 100 view box, shared by the app and the icon generator. */
export const logoGeometry = {
  viewBox: '0 0 100 100',
  arcPaths: ['M 85.1 18.9 A 44 44 0 1 0 85.1 81.1', 'M 72.4 31.6 A 26 26 0 1 0 72.4 68.4'],
  strokeWidth: 8,
  dot: { cx: 54, cy: 50, r: 8.5 },
  gradientLine: { x1: 15, y1: 10, x2: 80, y2: 85 },
} as const;
