import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { Screen } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import type { LinkDestination } from '@/services/links/links.service';

function getHref(destination: LinkDestination): Href | null {
  if ('id' in destination) return `/${destination.screen}/${destination.id}`;
  return destination.screen === 'nowPlaying' ? '/now-playing' : null;
}

/** Shows nothing itself. It leaves the library under the destination, so that Back leads there. */
export function OpenLinkScreen({ path }: { path: string }) {
  const { links } = useServices();

  useEffect(() => {
    void links.openLink(path).then((destination) => {
      router.dismissTo('/');
      const href = getHref(destination);
      if (href) router.push(href);
    });
  }, [links, path]);

  return <Screen />;
}
