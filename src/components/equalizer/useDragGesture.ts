import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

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
  const [startPosition, setStartPosition] = useState<Position | null>(null);
  return Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .minDistance(ACTIVATION_DISTANCE)
    .onBegin(() => {
      setStartPosition(position);
      onTouchChange(true);
    })
    .onUpdate(({ translationX, translationY }) => {
      const { x, y } = startPosition ?? position;
      onMove({ x: x + translationX, y: y + translationY });
    })
    .onFinalize(() => {
      setStartPosition(null);
      onTouchChange(false);
    });
}
