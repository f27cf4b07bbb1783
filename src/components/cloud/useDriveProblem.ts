import { useStore } from 'zustand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';

export interface DriveProblem {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** Describes why the cloud songs are hidden. It is `null` for a user who never used the drive. */
export function useDriveProblem(): DriveProblem | null {
  const { cloud, scan } = useServices();
  const { translate } = useTranslation();
  const availability = useStore(cloud.store, (state) => state.drive?.availability);
  const isUnavailable = useStore(scan.store, (state) => state.unavailableRoots.includes('cloud'));
  const isActiveStorage = useSetting('storageMode') === 'cloud';
  const { data: hasCloudTracks } = useDatabaseQuery({
    key: ['hasCloudTracks'],
    topics: ['library'],
    loadData: cloud.hasCloudTracks,
    isEnabled: isUnavailable,
  });
  if (!isUnavailable || !(isActiveStorage || hasCloudTracks)) return null;

  const needsDirectory = availability === 'revoked' || availability === 'notChosen';
  const otherProblem = availability === 'signedOut' ? 'signedOut' : 'unreadable';
  const problem = needsDirectory ? 'revoked' : otherProblem;
  return {
    title: translate(`cloud.problem.${problem}.title`),
    message: translate(`cloud.problem.${problem}.message`),
    action: needsDirectory
      ? { label: translate('cloud.directory.choose'), onPress: () => void cloud.chooseDirectory() }
      : { label: translate('cloud.problem.checkAgain'), onPress: () => void scan.scanLibrary() },
  };
}
