import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider, Text, Touchable } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { convertFromLogFraction, convertToLogFraction } from '@/lib/logarithmic-scale';
import type { Range } from '@/lib/range';
import { snapParameter, type EqualizerParameter } from '@/services/equalizer/equalizer-limits';
import { formatParameter } from '@/services/equalizer/format-equalizer';
import { colors, radii, sizes, spacing } from '@/theme';
import { ValuePromptSheet } from './ValuePromptSheet';

/** Covers the single precision of a native slider. */
const ECHO_TOLERANCE = 1e-6;

interface ParameterRowProps {
  parameter: EqualizerParameter;
  value: number;
  range: Range;
  /** The title of the sheet for a typed value. */
  promptTitle: string;
  onChange: (value: number) => void;
}

export function ParameterRow({
  parameter,
  value,
  range,
  promptTitle,
  onChange,
}: ParameterRowProps) {
  const translator = useTranslation();
  const isStacked = useIsLargeText();
  const [isTyping, setIsTyping] = useState(false);
  const name = translator.translate(`equalizer.parameters.${parameter}`);
  const valueText = formatParameter(parameter, value, translator);
  const isLogarithmic = parameter === 'freqHz' || parameter === 'q';
  const span = range.max - range.min;
  const fraction = isLogarithmic ? convertToLogFraction(value, range) : (value - range.min) / span;

  function handleSliderChange(nextFraction: number): void {
    // A slider can echo the value that it was given, which must not round a typed or imported one.
    if (Math.abs(nextFraction - fraction) < ECHO_TOLERANCE) return;
    const nextValue = isLogarithmic
      ? convertFromLogFraction(nextFraction, range)
      : range.min + nextFraction * span;
    onChange(snapParameter(parameter, nextValue, range));
  }

  const slider = (
    <Slider
      label={name}
      value={fraction}
      valueText={valueText}
      minimumValue={0}
      maximumValue={1}
      onChange={handleSliderChange}
      style={!isStacked && styles.expanded}
    />
  );

  return (
    <View>
      <View style={[styles.row, isStacked && styles.stackedRow]}>
        <Text aria-hidden variant="caption" color="textSecondary" style={styles.name}>
          {name}
        </Text>
        {!isStacked && slider}
        <Touchable
          aria-label={translator.translate('equalizer.typeValue', { name, value: valueText })}
          onPress={() => setIsTyping(true)}
          style={styles.valueButton}
        >
          <View style={styles.value}>
            <Text variant="mono">{valueText}</Text>
          </View>
        </Touchable>
      </View>
      {isStacked && slider}
      {isTyping && (
        <ValuePromptSheet
          title={promptTitle}
          parameter={parameter}
          value={value}
          range={range}
          onChange={onChange}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  expanded: { flex: 1 },
  name: { minWidth: 68 },
  valueButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  value: {
    minWidth: 74,
    alignItems: 'flex-end',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.raisedSurface,
  },
});
