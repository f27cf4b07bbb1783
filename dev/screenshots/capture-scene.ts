import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { createTranslator, type Language } from '@/i18n';
import { createAppDriver, getAppFrame, launchApp } from '../preview/automation/app-driver';
import { collectPageProblems } from '../preview/automation/page-problems';
import type { MetroProxy } from '../preview/server/metro-proxy';
import { startPreviewServer } from '../preview/server/preview-server';
import type { Scene } from './scene';

export interface Capture {
  /** `<feature>/<scene>.<language>.<width>` */
  label: string;
  viewport: { width: number; height: number };
  outputPath: string;
}

/** The captures that share one launch of the app. */
export interface SceneRun {
  scene: Scene;
  language: Language;
  /** By ascending size, so that a list scrolled to its end stays there. */
  captures: Capture[];
}

export interface CaptureResult {
  isComplete: boolean;
  problems: string[];
}

const ACTION_TIMEOUT_MS = 20_000;
/** Reduced motion keeps the frames still, and Reanimated reports it in development. */
const EXPECTED_WARNING = 'Reduced motion setting is enabled';
const STABLE_FRAME_ATTEMPT_COUNT = 6;
const STABLE_FRAME_INTERVAL_MS = 250;

/** Repeats until two frames are equal. An endless animation, such as a spinner, uses every attempt. */
async function saveStableFrame(page: Page, outputPath: string): Promise<void> {
  await getAppFrame(page).waitForFunction(() => {
    // Images load lazily, so one that is hidden or outside the window may never complete.
    const isLoading = [...document.images].some((image) => {
      const { top, right, bottom, left } = image.getBoundingClientRect();
      const isInWindow = bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
      return isInWindow && image.checkVisibility() && !image.complete;
    });
    return document.fonts.status === 'loaded' && !isLoading;
  });
  let previousFrame: Buffer | null = null;
  for (let attemptIndex = 0; attemptIndex < STABLE_FRAME_ATTEMPT_COUNT; attemptIndex++) {
    await page.waitForTimeout(STABLE_FRAME_INTERVAL_MS);
    const frame = await page.screenshot({ path: outputPath });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}

/** Captures a scene in one language, with its own server, data directory and browser context. */
export async function captureScene(
  browser: Browser,
  metroProxy: MetroProxy,
  { scene, language, captures }: SceneRun,
): Promise<CaptureResult> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'clarino-screenshot-'));
  const showsPanel = scene.showsPanel ?? false;
  const server = await startPreviewServer({ port: 0, dataDirectory, metroProxy, showsPanel });
  const page = await browser.newPage({
    viewport: captures[0]!.viewport,
    locale: language,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const problems = collectPageProblems(page, server.url);
  const listProblems = () => problems.filter((problem) => !problem.includes(EXPECTED_WARNING));
  try {
    await server.resetData(scene.dataPreset ?? 'sampleLibrary');
    await launchApp(page, server.url, scene);
    const driver = createAppDriver(page);
    const { musicDirectory } = await driver.runInApp(({ ports }) =>
      ports.fileStorage.getAppDirectories(),
    );
    const translator = createTranslator(language);
    await scene.setUp?.({ ...driver, ...translator, page, dataDirectory, musicDirectory });
    await page.mouse.move(0, 0);
    for (const { viewport, outputPath } of captures) {
      await page.setViewportSize(viewport);
      await saveStableFrame(page, outputPath);
    }
    return { isComplete: true, problems: listProblems() };
  } catch (error) {
    // The picture shows how far the scene got.
    for (const { outputPath } of captures) await page.screenshot({ path: outputPath });
    return { isComplete: false, problems: [...listProblems(), String(error)] };
  } finally {
    await page.close();
    await server.closeServer();
    await rm(dataDirectory, { recursive: true, force: true });
  }
}
