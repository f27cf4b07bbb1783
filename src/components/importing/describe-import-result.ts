import type { Translator } from '@/i18n';
import type { ImportResult } from '@/services/import/import.types';

const BYTES_PER_MEGABYTE = 1e6;

export interface ImportDescription {
  title: string;
  message: string | undefined;
  tone: 'success' | 'neutral' | 'warning';
}

export function describeImportResult(
  { outcome, addedCount, restoredCount, skippedFiles, missingBytes }: ImportResult,
  translate: Translator['translate'],
): ImportDescription {
  const songCount = addedCount + restoredCount;
  const addedText =
    songCount > 0
      ? translate('importing.added', { count: songCount })
      : translate('importing.nothingAdded');
  const details = [
    restoredCount > 0 && translate('importing.restored', { count: restoredCount }),
    skippedFiles.length > 0 && translate('importing.skipped', { count: skippedFiles.length }),
  ].filter(Boolean);

  if (outcome === 'completed') {
    if (songCount === 0 && details.length === 0) details.push(translate('importing.noFiles'));
    const tone = songCount > 0 ? 'success' : 'neutral';
    return { title: addedText, message: details.join(' ') || undefined, tone };
  }

  const count = Math.max(1, Math.ceil(missingBytes / BYTES_PER_MEGABYTE));
  const explanation = translate(`importing.outcomes.${outcome}.message`, { count });
  return {
    title: translate(`importing.outcomes.${outcome}.title`),
    message: [`${addedText}.`, explanation, ...details].join(' '),
    tone: outcome === 'cancelled' ? 'neutral' : 'warning',
  };
}
