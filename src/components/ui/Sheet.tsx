import { useLingui } from '@lingui/react/macro';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from './Text';
import { ThemedModal } from './ThemedModal';

const SLIDE_CONFIG = { duration: 220 };
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;
const MAX_WIDTH = 520;
const FIRST_PANE_WIDTH = 352;
const TOP_MARGIN = 16;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Narrow and at the left edge, so that the second pane stays visible. */
  isOverFirstPane?: boolean;
}

/**
 * A bottom sheet, open for as long as it is mounted. It closes by its scrim, by a drag on its
 * header, or by Back. iOS presents one modal at a time, so never mount two at once.
 */
export function Sheet({
  title,
  onClose,
  isOverFirstPane = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_CONFIG));
  }, [offset]);

  function slideOut(): void {
    'worklet';
    offset.set(withTiming(height, SLIDE_CONFIG, () => scheduleOnRN(onClose)));
  }

  const dragGesture = usePanGesture({
    onUpdate: (event) => {
      offset.set(Math.max(event.translationY, 0));
    },
    onDeactivate: (event) => {
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        slideOut();
      } else {
        offset.set(withTiming(0, SLIDE_CONFIG));
      }
    },
  });
  const firstPaneStyle = {
    alignSelf: 'flex-start',
    maxWidth: FIRST_PANE_WIDTH,
    // The second pane zeroes the left inset for its children.
    marginLeft: Math.max(insets.left, insets.right),
  } as const;
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <ThemedModal onClose={onClose} onRequestClose={slideOut}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t`Close`}
          onPress={slideOut}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <Animated.View
        style={[
          { marginTop: 'auto', alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH },
          isOverFirstPane && firstPaneStyle,
          slideStyle,
        ]}
      >
        <View
          onAccessibilityEscape={slideOut}
          className="rounded-t-group border border-b-0 border-border bg-surface"
          style={{ maxHeight: height - insets.top - TOP_MARGIN }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="gap-3 px-5 pb-3 pt-2.5">
              <View className="h-1 w-10 self-center rounded-full bg-border" />
              <Text role="heading" size="subtitle" weight="bold" numberOfLines={3}>
                {title}
              </Text>
            </View>
          </GestureDetector>
          <ScrollView bounces={false} contentContainerStyle={{ paddingBottom: insets.bottom }}>
            <View className="px-5 pb-4">{children}</View>
          </ScrollView>
        </View>
      </Animated.View>
    </ThemedModal>
  );
}
