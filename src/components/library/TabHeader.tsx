import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { spacing } from '@/theme';

interface TabHeaderProps {
  title: string;
  subtitle?: string | undefined;
  /** Icon buttons. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.page,
  },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
