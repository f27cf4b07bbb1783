import { View } from 'react-native';
import { DownloadProgress } from '@/components/cloud/DownloadProgress';
import { Icon, REDUCED_MAX_FONT_SCALE, Text } from '@/components/ui';
import type { Track } from '@/database/library.types';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDuration } from '@/lib/format-duration';

interface TrackDurationProps {
  track: Track;
  isUnavailable: boolean;
  hasDuration?: boolean;
}

/** The end of a track's row: its duration, or its download state while it is not on the device. */
export function TrackDuration({ track, isUnavailable, hasDuration = true }: TrackDurationProps) {
  const { translate } = useTranslation();
  const { downloadState, durationMs } = track;

  if (downloadState === 'local') {
    return hasDuration && durationMs > 0 ? (
      <Text variant="mono" color="textTertiary" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
        {formatDuration(durationMs)}
      </Text>
    ) : null;
  }
  if (isUnavailable) return <Icon name="cloud-offline-outline" color="textTertiary" />;
  return (
    <View role="img" aria-label={translate(`library.downloadState.${downloadState}`)}>
      {downloadState === 'cloudOnly' && <Icon name="cloud-download-outline" color="textTertiary" />}
      {downloadState === 'downloading' && <DownloadProgress track={track} />}
      {downloadState === 'error' && <Icon name="alert-circle-outline" color="warning" />}
    </View>
  );
}
