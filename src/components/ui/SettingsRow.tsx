import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, spacing, type ColorName } from '@/theme';
import { Icon } from './Icon';
import { SwitchTrack } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowLabelProps {
  label: string;
  description?: string | undefined;
}

function RowDescription({ text }: { text: string | undefined }) {
  return text ? (
    <Text variant="caption" color="textTertiary" style={styles.description}>
      {text}
    </Text>
  ) : null;
}

interface SettingsRowProps extends RowLabelProps {
  value?: string | undefined;
  onPress?: (() => void) | undefined;
  /** A control after the label. It wraps to its own line when both do not fit. */
  accessory?: ReactNode;
  /** Full-width content under the label. */
  children?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  hasChevron?: boolean;
}

export function SettingsRow({
  label,
  description,
  value,
  onPress,
  accessory,
  children,
  isDestructive = false,
  isDisabled = false,
  hasChevron = onPress !== undefined,
}: SettingsRowProps) {
  const isLargeText = useIsLargeText();
  const enabledColor: ColorName = isDestructive ? 'error' : 'text';
  const content = (
    <>
      <View style={[styles.line, accessory !== undefined && styles.wrapping]}>
        <Text
          variant="label"
          color={isDisabled ? 'textTertiary' : enabledColor}
          style={styles.label}
        >
          {label}
        </Text>
        {value && !isLargeText ? (
          <Text variant="caption" color="textSecondary" align="right" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {accessory}
        {hasChevron && <Icon name="chevron-forward" size={16} color="textTertiary" />}
      </View>
      {value && isLargeText ? (
        <Text variant="caption" color="textSecondary" style={styles.description}>
          {value}
        </Text>
      ) : null}
      {children}
      <RowDescription text={description} />
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable feedback="highlight" disabled={isDisabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface SettingsSwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SettingsSwitchRow({ label, description, value, onChange }: SettingsSwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      feedback="highlight"
      hasHaptics
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.line}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <SwitchTrack value={value} />
      </View>
      <RowDescription text={description} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  label: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  value: { flexShrink: 0, maxWidth: '50%' },
  description: { marginTop: -spacing.xs, paddingBottom: spacing.md },
});
