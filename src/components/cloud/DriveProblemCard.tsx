import { StyleSheet, View } from 'react-native';
import { Button, Card, Icon, REDUCED_MAX_FONT_SCALE, Text } from '@/components/ui';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radii, spacing } from '@/theme';
import type { DriveProblem } from './useDriveProblem';

/** It does not scroll with the list below it, so its text grows less. */
export function DriveProblemCard({ title, message, action }: DriveProblem) {
  const isLargeText = useIsLargeText();
  const hasRoomForMessage = !useIsCompactHeight() || !isLargeText;
  return (
    <Card style={styles.card}>
      <Icon name="cloud-offline-outline" color="warning" />
      <View style={styles.text}>
        <Text
          variant="captionStrong"
          aria-live="polite"
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {hasRoomForMessage && (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          >
            {message}
          </Text>
        )}
        <Button variant="plain" size="small" style={styles.action} {...action} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: 0,
    borderRadius: radii.tile,
  },
  text: { flex: 1, gap: 2 },
  // The negative margins align the button's label with the text above it.
  action: { alignSelf: 'flex-start', marginLeft: -spacing.lg, marginTop: -spacing.xs },
});
