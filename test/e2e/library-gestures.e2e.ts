import { dragElement } from './drag-element';
import { openPreview, translate } from './open-preview';

const ROW_HEIGHT = 64;

async function openPlaylist() {
  const preview = await openPreview('sampleLibrary');
  const playlistId = await preview.runInApp(
    async ({ services: { library, playlists }, router }) => {
      const trackIds = await library.listTrackIds({ type: 'all' });
      const { id } = await playlists.createPlaylist('Road', trackIds.slice(0, 3));
      router.push(`/playlist/${id}`);
      return id;
    },
  );
  const listTitles = () =>
    preview.runInApp(async ({ services }, id) => {
      const items = await services.playlists.listItems(id);
      return items.map(({ track }) => track.title);
    }, playlistId);
  return { ...preview, listTitles };
}

test('dragging a handle reorders a playlist', async () => {
  const { page, app, listTitles } = await openPlaylist();

  await dragElement(page, app.getByTestId(/^drag-handle-Après/), [0, 2 * ROW_HEIGHT]);

  await expect.poll(listTitles).toEqual(['Aurora Lines', 'Blue Hour', 'Après la pluie']);
});

test('swiping a row removes it from a playlist without playing it', async () => {
  const { page, app, listTitles, runInApp } = await openPlaylist();

  await dragElement(page, app.getByRole('button', { name: /^Aurora Lines,/ }), [-140, 0]);

  await expect.poll(listTitles).toEqual(['Après la pluie', 'Blue Hour']);
  expect(await runInApp(({ services }) => services.playback.store.getState().status)).toBe('idle');
});

test('dragging a sheet down dismisses it', async () => {
  const { page, app } = await openPreview('sampleLibrary');
  await app.getByRole('button', { name: translate('importing.title') }).click();

  await dragElement(page, app.getByText(translate('importing.subtitle')), [0, 160]);

  await expect.poll(() => app.getByText(translate('importing.files')).count()).toBe(0);
});

test('"Go to album" closes Now Playing and opens the album over the library', async () => {
  const { app, runInApp } = await openPreview('sampleLibrary');
  await app.getByText('Blue Hour').click();
  await runInApp(({ router }) => router.push('/now-playing'));
  await app.getByRole('button', { name: translate('player.moreActions') }).click();

  await app.getByText(translate('library.actions.goToAlbum')).click();
  await app.getByRole('heading', { name: 'Harbour Lights' }).waitFor();
  await app.getByRole('button', { name: translate('common.back') }).click();

  await expect.poll(() => app.getByRole('searchbox').isVisible()).toBe(true);
  expect(await runInApp(({ router }) => router.canGoBack())).toBe(false);
});
