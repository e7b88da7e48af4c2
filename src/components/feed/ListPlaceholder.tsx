import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import type { ListStatus } from '@/store/listStatus';

import { ListSkeleton } from './ListSkeleton';

const SKELETON_CARD_COUNT = 6;

interface ListPlaceholderProps {
  status: ListStatus;
  emptyState: ReactElement;
  onRetry: () => void;
}

/** What a list of news shows instead of rows. */
export function ListPlaceholder({
  status,
  emptyState,
  onRetry,
}: ListPlaceholderProps): ReactElement | null {
  const { t } = useLingui();

  switch (status) {
    case 'ready':
      return null;
    case 'loading':
      return <ListSkeleton cardCount={SKELETON_CARD_COUNT} />;
    case 'empty':
      return emptyState;
    case 'offline':
      return (
        <EmptyState
          tone="warning"
          icon="wifi-off"
          title={t`No saved news yet`}
          description={t`You are offline. News will load once you are connected, and stay on your phone.`}
          action={{ label: t`Retry`, onPress: onRetry }}
        />
      );
    case 'error':
      return (
        <EmptyState
          tone="warning"
          icon="alert-triangle"
          title={t`Couldn't load the news`}
          description={t`The news service is not responding. Try again in a moment.`}
          action={{ label: t`Retry`, onPress: onRetry }}
        />
      );
    case 'cleared':
      return (
        <EmptyState
          icon="download-cloud"
          title={t`Saved news was cleared`}
          description={t`Your bookmarks and settings are still here.`}
          action={{ label: t`Load news`, onPress: onRetry }}
        />
      );
  }
}
