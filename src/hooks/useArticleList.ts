import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { buildFeedRows, type FeedRow } from '@/domain/feedRows';
import type { ListSource } from '@/domain/listQuery';
import { ArticleList } from '@/store/ArticleList';
import { getListStatus, type ListStatus } from '@/store/listStatus';

import { useFilters } from './useFilters';
import { useRuntime } from './useRuntime';
import { useSetting } from './useSettings';
import { useSources } from './useSources';
import { useIsOffline } from './useSyncStatus';

/** What follows the last row. `idle`: more rows exist and `loadMore` fetches them. */
export type ListFooter = 'idle' | 'loading' | 'error' | 'offline' | 'end';

export interface ArticleListView {
  rows: FeedRow[];
  status: ListStatus;
  footer: ListFooter;
  newCount: number;
  isPulling: boolean;
  /** The server could not be used, so the rows are saved articles only. */
  isFromCache: boolean;
  /** Changes whenever the rows restart from the top; scroll to the top then. */
  generation: number;
  loadMore(): void;
  showNew(): void;
  /** Pull to refresh, and Retry in every status. `isAtTop` is called when the refresh ends. */
  refresh(isAtTop: () => boolean): void;
}

/** `source` is compared by value, so it can be an inline object. */
export function useArticleList(source: ListSource): ArticleListView {
  const runtime = useRuntime();
  const sourceJson = JSON.stringify(source);
  const list = useMemo(
    () => new ArticleList(runtime, JSON.parse(sourceJson)),
    [runtime, sourceJson],
  );
  useEffect(() => list.open(), [list]);
  const state = useStore(list.state);

  const expandedMode = useSetting('expandedMode');
  const showImages = useSetting('showImages');
  const hasAds = !useSetting('adsRemoved') && source.kind !== 'search';
  const { sponsors } = useSources();
  const rows = useMemo(
    () =>
      buildFeedRows(state.items, { expandedMode, showImages, sponsors: hasAds ? sponsors : [] }),
    [state.items, expandedMode, showImages, hasAds, sponsors],
  );

  const { canClear, pinnedFilters } = useFilters();
  const status = getListStatus(state, {
    ...useStore(runtime.refresher.state),
    isOffline: useIsOffline(),
    hasCursor: useStore(runtime.cache.state, ({ sync }) => sync.cursor !== null),
    isSearch: source.kind === 'search',
    isFiltered: source.kind === 'myFeed' && (canClear || pinnedFilters.length > 0),
  });
  const actions = useMemo(
    () => ({
      loadMore: () => void list.loadMore(),
      showNew: () => void list.restart(),
      refresh: (isAtTop: () => boolean) => void list.pull(isAtTop),
    }),
    [list],
  );
  const restingFooter = state.hasMore ? 'idle' : (state.failure ?? 'end');

  return {
    ...actions,
    rows,
    status,
    footer: state.isLoading ? 'loading' : restingFooter,
    newCount: state.newCount,
    isPulling: state.isPulling,
    isFromCache: state.failure !== null,
    generation: state.generation,
  };
}
