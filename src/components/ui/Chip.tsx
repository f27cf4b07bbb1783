import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, isSelected = false, icon, ...props }: ChipProps) {
  return (
    <Touchable aria-selected={isSelected} hasHaptics style={styles.touchTarget} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} />}
        <Text variant="captionStrong" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    maxWidth: 220,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.violetText, backgroundColor: colors.violetFill },
  label: { flexShrink: 1 },
});
