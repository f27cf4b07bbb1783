import { Image } from 'expo-image';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useArtworkUri } from '@/hooks/useArtworkUri';
import { motion } from '@/theme';
import { getPlaceholderColors } from '@/theme/placeholder-colors';
import { BackgroundFade } from './gradients';

/** The cover is laid out at this fraction of the area and scaled up, which keeps the blur cheap. */
const IMAGE_FRACTION = 1 / 8;
/** Extra scale that moves the blurred edges out of view. */
const OVERSCAN = 1.6;
const BLUR_RADIUS = 8;
/** Dark enough that white text keeps a 4.5:1 contrast over a white cover. */
const FADE_OPACITIES = [0.58, 0.7, 0.86, 1];

interface CoverTintProps {
  artworkPath: string | null;
  /** Selects the color when there is no cover. */
  name: string;
  height?: DimensionValue;
}

/** A background in the colors of a cover, which fades into the page. */
export function CoverTint({ artworkPath, name, height = '100%' }: CoverTintProps) {
  const uri = useArtworkUri(artworkPath);
  const backgroundColor = getPlaceholderColors(name).background;

  return (
    <View aria-hidden style={[styles.tint, { height, backgroundColor }]}>
      {uri !== null && (
        <View style={styles.imageFrame}>
          <Image
            source={{ uri }}
            blurRadius={BLUR_RADIUS}
            cachePolicy="memory"
            enforceEarlyResizing
            transition={motion.fadeDurationMs}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <BackgroundFade opacities={FADE_OPACITIES} />
    </View>
  );
}

const styles = StyleSheet.create({
  tint: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  imageFrame: {
    width: `${IMAGE_FRACTION * 100}%`,
    height: `${IMAGE_FRACTION * 100}%`,
    transform: [{ scale: OVERSCAN / IMAGE_FRACTION }],
  },
});
