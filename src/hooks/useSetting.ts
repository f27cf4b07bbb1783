import { useStore } from 'zustand';
import type { Settings } from '@/services/settings/settings.schema';
import { useServices } from './useServices';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().settings.store, (settings) => settings[name]);
}
