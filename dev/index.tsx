import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Root } from '@/components/app/Root';
import { startPreviewApp } from './preview/page/preview-app';
import { mountPanel } from './preview/panel/mount-panel';

const appPromise = startPreviewApp();
void appPromise.then(mountPanel);

function ConnectedRoot() {
  return <Root services={use(appPromise).services} />;
}

registerRootComponent(() => (
  <Suspense>
    <ConnectedRoot />
  </Suspense>
));
