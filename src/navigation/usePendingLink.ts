import { useEffect, useMemo, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { logError } from '@/utils/logError';

export interface PendingLink {
  url: string | null;
  clear: () => void;
}

/** Holds the latest link that has not been opened, starting with the one that launched the app. */
export function usePendingLink(): PendingLink {
  const { linkSource } = useRuntime().services;
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => {
    linkSource
      .getInitialUrl()
      .then((initialUrl) => setUrl((newerUrl) => newerUrl ?? initialUrl), logError);
    return linkSource.subscribe(setUrl);
  }, [linkSource]);

  return useMemo(() => ({ url, clear: () => setUrl(null) }), [url]);
}
