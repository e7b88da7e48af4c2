import { useCallback } from 'react';
import { useStore } from 'zustand';

import { clearCache } from '@/bootstrap/runtimeActions';
import { sumBy } from '@/utils/collections';

import { useRuntime } from './useRuntime';

export interface CacheUsage {
  articleCount: number;
  /** Articles and saved images, without bookmarks. */
  byteCount: number;
  /** Rejects if device storage fails. */
  clearCache(): Promise<void>;
}

export function useCacheUsage(): CacheUsage {
  const runtime = useRuntime();
  const segments = useStore(runtime.cache.state, (state) => state.segments);
  const images = useStore(runtime.savedImages.state);
  return {
    articleCount: sumBy(segments, (summary) => summary.articleCount),
    byteCount: sumBy(segments, (summary) => summary.byteCount) + images.byteCount,
    clearCache: useCallback(() => clearCache(runtime), [runtime]),
  };
}
