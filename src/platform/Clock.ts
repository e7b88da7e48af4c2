export interface Clock {
  /** Device time in milliseconds since the epoch. It can be wrong by any amount. */
  now(): number;
}
