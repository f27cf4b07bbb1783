import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui';
import type { EqualizerBand } from '@/ports/audio-engine';
import { MAX_GAIN_DB } from '@/services/equalizer/equalizer-limits';
import { spacing } from '@/theme';
import { GainFader } from './GainFader';
import { ResponseGraph } from './ResponseGraph';
import type { ResponsePoint } from './useFrequencyResponse';

const GRAPH_HEIGHT = 148;

interface GraphicViewProps {
  bands: EqualizerBand[];
  points: ResponsePoint[] | null;
  isAudible: boolean;
}

export function GraphicView({ bands, points, isAudible }: GraphicViewProps) {
  return (
    <>
      <ResponseGraph
        points={points}
        height={GRAPH_HEIGHT}
        axisLimitDb={MAX_GAIN_DB}
        isAudible={isAudible}
      />
      <Card style={styles.faders}>
        {bands.map((band, bandIndex) => (
          <GainFader key={band.freqHz} band={band} bandIndex={bandIndex} isAudible={isAudible} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  faders: { flexDirection: 'row', paddingTop: 0, paddingHorizontal: spacing.sm },
});
