import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/ThemeContext';

import { useReadingPosition } from './useReadingPosition';

interface ArticleScrollViewProps extends PropsWithChildren {
  articleId: string;
  hasFullText: boolean;
}

/** The reading column, under a line that shows how much of it has been read. */
export function ArticleScrollView({
  articleId,
  hasFullText,
  children,
}: ArticleScrollViewProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { scrollViewRef, handleScroll, handleContentSizeChange } = useReadingPosition(
    articleId,
    hasFullText,
  );
  const progress = useSharedValue(0);
  const trackStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  function updateProgress({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const maxOffset = contentSize.height - layoutMeasurement.height;
    progress.set(maxOffset > 0 ? clamp(contentOffset.y / maxOffset, 0, 1) : 0);
  }

  return (
    <View className="flex-1">
      <Animated.View style={[{ height: 2, backgroundColor: colors.border }, trackStyle]}>
        <Animated.View
          style={[{ flex: 1, backgroundColor: colors.accent, transformOrigin: 'left' }, barStyle]}
        />
      </Animated.View>
      <ScrollView
        ref={scrollViewRef}
        testID="article-scroll-view"
        // Android focuses selectable text on a tap, which would scroll to the edge of the block.
        scrollsChildToFocus={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          updateProgress(nativeEvent);
          handleScroll(nativeEvent);
        }}
        onContentSizeChange={handleContentSizeChange}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + 24, paddingHorizontal: 20 }}
      >
        <View className="w-full max-w-column grow self-center">{children}</View>
      </ScrollView>
    </View>
  );
}
