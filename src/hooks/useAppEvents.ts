import { useEffect } from 'react';

import type { AppEvent } from '@/domain/appEvent';

import { useRuntime } from './useRuntime';

export function useAppEvents(listener: (event: AppEvent) => void): void {
  const { events } = useRuntime();
  useEffect(() => events.subscribe(listener), [events, listener]);
}
