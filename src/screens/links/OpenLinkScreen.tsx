import { clearInitialURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Screen } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { getAlbumPath, getArtistPath, getPlaylistPath } from '@/navigation/routes';
import type { LinkDestination } from '@/services/links/links.service';

const PATH_FACTORIES = { album: getAlbumPath, artist: getArtistPath, playlist: getPlaylistPath };

function getDestinationPath(destination: LinkDestination): string {
  if ('id' in destination) return PATH_FACTORIES[destination.screen](destination.id);
  return destination.screen === 'nowPlaying' ? '/now-playing' : '/';
}

/** Shows nothing itself, and leaves the stack as soon as the link's destination is known. */
export function OpenLinkScreen({ path }: { path: string }) {
  const { links, settings, toasts } = useServices();

  useEffect(() => {
    // iOS can recreate the phone scene in a running app, and the router would open the link again.
    clearInitialURL();
    let message: string | undefined;
    void links.openLink(path).then((destination) => {
      if ('message' in destination) message = destination.message;
      const isFirstRun = settings.store.getState().storageMode === null;
      router.dismissTo(isFirstRun ? '/first-run' : getDestinationPath(destination));
    });
    // Shown on unmount, so that the toast appears once, on the destination.
    return () => {
      if (message) toasts.showToast({ message });
    };
  }, [links, path, settings, toasts]);

  return <Screen />;
}
