import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.15;

/** Whether the system font size is too large for a label and its control to share a line. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
