import { expect, test, vi } from 'vitest';
import type { VoiceCommand } from '@/ports/voice-assistant';
import { createSimulatedHandsFreePorts } from '../../../dev/stand-ins/simulated-hands-free';
import { createTestApp, type TestApp } from '../../../test/support/create-test-app';
import {
  createAppWithSongs,
  createSongs,
  findTrack,
  getPlaybackState,
  getPlayingTitle,
  listQueuedTracks,
  sayPhrase,
} from '../../../test/support/hands-free-app';

const resolveCommand = (app: TestApp, command: VoiceCommand) =>
  app.ports.voiceAssistant.sendRequest({ phase: 'resolve', command });
const handleCommand = (app: TestApp, command: VoiceCommand) =>
  app.ports.voiceAssistant.sendRequest({ phase: 'handle', command });

test('plays a song within its album and names it in the reply', async () => {
  const app = await createAppWithSongs();

  expect((await sayPhrase(app, 'Play Blue Hour')).message).toBe('Playing Blue Hour by Marlowe');

  await expect.poll(() => getPlayingTitle(app)).toBe('Blue Hour');
  expect(getPlaybackState(app).context).toMatchObject({ type: 'album', name: 'Harbour Lights' });
});

test('repeats the name that it could not find', async () => {
  const app = await createAppWithSongs();

  expect(await sayPhrase(app, 'Play Nina Simone')).toMatchObject({
    status: 'notFound',
    message: 'I couldn’t find Nina Simone in your library',
  });
});

test('says that the library is empty when asked for a mix', async () => {
  const reply = await sayPhrase(await createTestApp(), 'Make me a mix');

  expect(reply).toMatchObject({ status: 'libraryEmpty', message: 'Your library is empty' });
});

test('replies in the language of the app', async () => {
  const app = await createAppWithSongs(undefined, { languageCodes: ['fr'] });

  expect((await sayPhrase(app, 'Joue les marées')).message).toBe('Lecture de Les Marées');
});

test('resolving a query plays nothing', async () => {
  const app = await createAppWithSongs();

  const reply = await resolveCommand(app, { type: 'playQuery', query: { text: 'Blue Hour' } });

  expect(reply.media).toMatchObject({ kind: 'song', title: 'Blue Hour' });
  expect(getPlaybackState(app).status).toBe('idle');
});

test.each([
  ['Marlowe', 'artist'],
  ['a mix', 'mix'],
  ['all my songs', 'all'],
])('plays the media id that "%s" resolves to', async (text, contextType) => {
  const app = await createAppWithSongs();
  const { media } = await resolveCommand(app, { type: 'playQuery', query: { text } });

  await handleCommand(app, { type: 'playMedia', mediaId: media!.id });

  expect(getPlaybackState(app).context?.type).toBe(contextType);
});

test.each([
  [{ text: '', artistName: 'Marlowe' }, 'Marlowe'],
  [{ text: 'harbour lights marlowe', kind: 'album', albumName: 'Harbor Lights' }, 'Harbour Lights'],
  [{ text: 'Blue Hour', artistName: 'Marlowe', albumName: 'Harbour Lights' }, 'Blue Hour'],
  [{ text: 'blue hour by marlowe', kind: 'song', artistName: 'Marlowe' }, 'Blue Hour'],
  [{ text: 'Blue Hour', artistName: 'Nina Simone' }, undefined],
] as const)('resolves the structured query %j to %s', async (query, expectedTitle) => {
  const app = await createAppWithSongs();

  expect((await resolveCommand(app, { type: 'playQuery', query })).media?.title).toBe(
    expectedTitle,
  );
});

test('finds a short title among many songs that contain it', async () => {
  const app = await createAppWithSongs([...createSongs(40, 4), { title: 'Song', artist: 'Zed' }]);

  expect((await sayPhrase(app, 'Play Song')).media?.artistName).toBe('Zed');
});

test('finds a title of short words among many songs that contain those words', async () => {
  const similarSongs = createSongs(40, 4).map((song) => ({ ...song, title: 'Bee', album: 'Rain' }));
  const app = await createAppWithSongs([...similarSongs, { title: 'Be In' }]);

  expect((await sayPhrase(app, 'Play Be In')).media?.title).toBe('Be In');
});

test('keeps a leading "me" that belongs to the title', async () => {
  const app = await createAppWithSongs([{ title: 'Me and My Shadow' }]);

  expect((await sayPhrase(app, 'Play me and my shadow')).media?.title).toBe('Me and My Shadow');
});

test('prefers the favorite of two songs with one title', async () => {
  const app = await createAppWithSongs([
    { title: 'Rain', artist: 'First' },
    { title: 'Rain', artist: 'Second' },
  ]);
  const [track] = await app.services.library.listTracks({ type: 'all' }, { search: 'second' });
  await app.services.library.setFavorite(track.id, true);

  expect((await sayPhrase(app, 'Play Rain')).media?.artistName).toBe('Second');
});

test('does not find a removed song', async () => {
  const app = await createAppWithSongs();
  await app.services.library.removeTracks([(await findTrack(app, 'Blue Hour')).id]);

  expect((await sayPhrase(app, 'Play Blue Hour')).status).toBe('notFound');
});

test('says that a playlist has no songs', async () => {
  const app = await createAppWithSongs();
  await app.services.playlists.createPlaylist('Road');

  expect((await sayPhrase(app, 'Play Road')).message).toBe('Road has no songs yet');
});

test('resumes the restored queue for a request that arrived before the launch', async () => {
  const app = await createAppWithSongs();
  await sayPhrase(app, 'Play Blue Hour');
  await expect.poll(() => getPlayingTitle(app)).toBe('Blue Hour');
  const { voiceAssistant } = createSimulatedHandsFreePorts();
  const reply = voiceAssistant.sendRequest({ phase: 'handle', command: { type: 'resume' } });

  const nextApp = await app.restartApp({ replacePorts: () => ({ voiceAssistant }) });

  expect((await reply).message).toBe('Resuming your music');
  await expect.poll(() => getPlayingTitle(nextApp)).toBe('Blue Hour');
});

test('plays a mix when there is nothing to resume', async () => {
  const app = await createAppWithSongs();

  await handleCommand(app, { type: 'playQuery', query: { text: '' } });

  expect(await listQueuedTracks(app)).toHaveLength(3);
});

test('favorites the current song', async () => {
  const app = await createAppWithSongs();
  await sayPhrase(app, 'Play Blue Hour');

  await sayPhrase(app, 'I love this song');

  expect((await findTrack(app, 'Blue Hour')).isFavorite).toBe(true);
});

test('adds the current song to the named playlist', async () => {
  const app = await createAppWithSongs();
  const { id } = await app.services.playlists.createPlaylist('Road');
  await sayPhrase(app, 'Play Blue Hour');

  await sayPhrase(app, 'Ajoute ce morceau à la playlist Road');

  const items = await app.services.playlists.listItems(id);
  expect(items.map(({ track }) => track.title)).toEqual(['Blue Hour']);
});

test('says that nothing is playing when there is no song to favorite', async () => {
  const app = await createAppWithSongs();

  expect((await sayPhrase(app, 'Favorite this song')).status).toBe('nothingPlaying');
});

test.each([`'; drop table tracks; --`, '%', '(((', '%{name} $&'])(
  'treats %s as a name',
  async (name) => {
    const app = await createAppWithSongs();

    const { message } = await sayPhrase(app, `Play ${name}`);

    expect(message).toBe(`I couldn’t find ${name} in your library`);
  },
);

test('refuses a request that is too long', async () => {
  const app = await createAppWithSongs();

  const { message } = await sayPhrase(app, 'by '.repeat(10_000));

  expect(message).toBe('That request is too long. Try just the name.');
});

test('reports a failed write instead of success', async () => {
  const app = await createAppWithSongs();
  await sayPhrase(app, 'Play Blue Hour');
  vi.spyOn(app.services.library, 'setFavorite').mockRejectedValue(new Error('Disk full'));
  vi.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  expect((await sayPhrase(app, 'I love this song')).status).toBe('failed');
});

test('tells the assistant the new name of a renamed playlist', async () => {
  const { ports, services } = await createTestApp();
  const { id } = await services.playlists.createPlaylist('Road');

  await services.playlists.renamePlaylist(id, 'Night drive');

  await expect
    .poll(() => ports.voiceAssistant.store.getState().playlistNames)
    .toEqual(['Night drive']);
});

test('tells the assistant the playlist names at start', async () => {
  const app = await createTestApp();
  await app.services.playlists.createPlaylist('Road');

  const { ports } = await app.restartApp();

  expect(ports.voiceAssistant.store.getState().playlistNames).toEqual(['Road']);
});
