import NativeSlider from '@react-native-community/slider';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { clampToRange } from '@/lib/range';
import { colors, sizes, type ColorName } from '@/theme';

/** One screen-reader increment covers at least this fraction of the range. */
const ACCESSIBILITY_STEP_FRACTION = 1 / 24;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  /** The accessibility label. */
  label: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step?: number;
  /** The value as a screen reader speaks it. */
  valueText?: string;
  onChange?: (value: number) => void;
  onSlidingStart?: (value: number) => void;
  onSlidingComplete?: (value: number) => void;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Slider({
  label,
  value,
  minimumValue,
  maximumValue,
  step = 0,
  valueText,
  onChange,
  onSlidingStart,
  onSlidingComplete,
  color = 'cyan',
  isDisabled = false,
  style,
}: SliderProps) {
  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (isDisabled) return;
    const minimumDistance = (maximumValue - minimumValue) * ACCESSIBILITY_STEP_FRACTION;
    const distance = step
      ? Math.max(1, Math.round(minimumDistance / step)) * step
      : minimumDistance;
    const offset = nativeEvent.actionName === 'increment' ? distance : -distance;
    const nextValue = clampToRange(value + offset, { min: minimumValue, max: maximumValue });
    onChange?.(nextValue);
    onSlidingComplete?.(nextValue);
  }

  // The native slider speaks a percentage, so a wrapper takes its accessibility role.
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={valueText}
      aria-disabled={isDisabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={style}
    >
      <View aria-hidden>
        <NativeSlider
          // It treats a value of 0 as absent, so it gets offsets from the minimum.
          value={value - minimumValue}
          maximumValue={maximumValue - minimumValue}
          step={step}
          onValueChange={(offset) => onChange?.(minimumValue + offset)}
          onSlidingStart={(offset) => onSlidingStart?.(minimumValue + offset)}
          onSlidingComplete={(offset) => onSlidingComplete?.(minimumValue + offset)}
          disabled={isDisabled}
          tapToSeek
          minimumTrackTintColor={colors[isDisabled ? 'textTertiary' : color]}
          maximumTrackTintColor={colors.track}
          thumbTintColor={isDisabled ? colors.textTertiary : colors.white}
          thumbSize={18}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
