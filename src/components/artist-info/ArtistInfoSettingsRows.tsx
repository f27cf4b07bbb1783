import { router } from 'expo-router';
import { useState } from 'react';
import { ConfirmationSheet, SettingsRow } from '@/components/ui';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { formatByteSize } from '@/lib/format-byte-size';

export function ArtistInfoSettingsRows() {
  const { artistInfo, toasts } = useServices();
  const translator = useTranslation();
  const { translate } = translator;
  const runSave = useSaveAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: sizeBytes = 0 } = useDatabaseQuery({
    key: ['artistCacheSize'],
    topics: ['artistInfo'],
    loadData: artistInfo.getCacheSizeBytes,
  });
  const size = formatByteSize(sizeBytes, translator);

  async function clearCache(): Promise<void> {
    await artistInfo.clearCache();
    toasts.showToast({ message: translate('artistInfo.cacheCleared'), tone: 'success' });
  }

  return (
    <>
      <SettingsRow
        label={translate('artistInfo.sources.title')}
        onPress={() => router.push('/artist-sources')}
      />
      <SettingsRow
        label={translate('artistInfo.clearCache')}
        value={sizeBytes > 0 ? size : translate('artistInfo.cacheEmpty')}
        onPress={sizeBytes > 0 ? () => setIsConfirming(true) : undefined}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        title={translate('artistInfo.clearCacheTitle')}
        message={translate('artistInfo.clearCacheMessage', { size })}
        confirmLabel={translate('artistInfo.clearCacheConfirm')}
        onConfirm={() => void runSave(clearCache)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
