import { z, type ZodType } from 'zod';
import type { ArtistInfo, ArtistSource } from '@/ports/artist-source';
import type { KeyValueStorage } from '@/ports/key-value-storage';
import { loadCredentials } from '@/services/artist-info/artist-credentials';
import {
  isSameName,
  isSameTitle,
  removeEditionSuffix,
  selectNamesake,
} from '@/services/artist-info/name-matching';
import { createApiClient, type ApiClientOptions } from './api-client';
import { convertMarkupToText, removeNumberSuffix } from './discogs-markup';

const ANONYMOUS_REQUESTS_PER_MINUTE = 25;
const AUTHENTICATED_REQUESTS_PER_MINUTE = 60;
/** Cover lookups leave this many requests a minute for artist lookups. */
const RESERVED_REQUEST_COUNT = 8;
const SEARCH_RESULT_COUNT = 25;

const searchReplySchema = z.object({
  results: z.array(
    z.object({ id: z.number(), title: z.string(), cover_image: z.string().nullish() }),
  ),
});

const artistReplySchema = z.object({
  profile: z.string().nullish(),
  profile_plaintext: z.string().nullish(),
  images: z.array(z.object({ type: z.string().nullish(), uri: z.string().nullish() })).nullish(),
});

/** Discogs reports a missing image as an empty string or as a spacer GIF. */
function getImageUrl(url: string | null | undefined): string | null {
  return url && !url.endsWith('/spacer.gif') ? url : null;
}

/** A master's title is "Artist - Album"; an asterisk marks a variant spelling of the artist. */
function isMasterOf(masterTitle: string, artistName: string, albumTitle: string): boolean {
  const [artistPart = '', ...albumParts] = masterTitle.split(' - ');
  return (
    isSameName(removeNumberSuffix(artistPart.replace(/\*$/, '')), artistName) &&
    isSameTitle(albumParts.join(' - '), albumTitle)
  );
}

interface DiscogsSourceOptions extends ApiClientOptions {
  secretStorage: KeyValueStorage;
  apiUrl?: string;
}

export function createDiscogsSource({
  secretStorage,
  apiUrl = 'https://api.discogs.com',
  ...clientOptions
}: DiscogsSourceOptions): ArtistSource {
  const client = createApiClient(clientOptions);

  async function getJson<Reply>(
    path: string,
    params: Record<string, string | number>,
    replySchema: ZodType<Reply>,
    reservedRequestCount = 0,
  ): Promise<Reply> {
    const { discogsToken } = await loadCredentials(secretStorage);
    const headers = {
      Accept: 'application/vnd.discogs.v2.plaintext+json',
      ...(discogsToken && { Authorization: `Discogs token=${discogsToken}` }),
    };
    const limit = discogsToken ? AUTHENTICATED_REQUESTS_PER_MINUTE : ANONYMOUS_REQUESTS_PER_MINUTE;
    const request = { url: `${apiUrl}${path}`, params, headers };
    return client.requestJson(request, replySchema, limit - reservedRequestCount);
  }

  async function searchArtistIds(name: string): Promise<string[]> {
    const params = { q: name, type: 'artist', per_page: SEARCH_RESULT_COUNT };
    const { results } = await getJson('/database/search', params, searchReplySchema);
    return results
      .filter((result) => isSameName(removeNumberSuffix(result.title), name))
      .map((result) => String(result.id));
  }

  async function fetchArtistById(sourceId: string): Promise<ArtistInfo> {
    const artist = await getJson(`/artists/${sourceId}`, {}, artistReplySchema);
    const image = artist.images?.find(({ type }) => type === 'primary') ?? artist.images?.[0];
    return {
      source: 'discogs',
      sourceId,
      pageUrl: `https://www.discogs.com/artist/${sourceId}`,
      bio: convertMarkupToText(artist.profile_plaintext ?? artist.profile ?? '') || null,
      imageUrl: getImageUrl(image?.uri),
    };
  }

  return {
    name: 'discogs',
    isAvailable: async () => true,
    async fetchArtist(name, selection) {
      const sourceId = selectNamesake(await searchArtistIds(name), selection);
      return sourceId === null ? null : fetchArtistById(sourceId);
    },
    async fetchAlbumCoverUrl(artistName, albumTitle) {
      const { results } = await getJson(
        '/database/search',
        {
          type: 'master',
          artist: artistName,
          release_title: removeEditionSuffix(albumTitle),
          per_page: SEARCH_RESULT_COUNT,
        },
        searchReplySchema,
        RESERVED_REQUEST_COUNT,
      );
      const master = results.find((result) => isMasterOf(result.title, artistName, albumTitle));
      return getImageUrl(master?.cover_image);
    },
    async testConnection() {
      await searchArtistIds('Clarino');
    },
  };
}
