import { expect, test } from 'vitest';
import { createTestApp } from '../support/create-test-app';

test('the car tabs are in French when the device language is French', async () => {
  const { ports } = await createTestApp({ languageCodes: ['fr'] });

  expect(ports.carScreen.store.getState().tabs.map(({ title }) => title)).toEqual([
    'Tous les morceaux',
    'Favoris',
    'Playlists',
    'Parcourir',
  ]);
});
