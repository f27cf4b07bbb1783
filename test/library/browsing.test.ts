import { createLibraryApp } from '../support/library-app';

const ALL = { type: 'all' } as const;

function createAppWithTitles(titles) {
  return createLibraryApp(
    Object.fromEntries(titles.map((title, index) => [`${index}.flac`, { title }])),
  );
}

test('sorts accents with their letters, numbers by value, and non-letters last', async () => {
  const titles = [
    'Eau',
    'Été',
    'ezra',
    '(Intro)',
    'Symphony 2',
    'Symphony 10',
    '99 Luftballons',
    '夜',
  ];
  const app = await createAppWithTitles([...titles].reverse());

  expect(await app.listTitles()).toEqual(titles);
});

test('summarizes the count, the duration and where each letter starts', async () => {
  const app = await createAppWithTitles(['Air', 'Aria', 'Été', '1999', '夜']);

  expect(await app.library.getTrackSummary(ALL)).toEqual({
    rowCount: 5,
    durationMs: 5000,
    sections: [
      { letter: 'A', startIndex: 0 },
      { letter: 'E', startIndex: 2 },
      { letter: '#', startIndex: 3 },
    ],
  });
});

test('returns the page at an offset', async () => {
  const app = await createAppWithTitles(['A', 'B', 'C', 'D']);

  expect(await app.library.listTracks(ALL, { offset: 1, limit: 2 })).toMatchObject([
    { title: 'B' },
    { title: 'C' },
  ]);
});

test('lists the ids of a search in list order', async () => {
  const app = await createAppWithTitles(['Sun C', 'Moon', 'Sun A', 'Sun B']);

  expect(await app.library.listTrackIds(ALL, { search: 'sun' })).toEqual(
    (await app.listTracks('sun')).map((track) => track.id),
  );
});

test.each([
  ['ETE', 'Été'],
  ['e\u0301te\u0301', 'Été'],
  ['été', 'E\u0301te\u0301'],
  ['coeur', 'Cœur'],
  ['cœur', 'Coeur'],
  ["l'amour", 'L’amour'],
  ['l’amour', "L'amour"],
  ['dont', 'Don’t'],
  ['strasse', 'Straße'],
  ['МИР', 'мир'],
  ['100%', '100% Pure'],
])('the search %j finds the title %j', async (search, title) => {
  const app = await createAppWithTitles([title, 'Another 1000']);

  expect(await app.listTitles(search)).toEqual([title]);
});

test('a search matches its words across title, artist and album, in any order', async () => {
  const app = await createLibraryApp({
    'a.flac': { title: 'So What', artist: 'Miles Davis', album: 'Kind of Blue' },
    'b.flac': { title: 'So What', artist: 'Pink', album: 'Funhouse' },
  });

  expect(await app.listTracks(' blue  what mil')).toMatchObject([{ artist: 'Miles Davis' }]);
});

test('a pasted search of thousands of words returns nothing', async () => {
  const app = await createAppWithTitles(['A']);
  const search = Array.from({ length: 5000 }, (_, index) => `word${index}`).join(' ');

  expect(await app.listTitles(search)).toEqual([]);
});

test('searches albums by title and artist, and artists by name', async () => {
  const app = await createLibraryApp({
    'A/a.flac': { album: 'Marées', artist: 'Élodie' },
    'B/b.flac': { album: 'Magma', artist: 'Bob' },
  });
  const options = { search: 'elodie' };

  expect(await app.library.listAlbums(options)).toMatchObject([{ title: 'Marées' }]);
  expect(await app.library.getArtistSummary(options)).toEqual({
    rowCount: 1,
    sections: [{ letter: 'E', startIndex: 0 }],
  });
});

test('getTracks keeps the order and the repeats of the ids, and omits unknown ones', async () => {
  const app = await createAppWithTitles(['A', 'B']);
  const [firstId, secondId] = await app.library.listTrackIds(ALL);

  const tracks = await app.library.getTracks([secondId, 'unknown', firstId, secondId]);

  expect(tracks.map((track) => track.title)).toEqual(['B', 'A', 'B']);
});

test('lists a favorite until it is unmarked', async () => {
  const app = await createAppWithTitles(['A', 'B']);
  const { id } = await app.getTrack('B');

  await app.library.setFavorite(id, true);
  expect(await app.library.listTrackIds({ type: 'favorites' })).toEqual([id]);

  await app.library.setFavorite(id, false);
  expect(await app.library.listTrackIds({ type: 'favorites' })).toEqual([]);
});

test('counts each recorded play', async () => {
  const app = await createAppWithTitles(['A']);
  const { id } = await app.getTrack('A');

  await app.library.recordPlay(id);
  await app.library.recordPlay(id);

  expect(await app.getTrack('A')).toMatchObject({ playCount: 2, lastPlayedAt: expect.any(Number) });
});
