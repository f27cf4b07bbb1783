import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';

/**
 * Returns a function that scrolls to a row. A jump takes several renders, so a drag over the index
 * strip skips to its latest target instead of starting overlapping jumps.
 */
export function useJumpToIndex(listRef: RefObject<FlashListRef<number> | null>) {
  const pendingIndex = useRef<number | null>(null);
  const isJumping = useRef(false);

  return async function jumpToIndex(targetIndex: number): Promise<void> {
    pendingIndex.current = targetIndex;
    if (isJumping.current) return;
    isJumping.current = true;
    while (pendingIndex.current !== null) {
      const index = pendingIndex.current;
      pendingIndex.current = null;
      await listRef.current?.scrollToIndex({ index, animated: false });
    }
    isJumping.current = false;
  };
}
