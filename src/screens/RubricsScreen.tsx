import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ArticleListView } from '@/components/feed/ArticleListView';
import { getRubricStyle } from '@/components/feed/rubricStyles';
import { RubricTabs } from '@/components/feed/RubricTabs';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useRubrics } from '@/hooks/useSources';
import { removeDuplicates } from '@/utils/collections';

interface RubricPageProps {
  rubricId: string;
  isActive: boolean;
}

/** An inactive page is transparent, not unmounted or collapsed, so it keeps its position. */
const RubricPage = memo(function RubricPage({ rubricId, isActive }: RubricPageProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();

  return (
    <View
      aria-hidden={!isActive}
      collapsable={false}
      className={clsx('absolute inset-0', isActive ? 'z-10' : 'opacity-0')}
    >
      <ArticleListView
        source={{ kind: 'rubric', rubricId }}
        isActive={isActive}
        emptyState={
          <EmptyState
            icon={getRubricStyle(rubricId).icon}
            title={t`No news in this rubric yet`}
            description={t`Your publishers have not covered it lately. Others may have.`}
            action={{
              label: t`Choose publishers`,
              onPress: () => navigation.navigate('FeedSettings', { section: 'publishers' }),
            }}
          />
        }
      />
    </View>
  );
});

export function RubricsScreen(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const hasTitle = !useIsShortWindow();
  const rubrics = useRubrics().filter(({ isEnabled }) => isEnabled);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [visitedIds, setVisitedIds] = useState<string[]>([]);
  const activeRubric = rubrics.find(({ id }) => id === selectedId) ?? rubrics[0];

  if (!activeRubric) {
    return (
      <Screen>
        <TabHeader title={t`Rubrics`} />
        <EmptyState
          icon="layers"
          title={t`All rubrics are switched off`}
          description={t`Switch on at least one to see its news.`}
          action={{ label: t`Choose rubrics`, onPress: () => navigation.navigate('FeedSettings') }}
        />
      </Screen>
    );
  }

  const mountedIds = removeDuplicates([...visitedIds, activeRubric.id]).filter((visitedId) =>
    rubrics.some(({ id }) => id === visitedId),
  );

  function selectRubric(rubricId: string): void {
    setVisitedIds(mountedIds);
    setSelectedId(rubricId);
  }

  return (
    <Screen>
      <View className={clsx('w-full max-w-column self-center', !hasTitle && 'pt-2')}>
        {hasTitle && <TabHeader title={t`Rubrics`} />}
        <RubricTabs rubrics={rubrics} selectedId={activeRubric.id} onSelect={selectRubric} />
      </View>
      <View className="flex-1">
        {mountedIds.map((id) => (
          <RubricPage key={id} rubricId={id} isActive={id === activeRubric.id} />
        ))}
      </View>
    </Screen>
  );
}
