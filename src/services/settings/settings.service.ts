import { createStore, type StoreApi } from 'zustand/vanilla';
import { createTranslator, resolveLanguage, type Translator } from '@/i18n';
import type { Device } from '@/ports/device';
import type { KeyValueStorage } from '@/ports/key-value-storage';
import type { Toasts } from '@/stores/toast.store';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings.schema';
import { createStoredValue } from './stored-value';

export interface SettingsService {
  store: StoreApi<Settings>;
  /** Holds the translator of the current language. */
  translatorStore: StoreApi<Translator>;
  /** Translates into the language that is current at call time. */
  translate: Translator['translate'];
  start(): Promise<void>;
  /** Applies `changes` at once and stores them. A failed write shows a toast. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

interface Dependencies {
  keyValueStorage: KeyValueStorage;
  device: Device;
  toasts: Toasts;
}

export function createSettingsService({
  keyValueStorage,
  device,
  toasts,
}: Dependencies): SettingsService {
  const storedSettings = createStoredValue(keyValueStorage, 'settings', settingsSchema);
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);
  const getLanguage = () => resolveLanguage(store.getState().language, device.getLanguageCodes());
  const translatorStore = createStore<Translator>(() => createTranslator(getLanguage()));
  const translate: Translator['translate'] = (key, parameters) =>
    translatorStore.getState().translate(key, parameters);

  function refreshTranslator(): void {
    const language = getLanguage();
    if (language !== translatorStore.getState().language) {
      translatorStore.setState(createTranslator(language));
    }
  }

  store.subscribe(refreshTranslator);
  // Android changes the system language without restarting the app.
  device.subscribe(refreshTranslator);

  return {
    store,
    translatorStore,
    translate,
    async start() {
      const result = await storedSettings.loadValue();
      if (result.status === 'loaded') store.setState(result.value);
      if (result.status === 'unreadable') {
        toasts.showToast({ message: translate('common.settingsUnreadable'), tone: 'error' });
      }
    },
    async updateSettings(changes) {
      store.setState(changes);
      try {
        await storedSettings.saveValue(store.getState());
      } catch {
        toasts.showToast({ message: translate('common.saveFailed'), tone: 'error' });
      }
    },
  };
}
