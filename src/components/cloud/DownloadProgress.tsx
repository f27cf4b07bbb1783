import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { REDUCED_MAX_FONT_SCALE, Text } from '@/components/ui';
import type { Track } from '@/database/library.types';
import { useTranslation } from '@/hooks/useTranslation';
import { colors, spacing } from '@/theme';
import { useDownloadFraction } from './useDownloadFraction';

const SIZE = 20;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 8, fill: 'none', strokeWidth: 2.5 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A spinner while the download waits, then its percentage and a ring. */
export function DownloadProgress({ track }: { track: Track }) {
  const { translate } = useTranslation();
  const fraction = useDownloadFraction(track);
  if (fraction === null) return <ActivityIndicator size="small" color={colors.cyan} />;

  return (
    <View style={styles.progress}>
      <Text variant="monoSmall" color="cyan" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
        {translate('ui.percent', { count: Math.floor(fraction * 100) })}
      </Text>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} stroke={colors.track} />
        <Circle
          {...RING}
          stroke={colors.cyan}
          strokeLinecap="round"
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Starts the arc at the top.
  ring: { transform: [{ rotate: '-90deg' }] },
});
