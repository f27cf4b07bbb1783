import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatArtistTotals } from '@/components/library/format-library-text';
import { Artwork, Text } from '@/components/ui';
import type { Artist } from '@/database/library.types';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useTranslation } from '@/hooks/useTranslation';
import { localizeName } from '@/services/library/placeholder-names';
import { radii, shadows, sizes, spacing } from '@/theme';

interface ArtistHeaderProps {
  artist: Artist;
  /** Without a photo behind the header, a round cover takes its place. */
  hasPhoto: boolean;
  minHeight: number;
}

export function ArtistHeader({ artist, hasPhoto, minHeight }: ArtistHeaderProps) {
  const { translate } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + sizes.touchTarget + spacing.lg;
  const portraitSize = useIsCompactHeight() ? 64 : 120;

  return (
    <View style={[styles.header, { minHeight, paddingTop }]}>
      {!hasPhoto && (
        <View style={styles.portrait}>
          <Artwork
            artworkPath={artist.artworkPath}
            name={artist.name}
            size={portraitSize}
            radius={radii.capsule}
          />
        </View>
      )}
      <Text role="heading" variant="display" numberOfLines={3}>
        {localizeName(artist.name, translate)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatArtistTotals(artist, translate)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'flex-end', paddingHorizontal: spacing.page },
  portrait: {
    alignSelf: 'flex-start',
    marginBottom: spacing.md,
    borderRadius: radii.capsule,
    boxShadow: shadows.cover,
  },
});
