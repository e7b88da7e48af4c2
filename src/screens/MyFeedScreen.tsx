import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ArticleListView } from '@/components/feed/ArticleListView';
import { FilterChipRow } from '@/components/feed/FilterChipRow';
import { MyFeedEmptyState } from '@/components/feed/MyFeedEmptyState';
import { formatToday } from '@/components/feed/timeLabels';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCurrentTime } from '@/hooks/useCurrentTime';

function MyFeedHeader(): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const today = formatToday(i18n, useCurrentTime());

  return (
    <>
      <TabHeader
        title={t`My feed`}
        caption={today}
        actions={
          <>
            <RoundButton
              icon="sliders"
              label={t`Feed settings`}
              onPress={() => navigation.navigate('FeedSettings')}
            />
            <RoundButton
              icon="settings"
              label={t`App settings`}
              onPress={() => navigation.navigate('AppSettings')}
            />
          </>
        }
      />
      <FilterChipRow />
    </>
  );
}

export function MyFeedScreen(): ReactElement {
  return (
    <Screen>
      <ArticleListView
        source={{ kind: 'myFeed' }}
        header={<MyFeedHeader />}
        emptyState={<MyFeedEmptyState />}
      />
    </Screen>
  );
}
