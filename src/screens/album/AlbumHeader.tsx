import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { CoverHeader, useCoverSize } from '@/components/library/CoverHeader';
import { formatTotalDuration } from '@/components/library/format-library-text';
import { Artwork, Badge, Text, Touchable } from '@/components/ui';
import type { Album } from '@/database/library.types';
import { useTranslation } from '@/hooks/useTranslation';
import { formatFileBadge, formatResolutionBadge } from '@/lib/format-badge';
import { joinDetails } from '@/lib/join-details';
import { getArtistPath } from '@/navigation/routes';
import { localizeName } from '@/services/library/placeholder-names';
import { radii, spacing } from '@/theme';

export function AlbumHeader({ album }: { album: Album }) {
  const { translate } = useTranslation();
  const coverSize = useCoverSize();
  const { artistId, durationMs } = album;
  const badge = formatFileBadge(album);
  const artistName = (
    <Text
      variant="label"
      color={artistId === null ? 'textSecondary' : 'violetText'}
      align="center"
      numberOfLines={2}
      style={styles.artist}
    >
      {localizeName(album.artist, translate)}
    </Text>
  );

  return (
    <CoverHeader
      title={localizeName(album.title, translate)}
      cover={
        <Artwork
          artworkPath={album.artworkPath}
          name={album.title}
          size={coverSize}
          radius={radii.cover}
        />
      }
    >
      {artistId === null ? (
        artistName
      ) : (
        <Touchable
          role="link"
          hitSlop={spacing.sm}
          onPress={() => router.navigate(getArtistPath(artistId))}
        >
          {artistName}
        </Touchable>
      )}
      <View style={styles.details}>
        <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
          {joinDetails(
            album.genre,
            album.year,
            durationMs > 0 && formatTotalDuration(durationMs, translate),
          )}
        </Text>
        {badge !== null && (
          <Badge label={badge} tone={formatResolutionBadge(album) === null ? 'neutral' : 'cyan'} />
        )}
      </View>
    </CoverHeader>
  );
}

const styles = StyleSheet.create({
  artist: { paddingVertical: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
