import type { Toasts } from '@/stores/toast.store';
import type { MediaLoader } from '../hands-free/media-loader';
import { parseMediaId } from '../hands-free/media-reference';
import type { PlaybackService } from '../playback/playback.types';
import type { SettingsService } from '../settings/settings.service';

export type LinkDestination =
  { screen: 'library' | 'nowPlaying' } | { screen: 'album' | 'artist' | 'playlist'; id: string };

export interface LinksService {
  /**
   * Handles the part of a link after `clarino://open/`, and returns the screen to show. A song
   * starts playing. An unknown or stale link shows a message and leads to the library.
   */
  openLink(path: string): Promise<LinkDestination>;
}

interface Dependencies {
  mediaLoader: MediaLoader;
  playback: PlaybackService;
  settings: SettingsService;
  toasts: Toasts;
}

export function createLinksService({
  mediaLoader,
  playback,
  settings,
  toasts,
}: Dependencies): LinksService {
  function rejectLink(reason: 'unknownLink' | 'itemGone' | 'failed'): LinkDestination {
    toasts.showToast({ message: settings.translate(`handsFree.${reason}`) });
    return { screen: 'library' };
  }

  async function followLink(path: string): Promise<LinkDestination> {
    if (path === 'now-playing') {
      return { screen: playback.store.getState().status === 'idle' ? 'library' : 'nowPlaying' };
    }
    const reference = parseMediaId(path);
    if (!reference) return rejectLink('unknownLink');
    const media = await mediaLoader.loadMedia(reference);
    if (!media) return rejectLink('itemGone');
    if (reference.kind !== 'song') return { screen: reference.kind, id: reference.id };
    playback.playContext(media.selection);
    return { screen: 'nowPlaying' };
  }

  return { openLink: (path) => followLink(path).catch(() => rejectLink('failed')) };
}
