import type { ImportResult, ImportState } from '@/services/import/import.types';
import { clickButton, findText } from '../library-steps';
import type { Scene } from '../scene';

function createStateScene(name: string, importState: ImportState): Scene {
  return {
    name,
    setUp: ({ runInApp }) =>
      runInApp(({ services }, state) => services.importer.store.setState(state, true), importState),
  };
}

function createResultScene(name: string, changes: Partial<ImportResult>): Scene {
  const result: ImportResult = {
    outcome: 'completed',
    addedCount: 42,
    restoredCount: 0,
    skippedFiles: [],
    missingBytes: 0,
    ...changes,
  };
  return createStateScene(name, { status: 'finished', result });
}

export const scenes: Scene[] = [
  {
    name: 'source',
    dataPreset: 'emptyLibrary',
    async setUp(context) {
      await clickButton(context, context.translate('importing.import'));
      await findText(context, context.translate('importing.files')).waitFor();
    },
  },
  createStateScene('progress', {
    status: 'copying',
    processedCount: 860,
    totalCount: 2500,
    isCancelling: false,
  }),
  createResultScene('result', {
    skippedFiles: [
      { name: 'Booklet.pdf', reason: 'notAudio' },
      { name: 'Rip.log', reason: 'notAudio' },
      { name: '07 Encore.wma', reason: 'unsupportedFormat' },
      { name: '02 Drift.flac', reason: 'alreadyPresent' },
    ],
  }),
  createResultScene('insufficient-space', {
    outcome: 'insufficientSpace',
    addedCount: 0,
    missingBytes: 840e6,
  }),
];
