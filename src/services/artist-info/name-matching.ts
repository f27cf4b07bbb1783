import { foldText } from '@/lib/text-keys';
import type { ArtistSelection } from '@/ports/artist-source';

const ASCII_PUNCTUATION = /[ -/:-@[-`{-~]/g;
const EDITION_SUFFIX =
  /\s*[([][^)\]]*\b(?:remaster(?:ed)?|deluxe|edition|expanded|anniversary|bonus)\b[^)\]]*[)\]]$/i;

const PLACEHOLDER_NAMES = new Set(
  ['', 'Unknown Artist', 'Unknown', 'Various Artists', 'Various', 'VA']
    .concat('Artiste inconnu', 'Artistes divers', 'Artistes variés', 'Multi-interprètes')
    .map(normalizeName),
);

/** Ignores case, accents, punctuation, "The" and "&" for "and". A name of punctuation alone keeps it. */
function normalizeName(name: string): string {
  const foldedName = foldText(name);
  const words = foldedName.replace(/^the |, the$/, '').replace(/ & /g, ' and ');
  return words.replace(ASCII_PUNCTUATION, '') || foldedName;
}

export function isSameName(firstName: string, secondName: string): boolean {
  return normalizeName(firstName) === normalizeName(secondName);
}

/** Removes a trailing "(2011 Remaster)" or "[Deluxe Edition]". */
export function removeEditionSuffix(albumTitle: string): string {
  return albumTitle.replace(EDITION_SUFFIX, '') || albumTitle;
}

export function isSameTitle(firstTitle: string, secondTitle: string): boolean {
  return isSameName(removeEditionSuffix(firstTitle), removeEditionSuffix(secondTitle));
}

/** True for names such as "Various Artists", which identify nobody and are never looked up. */
export function isPlaceholderName(name: string): boolean {
  return PLACEHOLDER_NAMES.has(normalizeName(name));
}

/** Applies `selection` to the ids of the artists that share a name. `afterSourceId` wraps around. */
export function selectNamesake(sourceIds: string[], selection?: ArtistSelection): string | null {
  if (selection === undefined) return sourceIds[0] ?? null;
  if ('sourceId' in selection) return sourceIds.find((id) => id === selection.sourceId) ?? null;
  const nextId = sourceIds[(sourceIds.indexOf(selection.afterSourceId) + 1) % sourceIds.length];
  return nextId === undefined || nextId === selection.afterSourceId ? null : nextId;
}
