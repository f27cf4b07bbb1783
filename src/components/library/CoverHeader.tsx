import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui';
import { radii, shadows, sizes, spacing } from '@/theme';

const COVER_HEIGHT_FRACTION = 0.25;

/** A quarter of the window's height, narrow enough to fit between the top bar's buttons. */
export function useCoverSize(): number {
  const { width, height } = useWindowDimensions();
  const maxWidth = width - 2 * (spacing.page + sizes.touchTarget + spacing.md);
  return 2 * Math.round(Math.min(height * COVER_HEIGHT_FRACTION, maxWidth) / 2);
}

interface CoverHeaderProps {
  cover: ReactNode;
  title: string;
  /** Shown under the title. */
  children: ReactNode;
}

/** The top of an album or playlist page. */
export function CoverHeader({ cover, title, children }: CoverHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xl }]}>
      <View style={styles.cover}>{cover}</View>
      <Text role="heading" variant="title" align="center" numberOfLines={3}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingHorizontal: spacing.page },
  cover: { marginBottom: spacing.lg, borderRadius: radii.cover, boxShadow: shadows.cover },
});
