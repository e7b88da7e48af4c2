import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { formatLastRefresh } from './timeLabels';

/** Says that the rows are saved articles, and how old they are. */
export function OfflineBanner(): ReactElement {
  const { t, i18n } = useLingui();
  const { isOffline, lastRefreshAtMs } = useSyncStatus();
  const nowMs = useCurrentTime();

  return (
    <View className="px-4 pb-3">
      <Banner
        icon={isOffline ? 'wifi-off' : 'alert-triangle'}
        title={
          isOffline ? t`Offline — showing saved news` : t`Service unavailable — showing saved news`
        }
        description={
          lastRefreshAtMs === null ? undefined : formatLastRefresh(i18n, lastRefreshAtMs, nowMs)
        }
      />
    </View>
  );
}
