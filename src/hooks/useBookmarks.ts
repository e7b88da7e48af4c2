import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Article, ArticleCard } from '@/domain/article';
import { logError } from '@/utils/logError';

import { useRuntime } from './useRuntime';

export interface BookmarksView {
  /** Most recently added first. */
  cards: ArticleCard[];
  status: 'loading' | 'ready' | 'empty' | 'error';
  retry(): void;
}

export interface ArticleActions {
  setRead(card: ArticleCard, isRead: boolean): void;
  addBookmark(card: ArticleCard): Promise<void>;
  /** Resolves to a function that undoes the removal. */
  removeBookmark(id: string): Promise<() => void>;
}

/** Re-renders only when the bookmark of `id` is added or removed. */
export function useIsBookmarked(id: string): boolean {
  const { bookmarks } = useRuntime();
  return useStore(bookmarks.state, () => bookmarks.has(id));
}

export function useBookmarks(): BookmarksView {
  const { bookmarks, readFlags, queryClient } = useRuntime();
  const { entries } = useStore(bookmarks.state);
  const revision = useStore(bookmarks.revision);
  const { data, isError, isPlaceholderData, refetch } = useQuery(
    {
      queryKey: ['bookmarks', revision],
      queryFn: async (): Promise<Article[]> => {
        const articles = await bookmarks.listArticles();
        await readFlags.loadFlags(articles);
        return articles;
      },
      placeholderData: keepPreviousData,
      structuralSharing: false,
    },
    queryClient,
  );
  // A removed bookmark disappears at once, without waiting for the query.
  const cards = useMemo(() => {
    const ids = new Set(entries.map(({ articleId }) => articleId));
    return (data ?? []).filter(({ id }) => ids.has(id));
  }, [data, entries]);

  function getStatus(): BookmarksView['status'] {
    if (cards.length > 0) return 'ready';
    if (entries.length === 0) return 'empty';
    if (isError) return 'error';
    return data && !isPlaceholderData ? 'empty' : 'loading';
  }

  return { cards, status: getStatus(), retry: () => void refetch() };
}

/** The returned object is stable and subscribes to nothing. */
export function useArticleActions(): ArticleActions {
  const { articles, bookmarks, readFlags } = useRuntime();
  return useMemo(
    () => ({
      setRead: (card, isRead) => void readFlags.setRead(card, isRead).catch(logError),
      addBookmark: (card) => articles.addBookmark(card),
      async removeBookmark(id) {
        const removed = await bookmarks.remove(id);
        return () => {
          if (removed) void articles.restoreBookmark(removed);
        };
      },
    }),
    [articles, bookmarks, readFlags],
  );
}
