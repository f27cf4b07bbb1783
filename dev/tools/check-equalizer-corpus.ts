// Renders an impulse through render-audio with each file of DIRECTORY/manifest.json, and compares
// the measured response from 20 Hz to 20 kHz with the one that the file describes.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLogSequence } from '@/lib/logarithmic-scale';
import { isInRange } from '@/lib/range';
import { EDITOR_RANGES } from '@/services/equalizer/equalizer-limits';
import { loadEqualizerText } from '@/services/equalizer/load-equalizer-text';
import { buildEngine } from '../engine/build-engine';
import { loadAddon } from '../engine/native-addon';
import {
  computeExpectedResponseDb,
  computeMaxErrorDb,
  encodeImpulseFile,
  measureResponseDb,
} from '../measurement/equalizer-response';
import { readDirectoryArgument, runTool } from './command-line';

interface ManifestEntry {
  /** Relative to the parent of the manifest's directory. */
  path: string;
  pointCount: number;
  preampDb: number | null;
}

const SAMPLE_RATES = [44_100, 96_000, 192_000];
const CURVE_TOLERANCE_DB = 0.5;
const PARAMETRIC_TOLERANCE_DB = 0.1;

function renderImpulse(
  equalizerPath: string,
  sampleRate: number,
  scratchDirectory: string,
): Float64Array {
  const inputPath = join(scratchDirectory, 'impulse.wav');
  const outputPath = join(scratchDirectory, 'response.raw');
  writeFileSync(inputPath, encodeImpulseFile(sampleRate));
  const options = [
    '--sample-format',
    'f64le',
    '--equalizer-path',
    equalizerPath,
    '--output-path',
    outputPath,
  ];
  execFileSync(process.execPath, [
    ...process.execArgv,
    join(__dirname, 'render-audio.ts'),
    ...options,
    inputPath,
  ]);
  return new Float64Array(Uint8Array.from(readFileSync(outputPath)).buffer);
}

/** Prints the largest error at each sample rate, and returns whether the file passes. */
async function checkEntry(
  path: string,
  entry: ManifestEntry,
  scratchDirectory: string,
): Promise<boolean> {
  const { configuration } = await loadEqualizerText(readFileSync(path, 'utf8'), loadAddon());
  const { mode, bands, preampDb } = configuration;
  if (bands.length !== entry.pointCount || preampDb !== (entry.preampDb ?? preampDb)) {
    console.log(`FAIL ${entry.path}: pointCount=${bands.length}, preampDb=${preampDb}`);
    return false;
  }

  const frequenciesHz = [
    ...createLogSequence(300, EDITOR_RANGES.freqHz),
    ...bands.map((band) => band.freqHz),
  ].filter((freqHz) => isInRange(freqHz, EDITOR_RANGES.freqHz));
  const errorsDb = SAMPLE_RATES.map((sampleRate) =>
    computeMaxErrorDb(
      measureResponseDb(
        renderImpulse(path, sampleRate, scratchDirectory),
        sampleRate,
        frequenciesHz,
      ),
      computeExpectedResponseDb(configuration, sampleRate, frequenciesHz),
    ),
  );
  const isPassing =
    Math.max(...errorsDb) <= (mode === 'curve' ? CURVE_TOLERANCE_DB : PARAMETRIC_TOLERANCE_DB);
  console.log(
    `${isPassing ? 'ok  ' : 'FAIL'} ${errorsDb.map((errorDb) => errorDb.toFixed(3)).join('  ')}  ${entry.path}`,
  );
  return isPassing;
}

async function checkCorpus(directory: string): Promise<void> {
  const entries: ManifestEntry[] = JSON.parse(
    readFileSync(join(directory, 'manifest.json'), 'utf8'),
  );
  await buildEngine();
  const scratchDirectory = mkdtempSync(join(tmpdir(), 'clarino-equalizer-'));
  try {
    console.log(`Largest error in dB at ${SAMPLE_RATES.join(', ')} Hz:`);
    let passCount = 0;
    for (const entry of entries) {
      if (await checkEntry(join(directory, '..', entry.path), entry, scratchDirectory))
        passCount += 1;
    }
    console.log(`${passCount} of ${entries.length} files are within tolerance.`);
    if (passCount < entries.length) process.exitCode = 1;
  } finally {
    rmSync(scratchDirectory, { recursive: true });
  }
}

runTool(() => checkCorpus(readDirectoryArgument('check-equalizer-corpus')));
