import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import type { Toast } from '@/stores/toast.store';
import { colors, motion, radii, shadows, spacing } from '@/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
const ENTRY_DISTANCE = 12;

const toneIcons = {
  info: { name: 'information-circle', color: 'violetText' },
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'error' },
} as const;

function ToastCard({ toast }: { toast: Toast }) {
  const { toasts } = useServices();
  const { id, message, tone = 'info', action } = toast;
  const durationMs = action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  const entryProgress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: entryProgress.get(),
    transform: [{ translateY: (1 - entryProgress.get()) * ENTRY_DISTANCE }],
  }));

  useAnnouncement(message);
  useEffect(() => {
    entryProgress.set(withSpring(1, motion.spring));
    const timeout = setTimeout(() => toasts.dismissToast(id), durationMs);
    return () => clearTimeout(timeout);
  }, [durationMs, entryProgress, id, toasts]);

  return (
    <Animated.View role="alert" style={[styles.card, !action && styles.passive, entryStyle]}>
      <Icon {...toneIcons[tone]} />
      <Text style={styles.message}>{message}</Text>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            toasts.dismissToast(id);
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

interface ToastHostProps {
  /** Moves the toast under the status bar, clear of an open sheet or of the player's controls. */
  isAtTop: boolean;
  bottomOffset: number | undefined;
}

export function ToastHost({ isAtTop, bottomOffset }: ToastHostProps) {
  const toast = useStore(useServices().toasts.store, (state) => state.toast);
  const insets = useSafeAreaInsets();
  if (toast === null) return null;

  const position = isAtTop ? { top: insets.top } : { bottom: bottomOffset ?? insets.bottom };
  return (
    <View style={[styles.host, position]}>
      <ToastCard key={toast.id} toast={toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.toastSurface,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
});
