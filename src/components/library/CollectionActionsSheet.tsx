import { useState, type ReactNode } from 'react';
import {
  useCloudOnlyTracks,
  useCollectionDownloadActions,
} from '@/components/cloud/useDownloadActions';
import { ActionSheet, type Action } from '@/components/ui';
import type { TrackCollection } from '@/database/library.types';
import { useServices } from '@/hooks/useServices';
import { AddToPlaylistSheet } from './AddToPlaylistSheet';
import { useQueueActions } from './useQueueActions';

export interface CollectionTarget {
  collection: TrackCollection;
  trackCount: number;
  header: ReactNode;
  /** Shown after the queue actions. */
  actions?: Action[];
}

interface CollectionActionsSheetProps {
  /** `null` hides the sheet. */
  target: CollectionTarget | null;
  onClose: () => void;
}

/** The actions on every track of an album, artist or playlist. */
export function CollectionActionsSheet({ target, onClose }: CollectionActionsSheetProps) {
  const { library } = useServices();
  const [trackIdsToAdd, setTrackIdsToAdd] = useState<string[] | null>(null);
  const queueActions = useQueueActions(
    async () => (target ? library.listTrackIds(target.collection) : []),
    setTrackIdsToAdd,
  );
  const cloudOnlyTracks = useCloudOnlyTracks(target?.collection ?? null);
  const downloadActions = useCollectionDownloadActions(cloudOnlyTracks);

  return (
    <>
      {target && (
        <ActionSheet
          isVisible
          onClose={onClose}
          header={target.header}
          actions={[
            ...(target.trackCount > 0 ? queueActions : []),
            ...downloadActions,
            ...(target.actions ?? []),
          ]}
        />
      )}
      <AddToPlaylistSheet trackIds={trackIdsToAdd} onClose={() => setTrackIdsToAdd(null)} />
    </>
  );
}
