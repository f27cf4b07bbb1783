import type { Frame, Page } from 'playwright-core';
import type { PreviewApp } from '../page/preview-app';

/** Runs in the page: it is serialized, so it can use neither closures nor imports. */
export type AppFunction<Parameter = undefined, Result = unknown> = (
  app: PreviewApp,
  parameter: Parameter,
) => Result | Promise<Result>;

export interface LaunchOptions {
  /** The route to open. The default is `/`. */
  path?: string;
  /** Runs before the services start, for example to make a port method stall or fail. */
  beforeStart?: AppFunction;
  /** Set it to false if startup or the first scan will not finish. */
  waitsForScan?: boolean;
  /** The phone's font size setting. The default is 1. */
  fontScale?: number;
}

export interface AppDriver {
  /** `parameter` and the result must be plain data. */
  runInApp<Result, Parameter = undefined>(
    appFunction: AppFunction<Parameter, Result>,
    parameter?: Parameter,
  ): Promise<Result>;
  /** Runs `openChooser`, then selects `paths` (files, or one directory) in the file chooser. */
  pickFiles(paths: string[], openChooser: () => Promise<unknown>): Promise<void>;
}

const LAUNCH_TIMEOUT_MS = 90_000;

/** Returns the shell's iframe, or the page itself if it has no shell. */
export function getAppFrame(page: Page): Frame {
  return page.frame('app') ?? page.mainFrame();
}

export function createAppDriver(page: Page): AppDriver {
  return {
    runInApp: (appFunction, parameter) =>
      getAppFrame(page).evaluate(
        `(${appFunction})(window.previewApp, ${JSON.stringify(parameter)})`,
      ),
    async pickFiles(paths, openChooser) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
      await chooser.setFiles(paths);
    },
  };
}

/** Waits until the services have started, the first scan has finished and its banner is gone. */
export async function waitForStartup(page: Page, waitsForScan = true): Promise<void> {
  await getAppFrame(page).waitForFunction(() => window.previewApp !== undefined, undefined, {
    timeout: LAUNCH_TIMEOUT_MS,
  });
  if (!waitsForScan) return;
  await getAppFrame(page).waitForFunction(
    () => {
      const { scan, settings, startup } = window.previewApp!.services;
      const isFirstRun = settings.store.getState().storageMode === null;
      const isReady = startup.store.getState().status === 'ready';
      const { hasScanned, indexedCount: indexed, totalCount: total } = scan.store.getState();
      const bannerText = settings.translate('library.scan.progress', { indexed, total });
      const hasBanner = document.body.textContent.includes(bannerText);
      return isReady && (isFirstRun || hasScanned) && !hasBanner;
    },
    undefined,
    { timeout: LAUNCH_TIMEOUT_MS, polling: 50 },
  );
}

export async function launchApp(
  page: Page,
  serverUrl: string,
  { path = '/', beforeStart, waitsForScan, fontScale = 1 }: LaunchOptions = {},
): Promise<void> {
  // tsx wraps named functions in this helper, and serialized functions keep the calls.
  await page.addInitScript('window.__name = (target) => target;');
  if (beforeStart) {
    await page.addInitScript(
      `addEventListener('previewappcreated', () => (${beforeStart})(window.previewApp));`,
    );
  }
  if (fontScale !== 1) {
    await page.addInitScript(
      `addEventListener('previewappcreated', () => window.previewApp.simulateFontScale(${fontScale}));`,
    );
  }
  await page.goto(serverUrl + path, { timeout: LAUNCH_TIMEOUT_MS });
  await waitForStartup(page, waitsForScan);
}
