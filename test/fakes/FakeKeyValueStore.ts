import type { KeyValueEntry, KeyValueStore } from '@/platform/KeyValueStore';

/** Android writes a larger value but cannot read it back. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

function measureEntry(key: string, value: string | undefined): number {
  return value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);
}

/** In-memory storage with the limits of AsyncStorage: a total cap, a value cap, no atomic batch. */
export class FakeKeyValueStore implements KeyValueStore {
  /** Android's default cap; the app's config plugin raises it on a phone. */
  capacityBytes = 6 * 1024 * 1024;
  /** Called after each single key is written or removed. */
  onWrite: (() => void) | null = null;
  private readonly values = new Map<string, string>();
  private byteCount = 0;

  constructor(entries: Iterable<KeyValueEntry> = []) {
    for (const [key, value] of entries) this.putValue(key, value);
  }

  async getMany(keys: readonly string[]): Promise<(string | null)[]> {
    return keys.map((key) => {
      const value = this.values.get(key);
      if (measureEntry(key, value) > MAX_READABLE_BYTES) {
        throw new Error(`Row too big to fit into CursorWindow: ${key}`);
      }
      return value ?? null;
    });
  }

  async setMany(entries: readonly KeyValueEntry[]): Promise<void> {
    for (const [key, value] of entries) {
      const growth = measureEntry(key, value) - measureEntry(key, this.values.get(key));
      if (this.byteCount + growth > this.capacityBytes) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      this.putValue(key, value);
      this.onWrite?.();
    }
  }

  async removeMany(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.putValue(key, undefined);
      this.onWrite?.();
    }
  }

  async listKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  getByteCount(): number {
    return this.byteCount;
  }

  listEntries(): KeyValueEntry[] {
    return [...this.values];
  }

  /** Replaces or deletes a value without any check, as damage on the device would. */
  putValue(key: string, value: string | undefined): void {
    this.byteCount += measureEntry(key, value) - measureEntry(key, this.values.get(key));
    if (value === undefined) this.values.delete(key);
    else this.values.set(key, value);
  }
}
