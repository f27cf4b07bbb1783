import { router } from 'expo-router';
import { useStore } from 'zustand';
import { SettingsRow } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { formatPresetName } from '@/services/equalizer/format-equalizer';

export function EqualizerSettingsRow() {
  const translator = useTranslation();
  const value = useStore(useServices().equalizer.store, (state) =>
    state.isEnabled ? formatPresetName(state, translator) : translator.translate('equalizer.off'),
  );
  return (
    <SettingsRow
      label={translator.translate('equalizer.title')}
      value={value}
      onPress={() => router.push('/equalizer')}
    />
  );
}
