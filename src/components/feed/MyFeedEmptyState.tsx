import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useFilters } from '@/hooks/useFilters';
import { useRuntime } from '@/hooks/useRuntime';

/** Offers the mildest action that can bring news back: clear, unpin, then the feed's settings. */
export function MyFeedEmptyState(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { filters } = useRuntime();
  const { canClear, pinnedFilters } = useFilters();

  if (canClear) {
    return (
      <EmptyState
        icon="filter"
        title={t`No news matches your filters`}
        description={t`Clearing switches them off. Saved filters are not deleted.`}
        action={{ label: t`Clear filters`, onPress: () => filters.clearFilters() }}
      />
    );
  }
  if (pinnedFilters.length > 0) {
    const names = pinnedFilters.map(({ name }) => t`“${name}”`).join(', ');
    return (
      <EmptyState
        icon="pin"
        title={t`No news matches your filters`}
        description={t`Pinned filters always apply: ${names}.`}
        action={{ label: t`Unpin`, onPress: () => filters.unpinFilters() }}
      />
    );
  }
  return (
    <EmptyState
      icon="newspaper"
      title={t`No news here yet`}
      description={t`Switch on more rubrics or publishers to fill your feed.`}
      action={{ label: t`Choose sources`, onPress: () => navigation.navigate('FeedSettings') }}
    />
  );
}
