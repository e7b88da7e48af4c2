import { useEffect, useState } from 'react';

import { useRuntime } from './useRuntime';

/**
 * Returns the URI of the saved file for `url`, or `url` itself if there is none. It is null during
 * the lookup, so that a saved image is never requested from the network.
 */
export function useImageUri(url: string | null | undefined): string | null {
  const { savedImages } = useRuntime();
  const [resolved, setResolved] = useState<{ url: string; uri: string } | null>(null);

  useEffect(() => {
    if (!url) return;
    let isCurrent = true;
    void savedImages
      .getUri(url)
      .catch(() => null)
      .then((savedUri) => {
        if (isCurrent) setResolved({ url, uri: savedUri ?? url });
      });
    return () => {
      isCurrent = false;
    };
  }, [savedImages, url]);

  return resolved && resolved.url === url ? resolved.uri : null;
}
