import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { Device } from '@/ports/device';

export const phoneDevice: Device = {
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  getCurrentTimeMs: () => Date.now(),
  createUuid: randomUUID,
  subscribe(listener) {
    // iOS also passes through `inactive`, for example under Control Center, which is neither event.
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        wasInBackground = true;
        listener({ type: 'enteredBackground' });
      } else if (state === 'active' && wasInBackground) {
        wasInBackground = false;
        listener({ type: 'enteredForeground' });
      }
    });
    return () => subscription.remove();
  },
};
