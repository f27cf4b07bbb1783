import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SongActionsSheet } from '@/components/library/SongActionsSheet';
import { IconButton, Text } from '@/components/ui';
import type { Track } from '@/database/library.types';
import { usePlayback } from '@/hooks/usePlayback';
import { useTranslation } from '@/hooks/useTranslation';
import { closeScreen } from '@/navigation/routes';
import { getCurrentItem } from '@/services/playback/queue/queue';
import { spacing } from '@/theme';
import { MAX_PLAYER_FONT_SCALE } from './player-layout';
import { useContextName } from './useContextName';

const LINE_PROPS = {
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_PLAYER_FONT_SCALE,
} as const;

export function NowPlayingHeader({ track }: { track: Track }) {
  const { translate } = useTranslation();
  const contextName = useContextName();
  const origin = usePlayback(({ context, queue }) =>
    context !== null && getCurrentItem(queue)?.source === 'context' ? context.type : 'queue',
  );
  // The sheet keeps the song for which it was opened, also when playback moves on.
  const [actionsTrack, setActionsTrack] = useState<Track | null>(null);

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-down" label={translate('common.close')} onPress={closeScreen} />
      <View accessible role="heading" style={styles.origin}>
        <Text {...LINE_PROPS} variant="overline">
          {translate(`player.playingFrom.${origin}`)}
        </Text>
        <Text {...LINE_PROPS} variant="label">
          {origin === 'queue' ? translate('player.contextNames.queue') : contextName}
        </Text>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={translate('player.moreActions')}
        onPress={() => setActionsTrack(track)}
      />
      <SongActionsSheet track={actionsTrack} onClose={() => setActionsTrack(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  origin: { flex: 1, gap: 2 },
});
