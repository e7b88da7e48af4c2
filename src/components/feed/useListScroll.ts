import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type RefObject } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { FeedRow } from '@/domain/feedRows';

export interface ListScroll {
  listRef: RefObject<FlashListRef<FeedRow> | null>;
  visibleHeaderHeight: SharedValue<number>;
  handleScroll(): void;
  handleLayoutCommit(): void;
}

/** Scrolls to the top when `generation` changes, and on a press of the tab while `isActive`. */
export function useListScroll(generation: number, isActive: boolean): ListScroll {
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const headerHeight = useRef(0);
  const visibleHeaderHeight = useSharedValue(0);

  useScrollToTop(useMemo(() => (isActive ? listRef : { current: null }), [isActive]));
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [generation]);

  function handleScroll(): void {
    const offset = listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
    visibleHeaderHeight.set(Math.max(headerHeight.current - offset, 0));
  }

  // FlashList keeps the position when rows above it change size, but not when the header does,
  // as it does with the offline banner.
  function handleLayoutCommit(): void {
    const list = listRef.current;
    if (list === null) return;
    const previousHeight = headerHeight.current;
    const offset = list.getAbsoluteLastScrollOffset();
    headerHeight.current = list.getFirstItemOffset();
    if (headerHeight.current !== previousHeight && offset > previousHeight) {
      list.scrollToOffset({
        offset: offset + headerHeight.current - previousHeight,
        animated: false,
      });
    }
    handleScroll();
  }

  return { listRef, visibleHeaderHeight, handleScroll, handleLayoutCommit };
}
