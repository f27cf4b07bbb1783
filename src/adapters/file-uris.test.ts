import { fileURLToPath } from 'node:url';
import { convertPathToUri, convertUriToPath } from './file-uris';

const NAMES = [
  'No. 1 #2.flac',
  '100% %20.flac',
  'Why?.flac',
  'Live [1999] {a|b}^.flac',
  '"Été" 🎵.flac',
];

test.each(NAMES)('a URL parser reads the URI of %s as the same path', (name) => {
  expect(fileURLToPath(convertPathToUri(`/music/${name}`))).toBe(`/music/${name}`);
});

test.each(NAMES)('the URI of %s has only characters that java.net.URI accepts', (name) => {
  expect(convertPathToUri(`/music/${name}`)).toMatch(/^file:\/\/[\w/%.!~*'()-]+$/);
});

test('a directory URI becomes a decoded path without a trailing slash', () => {
  expect(convertUriToPath('file:///app/Application%20Support/')).toBe('/app/Application Support');
});

test('a content URI stays encoded in both directions', () => {
  const uri = 'content://provider/tree/primary%3AMusic/document/primary%3AMusic%2Fa%23.flac';

  expect([convertUriToPath(uri), convertPathToUri(uri)]).toEqual([uri, uri]);
});
