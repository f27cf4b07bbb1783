import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '@/i18n';
import type { SceneRun } from './capture-scene';
import type { Scene } from './scene';

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const SCENES_SUFFIX = '.scenes.ts';

const LANGUAGES: Language[] = ['en', 'fr'];
const PHONE_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];
const PANEL_VIEWPORT = { width: 1000, height: 900 };

export interface CaptureOptions {
  /** Matched against `<feature>/<scene>`. */
  scenePattern: RegExp;
  /** An empty array selects all. */
  languages: string[];
  /** An empty array selects all. */
  widths: number[];
  fontScale: number;
}

async function loadScenes(scenePattern: RegExp): Promise<{ sceneId: string; scene: Scene }[]> {
  const fileNames = readdirSync(SCENES_DIRECTORY).filter((name) => name.endsWith(SCENES_SUFFIX));
  const entries = await Promise.all(
    fileNames.map(async (fileName) => {
      const { scenes }: { scenes: Scene[] } = await import(path.join(SCENES_DIRECTORY, fileName));
      const feature = path.basename(fileName, SCENES_SUFFIX);
      return scenes.map((scene) => ({ sceneId: `${feature}/${scene.name}`, scene }));
    }),
  );
  return entries.flat().filter(({ sceneId }) => scenePattern.test(sceneId));
}

export async function listSceneRuns(options: CaptureOptions): Promise<SceneRun[]> {
  const { scenePattern, languages, widths, fontScale } = options;
  const phoneLanguages = LANGUAGES.filter(
    (language) => languages.length === 0 || languages.includes(language),
  );
  const phoneViewports = PHONE_VIEWPORTS.filter(
    ({ width }) => widths.length === 0 || widths.includes(width),
  );
  const suffix = fontScale === 1 ? '' : `.x${fontScale}`;

  const runs: SceneRun[] = [];
  for (const { sceneId, scene } of await loadScenes(scenePattern)) {
    for (const language of scene.showsPanel ? (['en'] as const) : phoneLanguages) {
      const captures = (scene.showsPanel ? [PANEL_VIEWPORT] : phoneViewports).map((viewport) => {
        const label = `${sceneId}.${language}.${viewport.width}${suffix}`;
        return { label, viewport, outputPath: path.join(OUTPUT_DIRECTORY, `${label}.png`) };
      });
      runs.push({ scene: { ...scene, fontScale }, language, captures });
    }
  }
  return runs.filter(({ captures }) => captures.length > 0);
}
