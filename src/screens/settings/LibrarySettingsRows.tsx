import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { StorageSettingsRow } from '@/components/storage/StorageSettingsRow';
import { SettingsRow, SettingsSwitchRow } from '@/components/ui';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';

function RescanRow() {
  const { library, scan, toasts } = useServices();
  const { translate } = useTranslation();
  const { status, indexedCount, totalCount } = useStore(scan.store);
  const [isRescanning, setIsRescanning] = useState(false);
  const { data: summary } = useDatabaseQuery({
    key: ['librarySummary'],
    topics: ['library'],
    loadData: () => library.getTrackSummary({ type: 'all' }),
  });

  async function rescanLibrary(): Promise<void> {
    setIsRescanning(true);
    const result = await scan.scanLibrary();
    setIsRescanning(false);
    toasts.showToast(
      result
        ? { message: translate('library.scan.finished'), tone: 'success' }
        : { message: translate('library.scan.failed'), tone: 'error' },
    );
  }

  function getValue(): string | undefined {
    if (status === 'indexing') {
      return translate('library.scan.progress', { indexed: indexedCount, total: totalCount });
    }
    if (isRescanning) return translate('library.scan.listing');
    return summary && translate('common.songCount', { count: summary.rowCount });
  }

  return (
    <SettingsRow
      label={translate('settings.rescan')}
      value={getValue()}
      hasChevron={false}
      isDisabled={isRescanning}
      onPress={() => void rescanLibrary()}
    />
  );
}

export function LibrarySettingsRows() {
  const { settings } = useServices();
  const { translate } = useTranslation();
  const keepsFiles = useSetting('removeLibraryOnly');
  return (
    <>
      <StorageSettingsRow />
      <SettingsSwitchRow
        label={translate('settings.removeLibraryOnly.label')}
        description={translate(
          keepsFiles ? 'settings.removeLibraryOnly.whenOn' : 'settings.removeLibraryOnly.whenOff',
        )}
        value={keepsFiles}
        onChange={(removeLibraryOnly) => void settings.updateSettings({ removeLibraryOnly })}
      />
      <SettingsRow
        label={translate('settings.removedSongs.title')}
        onPress={() => router.navigate('/removed-songs')}
      />
      <RescanRow />
    </>
  );
}
