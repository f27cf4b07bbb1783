import { useStore } from 'zustand';
import { ActionList, BottomSheet, Button, type Action } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { useSleepMinuteCount } from './useSleepMinuteCount';

const MINUTE_COUNTS = [5, 15, 30, 45, 60, 90];

export function SleepTimerSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}) {
  const { sleepTimer } = useServices();
  const { translate } = useTranslation();
  const timer = useStore(sleepTimer.store, (state) => state.timer);
  const remainingMinuteCount = useSleepMinuteCount();
  const formatMinutes = (count: number) => translate('player.sleep.minutes', { count });

  function getSubtitle(): string {
    if (timer === null) return translate('player.sleep.description');
    if (timer.type === 'endOfTrack') return translate('player.sleep.pausesAtEnd');
    return translate('player.sleep.remaining', { duration: formatMinutes(remainingMinuteCount) });
  }

  const closeAfter = (runAction: () => void) => () => {
    runAction();
    onClose();
  };
  const actions: Action[] = [
    {
      label: translate('player.sleep.endOfTrack'),
      isSelected: timer?.type === 'endOfTrack',
      onPress: closeAfter(sleepTimer.pauseAtEndOfTrack),
    },
    ...MINUTE_COUNTS.map((minuteCount) => ({
      label: formatMinutes(minuteCount),
      isSelected: timer?.type === 'countdown' && timer.minuteCount === minuteCount,
      onPress: closeAfter(() => sleepTimer.startCountdown(minuteCount)),
    })),
  ];

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={translate('player.sleep.title')}
      subtitle={getSubtitle()}
      footer={
        timer ? (
          <Button
            variant="secondary"
            label={translate('player.sleep.turnOff')}
            onPress={closeAfter(sleepTimer.cancelTimer)}
          />
        ) : undefined
      }
    >
      <ActionList actions={actions} />
    </BottomSheet>
  );
}
