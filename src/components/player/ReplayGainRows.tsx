import { StyleSheet, View } from 'react-native';
import { IconButton, SegmentedControl, SettingsRow, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';
import { formatParameter } from '@/services/equalizer/format-equalizer';
import { MAX_REPLAY_GAIN_PREAMP_DB } from '@/services/settings/settings.schema';
import { spacing } from '@/theme';

const MODES = ['off', 'track', 'album'] as const;
const PREAMP_STEP_DB = 0.5;
const STEP_BUTTON = { size: 36, iconSize: 18 };

/** Buttons, not a slider, so that a finger that scrolls the page cannot change the level. */
function PreampRow() {
  const { settings } = useServices();
  const translator = useTranslation();
  const { translate } = translator;
  const preampDb = useSetting('rgPreampDb');
  const isOff = useSetting('replayGainMode') === 'off';

  function changePreamp(changeDb: number): void {
    const rgPreampDb = settings.store.getState().rgPreampDb + changeDb;
    if (Math.abs(rgPreampDb) <= MAX_REPLAY_GAIN_PREAMP_DB)
      void settings.updateSettings({ rgPreampDb });
  }

  return (
    <SettingsRow
      label={translate('sound.replayGain.preamp')}
      isDisabled={isOff}
      accessory={
        <View style={styles.stepper}>
          <IconButton
            {...STEP_BUTTON}
            icon="remove"
            label={translate('sound.replayGain.decreasePreamp')}
            isDisabled={isOff || preampDb <= -MAX_REPLAY_GAIN_PREAMP_DB}
            onPress={() => changePreamp(-PREAMP_STEP_DB)}
          />
          <Text
            aria-live="polite"
            variant="mono"
            color={isOff ? 'textTertiary' : 'text'}
            align="center"
            style={styles.value}
          >
            {formatParameter('gainDb', preampDb, translator)}
          </Text>
          <IconButton
            {...STEP_BUTTON}
            icon="add"
            label={translate('sound.replayGain.increasePreamp')}
            isDisabled={isOff || preampDb >= MAX_REPLAY_GAIN_PREAMP_DB}
            onPress={() => changePreamp(PREAMP_STEP_DB)}
          />
        </View>
      }
    />
  );
}

export function ReplayGainRows() {
  const { settings } = useServices();
  const { translate } = useTranslation();
  const mode = useSetting('replayGainMode');
  const label = translate('sound.replayGain.title');

  return (
    <>
      <SettingsRow
        label={label}
        description={translate(`sound.replayGain.description.${mode}`)}
        accessory={
          <SegmentedControl
            isCompact
            label={label}
            options={MODES.map((value) => ({
              value,
              label: translate(`sound.replayGain.modes.${value}`),
            }))}
            value={mode}
            onChange={(replayGainMode) => void settings.updateSettings({ replayGainMode })}
          />
        }
      />
      <PreampRow />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  value: { minWidth: 70, paddingHorizontal: spacing.xs },
});
