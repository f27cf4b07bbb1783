import { use, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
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

  // This runs before the host mounts the content, so a field with `autoFocus` keeps its keyboard.
  useLayoutEffect(() => {
    if (!isVisible) return undefined;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isVisible]);

  return null;
}
