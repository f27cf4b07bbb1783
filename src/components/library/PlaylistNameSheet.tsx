import { NamePromptSheet } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import {
  MAX_PLAYLIST_NAME_LENGTH,
  findPlaylistNameProblem,
} from '@/services/playlists/playlist-name';

interface PlaylistNameSheetProps {
  isVisible: boolean;
  /** The name to change. Without it, the sheet names a new playlist. */
  currentName?: string;
  onClose: () => void;
  /** Receives a valid name. */
  onSubmit: (name: string) => Promise<void>;
}

export function PlaylistNameSheet({ currentName, onSubmit, ...props }: PlaylistNameSheetProps) {
  const { translate } = useTranslation();
  const isRenaming = currentName !== undefined;

  async function submitName(name: string): Promise<string | void> {
    const problem = findPlaylistNameProblem(name);
    if (problem === 'blank') return translate('ui.nameRequired');
    if (problem === 'tooLong') {
      return translate('playlists.nameTooLong', { count: MAX_PLAYLIST_NAME_LENGTH });
    }
    return onSubmit(name);
  }

  return (
    <NamePromptSheet
      {...props}
      title={translate(isRenaming ? 'playlists.rename' : 'playlists.new')}
      label={translate('playlists.nameLabel')}
      initialName={currentName ?? ''}
      submitLabel={translate(isRenaming ? 'common.save' : 'playlists.create')}
      onSubmit={submitName}
    />
  );
}
