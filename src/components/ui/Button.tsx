import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, sizes, spacing, type ColorName } from '@/theme';
import { GradientFill } from './gradients';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { backgroundColor: colors.violet, textColor: 'white' },
  secondary: { backgroundColor: colors.fill, textColor: 'text' },
  destructive: { backgroundColor: colors.destructive, textColor: 'white' },
  plain: { backgroundColor: 'transparent', textColor: 'violetText' },
} satisfies Record<string, { backgroundColor: string; textColor: ColorName }>;

const minHeights = { small: 36, medium: 48, large: 56 };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: keyof typeof minHeights;
  icon?: IconName | undefined;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { backgroundColor, textColor } = variants[isDisabled ? 'secondary' : variant];
  const color = isDisabled ? 'textTertiary' : textColor;
  const hasGradient = variant === 'primary' && !isDisabled;
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hasHaptics
      onPress={onPress}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.body, { minHeight: minHeights[size] }, hasGradient && styles.shadow]}>
        <View style={[styles.background, { backgroundColor }]}>
          {hasGradient && <GradientFill />}
        </View>
        {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
        {icon && !isBusy && <Icon name={icon} size={isSmall ? 16 : 18} color={color} />}
        <Text
          variant={isSmall ? 'captionStrong' : 'label'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.capsule,
  },
  background: { ...StyleSheet.absoluteFill, borderRadius: radii.capsule, overflow: 'hidden' },
  shadow: { boxShadow: shadows.accent },
  label: { flexShrink: 1 },
});
