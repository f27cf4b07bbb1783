import { createLibraryApp, createSourceDirectory } from '../support/library-app';

test('an imported Opus file shows its title, artist and album', async () => {
  const app = await createLibraryApp();
  const tags = { title: 'Après la pluie', artist: 'Élodie Vasseur', album: 'Les Marées' };

  await app.importFiles(createSourceDirectory({ 'track.opus': tags }));

  expect(await app.listTracks()).toMatchObject([tags]);
});
