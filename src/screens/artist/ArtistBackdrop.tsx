import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { BackgroundFade, CoverTint } from '@/components/ui';
import type { Artist } from '@/database/library.types';
import { useArtworkUri } from '@/hooks/useArtworkUri';
import { motion } from '@/theme';

/** Dark under the status bar and behind the name, so that both read over a white photo. */
const SCRIM_OPACITIES = [0.6, 0.15, 0.2, 0.62, 0.88, 1];

interface ArtistBackdropProps {
  artist: Artist;
  photoPath: string | null;
  height: number;
}

/** The artist's photo, or the colors of one of their covers when there is none. */
export function ArtistBackdrop({ artist, photoPath, height }: ArtistBackdropProps) {
  const photoUri = useArtworkUri(photoPath);
  if (photoUri === null) {
    return <CoverTint artworkPath={artist.artworkPath} name={artist.name} height="60%" />;
  }
  return (
    <View aria-hidden style={{ height }}>
      <Image
        testID="artist-photo"
        source={{ uri: photoUri }}
        cachePolicy="memory"
        contentPosition="top"
        transition={motion.fadeDurationMs}
        style={StyleSheet.absoluteFill}
      />
      <BackgroundFade opacities={SCRIM_OPACITIES} />
    </View>
  );
}
