import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import type { EqualizerPreset } from '@/services/equalizer/equalizer.types';
import { spacing } from '@/theme';
import { PresetOptionsSheet } from './PresetOptionsSheet';

/** The part of the previous chip that stays visible beside the active one. */
const SCROLL_MARGIN = 56;

interface PresetChipsProps {
  presets: EqualizerPreset[];
  activePresetId: string | null;
  isEdited: boolean;
}

export function PresetChips({ presets, activePresetId, isEdited }: PresetChipsProps) {
  const { equalizer } = useServices();
  const { translate } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const [offsetsByPresetId, setOffsetsByPresetId] = useState<Record<string, number>>({});
  const [optionsPreset, setOptionsPreset] = useState<EqualizerPreset | null>(null);
  const activeOffset = activePresetId === null ? undefined : offsetsByPresetId[activePresetId];

  useEffect(() => {
    if (activeOffset !== undefined)
      scrollView.current?.scrollTo({ x: Math.max(0, activeOffset - SCROLL_MARGIN) });
  }, [activeOffset]);

  return (
    <>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {presets.map((preset) => {
          const isActive = preset.id === activePresetId;
          const isChipEdited = isActive && isEdited;
          const hasOptions = !preset.isBuiltIn || isChipEdited;
          const showOptions = () => setOptionsPreset(preset);
          return (
            <Chip
              key={preset.id}
              label={
                isChipEdited
                  ? translate('equalizer.editedPreset', { name: preset.name })
                  : preset.name
              }
              isSelected={isActive}
              onPress={
                isActive && hasOptions ? showOptions : () => equalizer.selectPreset(preset.id)
              }
              onLayout={({ nativeEvent }) => {
                const { x } = nativeEvent.layout;
                setOffsetsByPresetId((offsets) => ({ ...offsets, [preset.id]: x }));
              }}
              {...(isActive && hasOptions && { icon: 'ellipsis-horizontal' })}
              {...(hasOptions && {
                onLongPress: showOptions,
                accessibilityActions: [
                  { name: 'options', label: translate('equalizer.presetOptions') },
                ],
                onAccessibilityAction: showOptions,
              })}
            />
          );
        })}
      </ScrollView>
      {optionsPreset && (
        <PresetOptionsSheet
          preset={optionsPreset}
          isEdited={isEdited && optionsPreset.id === activePresetId}
          onClose={() => setOptionsPreset(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.page, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.page },
});
