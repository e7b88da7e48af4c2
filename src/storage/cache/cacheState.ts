import { z } from 'zod';

import { positionSchema } from '@/api/schemas';
import { INITIAL_SYNC_STATE } from '@/domain/syncState';

import { firstPageSchema } from './firstPage';

/** The root value of the cache. Writing it commits a change of the other values. */
export const cacheStateSchema = z.object({
  sync: z.object({
    cursor: z.iso.datetime().nullable(),
    ranges: z.array(z.object({ since: z.iso.datetime().nullable(), before: positionSchema })),
    evictedFrom: positionSchema.nullable(),
  }),
  /** Device time, for display only. */
  lastRefreshAtMs: z.number().nullable(),
  /** Newest first. */
  segments: z.array(
    z.object({ segment: z.number(), articleCount: z.number(), byteCount: z.number() }),
  ),
  /** True from the first write of a change until its commit. */
  needsReconciliation: z.boolean(),
  /** Reset by the first write of a change, so it never differs from the segments. */
  firstPage: firstPageSchema.nullable().catch(null),
});

export type CacheState = z.infer<typeof cacheStateSchema>;
export type SegmentSummary = CacheState['segments'][number];

export const EMPTY_CACHE_STATE: CacheState = {
  sync: INITIAL_SYNC_STATE,
  lastRefreshAtMs: null,
  segments: [],
  needsReconciliation: false,
  firstPage: null,
};

/** A summary without articles removes its segment. */
export function mergeSummaries(
  summaries: readonly SegmentSummary[],
  changes: readonly SegmentSummary[],
): SegmentSummary[] {
  const bySegment = new Map([...summaries, ...changes].map((other) => [other.segment, other]));
  return [...bySegment.values()]
    .filter(({ articleCount }) => articleCount > 0)
    .sort((a, b) => b.segment - a.segment);
}
