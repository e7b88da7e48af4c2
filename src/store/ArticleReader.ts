import { mergeVersions, type Article, type ArticleCard } from '@/domain/article';
import { toTimestamp } from '@/domain/time';
import type { Clock } from '@/platform/Clock';
import type { Bookmarks, RemovedBookmark } from '@/storage/Bookmarks';
import type { ArticleCache } from '@/storage/cache/ArticleCache';
import type { ArticleDownloader } from '@/sync/ArticleDownloader';
import type { Connectivity } from '@/sync/Connectivity';
import type { ImageDownloader } from '@/sync/ImageDownloader';
import type { Unsubscribe } from '@/utils/Emitter';
import { logError } from '@/utils/logError';

type CardSource = (id: string) => ArticleCard | undefined;

export interface ArticleReaderDependencies {
  cache: ArticleCache;
  bookmarks: Bookmarks;
  downloader: ArticleDownloader;
  imageDownloader: ImageDownloader;
  connectivity: Connectivity;
  clock: Clock;
}

/** Finds single articles on the device, and moves them in and out of the bookmarks. */
export class ArticleReader {
  private readonly cardSources = new Set<CardSource>();

  constructor(private readonly dependencies: ArticleReaderDependencies) {}

  /** Open lists supply their cards, so an article's header can show before anything is read. */
  registerCardSource(source: CardSource): Unsubscribe {
    this.cardSources.add(source);
    return () => {
      this.cardSources.delete(source);
    };
  }

  findShownCard(id: string): ArticleCard | null {
    return [...this.cardSources].flatMap((findCard) => findCard(id) ?? [])[0] ?? null;
  }

  async readArticle(id: string): Promise<Article | null> {
    const { cache, bookmarks } = this.dependencies;
    const [[cached], bookmarked] = await Promise.all([
      cache.getArticles([id]),
      bookmarks.getArticle(id),
    ]);
    return cached ? mergeVersions(bookmarked, cached) : bookmarked;
  }

  /** A card without a stored body is bookmarked as it is, and each refresh retries the body. */
  async addBookmark(card: ArticleCard): Promise<void> {
    const { bookmarks, clock } = this.dependencies;
    const stored = await this.readArticle(card.id).catch(() => null);
    const article = mergeVersions(stored, { bodyHtml: null, bodyStatus: 'pending', ...card });
    await bookmarks.add(article, toTimestamp(clock.now()));
    this.downloadMissingContent(article).catch(logError);
  }

  async restoreBookmark({ article, createdAt, listIndex }: RemovedBookmark): Promise<void> {
    await this.dependencies.bookmarks.add(article, createdAt, listIndex);
    this.downloadMissingContent(article).catch(logError);
  }

  private async downloadMissingContent({ id, bodyStatus }: Article): Promise<void> {
    const { downloader, imageDownloader, connectivity } = this.dependencies;
    if (connectivity.isOffline()) return;
    if (bodyStatus === 'pending') await downloader.downloadArticles([id]);
    await imageDownloader.saveBookmarkImages();
  }
}
