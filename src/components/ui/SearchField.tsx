import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { colors, radii, sizes, spacing, typography } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { REDUCED_MAX_FONT_SCALE } from './Text';
import { baseInputProps } from './TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps) {
  const { translate } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, value === '' && styles.empty, isFocused && styles.focused]}>
      <Icon name="search" size={18} color="textTertiary" />
      <TextInput
        {...baseInputProps}
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          color="textTertiary"
          variant="plain"
          label={translate('ui.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  empty: { paddingRight: spacing.lg },
  focused: { borderColor: colors.violetText },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
  },
});
