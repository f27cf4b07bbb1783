import { router } from 'expo-router';
import { useStore } from 'zustand';
import { DownloadBanner } from '@/components/cloud/DownloadBanner';
import { DriveProblemCard } from '@/components/cloud/DriveProblemCard';
import type { DriveProblem } from '@/components/cloud/useDriveProblem';
import { NoticeBanner, ProgressBanner } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { formatSwitchProgress } from './format-switch-progress';

function SwitchBanner() {
  const translator = useTranslation();
  const { translate } = translator;
  const state = useStore(useServices().storageSwitch.store);
  const action = {
    label: translate('cloud.banner.review'),
    onPress: () => router.navigate('/storage'),
  };

  switch (state.status) {
    case 'copying':
    case 'uploading':
    case 'deleting':
      return <ProgressBanner {...formatSwitchProgress(state, translator)} />;
    case 'interrupted':
      return <NoticeBanner message={translate('cloud.banner.switchPaused')} action={action} />;
    case 'copied':
      return (
        <NoticeBanner
          icon="checkmark-circle-outline"
          color="success"
          message={translate('cloud.banner.switchCopied')}
          action={action}
        />
      );
    default:
      return null;
  }
}

/** Above the library's lists: a problem with the drive, or else the running transfers. */
export function StorageBanners({ problem }: { problem: DriveProblem | null }) {
  if (problem) return <DriveProblemCard {...problem} />;
  return (
    <>
      <SwitchBanner />
      <DownloadBanner />
    </>
  );
}
