import type { Database } from '@/database/database';
import type { Track } from '@/database/library.types';
import type { MediaQuery, VoiceMedia, VoiceReply } from '@/ports/voice-assistant';
import type { MediaLoader } from '../hands-free/media-loader';
import { formatMediaId, parseMediaId, type MediaReference } from '../hands-free/media-reference';
import type { LibraryService } from '../library/library.types';
import { localizeName } from '../library/placeholder-names';
import type { MixService } from '../mix/mix.service';
import type { PlaybackService } from '../playback/playback.types';
import type { PlaylistsService } from '../playlists/playlists.types';
import type { SettingsService } from '../settings/settings.service';
import { findBestMatch } from './find-best-match';
import type { ParsedCommand } from './parse-command';

/** What a command would do. Resolving has no side effect; `performAction` has all of them. */
export interface Resolution {
  reply: VoiceReply;
  performAction?: () => unknown;
}

export interface ResolverDependencies {
  database: Database;
  library: LibraryService;
  mediaLoader: MediaLoader;
  mix: MixService;
  playback: PlaybackService;
  playlists: PlaylistsService;
  settings: SettingsService;
}

/** The media id of a mix is this prefix and its prompt. */
const MIX_ID_PREFIX = 'mix/';

function acceptCommand(media: VoiceMedia, message: string, action: () => unknown): Resolution {
  return { reply: { status: 'success', message, media }, performAction: action };
}

function rejectCommand(status: VoiceReply['status'], message: string): Resolution {
  return { reply: { status, message, media: null } };
}

function describeMusic(id: string, title: string): VoiceMedia {
  return { id, kind: 'music', title, artistName: null };
}

export function createCommandResolver(dependencies: ResolverDependencies) {
  const { database, library, mediaLoader, mix, playback, playlists, settings } = dependencies;
  const { translate } = settings;

  function describeTrack({ id, title, artist }: Track): VoiceMedia {
    const artistName = localizeName(artist, translate);
    return { id: formatMediaId({ kind: 'song', id }), kind: 'song', title, artistName };
  }

  async function resolveReference(
    reference: MediaReference | null,
    shuffle: boolean,
  ): Promise<Resolution> {
    const media = reference && (await mediaLoader.loadMedia(reference));
    if (!reference || !media) return rejectCommand('notFound', translate('handsFree.itemGone'));
    const { title, artistName, selection } = media;
    if (selection.trackIds.length === 0) {
      return rejectCommand('notFound', translate('handsFree.voice.playlistEmpty', { name: title }));
    }
    return acceptCommand(
      { id: formatMediaId(reference), kind: reference.kind, title, artistName },
      artistName === null
        ? translate('handsFree.voice.playing', { name: title })
        : translate('handsFree.voice.playingBy', { name: title, artist: artistName }),
      () => playback.playContext({ ...selection, shuffle }),
    );
  }

  function rejectQuery({ text, artistName }: MediaQuery): Resolution {
    const name = artistName ? `${text} (${artistName})` : text;
    return rejectCommand('notFound', translate('handsFree.voice.notFound', { name }));
  }

  async function resolveCollection(type: 'all' | 'favorites', shuffle: boolean) {
    const media = await mediaLoader.loadCollection({ type });
    if (!media || media.selection.trackIds.length === 0) {
      return rejectCommand('notFound', translate('handsFree.voice.noFavorites'));
    }
    return acceptCommand(
      describeMusic(type, media.title),
      translate(`handsFree.voice.${type === 'all' ? 'playingAllSongs' : 'playingFavorites'}`),
      () => playback.playContext({ ...media.selection, shuffle }),
    );
  }

  function resolveMix(prompt: string): Resolution {
    return acceptCommand(
      describeMusic(MIX_ID_PREFIX + prompt, translate('handsFree.mix.name')),
      translate('handsFree.voice.playingMix'),
      () => mix.playMix(prompt),
    );
  }

  /** With an empty queue, "play some music" must still play something. */
  async function resolveResume(): Promise<Resolution> {
    const track = await loadCurrentTrack();
    if (!track) return resolveMix('');
    const message = translate('handsFree.voice.resuming');
    return acceptCommand(describeMusic('resume', track.title), message, playback.play);
  }

  function resolveMediaId(mediaId: string, shuffle: boolean): Resolution | Promise<Resolution> {
    if (mediaId === 'resume') return resolveResume();
    if (mediaId === 'all' || mediaId === 'favorites') return resolveCollection(mediaId, shuffle);
    if (mediaId.startsWith(MIX_ID_PREFIX)) return resolveMix(mediaId.slice(MIX_ID_PREFIX.length));
    return resolveReference(parseMediaId(mediaId), shuffle);
  }

  /** Reads the queue, because the store's `currentTrack` lags a command by one database read. */
  async function loadCurrentTrack(): Promise<Track | null> {
    const { items, currentIndex } = playback.store.getState().queue;
    const item = items[currentIndex];
    return item ? library.getTrack(item.trackId) : null;
  }

  function resolveFavorite(track: Track, isFavorite: boolean): Resolution {
    const key = isFavorite ? 'favoriteAdded' : 'favoriteRemoved';
    const message = translate(`handsFree.voice.${key}`, { name: track.title });
    return acceptCommand(describeTrack(track), message, () =>
      library.setFavorite(track.id, isFavorite),
    );
  }

  async function resolvePlaylistAddition(track: Track, playlistName: string): Promise<Resolution> {
    const query: MediaQuery = { text: playlistName, kind: 'playlist' };
    const playlist = await findBestMatch(database.orm, query);
    if (playlist?.kind !== 'playlist') return rejectQuery(query);
    return acceptCommand(
      describeTrack(track),
      translate('handsFree.voice.addedToPlaylist', { name: track.title, playlist: playlist.name }),
      () => playlists.addTracks(playlist.id, [track.id]),
    );
  }

  return async function resolveCommand(command: ParsedCommand): Promise<Resolution> {
    if ((await library.listTrackNames({ limit: 1 })).length === 0) {
      return rejectCommand('libraryEmpty', translate('handsFree.voice.libraryEmpty'));
    }
    switch (command.type) {
      case 'playName': {
        const match = await findBestMatch(database.orm, command.query, command.alternativeTexts);
        return match ? resolveReference(match, command.shuffle) : rejectQuery(command.query);
      }
      case 'playMedia':
        return resolveMediaId(command.mediaId, command.shuffle ?? false);
      case 'playCollection':
        return resolveCollection(command.collection, command.shuffle);
      case 'makeMix':
        return resolveMix(command.prompt);
      case 'resume':
        return resolveResume();
      case 'setFavorite':
      case 'addToPlaylist': {
        const track = await loadCurrentTrack();
        if (!track) {
          return rejectCommand('nothingPlaying', translate('handsFree.voice.nothingPlaying'));
        }
        return command.type === 'setFavorite'
          ? resolveFavorite(track, command.isFavorite)
          : resolvePlaylistAddition(track, command.playlistName);
      }
    }
  };
}
