import { useState, type ReactNode } from 'react';
import { formatSongTotals } from '@/components/library/format-library-text';
import { LibraryTab } from '@/components/library/LibraryTab';
import { PagedList } from '@/components/library/PagedList';
import { SongActionsSheet } from '@/components/library/SongActionsSheet';
import { TrackRow } from '@/components/library/TrackRow';
import { useCollectionPlayback } from '@/components/library/useCollectionPlayback';
import { useTrackList } from '@/components/library/useTrackList';
import { IconButton } from '@/components/ui';
import type { Track } from '@/database/library.types';
import { useTranslation } from '@/hooks/useTranslation';

interface TrackListTabProps {
  tabName: 'songs' | 'favorites';
  emptyState: ReactNode;
  /** Shown after the shuffle button. */
  headerButton?: ReactNode;
}

export function TrackListTab({ tabName, emptyState, headerButton }: TrackListTabProps) {
  const { translate } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [actionsTrack, setActionsTrack] = useState<Track | null>(null);
  const collection = { type: tabName === 'songs' ? 'all' : 'favorites' } as const;
  const query = useTrackList(collection, searchText);
  const rowCount = query.data?.summary.rowCount ?? 0;
  const { playTrack, playShuffled } = useCollectionPlayback({
    collection,
    search: query.data?.search ?? '',
  });

  return (
    <>
      <LibraryTab
        title={translate(`library.tabs.${tabName}`)}
        getSubtitle={({ summary }) => formatSongTotals(rowCount, summary.durationMs, translate)}
        headerButtons={
          <>
            {rowCount > 0 && (
              <IconButton
                icon="shuffle"
                label={translate('library.shuffle')}
                onPress={playShuffled}
              />
            )}
            {headerButton}
          </>
        }
        searchText={searchText}
        searchPlaceholder={translate(`library.search.${tabName}`)}
        onSearchTextChange={setSearchText}
        query={query}
        rowCount={rowCount}
        isFilledByScan={tabName === 'songs'}
        emptyState={emptyState}
        renderList={(list, listProps) => (
          <PagedList
            {...listProps}
            hasIndexStrip
            list={list}
            renderRow={(track) => (
              <TrackRow track={track} onPress={playTrack} onShowActions={setActionsTrack} />
            )}
          />
        )}
      />
      <SongActionsSheet track={actionsTrack} onClose={() => setActionsTrack(null)} />
    </>
  );
}
