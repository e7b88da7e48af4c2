import { act, renderHook } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { RuntimeContext } from '@/hooks/useRuntime';

import { flushPromises, type TestApp } from '../../unit/support';

/** Runs `action`, then lets the fakes and TanStack Query's notification timer finish. */
export async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await flushPromises();
    await new Promise((resolve) => setTimeout(resolve));
  });
}

export async function renderDataHook<Result>(
  app: TestApp,
  useHook: () => Result,
): Promise<{ current: Result }> {
  function Wrapper({ children }: { children: ReactNode }): ReactElement {
    return <RuntimeContext value={app.runtime}>{children}</RuntimeContext>;
  }
  const { result } = await renderHook(useHook, { wrapper: Wrapper });
  await runAndSettle(() => undefined);
  return result;
}
