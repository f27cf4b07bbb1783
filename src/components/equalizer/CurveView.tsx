import { StyleSheet, View } from 'react-native';
import { Badge, Card, Text } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import type { EqualizerBand } from '@/ports/audio-engine';
import { MAX_GAIN_DB } from '@/services/equalizer/equalizer-limits';
import { formatParameter } from '@/services/equalizer/format-equalizer';
import { spacing } from '@/theme';
import { ResponseGraph } from './ResponseGraph';
import type { ResponsePoint } from './useFrequencyResponse';

const GRAPH_HEIGHT = 240;

interface CurveViewProps {
  name: string;
  bands: EqualizerBand[];
  points: ResponsePoint[] | null;
  isAudible: boolean;
}

export function CurveView({ name, bands, points, isAudible }: CurveViewProps) {
  const translator = useTranslation();
  const { translate } = translator;
  const frequenciesHz = bands.map((band) => band.freqHz);
  const gainsDb = bands.map((band) => band.gainDb);
  const formatFrequency = (freqHz: number) => formatParameter('freqHz', freqHz, translator);
  const formatGain = (gainDb: number) => formatParameter('gainDb', gainDb, translator);
  const figures = [
    [
      'equalizer.curveFrequencyRange',
      `${formatFrequency(Math.min(...frequenciesHz))} – ${formatFrequency(Math.max(...frequenciesHz))}`,
    ],
    ['equalizer.curveLowestGain', formatGain(Math.min(...gainsDb))],
    ['equalizer.curveHighestGain', formatGain(Math.max(...gainsDb))],
  ] as const;

  return (
    <>
      <ResponseGraph
        points={points}
        height={GRAPH_HEIGHT}
        axisLimitDb={MAX_GAIN_DB}
        isAudible={isAudible}
      />
      <Card style={styles.card}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {name}
          </Text>
          <Badge tone="violet" label={translate('equalizer.pointCount', { count: bands.length })} />
        </View>
        <Text variant="caption" color="textSecondary">
          {translate('equalizer.curveDescription')}
        </Text>
        <View style={styles.figures}>
          {figures.map(([labelKey, valueText]) => (
            <View key={labelKey} accessible style={styles.figure}>
              <Text variant="overline" color="textTertiary">
                {translate(labelKey)}
              </Text>
              <Text variant="mono">{valueText}</Text>
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.md,
  },
  figure: { gap: spacing.xs },
});
