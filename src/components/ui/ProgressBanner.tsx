import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { clampToRange } from '@/lib/range';
import { colors, radii, spacing } from '@/theme';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

const convertToPercent = (fraction: number) =>
  Math.floor(clampToRange(fraction, { min: 0, max: 1 }) * 100);

function ProgressBar({ fraction }: { fraction: number }) {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${convertToPercent(fraction)}%` }]} />
    </View>
  );
}

interface ProgressBannerProps {
  label: string;
  /** From 0 to 1, or `null` while the total is unknown. */
  fraction: number | null;
  onCancel?: (() => void) | undefined;
}

export function ProgressBanner({ label, fraction, onCancel }: ProgressBannerProps) {
  const { translate } = useTranslation();
  return (
    <Card style={[styles.banner, onCancel && styles.cancellable]}>
      <View accessible role="progressbar" aria-label={label} style={styles.progress}>
        <View style={styles.line}>
          <Text variant="captionStrong" style={styles.label}>
            {label}
          </Text>
          {fraction === null ? (
            <ActivityIndicator aria-hidden size="small" color={colors.cyan} />
          ) : (
            <Text variant="mono" color="textTertiary">
              {translate('ui.percent', { count: convertToPercent(fraction) })}
            </Text>
          )}
        </View>
        <ProgressBar fraction={fraction ?? 0} />
      </View>
      {onCancel && (
        <IconButton
          icon="close"
          variant="plain"
          color="textSecondary"
          label={translate('common.cancel')}
          onPress={onCancel}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 0,
    borderRadius: radii.tile,
  },
  cancellable: { paddingRight: spacing.xs },
  progress: { flex: 1, gap: spacing.sm, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 20 },
  label: { flex: 1 },
  track: { height: 3, borderRadius: radii.capsule, backgroundColor: colors.track },
  fill: { height: 3, borderRadius: radii.capsule, backgroundColor: colors.cyan },
});
