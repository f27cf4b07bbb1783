import { z } from 'zod';
import type { ArtistStatistics, GenreStatistics } from '@/database/queries/mix.queries';
import { foldText } from '@/lib/text-keys';
import type { MixModelInput } from '@/ports/mix-model';

export interface LibrarySummary {
  genres: GenreStatistics[];
  artists: ArtistStatistics[];
}

// The model's context holds 4,096 tokens of input and output. These lengths total about 3,200
// characters with the instructions, which fits even in a script that costs one token a character.
const MAX_GENRES_LENGTH = 600;
const MAX_ARTISTS_LENGTH = 2100;
const MAX_LINE_LENGTH = 80;
const DEFAULT_PROMPT = 'A varied mix of the music I play most.';

const outputSchema = z.object({ genres: z.array(z.string()), artists: z.array(z.string()) });

/** Keeps the leading lines that fit in `maxLength` characters. */
function joinLines(lines: string[], maxLength: number): string {
  let text = '';
  for (const line of lines.filter(({ length }) => length <= MAX_LINE_LENGTH)) {
    if (text.length + line.length >= maxLength) break;
    text += `\n${line}`;
  }
  return text;
}

export function createModelInput(summary: LibrarySummary, prompt: string): MixModelInput {
  const genreLines = summary.genres.map(({ name, playCount }) => `${name} | ${playCount}`);
  const artistLines = summary.artists.map(
    ({ name, genre, playCount }) => `${name} | ${genre ?? '?'} | ${playCount}`,
  );
  return {
    instructions: [
      'Choose music for the request from this library. Answer with up to 3 genres and up to 15 artists that suit it. Copy their names exactly, and use no other names.',
      `Genres (name | plays):${joinLines(genreLines, MAX_GENRES_LENGTH)}`,
      `Artists (name | genre | plays):${joinLines(artistLines, MAX_ARTISTS_LENGTH)}`,
    ].join('\n\n'),
    prompt: prompt || DEFAULT_PROMPT,
  };
}

function filterByName<Item extends { name: string }>(items: Item[], names: string[]): Item[] {
  const foldedNames = new Set(names.map(foldText));
  return items.filter(({ name }) => foldedNames.has(foldText(name)));
}

/** Drops the names that are not in `summary`. Throws if `output` has the wrong shape. */
export function resolveModelOutput(summary: LibrarySummary, output: unknown) {
  const { genres, artists } = outputSchema.parse(output);
  return {
    genres: filterByName(summary.genres, genres).map(({ name }) => name),
    artistIds: filterByName(summary.artists, artists).map(({ id }) => id),
  };
}
