import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { NoticeBanner, ProgressBanner } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';

const FINAL_COUNT_DURATION_MS = 1500;
/** A smaller scan, as follows each cloud download, would only shift the list for a moment. */
const MIN_REPORTED_FILE_COUNT = 3;

/** Returns true while `isActive` is true, and for `durationMs` afterwards. */
function useExtendedFlag(isActive: boolean, durationMs: number): boolean {
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive && !wasActive) setWasActive(true);

  useEffect(() => {
    if (isActive) return undefined;
    const timeout = setTimeout(() => setWasActive(false), durationMs);
    return () => clearTimeout(timeout);
  }, [isActive, durationMs]);

  return wasActive;
}

/** The progress of an import or a scan, or the failure of a scan. */
export function LibraryBanner() {
  const { importer, scan } = useServices();
  const { translate } = useTranslation();
  const importState = useStore(importer.store);
  const { status, indexedCount, totalCount } = useStore(scan.store);
  const showsScanProgress = useExtendedFlag(
    status === 'indexing' && totalCount >= MIN_REPORTED_FILE_COUNT,
    FINAL_COUNT_DURATION_MS,
  );

  if (importState.status === 'preparing') {
    return (
      <ProgressBanner
        label={translate('importing.preparing')}
        fraction={null}
        onCancel={importer.cancelImport}
      />
    );
  }
  if (importState.status === 'copying') {
    const { processedCount, totalCount: total, isCancelling } = importState;
    return (
      <ProgressBanner
        label={
          isCancelling
            ? translate('importing.cancelling')
            : translate('importing.progress', { processed: processedCount, total })
        }
        fraction={processedCount / Math.max(1, total)}
        onCancel={isCancelling ? undefined : importer.cancelImport}
      />
    );
  }
  if (status === 'failed') {
    return (
      <NoticeBanner
        message={translate('library.scan.failed')}
        action={{ label: translate('common.retry'), onPress: () => void scan.scanLibrary() }}
      />
    );
  }
  if (!showsScanProgress) return null;
  return (
    <ProgressBanner
      label={translate('library.scan.progress', { indexed: indexedCount, total: totalCount })}
      fraction={indexedCount / Math.max(1, totalCount)}
    />
  );
}
