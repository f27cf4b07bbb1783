import type { MediaLoader } from '../hands-free/media-loader';
import { parseMediaId } from '../hands-free/media-reference';
import type { PlaybackService } from '../playback/playback.types';
import type { SettingsService } from '../settings/settings.service';

export type LinkDestination =
  | { screen: 'library' | 'nowPlaying'; message?: string }
  | { screen: 'album' | 'artist' | 'playlist'; id: string };

export interface LinksService {
  /**
   * Handles the part of a link after `clarino://open/`, and returns the screen to show. A song
   * starts playing. An unknown or stale link leads to the library, with a message.
   */
  openLink(path: string): Promise<LinkDestination>;
}

interface Dependencies {
  mediaLoader: MediaLoader;
  playback: PlaybackService;
  settings: SettingsService;
}

export function createLinksService({
  mediaLoader,
  playback,
  settings,
}: Dependencies): LinksService {
  function rejectLink(reason: 'unknownLink' | 'itemGone' | 'failed'): LinkDestination {
    return { screen: 'library', message: settings.translate(`handsFree.${reason}`) };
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
