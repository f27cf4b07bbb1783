import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useArtworkUri } from '@/hooks/useArtworkUri';
import { colors, radii } from '@/theme';
import { getPlaceholderColors } from '@/theme/placeholder-colors';

const GROOVE_RADII = [20, 26, 32];

function ArtworkPlaceholder({ name, size }: { name: string; size: number }) {
  const { background, foreground } = getPlaceholderColors(name);
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" style={{ backgroundColor: background }}>
      <Circle cx={50} cy={50} r={38} fill={colors.background} opacity={0.45} />
      {GROOVE_RADII.map((radius) => (
        <Circle
          key={radius}
          cx={50}
          cy={50}
          r={radius}
          fill="none"
          stroke={foreground}
          opacity={0.25}
        />
      ))}
      <Circle cx={50} cy={50} r={12} fill={foreground} />
      <Circle cx={50} cy={50} r={2.5} fill={background} />
    </Svg>
  );
}

interface ArtworkProps {
  artworkPath: string | null;
  /** Selects the placeholder's color. */
  name: string;
  size: number;
  radius?: number;
}

export function Artwork({ artworkPath, name, size, radius = radii.thumbnail }: ArtworkProps) {
  const uri = useArtworkUri(artworkPath);
  // The URI, not a flag, because a list recycles this component for other pictures.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius: radius }]}>
      {uri === null || uri === failedUri ? (
        <ArtworkPlaceholder name={name} size={size} />
      ) : (
        <Image
          testID="artwork-image"
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          enforceEarlyResizing
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.raisedSurface },
});
