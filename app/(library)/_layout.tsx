export { LibraryLayout as default } from '@/navigation/LibraryLayout';

export const unstable_settings = { anchor: '(tabs)' };
