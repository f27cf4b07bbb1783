import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AudioRoute, AudioRouteMonitor } from '@/ports/audio-route';
import type { Unsubscribe } from '@/ports/subscription';
import type { SettingsService } from '../settings/settings.service';
import { startDopTest, type DopTestDependencies, type DopTestOutcome } from './dop-test';
import { DSD64_RATE, getDopCarrierRate } from './dsd-decision';

export interface SoundState {
  /** `null` if the platform could not describe the route. */
  route: AudioRoute | null;
  /** Whether the route is a USB device that accepts the lowest DoP rate unaltered. */
  canRouteCarryDop: boolean;
  /** The quiet test on the current route. A change of device resets it. */
  dopTestStatus: 'idle' | 'playing' | Exclude<DopTestOutcome, 'cancelled'>;
}

/** The output route, and the confirmation that allows DoP on one device. */
export interface SoundService {
  store: StoreApi<SoundState>;
  start(): Promise<void>;
  dispose(): void;
  /** Pauses playback. Does nothing unless the route can carry DoP. */
  playDopTest(): void;
  resetDopTest(): void;
  /** Allows DoP on the current device. Does nothing unless the test has played on it. */
  confirmDop(): Promise<void>;
  /** Withdraws the confirmation of the current device. */
  revokeDop(): Promise<void>;
}

export interface SoundDependencies extends DopTestDependencies {
  audioRouteMonitor: AudioRouteMonitor;
  settings: SettingsService;
}

export function createSoundService(dependencies: SoundDependencies): SoundService {
  const { audioRouteMonitor, playback, settings } = dependencies;
  const store = createStore<SoundState>(() => ({
    route: null,
    canRouteCarryDop: false,
    dopTestStatus: 'idle',
  }));
  const subscriptions: Unsubscribe[] = [];
  let cancelDopTest: (() => void) | undefined;
  let routeRevision = 0;

  function resetDopTest(): void {
    cancelDopTest?.();
    store.setState({ dopTestStatus: 'idle' });
  }

  async function setRoute(route: AudioRoute | null): Promise<void> {
    const revision = ++routeRevision;
    if (route?.id !== store.getState().route?.id) {
      resetDopTest();
      store.setState({ canRouteCarryDop: false });
    }
    store.setState({ route });
    const canRouteCarryDop =
      route?.kind === 'usb' &&
      (await audioRouteMonitor.canCarryDop(getDopCarrierRate(DSD64_RATE)).catch(() => false));
    if (revision === routeRevision) store.setState({ canRouteCarryDop });
  }

  async function refreshRoute(): Promise<void> {
    const revision = routeRevision;
    const route = await audioRouteMonitor.getRoute().catch(() => null);
    if (revision === routeRevision) await setRoute(route);
  }

  function listOtherConfirmedIds(): string[] {
    const routeId = store.getState().route?.id;
    return settings.store.getState().dopConfirmedRouteIds.filter((id) => id !== routeId);
  }

  return {
    store,
    resetDopTest,

    async start() {
      subscriptions.push(
        audioRouteMonitor.subscribe(({ route }) => void setRoute(route)),
        // The hardware rate and the mixer can change with each stream that the engine opens.
        playback.store.subscribe((state, previous) => {
          const hasChanged = state.format !== previous.format || state.status !== previous.status;
          if (hasChanged && state.format !== null) void refreshRoute();
        }),
      );
      await refreshRoute();
    },

    dispose() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      resetDopTest();
    },

    playDopTest() {
      if (!store.getState().canRouteCarryDop) return;
      cancelDopTest?.();
      store.setState({ dopTestStatus: 'playing' });
      cancelDopTest = startDopTest(dependencies, (outcome) =>
        store.setState({ dopTestStatus: outcome === 'cancelled' ? 'idle' : outcome }),
      );
    },

    async confirmDop() {
      const { route, dopTestStatus } = store.getState();
      if (route === null || dopTestStatus !== 'played') return;
      await settings.updateSettings({
        dsdOutput: 'dop',
        dopConfirmedRouteIds: [...listOtherConfirmedIds(), route.id],
      });
    },

    revokeDop: () => settings.updateSettings({ dopConfirmedRouteIds: listOtherConfirmedIds() }),
  };
}
