import { useLingui } from '@lingui/react/macro';

import type { FilterCriteria } from '@/domain/filters';
import { useSortedPublishers } from '@/hooks/useSortedPublishers';
import { useRubrics } from '@/hooks/useSources';

import type { Choice } from './ChoiceField';

interface FilterChoices {
  rubrics: Choice[];
  publishers: Choice[];
}

/**
 * Offers what My feed can show, plus whatever `storedCriteria` names. A rubric or publisher that
 * was since switched off or withdrawn could otherwise never be removed from the filter.
 */
export function useFilterChoices(storedCriteria: FilterCriteria): FilterChoices {
  const { t } = useLingui();
  const rubrics = useRubrics().map((rubric) => ({ ...rubric, name: rubric.title }));
  const publishers = useSortedPublishers();

  function listChoices(
    options: (Choice & { isEnabled: boolean })[],
    storedIds: string[],
  ): Choice[] {
    const withdrawnIds = storedIds.filter((id) => !options.some((option) => option.id === id));
    return [
      ...options.filter(({ id, isEnabled }) => isEnabled || storedIds.includes(id)),
      ...withdrawnIds.map((id) => ({ id, name: t`No longer available` })),
    ];
  }

  return {
    rubrics: listChoices(rubrics, storedCriteria.rubricIds),
    publishers: listChoices(publishers, storedCriteria.publisherIds),
  };
}
