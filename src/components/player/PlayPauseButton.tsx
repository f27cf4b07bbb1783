import { IconButton } from '@/components/ui';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';

const ICON_SIZE_FRACTION = 0.44;

export function PlayPauseButton({ size }: { size: number }) {
  const { playback } = useServices();
  const { translate } = useTranslation();
  const action = usePlayback((state) => (state.shouldPlay ? 'pause' : 'play'));

  return (
    <IconButton
      variant="primary"
      icon={action}
      label={translate(`player.${action}`)}
      size={size}
      iconSize={Math.round(size * ICON_SIZE_FRACTION)}
      color="white"
      onPress={playback.togglePlayback}
    />
  );
}
