import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { colors, motion, radii, sizes } from '@/theme';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 24;
const THUMB_INSET = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

/** The drawing of a switch, for a parent that handles the press. */
export function SwitchTrack({ value }: { value: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, motion.spring) }],
  }));
  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

interface SwitchProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onChange, isDisabled = false }: SwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      hasHaptics
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      <View style={isDisabled && styles.disabled}>
        <SwitchTrack value={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radii.capsule,
    backgroundColor: colors.selectedSurface,
  },
  activeTrack: { backgroundColor: colors.violet },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.capsule,
    backgroundColor: colors.white,
  },
  disabled: { opacity: 0.4 },
});
