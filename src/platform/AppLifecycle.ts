import type { Unsubscribe } from '@/utils/Emitter';

export interface AppLifecycle {
  isInForeground(): boolean;
  /** Calls `listener` on each transition between foreground and background. */
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}
