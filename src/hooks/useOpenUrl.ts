import { Linking } from 'react-native';
import { useServices } from './useServices';
import { useTranslation } from './useTranslation';

/** Returns a function that opens `url` in the browser, and shows a toast if that fails. */
export function useOpenUrl(): (url: string) => void {
  const { toasts } = useServices();
  const { translate } = useTranslation();
  return (url) => {
    Linking.openURL(url).catch(() => {
      toasts.showToast({ message: translate('ui.linkFailed', { url }), tone: 'error' });
    });
  };
}
