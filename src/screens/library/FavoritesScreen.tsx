import { router } from 'expo-router';
import { EmptyState, IconCircle } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { sizes } from '@/theme';
import { TrackListTab } from './TrackListTab';

export function FavoritesScreen() {
  const { translate } = useTranslation();
  const emptyState = (
    <EmptyState
      illustration={
        <IconCircle icon="heart" size={sizes.stateIcon} color="pink" backgroundColor="pinkFill" />
      }
      title={translate('library.noFavorites.title')}
      message={translate('library.noFavorites.message')}
      action={{
        label: translate('library.noFavorites.action'),
        onPress: () => router.navigate('/'),
      }}
    />
  );
  return <TrackListTab tabName="favorites" emptyState={emptyState} />;
}
