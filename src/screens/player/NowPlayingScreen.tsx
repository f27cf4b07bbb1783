import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DragToDismiss } from '@/components/player/DragToDismiss';
import { FormatBadge } from '@/components/player/FormatBadge';
import { NothingPlaying } from '@/components/player/NothingPlaying';
import { NowPlayingCover } from '@/components/player/NowPlayingCover';
import { NowPlayingHeader } from '@/components/player/NowPlayingHeader';
import { NowPlayingShortcuts } from '@/components/player/NowPlayingShortcuts';
import { NowPlayingTitle } from '@/components/player/NowPlayingTitle';
import { usePlayerSpacing } from '@/components/player/player-layout';
import { SeekBar } from '@/components/player/SeekBar';
import { TransportControls } from '@/components/player/TransportControls';
import { CoverTint, Screen, ScreenHeader } from '@/components/ui';
import type { Track } from '@/database/library.types';
import { usePlayback } from '@/hooks/usePlayback';
import { useTranslation } from '@/hooks/useTranslation';
import { closeScreen } from '@/navigation/routes';
import { spacing } from '@/theme';

function Player({ track }: { track: Track }) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { margin, gap, badgeGap } = usePlayerSpacing();

  return (
    <>
      <CoverTint artworkPath={track.artworkPath} name={track.album} />
      <View
        style={[
          styles.player,
          { paddingHorizontal: margin, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <NowPlayingHeader track={track} />
        {/* This part absorbs a taller title, so the controls stay under the thumb during skips. */}
        <View style={[styles.song, { gap, paddingTop: gap }]}>
          <NowPlayingCover track={track} maxSize={width - 2 * margin} />
          <NowPlayingTitle track={track} />
        </View>
        <SeekBar>
          <FormatBadge track={track} />
        </SeekBar>
        <View style={{ gap, paddingTop: badgeGap }}>
          <TransportControls />
          <NowPlayingShortcuts />
        </View>
      </View>
    </>
  );
}

export function NowPlayingScreen() {
  const { translate } = useTranslation();
  const track = usePlayback((state) => state.currentTrack);

  return (
    <DragToDismiss onDismiss={closeScreen}>
      <Screen>
        {track ? (
          <Player track={track} />
        ) : (
          <>
            <ScreenHeader title={translate('player.nowPlaying')} onClose={closeScreen} />
            <NothingPlaying />
          </>
        )}
      </Screen>
    </DragToDismiss>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, paddingTop: spacing.sm },
  song: { flex: 1, justifyContent: 'space-between' },
});
