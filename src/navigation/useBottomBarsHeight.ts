import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlayback } from '@/hooks/usePlayback';
import { sizes, spacing } from '@/theme';

export const BAR_GAP = spacing.sm;

/** The distance from the bottom of the screen to the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, BAR_GAP);
}

/** The height that the tab bar and the player bar cover, with a gap above them. */
export function useBottomBarsHeight(): number {
  const hasPlayerBar = usePlayback((state) => state.currentTrack !== null);
  const playerBarHeight = hasPlayerBar ? sizes.playerBar + BAR_GAP : 0;
  return useTabBarOffset() + sizes.tabBar + playerBarHeight + BAR_GAP;
}
