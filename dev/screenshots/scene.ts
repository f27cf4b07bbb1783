import type { Page } from 'playwright-core';
import type { Translator } from '@/i18n';
import type { AppDriver, LaunchOptions } from '../preview/automation/app-driver';
import type { DataPreset } from '../preview/protocol';

export interface SceneContext extends AppDriver, Translator {
  page: Page;
  dataDirectory: string;
  musicDirectory: string;
}

/** One screen in one state. A `scenes/<feature>.scenes.ts` module exports an array named `scenes`. */
export interface Scene extends LaunchOptions {
  /** Kebab case; unique within the feature. */
  name: string;
  /** The default is `sampleLibrary`. */
  dataPreset?: DataPreset;
  /** Captures the desktop page with the panel, once, instead of the app in each variant. */
  showsPanel?: boolean;
  /** Brings the app into the state, and resolves once the state is visible. */
  setUp?(context: SceneContext): Promise<unknown>;
}
