import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useCallback } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { useShowToast } from '@/components/ui/ToastProvider';
import type { AppEvent } from '@/domain/appEvent';
import { useAppEvents } from '@/hooks/useAppEvents';

const TOASTS: Record<AppEvent['type'], { icon: IconName; message: MessageDescriptor }> = {
  refreshFailed: { icon: 'alert-circle', message: msg`Couldn't refresh` },
  feedbackSent: { icon: 'check-circle', message: msg`Feedback sent. Thank you!` },
  feedbackRejected: { icon: 'alert-circle', message: msg`Couldn't send your feedback` },
  saveFailed: {
    icon: 'hard-drive',
    message: msg`Couldn't save. Free up some space on your phone.`,
  },
};

/** Reports the outcomes of background work, whichever screen is open. */
export function EventToasts(): null {
  const { t } = useLingui();
  const showToast = useShowToast();

  useAppEvents(
    useCallback(
      (event) => {
        const { icon, message } = TOASTS[event.type];
        showToast({ icon, message: t(message) });
      },
      [showToast, t],
    ),
  );
  return null;
}
