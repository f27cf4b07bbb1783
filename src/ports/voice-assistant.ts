import type { RequestChannel } from './request-channel';

export type MediaKind = 'song' | 'album' | 'artist' | 'playlist';

/** The fields of an `INMediaSearch`, or the query and extras of a play-from-search command. */
export interface MediaQuery {
  /** A name or a whole phrase, such as "Blue Hour by Marlowe". May be empty. */
  text: string;
  kind?: MediaKind;
  artistName?: string;
  albumName?: string;
}

export type VoiceCommand =
  /** Unparsed English or French. Empty text resumes. */
  | { type: 'phrase'; text: string }
  /** A query whose fields are all empty resumes. */
  | { type: 'playQuery'; query: MediaQuery; shuffle?: boolean }
  /** `mediaId` is the `media.id` of an earlier reply. */
  | { type: 'playMedia'; mediaId: string; shuffle?: boolean }
  | { type: 'resume' }
  | { type: 'makeMix'; prompt: string }
  | { type: 'setFavorite'; isFavorite: boolean }
  | { type: 'addToPlaylist'; playlistName: string };

export interface VoiceRequest {
  /** `resolve` has no side effect, and replies with the status and media that `handle` would. */
  phase: 'resolve' | 'handle';
  command: VoiceCommand;
}

export interface VoiceMedia {
  id: string;
  /** `music` is a mix, the favorites, the whole library or the paused queue. */
  kind: MediaKind | 'music';
  title: string;
  artistName: string | null;
}

export interface VoiceReply {
  status: 'success' | 'notFound' | 'libraryEmpty' | 'nothingPlaying' | 'failed';
  /** A translated sentence to speak or show. */
  message: string;
  /** On success: what plays, or the current song for `setFavorite` and `addToPlaylist`. */
  media: VoiceMedia | null;
}

/** SiriKit and App Intents on iOS; the media session's play-from-search on Android. */
export interface VoiceAssistant extends RequestChannel<VoiceRequest, VoiceReply> {
  /** Replaces the names that the assistant recognizes as playlists. Only Siri uses them. */
  publishPlaylistNames(names: string[]): void;
}
