import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useRecentTags, useTags } from '@/hooks/useTags';

import { FrequentTags } from './FrequentTags';
import { RecentTags } from './RecentTags';

/** What Search shows before anything is typed. */
export function TagShortcuts({ onSelect }: { onSelect: (tag: string) => void }): ReactElement {
  const { t } = useLingui();
  const recentTags = useRecentTags();
  const { frequentTags } = useTags();

  if (recentTags.length === 0 && frequentTags.length === 0) {
    return (
      <EmptyState
        icon="hash"
        title={t`Search by tag`}
        description={t`Type a topic, a city or a country.`}
      />
    );
  }
  return (
    <View className="gap-1 px-4 pb-4">
      {recentTags.length > 0 && <RecentTags tags={recentTags} onSelect={onSelect} />}
      {frequentTags.length > 0 && <FrequentTags tags={frequentTags} onSelect={onSelect} />}
    </View>
  );
}
