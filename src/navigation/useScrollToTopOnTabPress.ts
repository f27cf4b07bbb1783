import { useFocusEffect } from 'expo-router';
import { useCallback, type RefObject } from 'react';
import { tabReselections } from './tabs';

interface ScrollableList {
  scrollToOffset(options: { offset: number; animated: boolean }): void;
}

export function useScrollToTopOnTabPress(listRef: RefObject<ScrollableList | null>): void {
  useFocusEffect(
    useCallback(
      () =>
        tabReselections.subscribe(() =>
          listRef.current?.scrollToOffset({ offset: 0, animated: true }),
        ),
      [listRef],
    ),
  );
}
