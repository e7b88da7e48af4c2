import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { mergeVersions, type Article, type ArticleCard } from '@/domain/article';
import { getBodyState, type BodyState, type Revalidation } from '@/domain/bodyState';
import { logError } from '@/utils/logError';

import { useRuntime } from './useRuntime';
import { useIsOffline } from './useSyncStatus';

const PENDING_BODY_POLL_INTERVAL_MS = 5000;
const MAX_POLL_COUNT = 24;

export interface ArticleState {
  /** Null while nothing is known about the id; `body.status` then says why. */
  card: ArticleCard | null;
  body: BodyState;
  retry(): void;
}

function getRevalidation(remote: UseQueryResult<Article | null>, isOffline: boolean): Revalidation {
  if (remote.data === null) return 'notFound';
  if (isOffline && !remote.isFetching) return 'offline';
  if (remote.data) return 'found';
  return remote.isError && !remote.isFetching ? 'failed' : 'running';
}

/** Shows the stored version at once, revalidates it, marks it read and protects it from eviction. */
export function useArticle(id: string): ArticleState {
  const { articles, cache, downloader, evictionGuard, readFlags, queryClient } = useRuntime();
  const isOffline = useIsOffline();
  useEffect(() => evictionGuard.protect([id]), [evictionGuard, id]);

  const local = useQuery(
    { queryKey: ['storedArticle', id], queryFn: () => articles.readArticle(id) },
    queryClient,
  );
  const remote = useQuery(
    {
      queryKey: ['serverArticle', id],
      queryFn: async () => (await downloader.downloadArticles([id]))[0] ?? null,
      enabled: !isOffline,
      refetchInterval: ({ state }) =>
        state.data?.bodyStatus === 'pending' &&
        state.dataUpdateCount + state.errorUpdateCount < MAX_POLL_COUNT
          ? PENDING_BODY_POLL_INTERVAL_MS
          : false,
    },
    queryClient,
  );
  const refetchLocal = local.refetch;
  useEffect(
    () =>
      cache.events.subscribe((event) => {
        if (event.type === 'saved' && event.cards.some((card) => card.id === id))
          void refetchLocal();
      }),
    [cache, id, refetchLocal],
  );

  const article = useMemo(
    () => (remote.data ? mergeVersions(local.data, remote.data) : (local.data ?? null)),
    [local.data, remote.data],
  );
  const shownCard = useMemo(() => articles.findShownCard(id), [articles, id]);
  const card = article ?? shownCard;
  const publishedAt = card?.publishedAt;
  useEffect(() => {
    if (publishedAt) readFlags.setRead({ id, publishedAt }, true).catch(logError);
  }, [readFlags, id, publishedAt]);

  const revalidation = local.isPending ? 'running' : getRevalidation(remote, isOffline);
  const body = useMemo(() => getBodyState(article, revalidation), [article, revalidation]);
  return { card, body, retry: () => void remote.refetch() };
}
