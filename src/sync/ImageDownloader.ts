import { listBodyImageUrls, listCardImageUrls, type ArticleCard } from '@/domain/article';
import type { Settings } from '@/domain/settings';
import type { Bookmarks } from '@/storage/Bookmarks';
import type { ArticleCache } from '@/storage/cache/ArticleCache';
import type { SavedImages } from '@/storage/SavedImages';
import type { SourceCatalog } from '@/storage/SourceCatalog';
import { isPresent, removeDuplicates, splitIntoChunks, sumBy } from '@/utils/collections';
import { Emitter } from '@/utils/Emitter';
import { logError } from '@/utils/logError';
import { runWithTimeout } from '@/utils/runWithTimeout';
import { TaskQueue } from '@/utils/TaskQueue';

import { getImageLimitBytes, listImageUrls, type CacheMaintenance } from './CacheMaintenance';
import type { Connectivity } from './Connectivity';

const CARD_IMAGE_ARTICLE_COUNT = 200;
const BODY_IMAGE_ARTICLE_COUNT = 50;
const CONCURRENT_DOWNLOAD_COUNT = 4;
// Covers the widget's thumbnails, which come first. The app may be suspended before a pass ends.
const LEADING_IMAGE_COUNT = 2 * CONCURRENT_DOWNLOAD_COUNT;
const DOWNLOAD_TIMEOUT_MS = 30_000;

export interface ImageDownloaderDependencies {
  cache: ArticleCache;
  catalog: SourceCatalog;
  bookmarks: Bookmarks;
  savedImages: SavedImages;
  maintenance: CacheMaintenance;
  connectivity: Connectivity;
  getSettings: () => Settings;
  listMyFeedCards: (limit: number) => Promise<ArticleCard[]>;
}

/** Saves the images of bookmarks, logos and the newest My feed articles for offline reading. */
export class ImageDownloader {
  /** Emits as the leading images of a pass are saved, and at its end. */
  readonly imagesSaved = new Emitter();
  private readonly queue = new TaskQueue();
  private controller = new AbortController();
  private queuedPass: Promise<void> | null = null;

  constructor(private readonly dependencies: ImageDownloaderDependencies) {}

  /** Never rejects: a missing image is requested again by the next pass. */
  saveAhead(): Promise<void> {
    const { signal } = this.controller;
    this.queuedPass ??= this.queue.run(async () => {
      this.queuedPass = null;
      await this.runPass(signal).catch(logError);
    });
    return this.queuedPass;
  }

  /** Bookmarking is an explicit request to keep an article, so `imageSaving` does not apply. */
  async saveBookmarkImages(): Promise<void> {
    const { signal } = this.controller;
    const urls = (await this.dependencies.bookmarks.listArticles()).flatMap(listImageUrls);
    await this.saveImages(urls, Infinity, signal, () => this.canDownload());
  }

  async cancel(): Promise<void> {
    this.controller.abort();
    this.controller = new AbortController();
    await this.queue.run(async () => undefined);
  }

  private canDownload(): boolean {
    const { connectivity, getSettings } = this.dependencies;
    return getSettings().showImages && !connectivity.isOffline();
  }

  private canSaveAhead(): boolean {
    const { imageSaving } = this.dependencies.getSettings();
    const { isWifi } = this.dependencies.connectivity.state.getState();
    return this.canDownload() && (imageSaving === 'always' || (imageSaving === 'wifi' && isWifi));
  }

  private async runPass(signal: AbortSignal): Promise<void> {
    const { maintenance, getSettings } = this.dependencies;
    if (signal.aborted) return;
    await this.saveBookmarkImages();
    if (!this.canSaveAhead()) return;
    const feedUrls = await this.listFeedImageUrls();
    const limitBytes = getImageLimitBytes(getSettings());
    const urls = await this.saveImages(feedUrls, limitBytes, signal, () => this.canSaveAhead());
    maintenance.setCurrentImages({ urls, limitBytes });
    await maintenance.enforceLimits();
    this.imagesSaved.emit();
  }

  /** In order of priority. */
  private async listFeedImageUrls(): Promise<string[]> {
    const { cache, catalog, listMyFeedCards } = this.dependencies;
    const cards = await listMyFeedCards(CARD_IMAGE_ARTICLE_COUNT);
    const articles = await cache.getArticles(
      cards.slice(0, BODY_IMAGE_ARTICLE_COUNT).map(({ id }) => id),
    );
    return [
      ...cards.map(({ thumbnailUrl }) => thumbnailUrl),
      ...catalog.state.getState().sources.publishers.map(({ logoUrl }) => logoUrl),
      ...cards.flatMap(listCardImageUrls),
      ...articles.filter(isPresent).flatMap(listBodyImageUrls),
    ].filter(isPresent);
  }

  /** Returns the URLs that were attempted before `limitBytes` or `canContinue` ended the pass. */
  private async saveImages(
    urls: readonly string[],
    limitBytes: number,
    signal: AbortSignal,
    canContinue: () => boolean,
  ): Promise<string[]> {
    const attemptedUrls: string[] = [];
    let byteCount = 0;
    for (const batch of splitIntoChunks(removeDuplicates(urls), CONCURRENT_DOWNLOAD_COUNT)) {
      if (signal.aborted || byteCount >= limitBytes || !canContinue()) break;
      const sizes = await Promise.all(batch.map((url) => this.saveImage(url, signal)));
      byteCount += sumBy(sizes, (size) => size);
      attemptedUrls.push(...batch);
      if (attemptedUrls.length <= LEADING_IMAGE_COUNT) this.imagesSaved.emit();
    }
    return attemptedUrls;
  }

  /** Returns the size of the image, or 0 if it could not be saved. */
  private saveImage(url: string, callerSignal: AbortSignal): Promise<number> {
    return runWithTimeout(DOWNLOAD_TIMEOUT_MS, callerSignal, (signal) =>
      this.dependencies.savedImages.save(url, signal),
    ).catch(() => 0);
  }
}
