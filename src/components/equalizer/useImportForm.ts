import { useState } from 'react';
import { playHaptic } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import type { TranslationKey } from '@/i18n';
import { EqualizerTextError } from '@/services/equalizer/equalizer-text-error';

export interface ImportFormError {
  title: string;
  detail?: string;
}

/** The state and actions of the import sheet. Its text stays until an import succeeds. */
export function useImportForm(onImported: () => void) {
  const { equalizer, toasts } = useServices();
  const { translate } = useTranslation();
  const [text, setText] = useState('');
  const [name, setName] = useState('');
  const [error, setError] = useState<ImportFormError | null>(null);
  const [isImporting, setIsImporting] = useState(false);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  function showError(cause: unknown, fallbackKey: TranslationKey): void {
    playHaptic('error');
    if (!(cause instanceof EqualizerTextError)) return setError({ title: translate(fallbackKey) });
    const detail = translate(`equalizer.import.problems.${cause.problem}`, {
      excerpt: cause.excerpt,
    });
    setError({ title: translate('equalizer.import.failed'), detail });
  }

  async function pasteText(): Promise<void> {
    try {
      const clipboardText = await equalizer.readClipboardText();
      if (clipboardText.trim() !== '') changeText(clipboardText);
      else setError({ title: translate('equalizer.import.clipboardEmpty') });
    } catch (cause) {
      showError(cause, 'equalizer.import.clipboardEmpty');
    }
  }

  async function chooseFile(): Promise<void> {
    try {
      const file = await equalizer.pickTextFile();
      if (file === null) return;
      changeText(file.text);
      setName(file.name);
    } catch (cause) {
      showError(cause, 'equalizer.import.fileUnreadable');
    }
  }

  async function importText(): Promise<void> {
    setIsImporting(true);
    try {
      const { preset, clampedPointCount: count } = await equalizer.importText(text, name);
      const sentences = [translate('equalizer.import.succeeded', { name: preset.name })];
      if (count > 0) sentences.push(translate('equalizer.import.clampedPoints', { count }));
      toasts.showToast({ message: sentences.join(' '), tone: 'success' });
      changeText('');
      setName('');
      onImported();
    } catch (cause) {
      showError(cause, 'common.saveFailed');
    } finally {
      setIsImporting(false);
    }
  }

  return { text, name, error, isImporting, changeText, setName, pasteText, chooseFile, importText };
}
