import type { Database } from '@/database/database';
import type { Track } from '@/database/library.types';
import type { MediaSession, MediaSessionEvent, MediaSessionItem } from '@/ports/media-session';
import type { Unsubscribe } from '@/ports/subscription';
import type { PlaybackMachine } from '@/stores/playback.store';
import type { Toasts } from '@/stores/toast.store';
import type { LibraryService } from '../library/library.types';
import { localizeName } from '../library/placeholder-names';
import type { SettingsService } from '../settings/settings.service';
import type { PlaybackService, PlaybackState } from './playback.types';
import { getCurrentItem, type Queue, type QueueItem } from './queue/queue';

const PLAYED_ITEM_COUNT = 10;
const UPCOMING_ITEM_COUNT = 40;

export interface MediaSessionBridgeDependencies {
  database: Database;
  library: LibraryService;
  mediaSession: MediaSession;
  settings: SettingsService;
  toasts: Toasts;
}

function getWindowItems({ items, currentIndex }: Queue): QueueItem[] {
  const startIndex = Math.max(0, currentIndex - PLAYED_ITEM_COUNT);
  return items.slice(startIndex, currentIndex + 1 + UPCOMING_ITEM_COUNT);
}

/** The system extrapolates the position during playback, so only a jump needs publishing. */
function needsPublishing(state: PlaybackState, previous: PlaybackState): boolean {
  const isExtrapolated = state.status === 'playing' && state.seekTargetMs === null;
  return (
    state.status !== previous.status ||
    state.shouldPlay !== previous.shouldPlay ||
    state.queue !== previous.queue ||
    state.currentTrack !== previous.currentTrack ||
    state.repeat !== previous.repeat ||
    (state.positionMs !== previous.positionMs && !isExtrapolated)
  );
}

/** Mirrors playback to the lock screen, notification and car, and runs their commands. */
export function connectMediaSession(
  playback: PlaybackService,
  { store, dispatchEvent }: PlaybackMachine,
  { database, library, mediaSession, settings, toasts }: MediaSessionBridgeDependencies,
): Unsubscribe {
  const { translate } = settings;
  let windowTracks = new Map<string, Track>();
  /** The queue for which `windowTracks` was last requested. */
  let windowQueue: Queue | null = null;

  function createSessionItem(item: QueueItem, track: Track): MediaSessionItem {
    return {
      id: String(item.id),
      title: track.title,
      artist: localizeName(track.artist, translate),
      album: localizeName(track.album, translate),
      durationMs: track.durationMs,
      artworkPath: track.artworkPath && library.getArtworkFilePath(track.artworkPath),
    };
  }

  function publishState(): void {
    const { status, shouldPlay, queue, currentTrack, positionMs, repeat } = store.getState();
    const getTrack = ({ trackId }: QueueItem) =>
      trackId === currentTrack?.id ? currentTrack : windowTracks.get(trackId);
    const currentItem = getCurrentItem(queue);
    // The new item's row is being read, and its arrival publishes again.
    if (currentItem && currentTrack && !getTrack(currentItem)) return;

    const track = currentItem && getTrack(currentItem);
    const items = (track ? getWindowItems(queue) : []).flatMap((item) => {
      const itemTrack = getTrack(item);
      return itemTrack ? [createSessionItem(item, itemTrack)] : [];
    });
    const isFavorite = track?.isFavorite ?? false;
    mediaSession.publishState({
      status: track ? status : 'idle',
      playWhenReady: shouldPlay,
      items,
      currentIndex: track ? items.findIndex(({ id }) => id === String(currentItem.id)) : 0,
      positionMs,
      shuffle: queue.isShuffled,
      repeat,
      isFavorite,
      favoriteLabel: translate(isFavorite ? 'player.removeFavorite' : 'player.addFavorite'),
    });
  }

  async function loadWindowTracks(): Promise<void> {
    const { queue } = store.getState();
    windowQueue = queue;
    // After a failed read, the session still shows the current track.
    const tracks = await library
      .getTracks(getWindowItems(queue).map((item) => item.trackId))
      .catch(() => []);
    if (windowQueue !== queue) return;
    windowTracks = new Map(tracks.map((track) => [track.id, track]));
    publishState();
  }

  function setFavorite(isFavorite: boolean): void {
    const { currentTrack } = store.getState();
    if (currentTrack === null) return;
    library.setFavorite(currentTrack.id, isFavorite).catch(() => {
      toasts.showToast({ message: translate('common.saveFailed'), tone: 'error' });
    });
  }

  function runCommand(event: MediaSessionEvent): void {
    switch (event.type) {
      case 'play':
        return playback.play();
      case 'pause':
        return playback.pause();
      case 'togglePlayback':
        return playback.togglePlayback();
      case 'next':
        return playback.skipToNext();
      case 'previous':
        return playback.skipToPrevious();
      case 'seek':
        return playback.seekTo(event.positionMs);
      case 'skipToItem':
        return playback.skipToItem(Number(event.itemId));
      case 'setShuffle':
        return playback.setShuffle(event.shuffle);
      case 'setRepeat':
        return playback.setRepeat(event.repeat);
      case 'setFavorite':
        return setFavorite(event.isFavorite);
      case 'interruptionBegan':
      case 'interruptionEnded':
        return dispatchEvent(event);
    }
  }

  publishState();
  void loadWindowTracks();
  const subscriptions = [
    store.subscribe((state, previous) => {
      if (needsPublishing(state, previous)) publishState();
      // The window's rows must not delay the read of the track that is loading.
      if (state.queue !== windowQueue && state.status !== 'loading') void loadWindowTracks();
    }),
    database.subscribe((topics) => {
      if (topics.includes('library')) void loadWindowTracks();
    }),
    settings.translatorStore.subscribe(publishState),
    mediaSession.subscribe(runCommand),
  ];

  return () => {
    windowQueue = null;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
