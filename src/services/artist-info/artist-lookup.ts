import type { Artist } from '@/database/library.types';
import {
  ArtistSourceError,
  type ArtistInfo,
  type ArtistSource,
  type ArtistSourceFailure,
} from '@/ports/artist-source';

export type ArtistIdentity = Pick<Artist, 'id' | 'name'>;

export type LookupFailure = ArtistSourceFailure | 'offline' | 'notFound';

export type LookupResult = { info: ArtistInfo } | { failure: LookupFailure };

export function getSourceFailure(error: unknown): ArtistSourceFailure {
  return error instanceof ArtistSourceError ? error.failure : 'unavailable';
}

async function runLookup(fetchArtist: () => Promise<ArtistInfo | null>): Promise<LookupResult> {
  try {
    const info = await fetchArtist();
    return info === null ? { failure: 'notFound' } : { info };
  } catch (error) {
    return { failure: getSourceFailure(error) };
  }
}

/** Tries each source in order. A match without biography or photo counts only if no source has more. */
export async function findFirstMatch(sources: ArtistSource[], name: string): Promise<LookupResult> {
  let bestResult: LookupResult = { failure: 'notFound' };
  for (const source of sources) {
    const result = await runLookup(() => source.fetchArtist(name));
    if ('info' in result && (result.info.bio || result.info.imageUrl)) return result;
    const isMoreInformative = 'info' in result || result.failure !== 'notFound';
    if (isMoreInformative && 'failure' in bestResult) bestResult = result;
  }
  return bestResult;
}

/** Fetches the very artist of `current` again. */
export async function findSameMatch(
  sources: ArtistSource[],
  name: string,
  current: ArtistInfo,
): Promise<LookupResult> {
  const source = sources.find((candidate) => candidate.name === current.source);
  if (!source) return { failure: 'unauthorized' };
  return runLookup(() => source.fetchArtist(name, { sourceId: current.sourceId }));
}

/** Moves to the other source or, if that has no such artist, to the current source's next namesake. */
export async function findNextMatch(
  sources: ArtistSource[],
  name: string,
  current: ArtistInfo,
): Promise<LookupResult> {
  const otherSources = sources.filter((source) => source.name !== current.source);
  const result = await findFirstMatch(otherSources, name);
  const currentSource = sources.find((source) => source.name === current.source);
  if ('info' in result || result.failure !== 'notFound' || !currentSource) return result;
  return runLookup(() => currentSource.fetchArtist(name, { afterSourceId: current.sourceId }));
}
