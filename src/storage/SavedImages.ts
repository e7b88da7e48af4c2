import { createStore } from 'zustand/vanilla';

import { selectEvictions } from '@/domain/eviction';
import { toTimestamp } from '@/domain/time';
import type { FileStore, StoredFile } from '@/platform/FileStore';
import { sumBy } from '@/utils/collections';

const MAX_NAME_LENGTH = 120;

/** The end of a media URL holds its id and width, which identify the image. */
function getFileName(url: string): string {
  return url
    .replace(/^https?:\/\//, '')
    .replace(/[^\w-]/g, '_')
    .slice(-MAX_NAME_LENGTH);
}

/** Images saved for offline reading. The directory is the only record, so nothing can disagree. */
export class SavedImages {
  /** `byteCount` excludes the images of bookmarks, and is current as of the last `trim`. */
  readonly state = createStore(() => ({ byteCount: 0 }));
  private listing: Promise<Map<string, StoredFile>> | null = null;
  private readonly downloads = new Map<string, Promise<StoredFile>>();

  constructor(private readonly fileStore: FileStore) {}

  getUri(url: string): Promise<string | null> {
    return this.fileStore.getUri(getFileName(url));
  }

  /** Returns the size of the image, downloading it unless it is saved. */
  async save(url: string, signal: AbortSignal): Promise<number> {
    const files = await this.getListing();
    const name = getFileName(url);
    const file = files.get(name) ?? (await this.downloadOnce(url, name, signal));
    files.set(name, file);
    return file.byteCount;
  }

  /** Deletes the oldest images above `limitBytes`, never those of the two URL lists. */
  async trim(
    limitBytes: number,
    bookmarkUrls: readonly string[],
    protectedUrls: readonly string[],
  ): Promise<void> {
    const files = await this.getListing();
    const bookmarkNames = new Set(bookmarkUrls.map(getFileName));
    const candidates = [...files.values()]
      .filter(({ name }) => !bookmarkNames.has(name))
      .map((file) => ({ ...file, id: file.name, time: toTimestamp(file.savedAtMs) }));
    const byteCount = sumBy(candidates, (file) => file.byteCount);
    const evicted = selectEvictions(candidates, {
      excessBytes: byteCount - limitBytes,
      expiresBefore: null,
      protectedIds: new Set(protectedUrls.map(getFileName)),
    });
    await this.fileStore.removeFiles(evicted.map(({ name }) => name));
    for (const { name } of evicted) files.delete(name);
    this.state.setState({ byteCount: byteCount - sumBy(evicted, (file) => file.byteCount) });
  }

  private downloadOnce(url: string, name: string, signal: AbortSignal): Promise<StoredFile> {
    const download =
      this.downloads.get(name) ??
      this.fileStore.downloadFile(url, name, signal).finally(() => this.downloads.delete(name));
    this.downloads.set(name, download);
    return download;
  }

  private getListing(): Promise<Map<string, StoredFile>> {
    this.listing ??= this.fileStore.listFiles().then(
      (files) => new Map(files.map((file) => [file.name, file])),
      (error) => {
        this.listing = null;
        throw error;
      },
    );
    return this.listing;
  }
}
