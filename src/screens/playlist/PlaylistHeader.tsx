import { StyleSheet, View } from 'react-native';
import { CollectionDownload } from '@/components/cloud/CollectionDownload';
import { AddRow } from '@/components/library/AddRow';
import { CoverHeader, useCoverSize } from '@/components/library/CoverHeader';
import { formatSongTotals } from '@/components/library/format-library-text';
import { PlayButtons } from '@/components/library/PlayButtons';
import { PlaylistMosaic } from '@/components/library/PlaylistMosaic';
import { Button, Text } from '@/components/ui';
import type { Playlist } from '@/database/library.types';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, spacing } from '@/theme';

interface PlaylistHeaderProps {
  playlist: Playlist;
  onPlay: () => void;
  onShuffle: () => void;
  onAddSongs: () => void;
}

export function PlaylistHeader({ playlist, onPlay, onShuffle, onAddSongs }: PlaylistHeaderProps) {
  const { translate } = useTranslation();
  const coverSize = useCoverSize();
  const isEmpty = playlist.trackCount === 0;

  return (
    <View>
      <CoverHeader
        title={playlist.name}
        cover={<PlaylistMosaic playlist={playlist} size={coverSize} radius={radii.cover} />}
      >
        <Text color="textSecondary" align="center" style={styles.details}>
          {isEmpty
            ? translate('playlists.emptyMessage')
            : formatSongTotals(playlist.trackCount, playlist.durationMs, translate)}
        </Text>
      </CoverHeader>
      {isEmpty ? (
        <Button
          icon="add"
          label={translate('playlists.addSongs')}
          onPress={onAddSongs}
          style={styles.addButton}
        />
      ) : (
        <>
          <PlayButtons onPlay={onPlay} onShuffle={onShuffle} />
          <CollectionDownload collection={{ type: 'playlist', id: playlist.id }} />
          <AddRow label={translate('playlists.addSongs')} onPress={onAddSongs} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: spacing.xs },
  addButton: { alignSelf: 'center', minWidth: 180, marginVertical: spacing.xl },
});
