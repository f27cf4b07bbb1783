import { useState } from 'react';
import { ConfirmationSheet } from '@/components/ui';
import type { Track } from '@/database/library.types';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';

interface RemoveTrackSheetProps {
  /** `null` hides the sheet. */
  track: Track | null;
  onClose: () => void;
}

/** Confirms a removal once, and a file deletion twice. */
export function RemoveTrackSheet({ track, onClose }: RemoveTrackSheetProps) {
  const { library, toasts } = useServices();
  const { translate } = useTranslation();
  const runSave = useSaveAction();
  const keepsFile = useSetting('removeLibraryOnly');
  const [trackToDelete, setTrackToDelete] = useState<Track | null>(null);

  async function removeTrack({ id, title }: Track): Promise<void> {
    await library.removeTracks([id]);
    toasts.showToast({
      message: translate('library.remove.removed', { title }),
      action: {
        label: translate('common.undo'),
        onPress: () => runSave(() => library.restoreTracks([id])),
      },
    });
  }

  async function deleteFile({ id, title }: Track): Promise<void> {
    try {
      await library.deleteTrackFiles([id]);
      toasts.showToast({ message: translate('library.remove.deleted', { title }) });
    } catch {
      toasts.showToast({ message: translate('library.remove.deleteFailed'), tone: 'error' });
    }
  }

  return (
    <>
      {track && (
        <ConfirmationSheet
          isVisible
          isDestructive
          title={translate('library.remove.title', { title: track.title })}
          message={translate(keepsFile ? 'library.remove.keepsFile' : 'library.remove.deletesFile')}
          confirmLabel={translate(keepsFile ? 'library.remove.confirm' : 'library.remove.continue')}
          onClose={onClose}
          onConfirm={() =>
            keepsFile ? runSave(() => removeTrack(track)) : setTrackToDelete(track)
          }
        />
      )}
      {trackToDelete && (
        <ConfirmationSheet
          isVisible
          isDestructive
          title={translate('library.remove.deleteTitle')}
          message={translate(`library.remove.deleteMessage.${trackToDelete.storage}`, {
            path: trackToDelete.relativePath,
          })}
          confirmLabel={translate('library.remove.deleteConfirm')}
          onClose={() => setTrackToDelete(null)}
          onConfirm={() => void deleteFile(trackToDelete)}
        />
      )}
    </>
  );
}
