import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GradientFill, Icon, Text, Touchable } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { colors, radii, sizes, spacing } from '@/theme';

const BACKGROUND_COLORS = ['#261352', '#0A1A28'] as const;

export function MixCard() {
  const { mix, toasts } = useServices();
  const { translate } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);

  async function playMix(): Promise<void> {
    setIsBusy(true);
    try {
      const count = (await mix.playMix('')).trackIds.length;
      const key = count === 0 ? 'handsFree.voice.libraryEmpty' : 'handsFree.mix.started';
      toasts.showToast({ message: translate(key, { count }) });
    } catch {
      toasts.showToast({ message: translate('handsFree.failed'), tone: 'error' });
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <Touchable
      style={styles.card}
      onPress={playMix}
      disabled={isBusy}
      aria-busy={isBusy}
      hasHaptics
    >
      <GradientFill colors={BACKGROUND_COLORS} />
      <View style={styles.iconCircle} aria-hidden>
        <GradientFill />
        {isBusy ? (
          <ActivityIndicator color={colors.white} />
        ) : (
          <Icon name="sparkles" size={22} color="white" />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="heading">{translate('handsFree.mix.cardTitle')}</Text>
        <Text variant="caption" color="textSecondary">
          {translate(isBusy ? 'handsFree.mix.cardBusy' : 'handsFree.mix.cardSubtitle')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.violetFill,
    borderRadius: radii.card,
  },
  iconCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.capsule,
  },
  texts: { flex: 1 },
});
