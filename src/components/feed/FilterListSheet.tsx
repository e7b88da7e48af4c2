import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { SheetAction } from '@/components/ui/SheetAction';
import { useFilters } from '@/hooks/useFilters';

interface FilterListSheetProps {
  onEdit: (filterId: string) => void;
  onClose: () => void;
}

/** The way to a filter's editor that needs no long press. */
export function FilterListSheet({ onEdit, onClose }: FilterListSheetProps): ReactElement {
  const { t } = useLingui();
  const { filters } = useFilters();

  return (
    <Sheet title={t`Edit filters`} onClose={onClose}>
      {filters.map(({ id, name, pinned }) => (
        <SheetAction
          key={id}
          icon={pinned ? 'pin' : 'filter'}
          label={name}
          onPress={() => onEdit(id)}
        />
      ))}
    </Sheet>
  );
}
