import { expect, test, vi } from 'vitest';
import type { TestApp } from '../../../test/support/create-test-app';
import {
  createAppWithSongs,
  createSongs,
  findTrack,
  getMaxCountPerArtist,
} from '../../../test/support/hands-free-app';
import { MODEL_TIMEOUT_MS } from './mix.service';
import { createModelInput } from './model-exchange';

/** 30 artists with 2 songs each. The first 12 artists play jazz. */
const SONGS = createSongs(60, 30).map((song, index) => ({
  ...song,
  genre: index % 30 < 12 ? 'Jazz' : 'Rock',
}));

async function createMix({ services }: TestApp, prompt = '') {
  const { trackIds, source } = await services.mix.createMix(prompt);
  return { source, tracks: await services.library.getTracks(trackIds) };
}

test('takes the favorites and the played songs, and fills up to 20', async () => {
  const app = await createAppWithSongs(SONGS);
  await app.services.library.setFavorite((await findTrack(app, 'Song 1')).id, true);
  await app.services.library.recordPlay((await findTrack(app, 'Song 2')).id);

  const titles = (await createMix(app)).tracks.map(({ title }) => title);

  expect(titles).toHaveLength(20);
  expect(titles).toEqual(expect.arrayContaining(['Song 1', 'Song 2']));
});

test('takes at most 50 songs', async () => {
  const app = await createAppWithSongs(SONGS);
  const { library } = app.services;
  for (const id of await library.listTrackIds({ type: 'all' })) await library.setFavorite(id, true);

  expect((await createMix(app)).tracks).toHaveLength(50);
});

test('takes 3 songs of each artist when the library has only two', async () => {
  const { tracks } = await createMix(await createAppWithSongs(createSongs(10, 2)));

  expect([tracks.length, getMaxCountPerArtist(tracks)]).toEqual([6, 3]);
});

test('does not count untagged songs as one artist', async () => {
  const app = await createAppWithSongs(createSongs(8, 1).map(({ title }) => ({ title })));

  expect((await createMix(app)).tracks).toHaveLength(8);
});

test('differs from one request to the next', async () => {
  const app = await createAppWithSongs(SONGS);

  expect((await createMix(app)).tracks).not.toEqual((await createMix(app)).tracks);
});

test('keeps to a genre that the prompt names', async () => {
  const { tracks } = await createMix(await createAppWithSongs(SONGS), 'un mix de jazz');

  expect(tracks.map(({ genre }) => genre)).toEqual(Array(24).fill('Jazz'));
});

test('gives the model the prompt and a summary of the library', async () => {
  const app = await createAppWithSongs(SONGS);
  await app.services.library.recordPlay((await findTrack(app, 'Song 1')).id);
  const generateSelection = vi.fn(async () => ({ genres: [], artists: [] }));
  app.ports.mixModel.setGenerator(generateSelection);

  await createMix(app, 'something calm');

  expect(generateSelection).toHaveBeenCalledWith({
    prompt: 'something calm',
    instructions: expect.stringContaining('Artist 1 | Jazz | 1'),
  });
});

test('uses the choices of the model that exist in the library', async () => {
  const app = await createAppWithSongs(SONGS);
  app.ports.mixModel.setGenerator(async () => ({
    genres: ['JAZZ', 'Polka'],
    artists: ['Artist 30', 'Nobody'],
  }));

  const { source, tracks } = await createMix(app);

  expect(source).toBe('model');
  expect(tracks).toHaveLength(26);
  expect(tracks.filter(({ genre }) => genre !== 'Jazz')).toMatchObject([
    { artist: 'Artist 30' },
    { artist: 'Artist 30' },
  ]);
});

test.each([
  ['rejects', () => Promise.reject(new Error('Rate limited'))],
  ['returns malformed output', async () => ({ genres: 'Jazz' })],
  ['invents names', async () => ({ genres: ['Polka'], artists: ['Nobody'] })],
  ['selects fewer than 20 songs', async () => ({ genres: [], artists: ['Artist 1'] })],
])('uses the heuristic when the model %s', async (_description, generateSelection) => {
  const app = await createAppWithSongs(SONGS);
  app.ports.mixModel.setGenerator(generateSelection);

  const { source, tracks } = await createMix(app);

  expect([source, tracks.length]).toEqual(['heuristic', 20]);
});

test('uses the heuristic when the model exceeds its timeout', async () => {
  const app = await createAppWithSongs(SONGS);
  const generateSelection = vi.fn(() => new Promise<never>(() => undefined));
  app.ports.mixModel.setGenerator(generateSelection);
  const mix = createMix(app);
  await expect.poll(() => generateSelection).toHaveBeenCalled();

  app.ports.backgroundTimer.advanceTime(MODEL_TIMEOUT_MS);

  expect((await mix).source).toBe('heuristic');
});

test('keeps the summary of a large library within the context of the model', () => {
  const items = Array.from({ length: 5000 }, (_value, index) => ({
    id: String(index),
    name: `名前 ${index}`,
    genre: 'Jazz',
    playCount: 1,
  }));

  const { instructions } = createModelInput({ genres: items, artists: items }, '');

  expect(instructions.length).toBeLessThan(3000);
});

test('reaches the other artists when one artist has hundreds of favorites', async () => {
  const prolificSongs = createSongs(210, 1).map((song) => ({ ...song, artist: 'Prolific' }));
  const app = await createAppWithSongs([...prolificSongs, ...createSongs(20, 20)]);
  const { library } = app.services;
  for (const id of await library.listTrackIds({ type: 'all' }, { search: 'prolific' })) {
    await library.setFavorite(id, true);
  }

  const { tracks } = await createMix(app);

  expect([tracks.length, getMaxCountPerArtist(tracks)]).toEqual([20, 3]);
});
