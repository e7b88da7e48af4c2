import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useOptionalImage } from '@/hooks/useOptionalImage';

import { ZoomableImage } from './ZoomableImage';

// Keeps the headline on the first screen of a phone in landscape.
const MIN_HEIGHT_FOR_FULL_FRAME = 480;

export function useLeadImageAspectRatio(): number {
  return useWindowDimensions().height >= MIN_HEIGHT_FOR_FULL_FRAME ? 16 / 9 : 11 / 4;
}

export function LeadImage({ url }: { url: string | null }): ReactElement | null {
  const image = useOptionalImage(url);
  const aspectRatio = useLeadImageAspectRatio();
  if (!image) return null;

  return (
    <ZoomableImage image={image} style={{ aspectRatio, borderRadius: 24, marginBottom: 16 }} />
  );
}
