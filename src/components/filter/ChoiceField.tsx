import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { normalizeTag } from '@/domain/tags';
import { toggleItem } from '@/utils/collections';

const MAX_COUNT_WITHOUT_SEARCH = 12;
const COLLAPSED_COUNT = 6;

export interface Choice {
  id: string;
  name: string;
}

interface ChoiceFieldProps {
  label: string;
  /** Shown while nothing is selected. */
  emptyHint: string;
  searchPlaceholder: string;
  choices: readonly Choice[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  onFocus: () => void;
}

/** Checkbox chips. A long list gains a search field and collapses around the selected choices. */
export function ChoiceField({
  label,
  emptyHint,
  searchPlaceholder,
  choices,
  selectedIds,
  onChange,
  onFocus,
}: ChoiceFieldProps): ReactElement {
  const { t } = useLingui();
  const [searchText, setSearchText] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = choices.length > MAX_COUNT_WITHOUT_SEARCH;
  const query = normalizeTag(searchText);
  const isCollapsible = isLong && query === '';
  const visibleChoices = choices.filter(({ id, name }, index) =>
    isCollapsible && !isExpanded
      ? index < COLLAPSED_COUNT || selectedIds.includes(id)
      : normalizeTag(name).includes(query),
  );
  const selectedCount = selectedIds.length;
  const totalCount = choices.length;

  return (
    <FormField label={label} hint={selectedCount > 0 ? t`Selected: ${selectedCount}` : emptyHint}>
      {isLong && (
        <SearchField
          placeholder={searchPlaceholder}
          value={searchText}
          onChangeText={setSearchText}
          onFocus={onFocus}
        />
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {visibleChoices.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            icon={selectedIds.includes(id) ? 'check' : 'plus'}
            isSelected={selectedIds.includes(id)}
            onPress={() => onChange(toggleItem(selectedIds, id))}
          />
        ))}
        {isCollapsible && (
          <Chip
            label={isExpanded ? t`Show fewer` : t`Show all ${totalCount}`}
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {query !== '' && visibleChoices.length === 0 && (
          <Text size="small" tone="secondary" className="px-2 py-3">{t`Nothing found`}</Text>
        )}
      </View>
    </FormField>
  );
}
