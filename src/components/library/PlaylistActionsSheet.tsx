import { useState } from 'react';
import { ConfirmationSheet } from '@/components/ui';
import type { Playlist } from '@/database/library.types';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { MAX_PINNED_PLAYLIST_COUNT } from '@/services/playlists/playlists.types';
import { ActionSheetHeader, HEADER_ARTWORK_SIZE } from './ActionSheetHeader';
import { CollectionActionsSheet, type CollectionTarget } from './CollectionActionsSheet';
import { formatSongTotals } from './format-library-text';
import { PlaylistMosaic } from './PlaylistMosaic';
import { PlaylistNameSheet } from './PlaylistNameSheet';

interface PlaylistActionsSheetProps {
  /** `null` hides the sheet. */
  playlist: Playlist | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export function PlaylistActionsSheet({ playlist, onClose, onDeleted }: PlaylistActionsSheetProps) {
  const { playlists, toasts } = useServices();
  const { translate } = useTranslation();
  const runSave = useSaveAction();
  const [playlistToRename, setPlaylistToRename] = useState<Playlist | null>(null);
  const [playlistToDelete, setPlaylistToDelete] = useState<Playlist | null>(null);

  async function togglePinned({ id, pinnedToWidget }: Playlist): Promise<void> {
    const isChanged = await playlists.setPinned(id, !pinnedToWidget);
    toasts.showToast(
      isChanged
        ? {
            message: translate(pinnedToWidget ? 'playlists.unpinned' : 'playlists.pinned'),
            tone: 'success',
          }
        : { message: translate('playlists.pinLimit', { count: MAX_PINNED_PLAYLIST_COUNT }) },
    );
  }

  async function deletePlaylist({ id, name }: Playlist): Promise<void> {
    await playlists.deletePlaylist(id);
    onDeleted?.();
    toasts.showToast({ message: translate('playlists.delete.deleted', { name }) });
  }

  const target: CollectionTarget | null = playlist && {
    collection: { type: 'playlist', id: playlist.id },
    trackCount: playlist.trackCount,
    header: (
      <ActionSheetHeader
        artwork={<PlaylistMosaic playlist={playlist} size={HEADER_ARTWORK_SIZE} />}
        title={playlist.name}
        subtitle={formatSongTotals(playlist.trackCount, playlist.durationMs, translate)}
      />
    ),
    actions: [
      {
        icon: 'pin-outline',
        label: translate(playlist.pinnedToWidget ? 'playlists.unpin' : 'playlists.pin'),
        onPress: () => runSave(() => togglePinned(playlist)),
      },
      {
        icon: 'create-outline',
        label: translate('common.rename'),
        onPress: () => setPlaylistToRename(playlist),
      },
      {
        icon: 'trash-outline',
        label: translate('playlists.delete.action'),
        isDestructive: true,
        onPress: () => setPlaylistToDelete(playlist),
      },
    ],
  };

  return (
    <>
      <CollectionActionsSheet target={target} onClose={onClose} />
      {playlistToRename && (
        <PlaylistNameSheet
          isVisible
          currentName={playlistToRename.name}
          onClose={() => setPlaylistToRename(null)}
          onSubmit={(name) => playlists.renamePlaylist(playlistToRename.id, name)}
        />
      )}
      {playlistToDelete && (
        <ConfirmationSheet
          isVisible
          isDestructive
          title={translate('playlists.delete.title', { name: playlistToDelete.name })}
          message={translate('playlists.delete.message')}
          confirmLabel={translate('playlists.delete.action')}
          onClose={() => setPlaylistToDelete(null)}
          onConfirm={() => runSave(() => deletePlaylist(playlistToDelete))}
        />
      )}
    </>
  );
}
