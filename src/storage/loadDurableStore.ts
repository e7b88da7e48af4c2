import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DurableStorage } from './DurableStorage';

/** Returns a zustand store that starts from the value under `key` and writes every change to it. */
export async function loadDurableStore<State extends object>(
  storage: DurableStorage,
  key: string,
  schema: z.ZodType<State>,
  initialState: State,
): Promise<StoreApi<State>> {
  const stored = await storage.read(key, schema);
  const store = createStore<State>(() => stored ?? initialState);
  store.subscribe((state) => void storage.write(key, state));
  return store;
}
