import { appendToGroup } from '@/lib/groups';
import type { RawTag } from '@/ports/media-probe';
import { MAX_ARTISTS_PER_TRACK, MAX_TAG_LENGTH } from '../library/limits';
import { normalizeTagKey, TAG_FIELD_KEYS, type TagField } from './tag-fields';

export interface TrackTags {
  title: string | null;
  /** The credit as displayed. */
  artist: string | null;
  /** Each artist that the track is listed under. */
  artists: string[];
  albumArtists: string[];
  album: string | null;
  trackNo: number | null;
  discNo: number | null;
  year: number | null;
  genre: string | null;
  isCompilation: boolean;
  rgTrackGainDb: number | null;
  rgTrackPeak: number | null;
  rgAlbumGainDb: number | null;
  rgAlbumPeak: number | null;
}

/** A value beyond these bounds comes from a damaged tag, and could play dangerously loud. */
const MAX_GAIN_DB = 65;
const MAX_PEAK = 100;
/** R128 gains refer to −23 LUFS and ReplayGain to −18 LUFS. */
const R128_OFFSET_DB = 5;
const R128_STEPS_PER_DB = 256;

const KNOWN_KEYS = new Set<string>(Object.values(TAG_FIELD_KEYS).flat());
const CONTROL_CHARACTERS = /[\x00-\x1f\x7f\ufeff]+/g;

export function joinNames(names: string[]): string | null {
  return names.length === 0 ? null : names.join(', ');
}

function indexValuesByKey(tags: RawTag[]): Map<string, string[]> {
  const valuesByKey = new Map<string, string[]>();
  for (const tag of tags) {
    const key = normalizeTagKey(tag.key);
    if (!KNOWN_KEYS.has(key) || tag.value.length > MAX_TAG_LENGTH) continue;
    const value = tag.value.replace(CONTROL_CHARACTERS, ' ').trim();
    if (value !== '') appendToGroup(valuesByKey, key, value);
  }
  return valuesByKey;
}

/** Reads "3", "03" and "3/12". Zero means that the number is not set. */
function parseOrdinal(text: string): number | null {
  return Number(/^\d{1,5}(?!\d)/.exec(text)?.[0]) || null;
}

/** Reads "1999", "1999-03-01", "19990301" and "01/03/1999". */
function parseYear(text: string): number | null {
  return Number(/\d{4}/.exec(text)?.[0]) || null;
}

/** Reads a leading decimal number, also with a decimal comma or a typographic minus sign. */
function parseLeadingDecimal(text: string): number {
  return Number.parseFloat(text.replace(',', '.').replace('−', '-').replace(/\s/g, ''));
}

function parseGainDb(text: string): number | null {
  const gainDb = parseLeadingDecimal(text);
  return Math.abs(gainDb) <= MAX_GAIN_DB ? gainDb : null;
}

function parseR128GainDb(text: string): number | null {
  const gainDb = parseLeadingDecimal(text) / R128_STEPS_PER_DB + R128_OFFSET_DB;
  return Math.abs(gainDb) <= MAX_GAIN_DB ? gainDb : null;
}

function parsePeak(text: string): number | null {
  const peak = parseLeadingDecimal(text);
  return peak >= 0 && peak <= MAX_PEAK ? peak : null;
}

/** Each field comes from the first of `tagSets` that has a usable value for it. */
export function interpretTags(tagSets: RawTag[][]): TrackTags {
  const indexes = tagSets.map(indexValuesByKey);

  function findValue<Value>(field: TagField, parseValues: (values: string[]) => Value | null) {
    for (const valuesByKey of indexes) {
      for (const key of TAG_FIELD_KEYS[field]) {
        const values = valuesByKey.get(key);
        const value = values ? parseValues(values) : null;
        if (value !== null) return value;
      }
    }
    return null;
  }
  const getText = (field: TagField) => findValue(field, ([text]) => text ?? null);
  const getNumber = (field: TagField, parseText: (text: string) => number | null) =>
    findValue(field, ([text = '']) => parseText(text));
  const getNames = (field: TagField) =>
    findValue(field, (names) => [...new Set(names)].slice(0, MAX_ARTISTS_PER_TRACK)) ?? [];

  const credits = getNames('artist');
  // Taggers such as Picard put "A feat. B" in ARTIST, and A and B in ARTISTS.
  const individualArtists = getNames('artists');
  const artists =
    individualArtists.length > 1 || credits.length === 0 ? individualArtists : credits;

  return {
    title: getText('title'),
    artist: joinNames(credits) ?? joinNames(artists),
    artists,
    albumArtists: getNames('albumArtist'),
    album: getText('album'),
    trackNo: getNumber('trackNo', parseOrdinal),
    discNo: getNumber('discNo', parseOrdinal),
    year: getNumber('year', parseYear),
    genre: getText('genre'),
    isCompilation: getText('compilation') === '1',
    rgTrackGainDb:
      getNumber('trackGain', parseGainDb) ?? getNumber('r128TrackGain', parseR128GainDb),
    rgTrackPeak: getNumber('trackPeak', parsePeak),
    rgAlbumGainDb:
      getNumber('albumGain', parseGainDb) ?? getNumber('r128AlbumGain', parseR128GainDb),
    rgAlbumPeak: getNumber('albumPeak', parsePeak),
  };
}
