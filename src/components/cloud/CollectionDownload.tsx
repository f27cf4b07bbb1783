import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui';
import type { TrackCollection } from '@/database/library.types';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';
import { DownloadBanner } from './DownloadBanner';
import { useCloudOnlyTracks, useCollectionDownloadActions } from './useDownloadActions';

/** On an album or playlist page: the button that downloads it, then the progress. */
export function CollectionDownload({ collection }: { collection: TrackCollection }) {
  const tracks = useCloudOnlyTracks(collection);
  const [action] = useCollectionDownloadActions(tracks);
  const hasBatch = useStore(useServices().cloud.store, (state) => state.batch !== null);
  const showsProgress = hasBatch && tracks.some((track) => track.downloadState === 'downloading');
  if (!action && !showsProgress) return null;

  return (
    <View style={styles.download}>
      {showsProgress && <DownloadBanner />}
      {action && (
        <Button
          variant="plain"
          size="small"
          icon={action.icon}
          label={`${action.label} · ${action.description}`}
          onPress={action.onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  download: { paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
});
