import type { Clock } from '../Clock';

export function createClock(): Clock {
  return { now: () => Date.now() };
}
