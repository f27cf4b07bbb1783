import type { Action } from '@/components/ui';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';

/** The "Play next", "Add to queue" and "Add to playlist" actions of a track or a collection. */
export function useQueueActions(
  loadTrackIds: () => Promise<string[]>,
  onAddToPlaylist: (trackIds: string[]) => void,
): Action[] {
  const { playback, toasts } = useServices();
  const { translate } = useTranslation();
  const runSave = useSaveAction();

  const enqueueTracks = (command: 'playNext' | 'addToQueue') =>
    runSave(async () => {
      const trackIds = await loadTrackIds();
      playback[command](trackIds);
      const message = translate(`library.confirmations.${command}`, { count: trackIds.length });
      toasts.showToast({ message, tone: 'success' });
    });

  return [
    {
      icon: 'play-forward-outline',
      label: translate('library.actions.playNext'),
      onPress: () => enqueueTracks('playNext'),
    },
    {
      icon: 'list-outline',
      label: translate('library.actions.addToQueue'),
      onPress: () => enqueueTracks('addToQueue'),
    },
    {
      icon: 'add-circle-outline',
      label: translate('library.actions.addToPlaylist'),
      onPress: () => runSave(async () => onAddToPlaylist(await loadTrackIds())),
    },
  ];
}
