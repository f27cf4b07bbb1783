import { StyleSheet, View } from 'react-native';
import { Button, ErrorState, Icon, IconCircle, SkeletonRows, Text } from '@/components/ui';
import { usePlayback } from '@/hooks/usePlayback';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import type { useQueueRows } from './useQueueRows';

const MAX_SKELETON_ROW_COUNT = 8;

export function QueueFooter({ queueRows }: { queueRows: ReturnType<typeof useQueueRows> }) {
  const { tracksQuery, upcomingItemCount, hiddenItemCount, showMoreItems } = queueRows;
  const { translate } = useTranslation();
  const repeat = usePlayback((state) => state.repeat);

  if (tracksQuery.isError) return <ErrorState onRetry={() => void tracksQuery.refetch()} />;
  if (tracksQuery.isPending && upcomingItemCount > 0) {
    return (
      <View style={styles.skeleton}>
        <SkeletonRows rowCount={Math.min(upcomingItemCount, MAX_SKELETON_ROW_COUNT)} />
      </View>
    );
  }
  if (hiddenItemCount > 0) {
    return (
      <Button
        variant="secondary"
        label={translate('player.queue.showMore', { count: hiddenItemCount })}
        onPress={showMoreItems}
        style={styles.showMore}
      />
    );
  }
  if (repeat !== 'off') {
    return (
      <View style={styles.repeatNote}>
        <Icon name="repeat" size={18} color="cyan" />
        <Text variant="caption" color="textSecondary" style={styles.repeatText}>
          {translate(repeat === 'all' ? 'player.queue.repeatsAll' : 'player.queue.repeatsCurrent')}
        </Text>
      </View>
    );
  }
  if (upcomingItemCount > 0) return null;
  return (
    <View style={styles.empty}>
      <IconCircle icon="list" size={56} backgroundColor="violetFill" />
      <Text role="heading" variant="heading" align="center">
        {translate('player.queue.nothingNext')}
      </Text>
      <Text color="textSecondary" align="center">
        {translate('player.queue.nothingNextMessage')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: spacing.xxl },
  showMore: { margin: spacing.page },
  repeatNote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.page,
  },
  repeatText: { flex: 1 },
  empty: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingTop: 2 * spacing.xxl,
  },
});
