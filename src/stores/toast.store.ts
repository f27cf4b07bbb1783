import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastContent {
  /** Translated text. */
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastContent {
  id: number;
}

export interface Toasts {
  store: StoreApi<{ toast: Toast | null }>;
  /** Replaces the visible toast. */
  showToast(content: ToastContent): void;
  dismissToast(id: number): void;
}

export function createToasts(): Toasts {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  let nextId = 1;
  return {
    store,
    showToast: (content) => store.setState({ toast: { ...content, id: nextId++ } }),
    dismissToast(id) {
      if (store.getState().toast?.id === id) store.setState({ toast: null });
    },
  };
}
