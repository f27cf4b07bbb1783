import {
  clickButton,
  createPlaylists,
  findText,
  loadSampleTrack,
  longPressText,
} from '../library-steps';
import type { Scene, SceneContext } from '../scene';

const path = '/playlists';

async function openPlaylistActions(context: SceneContext): Promise<void> {
  await createPlaylists(context, 'Road');
  await clickButton(context, context.translate('ui.moreActions'));
  await findText(context, context.translate('common.rename')).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'playlists',
    path,
    async setUp(context) {
      await loadSampleTrack(context);
      await createPlaylists(context);
    },
  },
  { name: 'playlists-empty', path },
  {
    name: 'name-error',
    path,
    async setUp(context) {
      await clickButton(context, context.translate('playlists.new'));
      await clickButton(context, context.translate('playlists.create'));
      await findText(context, context.translate('ui.nameRequired')).waitFor();
    },
  },
  { name: 'playlist', path, setUp: (context) => createPlaylists(context, 'Road') },
  { name: 'playlist-empty', path, setUp: (context) => createPlaylists(context, 'Sunday morning') },
  { name: 'playlist-actions', path, setUp: openPlaylistActions },
  {
    name: 'playlist-delete',
    path,
    async setUp(context) {
      await openPlaylistActions(context);
      await findText(context, context.translate('playlists.delete.action')).click();
      await findText(context, context.translate('playlists.delete.message')).waitFor();
    },
  },
  {
    name: 'playlist-undo',
    path,
    async setUp(context) {
      await createPlaylists(context, 'Dinner');
      await longPressText(context, 'Blue Hour');
      await findText(context, context.translate('playlists.removeEntry')).click();
      await context.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'song-picker',
    path,
    async setUp(context) {
      await createPlaylists(context, 'Headphone test');
      await findText(context, context.translate('playlists.addSongs')).click();
      await context.page.getByRole('checkbox').nth(1).click();
      await context.page.getByRole('checkbox').nth(2).click();
    },
  },
  {
    name: 'add-to-playlist',
    path,
    async setUp(context) {
      await createPlaylists(context);
      await context.runInApp(({ router }) => router.navigate('/'));
      await longPressText(context, 'Blue Hour');
      await findText(context, context.translate('library.actions.addToPlaylist')).click();
      await findText(context, context.translate('playlists.new')).waitFor();
    },
  },
];
