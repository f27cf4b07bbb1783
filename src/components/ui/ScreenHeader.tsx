import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  onClose: () => void;
  closeIcon?: 'chevron-down' | 'chevron-back';
  accessory?: ReactNode;
}

export function ScreenHeader({
  title,
  onClose,
  closeIcon = 'chevron-down',
  accessory,
}: ScreenHeaderProps) {
  const { translate } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={closeIcon}
        label={translate(closeIcon === 'chevron-back' ? 'common.back' : 'common.close')}
        onPress={onClose}
      />
      <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
