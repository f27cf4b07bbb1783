import type { Track } from '@/database/library.types';
import type { AudioRouteMonitor } from '@/ports/audio-route';
import type { Settings } from '../settings/settings.schema';

export type DopFallbackReason =
  | 'notSelected'
  | 'compressedSource'
  | 'notStereo'
  | 'routeNotUsb'
  | 'rateUnsupported'
  | 'notConfirmed';

/** `dop`, or the reason for converting to PCM. */
export type DsdDecision = 'dop' | DopFallbackReason;

export type DsdSettings = Pick<Settings, 'dsdOutput' | 'dopConfirmedRouteIds'>;

export const DSD64_RATE = 2_822_400;

/** A DoP frame carries 16 DSD bits per channel. */
export function getDopCarrierRate(dsdRate: number): number {
  return dsdRate / 16;
}

/**
 * Allows DoP only if it is selected, the route can carry it unaltered, and the user has confirmed
 * that device. Returns `null` for a track that is not DSD.
 */
export async function decideDsdOutput(
  { codec, dsdRate, channelCount }: Pick<Track, 'codec' | 'dsdRate' | 'channelCount'>,
  settings: DsdSettings,
  audioRouteMonitor: Pick<AudioRouteMonitor, 'getRoute' | 'canCarryDop'>,
): Promise<DsdDecision | null> {
  if (dsdRate === null) return null;
  if (settings.dsdOutput !== 'dop') return 'notSelected';
  if (codec === 'dst') return 'compressedSource';
  // Both phones open a stereo stream, and DoP cannot pass through a channel mix.
  if (channelCount !== 2) return 'notStereo';

  try {
    const route = await audioRouteMonitor.getRoute();
    if (route.kind !== 'usb') return 'routeNotUsb';
    const canCarryDop = await audioRouteMonitor.canCarryDop(getDopCarrierRate(dsdRate));
    if (!canCarryDop) return 'rateUnsupported';
    return settings.dopConfirmedRouteIds.includes(route.id) ? 'dop' : 'notConfirmed';
  } catch {
    // PCM is safe on a route that the platform cannot describe.
    return 'rateUnsupported';
  }
}
