import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { sizes, spacing } from '@/theme';
import { Button } from './Button';
import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  message?: string | undefined;
  action?: { label: string; icon?: IconName; onPress: () => void } | undefined;
  /** Shown under the action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      {icon && <IconCircle icon={icon} size={sizes.stateIcon} backgroundColor="violetFill" />}
      {illustration}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
}

export function ErrorState({ onRetry, title, message }: ErrorStateProps) {
  const { translate } = useTranslation();
  return (
    <EmptyState
      illustration={
        <IconCircle
          icon="warning-outline"
          size={sizes.stateIcon}
          color="warning"
          backgroundColor="warningFill"
        />
      }
      title={title ?? translate('ui.loadFailed.title')}
      message={message ?? translate('ui.loadFailed.message')}
      action={{ label: translate('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.page,
    padding: spacing.xl,
  },
  text: { gap: spacing.sm, maxWidth: 320 },
  action: { minWidth: 180 },
});
