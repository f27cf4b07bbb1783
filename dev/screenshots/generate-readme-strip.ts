import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { launchChromium } from '../preview/automation/chromium';
import { prepareBuilds } from '../preview/automation/prepare-builds';
import { createSnapshotProxy } from '../preview/server/metro-proxy';
import { captureScene } from './capture-scene';
import { listSceneRuns } from './list-scene-runs';

const OUTPUT_PATH = path.resolve(__dirname, '../../docs/images/screenshots.jpg');
const WIDTH = 390;
const SCENE_IDS = [
  'player/player-bar',
  'player/now-playing',
  'artist-info/biography',
  'equalizer/parametric',
  'player/signal-path',
];

const STYLE = `
  body { display: inline-flex; gap: 24px; margin: 0; padding: 24px; background: #1c1c26; }
  img { width: ${WIDTH}px; border-radius: 44px; outline: 1px solid #3a3a4d; }`;

async function generateReadmeStrip(): Promise<void> {
  const { values } = parseArgs({ options: { 'metro-url': { type: 'string' } } });
  const browser = await launchChromium();
  const builds = await prepareBuilds(values['metro-url']);
  const metroProxy = await createSnapshotProxy(builds.metroUrl);

  const images: string[] = [];
  for (const sceneId of SCENE_IDS) {
    const scenePattern = new RegExp(`^${sceneId}$`);
    const [run] = await listSceneRuns({
      scenePattern,
      languages: ['en'],
      widths: [WIDTH],
      fontScale: 1,
    });
    if (!run) throw new Error(`No scene has sceneId=${sceneId}`);
    const { isComplete, problems } = await captureScene(browser, metroProxy, run);
    if (!isComplete)
      throw new Error(`Capture of sceneId=${sceneId} failed: ${problems.join('; ')}`);
    const data = await readFile(run.captures[0]!.outputPath, 'base64');
    images.push(`<img src="data:image/png;base64,${data}">`);
  }

  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  const page = await browser.newPage();
  await page.setContent(`<!doctype html><style>${STYLE}</style>${images.join('')}`);
  await page.locator('body').screenshot({ path: OUTPUT_PATH, quality: 92 });
  console.log(`wrote ${path.relative('.', OUTPUT_PATH)}`);
  await Promise.all([browser.close(), builds.stopMetro()]);
}

generateReadmeStrip().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
