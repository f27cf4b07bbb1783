export { RootLayout as default } from '@/navigation/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/screens/errors/CrashScreen';

/** A deep link opens over the library, so that going back reaches it. */
export const unstable_settings = { anchor: '(library)' };
