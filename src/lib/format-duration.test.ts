import { formatDuration } from './format-duration';

test.each([
  [-1, '0:00'],
  [59_999, '0:59'],
  [252_000, '4:12'],
  [3_723_000, '1:02:03'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
