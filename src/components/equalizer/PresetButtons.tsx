import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheet, Button, NamePromptSheet } from '@/components/ui';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { MAX_PLAYLIST_NAME_LENGTH } from '@/services/playlists/playlist-name';
import { spacing } from '@/theme';
import { ImportSheet } from './ImportSheet';

interface PresetButtonsProps {
  /** The name of the user's preset that has unsaved edits, which saving can overwrite. */
  editedPresetName: string | null;
  onImported: () => void;
}

export function PresetButtons({ editedPresetName, onImported }: PresetButtonsProps) {
  const { equalizer, toasts } = useServices();
  const { translate } = useTranslation();
  const runSave = useSaveAction();
  const [openSheet, setOpenSheet] = useState<'saveOptions' | 'name' | 'import' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const showSavedToast = () =>
    toasts.showToast({ message: translate('equalizer.presetSaved'), tone: 'success' });

  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={translate('equalizer.savePreset')}
        onPress={() => setOpenSheet(editedPresetName === null ? 'name' : 'saveOptions')}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon="download-outline"
        label={translate('equalizer.import.title')}
        onPress={() => setOpenSheet('import')}
        style={styles.button}
      />
      <ActionSheet
        isVisible={openSheet === 'saveOptions'}
        title={translate('equalizer.savePreset')}
        onClose={closeSheet}
        actions={[
          {
            icon: 'checkmark',
            label: translate('equalizer.updatePreset', { name: editedPresetName ?? '' }),
            onPress: () => runSave(() => equalizer.updateActivePreset().then(showSavedToast)),
          },
          {
            icon: 'add',
            label: translate('equalizer.saveAsNewPreset'),
            onPress: () => setOpenSheet('name'),
          },
        ]}
      />
      <NamePromptSheet
        isVisible={openSheet === 'name'}
        title={translate('equalizer.newPreset')}
        label={translate('equalizer.presetName')}
        maxLength={MAX_PLAYLIST_NAME_LENGTH}
        submitLabel={translate('common.save')}
        onSubmit={(name) => equalizer.saveNewPreset(name).then(showSavedToast)}
        onClose={closeSheet}
      />
      <ImportSheet
        isVisible={openSheet === 'import'}
        onImported={onImported}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, flexShrink: 1 },
});
