import { useStore } from 'zustand';
import type { PlaybackState } from '@/services/playback/playback.types';
import { useServices } from './useServices';

/** The position changes 4 times a second, so select only what the component draws. */
export function usePlayback<Value>(selectValue: (state: PlaybackState) => Value): Value {
  return useStore(useServices().playback.store, selectValue);
}
