import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { FullScreenError } from './FullScreenError';

/** Replaces the screens after a rendering error. The services live outside React and keep running. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { translate } = useTranslation();

  useEffect(() => {
    void SplashScreen.hideAsync();
  }, []);

  return (
    <FullScreenError
      title={translate('ui.crash.title')}
      message={translate('ui.crash.message')}
      onRetry={() => void retry()}
    />
  );
}
