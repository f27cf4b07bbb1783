import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SheetStoreContext, createSheetStore } from './sheet-store';
import { SheetPanel } from './SheetPanel';
import { ToastHost } from './ToastHost';

interface OverlayHostProps {
  /** Only the host of the focused screen shows toasts and handles the back button. */
  isFocused?: boolean;
  /** The height of the controls at the bottom of the screen that a toast must not cover. */
  toastBottomOffset?: number | undefined;
  /** For a screen whose main controls fill the bottom. */
  hasToastsAtTop?: boolean;
  children: ReactNode;
}

/**
 * Draws sheets and toasts over one root screen. Each root screen has its own host, because iOS
 * presents a modal screen above every sibling view and cannot stack sibling native modals.
 */
export function OverlayHost({
  isFocused = true,
  toastBottomOffset,
  hasToastsAtTop = false,
  children,
}: OverlayHostProps) {
  const [sheetStore] = useState(createSheetStore);
  const { entries, removeSheet } = useStore(sheetStore);
  const topEntry = entries.filter((entry) => entry.isOpen).at(-1);

  return (
    <SheetStoreContext value={sheetStore}>
      <View collapsable={false} aria-hidden={topEntry !== undefined} style={styles.content}>
        {children}
      </View>
      {entries.map((entry) => (
        <SheetPanel
          key={entry.key}
          entry={entry}
          isActive={isFocused && entry === topEntry}
          onExited={removeSheet}
        />
      ))}
      {isFocused && (
        <ToastHost
          isAtTop={hasToastsAtTop || topEntry !== undefined}
          bottomOffset={toastBottomOffset}
        />
      )}
    </SheetStoreContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
