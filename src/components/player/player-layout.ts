import { useWindowDimensions } from 'react-native';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { spacing } from '@/theme';

/** Now Playing never scrolls, so its text grows less than on other screens. */
export const MAX_PLAYER_FONT_SCALE = 1.4;

const MIN_TALL_HEIGHT = 900;

/** Returns the side margin and the vertical gaps of Now Playing for the window's height. */
export function usePlayerSpacing() {
  const { height } = useWindowDimensions();
  if (useIsCompactHeight()) return { margin: spacing.page, gap: spacing.md, badgeGap: 0 };
  if (height < MIN_TALL_HEIGHT)
    return { margin: spacing.xl, gap: spacing.page, badgeGap: spacing.xs };
  return { margin: spacing.xl, gap: spacing.xl + spacing.xs, badgeGap: spacing.lg };
}
