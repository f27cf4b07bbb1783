import type { Database } from '@/database/database';
import { listArtistStatistics, listGenreStatistics } from '@/database/queries/mix.queries';
import type { BackgroundTimer } from '@/ports/background-timer';
import type { MixModel, MixModelInput } from '@/ports/mix-model';
import type { PlaybackService } from '../playback/playback.types';
import { shuffleInPlace } from '../playback/queue/queue-shuffle';
import type { SettingsService } from '../settings/settings.service';
import { splitWords } from '../voice/name-similarity';
import { createModelInput, resolveModelOutput } from './model-exchange';
import { sampleTracks } from './sample-tracks';

/** Siri allows about 10 s for the whole request, including the launch. */
export const MODEL_TIMEOUT_MS = 5000;

const MIN_TRACK_COUNT = 20;
const MAX_HEURISTIC_TRACKS_PER_ARTIST = 3;
/** The model may choose few artists on purpose, as for "a Miles Davis and Coltrane mix". */
const MAX_MODEL_TRACKS_PER_ARTIST = 10;
const SUMMARY_ARTIST_COUNT = 100;

export interface Mix {
  /** Empty only if the library is. */
  trackIds: string[];
  source: 'model' | 'heuristic';
}

export interface MixService {
  /** `prompt` may be empty. */
  createMix(prompt: string): Promise<Mix>;
  playMix(prompt: string): Promise<Mix>;
}

interface Dependencies {
  backgroundTimer: BackgroundTimer;
  database: Database;
  mixModel: MixModel;
  playback: PlaybackService;
  settings: SettingsService;
}

export function createMixService({
  backgroundTimer,
  database: { orm },
  mixModel,
  playback,
  settings,
}: Dependencies): MixService {
  function generateWithTimeout(input: MixModelInput): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const cancelTimer = backgroundTimer.startTimer(MODEL_TIMEOUT_MS, () =>
        reject(new Error(`Mix model exceeded timeoutMs=${MODEL_TIMEOUT_MS}`)),
      );
      mixModel.generateSelection(input).then(resolve, reject).finally(cancelTimer);
    });
  }

  async function selectWithModel(prompt: string): Promise<string[]> {
    if (!(await mixModel.isModelAvailable())) return [];
    const summary = {
      genres: await listGenreStatistics(orm),
      artists: await listArtistStatistics(orm, SUMMARY_ARTIST_COUNT),
    };
    if (summary.artists.length === 0) return [];
    const output = await generateWithTimeout(createModelInput(summary, prompt));
    const criteria = resolveModelOutput(summary, output);
    const candidates = await sampleTracks(orm, criteria, MAX_MODEL_TRACKS_PER_ARTIST);
    return candidates.filter(({ matchesCriteria }) => matchesCriteria).map(({ id }) => id);
  }

  async function findNamedGenres(prompt: string): Promise<string[]> {
    if (prompt === '') return [];
    const joinWords = (text: string) => ` ${splitWords(text).join(' ')} `;
    const promptWords = joinWords(prompt);
    const genres = (await listGenreStatistics(orm)).map(({ name }) => name);
    return genres.filter((genre) => promptWords.includes(joinWords(genre)));
  }

  /** Takes favorites and top-played tracks, or a genre that the prompt names, and fills up. */
  async function selectWithHeuristic(prompt: string): Promise<string[]> {
    const genres = await findNamedGenres(prompt);
    const criteria = { artistIds: [], genres };
    const candidates = await sampleTracks(orm, criteria, MAX_HEURISTIC_TRACKS_PER_ARTIST);
    const suitableCount = candidates.filter((candidate) =>
      genres.length > 0 ? candidate.matchesCriteria : candidate.isPreferred,
    ).length;
    return candidates.slice(0, Math.max(suitableCount, MIN_TRACK_COUNT)).map(({ id }) => id);
  }

  async function createMix(prompt: string): Promise<Mix> {
    // A refusal, a rate limit, a timeout and malformed output are all normal for the model.
    const modelTrackIds = await selectWithModel(prompt).catch(() => []);
    const source = modelTrackIds.length >= MIN_TRACK_COUNT ? 'model' : 'heuristic';
    const trackIds = source === 'model' ? modelTrackIds : await selectWithHeuristic(prompt);
    return { trackIds: shuffleInPlace(trackIds, Math.random()), source };
  }

  return {
    createMix,
    async playMix(prompt) {
      const mix = await createMix(prompt);
      const name = settings.translate('handsFree.mix.name');
      playback.playContext({ context: { type: 'mix', id: null, name }, trackIds: mix.trackIds });
      return mix;
    },
  };
}
