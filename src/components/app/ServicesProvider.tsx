import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import type { DataTopic } from '@/database/database';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/create-services';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Queries read the local database, so they must not pause offline or expire.
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        // A deep comparison of 25,000 rows would block the JavaScript thread.
        structuralSharing: false,
      },
    },
  });
}

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = services.database.subscribe(async (changedTopics) => {
      const filters = {
        predicate: ({ meta }: { meta?: { topics?: DataTopic[] } | undefined }) =>
          meta?.topics?.some((topic) => changedTopics.includes(topic)) ?? false,
      };
      // Invalidation alone lets a query's first load finish with rows from before the write.
      await queryClient.cancelQueries(filters);
      await queryClient.invalidateQueries(filters);
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [services, queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
