import type { ReactElement } from 'react';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useOptionalImage } from '@/hooks/useOptionalImage';

import { ZoomableImage } from './ZoomableImage';

/** The flatter frame keeps the headline on the first screen. */
export function useLeadImageAspectRatio(): number {
  return useIsShortWindow() ? 11 / 4 : 16 / 9;
}

export function LeadImage({ url }: { url: string | null }): ReactElement | null {
  const image = useOptionalImage(url);
  const aspectRatio = useLeadImageAspectRatio();
  if (!image) return null;

  return (
    <ZoomableImage image={image} style={{ aspectRatio, borderRadius: 24, marginBottom: 16 }} />
  );
}
