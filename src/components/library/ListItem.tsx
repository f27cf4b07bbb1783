import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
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
export function ListItem({ onShowActions, feedback = 'highlight', ...props }: ListItemProps) {
  const { translate } = useTranslation();
  return (
    <Touchable
      {...props}
      feedback={feedback}
      onLongPress={onShowActions}
      accessibilityActions={[{ name: 'showActions', label: translate('ui.moreActions') }]}
      onAccessibilityAction={onShowActions}
    />
  );
}
