import { z } from 'zod';

import type { ArticleQuery, Term } from '@/domain/articleQuery';
import { compareArticles } from '@/domain/position';
import { HOUR_MS, toTimestamp, type Timestamp } from '@/domain/time';
import { groupBy, removeDuplicates } from '@/utils/collections';

const SEGMENT_DURATION_MS = 3 * HOUR_MS;
const RADIX = 36;

/** A segment is the ordinal of a three-hour period of publication time. */
export function getSegment(time: Timestamp): number {
  return Math.floor(Date.parse(time) / SEGMENT_DURATION_MS);
}

export function getSegmentStart(segment: number): Timestamp {
  return toTimestamp(segment * SEGMENT_DURATION_MS);
}

export function getSegmentEnd(segment: number): Timestamp {
  return toTimestamp((segment + 1) * SEGMENT_DURATION_MS - 1);
}

export function groupBySegment<Item extends { publishedAt: Timestamp }>(
  items: readonly Item[],
): Map<number, Item[]> {
  return groupBy(items, ({ publishedAt }) => getSegment(publishedAt));
}

export interface IndexRow {
  id: string;
  publishedAt: Timestamp;
  updatedAt: Timestamp;
  /** The shard of the segment that holds the card. */
  shard: number;
  /** The size of the article value and the card. */
  byteCount: number;
}

export interface IndexEntry extends IndexRow {
  /** When read from an index, tags may be hashed; publisher and rubric terms never are. */
  terms: Term[];
}

/**
 * The inverted index of one segment. Both fields are flat strings, so a query finds a term with one
 * substring search and allocates nothing for the articles that do not match.
 */
export const segmentIndexSchema = z.object({
  /** `<id>.<publishedAt>.<updatedAt>.<shard>.<byteCount>` in list order, separated by spaces. */
  rows: z.string().min(1),
  /** `,<term>,<row numbers separated by spaces>` for each term, then a final comma. */
  postings: z.string().startsWith(',').endsWith(','),
});

export type SegmentIndex = z.infer<typeof segmentIndexSchema>;

/**
 * Replaces a term that is not a plain ASCII word with a 52-bit hash, which is shorter and keeps the
 * index a one-byte string. Two of 100,000 tags collide with a probability of about one in a million.
 */
function toIndexTerm(term: Term): Term {
  if (/^[\w@/#~-]+$/.test(term)) return term;
  let low = 0x811c9dc5;
  let high = 0x9e3779b9;
  for (let offset = 0; offset < term.length; offset += 1) {
    const code = term.charCodeAt(offset);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ code, 0x5bd1e995);
    high ^= high >>> 15;
  }
  return `~${((high >>> 12) * 2 ** 32 + (low >>> 0)).toString(RADIX)}`;
}

function encodeRow({ id, publishedAt, updatedAt, shard, byteCount }: IndexRow): string {
  const numbers = [Date.parse(publishedAt), Date.parse(updatedAt), shard, byteCount];
  return [id, ...numbers.map((value) => value.toString(RADIX))].join('.');
}

export function decodeRow(row: string): IndexRow {
  const [id = '', ...fields] = row.split('.');
  const [publishedAtMs, updatedAtMs, shard, byteCount] = fields.map((field) =>
    parseInt(field, RADIX),
  );
  return {
    id,
    publishedAt: toTimestamp(publishedAtMs || 0),
    updatedAt: toTimestamp(updatedAtMs || 0),
    shard: shard || 0,
    byteCount: byteCount || 0,
  };
}

export function encodeIndex(entries: readonly IndexEntry[]): SegmentIndex {
  const sorted = [...entries].sort(compareArticles);
  const postings = new Map<Term, string>();
  sorted.forEach(({ terms }, rowNumber) => {
    for (const term of terms.map(toIndexTerm)) {
      const previous = postings.get(term);
      postings.set(term, previous === undefined ? `${rowNumber}` : `${previous} ${rowNumber}`);
    }
  });

  return { rows: sorted.map(encodeRow).join(' '), postings: `,${[...postings].flat().join(',')},` };
}

export function decodeRows(index: SegmentIndex): IndexRow[] {
  return index.rows.split(' ').map(decodeRow);
}

export function decodeIndex(index: SegmentIndex): IndexEntry[] {
  const entries = decodeRows(index).map((row): IndexEntry => ({ ...row, terms: [] }));
  for (const [, term = '', rowNumbers = ''] of index.postings.matchAll(/,([^,]+),([^,]+)/g)) {
    for (const rowNumber of rowNumbers.split(' ')) entries[Number(rowNumber)]?.terms.push(term);
  }
  return entries;
}

function findRowNumbers({ postings }: SegmentIndex, terms: readonly Term[]): string[] {
  const lists: string[] = [];
  for (const term of terms) {
    const termStart = postings.indexOf(`,${term},`);
    if (termStart === -1) continue;
    const listStart = termStart + term.length + 2;
    lists.push(postings.slice(listStart, postings.indexOf(',', listStart)));
  }
  return lists.length > 0 ? lists.join(' ').split(' ') : [];
}

function findCandidates(index: SegmentIndex, groups: readonly Term[][]): string[] {
  let candidates = findRowNumbers(index, groups[0] ?? []);
  for (const group of groups.slice(1)) {
    if (candidates.length === 0) break;
    const matching = new Set(findRowNumbers(index, group));
    candidates = candidates.filter((rowNumber) => matching.has(rowNumber));
  }
  return candidates;
}

/** Returns a function that lists the encoded rows of an index that match `query`, in list order. */
export function compileQuery(query: ArticleQuery): (index: SegmentIndex) => string[] {
  const required = query.required.map((group) => group.map(toIndexTerm));
  const excludedTerms = query.excluded.map(toIndexTerm);

  return (index) => {
    const candidates = required.length > 0 ? findCandidates(index, required) : null;
    if (candidates?.length === 0) return [];
    const excluded = new Set(findRowNumbers(index, excludedTerms));
    const rows = index.rows.split(' ');
    if (candidates === null) return rows.filter((_, rowNumber) => !excluded.has(`${rowNumber}`));
    return removeDuplicates(candidates)
      .filter((rowNumber) => !excluded.has(rowNumber))
      .map(Number)
      .sort((a, b) => a - b)
      .flatMap((rowNumber) => rows[rowNumber] ?? []);
  };
}
