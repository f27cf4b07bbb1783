import type { Translator } from '@/i18n';
import type { SwitchProgress } from '@/services/storage-switch/storage-switch.types';

/** Returns the label and fraction of a progress banner. */
export function formatSwitchProgress(
  { status, completedCount, totalCount, fraction }: SwitchProgress,
  { translate, formatNumber }: Translator,
): { label: string; fraction: number | null } {
  if (totalCount === 0) return { label: translate('storageSwitch.preparing'), fraction: null };
  const counts = { completed: formatNumber(completedCount), total: formatNumber(totalCount) };
  return { label: translate(`storageSwitch.progress.${status}`, counts), fraction };
}
