import type { RefreshState } from '@/sync/Refresher';

import type { ArticleListState } from './ArticleList';

export type ListStatus =
  | 'ready'
  | 'loading'
  /** Nothing matches. */
  | 'empty'
  /** Nothing is saved for this list, and there is no connection. */
  | 'offline'
  | 'error'
  /** The reader has cleared the cache, and no refresh has run since. */
  | 'cleared';

export interface ListEnvironment extends RefreshState {
  isOffline: boolean;
  /** False until the first page of a refresh is stored, and again after Clear cache. */
  hasCursor: boolean;
  isSearch: boolean;
  /** The reader's filters or tags, not the lack of a connection, can explain an empty list. */
  isFiltered: boolean;
}

export function getListStatus(list: ArticleListState, environment: ListEnvironment): ListStatus {
  const { isOffline, hasCursor, isSearch, isFiltered, isRefreshing, lastOutcome } = environment;
  if (list.items.length > 0) return 'ready';
  if (list.isLoading) return 'loading';
  if (list.failure === 'error') return 'error';
  if (isSearch) return 'empty';
  if (hasCursor) return list.failure === 'offline' && !isFiltered ? 'offline' : 'empty';
  if (isOffline) return 'offline';
  if (isRefreshing || lastOutcome === null) return 'loading';
  return lastOutcome === 'failed' ? 'error' : 'cleared';
}
