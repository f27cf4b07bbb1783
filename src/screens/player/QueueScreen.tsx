import { useWindowDimensions } from 'react-native';
import { NothingPlaying } from '@/components/player/NothingPlaying';
import { QueueList } from '@/components/player/QueueList';
import { Button, Screen, ScreenHeader } from '@/components/ui';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { closeScreen } from '@/navigation/routes';

/** Below this width, the full French title wraps beside the Clear button. */
const MIN_FULL_TITLE_WIDTH = 360;

export function QueueScreen() {
  const { playback } = useServices();
  const { translate } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FULL_TITLE_WIDTH;
  const currentTrack = usePlayback((state) => state.currentTrack);
  const canClear = usePlayback(({ queue }) => queue.currentIndex < queue.items.length - 1);

  return (
    <Screen>
      <ScreenHeader
        title={translate(isNarrow ? 'player.queue.shortTitle' : 'player.queue.title')}
        onClose={closeScreen}
        accessory={
          canClear && (
            <Button
              variant="secondary"
              size="small"
              label={translate('player.queue.clear')}
              onPress={playback.clearQueue}
            />
          )
        }
      />
      {currentTrack ? <QueueList currentTrack={currentTrack} /> : <NothingPlaying />}
    </Screen>
  );
}
