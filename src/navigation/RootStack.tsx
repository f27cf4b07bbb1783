import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { OverlayHost } from '@/components/ui';
import { useSetting } from '@/hooks/useSetting';
import { useBottomBarsHeight } from './useBottomBarsHeight';

function RootScreenLayout({ routeName, children }: { routeName: string; children: ReactNode }) {
  const isFocused = useIsFocused();
  const bottomBarsHeight = useBottomBarsHeight();
  return (
    <OverlayHost
      isFocused={isFocused}
      hasToastsAtTop={routeName === 'now-playing'}
      toastBottomOffset={routeName === '(library)' ? bottomBarsHeight : undefined}
    >
      {children}
    </OverlayHost>
  );
}

export function RootStack() {
  const isFirstRun = useSetting('storageMode') === null;
  const modalOptions = {
    presentation: 'fullScreenModal',
    animation: useReducedMotion() ? 'fade' : 'slide_from_bottom',
  } as const;
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <RootScreenLayout routeName={route.name}>{children}</RootScreenLayout>
      )}
    >
      <Stack.Protected guard={!isFirstRun}>
        <Stack.Screen name="(library)" options={{ animation: 'fade' }} />
        <Stack.Screen
          name="now-playing"
          options={{
            ...modalOptions,
            presentation: 'transparentModal',
            contentStyle: { backgroundColor: 'transparent' },
          }}
        />
        <Stack.Screen name="queue" options={modalOptions} />
        <Stack.Screen name="equalizer" options={modalOptions} />
        <Stack.Screen name="artist-sources" />
      </Stack.Protected>
      <Stack.Protected guard={isFirstRun}>
        <Stack.Screen name="first-run" />
      </Stack.Protected>
    </Stack>
  );
}
