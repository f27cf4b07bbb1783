import { createNameKey, type NameKey } from './name-similarity';

/** One way to say a stored name. `penalty` ranks a shortened form below another item's full name. */
export interface SpokenName {
  key: NameKey;
  penalty: number;
}

const SHORT_FORM_PENALTY = 0.02;
const SURNAME_PENALTY = 0.08;

/** Each removes a part of a title that listeners leave out. They apply cumulatively. */
const TITLE_QUALIFIERS = [
  /\s*[([][^)\]]*[)\]]/g,
  /(\s[-–—]\s|:\s|\s(feat|ft)\.?\s).*/i,
  /(,\s*(op|bwv|k|kv|d|rv)\b|\sin [a-g]([ -](flat|sharp))? (major|minor)|\sen \S+( \S+)? (majeur|mineur)).*/i,
];
const ARTIST_QUALIFIERS = [
  /\s(feat\.?|ft\.?|featuring)\s.*/i,
  /\s(&|and|et)\s(the|his|her|les|son|ses)\s.*/i,
  /\s(trio|quartet|quintet|sextet|band|orchestra|ensemble|experience)$/i,
];
/** Two or three words with no leading article, which may be a person's name. */
const PERSONAL_NAME = /^(?!(?:the|les?|la)\s)\S+\s(?:[^\s&]+\s)?(\S{4,})$/i;

function listShortenedNames(name: string, qualifiers: RegExp[]): SpokenName[] {
  const names = [{ key: createNameKey(name), penalty: 0 }];
  let currentName = name;
  for (const qualifier of qualifiers) {
    const shortName = currentName.replace(qualifier, '');
    if (shortName === currentName || shortName.trim() === '') continue;
    names.push({ key: createNameKey(shortName), penalty: SHORT_FORM_PENALTY });
    currentName = shortName;
  }
  return names;
}

export function listSpokenTitles(title: string): SpokenName[] {
  return listShortenedNames(title, TITLE_QUALIFIERS);
}

export function listSpokenArtistNames(name: string): SpokenName[] {
  const names = listShortenedNames(name, ARTIST_QUALIFIERS);
  const surname = PERSONAL_NAME.exec(name)?.[1];
  if (surname) names.push({ key: createNameKey(surname), penalty: SURNAME_PENALTY });
  return names;
}

/** Also lists each artist of a credit such as "Ella Fitzgerald & Louis Armstrong". */
export function listSpokenCredits(credit: string): SpokenName[] {
  const names = new Set([credit, ...credit.split(/\s*[,;&]\s*|\s(?:feat\.?|ft\.?|\/)\s/i)]);
  return [...names].flatMap(listSpokenArtistNames);
}
