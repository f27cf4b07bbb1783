import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName | undefined;
  description?: string | undefined;
  isDestructive?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
}

function getLabelColor({ isDisabled, isDestructive, isSelected }: Action): ColorName {
  if (isDisabled) return 'textTertiary';
  if (isDestructive) return 'error';
  return isSelected ? 'violetText' : 'text';
}

/** Rows that extend over the side padding of the sheet around them. */
export function ActionList({ actions }: { actions: readonly Action[] }) {
  return (
    <View style={styles.list}>
      {actions.map((action, index) => (
        <Touchable
          key={index}
          feedback="highlight"
          aria-selected={action.isSelected}
          disabled={action.isDisabled}
          onPress={() => action.onPress()}
          style={styles.row}
        >
          {action.icon && <Icon name={action.icon} size={22} color={getLabelColor(action)} />}
          <View style={styles.text}>
            <Text variant="label" color={getLabelColor(action)}>
              {action.label}
            </Text>
            {action.description && (
              <Text variant="caption" color="textSecondary">
                {action.description}
              </Text>
            )}
          </View>
          {action.isSelected && <Icon name="checkmark" color="violetText" />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.page },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 52,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
