import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';

export interface SectionScroll<Name> {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** For the `onLayout` of a direct child of the `FormScreen` that has `scrollRef`. */
  recordOffset(name: Name, event: LayoutChangeEvent): void;
  scrollToSection(name: Name): void;
}

export function useSectionScroll<Name>(): SectionScroll<Name> {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const offsetsRef = useRef(new Map<Name, number>());

  return {
    scrollRef,
    recordOffset(name, event) {
      offsetsRef.current.set(name, event.nativeEvent.layout.y);
    },
    scrollToSection(name) {
      scrollRef.current?.scrollTo({ y: offsetsRef.current.get(name) ?? 0 });
    },
  };
}
