import type { ArticleCache } from '@/storage/cache/ArticleCache';

import type { EvictionGuard } from './EvictionGuard';

const RECLAIMED_SHARE = 1 / 4;

/** Evicts the oldest part of the cache after storage has refused a write. */
export function reclaimSpace(cache: ArticleCache, evictionGuard: EvictionGuard): Promise<void> {
  return cache.evict({
    excessBytes: cache.getByteCount() * RECLAIMED_SHARE,
    expiresBefore: null,
    protectedIds: evictionGuard.ids,
  });
}
