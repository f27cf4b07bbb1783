import type { Orm } from '@/database/database';
import { listNameCandidates, type NameCandidate } from '@/database/queries/name-candidates.queries';
import type { MediaKind, MediaQuery } from '@/ports/voice-assistant';
import { extractKind, interpretQuery, type Interpretation } from './interpret-query';
import { computeSimilarity, type NameKey } from './name-similarity';
import { createSearchFragments } from './search-fragments';
import {
  listSpokenArtistNames,
  listSpokenCredits,
  listSpokenTitles,
  type SpokenName,
} from './spoken-names';

/** Below this, several small differences have added up to a different name. */
const MIN_SCORE = 0.79;
/** Among equal scores, the earlier kind wins. */
const KINDS: MediaKind[] = ['playlist', 'artist', 'song', 'album'];

function scoreName(key: NameKey, spokenNames: SpokenName[]): number {
  let bestScore = 0;
  for (const spokenName of spokenNames) {
    bestScore = Math.max(bestScore, computeSimilarity(key, spokenName.key) - spokenName.penalty);
  }
  return bestScore;
}

/** A named artist or album must match too. A match on both makes a small error in either matter less. */
function scoreCandidate(candidate: NameCandidate, interpretations: Interpretation[]): number {
  const spokenNames =
    candidate.kind === 'artist'
      ? listSpokenArtistNames(candidate.name)
      : listSpokenTitles(candidate.name);
  let bestScore = 0;
  for (const { name, kind, artist, album, penalty } of interpretations) {
    if (kind && kind !== candidate.kind) continue;
    const nameScore = scoreName(name, spokenNames);
    if (nameScore === 0) continue;

    const scores = [nameScore];
    if (artist) {
      const credits = [candidate.artist, candidate.albumArtist].filter((credit) => credit !== null);
      scores.push(scoreName(artist, credits.flatMap(listSpokenCredits)));
    }
    if (album) scores.push(scoreName(album, listSpokenTitles(candidate.album ?? '')));
    if (scores.includes(0)) continue;
    const meanScore = scores.reduce((sum, score) => sum + score) / scores.length;
    bestScore = Math.max(bestScore, meanScore - penalty);
  }
  return bestScore;
}

async function searchCandidates(
  orm: Orm,
  { text, kind, artistName = '', albumName = '' }: MediaQuery,
  interpretations: Interpretation[],
): Promise<NameCandidate | null> {
  const fragments = createSearchFragments(`${text} ${artistName} ${albumName}`);
  const candidateLists = await Promise.all(
    (kind ? [kind] : KINDS).map((listedKind) => listNameCandidates(orm, listedKind, fragments)),
  );
  let bestCandidate: NameCandidate | null = null;
  let bestScore = MIN_SCORE;
  for (const candidate of candidateLists.flat()) {
    const score = scoreCandidate(candidate, interpretations);
    if (score <= bestScore) continue;
    bestCandidate = candidate;
    bestScore = score;
  }
  return bestCandidate;
}

/**
 * Returns the library item that `query` names, or null if no item is close enough.
 * `alternativeTexts` are longer forms of `query.text`, for a title that contains command words.
 */
export async function findBestMatch(
  orm: Orm,
  query: MediaQuery,
  alternativeTexts: string[] = [],
): Promise<NameCandidate | null> {
  const interpretations = [query.text, ...alternativeTexts].flatMap((text) =>
    interpretQuery({ ...query, text }),
  );
  // "The album X" usually names a kind, but the words of "Song 2" are all part of a title.
  const kindQuery = extractKind(query);
  const match = kindQuery && (await searchCandidates(orm, kindQuery, interpretations));
  return match ?? searchCandidates(orm, query, interpretations);
}
