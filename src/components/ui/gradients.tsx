import { useId } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors as themeColors, gradients } from '@/theme';

/** Fills its parent with a diagonal gradient. The parent clips it with `overflow: 'hidden'`. */
export function GradientFill({
  colors = gradients.primary,
}: {
  colors?: readonly [string, string];
}) {
  const gradientId = useId();
  return (
    <View style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors[0]} />
            <Stop offset="1" stopColor={colors[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Covers its parent with the page background, at evenly spaced `opacities` from top to bottom. */
export function BackgroundFade({ opacities }: { opacities: readonly number[] }) {
  const gradientId = useId();
  return (
    <View style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {opacities.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (opacities.length - 1)}
                stopColor={themeColors.background}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface GlowProps {
  color?: string;
  height?: DimensionValue;
}

/** A radial gradient from the top edge of its parent. */
export function Glow({ color = themeColors.violet, height = '70%' }: GlowProps) {
  const gradientId = useId();
  return (
    <View style={[styles.glow, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx="30" cy="0" r="100" gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={color} stopOpacity={0.44} />
            <Stop offset="0.5" stopColor={color} stopOpacity={0.14} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
