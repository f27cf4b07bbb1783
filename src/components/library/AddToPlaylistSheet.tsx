import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, ErrorState, SkeletonRows, Touchable } from '@/components/ui';
import type { Playlist } from '@/database/library.types';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { AddRow } from './AddRow';
import { PlaylistNameSheet } from './PlaylistNameSheet';
import { PlaylistSummary } from './PlaylistSummary';
import { usePlaylists } from './usePlaylists';

function PlaylistChooser({ trackIds, onClose }: { trackIds: string[]; onClose: () => void }) {
  const { playlists, toasts } = useServices();
  const { translate } = useTranslation();
  const runSave = useSaveAction();
  const query = usePlaylists();
  const [isNaming, setIsNaming] = useState(false);

  function showConfirmation({ name }: Playlist): void {
    const message = translate('playlists.added', { count: trackIds.length, name });
    toasts.showToast({ message, tone: 'success' });
  }

  function addToPlaylist(playlist: Playlist): void {
    onClose();
    runSave(() =>
      playlists.addTracks(playlist.id, trackIds).then(() => showConfirmation(playlist)),
    );
  }

  return (
    <>
      <BottomSheet
        isVisible={!isNaming}
        onClose={onClose}
        title={translate('library.actions.addToPlaylist')}
      >
        <View style={styles.rows}>
          <AddRow label={translate('playlists.new')} onPress={() => setIsNaming(true)} />
          {query.isPending && <SkeletonRows rowCount={2} />}
          {query.isError && <ErrorState onRetry={() => void query.refetch()} />}
          {query.data?.rows.map((playlist) => (
            <Touchable
              key={playlist.id}
              feedback="highlight"
              onPress={() => addToPlaylist(playlist)}
            >
              <PlaylistSummary playlist={playlist} />
            </Touchable>
          ))}
        </View>
      </BottomSheet>
      <PlaylistNameSheet
        isVisible={isNaming}
        onClose={onClose}
        onSubmit={(name) => playlists.createPlaylist(name, trackIds).then(showConfirmation)}
      />
    </>
  );
}

interface AddToPlaylistSheetProps {
  /** `null` hides the sheet. */
  trackIds: string[] | null;
  onClose: () => void;
}

export function AddToPlaylistSheet({ trackIds, onClose }: AddToPlaylistSheetProps) {
  return trackIds && <PlaylistChooser trackIds={trackIds} onClose={onClose} />;
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.page },
});
