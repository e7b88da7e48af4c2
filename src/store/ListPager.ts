import type { ArticlePage } from '@/api/ApiClient';
import { isApiError } from '@/api/ApiError';
import { toCard, type ArticleCard } from '@/domain/article';
import { matchesQuery, type ArticleQuery } from '@/domain/articleQuery';
import { getPosition, isAfter, type Position } from '@/domain/position';
import { toServerFilter, type ServerFilter } from '@/domain/serverFilter';
import type { ArticleCache } from '@/storage/cache/ArticleCache';
import type { SourceCatalog } from '@/storage/SourceCatalog';
import type { ArticleDownloader } from '@/sync/ArticleDownloader';
import type { Connectivity } from '@/sync/Connectivity';

export const PAGE_SIZE = 20;

export interface ListPage {
  cards: ArticleCard[];
  /** Where the next page starts; null at the top of the list. */
  end: Position | null;
  hasMore: boolean;
  /** Why the server was not used although the cache may be incomplete here. */
  failure: 'offline' | 'error' | null;
}

export interface ListPagerDependencies {
  cache: ArticleCache;
  catalog: SourceCatalog;
  downloader: ArticleDownloader;
  connectivity: Connectivity;
}

function toCachePage(
  cards: ArticleCard[],
  after: Position | null,
  failure: ListPage['failure'],
): ListPage {
  const last = cards[cards.length - 1];
  const end = last ? getPosition(last) : after;
  return { cards, end, hasMore: cards.length === PAGE_SIZE, failure };
}

function toFailure(error: unknown): ListPage['failure'] {
  return isApiError(error, 'unreachable') ? 'offline' : 'error';
}

/** Decides for each page of a list whether the cache or the server supplies it. */
export class ListPager {
  constructor(private readonly dependencies: ListPagerDependencies) {}

  /**
   * Reads the cache as far as it has no gap, then the server. Offline, reads all that is cached.
   * After a server error it does so only if `isRetry`, so that one failed page leaves no gap.
   */
  async loadFeedPage(
    query: ArticleQuery,
    after: Position | null,
    isRetry: boolean,
  ): Promise<ListPage> {
    const { cache, downloader, connectivity } = this.dependencies;
    if (this.isInGap(after) && !connectivity.isOffline()) {
      // A running refresh may be about to close the gap, or to find that there is no connection.
      await downloader.waitForQueuedPages();
    }
    if (after !== null && this.isInGap(after) && !connectivity.isOffline()) {
      return this.loadServerPage(query, after, (filter) =>
        downloader.downloadListPage(filter, after),
      ).catch((error) => {
        const failure = toFailure(error);
        if (failure === 'offline' || isRetry) return this.loadCachePage(query, after, failure);
        return toCachePage([], after, failure);
      });
    }
    const cards = await cache.findCards(query, after, PAGE_SIZE);
    const gapStart = this.getGapStart();
    if (gapStart === null) return toCachePage(cards, after, null);

    const contiguous = cards.filter((card) => !isAfter(getPosition(card), gapStart));
    if (contiguous.length === PAGE_SIZE) return toCachePage(cards, after, null);
    if (connectivity.isOffline()) return toCachePage(cards, after, 'offline');
    const end = this.isInGap(after) ? after : gapStart;
    return { cards: contiguous, end, hasMore: true, failure: null };
  }

  /** Reads the server, or the cache when the server cannot answer. */
  async loadSearchPage(query: ArticleQuery, after: Position | null): Promise<ListPage> {
    const { downloader, connectivity } = this.dependencies;
    if (connectivity.isOffline()) return this.loadCachePage(query, after, 'offline');
    return this.loadServerPage(query, after, (filter) =>
      downloader.downloadSearchPage(filter, after),
    ).catch((error) => this.loadCachePage(query, after, toFailure(error)));
  }

  /** Without a cursor (a first launch, Clear cache) only a refresh downloads articles. */
  private getGapStart(): Position | null {
    const { cursor, ranges } = this.dependencies.cache.getSyncState();
    return cursor === null ? null : (ranges[0]?.before ?? null);
  }

  private isInGap(position: Position | null): boolean {
    const gapStart = this.getGapStart();
    return position !== null && gapStart !== null && !isAfter(gapStart, position);
  }

  private async loadCachePage(
    query: ArticleQuery,
    after: Position | null,
    failure: ListPage['failure'],
  ): Promise<ListPage> {
    const cards = await this.dependencies.cache.findCards(query, after, PAGE_SIZE);
    return toCachePage(cards, after, failure);
  }

  private async loadServerPage(
    query: ArticleQuery,
    after: Position | null,
    downloadPage: (filter: ServerFilter) => Promise<ArticlePage>,
  ): Promise<ListPage> {
    const filter = toServerFilter(query, this.dependencies.catalog.state.getState().sources);
    if (!filter) return toCachePage([], after, null);
    const { articles, nextBefore } = await downloadPage(filter);
    const received = articles.map(toCard);
    const end = nextBefore ?? toCachePage(received, after, null).end;
    const cards = received.filter((card) => matchesQuery(card, query));
    return { cards, end, hasMore: nextBefore !== null, failure: null };
  }
}
