import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipScrollView, type ChipScrollViewRef } from '@/components/ui/ChipScrollView';
import { useFilters } from '@/hooks/useFilters';
import { useRuntime } from '@/hooks/useRuntime';
import { useTags } from '@/hooks/useTags';

import { FilterListSheet } from './FilterListSheet';
import { SavedFilterChip } from './SavedFilterChip';

const MAX_SUGGESTED_TAG_COUNT = 6;

/** Pinned filters, active tags and saved filters, then today's frequent tags to narrow by. */
export function FilterChipRow(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { filters, pinnedFilters, activeTags } = useFilters();
  const { getLabel, frequentTags } = useTags();
  const scrollViewRef = useRef<ChipScrollViewRef>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const suggestedTags = frequentTags
    .filter((tag) => !activeTags.includes(tag))
    .slice(0, MAX_SUGGESTED_TAG_COUNT);

  // Pinned filters and active tags lead the row, and the reader must see why the feed changed.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [pinnedFilters.length, activeTags.length]);

  function editFilter(filterId: string): void {
    setIsSheetOpen(false);
    navigation.navigate('FilterEditor', { filterId });
  }

  return (
    <>
      <ChipScrollView ref={scrollViewRef}>
        {pinnedFilters.map((filter) => (
          <SavedFilterChip key={filter.id} filter={filter} onEdit={editFilter} />
        ))}
        {activeTags.map((tag) => {
          const label = getLabel(tag);
          return (
            <Chip
              key={tag}
              label={label}
              aria-label={t`Remove tag ${label}`}
              icon="hash"
              trailingIcon="x"
              isSelected
              onPress={() => runtime.filters.deactivateTag(tag)}
            />
          );
        })}
        {filters
          .filter(({ pinned }) => !pinned)
          .map((filter) => (
            <SavedFilterChip key={filter.id} filter={filter} onEdit={editFilter} />
          ))}
        <Chip
          label={t`Filter`}
          aria-label={t`Add filter`}
          icon="plus"
          onPress={() => navigation.navigate('FilterEditor')}
        />
        {filters.length > 0 && (
          <Chip
            label={t`Edit`}
            aria-label={t`Edit filters`}
            icon="edit-2"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {suggestedTags.map((tag) => {
          const label = getLabel(tag);
          return (
            <Chip
              key={tag}
              label={label}
              aria-label={t`Filter by tag ${label}`}
              icon="hash"
              onPress={() => runtime.filters.activateTag(tag)}
            />
          );
        })}
      </ChipScrollView>
      {isSheetOpen && <FilterListSheet onEdit={editFilter} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
