import { useStore } from 'zustand';
import { ProgressBanner } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';

/** The progress of the downloads that the user asked for, while there are any. */
export function DownloadBanner() {
  const { cloud } = useServices();
  const { translate, formatNumber } = useTranslation();
  const { batch, progressByPath } = useStore(cloud.store);
  if (batch === null) return null;

  const { completedCount, totalCount, activePaths } = batch;
  const partialCount = activePaths.reduce((sum, path) => sum + (progressByPath.get(path) ?? 0), 0);
  return (
    <ProgressBanner
      label={translate('cloud.download.progress', {
        completed: formatNumber(completedCount),
        total: formatNumber(totalCount),
      })}
      fraction={(completedCount + partialCount) / totalCount}
      onCancel={cloud.cancelDownloads}
    />
  );
}
