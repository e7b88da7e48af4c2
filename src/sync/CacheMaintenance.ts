import { listBodyImageUrls, listCardImageUrls, type Article } from '@/domain/article';
import { ARTICLE_RETENTION_MS, getExpiryTime, READ_FLAG_RETENTION_MS } from '@/domain/eviction';
import { BYTES_PER_MB, type Settings } from '@/domain/settings';
import type { Clock } from '@/platform/Clock';
import type { Bookmarks } from '@/storage/Bookmarks';
import type { ArticleCache } from '@/storage/cache/ArticleCache';
import type { ReadFlags } from '@/storage/ReadFlags';
import type { SavedImages } from '@/storage/SavedImages';
import { isPresent } from '@/utils/collections';
import { TaskQueue } from '@/utils/TaskQueue';

import type { EvictionGuard } from './EvictionGuard';

const IMAGE_SHARE_OF_LIMIT = 1 / 3;
/** Bounds the number of files, all of which are listed once per process. */
const MAX_IMAGE_BYTES = 60 * BYTES_PER_MB;

export interface CacheMaintenanceDependencies {
  cache: ArticleCache;
  savedImages: SavedImages;
  bookmarks: Bookmarks;
  readFlags: ReadFlags;
  evictionGuard: EvictionGuard;
  clock: Clock;
  getSettings: () => Settings;
}

/** The images that were last saved ahead, and the limit within which they were selected. */
export interface CurrentImages {
  urls: readonly string[];
  limitBytes: number;
}

export function getImageLimitBytes({ cacheLimitMb }: Settings): number {
  return Math.min(cacheLimitMb * BYTES_PER_MB * IMAGE_SHARE_OF_LIMIT, MAX_IMAGE_BYTES);
}

export function listImageUrls(article: Article): string[] {
  return [...listCardImageUrls(article), ...listBodyImageUrls(article)];
}

/** Applies the size limit and the retention periods. */
export class CacheMaintenance {
  private readonly queue = new TaskQueue();
  private currentImages: CurrentImages | null = null;

  constructor(private readonly dependencies: CacheMaintenanceDependencies) {}

  /** These outlast other images, whatever their file times, until the limit is lowered. */
  setCurrentImages(images: CurrentImages): void {
    this.currentImages = images;
  }

  enforceLimits(): Promise<void> {
    return this.queue.run(async () => {
      const { cache, savedImages, bookmarks, readFlags, evictionGuard, clock } = this.dependencies;
      const settings = this.dependencies.getSettings();
      await cache.reconcile();
      const protectedArticles = await cache.getArticles([...evictionGuard.ids]);
      const imageLimitBytes = getImageLimitBytes(settings);
      if (this.currentImages && this.currentImages.limitBytes > imageLimitBytes) {
        this.currentImages = null;
      }
      await savedImages.trim(imageLimitBytes, await this.listBookmarkImageUrls(), [
        ...(this.currentImages?.urls ?? []),
        ...protectedArticles.filter(isPresent).flatMap(listImageUrls),
      ]);

      const { cursor } = cache.getSyncState();
      const byteCount = cache.getByteCount() + savedImages.state.getState().byteCount;
      await cache.evict({
        excessBytes: byteCount - settings.cacheLimitMb * BYTES_PER_MB,
        expiresBefore: getExpiryTime(clock.now(), cursor, ARTICLE_RETENTION_MS),
        protectedIds: evictionGuard.ids,
      });
      await readFlags.removeExpired(
        getExpiryTime(clock.now(), cursor, READ_FLAG_RETENTION_MS),
        new Set(bookmarks.listIds()),
      );
    });
  }

  clear(): Promise<void> {
    return this.queue.run(async () => {
      const { cache, savedImages } = this.dependencies;
      this.currentImages = null;
      await cache.clear();
      await savedImages.trim(0, await this.listBookmarkImageUrls(), []);
    });
  }

  private async listBookmarkImageUrls(): Promise<string[]> {
    return (await this.dependencies.bookmarks.listArticles()).flatMap(listImageUrls);
  }
}
