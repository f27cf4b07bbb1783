import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, type IconName } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import type { SkippedFile, SkipReason } from '@/services/import/import.types';
import { colors, spacing, type ColorName } from '@/theme';

const MAX_NAMES_PER_REASON = 50;

/** In display order: the reasons that need the user's attention come first. */
const REASONS: { reason: SkipReason; icon: IconName; color: ColorName }[] = [
  { reason: 'copyFailed', icon: 'alert-circle-outline', color: 'error' },
  { reason: 'unsupportedFormat', icon: 'ban-outline', color: 'warning' },
  { reason: 'tooDeep', icon: 'folder-outline', color: 'warning' },
  { reason: 'notAudio', icon: 'document-outline', color: 'warning' },
  { reason: 'alreadyPresent', icon: 'copy-outline', color: 'textSecondary' },
];

export function SkippedFileList({ files }: { files: SkippedFile[] }) {
  const { translate, formatNumber } = useTranslation();
  const groups = REASONS.map((group) => ({
    ...group,
    names: files.filter(({ reason }) => reason === group.reason).map(({ name }) => name),
  })).filter(({ names }) => names.length > 0);

  return (
    <Card style={styles.card}>
      {groups.map(({ reason, icon, color, names }, groupIndex) => (
        <View key={reason} style={[styles.group, groupIndex > 0 && styles.divided]}>
          <Icon name={icon} color={color} />
          <View style={styles.text}>
            <Text role="heading" variant="label">
              {translate(`importing.reasons.${reason}`)}
            </Text>
            {names.slice(0, MAX_NAMES_PER_REASON).map((name, index) => (
              <Text
                key={index}
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                ellipsizeMode="middle"
              >
                {name}
              </Text>
            ))}
            {names.length > MAX_NAMES_PER_REASON && (
              <Text variant="caption" color="textTertiary">
                {translate('importing.moreFiles', { count: names.length - MAX_NAMES_PER_REASON })}
              </Text>
            )}
          </View>
          <Text variant="mono" color="textTertiary" style={styles.count}>
            {formatNumber(names.length)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  group: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  text: { flex: 1, gap: 2 },
  count: { paddingTop: 2 },
});
