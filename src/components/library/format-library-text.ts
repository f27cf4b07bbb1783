import type { Artist, Track } from '@/database/library.types';
import type { Translator } from '@/i18n';
import { joinDetails } from '@/lib/join-details';
import { localizeName } from '@/services/library/placeholder-names';

type Translate = Translator['translate'];

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

/** Returns "40 s", "48 min", "1 h 05 min" or, from two days on, "6 days". */
export function formatTotalDuration(durationMs: number, translate: Translate): string {
  const seconds = Math.round(durationMs / 1000);
  if (seconds < 60) return translate('library.duration.seconds', { seconds });
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  if (hours === 0) return translate('library.duration.minutes', { minutes: totalMinutes });
  if (hours >= 2 * HOURS_PER_DAY) {
    return translate('library.duration.days', { days: Math.round(hours / HOURS_PER_DAY) });
  }
  const minutes = String(totalMinutes % MINUTES_PER_HOUR).padStart(2, '0');
  return translate('library.duration.hours', { hours, minutes });
}

/** Returns "24 songs · 1 h 52 min". */
export function formatSongTotals(count: number, durationMs: number, translate: Translate): string {
  return joinDetails(
    translate('common.songCount', { count }),
    durationMs > 0 && formatTotalDuration(durationMs, translate),
  );
}

/** Returns "3 albums · 31 songs". */
export function formatArtistTotals(artist: Artist, translate: Translate): string {
  return joinDetails(
    translate('common.albumCount', { count: artist.albumCount }),
    translate('common.songCount', { count: artist.trackCount }),
  );
}

/** The accessibility label of a track's row. */
export function formatTrackLabel(track: Track, translate: Translate): string {
  return `${track.title}, ${localizeName(track.artist, translate)}`;
}
