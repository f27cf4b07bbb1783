import type { MediaQuery, VoiceCommand } from '@/ports/voice-assistant';

export type ParsedCommand =
  | Exclude<VoiceCommand, { type: 'phrase' | 'playQuery' }>
  | { type: 'playCollection'; collection: 'all' | 'favorites'; shuffle: boolean }
  | { type: 'playName'; query: MediaQuery; alternativeTexts: string[]; shuffle: boolean };

// Both languages are always understood: the assistant's language can differ from the app's.
const createPattern = (source: string) => new RegExp(`^(?:${source})$`, 'i');

const POLITE_PREFIX =
  /^(?:(?:hey siri|dis siri|ok google|clarino|please|can you|could you|peux[- ]tu|tu peux|pouvez[- ]vous|est-ce que tu peux),? )+/i;
const POLITE_SUFFIX =
  /(?:,? (?:please|s'il (?:te|vous) pla[iî]t|(?:on|in|with|using|sur|dans|avec) clarino))+$/i;
const SHUFFLE_SUFFIX = / (?:on shuffle|shuffled|en (?:mode |lecture )?al[eé]atoire)$/i;
const SHUFFLE_VERB = /^(?:shuffle(?: play)?|m[eé]langer?) /i;
const PLAY_VERB =
  /^(?:play(?: me)?|put on|start(?: playing)?|(?:i want to |i'd like to |let's )?(?:hear|listen to)|(?:je veux |je voudrais |j'aimerais )?(?:jouer?|jouez|mets?|mettre|lancer?|lis|lire|passer?|[eé]couter?|entendre)(?:[- ]moi)?) /i;

const CURRENT_SONG =
  '(?:(?:this|that|the current|the|current) (?:song|track|one)|this|that|it|(?:ce|cette|le|la) (?:morceau|titre|chanson|piste)(?: en cours)?|[cç]a)';
const FAVORITES =
  '(?:(?:my|the|a|mes|les|ma) )?(?:favou?rites?|(?:favou?rite|liked) (?:songs|tracks)|favoris?|(?:morceaux|titres|chansons) (?:favoris|favorites|pr[eé]f[eé]r[eé]e?s))';
const ADD_CURRENT_SONG = `(?:add|put|save|mark|ajouter?|rajouter?|mets?|mettre|enregistrer?) ${CURRENT_SONG} (?:to|in|into|on|as|[aà]|aux?|dans|en|sur)`;
const MIX = '(?:an?|une?) (?:.+ )?(?:mix|m[eé]lange)(?: .+)?';

const RESUME = createPattern(
  '(?:resume|continue|unpause|keep playing|reprends?|reprendre|continuer|remets?|relancer?)(?: (?:playing|playback|(?:the |my )?music|(?:la|ma) (?:lecture|musique)))?|play|joue|lecture',
);
const FAVORITE = createPattern(
  `(?:(?:i )?(?:love|like|favou?rite)|j'aime(?: bien)?|j'adore) ${CURRENT_SONG}|${ADD_CURRENT_SONG} ${FAVORITES}`,
);
const UNFAVORITE = createPattern(
  `(?:unfavou?rite|unlike|i don't like|je n'aime (?:pas|plus)) ${CURRENT_SONG}|(?:remove|retirer?|enl[eè]ver?|supprimer?) ${CURRENT_SONG} (?:from|des?) ${FAVORITES}`,
);
const ADD_TO_PLAYLIST = createPattern(`${ADD_CURRENT_SONG} (.+)`);
const MAKE_MIX = createPattern(
  `(?:make|create|build|give|fais|faire|cr[eé]er?|pr[eé]parer?|g[eé]n[eè]rer?|composer?)(?:[- ](?:me|us|moi|nous))? (${MIX})`,
);

const ANY_MIX = createPattern(`${MIX}|mix`);
const ANY_MUSIC = createPattern('(?:some |the |my )?music|(?:de la|la|ma) musique');
const ALL_FAVORITES = createPattern(FAVORITES);
const ALL_SONGS = createPattern(
  'everything|all(?: of)?(?: my| the)? (?:songs|music|tracks)|my (?:whole )?library|tout|toute (?:ma|la) (?:musique|biblioth[eè]que)|tou(?:te)?s (?:mes|les) (?:morceaux|titres|chansons)',
);

function normalizeText(text: string | undefined): string {
  return (text ?? '').normalize('NFC').replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();
}

/** Parses what follows the verb. */
function parseQuery(
  query: MediaQuery,
  shuffle: boolean,
  alternativeTexts: string[],
): ParsedCommand {
  const { text } = query;
  const playName: ParsedCommand = { type: 'playName', query, alternativeTexts, shuffle };
  if (query.kind || query.artistName || query.albumName) return playName;
  if (text === '' || ANY_MUSIC.test(text)) {
    return shuffle ? { type: 'playCollection', collection: 'all', shuffle } : { type: 'resume' };
  }
  if (ALL_SONGS.test(text)) return { type: 'playCollection', collection: 'all', shuffle };
  if (ALL_FAVORITES.test(text)) return { type: 'playCollection', collection: 'favorites', shuffle };
  return ANY_MIX.test(text) ? { type: 'makeMix', prompt: text } : playName;
}

function parsePhrase(rawText: string): ParsedCommand {
  const fullText = normalizeText(rawText).replace(/ ?[.!?]{1,3}$/, '');
  const text = fullText.replace(POLITE_PREFIX, '').replace(POLITE_SUFFIX, '');
  if (RESUME.test(text)) return { type: 'resume' };
  if (FAVORITE.test(text)) return { type: 'setFavorite', isFavorite: true };
  if (UNFAVORITE.test(text)) return { type: 'setFavorite', isFavorite: false };
  const playlistName = ADD_TO_PLAYLIST.exec(text)?.[1];
  if (playlistName) return { type: 'addToPlaylist', playlistName };
  const prompt = MAKE_MIX.exec(text)?.[1];
  if (prompt) return { type: 'makeMix', prompt };

  const shuffle = SHUFFLE_VERB.test(text) || SHUFFLE_SUFFIX.test(text);
  const verb = SHUFFLE_VERB.test(text) ? SHUFFLE_VERB : PLAY_VERB;
  const name = text.replace(verb, '').replace(SHUFFLE_SUFFIX, '');
  // The removed words may be part of a title, as in "Play That Funky Music" or "Me and You".
  const alternativeTexts = new Set([
    fullText,
    fullText.replace(verb, ''),
    text.replace(/^play /i, ''),
  ]);
  alternativeTexts.delete(name);
  return parseQuery({ text: name }, shuffle, [...alternativeTexts]);
}

/** Moves the most specific name into `text`, and drops the fields that would repeat it. */
function normalizeQuery(query: MediaQuery): MediaQuery {
  const text = normalizeText(query.text);
  const artistName = normalizeText(query.artistName);
  const albumName = normalizeText(query.albumName);
  if (query.kind === 'playlist') return { text, kind: 'playlist' };
  if (query.kind === 'artist' || (artistName && !text && !albumName)) {
    return { text: artistName || text, kind: 'artist' };
  }
  if (query.kind === 'album' || (albumName && !text)) {
    return { text: albumName || text, kind: 'album', artistName };
  }
  return { ...query, text, artistName, albumName };
}

export function parseCommand(command: VoiceCommand): ParsedCommand {
  if (command.type === 'phrase') return parsePhrase(command.text);
  if (command.type === 'addToPlaylist') {
    return { ...command, playlistName: normalizeText(command.playlistName) };
  }
  if (command.type !== 'playQuery') return command;
  const query = normalizeQuery(command.query);
  return parseQuery(query.text === '' ? { text: '' } : query, command.shuffle ?? false, []);
}
