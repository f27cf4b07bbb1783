import { findText, loadSampleTrack } from '../library-steps';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'first-run', dataPreset: 'freshInstall' },
  { name: 'settings', path: '/settings', setUp: loadSampleTrack },
  {
    name: 'settings-end',
    path: '/settings',
    async setUp(context) {
      await findText(context, context.translate('settings.sections.sound')).hover();
      await context.page.mouse.wheel(0, 2000);
    },
  },
  {
    name: 'language',
    path: '/settings',
    async setUp(context) {
      await findText(context, context.translate('settings.language')).click();
      await context.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'removed-songs',
    path: '/settings',
    setUp: ({ runInApp }) =>
      runInApp(async ({ services: { library }, router }) => {
        const trackIds = await library.listTrackIds({ type: 'all' });
        await library.removeTracks(trackIds.slice(0, 4));
        router.push('/removed-songs');
      }),
  },
  {
    name: 'removed-songs-empty',
    path: '/settings',
    setUp: (context) => findText(context, context.translate('settings.removedSongs.title')).click(),
  },
  {
    name: 'about',
    path: '/settings',
    setUp: (context) => findText(context, context.translate('settings.about.title')).click(),
  },
  {
    name: 'crash',
    async setUp(context) {
      await context.runInApp(({ services }) => {
        // React throws, and logs the error, when it renders an object as text.
        services.toasts.showToast({ message: {} as string });
      });
      await findText(context, context.translate('ui.crash.title')).waitFor();
    },
  },
  {
    name: 'database-unreadable',
    setUp: ({ runInApp }) =>
      runInApp(({ services }) => services.startup.store.setState({ status: 'databaseUnreadable' })),
  },
  {
    name: 'database-too-new',
    setUp: ({ runInApp }) =>
      runInApp(({ services }) => services.startup.store.setState({ status: 'databaseTooNew' })),
  },
];
