import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddToPlaylistSheet } from '@/components/library/AddToPlaylistSheet';
import { IconButton, Text } from '@/components/ui';
import type { Track } from '@/database/library.types';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { localizeName } from '@/services/library/placeholder-names';
import { spacing } from '@/theme';
import { MAX_PLAYER_FONT_SCALE, useIsCompactPlayer } from './player-layout';
import { usePlaybackCaption } from './usePlaybackCaption';

/** A longer title uses the smaller type, so that two lines hold more of it. */
const MAX_LARGE_TITLE_LENGTH = 28;

export function NowPlayingTitle({ track }: { track: Track }) {
  const { library } = useServices();
  const { translate } = useTranslation();
  const runSave = useSaveAction();
  const isSmallTitle = useIsCompactPlayer() || track.title.length > MAX_LARGE_TITLE_LENGTH;
  const caption = usePlaybackCaption(
    [track.artist, track.album].map((name) => localizeName(name, translate)).join(' · '),
  );
  const [playlistTrackIds, setPlaylistTrackIds] = useState<string[] | null>(null);

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text
          role="heading"
          variant={isSmallTitle ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_PLAYER_FONT_SCALE}
        >
          {track.title}
        </Text>
        <Text color={caption.color} numberOfLines={2} maxFontSizeMultiplier={MAX_PLAYER_FONT_SCALE}>
          {caption.text}
        </Text>
      </View>
      <IconButton
        icon={track.isFavorite ? 'heart' : 'heart-outline'}
        color={track.isFavorite ? 'pink' : 'text'}
        label={translate(track.isFavorite ? 'player.removeFavorite' : 'player.addFavorite')}
        onPress={() => runSave(() => library.setFavorite(track.id, !track.isFavorite))}
      />
      <IconButton
        icon="add"
        label={translate('player.addToPlaylist')}
        onPress={() => setPlaylistTrackIds([track.id])}
      />
      <AddToPlaylistSheet trackIds={playlistTrackIds} onClose={() => setPlaylistTrackIds(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
