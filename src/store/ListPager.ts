import { isApiError } from '@/api/ApiError';
import { toCard, type ArticleCard } from '@/domain/article';
import { matchesQuery, type ArticleQuery } from '@/domain/articleQuery';
import { getPosition, isAfter, type Position } from '@/domain/position';
import { toServerFilter } from '@/domain/serverFilter';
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

/** Decides for each page of a list whether the cache or the server supplies it. */
export class ListPager {
  constructor(private readonly dependencies: ListPagerDependencies) {}

  /** Reads the cache as far as it has no gap, then the server. Offline, reads all that is cached. */
  async loadFeedPage(query: ArticleQuery, after: Position | null): Promise<ListPage> {
    const { cache, downloader, connectivity } = this.dependencies;
    if (this.isInGap(after) && !connectivity.isOffline()) {
      // A running refresh may be about to close the gap, or to find that there is no connection.
      await downloader.waitForQueuedPages();
    }
    const cards = await cache.findCards(query, after, PAGE_SIZE);
    const gapStart = this.getGapStart();
    if (gapStart === null) return toCachePage(cards, after, null);

    const contiguous = cards.filter((card) => !isAfter(getPosition(card), gapStart));
    if (contiguous.length === PAGE_SIZE) return toCachePage(cards, after, null);
    if (connectivity.isOffline()) return toCachePage(cards, after, 'offline');
    if (after !== null && this.isInGap(after)) return this.loadServerPage(query, after, false);
    return { cards: contiguous, end: gapStart, hasMore: true, failure: null };
  }

  /** Reads the server, or the cache when the server cannot answer. */
  async loadSearchPage(query: ArticleQuery, after: Position | null): Promise<ListPage> {
    const { cache, connectivity } = this.dependencies;
    if (!connectivity.isOffline()) return this.loadServerPage(query, after, true);
    return toCachePage(await cache.findCards(query, after, PAGE_SIZE), after, 'offline');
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

  private async loadServerPage(
    query: ArticleQuery,
    after: Position | null,
    isSearch: boolean,
  ): Promise<ListPage> {
    const { cache, catalog, downloader } = this.dependencies;
    const filter = toServerFilter(query, catalog.state.getState().sources);
    if (!filter) return { cards: [], end: after, hasMore: false, failure: null };
    try {
      const { articles, nextBefore } =
        isSearch || after === null
          ? await downloader.downloadSearchPage(filter, after)
          : await downloader.downloadListPage(filter, after);
      const received = articles.map(toCard);
      const end = nextBefore ?? toCachePage(received, after, null).end;
      const cards = received.filter((card) => matchesQuery(card, query));
      return { cards, end, hasMore: nextBefore !== null, failure: null };
    } catch (error) {
      const failure = isApiError(error, 'unreachable') ? 'offline' : 'error';
      return toCachePage(await cache.findCards(query, after, PAGE_SIZE), after, failure);
    }
  }
}
