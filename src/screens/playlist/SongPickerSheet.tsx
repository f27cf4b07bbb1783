import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { NoResults } from '@/components/library/NoResults';
import { PagedList } from '@/components/library/PagedList';
import { TrackSummary } from '@/components/library/TrackSummary';
import { useTrackList } from '@/components/library/useTrackList';
import {
  BottomSheet,
  Button,
  ConfirmationSheet,
  ErrorState,
  Icon,
  SearchField,
  SkeletonRows,
  Text,
  Touchable,
} from '@/components/ui';
import type { Playlist, Track } from '@/database/library.types';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { sizes, spacing } from '@/theme';

interface PickerRowProps {
  track: Track;
  isSelected: boolean;
  isInPlaylist: boolean;
  onToggle: () => void;
}

function PickerRow({ track, isSelected, isInPlaylist, onToggle }: PickerRowProps) {
  const { translate } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      feedback="highlight"
      hasHaptics
      onPress={onToggle}
      style={styles.row}
    >
      <View style={styles.expanded}>
        <TrackSummary track={track} isCurrent={false} hasDuration={false} />
      </View>
      {isInPlaylist && (
        <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={1.2}>
          {translate('playlists.picker.alreadyAdded')}
        </Text>
      )}
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'violetText' : 'textTertiary'}
      />
    </Touchable>
  );
}

interface SongPickerSheetProps {
  playlist: Playlist;
  /** The tracks that the playlist already holds. */
  existingTrackIds: Set<string>;
  onClose: () => void;
}

/** Adds the selected tracks in the order of their selection, which persists across searches. */
export function SongPickerSheet({ playlist, existingTrackIds, onClose }: SongPickerSheetProps) {
  const { playlists, toasts } = useServices();
  const { translate } = useTranslation();
  const runSave = useSaveAction();
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isSaving, setIsSaving] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const query = useTrackList({ type: 'all' }, searchText);
  const list = query.data;
  const count = selectedIds.length;

  const toggleTrack = (trackId: string) =>
    setSelectedIds((ids) =>
      ids.includes(trackId) ? ids.filter((id) => id !== trackId) : [...ids, trackId],
    );

  async function addTracks(): Promise<void> {
    setIsSaving(true);
    await playlists.addTracks(playlist.id, selectedIds).finally(() => setIsSaving(false));
    onClose();
    const message = translate('playlists.added', { count, name: playlist.name });
    toasts.showToast({ message, tone: 'success' });
  }

  function renderContent() {
    if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
    if (!list) return <SkeletonRows />;
    if (list.summary.rowCount === 0) {
      return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.state}>
          {list.search === '' ? (
            <EmptyLibrary />
          ) : (
            <NoResults search={list.search} onClear={() => setSearchText('')} />
          )}
        </ScrollView>
      );
    }
    return (
      <PagedList
        hasIndexStrip
        list={list}
        renderRow={(track) => (
          <PickerRow
            track={track}
            isSelected={selectedIds.includes(track.id)}
            isInPlaylist={existingTrackIds.has(track.id)}
            onToggle={() => toggleTrack(track.id)}
          />
        )}
      />
    );
  }

  return (
    <>
      <BottomSheet
        isVisible
        isScrollable={false}
        title={translate('playlists.addSongs')}
        onClose={count > 0 ? () => setIsConfirmingDiscard(true) : onClose}
        footer={
          <Button
            label={
              count > 0
                ? translate('playlists.picker.add', { count })
                : translate('playlists.picker.select')
            }
            isDisabled={count === 0}
            isBusy={isSaving}
            onPress={() => runSave(addTracks)}
          />
        }
      >
        <View style={styles.search}>
          <SearchField
            value={searchText}
            placeholder={translate('library.search.songs')}
            onChangeText={setSearchText}
          />
        </View>
        {renderContent()}
      </BottomSheet>
      <ConfirmationSheet
        isVisible={isConfirmingDiscard}
        isDestructive
        title={translate('playlists.picker.discardTitle')}
        message={translate('playlists.picker.discardMessage', { count })}
        confirmLabel={translate('ui.discardName.confirm')}
        cancelLabel={translate('playlists.picker.keepSelecting')}
        onClose={() => setIsConfirmingDiscard(false)}
        onConfirm={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  expanded: { flex: 1 },
  state: { flexGrow: 1 },
  search: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.page,
    paddingRight: sizes.indexStrip + spacing.sm,
  },
});
