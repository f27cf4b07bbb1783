import { expect, test } from 'vitest';
import { createTranslator } from '@/i18n';
import { describeImportResult } from './describe-import-result';

const describeResult = (changes) =>
  describeImportResult(
    {
      outcome: 'completed',
      addedCount: 0,
      restoredCount: 0,
      skippedFiles: [],
      missingBytes: 0,
      ...changes,
    },
    createTranslator('en').translate,
  );

test('restored songs count as added', () => {
  expect(describeResult({ addedCount: 2, restoredCount: 1 })).toEqual({
    title: '3 songs added',
    message: 'That includes 1 song you had removed.',
    tone: 'success',
  });
});

test('an empty selection is explained', () => {
  expect(describeResult({}).message).toBe('There were no music files in your selection.');
});

test('insufficient space states the missing megabytes, rounded up', () => {
  expect(
    describeResult({ outcome: 'insufficientSpace', addedCount: 4, missingBytes: 840_000_001 }),
  ).toEqual({
    title: 'Not enough space',
    message: '4 songs added. Free up at least 841\u00a0MB, then import again.',
    tone: 'warning',
  });
});
