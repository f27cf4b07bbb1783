import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MixCard } from '@/components/mix/MixCard';
import { LibraryTab } from '@/components/library/LibraryTab';
import { ListItem } from '@/components/library/ListItem';
import { PlaylistActionsSheet } from '@/components/library/PlaylistActionsSheet';
import { PlaylistNameSheet } from '@/components/library/PlaylistNameSheet';
import { PlaylistSummary } from '@/components/library/PlaylistSummary';
import { usePlaylists } from '@/components/library/usePlaylists';
import { EmptyState, Icon, IconButton } from '@/components/ui';
import type { Playlist } from '@/database/library.types';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { getPlaylistPath } from '@/navigation/routes';
import { useScrollToTopOnTabPress } from '@/navigation/useScrollToTopOnTabPress';
import { spacing } from '@/theme';

function PlaylistRow({
  playlist,
  onShowActions,
}: {
  playlist: Playlist;
  onShowActions: () => void;
}) {
  const { translate } = useTranslation();
  return (
    <ListItem
      onPress={() => router.navigate(getPlaylistPath(playlist.id))}
      onShowActions={onShowActions}
    >
      <PlaylistSummary isLarge playlist={playlist}>
        {playlist.pinnedToWidget && (
          <View role="img" aria-label={translate('playlists.pinnedLabel')}>
            <Icon name="pin" size={18} color="violetText" />
          </View>
        )}
        <Icon name="chevron-forward" size={16} color="textTertiary" />
      </PlaylistSummary>
    </ListItem>
  );
}

export function PlaylistsScreen() {
  const { playlists } = useServices();
  const { translate } = useTranslation();
  const listRef = useRef<FlashListRef<Playlist>>(null);
  const [searchText, setSearchText] = useState('');
  const [isNaming, setIsNaming] = useState(false);
  const [actionsPlaylist, setActionsPlaylist] = useState<Playlist | null>(null);
  const query = usePlaylists(searchText);
  const rowCount = query.data?.rows.length ?? 0;
  useScrollToTopOnTabPress(listRef);

  async function createPlaylist(name: string): Promise<void> {
    const playlist = await playlists.createPlaylist(name);
    setSearchText('');
    router.navigate(getPlaylistPath(playlist.id));
  }

  const mixCard = (
    <View style={styles.mixCard}>
      <MixCard />
    </View>
  );

  return (
    <>
      <LibraryTab
        title={translate('library.tabs.playlists')}
        getSubtitle={() => translate('playlists.count', { count: rowCount })}
        headerButtons={
          <IconButton
            icon="add"
            label={translate('playlists.new')}
            onPress={() => setIsNaming(true)}
          />
        }
        searchText={searchText}
        searchPlaceholder={translate('library.search.playlists')}
        onSearchTextChange={setSearchText}
        query={query}
        rowCount={rowCount}
        emptyState={
          <>
            {mixCard}
            <EmptyState
              icon="list"
              title={translate('playlists.none.title')}
              message={translate('playlists.none.message')}
              action={{
                label: translate('playlists.none.action'),
                icon: 'add',
                onPress: () => setIsNaming(true),
              }}
            />
          </>
        }
        renderList={({ rows, search }, { bottomPadding, refreshControl }) => (
          <FlashList
            ref={listRef}
            data={rows}
            keyExtractor={(playlist) => playlist.id}
            renderItem={({ item }) => (
              <PlaylistRow playlist={item} onShowActions={() => setActionsPlaylist(item)} />
            )}
            ListHeaderComponent={search === '' ? mixCard : null}
            refreshControl={refreshControl}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: bottomPadding }}
          />
        )}
      />
      <PlaylistNameSheet
        isVisible={isNaming}
        onClose={() => setIsNaming(false)}
        onSubmit={createPlaylist}
      />
      <PlaylistActionsSheet playlist={actionsPlaylist} onClose={() => setActionsPlaylist(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  mixCard: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.page },
});
