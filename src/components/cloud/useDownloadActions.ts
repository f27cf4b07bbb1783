import type { Action } from '@/components/ui';
import type { Track, TrackCollection } from '@/database/library.types';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { formatByteSize } from '@/lib/format-byte-size';
import { sumSizeBytes } from '@/lib/sum-size-bytes';
import { isDownloadable } from '@/services/cloud/download-batch';

/** Returns the action that downloads `track`, or none if it is on the device or downloading. */
export function useTrackDownloadActions(track: Track): Action[] {
  const { cloud } = useServices();
  const translator = useTranslation();
  if (!isDownloadable(track)) return [];
  const labelKey = track.downloadState === 'error' ? 'retry' : 'action';
  return [
    {
      icon: 'cloud-download-outline',
      label: translator.translate(`cloud.download.${labelKey}`),
      description: formatByteSize(track.sizeBytes, translator),
      onPress: () => void cloud.downloadTracks([track.id]),
    },
  ];
}

/** Returns the tracks of `collection` that are not on the device. */
export function useCloudOnlyTracks(collection: TrackCollection | null): Track[] {
  const { cloud } = useServices();
  const { data } = useDatabaseQuery({
    key: ['cloudOnlyTracks', collection],
    topics: ['library', 'playlists'],
    loadData: async () => (collection ? cloud.listCloudOnlyTracks(collection) : []),
    isEnabled: collection !== null,
  });
  return data ?? [];
}

/** Returns the action that downloads `cloudOnlyTracks`, or none if they are all downloading. */
export function useCollectionDownloadActions(cloudOnlyTracks: Track[]): Action[] {
  const { cloud } = useServices();
  const translator = useTranslation();
  const tracks = cloudOnlyTracks.filter(isDownloadable);
  if (tracks.length === 0) return [];
  return [
    {
      icon: 'cloud-download-outline',
      label: translator.translate('cloud.download.collection', { count: tracks.length }),
      description: formatByteSize(sumSizeBytes(tracks), translator),
      onPress: () => void cloud.downloadTracks(tracks.map((track) => track.id)),
    },
  ];
}
