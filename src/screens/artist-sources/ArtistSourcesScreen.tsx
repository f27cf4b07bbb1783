import { useQuery } from '@tanstack/react-query';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SourceCard } from '@/components/artist-info/SourceCard';
import { ErrorState, Screen, ScreenHeader, SkeletonRows, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { closeScreen } from '@/navigation/routes';
import { spacing } from '@/theme';

export function ArtistSourcesScreen() {
  const { artistInfo } = useServices();
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();
  // Not cached: the secrets leave memory with the screen.
  const query = useQuery({
    queryKey: ['artistCredentials'],
    queryFn: artistInfo.getCredentials,
    gcTime: 0,
  });
  const credentials = query.data;

  return (
    <Screen>
      <ScreenHeader
        title={translate('artistInfo.sources.title')}
        closeIcon="chevron-back"
        onClose={closeScreen}
      />
      {query.isError && (
        <ErrorState
          message={translate('artistInfo.sources.loadFailed')}
          onRetry={() => void query.refetch()}
        />
      )}
      {!query.isError && !credentials && <SkeletonRows rowCount={4} />}
      {credentials && (
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
          >
            <Text color="textSecondary">{translate('artistInfo.sources.introduction')}</Text>
            <SourceCard sourceName="discogs" initialCredentials={credentials} />
            <SourceCard sourceName="spotify" initialCredentials={credentials} />
            <Text variant="caption" color="textTertiary">
              {translate('artistInfo.sources.discogsNotice')}
            </Text>
          </ScrollView>
        </KeyboardAvoidingView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
});
