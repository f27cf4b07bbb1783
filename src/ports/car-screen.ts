import type { RequestChannel } from './request-channel';

/** Constant, so the native side can answer the root request before JavaScript runs. */
export const CAR_TAB_IDS = ['songs', 'favorites', 'playlists', 'browse'] as const;

export type CarTabId = (typeof CAR_TAB_IDS)[number];

export interface CarTab {
  /** Also the `nodeId` of the tab's page. */
  id: CarTabId;
  title: string;
}

export interface CarRow {
  /** Opaque, and valid across restarts. */
  nodeId: string;
  /**
   * `openList` pushes the node's page, `replaceList` shows it in place of the current rows, and
   * `play` sends a `playNode` request.
   */
  action: 'openList' | 'replaceList' | 'play';
  title: string;
  subtitle: string | null;
  /** Absolute path. */
  artworkPath: string | null;
  /** The symbol to show when `artworkPath` is null. */
  icon: 'song' | 'album' | 'artist' | 'playlist' | 'shuffle' | 'range' | 'back';
}

export interface CarPage {
  title: string;
  /** At most `maxRowCount`. */
  rows: CarRow[];
  /** The text to show when `rows` is empty. */
  emptyState: { title: string; message: string } | null;
}

export interface CarListLimits {
  maxRowCount: number;
  /**
   * How a range of a long list opens. CarPlay limits its stack to five templates, so it uses
   * `replaceList`, which adds a row that leads back. Android Auto uses `openList`.
   */
  rangeAction: 'openList' | 'replaceList';
}

export type CarRequest =
  | ({ type: 'loadPage'; nodeId: string } & CarListLimits)
  | { type: 'search'; text: string; maxRowCount: number }
  | { type: 'playNode'; nodeId: string };

export type CarReply =
  | { type: 'page'; page: CarPage }
  /** Playback is starting; CarPlay pushes Now Playing. */
  | { type: 'playing' }
  | { type: 'error'; message: string };

/** CarPlay and Android Auto. Their Now Playing screens use the `MediaSession` port. */
export interface CarScreen extends RequestChannel<CarRequest, CarReply> {
  /**
   * Called at start and after each library or language change. The native side stores the titles
   * for the next cold start, and reloads every page that the car shows.
   */
  publishTabs(tabs: CarTab[]): void;
}
