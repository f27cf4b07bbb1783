import { router } from 'expo-router';
import { createServices } from '@/services/create-services';
import { createSimulatedPorts } from '../../stand-ins/create-simulated-ports';
import { createRealTimeTimer } from '../../stand-ins/simulated-timers';
import { startAudioPlayer } from '../audio/audio-player';
import type { RemotePorts } from '../server/app-session';
import { createBrowserFilePicker } from './browser-file-picker';
import { simulateFontScale } from './font-scale';
import { connectRemotePorts } from './remote-ports';

/** The running app, as the panel, the scenes and the end-to-end tests see it. */
export type PreviewApp = Awaited<ReturnType<typeof createPreviewApp>>;

declare global {
  interface Window {
    previewApp?: PreviewApp;
  }
}

async function createPreviewApp() {
  const audioPlayer = startAudioPlayer();
  const { audioOutput, ...nodePorts } = await connectRemotePorts<RemotePorts>(() => {
    audioPlayer.stopPlayer();
    document.getElementById('stopped-notice')?.removeAttribute('hidden');
  });
  const languageCodes = navigator.languages.map((tag) => new Intl.Locale(tag).language);
  const ports = {
    ...nodePorts,
    ...createSimulatedPorts({ ...nodePorts, languageCodes, audioOutput }),
    backgroundTimer: createRealTimeTimer(),
    clipboard: { readText: () => navigator.clipboard.readText() },
    filePicker: createBrowserFilePicker(nodePorts.fileStorage),
  };
  return { ports, services: createServices(ports), router, audioPlayer, simulateFontScale };
}

/** Resolves as soon as the services exist; they start in the background, as on the phone. */
export async function startPreviewApp(): Promise<PreviewApp> {
  const app = await createPreviewApp();
  window.previewApp = app;
  // A scene listens for this event to replace port methods before the first call.
  window.dispatchEvent(new Event('previewappcreated'));
  void app.services.startup.startServices();
  return app;
}
