import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { playHaptic, Text, Touchable } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import type { EqualizerBand } from '@/ports/audio-engine';
import { EDITOR_RANGES, MAX_GAIN_DB, snapParameter } from '@/services/equalizer/equalizer-limits';
import {
  formatParameter,
  formatShortFrequency,
  formatSignedNumber,
} from '@/services/equalizer/format-equalizer';
import { colors, radii, sizes } from '@/theme';
import { useDragGesture } from './useDragGesture';
import { ValuePromptSheet } from './ValuePromptSheet';

const TRACK_HEIGHT = 192;
const POINTS_PER_DB = TRACK_HEIGHT / (2 * MAX_GAIN_DB);
const ACCESSIBILITY_STEP_DB = 1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** Below this window width, ten labels such as "−11.5" need a smaller font. */
const MIN_REGULAR_WINDOW_WIDTH = 375;

interface GainFaderProps {
  band: EqualizerBand;
  bandIndex: number;
  isAudible: boolean;
}

/** A vertical slider. Only its thumb takes a drag, so scrolling the page moves no band. */
export const GainFader = memo(function GainFader({ band, bandIndex, isAudible }: GainFaderProps) {
  const { equalizer } = useServices();
  const translator = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const [isTouched, setIsTouched] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const { freqHz, gainDb } = band;
  const name = formatParameter('freqHz', freqHz, translator);
  const valueText = formatParameter('gainDb', gainDb, translator);
  const thumbY = TRACK_HEIGHT / 2 - gainDb * POINTS_PER_DB;
  const labelProps = {
    variant: 'monoSmall',
    maxFontSizeMultiplier: 1,
    style: isNarrow ? styles.narrowLabel : styles.label,
  } as const;

  function moveGain(requestedGainDb: number): void {
    const nextGainDb = snapParameter('gainDb', requestedGainDb, EDITOR_RANGES.gainDb);
    if (nextGainDb === 0 && gainDb !== 0) playHaptic('selection');
    equalizer.updateBand(bandIndex, { gainDb: nextGainDb });
  }

  const dragGesture = useDragGesture({
    position: { x: 0, y: thumbY },
    testID: `gain-fader-${freqHz}`,
    onTouchChange: setIsTouched,
    onMove: ({ y }) => moveGain((TRACK_HEIGHT / 2 - y) / POINTS_PER_DB),
  });

  return (
    <View style={styles.column}>
      <Touchable
        aria-label={translator.translate('equalizer.typeValue', { name, value: valueText })}
        onPress={() => setIsTyping(true)}
        style={styles.caption}
      >
        <Text {...labelProps} color={isTouched ? 'cyan' : 'text'}>
          {formatSignedNumber(gainDb, Number.isInteger(gainDb) ? 0 : 1, translator)}
        </Text>
      </Touchable>
      <View
        accessible
        role="slider"
        aria-label={name}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveGain(
            gainDb + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_DB,
          )
        }
        style={styles.fader}
      >
        <View style={styles.track}>
          <View
            style={{
              top: Math.min(thumbY, TRACK_HEIGHT / 2),
              height: Math.abs(gainDb) * POINTS_PER_DB,
              backgroundColor: isAudible ? colors.cyan : colors.textTertiary,
            }}
          />
        </View>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={[styles.thumbTouchTarget, { top: thumbY }]}>
            <View style={[styles.thumb, isTouched && styles.touchedThumb]} />
          </View>
        </GestureDetector>
      </View>
      <Text aria-hidden {...labelProps} color="textTertiary" align="center">
        {formatShortFrequency(freqHz)}
      </Text>
      {isTyping && (
        <ValuePromptSheet
          title={name}
          parameter="gainDb"
          value={gainDb}
          range={EDITOR_RANGES.gainDb}
          onChange={(typedGainDb) => equalizer.updateBand(bandIndex, { gainDb: typedGainDb })}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { flex: 1 },
  caption: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 10, letterSpacing: -0.3 },
  narrowLabel: { fontSize: 9, letterSpacing: -0.5 },
  // The padding holds the thumb's touch target at both ends, and overlaps the labels.
  fader: {
    alignItems: 'center',
    paddingVertical: sizes.touchTarget / 2,
    marginTop: -18,
    marginBottom: -6,
    pointerEvents: 'box-none',
  },
  track: {
    width: 4,
    height: TRACK_HEIGHT,
    borderRadius: radii.capsule,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  thumbTouchTarget: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: { width: 20, height: 20, borderRadius: radii.capsule, backgroundColor: colors.white },
  touchedThumb: { backgroundColor: colors.cyan, transform: [{ scale: 1.2 }] },
});
