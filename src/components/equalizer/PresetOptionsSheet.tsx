import { useState } from 'react';
import {
  ActionList,
  BottomSheet,
  ConfirmationSheet,
  NamePromptSheet,
  type Action,
} from '@/components/ui';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import type { EqualizerPreset } from '@/services/equalizer/equalizer.types';
import { MAX_PLAYLIST_NAME_LENGTH } from '@/services/playlists/playlist-name';

interface PresetOptionsSheetProps {
  preset: EqualizerPreset;
  isEdited: boolean;
  onClose: () => void;
}

export function PresetOptionsSheet({ preset, isEdited, onClose }: PresetOptionsSheetProps) {
  const { equalizer } = useServices();
  const { translate } = useTranslation();
  const runSave = useSaveAction();
  const [step, setStep] = useState<'options' | 'rename' | 'delete'>('options');

  const discardAction: Action = {
    icon: 'arrow-undo-outline',
    label: translate('equalizer.discardEdits'),
    onPress() {
      onClose();
      equalizer.selectPreset(preset.id);
    },
  };
  const userPresetActions: Action[] = [
    { icon: 'pencil-outline', label: translate('common.rename'), onPress: () => setStep('rename') },
    {
      icon: 'trash-outline',
      label: translate('equalizer.deletePreset'),
      isDestructive: true,
      onPress: () => setStep('delete'),
    },
  ];

  return (
    <>
      <BottomSheet isVisible={step === 'options'} title={preset.name} onClose={onClose}>
        <ActionList
          actions={[
            ...(isEdited ? [discardAction] : []),
            ...(preset.isBuiltIn ? [] : userPresetActions),
          ]}
        />
      </BottomSheet>
      <NamePromptSheet
        isVisible={step === 'rename'}
        title={translate('equalizer.renamePreset')}
        label={translate('equalizer.presetName')}
        initialName={preset.name}
        maxLength={MAX_PLAYLIST_NAME_LENGTH}
        submitLabel={translate('common.save')}
        onSubmit={(name) => equalizer.renamePreset(preset.id, name)}
        onClose={onClose}
      />
      <ConfirmationSheet
        isVisible={step === 'delete'}
        isDestructive
        title={translate('equalizer.deletePresetTitle', { name: preset.name })}
        message={translate('equalizer.deletePresetMessage')}
        confirmLabel={translate('common.delete')}
        onConfirm={() => runSave(() => equalizer.deletePreset(preset.id))}
        onClose={onClose}
      />
    </>
  );
}
