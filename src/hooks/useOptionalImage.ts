import { useState } from 'react';

import { useImageUri } from './useImageUri';
import { useSetting } from './useSettings';
import { useIsOffline } from './useSyncStatus';

export interface OptionalImage {
  url: string;
  /** Null while the saved file is being looked up. */
  uri: string | null;
  onError(): void;
}

/**
 * Returns null if `url` is null, images are off or the image failed to load. A failure is stored
 * with its URL, so a recycled list cell does not inherit it, and reconnecting retries.
 */
export function useOptionalImage(url: string | null): OptionalImage | null {
  const showImages = useSetting('showImages');
  const isOffline = useIsOffline();
  const [failure, setFailure] = useState<{ url: string; isOffline: boolean } | null>(null);
  const hasFailed = failure?.url === url && (isOffline || !failure.isOffline);
  const isShown = url !== null && showImages && !hasFailed;
  const uri = useImageUri(isShown ? url : null);

  return isShown ? { url, uri, onError: () => setFailure({ url, isOffline }) } : null;
}
