import { usePlayback } from '@/hooks/usePlayback';
import { useTranslation } from '@/hooks/useTranslation';
import type { ColorName } from '@/theme';

/** Returns the line under the song's title: `credits`, unless an error or a download takes its place. */
export function usePlaybackCaption(credits: string): { text: string; color: ColorName } {
  const { translate } = useTranslation();
  const errorCode = usePlayback((state) => state.errorCode);
  const isDownloading = usePlayback(
    (state) => state.status === 'loading' && state.currentTrack?.downloadState === 'downloading',
  );

  if (errorCode !== null) return { text: translate(`player.errors.${errorCode}`), color: 'error' };
  if (isDownloading) return { text: translate('player.downloading'), color: 'cyan' };
  return { text: credits, color: 'textSecondary' };
}
