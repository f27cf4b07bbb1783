import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { Artist } from '@/database/library.types';
import type { CachedArtistInfo } from '@/database/queries/artist-info.queries';
import type { LookupFailure } from '@/services/artist-info/artist-lookup';
import { isPlaceholderName } from '@/services/artist-info/name-matching';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';
import { useTranslation } from './useTranslation';

export interface ArtistInfoState {
  entry: CachedArtistInfo | null;
  /** Relative to the data directory, like an artwork path. */
  photoPath: string | null;
  /** False for names such as "Unknown Artist", which are never looked up. */
  isApplicable: boolean;
  /** `null` while the lookup runs and after it succeeds. */
  failure: LookupFailure | null;
  isSelectingMatch: boolean;
  retryLookup(): void;
  selectNextMatch(): Promise<void>;
}

/** Aborts the running lookup and returns the signal of the next. */
function restartController(controller: RefObject<AbortController | null>): AbortSignal {
  controller.current?.abort();
  controller.current = new AbortController();
  return controller.current.signal;
}

/** Looks `artist` up while the calling page is open. */
export function useArtistInfo(artist: Artist | null): ArtistInfoState {
  const { artistInfo, network, toasts } = useServices();
  const { translate } = useTranslation();
  const [failure, setFailure] = useState<LookupFailure | null>(null);
  const [isSelectingMatch, setIsSelectingMatch] = useState(false);
  const lookupController = useRef<AbortController | null>(null);
  const id = artist?.id;
  const name = artist?.name ?? '';

  const { data: entry = null } = useDatabaseQuery({
    key: ['artistInfo', name],
    topics: ['artistInfo'],
    loadData: () => artistInfo.getArtistInfo(name),
  });

  const runLookup = useCallback(() => {
    if (id === undefined) return;
    const signal = restartController(lookupController);
    const reportFailure = (lookupFailure: LookupFailure | null) => {
      if (!signal.aborted) setFailure(lookupFailure);
    };
    artistInfo
      .refreshArtistInfo({ id, name })
      .then(reportFailure)
      .then(() => artistInfo.downloadMissingCovers({ id, name }, signal))
      .catch(() => reportFailure('unavailable'));
  }, [artistInfo, id, name]);

  const retryLookup = useCallback(() => {
    setFailure(null);
    runLookup();
  }, [runLookup]);

  useEffect(() => {
    runLookup();
    const controller = lookupController;
    const unsubscribe = network.store.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) retryLookup();
    });
    return () => {
      unsubscribe();
      controller.current?.abort();
    };
  }, [network, runLookup, retryLookup]);

  async function selectNextMatch(): Promise<void> {
    if (id === undefined) return;
    // Cover downloads from the current source would delay the change.
    const signal = restartController(lookupController);
    setIsSelectingMatch(true);
    const reason = await artistInfo
      .selectNextMatch({ id, name })
      .catch(() => 'unavailable' as const);
    setIsSelectingMatch(false);
    if (reason === 'notFound') toasts.showToast({ message: translate('artistInfo.noOtherMatch') });
    else if (reason)
      toasts.showToast({ message: translate(`artistInfo.failure.${reason}`), tone: 'error' });
    else if (!signal.aborted) runLookup();
  }

  return {
    entry,
    photoPath: entry?.localImagePath ?? null,
    isApplicable: !isPlaceholderName(name),
    failure,
    isSelectingMatch,
    retryLookup,
    selectNextMatch,
  };
}
