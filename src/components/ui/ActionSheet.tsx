import { ActionList, type Action } from './ActionList';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

interface ActionSheetProps extends Omit<BottomSheetProps, 'children'> {
  actions: readonly Action[];
}

/** Calls `onClose`, then the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const closingActions = actions.map((action) => ({
    ...action,
    onPress() {
      sheetProps.onClose();
      action.onPress();
    },
  }));
  return (
    <BottomSheet {...sheetProps}>
      <ActionList actions={closingActions} />
    </BottomSheet>
  );
}
