import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { colors, radii, sizes, spacing } from '@/theme';
import { SleepTimerSheet } from './SleepTimerSheet';
import { useSleepMinuteCount } from './useSleepMinuteCount';

/** Three labels share one line. */
const MAX_FONT_SCALE = 1.2;

interface ShortcutProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  isActive?: boolean;
  onPress: () => void;
}

function Shortcut({ icon, label, accessibilityLabel, isActive = false, onPress }: ShortcutProps) {
  const color = isActive ? 'violetText' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      hasHaptics
      onPress={onPress}
      style={[styles.shortcut, isActive && styles.active]}
    >
      <Icon name={icon} size={17} color={color} />
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function SleepShortcut() {
  const { translate } = useTranslation();
  const timer = useStore(useServices().sleepTimer.store, (state) => state.timer);
  const count = useSleepMinuteCount();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const title = translate('player.sleep.title');
  const timerLabel =
    timer?.type === 'endOfTrack'
      ? translate('player.sleep.shortEndOfTrack')
      : translate('player.sleep.shortMinutes', { count });

  return (
    <>
      <Shortcut
        icon={timer ? 'moon' : 'moon-outline'}
        label={timer ? timerLabel : translate('player.sleep.button')}
        accessibilityLabel={timer ? `${title}, ${timerLabel}` : title}
        isActive={timer !== null}
        onPress={() => setSheetVisible(true)}
      />
      <SleepTimerSheet isVisible={isSheetVisible} onClose={() => setSheetVisible(false)} />
    </>
  );
}

export function NowPlayingShortcuts() {
  const { translate } = useTranslation();
  return (
    <View style={styles.row}>
      <Shortcut
        icon="options-outline"
        label={translate('player.equalizer')}
        onPress={() => router.navigate('/equalizer')}
      />
      <Shortcut
        icon="list"
        label={translate('player.queue.shortTitle')}
        accessibilityLabel={translate('player.queue.title')}
        onPress={() => router.navigate('/queue')}
      />
      <SleepShortcut />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.capsule,
    backgroundColor: colors.fill,
  },
  active: { backgroundColor: colors.violetFill },
  label: { flexShrink: 1 },
});
