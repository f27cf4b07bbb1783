import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { DetailFallback } from '@/components/library/DetailFallback';
import { DetailPage } from '@/components/library/DetailPage';
import { formatTrackLabel } from '@/components/library/format-library-text';
import { PlaylistActionsSheet } from '@/components/library/PlaylistActionsSheet';
import { SongActionsSheet } from '@/components/library/SongActionsSheet';
import { TrackSummary } from '@/components/library/TrackSummary';
import { useCollectionPlayback } from '@/components/library/useCollectionPlayback';
import { CoverTint, ReorderableList } from '@/components/ui';
import type { Playlist, PlaylistItem } from '@/database/library.types';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { closeScreen } from '@/navigation/routes';
import { useBottomBarsHeight } from '@/navigation/useBottomBarsHeight';
import { PlaylistHeader } from './PlaylistHeader';
import { SongPickerSheet } from './SongPickerSheet';

function PlaylistPage({ playlist, items }: { playlist: Playlist; items: PlaylistItem[] }) {
  const { playlists, toasts } = useServices();
  const { translate } = useTranslation();
  const runSave = useSaveAction();
  const bottomPadding = useBottomBarsHeight();
  const scrollOffset = useSharedValue(0);
  const [actionsItem, setActionsItem] = useState<PlaylistItem | null>(null);
  const [openSheet, setOpenSheet] = useState<'actions' | 'songPicker' | null>(null);
  const { playTrack, playInOrder, playShuffled } = useCollectionPlayback({
    collection: { type: 'playlist', id: playlist.id },
    name: playlist.name,
  });

  function moveItem(fromIndex: number, toIndex: number): void {
    const item = items[fromIndex];
    if (item) runSave(() => playlists.moveEntry(item.entryId, toIndex));
  }

  function removeItem({ entryId, track }: PlaylistItem): void {
    runSave(async () => {
      const entry = await playlists.removeEntry(entryId);
      if (entry === null) return;
      toasts.showToast({
        message: translate('playlists.entryRemoved', { title: track.title }),
        action: {
          label: translate('common.undo'),
          onPress: () => runSave(() => playlists.restoreEntry(entry)),
        },
      });
    });
  }

  return (
    <DetailPage
      title={playlist.name}
      scrollOffset={scrollOffset}
      background={
        <CoverTint
          artworkPath={playlist.artworkPaths[0] ?? null}
          name={playlist.name}
          height="70%"
        />
      }
      onShowActions={() => setOpenSheet('actions')}
    >
      <ReorderableList
        items={items}
        getKey={(item) => item.entryId}
        getLabel={(item) => formatTrackLabel(item.track, translate)}
        renderItem={(item) => <TrackSummary track={item.track} />}
        onMove={moveItem}
        onRemove={removeItem}
        onPressItem={(item) => playTrack(item.track, items.indexOf(item))}
        onLongPressItem={setActionsItem}
        onScrollOffsetChange={(offset) => scrollOffset.set(offset)}
        bottomPadding={bottomPadding}
        header={
          <PlaylistHeader
            playlist={playlist}
            onPlay={playInOrder}
            onShuffle={playShuffled}
            onAddSongs={() => setOpenSheet('songPicker')}
          />
        }
      />
      <PlaylistActionsSheet
        playlist={openSheet === 'actions' ? playlist : null}
        onClose={() => setOpenSheet(null)}
        onDeleted={closeScreen}
      />
      {openSheet === 'songPicker' && (
        <SongPickerSheet
          playlist={playlist}
          existingTrackIds={new Set(items.map((item) => item.track.id))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <SongActionsSheet
        track={actionsItem?.track ?? null}
        onClose={() => setActionsItem(null)}
        removeAction={{
          icon: 'remove-circle-outline',
          label: translate('playlists.removeEntry'),
          isDestructive: true,
          onPress: () => actionsItem && removeItem(actionsItem),
        }}
      />
    </DetailPage>
  );
}

export function PlaylistScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { playlists } = useServices();
  const query = useDatabaseQuery({
    key: ['playlistPage', id],
    topics: ['playlists', 'library', 'favorites'],
    async loadData() {
      const [playlist, items] = await Promise.all([
        playlists.getPlaylist(id),
        playlists.listItems(id),
      ]);
      return playlist && { playlist, items };
    },
  });
  return query.data ? (
    <PlaylistPage {...query.data} />
  ) : (
    <DetailFallback kind="playlist" query={query} />
  );
}
