import { DAY_MS, toTimestamp, type Timestamp } from './time';

export const ARTICLE_RETENTION_MS = 30 * DAY_MS;
export const READ_FLAG_RETENTION_MS = 60 * DAY_MS;

export interface EvictionCandidate {
  id: string;
  time: Timestamp;
  byteCount: number;
}

export interface EvictionTarget {
  excessBytes: number;
  /** Candidates older than this are evicted regardless of `excessBytes`. */
  expiresBefore: Timestamp | null;
  protectedIds: ReadonlySet<string>;
}

/** Uses the earlier of the two clocks, so that a wrong device clock cannot expire anything. */
export function getExpiryTime(
  deviceTimeMs: number,
  serverTime: Timestamp | null,
  retentionMs: number,
): Timestamp | null {
  if (serverTime === null) return null;
  return toTimestamp(Math.min(deviceTimeMs, Date.parse(serverTime)) - retentionMs);
}

export function isExpired(time: Timestamp, expiresBefore: Timestamp | null): boolean {
  return expiresBefore !== null && time < expiresBefore;
}

/** Selects the oldest unprotected candidates that meet `target`, oldest first. */
export function selectEvictions<Candidate extends EvictionCandidate>(
  candidates: readonly Candidate[],
  target: EvictionTarget,
): Candidate[] {
  const oldestFirst = candidates
    .filter(({ id }) => !target.protectedIds.has(id))
    .sort((a, b) => Number(a.time > b.time) - Number(a.time < b.time));
  const selected: Candidate[] = [];
  let excessBytes = target.excessBytes;
  for (const candidate of oldestFirst) {
    if (excessBytes <= 0 && !isExpired(candidate.time, target.expiresBefore)) break;
    selected.push(candidate);
    excessBytes -= candidate.byteCount;
  }
  return selected;
}
