import { Image } from 'expo-image';
import { Platform, StyleSheet, View, type DimensionValue } from 'react-native';
import { useArtworkUri } from '@/hooks/useArtworkUri';
import { colors, motion } from '@/theme';
import { getPlaceholderColors } from '@/theme/placeholder-colors';
import { BackgroundFade } from './gradients';

/** expo-image halves the radius on iOS, and applies it to a quarter-size bitmap on Android. */
const BLUR_RADIUS = Platform.select({ ios: 30, android: 9, default: 5 });
/** Dark enough that the icons and text over a white cover stay legible. */
const FADE_OPACITIES = [0.48, 0.68, 0.86, 1];

interface CoverTintProps {
  artworkPath: string | null;
  /** Selects the color when there is no cover. */
  name: string;
  height?: DimensionValue;
}

/** A background in the colors of a cover, which fades into the page. */
export function CoverTint({ artworkPath, name, height = '100%' }: CoverTintProps) {
  const uri = useArtworkUri(artworkPath);
  const backgroundColor = uri === null ? getPlaceholderColors(name).background : colors.background;

  return (
    <View aria-hidden style={[styles.tint, { height }]}>
      <View style={[styles.colorLayer, { backgroundColor }]}>
        {uri !== null && (
          <View style={styles.imageFrame}>
            <Image
              source={{ uri }}
              blurRadius={BLUR_RADIUS}
              cachePolicy="memory"
              contentFit="fill"
              enforceEarlyResizing
              transition={motion.fadeDurationMs}
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
      </View>
      <BackgroundFade opacities={FADE_OPACITIES} />
    </View>
  );
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  // Ends above the fade, so that pixel rounding cannot leave a line of color.
  colorLayer: { flex: 1, marginBottom: 2, overflow: 'hidden' },
  // The cover is decoded small, which keeps the blur cheap, then scaled to twice the area. That
  // shows its top left corner, whose color is purer than the average of the whole picture.
  imageFrame: {
    position: 'absolute',
    top: '-20%',
    left: '-20%',
    width: '12.5%',
    height: '12.5%',
    transform: [{ scale: 16 }],
    transformOrigin: 'top left',
  },
});
