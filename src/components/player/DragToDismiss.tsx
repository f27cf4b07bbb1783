import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion, radii } from '@/theme';

const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 140;
/** A flick counts as far as it would travel in this time. */
const PROJECTION_SECONDS = 0.15;

interface DragToDismissProps {
  onDismiss: () => void;
  children: ReactNode;
}

/** A full-screen panel that follows a downward drag. Horizontal drags go to its children. */
export function DragToDismiss({ onDismiss, children }: DragToDismissProps) {
  const offset = useSharedValue(0);
  const dragGesture = Gesture.Pan()
    .withTestId('drag-to-dismiss')
    .activeOffsetY(ACTIVATION_DISTANCE)
    .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const projectedDistance = translationY + velocityY * PROJECTION_SECONDS;
      if (isCompleted && projectedDistance > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else offset.set(withSpring(0, { ...motion.spring, overshootClamping: true }));
    });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
    borderRadius: Math.min(offset.get(), radii.sheet),
  }));

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View onAccessibilityEscape={onDismiss} style={[styles.panel, dragStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1, overflow: 'hidden' } });
