export interface StoredFile {
  name: string;
  byteCount: number;
  savedAtMs: number;
}

/** A flat directory that the system never purges. */
export interface FileStore {
  /** Rejects on a non-2xx status or an abort, and then leaves no file under `name`. */
  downloadFile(url: string, name: string, signal: AbortSignal): Promise<StoredFile>;
  /** Null for a missing file. The URI is valid in this process only and must not be stored. */
  getUri(name: string): Promise<string | null>;
  listFiles(): Promise<StoredFile[]>;
  removeFiles(names: readonly string[]): Promise<void>;
}
