import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesProvider } from '@/components/app/ServicesProvider';
import { OverlayHost } from '@/components/ui';
import type { TestApp } from './create-test-app';

/** Renders the real routes over `app`'s services, starting at `location`. */
export function renderApp(app: TestApp, location = '/') {
  return render(
    <ServicesProvider services={app.services}>
      <ExpoRoot context={getMockContext('./app')} location={location} />
    </ServicesProvider>,
  );
}

/** Renders one component over `app`'s services, without the router. */
export function renderWithServices(app: TestApp, element: React.ReactNode) {
  return render(
    <ServicesProvider services={app.services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <OverlayHost>{element}</OverlayHost>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>,
  );
}
