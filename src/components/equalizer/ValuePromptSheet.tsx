import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, Button, TextField } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { parseDecimal } from '@/lib/parse-decimal';
import { isInRange, type Range } from '@/lib/range';
import { type EqualizerParameter } from '@/services/equalizer/equalizer-limits';
import { spacing } from '@/theme';

const UNITS: Record<EqualizerParameter, string | null> = {
  preampDb: 'dB',
  gainDb: 'dB',
  freqHz: 'Hz',
  q: null,
};

interface ValuePromptSheetProps {
  title: string;
  parameter: EqualizerParameter;
  value: number;
  range: Range;
  onChange: (value: number) => void;
  onClose: () => void;
}

export function ValuePromptSheet({
  title,
  parameter,
  value,
  range,
  onChange,
  onClose,
}: ValuePromptSheetProps) {
  const { translate, formatNumber } = useTranslation();
  const decimalSeparator = formatNumber(0.5, 1).charAt(1);
  const formatInput = (number: number) => String(number).replace('.', decimalSeparator);
  const [text, setText] = useState(formatInput(value));
  const [hasError, setHasError] = useState(false);
  const rangeTexts = { min: formatInput(range.min), max: formatInput(range.max) };
  const name = translate(`equalizer.parameters.${parameter}`);
  const unit = UNITS[parameter];

  function changeText(nextText: string): void {
    setText(nextText);
    setHasError(false);
  }

  function submitValue(): void {
    const typedValue = parseDecimal(text);
    if (typedValue === null || !isInRange(typedValue, range)) return setHasError(true);
    onChange(typedValue);
    onClose();
  }

  // The iOS decimal keypad has no minus key.
  const signButton = range.min < 0 && (
    <Button
      variant="secondary"
      size="small"
      label="+ / −"
      accessibilityLabel={translate('equalizer.changeSign')}
      onPress={() => changeText(text.startsWith('-') ? text.slice(1) : `-${text.replace('+', '')}`)}
    />
  );
  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={translate('common.cancel')}
        onPress={onClose}
        style={styles.button}
      />
      <Button label={translate('common.done')} onPress={submitValue} style={styles.button} />
    </View>
  );

  return (
    <BottomSheet isVisible title={title} accessory={signButton} footer={footer} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        keyboardType="numeric"
        enterKeyHint="done"
        submitBehavior="submit"
        label={unit === null ? name : `${name} (${unit})`}
        hint={translate('equalizer.valueRange', rangeTexts)}
        error={hasError ? translate('equalizer.valueOutOfRange', rangeTexts) : null}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitValue}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
