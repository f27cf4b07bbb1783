import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, IconCircle, Text, type IconName } from '@/components/ui';
import type { StorageKind } from '@/database/library.types';
import { colors, spacing } from '@/theme';

const STORAGE_ICONS = { local: 'phone-portrait-outline', cloud: 'cloud-outline' } as const;

const TONES = {
  running: { icon: 'arrow-forward', color: 'cyan' },
  paused: { icon: 'pause-circle', color: 'warning' },
  finished: { icon: 'checkmark-circle', color: 'success' },
  incomplete: { icon: 'alert-circle', color: 'warning' },
} as const satisfies Record<string, { icon: IconName; color: string }>;

interface SwitchCardLayoutProps {
  target: StorageKind;
  tone: keyof typeof TONES;
  title: string;
  message?: string | undefined;
  children?: ReactNode;
}

/** Draws the two storages with the state of the switch between them, then the text. */
export function SwitchCardLayout({
  target,
  tone,
  title,
  message,
  children,
}: SwitchCardLayoutProps) {
  const { icon, color } = TONES[tone];
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.diagram}>
        <IconCircle
          icon={STORAGE_ICONS[target === 'local' ? 'cloud' : 'local']}
          color="textSecondary"
          size={52}
        />
        <View style={styles.line} />
        <Icon name={icon} color={color} size={24} />
        <View style={styles.line} />
        <IconCircle icon={STORAGE_ICONS[target]} backgroundColor="violetFill" size={52} />
      </View>
      <View style={styles.text}>
        <Text role="heading" aria-live="polite" variant="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text variant="caption" color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.page },
  diagram: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  line: { width: spacing.page, height: 2, borderRadius: 1, backgroundColor: colors.track },
  text: { gap: spacing.xs, paddingBottom: spacing.xs },
});
