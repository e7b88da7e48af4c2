import { comparePositions, getPositionAtTime, isAfter, type Position } from './position';
import { DAY_MS, shiftTimestamp, type Timestamp } from './time';

export const OFFLINE_WINDOW_MS = DAY_MS;

/** Not downloaded yet: the articles after `before` that changed after `since` (all, if null). */
export interface PendingRange {
  since: Timestamp | null;
  before: Position;
}

export interface SyncState {
  /** The server time up to which the cache has every change outside `ranges`. */
  cursor: Timestamp | null;
  /** In list order; each has an earlier `since` than its predecessor. */
  ranges: PendingRange[];
  /** A refresh downloads nothing after this position, or it would undo an eviction. */
  evictedFrom: Position | null;
}

export interface PageCursors {
  nextBefore: Position | null;
  nextSince: Timestamp;
}

export const INITIAL_SYNC_STATE: SyncState = { cursor: null, ranges: [], evictedFrom: null };

function coversChanges(since: Timestamp | null, range: PendingRange): boolean {
  return since === null || (range.since !== null && since <= range.since);
}

function isInOfflineWindow(state: SyncState, { before }: PendingRange): boolean {
  if (state.cursor === null) return false;
  if (state.evictedFrom !== null && !isAfter(state.evictedFrom, before)) return false;
  return isAfter(getPositionAtTime(shiftTimestamp(state.cursor, -OFFLINE_WINDOW_MS)), before);
}

/** Merges ranges outside the offline window into the last, and drops those contained in another. */
function setRanges(state: SyncState, candidates: readonly PendingRange[]): SyncState {
  const sorted = candidates
    .map((range) => (isInOfflineWindow(state, range) ? range : { ...range, since: null }))
    .sort((a, b) => comparePositions(a.before, b.before));
  const ranges: PendingRange[] = [];
  for (const range of sorted) {
    const previous = ranges[ranges.length - 1];
    if (previous && coversChanges(previous.since, range)) continue;
    if (previous?.before === range.before) ranges.pop();
    ranges.push(range);
  }
  return { ...state, ranges };
}

/** Records the first page of a refresh, requested with `since = state.cursor`. */
export function applyNewestPage(state: SyncState, page: PageCursors): SyncState {
  const opened = page.nextBefore === null ? [] : [{ since: state.cursor, before: page.nextBefore }];
  return setRanges({ ...state, cursor: page.nextSince }, [...state.ranges, ...opened]);
}

/** Records an unfiltered page: the ranges that start inside it now start at its end. */
export function applyRangePage(
  state: SyncState,
  request: PendingRange,
  { nextBefore }: PageCursors,
): SyncState {
  const ranges = state.ranges.flatMap((range) => {
    if (!coversChanges(request.since, range) || isAfter(request.before, range.before)) return range;
    if (nextBefore === null) return [];
    return isAfter(nextBefore, range.before) ? { ...range, before: nextBefore } : range;
  });
  return setRanges(state, ranges);
}

/** Marks everything published at or before `time` as missing. */
export function reopenRange(state: SyncState, time: Timestamp): SyncState {
  return setRanges(state, [...state.ranges, { since: null, before: getPositionAtTime(time) }]);
}

/** Like `reopenRange`, but only scrolling downloads the range again. */
export function applyEviction(state: SyncState, time: Timestamp): SyncState {
  const position = getPositionAtTime(time);
  const { evictedFrom } = state;
  const newest = evictedFrom !== null && isAfter(position, evictedFrom) ? evictedFrom : position;
  return reopenRange({ ...state, evictedFrom: newest }, time);
}

/** The range that a refresh downloads next, if any. */
export function getNextRange(state: SyncState): PendingRange | null {
  const [range] = state.ranges;
  return range && isInOfflineWindow(state, range) ? range : null;
}
