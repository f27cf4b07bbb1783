import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AlbumActionsSheet } from '@/components/library/AlbumActionsSheet';
import { AlbumTile } from '@/components/library/AlbumTile';
import type { Album } from '@/database/library.types';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';

const TILE_SIZE = 136;

export function ArtistAlbums({ albums }: { albums: Album[] }) {
  const { translate } = useTranslation();
  const [actionsAlbum, setActionsAlbum] = useState<Album | null>(null);
  return (
    <>
      <FlatList
        horizontal
        data={albums}
        initialNumToRender={4}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
        renderItem={({ item: album }) => (
          <AlbumTile
            album={album}
            size={TILE_SIZE}
            subtitle={String(
              album.year ?? translate('common.songCount', { count: album.trackCount }),
            )}
            onShowActions={setActionsAlbum}
          />
        )}
      />
      <AlbumActionsSheet album={actionsAlbum} onClose={() => setActionsAlbum(null)} />
    </>
  );
}

const styles = StyleSheet.create({ tiles: { gap: spacing.md, paddingHorizontal: spacing.page } });
