import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';

export interface SectionScroll<Name> {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** For the `onLayout` of a direct child of the `FormScreen` that has `scrollRef`. */
  recordOffset(name: Name, event: LayoutChangeEvent): void;
  /** Repeats when the keyboard opens, since the last section can reach the top only then. */
  scrollToSection(name: Name): void;
}

export function useSectionScroll<Name>(): SectionScroll<Name> {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const offsetsRef = useRef(new Map<Name, number>());
  const currentNameRef = useRef<Name | null>(null);

  const scrollToCurrentSection = useCallback(() => {
    if (currentNameRef.current === null) return;
    scrollRef.current?.scrollTo({ y: offsetsRef.current.get(currentNameRef.current) ?? 0 });
  }, [scrollRef]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToCurrentSection);
    return () => subscription.remove();
  }, [scrollToCurrentSection]);

  return {
    scrollRef,
    recordOffset(name, event) {
      offsetsRef.current.set(name, event.nativeEvent.layout.y);
    },
    scrollToSection(name) {
      currentNameRef.current = name;
      scrollToCurrentSection();
    },
  };
}
