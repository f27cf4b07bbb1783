import { convertMarkupToText } from './discogs-markup';

test.each([
  ['Signed to [l=Blue Note] with [a=Bill Evans (3)].', 'Signed to Blue Note with Bill Evans.'],
  ['Member of [a=311].', 'Member of 311.'],
  ['See [a123], [r=45] and [m=6].', 'See …, … and ….'],
  ['[b]Born[/B] in [i]1926[/i], [u]died[/u] 1991.', 'Born in 1926, died 1991.'],
  ['[url=https://example.com/a?b=c]Site[/url]', 'Site'],
  ['First.\r\n\r\n\r\n\r\nSecond.\r\n', 'First.\n\nSecond.'],
  ['He wrote "colour" [sic].', 'He wrote "colour" [sic].'],
])('converts %j to %j', (markup, expectedText) => {
  expect(convertMarkupToText(markup)).toBe(expectedText);
});
