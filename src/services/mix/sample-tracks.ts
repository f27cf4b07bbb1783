import type { Orm } from '@/database/database';
import {
  listMixCandidates,
  type MixCandidate,
  type MixCriteria,
} from '@/database/queries/mix.queries';
import { UNKNOWN_ARTIST } from '../library/placeholder-names';

const MAX_TRACK_COUNT = 50;
const SAMPLE_SIZE = 200;

/**
 * Returns up to 50 tracks in order of priority. If a few artists dominate a sample, it draws again
 * without them, which is much faster than ranking the tracks of every artist.
 */
export async function sampleTracks(
  orm: Orm,
  criteria: MixCriteria,
  maxTracksPerArtist: number,
): Promise<MixCandidate[]> {
  const tracksById = new Map<string, MixCandidate>();
  const trackCountsByArtistId = new Map<string, number>();
  const excludedArtistIds: string[] = [];
  let sample: MixCandidate[];
  do {
    sample = await listMixCandidates(orm, criteria, { excludedArtistIds, limit: SAMPLE_SIZE });
    for (const track of sample) {
      if (tracksById.has(track.id) || excludedArtistIds.includes(track.artistId)) continue;
      tracksById.set(track.id, track);
      if (tracksById.size === MAX_TRACK_COUNT) break;
      // The placeholder stands for many artists.
      if (track.artist === UNKNOWN_ARTIST) continue;
      const trackCount = (trackCountsByArtistId.get(track.artistId) ?? 0) + 1;
      trackCountsByArtistId.set(track.artistId, trackCount);
      if (trackCount === maxTracksPerArtist) excludedArtistIds.push(track.artistId);
    }
  } while (tracksById.size < MAX_TRACK_COUNT && sample.length === SAMPLE_SIZE);
  return [...tracksById.values()];
}
