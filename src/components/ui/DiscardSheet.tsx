import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  description: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardSheet(props: DiscardSheetProps): ReactElement {
  const { t } = useLingui();
  return (
    <ConfirmSheet
      title={t`Discard changes?`}
      confirmLabel={t`Discard`}
      cancelLabel={t`Keep editing`}
      isDestructive
      {...props}
    />
  );
}
