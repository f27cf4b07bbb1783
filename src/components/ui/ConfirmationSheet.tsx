import { useTranslation } from '@/hooks/useTranslation';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmationSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Called after `onClose`. */
  onConfirm: () => void;
  isDestructive?: boolean;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  ...sheetProps
}: ConfirmationSheetProps) {
  const { translate } = useTranslation();
  const footer = (
    <>
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        onPress={() => {
          sheetProps.onClose();
          onConfirm();
        }}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? translate('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <BottomSheet {...sheetProps} footer={footer}>
      <Text color="textSecondary">{message}</Text>
    </BottomSheet>
  );
}
