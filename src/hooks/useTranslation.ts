import { useStore } from 'zustand';
import type { Translator } from '@/i18n';
import { useServices } from './useServices';

export function useTranslation(): Translator {
  return useStore(useServices().settings.translatorStore);
}
