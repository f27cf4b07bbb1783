import { rmSync } from 'node:fs';
import type { TestProject } from 'vitest/node';
import { runPrebuild } from './run-prebuild';

declare module 'vitest' {
  export interface ProvidedContext {
    prebuildDirectory: string;
  }
}

export default async function setUpPrebuild(project: TestProject) {
  const directory = await runPrebuild();
  project.provide('prebuildDirectory', directory);
  return () => rmSync(directory, { recursive: true });
}
