import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '@/i18n';
import type { Capture } from './capture-scene';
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
const PANEL_VARIANT = { language: 'en', viewport: { width: 1000, height: 900 } } as const;

export interface CaptureFilters {
  /** Matched against `<feature>/<scene>`. */
  scenePattern: RegExp;
  /** An empty array selects all. */
  languages: string[];
  /** An empty array selects all. */
  widths: number[];
}

export async function listCaptures({
  scenePattern,
  languages,
  widths,
}: CaptureFilters): Promise<Capture[]> {
  const phoneVariants = LANGUAGES.flatMap((language) =>
    PHONE_VIEWPORTS.map((viewport) => ({ language, viewport })),
  )
    .filter(({ language }) => languages.length === 0 || languages.includes(language))
    .filter(({ viewport }) => widths.length === 0 || widths.includes(viewport.width));

  const captures: Capture[] = [];
  const fileNames = readdirSync(SCENES_DIRECTORY).filter((name) => name.endsWith(SCENES_SUFFIX));
  for (const fileName of fileNames) {
    const { scenes }: { scenes: Scene[] } = await import(path.join(SCENES_DIRECTORY, fileName));
    for (const scene of scenes) {
      const sceneId = `${path.basename(fileName, SCENES_SUFFIX)}/${scene.name}`;
      if (!scenePattern.test(sceneId)) continue;
      for (const variant of scene.showsPanel ? [PANEL_VARIANT] : phoneVariants) {
        const label = `${sceneId}.${variant.language}.${variant.viewport.width}`;
        const outputPath = path.join(OUTPUT_DIRECTORY, `${label}.png`);
        captures.push({ ...variant, label, scene, outputPath });
      }
    }
  }
  return captures;
}
