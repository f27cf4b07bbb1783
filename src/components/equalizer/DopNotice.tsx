import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { colors, spacing } from '@/theme';

export function DopNotice() {
  const { translate } = useTranslation();
  return (
    <Card accessible role="alert" style={styles.card}>
      <Icon name="information-circle-outline" color="warning" />
      <View style={styles.texts}>
        <Text variant="label" color="warning">
          {translate('equalizer.dopTitle')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {translate('equalizer.dopMessage')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    backgroundColor: colors.warningFill,
  },
  texts: { flex: 1, gap: 2 },
});
