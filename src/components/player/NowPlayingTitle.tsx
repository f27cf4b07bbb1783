import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddToPlaylistSheet } from '@/components/library/AddToPlaylistSheet';
import { IconButton, Text } from '@/components/ui';
import type { Track } from '@/database/library.types';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { localizeName } from '@/services/library/placeholder-names';
import { spacing } from '@/theme';
import { MAX_PLAYER_FONT_SCALE } from './player-layout';
import { usePlaybackCaption } from './usePlaybackCaption';

/** A longer title uses the smaller type, so that two lines hold more of it. */
const MAX_LARGE_TITLE_LENGTH = 26;

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_PLAYER_FONT_SCALE };

function Credits({ track }: { track: Track }) {
  const { translate } = useTranslation();
  const caption = usePlaybackCaption();
  if (caption !== null) {
    return (
      <Text {...LINE_PROPS} numberOfLines={2} color={caption.color}>
        {caption.text}
      </Text>
    );
  }
  return (
    <>
      <Text {...LINE_PROPS} variant="label" color="textSecondary">
        {localizeName(track.artist, translate)}
      </Text>
      <Text {...LINE_PROPS} variant="caption" color="textSecondary">
        {localizeName(track.album, translate)}
      </Text>
    </>
  );
}

export function NowPlayingTitle({ track }: { track: Track }) {
  const { library } = useServices();
  const { translate } = useTranslation();
  const runSave = useSaveAction();
  const isSmallTitle = useIsCompactHeight() || track.title.length > MAX_LARGE_TITLE_LENGTH;
  const [playlistTrackIds, setPlaylistTrackIds] = useState<string[] | null>(null);

  return (
    <View>
      <Text
        {...LINE_PROPS}
        numberOfLines={2}
        role="heading"
        variant={isSmallTitle ? 'heading' : 'title'}
      >
        {track.title}
      </Text>
      <View style={styles.row}>
        <View style={styles.credits}>
          <Credits track={track} />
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
      </View>
      <AddToPlaylistSheet trackIds={playlistTrackIds} onClose={() => setPlaylistTrackIds(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 2 },
  credits: { flex: 1 },
});
