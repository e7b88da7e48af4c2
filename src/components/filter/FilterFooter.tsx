import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { FilterCriteria } from '@/domain/filters';
import { useFilterMatchCount } from '@/hooks/useFilters';

interface FilterFooterProps {
  criteria: FilterCriteria;
  isSaving: boolean;
  onSave: () => void;
}

export function FilterFooter({ criteria, isSaving, onSave }: FilterFooterProps): ReactElement {
  const { t } = useLingui();
  const matchCount = useFilterMatchCount(criteria);

  return (
    <View className="flex-row items-center justify-between gap-4">
      <View accessible aria-live="polite" className="shrink pl-1">
        <Text weight="bold" tone={matchCount === 0 ? 'warning' : 'primary'}>
          {matchCount === null
            ? t`Counting…`
            : t`${plural(matchCount, { one: '# article', other: '# articles' })}`}
        </Text>
        <Text size="caption" tone="secondary">{t`among saved news`}</Text>
      </View>
      <Button label={t`Save`} isDisabled={isSaving} onPress={onSave} />
    </View>
  );
}
