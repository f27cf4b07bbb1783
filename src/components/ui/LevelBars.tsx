import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTranslation } from '@/hooks/useTranslation';
import { colors } from '@/theme';

const BARS = [
  { restScale: 0.55, peakScale: 1, durationMs: 420 },
  { restScale: 1, peakScale: 0.3, durationMs: 340 },
  { restScale: 0.7, peakScale: 0.25, durationMs: 510 },
];

type LevelBarProps = (typeof BARS)[number] & { isAnimating: boolean };

function LevelBar({ restScale, peakScale, durationMs, isAnimating }: LevelBarProps) {
  const scale = useSharedValue(restScale);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  useEffect(() => {
    if (!isAnimating) return undefined;
    scale.set(withRepeat(withTiming(peakScale, { duration: durationMs }), -1, true));
    return () => scale.set(restScale);
  }, [durationMs, isAnimating, peakScale, restScale, scale]);

  return <Animated.View style={[styles.bar, scaleStyle]} />;
}

/** Marks the current track. */
export function LevelBars({ isAnimating }: { isAnimating: boolean }) {
  const { translate } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <View role="img" aria-label={translate('ui.currentSong')} style={styles.bars}>
      {BARS.map((bar, index) => (
        <LevelBar key={index} {...bar} isAnimating={isAnimating && !isMotionReduced} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: 2 },
  bar: {
    width: 3,
    height: 14,
    borderRadius: 1.5,
    backgroundColor: colors.cyan,
    transformOrigin: 'bottom',
  },
});
