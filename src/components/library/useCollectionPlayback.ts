import type { Track, TrackCollection } from '@/database/library.types';
import { useServices } from '@/hooks/useServices';

interface CollectionPlaybackOptions {
  collection: TrackCollection;
  /** The album, artist or playlist name. */
  name?: string | null;
  /** Limits playback to the tracks that match. */
  search?: string;
}

export function useCollectionPlayback({
  collection,
  name = null,
  search = '',
}: CollectionPlaybackOptions) {
  const { library, network, playback, settings, toasts } = useServices();
  const context = { type: collection.type, id: 'id' in collection ? collection.id : null, name };

  async function startPlayback(
    getOptions: (trackIds: string[]) => { startIndex?: number; shuffle?: boolean },
  ): Promise<void> {
    try {
      const trackIds = await library.listTrackIds(collection, { search });
      playback.playContext({ context, trackIds, ...getOptions(trackIds) });
    } catch {
      toasts.showToast({ message: settings.translate('ui.loadFailed.message'), tone: 'error' });
    }
  }

  /** `index` tells apart the entries of a track that a playlist holds more than once. */
  function playTrack(track: Track, index = 0): void {
    if (track.downloadState !== 'local' && !network.store.getState().isOnline) {
      toasts.showToast({ message: settings.translate('library.downloadState.offlineMessage') });
      return;
    }
    void startPlayback((trackIds) => ({
      startIndex: trackIds[index] === track.id ? index : Math.max(0, trackIds.indexOf(track.id)),
    }));
  }

  return {
    playTrack,
    playInOrder: () => void startPlayback(() => ({})),
    playShuffled: () => void startPlayback(() => ({ shuffle: true })),
  };
}
