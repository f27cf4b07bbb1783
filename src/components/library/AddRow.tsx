import { StyleSheet } from 'react-native';
import { IconCircle, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/theme';

/** The first row of a list, which adds to it. */
export function AddRow({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      <IconCircle icon="add" size={sizes.thumbnail} backgroundColor="violetFill" />
      <Text variant="label" color="violetText" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.page,
  },
  label: { flex: 1 },
});
