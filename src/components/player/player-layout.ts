import { useWindowDimensions } from 'react-native';

/** Now Playing never scrolls, so its text grows less than on other screens. */
export const MAX_PLAYER_FONT_SCALE = 1.4;

const MIN_REGULAR_HEIGHT = 700;

/** True on short phones, where the controls shrink to leave room for the cover. */
export function useIsCompactPlayer(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
