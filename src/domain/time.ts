export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** UTC with three fractional digits, so timestamps compare correctly as strings. */
export type Timestamp = string;

export function toTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}

export function shiftTimestamp(timestamp: Timestamp, offsetMs: number): Timestamp {
  return toTimestamp(Date.parse(timestamp) + offsetMs);
}
