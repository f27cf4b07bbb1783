import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Whether the window is too short for full-size illustrations and covers. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
