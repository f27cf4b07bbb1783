import { StyleSheet, View } from 'react-native';
import { IconCircle, Text, type IconName } from '@/components/ui';
import type { AudioRouteKind } from '@/ports/audio-route';
import type { SignalStage } from '@/services/sound/signal-path';
import { colors, sizes, spacing, type ColorName } from '@/theme';

const STAGE_ICONS: Record<Exclude<SignalStage['type'], 'output'>, IconName> = {
  file: 'document-outline',
  dsd: 'git-compare-outline',
  channelMix: 'git-merge-outline',
  resampling: 'pulse-outline',
  replayGain: 'speedometer-outline',
  equalizer: 'options-outline',
};

const ROUTE_ICONS: Record<AudioRouteKind, IconName> = {
  speaker: 'phone-portrait-outline',
  headphones: 'headset-outline',
  bluetooth: 'bluetooth-outline',
  usb: 'headset-outline',
  car: 'car-outline',
  other: 'volume-medium-outline',
};

const EFFECT_COLORS: Record<SignalStage['effect'], ColorName> = {
  carries: 'cyan',
  inactive: 'textTertiary',
  processes: 'violetText',
  converts: 'violetText',
};

interface SignalStageRowProps {
  stage: SignalStage;
  routeKind?: AudioRouteKind | undefined;
  isLast: boolean;
}

export function SignalStageRow({ stage, routeKind = 'other', isLast }: SignalStageRowProps) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.rail}>
        <IconCircle
          icon={stage.type === 'output' ? ROUTE_ICONS[routeKind] : STAGE_ICONS[stage.type]}
          color={EFFECT_COLORS[stage.effect]}
          backgroundColor="fill"
          size={sizes.touchTarget}
        />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.text}>
        <Text variant="label" color={stage.effect === 'inactive' ? 'textSecondary' : 'text'}>
          {stage.title}
        </Text>
        <Text variant="mono" color={stage.effect === 'inactive' ? 'textTertiary' : 'textSecondary'}>
          {stage.detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  rail: { alignItems: 'center' },
  connector: { flexGrow: 1, width: 2, minHeight: spacing.page, backgroundColor: colors.track },
  text: { flex: 1, gap: 2, paddingTop: 2, paddingBottom: spacing.md },
});
