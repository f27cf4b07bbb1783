import type { Settings } from '../settings/settings.schema';

export interface ReplayGainTags {
  rgTrackGainDb: number | null;
  rgTrackPeak: number | null;
  rgAlbumGainDb: number | null;
  rgAlbumPeak: number | null;
}

export type ReplayGainSettings = Pick<Settings, 'replayGainMode' | 'rgPreampDb'>;

export interface ReplayGain {
  /** The tag that supplied the gain. `untagged` applies the preamp only. */
  source: 'off' | 'track' | 'album' | 'untagged';
  linearGain: number;
  /** True if the gain was reduced to keep the tagged peak at full scale. */
  isPeakLimited: boolean;
}

/** Returns the tag of `mode`, or the other tag if that one is absent. */
function selectTag(tags: ReplayGainTags, mode: 'track' | 'album') {
  const { rgTrackGainDb, rgTrackPeak, rgAlbumGainDb, rgAlbumPeak } = tags;
  if (rgAlbumGainDb !== null && (mode === 'album' || rgTrackGainDb === null)) {
    return { source: 'album', gainDb: rgAlbumGainDb, peak: rgAlbumPeak ?? rgTrackPeak } as const;
  }
  if (rgTrackGainDb !== null) {
    return { source: 'track', gainDb: rgTrackGainDb, peak: rgTrackPeak } as const;
  }
  return { source: 'untagged', gainDb: 0, peak: null } as const;
}

/** Returns the factor for the tagged gain plus the preamp, capped at `1 / peak` to prevent clipping. */
export function computeReplayGain(
  tags: ReplayGainTags,
  { replayGainMode, rgPreampDb }: ReplayGainSettings,
): ReplayGain {
  if (replayGainMode === 'off') return { source: 'off', linearGain: 1, isPeakLimited: false };

  const { source, gainDb, peak } = selectTag(tags, replayGainMode);
  const requestedGain = 10 ** ((gainDb + rgPreampDb) / 20);
  const maximumGain = peak !== null && peak > 0 ? 1 / peak : Infinity;
  return {
    source,
    linearGain: Math.min(requestedGain, maximumGain),
    isPeakLimited: requestedGain > maximumGain,
  };
}
