import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Text } from '@/components/ui';
import { colors, spacing } from '@/theme';

export const HEADER_ARTWORK_SIZE = 56;

interface ActionSheetHeaderProps {
  artwork: ReactNode;
  title: string;
  subtitle: string;
  badge?: string | null;
  isHighResolution?: boolean;
}

/** Identifies the track, album, artist or playlist that a sheet acts on. */
export function ActionSheetHeader({
  artwork,
  title,
  subtitle,
  badge = null,
  isHighResolution = false,
}: ActionSheetHeaderProps) {
  return (
    <View style={styles.header}>
      {artwork}
      <View style={styles.text}>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
        {badge !== null && (
          <View style={styles.badge}>
            <Badge label={badge} size="small" tone={isHighResolution ? 'cyan' : 'neutral'} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.page,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1 },
  badge: { flexDirection: 'row', marginTop: spacing.xs },
});
