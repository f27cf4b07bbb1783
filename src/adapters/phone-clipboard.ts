import { getStringAsync } from 'expo-clipboard';
import type { Clipboard } from '@/ports/clipboard';

export const phoneClipboard: Clipboard = { readText: () => getStringAsync() };
