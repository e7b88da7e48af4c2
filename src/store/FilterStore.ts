import { createId } from '@paralleldrive/cuid2';
import type { StoreApi } from 'zustand/vanilla';

import {
  createFilterFormSchema,
  filterSelectionSchema,
  type FeedFilter,
  type FilterDraft,
  type FilterSelection,
} from '@/domain/filters';
import { toTimestamp } from '@/domain/time';
import type { Clock } from '@/platform/Clock';
import type { DurableStorage } from '@/storage/DurableStorage';
import { loadDurableStore } from '@/storage/loadDurableStore';
import { removeDuplicates, toggleItem } from '@/utils/collections';

const EMPTY_SELECTION: FilterSelection = { filters: [], activeFilterIds: [], activeTags: [] };

export class FilterStore {
  private constructor(
    readonly state: StoreApi<FilterSelection>,
    private readonly clock: Clock,
  ) {}

  static async load(storage: DurableStorage, clock: Clock): Promise<FilterStore> {
    const state = await loadDurableStore(
      storage,
      'filters',
      filterSelectionSchema,
      EMPTY_SELECTION,
    );
    return new FilterStore(state, clock);
  }

  /** Creates an active filter, or replaces the filter `id`. Throws if `draft` is invalid. */
  saveFilter(draft: FilterDraft, id?: string): FeedFilter {
    const { filters, activeFilterIds } = this.state.getState();
    const existing = filters.find((other) => other.id === id);
    const otherNames = filters.filter((other) => other !== existing).map(({ name }) => name);
    const filter: FeedFilter = {
      ...createFilterFormSchema(otherNames).parse(draft),
      id: existing?.id ?? createId(),
      createdAt: existing?.createdAt ?? toTimestamp(this.clock.now()),
    };
    if (existing) {
      this.state.setState({ filters: filters.map((old) => (old === existing ? filter : old)) });
    } else {
      this.state.setState({
        filters: [...filters, filter],
        activeFilterIds: filter.pinned ? activeFilterIds : [...activeFilterIds, filter.id],
      });
    }
    return filter;
  }

  deleteFilter(id: string): void {
    this.state.setState(({ filters, activeFilterIds }) => ({
      filters: filters.filter((filter) => filter.id !== id),
      activeFilterIds: activeFilterIds.filter((activeId) => activeId !== id),
    }));
  }

  toggleFilter(id: string): void {
    this.state.setState((state) => ({ activeFilterIds: toggleItem(state.activeFilterIds, id) }));
  }

  activateTag(tag: string): void {
    this.state.setState((state) => ({ activeTags: removeDuplicates([...state.activeTags, tag]) }));
  }

  deactivateTag(tag: string): void {
    this.state.setState((state) => ({ activeTags: state.activeTags.filter((old) => old !== tag) }));
  }

  /** Deactivates tags and unpinned filters. Deletes nothing. */
  clearFilters(): void {
    this.state.setState({ activeFilterIds: [], activeTags: [] });
  }

  /** Unpins and deactivates every pinned filter. */
  unpinFilters(): void {
    this.state.setState(({ filters, activeFilterIds }) => ({
      filters: filters.map((filter) => ({ ...filter, pinned: false })),
      activeFilterIds: activeFilterIds.filter((id) =>
        filters.some((filter) => filter.id === id && !filter.pinned),
      ),
    }));
  }
}
