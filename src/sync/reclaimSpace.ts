import type { ArticleCache } from '@/storage/cache/ArticleCache';

import type { EvictionGuard } from './EvictionGuard';

const RECLAIMED_SHARE = 1 / 4;

/** Evicts the oldest part of the cache after storage has refused a write. */
export async function reclaimSpace(
  cache: ArticleCache,
  evictionGuard: EvictionGuard,
): Promise<void> {
  // The refused write has left the sizes stale. Their commit can fail too, and eviction repeats it.
  await cache.reconcile().catch(() => undefined);
  await cache.evict({
    excessBytes: cache.getByteCount() * RECLAIMED_SHARE,
    expiresBefore: null,
    protectedIds: evictionGuard.ids,
  });
}
