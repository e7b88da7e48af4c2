import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useRuntime } from '@/hooks/useRuntime';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Replaces a list of publishers until the catalog has been downloaded once. */
export function MissingCatalogState({ skeleton }: { skeleton: ReactElement }): ReactElement {
  const { t } = useLingui();
  const { refresher } = useRuntime();
  const { isOffline, isRefreshing } = useSyncStatus();

  if (isRefreshing) return skeleton;
  return (
    <EmptyState
      tone="warning"
      icon={isOffline ? 'wifi-off' : 'alert-triangle'}
      title={t`Couldn't load the publishers`}
      description={
        isOffline
          ? t`You are offline. The list will load once you are connected.`
          : t`The news service is not responding. Try again in a moment.`
      }
      action={{ label: t`Retry`, onPress: () => void refresher.refresh('manual') }}
    />
  );
}
