import { StyleSheet, View } from 'react-native';
import { Icon, IconCircle, Text, Touchable, type IconName } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, radii, spacing } from '@/theme';

interface StorageModeCardProps {
  icon: IconName;
  title: string;
  description: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function StorageModeCard({
  icon,
  title,
  description,
  isSelected,
  isDisabled = false,
  onPress,
}: StorageModeCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      hasHaptics
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {!isLargeText && (
        <IconCircle icon={icon} color={isDisabled ? 'textTertiary' : 'violetText'} />
      )}
      <View style={styles.text}>
        <Text
          variant={isLargeText ? 'label' : 'heading'}
          color={isDisabled ? 'textTertiary' : 'text'}
        >
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      {isSelected && <Icon name="checkmark-circle" size={24} color="violetText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.violetText, backgroundColor: colors.violetFill },
  text: { flex: 1, gap: 2 },
});
