import { useEffect, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTranslation } from '@/hooks/useTranslation';
import { colors, radii, sizes, spacing } from '@/theme';

const PULSE_DURATION_MS = 900;
const TITLE_WIDTHS = ['62%', '44%', '74%', '52%'] as const;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height, radius = radii.badge }: SkeletonProps) {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its skeletons, and reads as one "Loading" element. */
export function SkeletonGroup({ style, children }: SkeletonGroupProps) {
  const { translate } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      aria-busy
      aria-label={translate('ui.loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonRow({ titleWidth = '56%' }: { titleWidth?: DimensionValue | undefined }) {
  return (
    <View style={styles.row}>
      <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} radius={radii.thumbnail} />
      <View style={styles.lines}>
        <Skeleton width={titleWidth} height={14} />
        <Skeleton width="32%" height={10} />
      </View>
    </View>
  );
}

export function SkeletonRows({ rowCount = 8 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} titleWidth={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.raisedSurface },
  group: { flexShrink: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.row,
    paddingHorizontal: spacing.page,
  },
  lines: { flex: 1, gap: spacing.sm },
});
