import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ImportButton } from '@/components/importing/ImportButton';
import { ArtistActionsSheet } from '@/components/library/ArtistActionsSheet';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { formatArtistTotals } from '@/components/library/format-library-text';
import { LibraryTab } from '@/components/library/LibraryTab';
import { ListItem } from '@/components/library/ListItem';
import { PagedList } from '@/components/library/PagedList';
import { usePagedList } from '@/components/library/usePagedList';
import { Artwork, Text } from '@/components/ui';
import type { Artist } from '@/database/library.types';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { getArtistPath } from '@/navigation/routes';
import { localizeName } from '@/services/library/placeholder-names';
import { radii, sizes, spacing } from '@/theme';

function ArtistRow({ artist, onShowActions }: { artist: Artist; onShowActions: () => void }) {
  const { translate } = useTranslation();
  return (
    <ListItem
      onPress={() => router.navigate(getArtistPath(artist.id))}
      onShowActions={onShowActions}
      style={styles.row}
    >
      <Artwork
        artworkPath={artist.artworkPath}
        name={artist.name}
        size={sizes.thumbnail}
        radius={radii.capsule}
      />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={1}>
          {localizeName(artist.name, translate)}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {formatArtistTotals(artist, translate)}
        </Text>
      </View>
    </ListItem>
  );
}

export function ArtistsScreen() {
  const { library } = useServices();
  const { translate } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [actionsArtist, setActionsArtist] = useState<Artist | null>(null);
  const query = usePagedList(
    {
      key: ['artists'],
      topics: ['library'],
      loadSummary: library.getArtistSummary,
      loadRows: library.listArtists,
    },
    searchText,
  );
  const rowCount = query.data?.summary.rowCount ?? 0;

  return (
    <>
      <LibraryTab
        title={translate('library.tabs.artists')}
        getSubtitle={() => translate('library.artistCount', { count: rowCount })}
        headerButtons={<ImportButton />}
        searchText={searchText}
        searchPlaceholder={translate('library.search.artists')}
        onSearchTextChange={setSearchText}
        query={query}
        rowCount={rowCount}
        isFilledByScan
        emptyState={<EmptyLibrary />}
        renderList={(list, listProps) => (
          <PagedList
            {...listProps}
            hasIndexStrip
            list={list}
            renderRow={(artist) => (
              <ArtistRow artist={artist} onShowActions={() => setActionsArtist(artist)} />
            )}
          />
        )}
      />
      <ArtistActionsSheet artist={actionsArtist} onClose={() => setActionsArtist(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.page,
    paddingRight: sizes.indexStrip + spacing.xs,
  },
  text: { flex: 1, gap: 2 },
});
