import { MAX_PAGE_SIZE, type ApiClient, type ArticlePage } from '@/api/ApiClient';
import { ApiError } from '@/api/ApiError';
import type { Article } from '@/domain/article';
import { isAfter, type Position } from '@/domain/position';
import { isUnfiltered, type ServerFilter } from '@/domain/serverFilter';
import { applyNewestPage, applyRangePage, getNextRange } from '@/domain/syncState';
import type { Clock } from '@/platform/Clock';
import type { Bookmarks } from '@/storage/Bookmarks';
import type { ArticleCache, SyncUpdate } from '@/storage/cache/ArticleCache';
import type { SourceCatalog } from '@/storage/SourceCatalog';
import { splitIntoChunks } from '@/utils/collections';
import { logError } from '@/utils/logError';
import { TaskQueue } from '@/utils/TaskQueue';

/** About 30 KB, which arrives in under 3 s at 100 kbit/s. */
export const MIN_PAGE_SIZE = 15;

const LIST_PAGE_SIZE = 20;
/** Well below the request timeout, so that a link may slow down without failing the page. */
const TARGET_PAGE_DURATION_MS = 4000;
const MAX_PAGE_GROWTH = 4;

export interface ArticleDownloaderDependencies {
  api: ApiClient;
  cache: ArticleCache;
  catalog: SourceCatalog;
  bookmarks: Bookmarks;
  clock: Clock;
  reclaimSpace: () => Promise<void>;
}

/** Downloads pages and stores them together with their effect on the sync state. */
export class ArticleDownloader {
  /**
   * Pages that change the sync state are requested and stored one at a time: a page must not be
   * applied to a cursor later than itself, and parallel pages would time out on a weak link.
   */
  private readonly queue = new TaskQueue();
  private listController = new AbortController();
  private rangePageSize = MIN_PAGE_SIZE;

  constructor(private readonly dependencies: ArticleDownloaderDependencies) {}

  /** Downloads the sources and the newest changes since the cursor. */
  downloadNewest(signal: AbortSignal): Promise<void> {
    const { api, cache, clock } = this.dependencies;
    return this.queue.run(async () => {
      this.rangePageSize = MIN_PAGE_SIZE;
      const { cursor } = cache.getSyncState();
      const params = { since: cursor ?? undefined, limit: MIN_PAGE_SIZE };
      // Sources are stored first, because they decide which of the articles a list shows.
      const [page] = await Promise.all([
        this.measurePage(() => api.listArticles(params, signal)),
        this.downloadSources(signal),
      ]);
      await this.saveArticles(page.articles, signal, {
        // If Clear cache has reset the cursor meanwhile, this page says nothing about what is missing.
        apply: (sync) => (sync.cursor === cursor ? applyNewestPage(sync, page) : sync),
        refreshedAtMs: clock.now(),
      });
    });
  }

  /** Downloads one page of the first pending range, if it is within the offline window. */
  downloadNextRangePage(signal: AbortSignal): Promise<void> {
    const { api, cache } = this.dependencies;
    return this.queue.run(async () => {
      const range = getNextRange(cache.getSyncState());
      if (!range) return;
      const params = { ...range, since: range.since ?? undefined, limit: this.rangePageSize };
      const page = await this.measurePage(() => api.listArticles(params, signal));
      if (page.nextBefore !== null && !isAfter(page.nextBefore, range.before)) {
        throw new ApiError('invalidResponse', `nextBefore does not advance from ${range.before}`);
      }
      await this.saveArticles(page.articles, signal, {
        apply: (sync) => applyRangePage(sync, range, page),
      });
    });
  }

  /** Resolves when the pages that are already queued have been stored or have failed. */
  waitForQueuedPages(): Promise<void> {
    return this.queue.run(async () => undefined);
  }

  downloadListPage(filter: ServerFilter, before: Position): Promise<ArticlePage> {
    const { signal } = this.listController;
    return this.queue.run(async () => {
      const params = { ...filter, before, limit: LIST_PAGE_SIZE };
      const page = await this.dependencies.api.listArticles(params, signal);
      const update: SyncUpdate | undefined = isUnfiltered(filter)
        ? { apply: (sync) => applyRangePage(sync, { since: null, before }, page) }
        : undefined;
      await this.saveRequestedArticles(page.articles, signal, update);
      return page;
    });
  }

  async downloadSearchPage(filter: ServerFilter, before: Position | null): Promise<ArticlePage> {
    const { api } = this.dependencies;
    const { signal } = this.listController;
    const params = { ...filter, before: before ?? undefined, limit: LIST_PAGE_SIZE };
    const page = await api.listArticles(params, signal);
    await this.saveRequestedArticles(page.articles, signal);
    return page;
  }

  /** Returns those of `ids` that exist on the server, even if they could not be stored. */
  async downloadArticles(ids: readonly string[], callerSignal?: AbortSignal): Promise<Article[]> {
    const signal = callerSignal ?? this.listController.signal;
    const articles: Article[] = [];
    for (const chunk of splitIntoChunks(ids, LIST_PAGE_SIZE)) {
      const page = await this.dependencies.api.listArticles({ ids: chunk }, signal);
      await this.saveRequestedArticles(page.articles, signal);
      articles.push(...page.articles);
    }
    return articles;
  }

  /** Cancels the requests that were made for lists and single articles. */
  cancelListRequests(): void {
    this.listController.abort();
    this.listController = new AbortController();
  }

  private async downloadSources(signal: AbortSignal): Promise<void> {
    const { api, catalog } = this.dependencies;
    const changed = await api.getSources(catalog.state.getState().etag, signal);
    if (changed) await this.writeWithRetry(() => catalog.save(changed));
  }

  /** Adapts the size of the next range page to the throughput of this one. */
  private async measurePage(request: () => Promise<ArticlePage>): Promise<ArticlePage> {
    const { clock } = this.dependencies;
    const startMs = clock.now();
    const page = await request();
    const durationMs = Math.max(clock.now() - startMs, 1);
    const growth = Math.min(TARGET_PAGE_DURATION_MS / durationMs, MAX_PAGE_GROWTH);
    const pageSize = Math.floor(this.rangePageSize * growth);
    this.rangePageSize = Math.min(Math.max(pageSize, MIN_PAGE_SIZE), MAX_PAGE_SIZE);
    return page;
  }

  /** Never rejects, because the caller can show `articles` without storing them. */
  private saveRequestedArticles(
    articles: readonly Article[],
    signal: AbortSignal,
    update?: SyncUpdate,
  ): Promise<void> {
    const { cache, bookmarks } = this.dependencies;
    // After Clear cache, the cache stays empty until the next refresh.
    const isCleared = cache.getSyncState().cursor === null;
    const saving = isCleared
      ? bookmarks.update(articles)
      : this.saveArticles(articles, signal, update);
    return saving.catch(logError);
  }

  private async saveArticles(
    articles: readonly Article[],
    signal: AbortSignal,
    update?: SyncUpdate,
  ): Promise<void> {
    const { cache, bookmarks } = this.dependencies;
    // Bookmarks come first: once the cursor has advanced, this page is not downloaded again.
    await bookmarks.update(articles);
    await this.writeWithRetry(async () => {
      if (!signal.aborted) await cache.saveArticles(articles, update);
    });
    if (signal.aborted) throw new ApiError('cancelled', 'The page was cancelled before its commit');
  }

  private async writeWithRetry(write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch {
      await this.dependencies.reclaimSpace();
      await write();
    }
  }
}
