import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Text } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { clampToRange } from '@/lib/range';
import type { EqualizerBand } from '@/ports/audio-engine';
import { snapParameter, type ParameterRanges } from '@/services/equalizer/equalizer-limits';
import { formatParameter } from '@/services/equalizer/format-equalizer';
import { colors, radii, sizes } from '@/theme';
import {
  convertFrequencyToX,
  convertGainToY,
  convertXToFrequency,
  convertYToGain,
  type GraphGeometry,
} from './graph-geometry';
import { useDragGesture } from './useDragGesture';

interface BandHandleProps {
  band: EqualizerBand;
  bandNumber: number;
  geometry: GraphGeometry;
  ranges: ParameterRanges;
  isSelected: boolean;
  onSelect: () => void;
  onTouchChange: (isTouched: boolean) => void;
  onChange: (changes: Partial<EqualizerBand>) => void;
}

/** A screen reader selects the band here, and adjusts it with the sliders of `BandEditor`. */
export function BandHandle({
  band,
  bandNumber,
  geometry,
  ranges,
  isSelected,
  onSelect,
  onTouchChange,
  onChange,
}: BandHandleProps) {
  const translator = useTranslation();
  const position = {
    x: convertFrequencyToX(band.freqHz, geometry),
    y: convertGainToY(band.gainDb, geometry),
  };
  const dragGesture = useDragGesture({
    position,
    testID: `band-handle-${bandNumber}`,
    onTouchChange(isTouched) {
      if (isTouched) onSelect();
      onTouchChange(isTouched);
    },
    onMove({ x, y }) {
      const visibleY = clampToRange(y, { min: 0, max: geometry.height });
      onChange({
        freqHz: snapParameter('freqHz', convertXToFrequency(x, geometry), ranges.freqHz),
        gainDb: snapParameter('gainDb', convertYToGain(visibleY, geometry), ranges.gainDb),
      });
    },
  });
  const label = [
    translator.translate('equalizer.band', { number: bandNumber }),
    formatParameter('freqHz', band.freqHz, translator),
    formatParameter('gainDb', band.gainDb, translator),
  ].join(', ');
  // An imported band can lie outside the frequency axis.
  const visibleX = clampToRange(position.x, { min: 0, max: geometry.width });

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        aria-selected={isSelected}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onSelect}
        style={[
          styles.touchTarget,
          isSelected && styles.raised,
          { left: visibleX, top: position.y },
        ]}
      >
        <View style={[styles.handle, isSelected && styles.selectedHandle]}>
          <Text
            variant="monoSmall"
            color={isSelected ? 'background' : 'text'}
            maxFontSizeMultiplier={1}
          >
            {bandNumber}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { zIndex: 1 },
  handle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 1.5,
    borderColor: colors.white,
    backgroundColor: colors.surface,
  },
  selectedHandle: { width: 30, height: 30, backgroundColor: colors.cyan },
});
