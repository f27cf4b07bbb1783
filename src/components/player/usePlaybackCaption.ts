import { useDownloadFraction } from '@/components/cloud/useDownloadFraction';
import { usePlayback } from '@/hooks/usePlayback';
import { useTranslation } from '@/hooks/useTranslation';
import type { ColorName } from '@/theme';

/** Returns the error or download notice that replaces the artist's name, if there is one. */
export function usePlaybackCaption(): { text: string; color: ColorName } | null {
  const { translate } = useTranslation();
  const errorCode = usePlayback((state) => state.errorCode);
  const isDownloading = usePlayback(
    (state) => state.status === 'loading' && state.currentTrack?.downloadState === 'downloading',
  );
  const fraction = useDownloadFraction(usePlayback((state) => state.currentTrack));

  if (errorCode !== null) return { text: translate(`player.errors.${errorCode}`), color: 'error' };
  if (!isDownloading) return null;
  if (fraction === null) return { text: translate('player.downloading'), color: 'cyan' };
  const percent = translate('ui.percent', { count: Math.floor(fraction * 100) });
  return { text: translate('cloud.download.percent', { percent }), color: 'cyan' };
}
