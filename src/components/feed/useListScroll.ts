import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { FeedRow } from '@/domain/feedRows';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

export interface ListScroll {
  listRef: RefObject<FlashListRef<FeedRow> | null>;
  visibleHeaderHeight: SharedValue<number>;
  /** True until the first row starts to scroll out of view. */
  isAtTop(): boolean;
  handleScroll(event: ScrollEvent): void;
  handleLayoutCommit(): void;
}

/** Scrolls to the top when `generation` changes, and on a press of the tab while `isActive`. */
export function useListScroll(generation: number, isActive: boolean): ListScroll {
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const headerHeight = useRef(0);
  const scrollOffset = useRef(0);
  const visibleHeaderHeight = useSharedValue(0);

  useScrollToTop(useMemo(() => (isActive ? listRef : { current: null }), [isActive]));
  useEffect(() => {
    scrollOffset.current = 0;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [generation]);

  function isAtTop(): boolean {
    return scrollOffset.current <= headerHeight.current;
  }

  function updateVisibleHeaderHeight(): void {
    visibleHeaderHeight.set(Math.max(headerHeight.current - scrollOffset.current, 0));
  }

  function handleScroll({ nativeEvent }: ScrollEvent): void {
    const wasAtTop = isAtTop();
    scrollOffset.current = nativeEvent.contentOffset.y;
    // Each update is a call to the UI thread, and below the header the height is constant.
    if (wasAtTop || isAtTop()) updateVisibleHeaderHeight();
  }

  // FlashList keeps the position when rows above it change size, but not when the header does,
  // as it does with the offline banner.
  function handleLayoutCommit(): void {
    const previousHeight = headerHeight.current;
    headerHeight.current = listRef.current?.getFirstItemOffset() ?? previousHeight;
    const growth = headerHeight.current - previousHeight;
    // Measurements differ by fractions of a point, and a correction would stop a fling.
    if (Math.abs(growth) >= 1 && scrollOffset.current > previousHeight) {
      scrollOffset.current += growth;
      listRef.current?.scrollToOffset({ offset: scrollOffset.current, animated: false });
    }
    updateVisibleHeaderHeight();
  }

  return { listRef, visibleHeaderHeight, isAtTop, handleScroll, handleLayoutCommit };
}
