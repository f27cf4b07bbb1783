import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/database/database';
import { NewerDatabaseError } from '@/database/migrate';
import type { SettingsService } from '../settings/settings.service';

export type StartupStatus = 'starting' | 'ready' | 'databaseUnreadable' | 'databaseTooNew';

export interface StartableService {
  /** Restores state and subscribes. Long work, such as a scan, continues after it resolves. */
  start(): Promise<void>;
  dispose?(): void | Promise<void>;
}

export interface StartupService {
  store: StoreApi<{ status: StartupStatus }>;
  /** Call it once, and again only to retry after a database failure. */
  startServices(): Promise<void>;
  disposeServices(): Promise<void>;
}

interface Dependencies {
  database: Database;
  settings: SettingsService;
  /** Started in order before the first screen. */
  essentialServices: StartableService[];
  /** Started in order after the first screen can render. */
  backgroundServices: StartableService[];
}

/** One failing service must not keep the others from starting. */
async function startInOrder(services: StartableService[]): Promise<void> {
  for (const service of services) {
    await service.start().catch((error: unknown) => console.error('Service start failed', error));
  }
}

export function createStartupService({
  database,
  settings,
  essentialServices,
  backgroundServices,
}: Dependencies): StartupService {
  const store = createStore<{ status: StartupStatus }>(() => ({ status: 'starting' }));

  return {
    store,
    async startServices() {
      await settings.start();
      try {
        await database.openDatabase();
      } catch (error) {
        const isTooNew = error instanceof NewerDatabaseError;
        store.setState({ status: isTooNew ? 'databaseTooNew' : 'databaseUnreadable' });
        return;
      }
      await startInOrder(essentialServices);
      store.setState({ status: 'ready' });
      await startInOrder(backgroundServices);
    },
    async disposeServices() {
      if (store.getState().status !== 'ready') return;
      for (const service of [...essentialServices, ...backgroundServices].reverse()) {
        await service.dispose?.();
      }
    },
  };
}
