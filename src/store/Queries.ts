import type { ArticleCard } from '@/domain/article';
import { getTermValues, type ArticleQuery } from '@/domain/articleQuery';
import type { FilterCriteria } from '@/domain/filters';
import {
  createFilterQuery,
  createListQuery,
  createMyFeedQuery,
  type ListSource,
  type QueryContext,
} from '@/domain/listQuery';
import { DAY_MS, shiftTimestamp, type Timestamp } from '@/domain/time';
import type { ArticleCache } from '@/storage/cache/ArticleCache';
import type { ReadFlags } from '@/storage/ReadFlags';
import type { SourceCatalog } from '@/storage/SourceCatalog';
import type { Unsubscribe } from '@/utils/Emitter';
import { logError } from '@/utils/logError';

import type { FilterStore } from './FilterStore';
import { PAGE_SIZE } from './ListPager';
import type { SettingsStore } from './SettingsStore';

export interface RecentArticle {
  id: string;
  publishedAt: Timestamp;
  publisherId: string;
}

export interface QueriesDependencies {
  cache: ArticleCache;
  catalog: SourceCatalog;
  readFlags: ReadFlags;
  settings: SettingsStore;
  filters: FilterStore;
}

/** Applies the reader's current choices to the cache. */
export class Queries {
  constructor(private readonly dependencies: QueriesDependencies) {}

  getListQuery(source: ListSource): ArticleQuery {
    return createListQuery(source, this.getContext());
  }

  listMyFeedCards(limit: number): Promise<ArticleCard[]> {
    return this.dependencies.cache.findCards(createMyFeedQuery(this.getContext()), null, limit);
  }

  /** Lets the next launch show My feed without a search of the cache. Never rejects. */
  saveMyFeedFirstPage(): Promise<void> {
    const query = createMyFeedQuery(this.getContext());
    return this.dependencies.cache.saveFirstPage(query, PAGE_SIZE).catch(logError);
  }

  countFilterMatches(criteria: FilterCriteria): Promise<number> {
    return this.dependencies.cache.countArticles(createFilterQuery(criteria, this.getContext()));
  }

  /** Returns the cached articles of the last 24 hours of server time, with read flags loaded. */
  async listRecentArticles(): Promise<RecentArticle[]> {
    const { cache, readFlags } = this.dependencies;
    const { cursor } = cache.getSyncState();
    if (cursor === null) return [];
    const entries = await cache.listEntriesSince(shiftTimestamp(cursor, -DAY_MS));
    await readFlags.loadFlags(entries);
    return entries.map(({ id, publishedAt, terms }) => ({
      id,
      publishedAt,
      publisherId: getTermValues('publisher', terms)[0] ?? '',
    }));
  }

  /**
   * Calls `listener` when a choice of the reader changes the query of `source`. New sources are
   * not such a change: a refresh must not restart a list.
   */
  subscribeToChoices(source: ListSource, listener: () => void): Unsubscribe {
    const { settings, filters } = this.dependencies;
    const notifyIfChanged = (previous: Partial<QueryContext>): void => {
      const previousQuery = createListQuery(source, { ...this.getContext(), ...previous });
      if (JSON.stringify(previousQuery) !== JSON.stringify(this.getListQuery(source))) listener();
    };
    const subscriptions = [
      settings.state.subscribe((_, previous) => notifyIfChanged({ settings: previous })),
      filters.state.subscribe((_, previous) => notifyIfChanged({ selection: previous })),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private getContext(): QueryContext {
    const { settings, catalog, filters } = this.dependencies;
    return {
      settings: settings.state.getState(),
      sources: catalog.state.getState().sources,
      selection: filters.state.getState(),
    };
  }
}
