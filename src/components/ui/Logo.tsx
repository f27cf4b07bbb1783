import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors, gradients } from '@/theme';
import { logoGeometry } from '@/theme/logo';

export function Logo({ size }: { size: number }) {
  const gradientId = useId();
  const { viewBox, arcPaths, strokeWidth, dot, gradientLine } = logoGeometry;
  return (
    <Svg width={size} height={size} viewBox={viewBox}>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" {...gradientLine}>
          <Stop offset="0" stopColor={gradients.logo[0]} />
          <Stop offset="1" stopColor={gradients.logo[1]} />
        </LinearGradient>
      </Defs>
      <Path
        d={arcPaths.join(' ')}
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
      <Circle {...dot} fill={colors.text} />
    </Svg>
  );
}
