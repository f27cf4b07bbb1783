import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ConfirmationSheet } from './ConfirmationSheet';
import { TextField } from './TextField';

interface NamePromptProps {
  onClose: () => void;
  title: string;
  label: string;
  initialName?: string;
  submitLabel: string;
  maxLength?: number;
  /** Receives the trimmed, non-blank name. Resolving to an error text keeps the sheet open. */
  onSubmit: (name: string) => Promise<string | void>;
}

function NamePrompt({
  onClose,
  title,
  label,
  initialName = '',
  submitLabel,
  maxLength,
  onSubmit,
}: NamePromptProps) {
  const { translate } = useTranslation();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const trimmedName = name.trim();
  const hasUnsavedText = trimmedName !== '' && trimmedName !== initialName;

  async function submitName(): Promise<void> {
    if (isSaving) return;
    if (trimmedName === '') return setError(translate('ui.nameRequired'));
    setIsSaving(true);
    const errorText = await onSubmit(trimmedName).catch(() => translate('common.saveFailed'));
    setIsSaving(false);
    if (errorText) setError(errorText);
    else onClose();
  }

  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={translate('common.cancel')}
        onPress={onClose}
        style={styles.button}
      />
      <Button label={submitLabel} isBusy={isSaving} onPress={submitName} style={styles.button} />
    </View>
  );

  return (
    <>
      <BottomSheet
        isVisible
        title={title}
        footer={footer}
        onClose={hasUnsavedText ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <TextField
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          submitBehavior="submit"
          label={label}
          error={error}
          maxLength={maxLength}
          defaultValue={initialName}
          onChangeText={(text) => {
            setName(text);
            setError(null);
          }}
          onSubmitEditing={submitName}
        />
      </BottomSheet>
      <ConfirmationSheet
        isVisible={isConfirmingDiscard}
        isDestructive
        title={translate('ui.discardName.title')}
        message={translate('ui.discardName.message', { name: trimmedName })}
        confirmLabel={translate('ui.discardName.confirm')}
        cancelLabel={translate('ui.discardName.cancel')}
        onClose={() => setIsConfirmingDiscard(false)}
        onConfirm={onClose}
      />
    </>
  );
}

export function NamePromptSheet({ isVisible, ...props }: NamePromptProps & { isVisible: boolean }) {
  return isVisible ? <NamePrompt {...props} /> : null;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
