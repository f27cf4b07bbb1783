import type { RequestChannel } from './request-channel';

export interface WidgetSong {
  title: string;
  artist: string;
  /** Absolute path. */
  artworkPath: string | null;
  isPlaying: boolean;
}

export interface WidgetPlaylist {
  id: string;
  name: string;
  /** The translated song count. */
  subtitle: string;
  /** Absolute path. */
  artworkPath: string | null;
}

export interface WidgetLabels {
  nothingPlaying: string;
  nothingPlayingHint: string;
  noPinnedPlaylists: string;
  noPinnedPlaylistsHint: string;
  play: string;
  pause: string;
}

export interface WidgetState {
  song: WidgetSong | null;
  /** At most four. */
  playlists: WidgetPlaylist[];
  labels: WidgetLabels;
}

/** `play` and `pause` are explicit, because a widget can outlive the process that it shows. */
export type WidgetRequest =
  { type: 'play' } | { type: 'pause' } | { type: 'playPlaylist'; playlistId: string };

export interface WidgetReply {
  isHandled: boolean;
}

/** WidgetKit and RemoteViews. */
export interface HomeWidgets extends RequestChannel<WidgetRequest, WidgetReply> {
  /** Called only when the state differs. The native side stores it and redraws the widgets. */
  publishState(state: WidgetState): void;
}
