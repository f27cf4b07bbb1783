import { formatSwitchProgress } from '@/components/storage/format-switch-progress';
import { Button, ProgressBanner } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { formatByteSize } from '@/lib/format-byte-size';
import type { StorageSwitchState } from '@/services/storage-switch/storage-switch.types';
import { SwitchCardLayout } from './SwitchCardLayout';
import { CopiedCard, DeletedCard } from './SwitchResultCards';

/** A switch that is running, paused or finished. */
export function SwitchCard({ state }: { state: StorageSwitchState }) {
  const { storageSwitch } = useServices();
  const translator = useTranslation();
  const { translate } = translator;
  const stopButton = (
    <Button
      variant="secondary"
      label={translate('storageSwitch.stop')}
      onPress={() => void storageSwitch.closeSwitch()}
    />
  );

  switch (state.status) {
    case 'copying':
    case 'uploading':
    case 'deleting': {
      const { status, target } = state;
      const title = translate(
        status === 'copying'
          ? `storageSwitch.copying.title.${target}`
          : `storageSwitch.${status}.title`,
      );
      const message = translate(`storageSwitch.${status}.message`);
      return (
        <SwitchCardLayout target={target} tone="running" title={title} message={message}>
          <ProgressBanner {...formatSwitchProgress(state, translator)} />
          {stopButton}
        </SwitchCardLayout>
      );
    }
    case 'cancelling': {
      const title = translate('storageSwitch.cancelling');
      return <SwitchCardLayout target={state.target} tone="paused" title={title} />;
    }
    case 'interrupted': {
      const { target, interruption } = state;
      const missingBytes = 'missingBytes' in interruption ? interruption.missingBytes : 0;
      const message = translate(`storageSwitch.interrupted.${interruption.reason}`, {
        size: formatByteSize(missingBytes, translator),
      });
      const title = translate('storageSwitch.interrupted.title');
      return (
        <SwitchCardLayout target={target} tone="paused" title={title} message={message}>
          <Button
            label={translate('common.retry')}
            onPress={() => void storageSwitch.resumeSwitch()}
          />
          {stopButton}
        </SwitchCardLayout>
      );
    }
    case 'copied':
      return <CopiedCard {...state} />;
    case 'deleted':
      return <DeletedCard {...state} />;
    default:
      return null;
  }
}
