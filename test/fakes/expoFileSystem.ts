type PathPart = string | { uri: string };

/** File sizes by URI, and the transfer that `downloadFileAsync` performs. */
export const device = {
  fileSizes: new Map<string, number>(),
  directoryUris: new Set<string>(),
  /** Resolves to the size of the complete response. */
  transfer: async (_signal: AbortSignal): Promise<number> => 1000,
  /** The number of native calls, each of which blocks the JavaScript thread on a phone. */
  synchronousCallCount: 0,
};

function joinPath(parts: PathPart[]): string {
  device.synchronousCallCount += 1;
  return parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
}

/** The part of expo-file-system that the app uses, as its Android module behaves. */
export class File {
  uri: string;
  readonly lastModified = 1;

  constructor(...parts: PathPart[]) {
    this.uri = joinPath(parts);
  }

  /** Truncates the destination and streams into it, so a failure leaves a partial file. */
  static async downloadFileAsync(
    _url: string,
    { uri }: File,
    { signal }: { signal: AbortSignal },
  ): Promise<File> {
    device.fileSizes.set(uri, 1);
    const size = await device.transfer(signal);
    if (device.fileSizes.has(uri)) device.fileSizes.set(uri, size);
    return new File(uri);
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get exists(): boolean {
    return device.fileSizes.has(this.uri);
  }

  get size(): number {
    return device.fileSizes.get(this.uri) ?? 0;
  }

  delete(): void {
    if (!device.fileSizes.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  /** Afterwards this object refers to the destination. */
  async move({ uri }: File): Promise<void> {
    const directoryUri = uri.slice(0, uri.lastIndexOf('/'));
    if (!device.directoryUris.has(directoryUri)) throw new Error(`${directoryUri} does not exist`);
    const { size } = this;
    this.delete();
    device.fileSizes.set(uri, size);
    this.uri = uri;
  }
}

export class Directory {
  readonly uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = joinPath(parts);
  }

  create(): void {
    device.directoryUris.add(this.uri);
  }

  info(): { files?: string[] } {
    if (!device.directoryUris.has(this.uri)) return {};
    const uris = [...device.fileSizes.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return { files: uris.map((uri) => uri.slice(this.uri.length + 1)) };
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};
