import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme';
import { REDUCED_MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_INSET = 4;
const THUMB_INSET = 3;

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment to its label instead of filling the width. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hasHaptics
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isCompact && styles.expanded]}
          >
            <View
              style={[
                styles.thumb,
                isCompact && styles.compactThumb,
                isSelected && styles.selectedThumb,
              ]}
            >
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: THUMB_INSET },
  // The track is shorter than the segments, which keep the full touch target height.
  track: {
    ...StyleSheet.absoluteFill,
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    borderRadius: radii.capsule,
    backgroundColor: colors.raisedSurface,
  },
  segment: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: TRACK_INSET + THUMB_INSET,
  },
  expanded: { flexGrow: 1 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
  },
  compactThumb: { paddingHorizontal: spacing.md },
  selectedThumb: { backgroundColor: colors.selectedSurface },
});
