import { buildEngine } from '../../engine/build-engine';
import { startMetro } from '../server/metro-process';

export interface Builds {
  metroUrl: string;
  stopMetro(): Promise<void>;
}

/** Builds the engine and starts Metro, unless `runningMetroUrl` names a preview that has done both. */
export async function prepareBuilds(runningMetroUrl: string | undefined): Promise<Builds> {
  if (runningMetroUrl) {
    return { metroUrl: new URL(runningMetroUrl).origin, stopMetro: async () => undefined };
  }
  await buildEngine();
  const { url, stopMetro } = await startMetro({ isVerbose: false });
  return { metroUrl: url, stopMetro };
}
