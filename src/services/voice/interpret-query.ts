import type { MediaKind, MediaQuery } from '@/ports/voice-assistant';
import { createNameKey, type NameKey } from './name-similarity';

/** One reading of a query. "Stand by Me" is a title, and also "Stand" by an artist named "Me". */
export interface Interpretation {
  name: NameKey;
  kind: MediaKind | undefined;
  artist: NameKey | undefined;
  album: NameKey | undefined;
  /** Ranks a looser reading below a literal one. */
  penalty: number;
}

const SPLIT_PENALTY = 0.01;
const LOOSE_PENALTY = 0.04;
/** Bounds the number of readings of a title and an artist with no word between them. */
const MAX_JUXTAPOSED_WORD_COUNT = 8;

const DETERMINER = "(?:(?:the|my|le|la|ma|mon) |l')?";
const KIND_NOUNS: [MediaKind, string][] = [
  ['song', 'song|track|tune|chanson|morceau|titre|piste'],
  ['album', 'album|record|disque'],
  ['artist', 'artist|band|group|singer|artiste|groupe|chanteur|chanteuse'],
  ['playlist', 'play ?list|liste de lecture|liste'],
];
const KIND_PATTERNS = KIND_NOUNS.flatMap(([kind, nouns]) => [
  { kind, pattern: new RegExp(`^${DETERMINER}(?:${nouns}) (?:called |named )?(.+)$`, 'i') },
  { kind, pattern: new RegExp(`^(?:my )?(.+) (?:${nouns})$`, 'i') },
]);

const CONNECTOR = / (?:by|from|par|de|des|du) | d'/gi;
const PARTITIVE = /^(?:(?:some|du|de la|des|un peu de) |(?:de l|un peu d)')(.+)$/i;
/** What precedes the connector in "music by X" and "des chansons de X". */
const ANY_MUSIC =
  /^(?:(?:some|all|the|de la|la|des|les|un|une|a) )*(?:music|songs?|tracks?|something|anything|everything|musique|chansons?|morceaux?|titres?|quelque chose|tout)$/i;

/** Separates the kind from the name in "the album X" and "my X playlist". */
export function extractKind(query: MediaQuery): MediaQuery | null {
  for (const { kind, pattern } of KIND_PATTERNS) {
    if (query.kind && query.kind !== kind) continue;
    const text = pattern.exec(query.text)?.[1];
    if (text !== undefined) return { ...query, text, kind };
  }
  return null;
}

function interpretName(query: MediaQuery): Interpretation[] {
  const { text, kind, artistName, albumName } = query;
  const literal: Interpretation = {
    name: createNameKey(text),
    kind,
    artist: artistName ? createNameKey(artistName) : undefined,
    album: albumName ? createNameKey(albumName) : undefined,
    penalty: 0,
  };
  const interpretations = [literal];

  function addInterpretation(name: string, changes: Partial<Interpretation>): void {
    interpretations.push({ ...literal, name: createNameKey(name), ...changes });
  }

  const partitiveName = PARTITIVE.exec(text)?.[1];
  if (partitiveName) addInterpretation(partitiveName, { penalty: LOOSE_PENALTY });

  for (const { 0: connector, index } of text.matchAll(CONNECTOR)) {
    const name = text.slice(0, index);
    const owner = text.slice(index + connector.length);
    addInterpretation(name, { artist: createNameKey(owner), penalty: SPLIT_PENALTY });
    const albumKey = createNameKey(extractKind({ text: owner })?.text ?? owner);
    addInterpretation(name, { album: albumKey, penalty: LOOSE_PENALTY });
    if (ANY_MUSIC.test(name)) addInterpretation(owner, { kind: 'artist', penalty: LOOSE_PENALTY });
  }

  const words = text.split(' ');
  if (words.length > MAX_JUXTAPOSED_WORD_COUNT) return interpretations;
  for (let wordCount = 1; wordCount < words.length; wordCount++) {
    const head = createNameKey(words.slice(0, wordCount).join(' '));
    const tail = createNameKey(words.slice(wordCount).join(' '));
    interpretations.push(
      { ...literal, name: head, artist: tail, penalty: LOOSE_PENALTY },
      { ...literal, name: tail, artist: head, penalty: LOOSE_PENALTY },
    );
  }
  return interpretations;
}

export function interpretQuery(query: MediaQuery): Interpretation[] {
  const kindQuery = extractKind(query);
  return (kindQuery ? [query, kindQuery] : [query]).flatMap(interpretName);
}
