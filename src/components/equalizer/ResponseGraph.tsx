import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { Card, Text } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { formatShortFrequency, formatSignedNumber } from '@/services/equalizer/format-equalizer';
import { colors, radii, spacing } from '@/theme';
import { convertFrequencyToX, convertGainToY, type GraphGeometry } from './graph-geometry';
import type { ResponsePoint } from './useFrequencyResponse';

const GRID_FREQUENCIES_HZ = [100, 1000, 10_000];
const LABEL_MARGIN = 5;

interface ResponseGraphProps {
  /** `null` if the response could not be computed. */
  points: ResponsePoint[] | null;
  height: number;
  axisLimitDb: number;
  /** A curve that is not heard is grey. */
  isAudible: boolean;
  renderOverlay?: (geometry: GraphGeometry) => ReactNode;
}

function createLinePath(points: ResponsePoint[], geometry: GraphGeometry): string {
  const coordinates = points.map(
    ({ freqHz, gainDb }) =>
      `${convertFrequencyToX(freqHz, geometry).toFixed(1)} ${convertGainToY(gainDb, geometry).toFixed(1)}`,
  );
  return `M${coordinates.join('L')}`;
}

function AxisLabel({
  text,
  position,
}: {
  text: string;
  position: { left: number; top?: number; bottom?: number };
}) {
  return (
    <Text
      variant="monoSmall"
      color="textTertiary"
      maxFontSizeMultiplier={1.1}
      style={[styles.label, position]}
    >
      {text}
    </Text>
  );
}

export function ResponseGraph({
  points,
  height,
  axisLimitDb,
  isAudible,
  renderOverlay,
}: ResponseGraphProps) {
  const translator = useTranslation();
  const gradientId = useId();
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth - 2 * spacing.page);
  const geometry = { width, height, axisLimitDb };
  const linePath = points?.length ? createLinePath(points, geometry) : null;
  const paint = isAudible ? `url(#${gradientId})` : colors.textTertiary;
  const formatLimit = (gainDb: number) => `${formatSignedNumber(gainDb, 0, translator)} dB`;

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={translator.translate(
          points === null ? 'equalizer.graphFailed' : 'equalizer.graph',
        )}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.plot, { height }]}
      >
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={0}
              y1={0}
              x2={width}
              y2={0}
            >
              <Stop offset="0" stopColor={colors.violet} />
              <Stop offset="0.3" stopColor={colors.violetText} />
              <Stop offset="1" stopColor={colors.cyan} />
            </LinearGradient>
          </Defs>
          {GRID_FREQUENCIES_HZ.map((freqHz) => {
            const x = convertFrequencyToX(freqHz, geometry);
            return <Line key={freqHz} x1={x} x2={x} y1={0} y2={height} stroke={colors.border} />;
          })}
          {[-axisLimitDb, axisLimitDb].map((gainDb) => {
            const y = convertGainToY(gainDb, geometry);
            return (
              <Line
                key={gainDb}
                x1={0}
                x2={width}
                y1={y}
                y2={y}
                stroke={colors.border}
                strokeDasharray="2 4"
              />
            );
          })}
          <Line x1={0} x2={width} y1={height / 2} y2={height / 2} stroke={colors.track} />
          {linePath !== null && (
            <>
              <Path d={`${linePath}V${height / 2}H0Z`} fill={paint} fillOpacity={0.18} />
              <Path
                testID="response-curve"
                d={linePath}
                fill="none"
                stroke={paint}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
            </>
          )}
        </Svg>
        <AxisLabel
          text={formatLimit(axisLimitDb)}
          position={{ left: spacing.md, top: LABEL_MARGIN }}
        />
        <AxisLabel
          text={formatLimit(-axisLimitDb)}
          position={{ left: spacing.md, bottom: LABEL_MARGIN }}
        />
        {GRID_FREQUENCIES_HZ.map((freqHz) => (
          <AxisLabel
            key={freqHz}
            text={formatShortFrequency(freqHz)}
            position={{ left: convertFrequencyToX(freqHz, geometry) + 3, bottom: LABEL_MARGIN }}
          />
        ))}
        {points === null && (
          <Text variant="caption" color="textSecondary" align="center" style={styles.failure}>
            {translator.translate('equalizer.graphFailed')}
          </Text>
        )}
      </View>
      {renderOverlay?.(geometry)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  plot: { borderRadius: radii.card, overflow: 'hidden' },
  label: { position: 'absolute' },
  failure: { position: 'absolute', top: '25%', left: 0, right: 0 },
});
