import { useStore } from 'zustand';
import { ProgressBanner } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';

/** The progress of the downloads that the user asked for, while there are any. */
export function DownloadBanner() {
  const { cloud } = useServices();
  const { translate, formatNumber } = useTranslation();
  const batch = useStore(cloud.store, (state) => state.batch);
  if (batch === null) return null;

  const { completedCount, totalCount } = batch;
  return (
    <ProgressBanner
      label={translate('cloud.download.progress', {
        completed: formatNumber(completedCount),
        total: formatNumber(totalCount),
      })}
      fraction={completedCount / totalCount}
      onCancel={cloud.cancelDownloads}
    />
  );
}
