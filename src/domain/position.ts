import type { Timestamp } from './time';

/**
 * A point in the list order (`publishedAt` descending, then `id` ascending), in the format of the
 * API's `before` cursor: `<publishedAt>_<id>`.
 */
export type Position = string;

const TIMESTAMP_LENGTH = 24;

export function getPosition(article: { publishedAt: Timestamp; id: string }): Position {
  return `${article.publishedAt}_${article.id}`;
}

/** The position that precedes every article published at or before `timestamp`. */
export function getPositionAtTime(timestamp: Timestamp): Position {
  return `${timestamp}_`;
}

export function getPositionTime(position: Position): Timestamp {
  return position.slice(0, TIMESTAMP_LENGTH);
}

/** Negative when `first` is nearer to the top of a list than `second`. */
export function comparePositions(first: Position, second: Position): number {
  if (first === second) return 0;
  const firstTime = getPositionTime(first);
  const secondTime = getPositionTime(second);
  if (firstTime !== secondTime) return firstTime > secondTime ? -1 : 1;
  return first < second ? -1 : 1;
}

export function isAfter(position: Position, reference: Position): boolean {
  return comparePositions(position, reference) > 0;
}

export function compareArticles(
  first: { publishedAt: Timestamp; id: string },
  second: { publishedAt: Timestamp; id: string },
): number {
  return comparePositions(getPosition(first), getPosition(second));
}
