import { inject, onTestFinished } from 'vitest';
import { createTranslator } from '@/i18n';
import { createAppDriver, launchApp } from '../../dev/preview/automation/app-driver';
import { launchChromium } from '../../dev/preview/automation/chromium';
import { collectPageProblems } from '../../dev/preview/automation/page-problems';
import { createSnapshotProxy } from '../../dev/preview/server/metro-proxy';
import { startPreviewServer } from '../../dev/preview/server/preview-server';
import { createTemporaryDirectory, registerCleanup } from '../support/cleanup';
import { installOutputTap } from './audio-output';

export const { translate } = createTranslator('en');

let browser;
let metroProxy;

beforeAll(async () => {
  [browser, metroProxy] = await Promise.all([
    launchChromium(),
    createSnapshotProxy(inject('metroUrl')),
  ]);
  return () => browser.close();
});

/**
 * Opens the page of `npm run dev` over a new data directory. `app` is the frame of the app.
 * The test fails on a console error or warning, and on a request to any other host.
 */
export async function openPreview(dataPreset) {
  const dataDirectory = createTemporaryDirectory();
  const server = await startPreviewServer({ port: 0, dataDirectory, metroProxy, showsPanel: true });
  await server.resetData(dataPreset);
  const page = await browser.newPage({ viewport: { width: 1000, height: 900 }, locale: 'en' });
  const problems = collectPageProblems(page, server.url);
  registerCleanup(async () => {
    await page.close();
    await server.closeServer();
  });
  onTestFinished(() => expect(problems).toEqual([]));

  await page.addInitScript(installOutputTap);
  await launchApp(page, server.url);
  return { page, app: page.frameLocator('iframe'), ...createAppDriver(page) };
}
