import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, motion } from '@/theme';
import { playHaptic } from './haptics';
import { Icon } from './Icon';

const ACTIVATION_DISTANCE = 12;
const REMOVE_DISTANCE = 88;
/** A row that is still mounted after this delay was not removed, so it slides back. */
const RETURN_DELAY_MS = 1000;

interface SwipeToRemoveProps {
  /** True from the start of a swipe until the row is back at rest. */
  onSwipingChange: (isSwiping: boolean) => void;
  onRemove: () => void;
  children: ReactNode;
}

export function SwipeToRemove({ onSwipingChange, onRemove, children }: SwipeToRemoveProps) {
  const swipeDistance = useSharedValue(0);
  const rowWidth = useSharedValue(0);

  function handleRemove(): void {
    playHaptic('impact');
    onRemove();
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(onSwipingChange, true))
    .onUpdate((event) => swipeDistance.set(Math.max(0, -event.translationX)))
    .onEnd((event, isCompleted) => {
      const returnAnimation = withSpring(
        0,
        { ...motion.spring, overshootClamping: true },
        (isFinished) => {
          if (isFinished) scheduleOnRN(onSwipingChange, false);
        },
      );
      if (!isCompleted || -event.translationX < REMOVE_DISTANCE) {
        swipeDistance.set(returnAnimation);
        return;
      }
      const exitAnimation = withTiming(rowWidth.get(), { duration: motion.fadeDurationMs });
      swipeDistance.set(withSequence(exitAnimation, withDelay(RETURN_DELAY_MS, returnAnimation)));
      scheduleOnRN(handleRemove);
    });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -swipeDistance.get() }],
  }));

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={(event) => rowWidth.set(event.nativeEvent.layout.width)}
        style={styles.frame}
      >
        <Animated.View style={slideStyle}>
          {children}
          <View style={styles.action}>
            <Icon name="trash-outline" size={22} color="white" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    justifyContent: 'center',
    paddingLeft: 33,
    backgroundColor: colors.destructive,
  },
});
