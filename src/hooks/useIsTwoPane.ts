import { useWindowDimensions } from 'react-native';

const MIN_TWO_PANE_WIDTH = 720;

/** True when a list and its open article stand side by side. */
export function useIsTwoPane(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= MIN_TWO_PANE_WIDTH;
}
