import type { IconName } from '@/components/ui';
import { createEventEmitter } from '@/lib/event-emitter';

export const TABS = [
  { name: 'songs', path: '/', icon: 'musical-notes' },
  { name: 'albums', path: '/albums', icon: 'albums' },
  { name: 'artists', path: '/artists', icon: 'mic' },
  { name: 'playlists', path: '/playlists', icon: 'list' },
  { name: 'favorites', path: '/favorites', icon: 'heart' },
  { name: 'settings', path: '/settings', icon: 'settings' },
] as const satisfies { name: string; path: string; icon: IconName }[];

/** Emits when the tab that is already on screen is pressed. */
export const tabReselections = createEventEmitter<void>();
