import { z, type ZodType } from 'zod';
import { ArtistSourceError, type ArtistSource } from '@/ports/artist-source';
import type { KeyValueStorage } from '@/ports/key-value-storage';
import { loadCredentials } from '@/services/artist-info/artist-credentials';
import {
  isSameName,
  isSameTitle,
  removeEditionSuffix,
  selectNamesake,
} from '@/services/artist-info/name-matching';
import { createApiClient, type ApiClientOptions } from './api-client';

/** Spotify publishes no rate limit, so the app keeps to a low one of its own. */
const REQUESTS_PER_MINUTE = 40;
const COVER_REQUESTS_PER_MINUTE = 30;
/** The largest `limit` that the search accepts. */
const SEARCH_RESULT_COUNT = 10;
const TOKEN_EXPIRY_MARGIN_MS = 60_000;

const tokenReplySchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** `images` lists the widest first. */
const itemSchema = z.object({
  id: z.string(),
  name: z.string(),
  images: z.array(z.object({ url: z.string() })).nullish(),
  artists: z.array(z.object({ name: z.string() })).nullish(),
});

const pageSchema = z.object({
  items: z.array(itemSchema.nullable()).transform((items) => items.filter((item) => item !== null)),
});
const artistReplySchema = z.object({ artists: pageSchema });
const albumReplySchema = z.object({ albums: pageSchema });

interface AccessToken {
  value: string;
  expiresAtMs: number;
  /** The credentials that obtained it; other credentials need a new token. */
  credentialText: string;
}

interface SpotifySourceOptions extends ApiClientOptions {
  secretStorage: KeyValueStorage;
  apiUrl?: string;
  accountsUrl?: string;
}

export function createSpotifySource({
  secretStorage,
  apiUrl = 'https://api.spotify.com',
  accountsUrl = 'https://accounts.spotify.com',
  ...clientOptions
}: SpotifySourceOptions): ArtistSource {
  const client = createApiClient(clientOptions);
  let accessToken: AccessToken | null = null;

  async function getAccessToken(): Promise<string> {
    const { spotifyClientId, spotifyClientSecret } = await loadCredentials(secretStorage);
    const credentialText = `${spotifyClientId}:${spotifyClientSecret}`;
    const nowMs = clientOptions.getCurrentTimeMs();
    if (accessToken?.credentialText !== credentialText || accessToken.expiresAtMs <= nowMs) {
      const request = {
        method: 'POST',
        url: `${accountsUrl}/api/token`,
        auth: { username: spotifyClientId, password: spotifyClientSecret },
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        data: 'grant_type=client_credentials',
      };
      const reply = await client.requestJson(request, tokenReplySchema, REQUESTS_PER_MINUTE);
      const expiresAtMs = nowMs + reply.expires_in * 1000 - TOKEN_EXPIRY_MARGIN_MS;
      accessToken = { value: reply.access_token, expiresAtMs, credentialText };
    }
    return accessToken.value;
  }

  async function searchCatalog<Reply>(
    params: { q: string; type: 'artist' | 'album' },
    replySchema: ZodType<Reply>,
    maxRequestsPerMinute = REQUESTS_PER_MINUTE,
  ): Promise<Reply> {
    const sendSearch = (token: string) =>
      client.requestJson(
        {
          url: `${apiUrl}/v1/search`,
          params: { ...params, limit: SEARCH_RESULT_COUNT },
          headers: { Authorization: `Bearer ${token}` },
        },
        replySchema,
        maxRequestsPerMinute,
      );

    const token = await getAccessToken();
    try {
      return await sendSearch(token);
    } catch (error) {
      if (!(error instanceof ArtistSourceError && error.failure === 'unauthorized')) throw error;
      // The server can revoke a token before its stated expiry.
      accessToken = null;
      return sendSearch(await getAccessToken());
    }
  }

  return {
    name: 'spotify',
    async isAvailable() {
      const { spotifyClientId, spotifyClientSecret } = await loadCredentials(secretStorage);
      return spotifyClientId !== '' && spotifyClientSecret !== '';
    },
    async fetchArtist(name, selection) {
      const reply = await searchCatalog({ q: name, type: 'artist' }, artistReplySchema);
      const namesakes = reply.artists.items.filter((item) => isSameName(item.name, name));
      const sourceId = selectNamesake(
        namesakes.map((item) => item.id),
        selection,
      );
      const artist = namesakes.find((item) => item.id === sourceId);
      if (!artist) return null;
      return {
        source: 'spotify',
        sourceId: artist.id,
        pageUrl: `https://open.spotify.com/artist/${encodeURIComponent(artist.id)}`,
        bio: null,
        imageUrl: artist.images?.[0]?.url ?? null,
      };
    },
    async fetchAlbumCoverUrl(artistName, albumTitle) {
      const reply = await searchCatalog(
        { q: `${artistName} ${removeEditionSuffix(albumTitle)}`, type: 'album' },
        albumReplySchema,
        COVER_REQUESTS_PER_MINUTE,
      );
      const album = reply.albums.items.find(
        (item) =>
          isSameTitle(item.name, albumTitle) &&
          item.artists?.some((artist) => isSameName(artist.name, artistName)),
      );
      return album?.images?.[0]?.url ?? null;
    },
    async testConnection() {
      await searchCatalog({ q: 'Clarino', type: 'artist' }, artistReplySchema);
    },
  };
}
