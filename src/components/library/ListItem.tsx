import type { ReactNode } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';

interface ListItemProps {
  onPress: () => void;
  /** Runs on a long press, and as an accessibility action. */
  onShowActions: () => void;
  feedback?: 'scale' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row or tile that opens on a press and has an action sheet. */
export function ListItem({
  onPress,
  onShowActions,
  feedback = 'highlight',
  ...props
}: ListItemProps) {
  const { translate } = useTranslation();
  return (
    <Touchable
      {...props}
      feedback={feedback}
      onPress={() => {
        // After a search, the keyboard would cover the player bar.
        Keyboard.dismiss();
        onPress();
      }}
      onLongPress={onShowActions}
      accessibilityActions={[{ name: 'showActions', label: translate('ui.moreActions') }]}
      onAccessibilityAction={onShowActions}
    />
  );
}
