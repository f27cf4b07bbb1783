import { router } from 'expo-router';
import { EmptyState } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';

export function NothingPlaying() {
  const { translate } = useTranslation();
  return (
    <EmptyState
      icon="musical-notes-outline"
      title={translate('player.nothingPlaying')}
      message={translate('player.nothingPlayingMessage')}
      action={{ label: translate('player.browseLibrary'), onPress: () => router.dismissTo('/') }}
    />
  );
}
