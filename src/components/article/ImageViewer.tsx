import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { Text } from '@/components/ui/Text';
import { ThemedModal } from '@/components/ui/ThemedModal';
import { FIXED_COLORS } from '@/theme/palette';

import { useZoomGesture } from './useZoomGesture';

interface ImageViewerProps {
  uri: string;
  description?: string;
  onClose: () => void;
}

export function ImageViewer({ uri, description, onClose }: ImageViewerProps): ReactElement {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, zoom } = useZoomGesture(aspectRatio, onClose);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  // The second pane zeroes the left inset, but this layer covers the whole window.
  const sideInset = Math.max(insets.left, insets.right) + 16;

  return (
    <ThemedModal onClose={onClose}>
      <StatusBar style="light" />
      <Animated.View entering={FadeIn.duration(200)} style={StyleSheet.absoluteFill}>
        <View onAccessibilityEscape={onClose} className="flex-1 overflow-hidden bg-black">
          <GestureDetector gesture={gesture}>
            <View collapsable={false} className="flex-1">
              <Animated.View
                style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, zoomStyle]}
              >
                <Image
                  accessible
                  accessibilityLabel={description || t`Image`}
                  source={{ uri }}
                  contentFit="contain"
                  allowDownscaling={false}
                  onLoad={({ source }) => setAspectRatio(source.width / source.height)}
                  style={StyleSheet.absoluteFill}
                />
              </Animated.View>
            </View>
          </GestureDetector>
          {Boolean(description) && (
            <View
              className="pointer-events-none absolute inset-x-0 bottom-0 bg-scrim pt-3"
              style={{ paddingBottom: insets.bottom + 12, paddingHorizontal: sideInset }}
            >
              <Text size="small" tone="white" numberOfLines={3} className="text-center">
                {description}
              </Text>
            </View>
          )}
          <ScalePressable
            aria-label={t`Close`}
            onPress={onClose}
            containerStyle={{ position: 'absolute', top: insets.top + 8, right: sideInset }}
            className="h-11 w-11 items-center justify-center rounded-full border border-white-overlay bg-scrim"
          >
            <Icon name="x" color={FIXED_COLORS.white} />
          </ScalePressable>
        </View>
      </Animated.View>
    </ThemedModal>
  );
}
