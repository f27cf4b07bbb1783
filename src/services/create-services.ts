import { createDatabase } from '@/database/database';
import type { Ports } from '@/ports';
import { createToasts } from '@/stores/toast.store';
import { createSettingsService } from './settings/settings.service';
import { createStartupService } from './startup/startup.service';

export type Services = ReturnType<typeof createServices>;

/** Constructs every service. Nothing runs until `startup.startServices()`. */
export function createServices(ports: Ports) {
  const database = createDatabase(ports.sqlConnection);
  const toasts = createToasts();
  const settings = createSettingsService({ ...ports, toasts });

  const startup = createStartupService({
    database,
    settings,
    essentialServices: [],
    backgroundServices: [],
  });

  return { database, toasts, settings, startup };
}
