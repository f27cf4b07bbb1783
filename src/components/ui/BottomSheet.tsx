import { use, useId, useLayoutEffect } from 'react';
import { SheetStoreContext, type SheetContent } from './sheet-store';

export interface BottomSheetProps extends SheetContent {
  isVisible: boolean;
}

/** Renders its content in the nearest `OverlayHost`, so it can be declared at any depth. */
export function BottomSheet({ isVisible, ...content }: BottomSheetProps) {
  const sheetStore = use(SheetStoreContext);
  if (sheetStore === null) throw new Error('BottomSheet was rendered outside OverlayHost');
  const { showSheet, hideSheet } = sheetStore.getState();
  const ownerId = useId();

  useLayoutEffect(() => {
    if (isVisible) showSheet(ownerId, content);
    else hideSheet(ownerId);
  });
  useLayoutEffect(() => () => hideSheet(ownerId), [hideSheet, ownerId]);

  return null;
}
