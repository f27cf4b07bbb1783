import { StyleSheet, View } from 'react-native';
import { BottomSheet, Button, Text, TextField } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useTranslation } from '@/hooks/useTranslation';
import { MAX_PLAYLIST_NAME_LENGTH } from '@/services/playlists/playlist-name';
import { colors, radii, spacing, typography } from '@/theme';
import { useImportForm, type ImportFormError } from './useImportForm';

const EXAMPLE_TEXT = 'GraphicEQ: 20 -1.5; 1000 2; …';

function ImportError({ title, detail }: ImportFormError) {
  useAnnouncement(detail === undefined ? title : `${title}. ${detail}`);
  return (
    <View accessible role="alert" style={styles.error}>
      <Text variant="captionStrong" color="error">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

interface ImportSheetProps {
  isVisible: boolean;
  onImported: () => void;
  onClose: () => void;
}

export function ImportSheet({ isVisible, onImported, onClose }: ImportSheetProps) {
  const { translate } = useTranslation();
  const isCompact = useIsCompactHeight();
  const form = useImportForm(() => {
    onClose();
    onImported();
  });

  // The error is pinned with the button, so that the keyboard cannot hide it.
  const footer = (
    <>
      {form.error && <ImportError {...form.error} />}
      <Button
        label={translate('equalizer.import.submit')}
        isDisabled={form.text.trim() === ''}
        isBusy={form.isImporting}
        onPress={form.importText}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={translate('equalizer.import.title')}
      footer={footer}
      onClose={onClose}
    >
      <View style={styles.form}>
        <Text color="textSecondary">{translate('equalizer.import.subtitle')}</Text>
        <View style={styles.sources}>
          <Button
            variant="secondary"
            icon="clipboard-outline"
            label={translate('equalizer.import.paste')}
            onPress={form.pasteText}
            style={styles.source}
          />
          <Button
            variant="secondary"
            icon="document-text-outline"
            label={translate('equalizer.import.chooseFile')}
            onPress={form.chooseFile}
            style={styles.source}
          />
        </View>
        <TextField
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          label={translate('equalizer.import.text')}
          placeholder={EXAMPLE_TEXT}
          value={form.text}
          onChangeText={form.changeText}
          style={[styles.text, isCompact && styles.compactText]}
        />
        <TextField
          enterKeyHint="done"
          label={translate('equalizer.presetName')}
          placeholder={translate('equalizer.import.defaultName')}
          maxLength={MAX_PLAYLIST_NAME_LENGTH}
          value={form.name}
          onChangeText={form.setName}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  source: { flexGrow: 1 },
  text: { ...typography.mono, maxHeight: 128 },
  compactText: { minHeight: 60, maxHeight: 60 },
  error: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.errorFill,
  },
});
