import { useCallback } from 'react';
import { useServices } from './useServices';

/** Returns a function that runs a write and shows an error toast when it rejects. */
export function useSaveAction(): (saveChange: () => Promise<unknown>) => void {
  const { toasts, settings } = useServices();
  return useCallback(
    (saveChange) => {
      saveChange().catch(() => {
        toasts.showToast({ message: settings.translate('common.saveFailed'), tone: 'error' });
      });
    },
    [toasts, settings],
  );
}
