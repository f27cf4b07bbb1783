import type { PlaybackMachine } from '@/stores/playback.store';
import type { Toasts } from '@/stores/toast.store';
import type { SettingsService } from '../settings/settings.service';
import type { PlaybackEvent } from './state-machine/events';

/** Returns a function that dispatches a removal and offers Undo until the queue is edited again. */
export function createUndoableRemover(
  { store, dispatchEvent }: PlaybackMachine,
  { toasts, settings }: { toasts: Toasts; settings: SettingsService },
) {
  return function removeWithUndo(removal: PlaybackEvent, message: string): void {
    const previousItems = store.getState().queue.items;
    dispatchEvent(removal);
    const remainingItems = store.getState().queue.items;
    if (remainingItems === previousItems) return;

    function undoRemoval(): void {
      if (store.getState().queue.items !== remainingItems) return;
      dispatchEvent({ type: 'restoreItems', items: previousItems });
    }
    toasts.showToast({
      message,
      action: { label: settings.translate('common.undo'), onPress: undoRemoval },
    });

    const { toast } = toasts.store.getState();
    const unsubscribe = store.subscribe(({ queue }) => {
      if (queue.items === remainingItems) return;
      unsubscribe();
      if (toast !== null) toasts.dismissToast(toast.id);
    });
  };
}
