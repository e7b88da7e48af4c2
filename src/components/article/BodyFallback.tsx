import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';

import { Summary } from './body/Summary';
import { useBodyNotice, type NoticeStatus } from './useBodyNotice';

interface BodyFallbackProps {
  summary: string;
  status: NoticeStatus;
  onRetry: () => void;
}

/** Replaces the full text with the summary and the reason. */
export function BodyFallback({ summary, status, onRetry }: BodyFallbackProps): ReactElement {
  const { t } = useLingui();
  const { canRetry, ...notice } = useBodyNotice(status);

  return (
    <View className="gap-4">
      {summary !== '' && <Summary text={summary} />}
      <Banner {...notice} />
      {canRetry && <Button label={t`Retry`} icon="refresh-cw" onPress={onRetry} />}
    </View>
  );
}
