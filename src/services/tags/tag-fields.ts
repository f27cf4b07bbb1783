/**
 * The keys of each field in order of preference, in upper case and without the prefix of a custom
 * tag. They cover Vorbis comments, APEv2, ID3, MP4, RIFF INFO and FFmpeg's generic names.
 */
export const TAG_FIELD_KEYS = {
  title: ['TIT2', 'TT2', '©NAM', 'TITLE', 'INAM', 'TITL'],
  artist: ['TPE1', 'TP1', '©ART', 'ARTIST', 'IART'],
  artists: ['ARTISTS'],
  albumArtist: ['TPE2', 'TP2', 'AART', 'ALBUMARTIST', 'ALBUM ARTIST', 'ALBUM_ARTIST'],
  album: ['TALB', 'TAL', '©ALB', 'ALBUM', 'IPRD'],
  trackNo: ['TRCK', 'TRK', 'TRKN', 'TRACKNUMBER', 'TRACK', 'ITRK', 'IPRT'],
  discNo: ['TPOS', 'TPA', 'DISK', 'DISCNUMBER', 'DISC'],
  year: ['TDRC', 'TYER', 'TYE', '©DAY', 'DATE', 'YEAR', 'ICRD', 'TDRL'],
  genre: ['TCON', 'TCO', '©GEN', 'GNRE', 'GENRE', 'IGNR'],
  compilation: ['TCMP', 'TCP', 'CPIL', 'COMPILATION'],
  trackGain: ['REPLAYGAIN_TRACK_GAIN', 'RVA2_TRACK_GAIN'],
  trackPeak: ['REPLAYGAIN_TRACK_PEAK', 'RVA2_TRACK_PEAK'],
  albumGain: ['REPLAYGAIN_ALBUM_GAIN', 'RVA2_ALBUM_GAIN'],
  albumPeak: ['REPLAYGAIN_ALBUM_PEAK', 'RVA2_ALBUM_PEAK'],
  r128TrackGain: ['R128_TRACK_GAIN'],
  r128AlbumGain: ['R128_ALBUM_GAIN'],
} as const;

export type TagField = keyof typeof TAG_FIELD_KEYS;

const CUSTOM_TAG_PREFIX = /^(?:TXXX?:|----:[^:]*:|MDTA:(?:COM\.APPLE\.QUICKTIME\.)?)/;

/** Some MP4 taggers end a freeform name with a NUL. */
export function normalizeTagKey(key: string): string {
  return key.toUpperCase().replaceAll('\0', '').replace(CUSTOM_TAG_PREFIX, '').trim();
}
