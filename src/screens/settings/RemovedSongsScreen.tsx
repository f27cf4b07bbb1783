import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TrackSummary } from '@/components/library/TrackSummary';
import {
  Button,
  EmptyState,
  ErrorState,
  Screen,
  ScreenHeader,
  SkeletonRows,
  Text,
} from '@/components/ui';
import type { Track } from '@/database/library.types';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { closeScreen } from '@/navigation/routes';
import { useBottomBarsHeight } from '@/navigation/useBottomBarsHeight';
import { spacing } from '@/theme';

function RemovedSongList({ tracks, paddingBottom }: { tracks: Track[]; paddingBottom: number }) {
  const { library, toasts } = useServices();
  const { translate } = useTranslation();
  const runSave = useSaveAction();
  const isLargeText = useIsLargeText();

  const restoreTracks = (restoredTracks: Track[]) =>
    runSave(async () => {
      await library.restoreTracks(restoredTracks.map((track) => track.id));
      const message = translate('settings.removedSongs.restored', { count: restoredTracks.length });
      toasts.showToast({ message, tone: 'success' });
    });

  return (
    <FlashList
      data={tracks}
      keyExtractor={(track) => track.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom, paddingHorizontal: spacing.page }}
      ListHeaderComponent={
        <View style={styles.introduction}>
          <Text color="textSecondary">{translate('settings.removedSongs.explanation')}</Text>
          {tracks.length > 1 && (
            <Button
              variant="secondary"
              icon="arrow-undo-outline"
              label={translate('settings.removedSongs.restoreAll')}
              onPress={() => restoreTracks(tracks)}
            />
          )}
        </View>
      }
      renderItem={({ item: track }) => (
        <View style={isLargeText ? styles.stackedRow : styles.row}>
          <View style={!isLargeText && styles.summary}>
            <TrackSummary track={track} hasDuration={false} />
          </View>
          <Button
            variant="secondary"
            size="small"
            label={translate('settings.removedSongs.restore')}
            accessibilityLabel={translate('settings.removedSongs.restoreSong', {
              title: track.title,
            })}
            onPress={() => restoreTracks([track])}
          />
        </View>
      )}
    />
  );
}

export function RemovedSongsScreen() {
  const { library } = useServices();
  const { translate } = useTranslation();
  const paddingBottom = useBottomBarsHeight();
  const query = useDatabaseQuery({
    key: ['removedTracks'],
    topics: ['library'],
    loadData: () => library.listRemovedTracks(),
  });

  return (
    <Screen>
      <ScreenHeader
        title={translate('settings.removedSongs.title')}
        closeIcon="chevron-back"
        onClose={closeScreen}
      />
      {query.data?.length ? (
        <RemovedSongList tracks={query.data} paddingBottom={paddingBottom} />
      ) : (
        <ScrollView contentContainerStyle={[styles.state, { paddingBottom }]}>
          {query.isPending && <SkeletonRows rowCount={4} />}
          {query.isError && <ErrorState onRetry={() => void query.refetch()} />}
          {query.isSuccess && (
            <EmptyState
              icon="arrow-undo-outline"
              title={translate('settings.removedSongs.emptyTitle')}
              message={translate('settings.removedSongs.emptyMessage')}
            />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
  introduction: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedRow: { paddingBottom: spacing.md },
  summary: { flex: 1 },
});
