import { useState } from 'react';
import { useTrackDownloadActions } from '@/components/cloud/useDownloadActions';
import { ActionSheet, Artwork, type Action } from '@/components/ui';
import type { Artist, Track } from '@/database/library.types';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { formatFileBadge, formatResolutionBadge } from '@/lib/format-badge';
import { joinDetails } from '@/lib/join-details';
import { getAlbumPath, getArtistPath } from '@/navigation/routes';
import { useOpenLibraryPage } from '@/navigation/useOpenLibraryPage';
import { localizeName } from '@/services/library/placeholder-names';
import { ActionSheetHeader, HEADER_ARTWORK_SIZE } from './ActionSheetHeader';
import { AddToPlaylistSheet } from './AddToPlaylistSheet';
import { RemoveTrackSheet } from './RemoveTrackSheet';
import { useQueueActions } from './useQueueActions';

interface SongActionsSheetProps {
  /** `null` hides the sheet. */
  track: Track | null;
  onClose: () => void;
  /** Replaces "Remove", which removes the track from the library. */
  removeAction?: Action | undefined;
  /** The page that is on screen, whose "Go to" action is omitted. */
  currentPage?: 'album';
}

interface SongActionsProps extends SongActionsSheetProps {
  track: Track;
  onAddToPlaylist: (trackIds: string[]) => void;
  onOpenArtists: (artists: Artist[]) => void;
  onRemove: (track: Track) => void;
}

function SongActions({ track, onClose, removeAction, currentPage, ...handlers }: SongActionsProps) {
  const { library, toasts } = useServices();
  const { translate } = useTranslation();
  const runSave = useSaveAction();
  const openLibraryPage = useOpenLibraryPage();
  const queueActions = useQueueActions(async () => [track.id], handlers.onAddToPlaylist);
  const downloadActions = useTrackDownloadActions(track);
  const favoriteCommand = track.isFavorite ? 'unfavorite' : 'favorite';

  async function toggleFavorite(): Promise<void> {
    await library.setFavorite(track.id, !track.isFavorite);
    const message = translate(`library.confirmations.${favoriteCommand}`);
    toasts.showToast({ message, tone: 'success' });
  }

  const albumAction: Action = {
    icon: 'albums-outline',
    label: translate('library.actions.goToAlbum'),
    onPress: () => openLibraryPage(getAlbumPath(track.albumId)),
  };
  const actions: Action[] = [
    ...queueActions,
    ...downloadActions,
    {
      icon: track.isFavorite ? 'heart-dislike-outline' : 'heart-outline',
      label: translate(`library.actions.${favoriteCommand}`),
      onPress: () => runSave(toggleFavorite),
    },
    {
      icon: 'mic-outline',
      label: translate('library.actions.goToArtist'),
      onPress: () =>
        runSave(async () => handlers.onOpenArtists(await library.listTrackArtists(track.id))),
    },
    ...(currentPage === 'album' ? [] : [albumAction]),
    removeAction ?? {
      icon: 'trash-outline',
      label: translate('common.remove'),
      isDestructive: true,
      onPress: () => handlers.onRemove(track),
    },
  ];

  const header = (
    <ActionSheetHeader
      artwork={
        <Artwork artworkPath={track.artworkPath} name={track.album} size={HEADER_ARTWORK_SIZE} />
      }
      title={track.title}
      subtitle={joinDetails(
        localizeName(track.artist, translate),
        localizeName(track.album, translate),
      )}
      badge={formatFileBadge(track)}
      isHighResolution={formatResolutionBadge(track) !== null}
    />
  );
  return <ActionSheet isVisible onClose={onClose} header={header} actions={actions} />;
}

/** A track's action sheet, and the sheets that its actions open. */
export function SongActionsSheet({ track, ...props }: SongActionsSheetProps) {
  const { translate } = useTranslation();
  const openLibraryPage = useOpenLibraryPage();
  const [trackIdsToAdd, setTrackIdsToAdd] = useState<string[] | null>(null);
  const [trackToRemove, setTrackToRemove] = useState<Track | null>(null);
  const [artistChoices, setArtistChoices] = useState<Artist[]>([]);

  function openArtists(artists: Artist[]): void {
    if (artists.length > 1) setArtistChoices(artists);
    else if (artists[0]) openLibraryPage(getArtistPath(artists[0].id));
  }

  return (
    <>
      {track && (
        <SongActions
          {...props}
          track={track}
          onAddToPlaylist={setTrackIdsToAdd}
          onOpenArtists={openArtists}
          onRemove={setTrackToRemove}
        />
      )}
      <ActionSheet
        isVisible={artistChoices.length > 0}
        onClose={() => setArtistChoices([])}
        title={translate('library.actions.goToArtist')}
        actions={artistChoices.map((artist) => ({
          icon: 'mic-outline',
          label: localizeName(artist.name, translate),
          onPress: () => openArtists([artist]),
        }))}
      />
      <AddToPlaylistSheet trackIds={trackIdsToAdd} onClose={() => setTrackIdsToAdd(null)} />
      <RemoveTrackSheet track={trackToRemove} onClose={() => setTrackToRemove(null)} />
    </>
  );
}
