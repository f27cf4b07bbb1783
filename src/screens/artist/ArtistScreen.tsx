import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { ArtistBiographyCard } from '@/components/artist-info/ArtistBiographyCard';
import { ArtistActionsSheet } from '@/components/library/ArtistActionsSheet';
import { DetailFallback } from '@/components/library/DetailFallback';
import { DetailPage } from '@/components/library/DetailPage';
import { PagedList } from '@/components/library/PagedList';
import { PlayButtons } from '@/components/library/PlayButtons';
import { SongActionsSheet } from '@/components/library/SongActionsSheet';
import { TrackRow } from '@/components/library/TrackRow';
import { useCollectionPlayback } from '@/components/library/useCollectionPlayback';
import type { PagedListData } from '@/components/library/usePagedList';
import { useTrackList } from '@/components/library/useTrackList';
import { Text } from '@/components/ui';
import type { Album, Artist, Track } from '@/database/library.types';
import { useArtistInfo } from '@/hooks/useArtistInfo';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { useBottomBarsHeight } from '@/navigation/useBottomBarsHeight';
import { localizeName } from '@/services/library/placeholder-names';
import { spacing } from '@/theme';
import { ArtistAlbums } from './ArtistAlbums';
import { ArtistBackdrop } from './ArtistBackdrop';
import { ArtistHeader } from './ArtistHeader';

const HEADER_HEIGHT_FRACTION = 0.37;

interface ArtistPageProps {
  artist: Artist;
  albums: Album[];
  trackList: PagedListData<Track>;
}

function ArtistPage({ artist, albums, trackList }: ArtistPageProps) {
  const { translate } = useTranslation();
  const info = useArtistInfo(artist);
  const bottomPadding = useBottomBarsHeight();
  const headerHeight = Math.round(useWindowDimensions().height * HEADER_HEIGHT_FRACTION);
  const scrollOffset = useSharedValue(0);
  const [actionsTrack, setActionsTrack] = useState<Track | null>(null);
  const [isShowingActions, setIsShowingActions] = useState(false);
  const name = localizeName(artist.name, translate);
  const { playTrack, playInOrder, playShuffled } = useCollectionPlayback({
    collection: { type: 'artist', id: artist.id },
    name,
  });

  const header = (
    <>
      <ArtistHeader artist={artist} hasPhoto={info.photoPath !== null} minHeight={headerHeight} />
      <PlayButtons onPlay={playInOrder} onShuffle={playShuffled} />
      <View style={styles.biography}>
        <ArtistBiographyCard info={info} />
      </View>
      <Text role="heading" variant="heading" style={styles.sectionTitle}>
        {translate('library.tabs.albums')}
      </Text>
      <ArtistAlbums albums={albums} />
      <Text role="heading" variant="heading" style={styles.sectionTitle}>
        {translate('library.tabs.songs')}
      </Text>
    </>
  );

  return (
    <DetailPage
      title={name}
      scrollOffset={scrollOffset}
      background={
        <ArtistBackdrop
          artist={artist}
          photoPath={info.photoPath}
          height={headerHeight + spacing.xxl}
        />
      }
      onShowActions={() => setIsShowingActions(true)}
    >
      <PagedList
        list={trackList}
        bottomPadding={bottomPadding}
        ListHeaderComponent={header}
        onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
        renderRow={(track) => (
          <TrackRow
            track={track}
            subtitleField="album"
            onPress={playTrack}
            onShowActions={setActionsTrack}
          />
        )}
      />
      <ArtistActionsSheet
        artist={isShowingActions ? artist : null}
        onClose={() => setIsShowingActions(false)}
      />
      <SongActionsSheet track={actionsTrack} onClose={() => setActionsTrack(null)} />
    </DetailPage>
  );
}

export function ArtistScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { library } = useServices();
  const trackQuery = useTrackList({ type: 'artist', id });
  const artistQuery = useDatabaseQuery({
    key: ['artistPage', id],
    topics: ['library'],
    async loadData() {
      const [artist, albums] = await Promise.all([
        library.getArtist(id),
        library.listArtistAlbums(id),
      ]);
      return artist && { artist, albums };
    },
  });

  if (!artistQuery.data) return <DetailFallback kind="artist" query={artistQuery} />;
  if (!trackQuery.data) return <DetailFallback kind="artist" query={trackQuery} />;
  return <ArtistPage key={id} {...artistQuery.data} trackList={trackQuery.data} />;
}

const styles = StyleSheet.create({
  biography: { paddingTop: spacing.xs, paddingHorizontal: spacing.page },
  sectionTitle: {
    paddingTop: spacing.page,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.page,
  },
});
