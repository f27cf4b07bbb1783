import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '@/theme';
import { Icon } from './Icon';
import { REDUCED_MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const tones = {
  cyan: { color: 'cyan', backgroundColor: colors.cyanFill },
  violet: { color: 'violetText', backgroundColor: colors.violetFill },
  neutral: { color: 'textSecondary', backgroundColor: colors.fill },
  warning: { color: 'warning', backgroundColor: colors.warningFill },
} satisfies Record<string, { color: ColorName; backgroundColor: string }>;

interface BadgeProps {
  label: string;
  tone?: keyof typeof tones;
  size?: 'small' | 'medium';
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Badge({
  label,
  tone = 'cyan',
  size = 'medium',
  onPress,
  accessibilityLabel = label,
}: BadgeProps) {
  const { color, backgroundColor } = tones[tone];
  const badge = (
    <View style={[styles.badge, styles[size], { backgroundColor }]}>
      <Text
        variant="monoSmall"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
      >
        {label}
      </Text>
      {onPress && <Icon name="chevron-forward" size={12} color={color} />}
    </View>
  );
  if (!onPress) return badge;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.touchTarget}>
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, borderRadius: radii.badge },
  small: { paddingHorizontal: 5, paddingVertical: 1 },
  medium: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
