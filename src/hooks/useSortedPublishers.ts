import { useMemo } from 'react';

import { useSetting } from './useSettings';
import { usePublishers, type PublisherOption } from './useSources';

/** `usePublishers` in the alphabetical order of the interface language. */
export function useSortedPublishers(): PublisherOption[] {
  const publishers = usePublishers();
  const language = useSetting('language');
  const collator = useMemo(() => new Intl.Collator(language), [language]);
  return useMemo(
    () => [...publishers].sort((a, b) => collator.compare(a.name, b.name)),
    [publishers, collator],
  );
}
