import { clickButton, findText, loadSampleTrack, longPressText, openAlbum } from '../library-steps';
import type { Scene, SceneContext } from '../scene';

async function openSongActions(context: SceneContext): Promise<void> {
  await longPressText(context, 'Blue Hour');
  await findText(context, context.translate('library.actions.playNext')).waitFor();
}

async function openRemoveConfirmation(context: SceneContext): Promise<void> {
  await openSongActions(context);
  await findText(context, context.translate('common.remove')).click();
  await findText(context, context.translate('common.cancel')).waitFor();
}

function setDownloadStates({ runInApp }: SceneContext): Promise<void> {
  return runInApp(async ({ services: { library } }) => {
    const trackIds = await library.listTrackIds({ type: 'all' });
    await library.setDownloadState(trackIds.slice(0, 2), 'cloudOnly');
    await library.setDownloadState(trackIds.slice(2, 3), 'downloading');
    await library.setDownloadState(trackIds.slice(3, 4), 'error');
  });
}

export const scenes: Scene[] = [
  { name: 'songs', setUp: loadSampleTrack },
  { name: 'songs-empty', dataPreset: 'emptyLibrary' },
  {
    name: 'songs-loading',
    beforeStart: ({ services }) => {
      services.library.getTrackSummary = () => new Promise(() => {});
    },
  },
  {
    name: 'songs-error',
    beforeStart: ({ services }) => {
      services.library.getTrackSummary = () => Promise.reject(new Error('Simulated read failure'));
    },
  },
  {
    name: 'songs-indexing',
    async setUp(context) {
      await loadSampleTrack(context);
      await context.runInApp(({ services }) =>
        services.scan.store.setState({ status: 'indexing', indexedCount: 1400, totalCount: 2500 }),
      );
    },
  },
  {
    name: 'songs-scan-failed',
    setUp: ({ runInApp }) =>
      runInApp(({ services }) => services.scan.store.setState({ status: 'failed' })),
  },
  {
    name: 'songs-no-results',
    async setUp(context) {
      await context.page.getByRole('searchbox').fill('zarathustra');
      await findText(context, context.translate('library.noResults.title')).waitFor();
    },
  },
  { name: 'songs-cloud', setUp: setDownloadStates },
  {
    name: 'songs-offline',
    async setUp(context) {
      await setDownloadStates(context);
      await context.runInApp(({ ports }) => ports.networkMonitor.setOnline(false));
      await findText(context, context.translate('library.downloadState.unavailable')).waitFor();
    },
  },
  { name: 'song-actions', setUp: openSongActions },
  { name: 'song-remove', setUp: openRemoveConfirmation },
  {
    name: 'song-delete-file',
    async setUp(context) {
      await context.runInApp(({ services }) =>
        services.settings.updateSettings({ removeLibraryOnly: false }),
      );
      await openRemoveConfirmation(context);
      await clickButton(context, context.translate('library.remove.continue'));
      await findText(context, context.translate('library.remove.deleteTitle')).waitFor();
    },
  },
  { name: 'albums', path: '/albums', setUp: loadSampleTrack },
  {
    name: 'albums-loading',
    path: '/albums',
    beforeStart: ({ services }) => {
      services.library.getAlbumSummary = () => new Promise(() => {});
    },
  },
  {
    name: 'album',
    path: '/albums',
    async setUp(context) {
      await loadSampleTrack(context);
      await openAlbum(context, 'Harbour Lights');
    },
  },
  { name: 'album-discs', path: '/albums', setUp: (context) => openAlbum(context, 'Low Tide') },
  {
    name: 'album-long-titles',
    path: '/albums',
    setUp: (context) => openAlbum(context, 'Concerto'),
  },
  { name: 'album-compilation', path: '/albums', setUp: (context) => openAlbum(context, 'Sampler') },
  {
    name: 'album-actions',
    path: '/albums',
    async setUp(context) {
      await openAlbum(context, 'Marées');
      await clickButton(context, context.translate('ui.moreActions'));
      await findText(context, context.translate('library.actions.playNext')).waitFor();
    },
  },
  {
    name: 'album-loading',
    path: '/album/pending',
    beforeStart: ({ services }) => {
      services.library.getAlbum = () => new Promise(() => {});
    },
  },
  { name: 'album-missing', path: '/album/missing' },
  { name: 'artists', path: '/artists', setUp: loadSampleTrack },
  {
    name: 'artist-scrolled',
    path: '/artists',
    async setUp(context) {
      await findText(context, 'Ensemble Nyquist').click();
      await findText(context, context.translate('library.shuffle')).hover();
      await context.page.mouse.wheel(0, 2000);
    },
  },
  {
    name: 'favorites',
    path: '/favorites',
    setUp: ({ runInApp }) =>
      runInApp(async ({ services: { library } }) => {
        const trackIds = await library.listTrackIds({ type: 'all' });
        for (const trackId of trackIds.slice(2, 8)) await library.setFavorite(trackId, true);
      }),
  },
  { name: 'favorites-empty', path: '/favorites' },
];
