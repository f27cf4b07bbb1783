import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SongActionsSheet } from '@/components/library/SongActionsSheet';
import { TrackSummary } from '@/components/library/TrackSummary';
import { ReorderableList, SectionLabel } from '@/components/ui';
import type { Track } from '@/database/library.types';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { localizeName } from '@/services/library/placeholder-names';
import { getCurrentItem, type QueueItemSource } from '@/services/playback/queue/queue';
import { sizes, spacing } from '@/theme';
import { resolveRowMove, type QueueRow } from './queue-rows';
import { QueueFooter } from './QueueFooter';
import { useContextName } from './useContextName';
import { useQueueRows } from './useQueueRows';

/** Lets the last row scroll clear of the Undo toast. */
const BOTTOM_PADDING = 88;

function SourceLabel({ source }: { source: QueueItemSource }) {
  const { translate } = useTranslation();
  const name = useContextName();
  const contextLabel =
    name === null ? translate('player.queue.nextUp') : translate('player.queue.nextFrom', { name });
  return (
    <SectionLabel numberOfLines={1} style={styles.label}>
      {source === 'user' ? translate('player.queue.addedByYou') : contextLabel}
    </SectionLabel>
  );
}

function CurrentTrackSection({ track }: { track: Track }) {
  const { translate } = useTranslation();
  const isPlaying = usePlayback((state) => state.status === 'playing');
  return (
    <View>
      <SectionLabel style={styles.label}>{translate('player.nowPlaying')}</SectionLabel>
      <View accessible style={styles.currentTrack}>
        <TrackSummary track={track} isCurrent isPlaying={isPlaying} hasDuration />
      </View>
    </View>
  );
}

function renderRow(row: QueueRow) {
  return row.type === 'label' ? (
    <SourceLabel source={row.source} />
  ) : (
    <TrackSummary track={row.track} isCurrent={false} hasDuration={false} />
  );
}

export function QueueList({ currentTrack }: { currentTrack: Track }) {
  const { playback } = useServices();
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();
  const queueRows = useQueueRows();
  const [actionsTrack, setActionsTrack] = useState<Track | null>(null);

  function moveRow(fromIndex: number, toIndex: number): void {
    const currentItem = getCurrentItem(playback.store.getState().queue);
    const move =
      currentItem && resolveRowMove(queueRows.rows, { fromIndex, toIndex }, currentItem.id);
    if (move) playback.moveQueueItem(move);
  }

  return (
    <>
      <ReorderableList
        items={queueRows.rows}
        getKey={(row) => row.key}
        getLabel={(row) =>
          row.type === 'item'
            ? `${row.track.title}, ${localizeName(row.track.artist, translate)}`
            : ''
        }
        isFixed={(row) => row.type === 'label'}
        renderItem={renderRow}
        onMove={moveRow}
        onRemove={(row) => row.type === 'item' && playback.removeQueueItem(row.item.id)}
        onPressItem={(row) => row.type === 'item' && playback.skipToItem(row.item.id)}
        onLongPressItem={(row) => row.type === 'item' && setActionsTrack(row.track)}
        header={<CurrentTrackSection track={currentTrack} />}
        footer={<QueueFooter queueRows={queueRows} />}
        bottomPadding={insets.bottom + BOTTOM_PADDING}
      />
      <SongActionsSheet track={actionsTrack} onClose={() => setActionsTrack(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.page, paddingTop: spacing.page, paddingBottom: spacing.xs },
  currentTrack: { justifyContent: 'center', minHeight: sizes.row, paddingHorizontal: spacing.page },
});
