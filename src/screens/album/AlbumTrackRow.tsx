import { StyleSheet, View } from 'react-native';
import { ListItem } from '@/components/library/ListItem';
import { TrackDuration } from '@/components/library/TrackDuration';
import { getTitleColor } from '@/components/library/TrackSummary';
import { useTrackStatus } from '@/components/library/useTrackStatus';
import { IconButton, LevelBars, REDUCED_MAX_FONT_SCALE, Text } from '@/components/ui';
import type { Track } from '@/database/library.types';
import { useTranslation } from '@/hooks/useTranslation';
import { localizeName } from '@/services/library/placeholder-names';
import { spacing } from '@/theme';

interface AlbumTrackRowProps {
  track: Track;
  /** The track's artist is shown only when it differs from this name. */
  albumArtist: string;
  onPress: () => void;
  onShowActions: () => void;
}

export function AlbumTrackRow({ track, albumArtist, onPress, onShowActions }: AlbumTrackRowProps) {
  const { translate } = useTranslation();
  const { isCurrent, isPlaying, isUnavailable } = useTrackStatus(track);

  return (
    <View style={styles.row}>
      <ListItem onPress={onPress} onShowActions={onShowActions} style={styles.content}>
        <View style={styles.number}>
          {isCurrent ? (
            <LevelBars isAnimating={isPlaying} />
          ) : (
            <Text
              variant="mono"
              color="textTertiary"
              maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
            >
              {track.trackNo ?? '·'}
            </Text>
          )}
        </View>
        <View style={styles.text}>
          <Text variant="label" color={getTitleColor(isCurrent, isUnavailable)} numberOfLines={2}>
            {track.title}
          </Text>
          {(isUnavailable || track.artist !== albumArtist) && (
            <Text
              variant="caption"
              color={isUnavailable ? 'textTertiary' : 'textSecondary'}
              numberOfLines={1}
            >
              {isUnavailable
                ? translate('library.downloadState.unavailable')
                : localizeName(track.artist, translate)}
            </Text>
          )}
        </View>
        <TrackDuration track={track} isUnavailable={isUnavailable} />
      </ListItem>
      <IconButton
        variant="plain"
        icon="ellipsis-vertical"
        iconSize={18}
        color="textTertiary"
        label={translate('library.actions.showFor', { title: track.title })}
        onPress={onShowActions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.page,
  },
  number: { minWidth: spacing.page },
  text: { flex: 1, gap: 2 },
});
