import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

export interface Position {
  x: number;
  y: number;
}

interface DragOptions {
  /** Where the dragged element is now. */
  position: Position;
  testID: string;
  /** Called when a finger lands on the element and when it lifts. */
  onTouchChange: (isTouched: boolean) => void;
  onMove: (position: Position) => void;
}

/** Lower than a scroll view's, so that the drag wins, and higher than the jitter of a tap. */
const ACTIVATION_DISTANCE = 3;

/** Moves relative to where the drag began, so that touching an element never changes its value. */
export function useDragGesture({
  position,
  testID,
  onTouchChange,
  onMove,
}: DragOptions): PanGesture {
  const startPosition = useSharedValue(position);
  return Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .minDistance(ACTIVATION_DISTANCE)
    .onBegin(() => {
      startPosition.set(position);
      onTouchChange(true);
    })
    .onUpdate(({ translationX, translationY }) => {
      const { x, y } = startPosition.get();
      onMove({ x: x + translationX, y: y + translationY });
    })
    .onFinalize(() => onTouchChange(false));
}
