import { ImportButton } from '@/components/importing/ImportButton';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { TrackListTab } from './TrackListTab';

export function SongsScreen() {
  return (
    <TrackListTab tabName="songs" emptyState={<EmptyLibrary />} headerButton={<ImportButton />} />
  );
}
