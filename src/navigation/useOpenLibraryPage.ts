import { router, useSegments } from 'expo-router';

/** Returns a function that opens a library page, closing any screen that covers the library. */
export function useOpenLibraryPage(): (path: string) => void {
  const isLibraryFocused = useSegments()[0] === '(library)';
  return (path) => (isLibraryFocused ? router.navigate(path) : router.dismissTo(path));
}
