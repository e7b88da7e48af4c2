import { useLingui } from '@lingui/react/macro';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ArticleListView } from '@/components/feed/ArticleListView';
import { PublisherHeader } from '@/components/publisher/PublisherHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { PublishersStackParamList } from '@/navigation/routes';

export function PublisherFeedScreen({
  navigation,
  route,
}: NativeStackScreenProps<PublishersStackParamList, 'PublisherFeed'>): ReactElement {
  const { t } = useLingui();
  const { publisherId } = route.params;

  return (
    <Screen>
      <PublisherHeader publisherId={publisherId} />
      <ArticleListView
        source={{ kind: 'publisher', publisherId }}
        emptyState={
          <EmptyState
            icon="newspaper"
            title={t`No news from this publisher yet`}
            description={t`Its articles will appear here as soon as they are published.`}
            action={{ label: t`All publishers`, onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
