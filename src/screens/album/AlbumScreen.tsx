import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { CollectionDownload } from '@/components/cloud/CollectionDownload';
import { AlbumActionsSheet } from '@/components/library/AlbumActionsSheet';
import { DetailFallback } from '@/components/library/DetailFallback';
import { DetailPage } from '@/components/library/DetailPage';
import { formatSongTotals } from '@/components/library/format-library-text';
import { PlayButtons } from '@/components/library/PlayButtons';
import { SongActionsSheet } from '@/components/library/SongActionsSheet';
import { useCollectionPlayback } from '@/components/library/useCollectionPlayback';
import { CoverTint, SectionLabel, Text } from '@/components/ui';
import type { Album, Track } from '@/database/library.types';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { useBottomBarsHeight } from '@/navigation/useBottomBarsHeight';
import { localizeName } from '@/services/library/placeholder-names';
import { spacing } from '@/theme';
import { AlbumHeader } from './AlbumHeader';
import { AlbumTrackRow } from './AlbumTrackRow';

const getDiscNumber = (track: Track | undefined) => track && (track.discNo ?? 1);

function AlbumPage({ album, tracks }: { album: Album; tracks: Track[] }) {
  const { translate } = useTranslation();
  const paddingBottom = useBottomBarsHeight();
  const scrollOffset = useSharedValue(0);
  const [actionsTrack, setActionsTrack] = useState<Track | null>(null);
  const [isShowingActions, setIsShowingActions] = useState(false);
  const title = localizeName(album.title, translate);
  const collection = { type: 'album', id: album.id } as const;
  const { playTrack, playInOrder, playShuffled } = useCollectionPlayback({
    collection,
    name: title,
  });

  function renderTrack({ item: track, index }: { item: Track; index: number }) {
    const startsDisc =
      album.discCount > 1 && getDiscNumber(track) !== getDiscNumber(tracks[index - 1]);
    return (
      <>
        {startsDisc && (
          <SectionLabel style={styles.discLabel}>
            {translate('library.disc', { number: track.discNo ?? 1 })}
          </SectionLabel>
        )}
        <AlbumTrackRow
          track={track}
          albumArtist={album.artist}
          onPress={() => playTrack(track)}
          onShowActions={() => setActionsTrack(track)}
        />
      </>
    );
  }

  return (
    <DetailPage
      title={title}
      scrollOffset={scrollOffset}
      background={<CoverTint artworkPath={album.artworkPath} name={album.title} height="70%" />}
      onShowActions={() => setIsShowingActions(true)}
    >
      <FlashList
        data={tracks}
        keyExtractor={(track) => track.id}
        renderItem={renderTrack}
        onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <>
            <AlbumHeader album={album} />
            <PlayButtons onPlay={playInOrder} onShuffle={playShuffled} />
            <CollectionDownload collection={collection} />
          </>
        }
        ListFooterComponent={
          <Text variant="caption" color="textTertiary" style={styles.totals}>
            {formatSongTotals(album.trackCount, album.durationMs, translate)}
          </Text>
        }
      />
      <AlbumActionsSheet
        album={isShowingActions ? album : null}
        onClose={() => setIsShowingActions(false)}
      />
      <SongActionsSheet
        currentPage="album"
        track={actionsTrack}
        onClose={() => setActionsTrack(null)}
      />
    </DetailPage>
  );
}

export function AlbumScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { library } = useServices();
  const query = useDatabaseQuery({
    key: ['albumPage', id],
    topics: ['library', 'favorites'],
    async loadData() {
      const [album, tracks] = await Promise.all([
        library.getAlbum(id),
        library.listTracks({ type: 'album', id }),
      ]);
      return album && { album, tracks };
    },
  });
  return query.data ? <AlbumPage {...query.data} /> : <DetailFallback kind="album" query={query} />;
}

const styles = StyleSheet.create({
  discLabel: { paddingTop: spacing.lg, paddingBottom: spacing.xs, paddingHorizontal: spacing.page },
  totals: { paddingVertical: spacing.lg, paddingHorizontal: spacing.page },
});
