import type { Playlist } from '@/database/library.types';
import { createCoalescedTask } from '@/lib/coalesced-task';
import type { HomeWidgets, WidgetReply, WidgetRequest, WidgetState } from '@/ports/home-widgets';
import type { Unsubscribe } from '@/ports/subscription';
import { subscribeToContentChanges, type ContentSources } from '../hands-free/content-changes';
import type { MediaLoader } from '../hands-free/media-loader';
import { serveRequests } from '../hands-free/serve-requests';
import { localizeName } from '../library/placeholder-names';
import type { PlaybackService } from '../playback/playback.types';
import type { PlaylistsService } from '../playlists/playlists.types';
import type { StartableService } from '../startup/startup.service';

interface Dependencies extends ContentSources {
  homeWidgets: HomeWidgets;
  mediaLoader: MediaLoader;
  playback: PlaybackService;
  playlists: PlaylistsService;
}

export function createWidgetsService(dependencies: Dependencies): StartableService {
  const { homeWidgets, mediaLoader, playback, playlists, settings } = dependencies;
  const { translate } = settings;
  let pinnedPlaylists: Playlist[] = [];
  let publishedJson = '';
  let subscriptions: Unsubscribe[] = [];

  function createState(): WidgetState {
    const { currentTrack, shouldPlay } = playback.store.getState();
    return {
      song: currentTrack && {
        title: currentTrack.title,
        artist: localizeName(currentTrack.artist, translate),
        artworkPath: mediaLoader.resolveArtworkPath(currentTrack.artworkPath),
        isPlaying: shouldPlay,
      },
      playlists: pinnedPlaylists.map(({ id, name, trackCount, artworkPaths }) => ({
        id,
        name,
        subtitle: translate('common.songCount', { count: trackCount }),
        artworkPath: mediaLoader.resolveArtworkPath(artworkPaths[0]),
      })),
      labels: {
        nothingPlaying: translate('handsFree.widget.nothingPlaying'),
        nothingPlayingHint: translate('handsFree.widget.nothingPlayingHint'),
        noPinnedPlaylists: translate('handsFree.widget.noPinnedPlaylists'),
        noPinnedPlaylistsHint: translate('handsFree.widget.noPinnedPlaylistsHint'),
        play: translate('handsFree.widget.play'),
        pause: translate('handsFree.widget.pause'),
      },
    };
  }

  /** iOS budgets widget reloads, so an equal state is not sent again. */
  function publishChangedState(): void {
    const state = createState();
    const json = JSON.stringify(state);
    if (json === publishedJson) return;
    publishedJson = json;
    homeWidgets.publishState(state);
  }

  const refreshState = createCoalescedTask(async () => {
    try {
      pinnedPlaylists = await playlists.listPinnedPlaylists();
      publishChangedState();
    } catch (error) {
      console.error('Widget refresh failed', error);
    }
  });

  async function handleRequest(request: WidgetRequest): Promise<WidgetReply> {
    if (request.type === 'playPlaylist') {
      const media = await mediaLoader.loadCollection({ type: 'playlist', id: request.playlistId });
      if (!media || media.selection.trackIds.length === 0) return { isHandled: false };
      playback.playContext(media.selection);
      return { isHandled: true };
    }
    if (playback.store.getState().status === 'idle') return { isHandled: false };
    if (request.type === 'play') playback.play();
    else playback.pause();
    return { isHandled: true };
  }

  return {
    async start() {
      await refreshState();
      subscriptions = [
        subscribeToContentChanges(dependencies, ['library', 'playlists'], refreshState),
        playback.store.subscribe((state, previousState) => {
          const isSongUnchanged =
            state.currentTrack === previousState.currentTrack &&
            state.shouldPlay === previousState.shouldPlay;
          if (!isSongUnchanged) publishChangedState();
        }),
        serveRequests(homeWidgets, handleRequest, () => ({ isHandled: false })),
      ];
    },
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
