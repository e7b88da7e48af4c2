import { useCallback, useEffect, useLayoutEffect, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, ScrollViewInstance } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';

const SAVE_DELAY_MS = 250;
const ROUNDING_TOLERANCE = 2;

interface ReadingPosition {
  scrollViewRef: RefObject<ScrollViewInstance | null>;
  handleScroll: (event: NativeScrollEvent) => void;
  handleContentSizeChange: (width: number, height: number) => void;
}

/**
 * Stores the scroll offset as a fraction of the content height, and restores it on opening and
 * after the text reflows. Without the full text the height is not comparable, so it does neither.
 */
export function useReadingPosition(articleId: string, hasFullText: boolean): ReadingPosition {
  const { history } = useRuntime();
  const { fontSize, lineSpacing, fontFamily } = useSettings();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentSize = useRef({ width: 0, height: 0 });
  const saveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const unsavedFraction = useRef<number | null>(null);
  // While set, every change of height (an image loads) restores the position. Scrolling clears it.
  const isRestoring = useRef(true);

  useLayoutEffect(() => {
    isRestoring.current = true;
  }, [fontSize, lineSpacing, fontFamily]);

  const savePosition = useCallback(() => {
    clearTimeout(saveTimer.current);
    if (unsavedFraction.current === null) return;
    history.saveReadingPosition(articleId, unsavedFraction.current);
    unsavedFraction.current = null;
  }, [articleId, history]);
  useEffect(() => savePosition, [savePosition]);

  function getStoredOffset(): number {
    const fraction = unsavedFraction.current ?? history.getReadingPosition(articleId);
    return fraction * contentSize.current.height;
  }

  function handleContentSizeChange(width: number, height: number): void {
    if (width !== contentSize.current.width) isRestoring.current = true;
    contentSize.current = { width, height };
    if (hasFullText && isRestoring.current) {
      scrollViewRef.current?.scrollTo({ y: getStoredOffset(), animated: false });
    }
  }

  function handleScroll(event: NativeScrollEvent): void {
    const { height } = contentSize.current;
    const offset = event.contentOffset.y;
    const restoredOffset = Math.min(getStoredOffset(), height - event.layoutMeasurement.height);
    // A reflow and a restore also emit scroll events; only the reader's own are stored.
    const isReflow = Math.abs(event.contentSize.height - height) > ROUNDING_TOLERANCE;
    const isRestore = isRestoring.current && Math.abs(offset - restoredOffset) < ROUNDING_TOLERANCE;
    if (!hasFullText || isReflow || isRestore) return;

    isRestoring.current = false;
    unsavedFraction.current = offset / height;
    clearTimeout(saveTimer.current);
    saveTimer.current = setTimeout(savePosition, SAVE_DELAY_MS);
  }

  return { scrollViewRef, handleScroll, handleContentSizeChange };
}
