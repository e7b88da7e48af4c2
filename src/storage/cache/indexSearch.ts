import type { ArticleQuery } from '@/domain/articleQuery';
import { getPosition, getPositionTime, isAfter, type Position } from '@/domain/position';
import { isPresent } from '@/utils/collections';

import {
  compileQuery,
  decodeRow,
  getSegment,
  type IndexRow,
  type SegmentIndex,
} from './segmentIndex';

export const MAX_INDEX_BATCH_SIZE = 16;

export interface IndexSource {
  /** Newest first. */
  segments: readonly number[];
  /** Null stands for a missing or damaged index. */
  readIndexes: (segments: readonly number[]) => Promise<(SegmentIndex | null)[]>;
}

/** Reads in growing batches until `visit` returns false: most lists need only the first index. */
async function visitIndexes(
  { segments, readIndexes }: IndexSource,
  visit: (index: SegmentIndex) => boolean,
): Promise<void> {
  for (let start = 0; start < segments.length;) {
    const batchSize = Math.min(Math.max(start, 1), MAX_INDEX_BATCH_SIZE);
    const indexes = await readIndexes(segments.slice(start, start + batchSize));
    if (!indexes.filter(isPresent).every(visit)) return;
    start += batchSize;
  }
}

export async function countRows(source: IndexSource, query: ArticleQuery): Promise<number> {
  const searchIndex = compileQuery(query);
  let count = 0;
  await visitIndexes(source, (index) => {
    count += searchIndex(index).length;
    return true;
  });
  return count;
}

/** Returns the first `limit` matching rows that follow `after`, in list order. */
export async function findRows(
  source: IndexSource,
  query: ArticleQuery,
  after: Position | null,
  limit: number,
): Promise<IndexRow[]> {
  const firstSegment = after === null ? Infinity : getSegment(getPositionTime(after));
  const segments = source.segments.filter((segment) => segment <= firstSegment);
  const searchIndex = compileQuery(query);
  const rows: IndexRow[] = [];
  await visitIndexes({ ...source, segments }, (index) =>
    searchIndex(index).every((encodedRow) => {
      const row = decodeRow(encodedRow);
      if (after === null || isAfter(getPosition(row), after)) rows.push(row);
      return rows.length < limit;
    }),
  );
  return rows;
}
