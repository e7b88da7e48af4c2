import { Image, type ImageContentFit, type ImageLoadEventData } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { OptionalImage } from '@/hooks/useOptionalImage';

const FADE_DURATION_MS = 200;

interface FadingImageProps {
  image: OptionalImage;
  contentFit?: ImageContentFit;
  /** For an image that many list cells repeat: it is kept in memory and appears without a fade. */
  isRepeated?: boolean;
  onLoad?: (event: ImageLoadEventData) => void;
}

/** A decorative image that fills its parent. */
export function FadingImage({
  image,
  contentFit = 'cover',
  isRepeated = false,
  onLoad,
}: FadingImageProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Image
      source={image.uri}
      recyclingKey={image.url}
      alt=""
      accessible={false}
      contentFit={contentFit}
      cachePolicy={isRepeated ? 'memory-disk' : 'disk'}
      transition={isRepeated || isMotionReduced ? 0 : FADE_DURATION_MS}
      onLoad={onLoad}
      onError={image.onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
