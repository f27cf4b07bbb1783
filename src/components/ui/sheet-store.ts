import { createContext, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

export interface SheetContent {
  onClose: () => void;
  title?: string | undefined;
  subtitle?: string | undefined;
  /** Shown after the title. */
  accessory?: ReactNode;
  /** Shown above the title, or in its place. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** `false` gives a full-height sheet whose children supply their own list and padding. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export interface SheetEntry {
  /** Unique per opening, so a reopened sheet starts with fresh state. */
  key: number;
  ownerId: string;
  content: SheetContent;
  /** `false` during the exit animation. */
  isOpen: boolean;
}

interface SheetState {
  entries: SheetEntry[];
  /** Opens the sheet of `ownerId`, or updates its content when it is open. */
  showSheet(ownerId: string, content: SheetContent): void;
  hideSheet(ownerId: string): void;
  removeSheet(key: number): void;
}

export function createSheetStore() {
  let nextKey = 1;
  return createStore<SheetState>((setState, getState) => {
    const findOpenEntry = (ownerId: string) =>
      getState().entries.find((entry) => entry.ownerId === ownerId && entry.isOpen);
    const updateEntry = (key: number, changes: Partial<SheetEntry>) =>
      setState(({ entries }) => ({
        entries: entries.map((entry) => (entry.key === key ? { ...entry, ...changes } : entry)),
      }));

    return {
      entries: [],
      showSheet(ownerId, content) {
        const openEntry = findOpenEntry(ownerId);
        if (openEntry) return updateEntry(openEntry.key, { content });
        const entry = { key: nextKey++, ownerId, content, isOpen: true };
        setState(({ entries }) => ({ entries: [...entries, entry] }));
      },
      hideSheet(ownerId) {
        const openEntry = findOpenEntry(ownerId);
        if (openEntry) updateEntry(openEntry.key, { isOpen: false });
      },
      removeSheet: (key) =>
        setState(({ entries }) => ({ entries: entries.filter((entry) => entry.key !== key) })),
    };
  });
}

export const SheetStoreContext = createContext<ReturnType<typeof createSheetStore> | null>(null);
