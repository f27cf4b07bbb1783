import path from 'node:path';
import { parseArgs } from 'node:util';
import { launchChromium } from '../preview/automation/chromium';
import { prepareBuilds } from '../preview/automation/prepare-builds';
import { createSnapshotProxy } from '../preview/server/metro-proxy';
import { captureScene } from './capture-scene';
import { writeContactSheet } from './contact-sheet';
import { listSceneRuns, OUTPUT_DIRECTORY } from './list-scene-runs';

const OPTIONS = {
  scene: { type: 'string', default: '' },
  language: { type: 'string', multiple: true },
  width: { type: 'string', multiple: true },
  'font-scale': { type: 'string', default: '1' },
  'contact-sheet': { type: 'string' },
  'job-count': { type: 'string', default: '2' },
  'metro-url': { type: 'string' },
} as const;

const MAX_PROBLEM_LENGTH = 700;

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({ options: OPTIONS });
  const jobCount = Number(values['job-count']);
  if (!Number.isInteger(jobCount) || jobCount < 1) {
    throw new Error(`Invalid job-count=${values['job-count']}; expected a positive integer`);
  }
  const fontScale = Number(values['font-scale']);
  if (!(fontScale > 0)) {
    throw new Error(`Invalid font-scale=${values['font-scale']}; expected a positive number`);
  }
  const runs = await listSceneRuns({
    scenePattern: new RegExp(values.scene),
    languages: values.language ?? [],
    widths: (values.width ?? []).map(Number),
    fontScale,
  });
  if (runs.length === 0) throw new Error('No capture matches --scene, --language and --width');

  const browser = await launchChromium();
  const builds = await prepareBuilds(values['metro-url']);
  const metroProxy = await createSnapshotProxy(builds.metroUrl);

  const pendingRuns = runs.values();
  const reportedProblems = new Set<string>();
  async function runJob(): Promise<void> {
    for (const run of pendingRuns) {
      const { isComplete, problems } = await captureScene(browser, metroProxy, run);
      for (const { outputPath } of run.captures) {
        console.log(`${isComplete ? 'wrote' : 'FAILED'} ${path.relative('.', outputPath)}`);
      }
      if (!isComplete) process.exitCode = 1;
      for (const problem of problems.map((text) => text.slice(0, MAX_PROBLEM_LENGTH))) {
        if (!reportedProblems.has(problem)) console.error(`  ${problem}`);
        reportedProblems.add(problem);
      }
    }
  }
  await Promise.all(Array.from({ length: jobCount }, runJob));

  if (values['contact-sheet']) {
    const sheetPath = path.join(OUTPUT_DIRECTORY, `${values['contact-sheet']}.png`);
    await writeContactSheet(
      browser,
      runs.flatMap(({ captures }) => captures),
      sheetPath,
    );
    console.log(`wrote ${path.relative('.', sheetPath)}`);
  }
  await Promise.all([browser.close(), builds.stopMetro()]);
}

captureScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
