import { createStore } from 'zustand/vanilla';

import type { ArticleCard } from '@/domain/article';
import { matchesQuery, type ArticleQuery } from '@/domain/articleQuery';
import { assignForms, type CardForm, type FeedItem } from '@/domain/feedRows';
import type { ListSource } from '@/domain/listQuery';
import { getPosition, isAfter, type Position } from '@/domain/position';
import type { ArticleCache, CacheEvent } from '@/storage/cache/ArticleCache';
import type { ReadFlags } from '@/storage/ReadFlags';
import type { Connectivity } from '@/sync/Connectivity';
import type { Refresher } from '@/sync/Refresher';
import type { Unsubscribe } from '@/utils/Emitter';
import { logError } from '@/utils/logError';

import type { ArticleReader } from './ArticleReader';
import { PAGE_SIZE, type ListPage, type ListPager } from './ListPager';
import type { Queries } from './Queries';

/** Bounds the download for a filter that the server can only approximate. */
const MAX_PAGES_PER_LOAD = 8;

export interface ArticleListState {
  items: FeedItem[];
  /** Matching articles that arrived above or between `items` and are not shown yet. */
  newCount: number;
  hasMore: boolean;
  isLoading: boolean;
  isPulling: boolean;
  failure: ListPage['failure'];
  /** Increases whenever `items` restart from the top. */
  generation: number;
}

export interface ArticleListDependencies {
  cache: ArticleCache;
  readFlags: ReadFlags;
  pager: ListPager;
  queries: Queries;
  refresher: Refresher;
  connectivity: Connectivity;
  articles: ArticleReader;
}

/** One scrolling list. Its items change order only when the reader asks for it. */
export class ArticleList {
  readonly state = createStore<ArticleListState>(() => ({
    items: [],
    newCount: 0,
    hasMore: true,
    isLoading: true,
    isPulling: false,
    failure: null,
    generation: 0,
  }));
  private end: Position | null = null;
  /** A page since the last restart came from the cache because the server could not be used. */
  private mayHaveGap = false;
  /** The load that may publish its result; an earlier one is obsolete. */
  private loadId = 0;
  /** Matching cards that were stored since the list restarted and are not among its items. */
  private readonly arrivals = new Map<string, Position>();
  private readonly knownForms = new Map<string, CardForm>();

  constructor(
    private readonly dependencies: ArticleListDependencies,
    private readonly source: ListSource,
  ) {}

  /** Loads the first page and follows changes until the returned function is called. */
  open(): Unsubscribe {
    const { cache, queries, connectivity, articles } = this.dependencies;
    const subscriptions = [
      cache.events.subscribe((event) => this.handleCacheEvent(event)),
      cache.state.subscribe((state, previous) => {
        if (previous.sync.cursor === null && state.sync.cursor !== null) this.handleFirstCursor();
      }),
      queries.subscribeToChoices(this.source, () => {
        this.knownForms.clear();
        void this.restart();
      }),
      connectivity.state.subscribe((state, previous) => {
        if (previous.isOffline && !state.isOffline) this.handleReconnection();
      }),
      articles.registerCardSource((id) => this.findCard(id)),
    ];
    void this.restart();
    return () => {
      this.loadId += 1;
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  /** Loads from the top again, which includes the articles counted in `newCount`. */
  restart(): Promise<void> {
    this.arrivals.clear();
    return this.load(true);
  }

  async loadMore(): Promise<void> {
    const { hasMore, isLoading, failure } = this.state.getState();
    if (!isLoading && (hasMore || failure === 'error')) await this.load(false);
  }

  /** Refreshes, then restarts unless the reader has meanwhile scrolled away from the top. */
  async pull(isAtTop: () => boolean): Promise<void> {
    const { refresher } = this.dependencies;
    this.state.setState({ isPulling: true });
    await refresher.refreshNewest('manual');
    this.state.setState({ isPulling: false });
    const { items, failure } = this.state.getState();
    if (items.length > 0 && !isAtTop()) return;
    const isCurrent = items.length > 0 && failure === null && this.countNew() === 0;
    if (!isCurrent || this.mayHaveGap || this.source.kind === 'search') await this.restart();
  }

  private getQuery(): ArticleQuery {
    return this.dependencies.queries.getListQuery(this.source);
  }

  private findCard(id: string): ArticleCard | undefined {
    return this.state.getState().items.find(({ card }) => card.id === id)?.card;
  }

  private async load(isRestart: boolean): Promise<void> {
    const { pager, readFlags } = this.dependencies;
    const loadId = ++this.loadId;
    const isRetry = this.state.getState().failure === 'error';
    this.state.setState({ isLoading: true });
    let cardCount = 0;
    try {
      for (let pageIndex = 0; pageIndex < MAX_PAGES_PER_LOAD; pageIndex += 1) {
        const isFirstPage = isRestart && pageIndex === 0;
        const after = isFirstPage ? null : this.end;
        const page = await (this.source.kind === 'search'
          ? pager.loadSearchPage(this.getQuery(), after)
          : pager.loadFeedPage(this.getQuery(), after, isRetry));
        await readFlags.loadFlags(page.cards);
        if (loadId !== this.loadId) return;
        this.appendPage(page, isFirstPage);
        cardCount += page.cards.length;
        if (!page.hasMore || cardCount >= PAGE_SIZE / 2) break;
      }
    } catch (error) {
      logError(error);
      if (loadId !== this.loadId) return;
      this.state.setState({ failure: 'error', hasMore: false });
    }
    this.state.setState({ isLoading: false });
    this.processArrivals();
  }

  private appendPage({ cards, end, hasMore, failure }: ListPage, isFirstPage: boolean): void {
    const { items: previousItems, generation } = this.state.getState();
    const shown = isFirstPage ? [] : previousItems.map(({ card }) => card);
    const shownIds = new Set(shown.map(({ id }) => id));
    const added = cards.filter(({ id }) => !shownIds.has(id));
    const items = assignForms([...shown, ...added], this.knownForms);
    for (const { card, form } of items) {
      this.knownForms.set(card.id, form);
      this.arrivals.delete(card.id);
    }
    this.end = end;
    this.mayHaveGap = failure !== null || (this.mayHaveGap && !isFirstPage);
    this.state.setState({
      items,
      hasMore,
      failure,
      newCount: this.countNew(),
      generation: generation + Number(isFirstPage),
    });
  }

  private handleCacheEvent(event: CacheEvent): void {
    if (event.type === 'cleared') {
      void this.restart();
      return;
    }
    const { items } = this.state.getState();
    const saved = new Map(event.cards.map((card) => [card.id, card]));
    const updatedItems = items.map((item) => {
      const card = saved.get(item.card.id);
      saved.delete(item.card.id);
      return card && card.updatedAt > item.card.updatedAt ? { ...item, card } : item;
    });
    if (updatedItems.some((item, index) => item !== items[index])) {
      this.state.setState({ items: updatedItems });
    }

    const query = this.getQuery();
    for (const card of saved.values()) {
      if (matchesQuery(card, query)) this.arrivals.set(card.id, getPosition(card));
      else this.arrivals.delete(card.id);
    }
    if (!this.state.getState().isLoading) this.processArrivals();
  }

  private countNew(): number {
    const { end } = this;
    if (end === null) return 0;
    return [...this.arrivals.values()].filter((position) => !isAfter(position, end)).length;
  }

  private processArrivals(): void {
    const { items, hasMore } = this.state.getState();
    if (items.length === 0 && this.arrivals.size > 0) {
      void this.restart();
      return;
    }
    // Arrivals below the last item are not news: paging reaches them.
    const newCount = this.countNew();
    const hasOlderArrivals = newCount < this.arrivals.size;
    for (const [id, position] of this.arrivals) {
      if (this.end === null || isAfter(position, this.end)) this.arrivals.delete(id);
    }
    this.state.setState({ newCount, hasMore: hasMore || hasOlderArrivals });
    if (hasOlderArrivals && (!hasMore || items.length < PAGE_SIZE)) void this.loadMore();
  }

  /** Paging to the server becomes possible, even if the first page has nothing for this list. */
  private handleFirstCursor(): void {
    if (this.source.kind === 'search') return;
    if (this.state.getState().items.length === 0) void this.restart();
    else this.state.setState({ hasMore: true });
  }

  private handleReconnection(): void {
    const { items, failure, isLoading } = this.state.getState();
    if (failure === null || isLoading) return;
    const isFirstSearchPage = this.source.kind === 'search' && items.length <= PAGE_SIZE;
    void (items.length === 0 || isFirstSearchPage ? this.restart() : this.load(false));
  }
}
