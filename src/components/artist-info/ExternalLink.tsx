import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { sizes, spacing, type ColorName } from '@/theme';

interface ExternalLinkProps {
  label: string;
  url: string;
  color: ColorName;
  logo?: ReactNode;
}

export function ExternalLink({ label, url, color, logo }: ExternalLinkProps) {
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" aria-label={label} onPress={() => openUrl(url)} style={styles.link}>
      {logo}
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
      <Icon name="open-outline" size={13} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
