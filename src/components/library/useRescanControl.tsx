import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { colors } from '@/theme';

/** Returns the pull-to-refresh control that rescans the library. */
export function useRescanControl() {
  const { scan } = useServices();
  const [isRescanning, setIsRescanning] = useState(false);
  const isIndexing = useStore(scan.store, (state) => state.status === 'indexing');

  async function rescanLibrary(): Promise<void> {
    setIsRescanning(true);
    await scan.scanLibrary();
    setIsRescanning(false);
  }

  return (
    <RefreshControl
      // Once there are files to index, the banner shows the progress instead.
      refreshing={isRescanning && !isIndexing}
      onRefresh={rescanLibrary}
      tintColor={colors.textSecondary}
      colors={[colors.violetText]}
      progressBackgroundColor={colors.raisedSurface}
    />
  );
}
