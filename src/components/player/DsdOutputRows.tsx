import { useState } from 'react';
import { useStore } from 'zustand';
import { SegmentedControl, SettingsRow } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslation } from '@/hooks/useTranslation';
import type { DsdOutput } from '@/ports/audio-engine';
import { DopSetupSheet } from './DopSetupSheet';

const OPTIONS: { value: DsdOutput; label: string }[] = [
  { value: 'dop', label: 'DoP' },
  { value: 'pcm', label: 'PCM' },
];

function useDopAvailability() {
  const { route, canRouteCarryDop } = useStore(useServices().sound.store);
  const confirmedRouteIds = useSetting('dopConfirmedRouteIds');
  if (route?.kind !== 'usb') return 'needsDac';
  if (!canRouteCarryDop) return 'cannotCarry';
  return confirmedRouteIds.includes(route.id) ? 'confirmed' : 'needsConfirmation';
}

export function DsdOutputRows() {
  const { settings, sound } = useServices();
  const { translate } = useTranslation();
  const dsdOutput = useSetting('dsdOutput');
  const name = useStore(sound.store, (state) => state.route?.name ?? '');
  const availability = useDopAvailability();
  const status = dsdOutput === 'dop' ? availability : 'pcmDescription';
  const [isSetupVisible, setSetupVisible] = useState(false);
  const label = translate('sound.dsd.title');

  function selectOutput(nextOutput: DsdOutput): void {
    void settings.updateSettings({ dsdOutput: nextOutput });
    if (nextOutput === 'dop' && availability === 'needsConfirmation') setSetupVisible(true);
  }

  return (
    <>
      <SettingsRow
        label={label}
        description={translate(`sound.dsd.${status}`, { name })}
        accessory={
          <SegmentedControl
            isCompact
            label={label}
            options={OPTIONS}
            value={dsdOutput}
            onChange={selectOutput}
          />
        }
      />
      {status === 'needsConfirmation' && (
        <SettingsRow
          label={translate('sound.dsd.setUp', { name })}
          onPress={() => setSetupVisible(true)}
        />
      )}
      {status === 'confirmed' && (
        <SettingsRow
          label={translate('sound.dsd.revoke', { name })}
          hasChevron={false}
          isDestructive
          onPress={() => void sound.revokeDop()}
        />
      )}
      <DopSetupSheet isVisible={isSetupVisible} onClose={() => setSetupVisible(false)} />
    </>
  );
}
