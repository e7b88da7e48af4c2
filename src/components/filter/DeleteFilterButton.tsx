import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { RoundButton } from '@/components/ui/RoundButton';
import type { FeedFilter } from '@/domain/filters';

interface DeleteFilterButtonProps {
  filter: FeedFilter;
  onConfirm: () => void;
}

export function DeleteFilterButton({ filter, onConfirm }: DeleteFilterButtonProps): ReactElement {
  const { t } = useLingui();
  const [isConfirming, setIsConfirming] = useState(false);
  const filterName = filter.name;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function handleConfirm(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <RoundButton icon="trash-2" label={t`Delete`} onPress={openSheet} />
      {isConfirming && (
        <ConfirmSheet
          title={t`Delete “${filterName}”?`}
          description={t`The filter will no longer apply to My feed. No news is deleted.`}
          confirmLabel={t`Delete filter`}
          cancelLabel={t`Cancel`}
          isDestructive
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
