import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';

import { useBodyNotice, type NoticeStatus } from './useBodyNotice';

interface UnknownArticleProps {
  status: NoticeStatus;
  onRetry: () => void;
  onClose: () => void;
}

/** For an id that neither the device nor the server could resolve, as from an old widget. */
export function UnknownArticle({ status, onRetry, onClose }: UnknownArticleProps): ReactElement {
  const { t } = useLingui();
  const { canRetry, ...notice } = useBodyNotice(status);
  const action = canRetry
    ? { label: t`Retry`, onPress: onRetry }
    : { label: t`Back to the news`, onPress: onClose };

  return <EmptyState {...notice} action={action} />;
}
