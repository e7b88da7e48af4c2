import { useWindowDimensions } from 'react-native';

import { useIsTwoPane } from './useIsTwoPane';

const LIST_WIDTH_RATIO = 0.4;
const MIN_LIST_WIDTH = 340;
const MAX_LIST_WIDTH = 420;

/** The width of a tab's content: the first of two panes, or else the window. */
export function useListWidth(): number {
  const { width } = useWindowDimensions();
  const paneWidth = Math.min(Math.max(width * LIST_WIDTH_RATIO, MIN_LIST_WIDTH), MAX_LIST_WIDTH);
  return useIsTwoPane() ? paneWidth : width;
}
