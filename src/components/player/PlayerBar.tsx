import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Artwork, IconButton, Text, Touchable } from '@/components/ui';
import type { Track } from '@/database/library.types';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { localizeName } from '@/services/library/placeholder-names';
import { colors, radii, shadows, sizes, spacing } from '@/theme';
import { PlayPauseButton } from './PlayPauseButton';
import { usePlaybackCaption } from './usePlaybackCaption';

/** The bar has a fixed height, which two lines of text must fit. */
const MAX_FONT_SCALE = 1.3;
/** The line moves in steps of about a point, so most position updates do not render it. */
const PROGRESS_STEP_COUNT = 400;

function ProgressLine() {
  const stepIndex = usePlayback(({ positionMs, durationMs }) =>
    durationMs > 0 ? Math.round((positionMs / durationMs) * PROGRESS_STEP_COUNT) : 0,
  );
  return (
    <View style={[styles.progress, { width: `${(100 * stepIndex) / PROGRESS_STEP_COUNT}%` }]} />
  );
}

function CurrentTrackButton({ track }: { track: Track }) {
  const { translate } = useTranslation();
  const caption = usePlaybackCaption() ?? {
    text: localizeName(track.artist, translate),
    color: 'textSecondary',
  };

  return (
    <Touchable
      aria-label={translate('player.openNowPlaying', { title: track.title, caption: caption.text })}
      onPress={() => router.navigate('/now-playing')}
      style={styles.track}
    >
      <Artwork artworkPath={track.artworkPath} name={track.album} size={sizes.touchTarget} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {track.title}
        </Text>
        <Text
          variant="caption"
          color={caption.color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {caption.text}
        </Text>
      </View>
    </Touchable>
  );
}

export function PlayerBar() {
  const { playback } = useServices();
  const { translate } = useTranslation();
  const track = usePlayback((state) => state.currentTrack);
  if (track === null) return null;

  return (
    <View style={styles.shadow}>
      <View style={styles.bar}>
        <CurrentTrackButton track={track} />
        <PlayPauseButton size={sizes.touchTarget} />
        <IconButton
          variant="plain"
          icon="play-skip-forward"
          iconSize={20}
          label={translate('player.next')}
          onPress={playback.skipToNext}
        />
        <ProgressLine />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.card, boxShadow: shadows.floating },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: sizes.playerBar,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
    overflow: 'hidden',
  },
  track: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  text: { flex: 1 },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 2, backgroundColor: colors.cyan },
});
