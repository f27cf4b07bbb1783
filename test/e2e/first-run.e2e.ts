import { createTranslator } from '@/i18n';
import { waitForStartup } from '../../dev/preview/automation/app-driver';
import { openPreview, translate } from './open-preview';

const french = createTranslator('fr');

test('the first run leads to the empty library in the chosen language, also after a restart', async () => {
  const { page, app } = await openPreview('freshInstall');
  const emptyTitle = app.getByText(french.translate('library.empty.title'));

  await app.getByText('Français').click();
  await app.getByRole('button', { name: french.translate('settings.firstRun.next') }).click();
  await expect.poll(() => emptyTitle.isVisible()).toBe(true);

  await page.reload();
  await waitForStartup(page);
  await expect.poll(() => emptyTitle.isVisible()).toBe(true);
});

test('the panel resets the sample library to a fresh install', async () => {
  const { page, app, runInApp } = await openPreview('sampleLibrary');
  page.once('dialog', (dialog) => dialog.accept());

  await page.getByRole('button', { name: 'Fresh install' }).click();

  await app.getByRole('button', { name: translate('settings.firstRun.next') }).waitFor();
  const result = await runInApp(({ services }) => services.scan.scanLibrary());
  expect(result).toEqual({ parsedCount: 0 });
  expect(await runInApp(({ services }) => services.library.listTracks({ type: 'all' }))).toEqual(
    [],
  );
});
