import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { colors, motion } from '@/theme';
import { playHaptic } from './haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.8;

interface FeedbackProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface TouchableProps extends FeedbackProps {
  /** `highlight` allocates no animated value, so it suits list rows. */
  feedback?: 'scale' | 'highlight';
  /** Applies to a press. A long press always plays a haptic. */
  hasHaptics?: boolean;
}

function ScalingPressable({ style, onPressIn, onPressOut, ...props }: FeedbackProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - (1 - PRESSED_OPACITY) * pressProgress.get(),
    transform: [{ scale: 1 - (1 - PRESSED_SCALE) * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      {...props}
      style={[style, pressStyle]}
      onPressIn={(event) => {
        pressProgress.set(withSpring(1, motion.spring));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withSpring(0, motion.spring));
        onPressOut?.(event);
      }}
    />
  );
}

function HighlightingPressable({ style, ...props }: FeedbackProps) {
  return <Pressable {...props} style={({ pressed }) => [style, pressed && styles.highlighted]} />;
}

export function Touchable({
  feedback = 'scale',
  hasHaptics = false,
  onPress,
  onLongPress,
  ...props
}: TouchableProps) {
  const FeedbackPressable = feedback === 'scale' ? ScalingPressable : HighlightingPressable;

  function handlePress(event: GestureResponderEvent): void {
    if (hasHaptics) playHaptic('selection');
    onPress?.(event);
  }

  function handleLongPress(event: GestureResponderEvent): void {
    playHaptic('impact');
    onLongPress?.(event);
  }

  return (
    <FeedbackPressable
      role="button"
      onPress={handlePress}
      onLongPress={onLongPress && handleLongPress}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ highlighted: { backgroundColor: colors.fill } });
