export type KeyValueEntry = readonly [key: string, value: string];

export interface KeyValueStore {
  /** Returns one value per key, in order; null for a missing key. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  /** Not atomic: a failure or the end of the process can leave any of the entries written. */
  setMany(entries: readonly KeyValueEntry[]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}
