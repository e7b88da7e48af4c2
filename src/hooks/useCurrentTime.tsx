import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { MINUTE_MS } from '@/domain/time';

import { useRuntime } from './useRuntime';

const CurrentTimeContext = createContext<number | null>(null);

/** One timer for every relative time on screen, so that they all advance together. */
export function CurrentTimeProvider({ children }: PropsWithChildren): ReactElement {
  const { clock, lifecycle } = useRuntime().services;
  const [nowMs, setNowMs] = useState(() => clock.now());

  useEffect(() => {
    const updateTime = (): void => setNowMs(clock.now());
    const timer = setInterval(updateTime, MINUTE_MS);
    // Timers do not run while the process is suspended.
    const unsubscribe = lifecycle.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return <CurrentTimeContext value={nowMs}>{children}</CurrentTimeContext>;
}

/** Device time in milliseconds since the epoch, updated every minute and on resume. */
export function useCurrentTime(): number {
  const nowMs = use(CurrentTimeContext);
  if (nowMs === null) throw new Error('useCurrentTime requires a CurrentTimeProvider ancestor');
  return nowMs;
}
