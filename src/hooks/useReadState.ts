import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ArticleCard } from '@/domain/article';
import { isArticleRead } from '@/storage/ReadFlags';

import { useRuntime } from './useRuntime';

/** Re-renders only when the flag of `card` changes. */
export function useIsRead(card: ArticleCard): boolean {
  return useStore(useRuntime().readFlags.state, (state) => isArticleRead(state, card));
}

/** Unread articles of the last 24 hours by publisher id; a publisher without any is absent. */
export function useUnreadCounts(): ReadonlyMap<string, number> {
  const { cache, queries, readFlags, refresher, queryClient } = useRuntime();
  const flags = useStore(readFlags.state);
  const cursor = useStore(cache.state, ({ sync }) => sync.cursor);
  const isRefreshing = useStore(refresher.state, (state) => state.isRefreshing);
  const { data: articles } = useQuery(
    {
      // Counted at the start and at the end of a refresh, not after each of its pages.
      queryKey: ['recentArticles', cursor, isRefreshing],
      queryFn: () => queries.listRecentArticles(),
      placeholderData: keepPreviousData,
      structuralSharing: false,
    },
    queryClient,
  );
  return useMemo(() => {
    const counts = new Map<string, number>();
    for (const article of articles ?? []) {
      if (isArticleRead(flags, article)) continue;
      counts.set(article.publisherId, (counts.get(article.publisherId) ?? 0) + 1);
    }
    return counts;
  }, [articles, flags]);
}
