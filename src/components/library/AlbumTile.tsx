import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Artwork, Badge, Skeleton, Text } from '@/components/ui';
import type { Album } from '@/database/library.types';
import { useTranslation } from '@/hooks/useTranslation';
import { formatResolutionBadge } from '@/lib/format-badge';
import { getAlbumPath } from '@/navigation/routes';
import { localizeName } from '@/services/library/placeholder-names';
import { radii, spacing } from '@/theme';
import { ListItem } from './ListItem';

interface AlbumTileProps {
  album: Album;
  size: number;
  subtitle: string;
  onShowActions: (album: Album) => void;
}

export function AlbumTile({ album, size, subtitle, onShowActions }: AlbumTileProps) {
  const { translate } = useTranslation();
  const badge = formatResolutionBadge(album);
  return (
    <ListItem
      feedback="scale"
      onPress={() => router.navigate(getAlbumPath(album.id))}
      onShowActions={() => onShowActions(album)}
      style={[styles.tile, { width: size }]}
    >
      <Artwork artworkPath={album.artworkPath} name={album.title} size={size} radius={radii.tile} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={1}>
          {localizeName(album.title, translate)}
        </Text>
        <View style={styles.subtitleLine}>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </Text>
          {badge !== null && <Badge label={badge} size="small" />}
        </View>
      </View>
    </ListItem>
  );
}

export function AlbumTileSkeleton({ size }: { size: number }) {
  return (
    <View style={[styles.tile, { width: size }]}>
      <Skeleton height={size} radius={radii.tile} />
      <View style={styles.skeletonText}>
        <Skeleton width="70%" height={14} />
        <Skeleton width="45%" height={10} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm },
  text: { gap: 2 },
  skeletonText: { height: 40, justifyContent: 'space-evenly' },
  subtitleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  subtitle: { flexShrink: 1 },
});
