import type { ComponentRef, PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView } from 'react-native';

export type ChipScrollViewRef = ComponentRef<typeof ScrollView>;

interface ChipScrollViewProps extends PropsWithChildren {
  ref: Ref<ChipScrollViewRef>;
}

/** One horizontally scrolling row of chips above a list. */
export function ChipScrollView({ ref, children }: ChipScrollViewProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      // iOS scrolls to the top on a press of the status bar only if one scroll view accepts it.
      scrollsToTop={false}
      contentContainerClassName="gap-2 px-4 pb-2.5"
    >
      {children}
    </ScrollView>
  );
}
