import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { joinSpans, type FigureBlock } from '@/domain/body/blocks';
import { useOptionalImage } from '@/hooks/useOptionalImage';

import type { Size } from '../useZoomGesture';
import { ZoomableImage } from '../ZoomableImage';
import { SelectableText } from './SelectableText';

/** The frame until the image has loaded; the HTML carries no dimensions. */
const INITIAL_SIZE: Size = { width: 720, height: 405 };
// A taller image is cropped here and seen whole in the viewer.
const MIN_ASPECT_RATIO = 1 / 2;

/** Renders nothing, the caption included, if the image cannot be shown. */
export function BodyFigure({ figure }: { figure: FigureBlock }): ReactElement | null {
  const { imageUrl, altText, caption } = figure;
  const image = useOptionalImage(imageUrl);
  const [{ width, height }, setSize] = useState(INITIAL_SIZE);
  if (!image) return null;

  return (
    <View className="my-1 gap-2">
      <View className="w-full self-center" style={{ maxWidth: width }}>
        <ZoomableImage
          image={image}
          description={joinSpans(caption) || altText}
          style={{ aspectRatio: Math.max(width / height, MIN_ASPECT_RATIO), borderRadius: 16 }}
          onLoad={setSize}
        />
      </View>
      {caption.length > 0 && <SelectableText paragraphs={[caption]} variant="caption" />}
    </View>
  );
}
