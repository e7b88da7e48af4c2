import { useLingui } from '@lingui/react/macro';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { FormField } from '@/components/ui/FormField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useIsTwoPane } from '@/hooks/useIsTwoPane';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';

import { IconCircle } from './IconCircle';
import { SampleCards } from './SampleCards';
import { SettingsGroup } from './SettingsGroup';
import { SwitchRow } from './SwitchRow';

function SegmentedRow<Value extends string>({
  note,
  ...props
}: ComponentProps<typeof SegmentedControl<Value>> & { note?: string }): ReactElement {
  return (
    <View className="gap-2 border-t border-border px-4 pb-4 pt-3">
      <Text weight="medium">{props.label}</Text>
      <SegmentedControl {...props} />
      {note && (
        <Text size="caption" tone="secondary">
          {note}
        </Text>
      )}
    </View>
  );
}

export function AppearanceSettings(): ReactElement {
  const { t } = useLingui();
  const { settings } = useRuntime();
  const values = useSettings();
  // In landscape a sample under the options would be off the screen.
  const isSideBySide = useIsTwoPane();
  const columnClassName = isSideBySide ? 'flex-1' : undefined;

  return (
    <View className={isSideBySide ? 'flex-row gap-4' : 'gap-4'}>
      <View className={columnClassName}>
        <SettingsGroup>
          <SwitchRow
            leading={<IconCircle icon="image" tint="sky" />}
            label={t`Images`}
            isOn={values.showImages}
            onChange={(showImages) => settings.update({ showImages })}
          />
          <SwitchRow
            leading={<IconCircle icon="align-justify" tint="violet" />}
            label={t`Dividers`}
            isOn={values.showDividers}
            onChange={(showDividers) => settings.update({ showDividers })}
          />
          <SegmentedRow
            label={t`Card density`}
            segments={[
              { value: 'compact', label: t`Compact` },
              { value: 'comfortable', label: t`Comfortable` },
            ]}
            value={values.cardDensity}
            onChange={(cardDensity) => settings.update({ cardDensity })}
          />
          <SegmentedRow
            label={t`Expanded cards`}
            note={values.showImages ? undefined : t`Cards expand only while images are on.`}
            segments={[
              { value: 'always', label: t`Always` },
              { value: 'sometimes', label: t`Sometimes` },
              { value: 'never', label: t`Never` },
            ]}
            value={values.expandedMode}
            onChange={(expandedMode) => settings.update({ expandedMode })}
          />
        </SettingsGroup>
      </View>
      <View className={columnClassName}>
        <FormField label={t`Preview`}>
          <SampleCards />
        </FormField>
      </View>
    </View>
  );
}
