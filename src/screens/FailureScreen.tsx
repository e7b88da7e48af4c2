import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** Replaces the app when device storage cannot be opened or a screen throws. */
export function FailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLingui();
  return (
    <Screen>
      <EmptyState
        icon="alert-triangle"
        tone="warning"
        title={t`Something went wrong`}
        description={t`Try again. If this keeps happening, check that your phone has free space.`}
        action={{ label: t`Retry`, onPress: onRetry }}
      />
    </Screen>
  );
}
