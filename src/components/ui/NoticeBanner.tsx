import { StyleSheet } from 'react-native';
import { radii, spacing, type ColorName } from '@/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeBannerProps {
  message: string;
  icon?: IconName;
  color?: ColorName;
  action?: { label: string; onPress: () => void } | undefined;
}

export function NoticeBanner({
  message,
  icon = 'warning-outline',
  color = 'warning',
  action,
}: NoticeBannerProps) {
  return (
    <Card style={[styles.banner, action && styles.withAction]}>
      <Icon name={icon} color={color} />
      <Text variant="caption" aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" size="small" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    borderRadius: radii.tile,
  },
  withAction: { paddingRight: 0 },
  message: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.md },
});
