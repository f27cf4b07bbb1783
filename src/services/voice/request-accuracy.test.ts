import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import type { TestApp } from '../../../test/support/create-test-app';
import {
  createAppWithSongs,
  findTrack,
  getPlaybackState,
  sayPhrase,
} from '../../../test/support/hands-free-app';

const PLAYLIST_NAMES = ['Road Trip', 'Sunday Morning', 'Headphone Test', 'Soirée d’été', 'Dîner'];

const OUTCOMES_BY_MESSAGE: [RegExp, string][] = [
  [/^Resuming your music$/, 'resume'],
  [/^Here’s your mix$/, 'makeMix'],
  [/^Playing your favorites$/, 'favorites'],
  [/^Playing your library$/, 'allSongs'],
  [/^Added .+ to your favorites$/, 'favorite'],
  [/^Removed .+ from your favorites$/, 'unfavorite'],
  [/^Added Adieu to (.+)$/, 'addToPlaylist:$1'],
];

function readRows(fileName: string) {
  const text = readFileSync(`test/fixtures/voice/${fileName}`, 'utf8');
  return text
    .trim()
    .split('\n')
    .map((line) => line.split('\t'));
}

async function createFixtureApp() {
  const app = await createAppWithSongs(
    readRows('library.tsv').flatMap(([artist, album, titles]) =>
      titles.split('|').map((title) => ({ artist, album, title })),
    ),
  );
  const { id } = await findTrack(app, 'Adieu');
  for (const name of PLAYLIST_NAMES) await app.services.playlists.createPlaylist(name, [id]);
  await app.services.library.setFavorite(id, true);
  app.services.playback.playNext([id]);
  return app;
}

/** Uses the `resolve` phase, so that no request changes the state for the next. */
async function resolveOutcome({ ports }: TestApp, text: string) {
  const { status, message, media } = await ports.voiceAssistant.sendRequest({
    phase: 'resolve',
    command: { type: 'phrase', text },
  });
  if (!media) return status;
  const rule = OUTCOMES_BY_MESSAGE.find(([pattern]) => pattern.test(message));
  if (rule) return message.replace(...rule);
  return `${media.kind}:${media.title}${media.artistName ? `/${media.artistName}` : ''}`;
}

describe.each(['tuning-requests.tsv', 'held-out-requests.tsv'])('%s', (fileName) => {
  const requests = readRows(fileName).map(([, text, expected]) => ({ text, expected }));

  test('at least 95% of the requests have the expected outcome', async ({ annotate }) => {
    const app = await createFixtureApp();
    const errors = [];
    for (const { text, expected } of requests) {
      const actual = await resolveOutcome(app, text);
      if (actual !== expected) errors.push({ text, expected, actual });
    }

    await annotate(`${requests.length - errors.length} of ${requests.length} correct`);
    await Promise.all(errors.map((error) => annotate(JSON.stringify(error))));
    expect(errors.length / requests.length).toBeLessThanOrEqual(0.05);
  });

  test('no absent name plays anything', async () => {
    const app = await createFixtureApp();
    const { items } = getPlaybackState(app).queue;

    for (const { text } of requests.filter(({ expected }) => expected === 'notFound')) {
      expect((await sayPhrase(app, text)).status, text).toBe('notFound');
    }
    expect(getPlaybackState(app).queue.items).toBe(items);
  });
});
