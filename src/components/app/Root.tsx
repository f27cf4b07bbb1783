import { ExpoRoot } from 'expo-router';
import type { Services } from '@/services/create-services';
import { ServicesProvider } from './ServicesProvider';

const routeContext = require.context('../../../app');

/** The root component of both entry points. */
export function Root({ services }: { services: Services }) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
