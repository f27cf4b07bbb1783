import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { ImportButton } from '@/components/importing/ImportButton';
import { AlbumActionsSheet } from '@/components/library/AlbumActionsSheet';
import { AlbumTile, AlbumTileSkeleton } from '@/components/library/AlbumTile';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { LibraryTab } from '@/components/library/LibraryTab';
import { PagedList } from '@/components/library/PagedList';
import { usePagedList } from '@/components/library/usePagedList';
import { SkeletonGroup } from '@/components/ui';
import type { Album } from '@/database/library.types';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { localizeName } from '@/services/library/placeholder-names';
import { spacing } from '@/theme';

const CELL_PADDING = spacing.sm;
const GRID_PADDING = spacing.page - CELL_PADDING;
const MAX_CELL_WIDTH = 240;
const SKELETON_ROW_COUNT = 3;

export function AlbumsScreen() {
  const { library } = useServices();
  const { translate } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [actionsAlbum, setActionsAlbum] = useState<Album | null>(null);
  const query = usePagedList(
    {
      key: ['albums'],
      topics: ['library'],
      loadSummary: library.getAlbumSummary,
      loadRows: library.listAlbums,
    },
    searchText,
  );
  const rowCount = query.data?.summary.rowCount ?? 0;

  const gridWidth = useWindowDimensions().width - 2 * GRID_PADDING;
  const columnCount = Math.ceil(gridWidth / MAX_CELL_WIDTH);
  const tileSize = Math.floor(gridWidth / columnCount) - 2 * CELL_PADDING;
  const placeholder = (
    <View style={styles.cell}>
      <AlbumTileSkeleton size={tileSize} />
    </View>
  );

  return (
    <>
      <LibraryTab
        title={translate('library.tabs.albums')}
        getSubtitle={() => translate('common.albumCount', { count: rowCount })}
        headerButtons={<ImportButton />}
        searchText={searchText}
        searchPlaceholder={translate('library.search.albums')}
        onSearchTextChange={setSearchText}
        query={query}
        rowCount={rowCount}
        isFilledByScan
        skeleton={
          <SkeletonGroup style={styles.skeletonGrid}>
            {Array.from({ length: SKELETON_ROW_COUNT * columnCount }, (_, index) => (
              <View key={index}>{placeholder}</View>
            ))}
          </SkeletonGroup>
        }
        emptyState={<EmptyLibrary />}
        renderList={(list, listProps) => (
          <PagedList
            {...listProps}
            hasIndexStrip
            list={list}
            numColumns={columnCount}
            horizontalPadding={GRID_PADDING}
            placeholder={placeholder}
            renderRow={(album) => (
              <View style={styles.cell}>
                <AlbumTile
                  album={album}
                  size={tileSize}
                  subtitle={localizeName(album.artist, translate)}
                  onShowActions={setActionsAlbum}
                />
              </View>
            )}
          />
        )}
      />
      <AlbumActionsSheet album={actionsAlbum} onClose={() => setActionsAlbum(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  cell: { padding: CELL_PADDING },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: GRID_PADDING },
});
