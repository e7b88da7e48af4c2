import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import {
  createFilterFormSchema,
  listAppliedFilters,
  type FeedFilter,
  type FilterCriteria,
  type FilterSelection,
} from '@/domain/filters';

import { useRuntime } from './useRuntime';

export interface Filters extends FilterSelection {
  pinnedFilters: FeedFilter[];
  /** True if Clear filters would change My feed. */
  canClear: boolean;
}

export function useFilters(): Filters {
  const selection = useStore(useRuntime().filters.state);
  return useMemo(
    () => ({
      ...selection,
      pinnedFilters: selection.filters.filter(({ pinned }) => pinned),
      canClear:
        selection.activeTags.length > 0 ||
        listAppliedFilters(selection).some(({ pinned }) => !pinned),
    }),
    [selection],
  );
}

/** The form schema for a new filter, or for editing the filter `id`. */
export function useFilterFormSchema(id?: string): ReturnType<typeof createFilterFormSchema> {
  const { filters } = useFilters();
  return useMemo(
    () =>
      createFilterFormSchema(filters.filter((other) => other.id !== id).map(({ name }) => name)),
    [filters, id],
  );
}

/** The number of cached articles that match `draft`; null until the first count is known. */
export function useFilterMatchCount(draft: FilterCriteria): number | null {
  const { cache, queries, queryClient } = useRuntime();
  const cacheByteCount = useStore(cache.state, () => cache.getByteCount());
  const { includeTags, excludeTags, rubricIds, publisherIds } = draft;
  const criteria = { includeTags, excludeTags, rubricIds, publisherIds };
  const { data } = useQuery(
    {
      queryKey: ['filterMatchCount', criteria, cacheByteCount],
      queryFn: () => queries.countFilterMatches(criteria),
      placeholderData: keepPreviousData,
    },
    queryClient,
  );
  return data ?? null;
}
