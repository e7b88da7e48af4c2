import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { IconCircle } from '@/components/settings/IconCircle';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SwitchRow } from '@/components/settings/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { MAX_FILTER_NAME_LENGTH, type FilterDraft } from '@/domain/filters';
import { countCodePoints } from '@/utils/text';

import { useFilterErrorMessage } from './useFilterErrorMessage';

interface FilterNameFieldsProps {
  control: Control<FilterDraft>;
  onFocus: () => void;
}

/** The two fields that decide how the filter's chip looks: its name and whether it is pinned. */
export function FilterNameFields({ control, onFocus }: FilterNameFieldsProps): ReactElement {
  const { t } = useLingui();
  const { field: name, fieldState } = useController({ control, name: 'name' });
  const { field: pinned } = useController({ control, name: 'pinned' });
  const error = useFilterErrorMessage(fieldState.error);

  return (
    <View className="gap-3">
      <TextField
        field={name}
        label={t`Name`}
        placeholder={t`For example, My city`}
        enterKeyHint="done"
        counter={{ count: countCodePoints(name.value.trim()), limit: MAX_FILTER_NAME_LENGTH }}
        error={error}
        onFocus={onFocus}
      />
      <SettingsGroup>
        <SwitchRow
          leading={<IconCircle icon="pin" tint="violet" />}
          label={t`Pinned`}
          description={t`Always applies to My feed`}
          isOn={pinned.value}
          onChange={pinned.onChange}
        />
      </SettingsGroup>
    </View>
  );
}
