import type { UseQueryResult } from '@tanstack/react-query';
import { ScrollView, StyleSheet } from 'react-native';
import {
  EmptyState,
  ErrorState,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
  SkeletonRow,
} from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { closeScreen } from '@/navigation/routes';
import { useBottomBarsHeight } from '@/navigation/useBottomBarsHeight';
import { radii, spacing } from '@/theme';
import { useCoverSize } from './CoverHeader';

interface DetailFallbackProps {
  kind: 'album' | 'artist' | 'playlist';
  query: UseQueryResult<unknown>;
}

/** A detail page while it loads, after a failed read, or when its subject no longer exists. */
export function DetailFallback({ kind, query }: DetailFallbackProps) {
  const { translate } = useTranslation();
  const paddingBottom = useBottomBarsHeight();
  const coverSize = useCoverSize();

  return (
    <Screen>
      <ScreenHeader title="" closeIcon="chevron-back" onClose={closeScreen} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {query.isPending && (
          <SkeletonGroup style={styles.skeleton}>
            <Skeleton width={coverSize} height={coverSize} radius={radii.cover} />
            <Skeleton width="50%" height={22} />
            <Skeleton width="30%" height={14} />
          </SkeletonGroup>
        )}
        {query.isPending && [0, 1, 2].map((index) => <SkeletonRow key={index} />)}
        {query.isError && <ErrorState onRetry={() => void query.refetch()} />}
        {query.isSuccess && (
          <EmptyState
            icon="help"
            title={translate(`library.missing.${kind}`)}
            message={translate('library.missing.message')}
            action={{ label: translate('library.missing.action'), onPress: closeScreen }}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  skeleton: { alignItems: 'center', gap: spacing.lg, paddingBottom: spacing.xl },
});
