import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { FeedFilter } from '@/domain/filters';
import { useFilters } from '@/hooks/useFilters';
import { useRuntime } from '@/hooks/useRuntime';

interface SavedFilterChipProps {
  filter: FeedFilter;
  onEdit: (filterId: string) => void;
}

/** A pinned filter always applies, so its press edits it instead of switching it. */
export function SavedFilterChip({ filter, onEdit }: SavedFilterChipProps): ReactElement {
  const { t } = useLingui();
  const { filters } = useRuntime();
  const { activeFilterIds } = useFilters();
  const { id, name } = filter;
  const editFilter = (): void => onEdit(id);

  if (filter.pinned) {
    return (
      <Chip
        label={name}
        aria-label={t`${name}, pinned filter`}
        icon="pin"
        isSelected
        onPress={editFilter}
        onLongPress={editFilter}
      />
    );
  }
  const isActive = activeFilterIds.includes(id);
  return (
    <Chip
      role="checkbox"
      label={name}
      icon={isActive ? 'check' : 'filter'}
      isSelected={isActive}
      accessibilityActions={[{ name: 'edit', label: t`Edit filter` }]}
      onAccessibilityAction={editFilter}
      onPress={() => filters.toggleFilter(id)}
      onLongPress={editFilter}
    />
  );
}
