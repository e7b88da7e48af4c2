import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { Pressable, type ViewStyle } from 'react-native';

import { FadingImage } from '@/components/ui/FadingImage';
import type { OptionalImage } from '@/hooks/useOptionalImage';

import { ImageViewer } from './ImageViewer';
import type { Size } from './useZoomGesture';

interface ZoomableImageProps {
  image: OptionalImage;
  description?: string;
  style: ViewStyle;
  onLoad?: (size: Size) => void;
}

/** An image in a frame that opens full screen. */
export function ZoomableImage({
  image,
  description,
  style,
  onLoad,
}: ZoomableImageProps): ReactElement {
  const { t } = useLingui();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={description ? t`Enlarge image: ${description}` : t`Enlarge image`}
        onPress={() => setIsViewerOpen(true)}
        className="w-full overflow-hidden bg-surface-muted active:opacity-80"
        style={style}
      >
        <FadingImage image={image} onLoad={({ source }) => onLoad?.(source)} />
      </Pressable>
      {isViewerOpen && image.uri !== null && (
        <ImageViewer
          uri={image.uri}
          description={description}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
