import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CurveView } from '@/components/equalizer/CurveView';
import { DopNotice } from '@/components/equalizer/DopNotice';
import { GraphicView } from '@/components/equalizer/GraphicView';
import { ParameterRow } from '@/components/equalizer/ParameterRow';
import { ParametricView } from '@/components/equalizer/ParametricView';
import { PresetButtons } from '@/components/equalizer/PresetButtons';
import { PresetChips } from '@/components/equalizer/PresetChips';
import { useFrequencyResponse } from '@/components/equalizer/useFrequencyResponse';
import { Card, Screen, ScreenHeader, SegmentedControl, Switch } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { closeScreen } from '@/navigation/routes';
import {
  findActivePreset,
  findDraft,
  hasUnsavedEdits,
} from '@/services/equalizer/equalizer-drafts';
import { getEditableRanges } from '@/services/equalizer/equalizer-limits';
import { spacing } from '@/theme';

const MODES = ['graphic', 'parametric', 'curve'] as const;
/** The rate of the graph while no PCM is playing. */
const DEFAULT_SAMPLE_RATE = 48_000;

export function EqualizerScreen() {
  const { equalizer, playback } = useServices();
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const state = useStore(equalizer.store);
  const format = useStore(playback.store, (playbackState) => playbackState.format);
  const isDop = format?.isDop ?? false;
  const points = useFrequencyResponse(
    format && !isDop ? format.outputSampleRate : DEFAULT_SAMPLE_RATE,
  );

  const { configuration, presetId } = state.activeDraft;
  const preset = findActivePreset(state);
  const isEdited = hasUnsavedEdits(state.activeDraft, state.presets);
  const ranges = getEditableRanges(
    preset ? [configuration, preset.configuration] : [configuration],
  );
  const viewProps = { bands: configuration.bands, points, isAudible: state.isEnabled && !isDop };
  const title = translate('equalizer.title');
  const modeOptions = MODES.filter((mode) => findDraft(state, mode)).map((mode) => ({
    value: mode,
    label: translate(`equalizer.modes.${mode}`),
  }));

  return (
    <Screen>
      <ScreenHeader
        title={title}
        onClose={closeScreen}
        accessory={<Switch label={title} value={state.isEnabled} onChange={equalizer.setEnabled} />}
      />
      <ScrollView
        ref={scrollView}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {isDop && <DopNotice />}
        <SegmentedControl
          label={translate('equalizer.mode')}
          options={modeOptions}
          value={configuration.mode}
          onChange={equalizer.selectMode}
        />
        {configuration.mode === 'graphic' && <GraphicView {...viewProps} />}
        {configuration.mode === 'parametric' && <ParametricView {...viewProps} ranges={ranges} />}
        {configuration.mode === 'curve' && (
          <CurveView {...viewProps} name={preset?.name ?? translate('equalizer.custom')} />
        )}
        <Card style={styles.preamp}>
          <ParameterRow
            parameter="preampDb"
            value={configuration.preampDb}
            range={ranges.preampDb}
            promptTitle={title}
            onChange={equalizer.setPreamp}
          />
        </Card>
        <PresetChips presets={state.presets} activePresetId={presetId} isEdited={isEdited} />
        <PresetButtons
          onImported={() => scrollView.current?.scrollTo({ y: 0 })}
          editedPresetName={preset && !preset.isBuiltIn && isEdited ? preset.name : null}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
  preamp: { paddingVertical: spacing.xs },
});
