import { StyleSheet, View } from 'react-native';
import { IconButton, Text, type IconName } from '@/components/ui';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { colors, radii, spacing } from '@/theme';
import { PlayPauseButton } from './PlayPauseButton';

const REPEAT_MODES = {
  off: { labelKey: 'player.repeat.off', nextMode: 'all' },
  all: { labelKey: 'player.repeat.all', nextMode: 'one' },
  one: { labelKey: 'player.repeat.current', nextMode: 'off' },
} as const;

const SKIP_BUTTON = { variant: 'plain', size: 56, iconSize: 30 } as const;

interface ModeButtonProps {
  icon: IconName;
  label: string;
  isActive: boolean;
  /** A character in the corner of the icon. */
  mark?: string | undefined;
  onPress: () => void;
}

/** A dot marks the active state, so that it does not depend on color alone. */
function ModeButton({ isActive, mark, ...buttonProps }: ModeButtonProps) {
  return (
    <View>
      <IconButton
        {...buttonProps}
        variant="plain"
        iconSize={24}
        color={isActive ? 'cyan' : 'textSecondary'}
        isSelected={isActive}
      />
      {isActive && <View style={styles.activeDot} />}
      {mark && (
        <View aria-hidden style={styles.mark}>
          <Text variant="micro" color="background" allowFontScaling={false}>
            {mark}
          </Text>
        </View>
      )}
    </View>
  );
}

export function TransportControls() {
  const { playback } = useServices();
  const { translate } = useTranslation();
  const isCompact = useIsCompactHeight();
  const isShuffled = usePlayback((state) => state.queue.isShuffled);
  const repeat = usePlayback((state) => state.repeat);

  return (
    <View style={styles.row}>
      <ModeButton
        icon="shuffle"
        label={translate('player.shuffle')}
        isActive={isShuffled}
        onPress={() => playback.setShuffle(!isShuffled)}
      />
      <IconButton
        {...SKIP_BUTTON}
        icon="play-skip-back"
        label={translate('player.previous')}
        onPress={playback.skipToPrevious}
      />
      <PlayPauseButton size={isCompact ? 60 : 76} />
      <IconButton
        {...SKIP_BUTTON}
        icon="play-skip-forward"
        label={translate('player.next')}
        onPress={playback.skipToNext}
      />
      <ModeButton
        icon="repeat"
        label={translate(REPEAT_MODES[repeat].labelKey)}
        isActive={repeat !== 'off'}
        mark={repeat === 'one' ? '1' : undefined}
        onPress={() => playback.setRepeat(REPEAT_MODES[repeat].nextMode)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.sm,
  },
  activeDot: {
    position: 'absolute',
    bottom: 2,
    alignSelf: 'center',
    width: 4,
    height: 4,
    borderRadius: radii.capsule,
    backgroundColor: colors.cyan,
    pointerEvents: 'none',
  },
  mark: {
    position: 'absolute',
    top: 4,
    right: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: 14,
    height: 14,
    borderRadius: radii.capsule,
    backgroundColor: colors.cyan,
    pointerEvents: 'none',
  },
});
