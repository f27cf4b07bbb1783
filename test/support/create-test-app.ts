import type { Ports } from '@/ports';
import { createServices } from '@/services/create-services';
import type { Settings } from '@/services/settings/settings.schema';
import { createNodePorts } from '../../dev/stand-ins/create-node-ports';
import { createSimulatedPorts } from '../../dev/stand-ins/create-simulated-ports';
import { createNodeFilePicker } from '../../dev/stand-ins/node-file-picker';
import { createManualTimer } from '../../dev/stand-ins/simulated-timers';
import { createTemporaryDirectory, registerCleanup } from './cleanup';

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

interface TestAppOptions {
  /** Stored before the first launch. The default completes the first run in local mode. */
  settings?: Partial<Settings>;
  languageCodes?: string[];
  /** An existing app directory, as `app.directory` of an earlier launch. */
  directory?: string;
  /** Returns the ports that replace the default stand-ins. */
  replacePorts?: (ports: Ports) => Partial<Ports>;
}

/** Starts the production services over the real engine, SQLite and a temporary directory. */
export async function createTestApp(options: TestAppOptions = {}) {
  const { languageCodes = ['en'], directory = createTemporaryDirectory() } = options;
  const host = createNodePorts(directory);
  const standIns = {
    ...host.ports,
    ...createSimulatedPorts({ ...host.ports, languageCodes, audioOutput: host.audioOutput }),
    backgroundTimer: createManualTimer(),
    filePicker: createNodeFilePicker(),
  };
  const ports = { ...standIns, ...options.replacePorts?.(standIns) } as typeof standIns;
  if ((await host.ports.keyValueStorage.getItem('settings')) === null) {
    const settings = { storageMode: 'local', ...options.settings };
    await host.ports.keyValueStorage.setItem('settings', JSON.stringify(settings));
  }

  const services = createServices(ports);
  let disposal: Promise<void> | undefined;
  const stopApp = () => (disposal ??= services.startup.disposeServices().then(host.dispose));
  registerCleanup(stopApp);
  await services.startup.startServices();

  return {
    services,
    ports,
    output: host.audioOutput,
    directory,
    musicDirectory: host.musicDirectory,
    dataDirectory: host.dataDirectory,
    stopApp,
    /** Launches a new app over the same files, with fresh stand-ins. */
    async restartApp(nextOptions: TestAppOptions = {}): Promise<TestApp> {
      await stopApp();
      return createTestApp({ languageCodes, ...nextOptions, directory });
    },
  };
}
