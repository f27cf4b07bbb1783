import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, type ColorName } from '@/theme';
import { GradientFill } from './gradients';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain' | 'primary';
  /** The diameter. */
  size?: number;
  iconSize?: number;
  color?: ColorName;
  isDisabled?: boolean;
  isSelected?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  size = sizes.touchTarget,
  iconSize = Math.round(size / 2),
  color = 'text',
  isDisabled = false,
  isSelected,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      hasHaptics
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      onPress={onPress}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      {variant === 'primary' && (
        <View style={styles.gradient}>
          <GradientFill />
        </View>
      )}
      <View style={isDisabled && styles.disabled}>
        <Icon name={icon} size={iconSize} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
  filled: { backgroundColor: colors.fill },
  plain: { backgroundColor: 'transparent' },
  primary: { boxShadow: shadows.accent },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radii.capsule, overflow: 'hidden' },
  disabled: { opacity: 0.35 },
});
