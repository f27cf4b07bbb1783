import { createTrackId, locateAlbum } from './library-keys';

test('100,000 similar paths get distinct track ids', () => {
  const trackIds = Array.from({ length: 100_000 }, (_, index) =>
    createTrackId({ relativePath: `Album ${index >> 4}/${index & 15}.flac`, sizeBytes: 1000 }),
  );

  expect(new Set(trackIds).size).toBe(100_000);
});

test('a track id does not depend on the Unicode normalization of the path', () => {
  expect(createTrackId({ relativePath: 'Été.flac', sizeBytes: 1 })).toBe(
    createTrackId({ relativePath: 'E\u0301te\u0301.flac', sizeBytes: 1 }),
  );
});

test.each([
  ['A/CD1', 'A', 1],
  ['A/cd 02', 'A', 2],
  ['A/Disque 3', 'A', 3],
  ['A/Disc 1 of 2', 'A', 1],
  ['A/Blue [CD 2]', 'A/Blue', 2],
  ['A/Blue CD2 (1999)', 'A/Blue', 2],
  ['A/Disc 1 The Early Years', 'A', 1],
  ['A/CD2_Live', 'A', 2],
  ['A/Digital Media 02', 'A', 2],
  ['A/Disc One', 'A', 1],
  ['A/CD Two - Live', 'A', 2],
  ['A/LP1', 'A', 1],
  ['A/Side A', 'A', 1],
  ['A/side c (Live)', 'A', 3],
  ['A/LP2/Side B', 'A', 4],
  ['A/LP2/Side D', 'A', 4],
  ['A/Blue LP2', 'A/Blue LP2', null],
  ['A/LP 24-96', 'A/LP 24-96', null],
  ['A/Discovery', 'A/Discovery', null],
  ['A/Side Effects', 'A/Side Effects', null],
  ['A/CD 16 bit', 'A/CD 16 bit', null],
  ['A/SACD 5.1', 'A/SACD 5.1', null],
  ['A/Disco 2000', 'A/Disco 2000', null],
  ['A/Blue (SACD 2)', 'A/Blue (SACD 2)', null],
  ['A/Blue CD 1987', 'A/Blue CD 1987', null],
  ['A/Blue [CD 16-44]', 'A/Blue [CD 16-44]', null],
])('locates %s in %s as disc %s', (directory, albumDirectory, discNo) => {
  expect(locateAlbum(directory)).toMatchObject({ albumDirectory, discNo });
});
