import type { z } from 'zod';

import type { KeyValueStore } from '@/platform/KeyValueStore';
import { logError } from '@/utils/logError';
import { TaskQueue } from '@/utils/TaskQueue';

import { decodeValue, encodeValue } from './codec';

export interface DurableStorageOptions {
  store: KeyValueStore;
  /** Frees space after a failed write. */
  reclaimSpace: () => Promise<void>;
  onWriteFailure: () => void;
}

function getCopyKey(key: string): string {
  return `copy:${key}`;
}

/**
 * Holds the reader's own data, which cannot be downloaded again. Each value has a second copy, and
 * a value that could not be written stays in memory until a later flush succeeds.
 */
export class DurableStorage {
  /** In write order; null is a removal. */
  private readonly unsavedValues = new Map<string, string | null>();
  /** The keys that the last flush could not write. */
  private failedKeys: string[] = [];
  private readonly queue = new TaskQueue();

  constructor(private readonly options: DurableStorageOptions) {}

  /** Rejects if the store cannot be read, because a default would overwrite the stored value. */
  async read<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | null> {
    if (this.unsavedValues.has(key)) return decodeValue(this.unsavedValues.get(key), schema);
    const { store } = this.options;
    const [value] = await store.getMany([key]).catch(() => []);
    const data = decodeValue(value, schema);
    if (data !== null) return data;

    const [copyValue] = await store.getMany([getCopyKey(key)]);
    const copy = decodeValue(copyValue, schema);
    if (copy !== null && !this.unsavedValues.has(key)) void this.write(key, copy);
    return copy;
  }

  /** Never rejects: see `onWriteFailure`. */
  write(key: string, data: unknown): Promise<void> {
    return this.enqueue(key, encodeValue(data));
  }

  remove(key: string): Promise<void> {
    return this.enqueue(key, null);
  }

  /** Reclaims space and reports once per failing key, or repeated writes would empty the cache. */
  flush(): Promise<void> {
    return this.queue.run(async () => {
      const knownKeys = this.failedKeys;
      const hasNewFailure = (): boolean => this.failedKeys.some((key) => !knownKeys.includes(key));
      await this.writeUnsavedValues();
      if (!hasNewFailure()) return;
      await this.options.reclaimSpace().catch(logError);
      await this.writeUnsavedValues();
      if (hasNewFailure()) this.options.onWriteFailure();
    });
  }

  private enqueue(key: string, value: string | null): Promise<void> {
    this.unsavedValues.delete(key);
    this.unsavedValues.set(key, value);
    return this.flush();
  }

  private async writeUnsavedValues(): Promise<void> {
    this.failedKeys = [];
    for (const [key, value] of [...this.unsavedValues]) {
      try {
        await this.writeCopies(key, value);
        if (this.unsavedValues.get(key) === value) this.unsavedValues.delete(key);
      } catch {
        this.failedKeys.push(key);
      }
    }
  }

  /** Separate calls, so that an interruption can damage at most one copy. */
  private async writeCopies(key: string, value: string | null): Promise<void> {
    const { store } = this.options;
    if (value === null) return store.removeMany([getCopyKey(key), key]);
    await store.setMany([[key, value]]);
    await store.setMany([[getCopyKey(key), value]]);
  }
}
