import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Card } from './Card';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

interface SettingsSectionProps {
  title?: string;
  footer?: string | undefined;
  children: ReactNode;
}

export function SettingsSection({ title, footer, children }: SettingsSectionProps) {
  return (
    <View style={styles.section}>
      {title && <SectionLabel style={styles.inset}>{title}</SectionLabel>}
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
      {footer && (
        <Text variant="caption" color="textTertiary" style={styles.inset}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  card: { padding: 0, overflow: 'hidden' },
  // Every row has a top divider; this offset lets the card clip the first one.
  rows: { marginTop: -1 },
});
