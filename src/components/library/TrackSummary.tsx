import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork, Badge, LevelBars, Text } from '@/components/ui';
import type { Track } from '@/database/library.types';
import { useTranslation } from '@/hooks/useTranslation';
import { formatResolutionBadge } from '@/lib/format-badge';
import { localizeName } from '@/services/library/placeholder-names';
import { sizes, spacing, type ColorName } from '@/theme';
import { TrackDuration } from './TrackDuration';
import { useTrackStatus } from './useTrackStatus';

export function getTitleColor(isCurrent: boolean, isUnavailable: boolean): ColorName {
  if (isUnavailable) return 'textTertiary';
  return isCurrent ? 'cyan' : 'text';
}

interface TrackSummaryProps {
  track: Track;
  /** The default is whether `track` is the current track. A queue decides per entry. */
  isCurrent?: boolean;
  isPlaying?: boolean;
  hasDuration?: boolean;
  /** The field shown under the title. */
  subtitleField?: 'artist' | 'album';
}

/** The content of a track's row. It is memoized because each search keystroke renders the list. */
export const TrackSummary = memo(function TrackSummary({
  track,
  hasDuration = true,
  subtitleField = 'artist',
  ...overrides
}: TrackSummaryProps) {
  const { translate } = useTranslation();
  const { isCurrent, isPlaying, isUnavailable } = { ...useTrackStatus(track), ...overrides };
  const badge = isUnavailable ? null : formatResolutionBadge(track);

  return (
    <View style={styles.summary}>
      <View style={isUnavailable && styles.dimmed}>
        <Artwork artworkPath={track.artworkPath} name={track.album} size={sizes.thumbnail} />
      </View>
      <View style={styles.text}>
        <Text variant="label" color={getTitleColor(isCurrent, isUnavailable)} numberOfLines={1}>
          {track.title}
        </Text>
        <View style={styles.subtitleLine}>
          <Text
            variant="caption"
            color={isUnavailable ? 'textTertiary' : 'textSecondary'}
            numberOfLines={1}
            style={styles.subtitle}
          >
            {isUnavailable
              ? translate('library.downloadState.unavailable')
              : localizeName(track[subtitleField], translate)}
          </Text>
          {badge !== null && <Badge label={badge} size="small" />}
        </View>
      </View>
      {isCurrent && <LevelBars isAnimating={isPlaying} />}
      <TrackDuration track={track} isUnavailable={isUnavailable} hasDuration={hasDuration} />
    </View>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  dimmed: { opacity: 0.4 },
  text: { flex: 1, gap: 2 },
  subtitleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  subtitle: { flexShrink: 1 },
});
