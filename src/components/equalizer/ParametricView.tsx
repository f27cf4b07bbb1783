import { useState } from 'react';
import { useServices } from '@/hooks/useServices';
import type { EqualizerBand } from '@/ports/audio-engine';
import type { ParameterRanges } from '@/services/equalizer/equalizer-limits';
import { BandEditor } from './BandEditor';
import { BandHandle } from './BandHandle';
import { computeAxisLimitDb } from './graph-geometry';
import { ResponseGraph } from './ResponseGraph';
import type { ResponsePoint } from './useFrequencyResponse';

const GRAPH_HEIGHT = 196;

interface ParametricViewProps {
  bands: EqualizerBand[];
  ranges: ParameterRanges;
  points: ResponsePoint[] | null;
  isAudible: boolean;
}

export function ParametricView({ bands, ranges, points, isAudible }: ParametricViewProps) {
  const { equalizer } = useServices();
  const [requestedBandIndex, setRequestedBandIndex] = useState(0);
  // The axis holds still during a drag, or the handle would move away from the finger.
  const [dragAxisLimitDb, setDragAxisLimitDb] = useState<number | null>(null);
  const axisLimitDb =
    dragAxisLimitDb ??
    computeAxisLimitDb([...bands, ...(points ?? [])].map(({ gainDb }) => gainDb));
  const selectedBandIndex = Math.min(requestedBandIndex, bands.length - 1);
  const selectedBand = bands[selectedBandIndex];

  return (
    <>
      <ResponseGraph
        points={points}
        height={GRAPH_HEIGHT}
        axisLimitDb={axisLimitDb}
        isAudible={isAudible}
        renderOverlay={(geometry) =>
          bands.map((band, bandIndex) => (
            <BandHandle
              key={bandIndex}
              band={band}
              bandNumber={bandIndex + 1}
              geometry={geometry}
              ranges={ranges}
              isSelected={bandIndex === selectedBandIndex}
              onSelect={() => setRequestedBandIndex(bandIndex)}
              onTouchChange={(isTouched) => setDragAxisLimitDb(isTouched ? axisLimitDb : null)}
              onChange={(changes) => equalizer.updateBand(bandIndex, changes)}
            />
          ))
        }
      />
      {selectedBand && (
        <BandEditor
          band={selectedBand}
          bandIndex={selectedBandIndex}
          bandCount={bands.length}
          ranges={ranges}
          onSelectBand={setRequestedBandIndex}
        />
      )}
    </>
  );
}
