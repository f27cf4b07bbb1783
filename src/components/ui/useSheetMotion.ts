import { useEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '@/theme';

const DRAG_ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 900;
/** Keeps the panel off screen until its first layout. */
const UNMEASURED_HEIGHT = 2000;

interface SheetMotionOptions {
  isOpen: boolean;
  onDismiss: () => void;
  /** Must be referentially stable. */
  onExited: () => void;
}

export function useSheetMotion({ isOpen, onDismiss, onExited }: SheetMotionOptions) {
  const openProgress = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const panelHeight = useSharedValue(UNMEASURED_HEIGHT);

  useEffect(() => {
    if (isOpen) {
      openProgress.set(withSpring(1, { ...motion.spring, overshootClamping: true }));
      return undefined;
    }
    openProgress.set(withTiming(0, { duration: motion.fadeDurationMs }));
    const timeout = setTimeout(onExited, motion.fadeDurationMs);
    return () => clearTimeout(timeout);
  }, [isOpen, onExited, openProgress]);

  const createDragGesture = () =>
    Gesture.Pan()
      .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
      .failOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .onUpdate((event) => dragDistance.set(Math.max(0, event.translationY)))
      .onEnd((event) => {
        if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
          scheduleOnRN(onDismiss);
        }
        // The owner may keep the sheet open, for example to ask about unsaved text.
        dragDistance.set(withTiming(0, { duration: 2 * motion.fadeDurationMs }));
      });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * panelHeight.get() + dragDistance.get() }],
  }));

  return {
    backdropStyle,
    panelStyle,
    createDragGesture,
    handlePanelLayout: (event: LayoutChangeEvent) =>
      panelHeight.set(event.nativeEvent.layout.height),
  };
}
