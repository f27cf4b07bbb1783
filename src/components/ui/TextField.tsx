import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, radii, spacing, typography } from '@/theme';
import { MAX_FONT_SCALE, Text } from './Text';

export const baseInputProps = {
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  placeholderTextColor: colors.textTertiary,
  selectionColor: colors.violetText,
} satisfies TextInputProps;

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null | undefined;
  hint?: string | undefined;
}

export function TextField({
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const note = error || hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      <TextInput
        {...baseInputProps}
        aria-label={label}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...props}
      />
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'textTertiary'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    ...typography.input,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.track,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.raisedSurface,
    color: colors.text,
  },
  multiline: { minHeight: 112, maxHeight: 180, textAlignVertical: 'top' },
  focused: { borderColor: colors.violetText },
  invalid: { borderColor: colors.error },
});
