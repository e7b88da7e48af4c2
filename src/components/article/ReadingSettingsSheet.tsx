import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemePicker } from '@/components/settings/ThemePicker';
import { LabeledSlider } from '@/components/ui/LabeledSlider';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { FONT_SIZE_RANGE, LINE_SPACING_RANGE, type FontFamily } from '@/domain/settings';
import { useIsTwoPane } from '@/hooks/useIsTwoPane';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { FONT_FAMILIES } from '@/theme/fontFamilies';

export function ReadingSettingsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t, i18n } = useLingui();
  const { settings } = useRuntime();
  const { fontSize, lineSpacing, fontFamily } = useSettings();
  const isTwoPane = useIsTwoPane();
  const fontSegments: Segment<FontFamily>[] = [
    { value: 'literata', label: 'Literata', fontFamily: FONT_FAMILIES.serifBold },
    { value: 'onest', label: 'Onest' },
    { value: 'system', label: t({ message: 'System', context: 'font' }), fontFamily: 'System' },
  ];

  return (
    <Sheet title={t`Reading settings`} isOverFirstPane={isTwoPane} onClose={onClose}>
      <LabeledSlider
        label={t`Font size`}
        valueText={i18n.number(fontSize)}
        value={fontSize}
        range={FONT_SIZE_RANGE}
        onValueChange={(value) => settings.update({ fontSize: value })}
      />
      <LabeledSlider
        label={t`Line spacing`}
        valueText={i18n.number(lineSpacing)}
        value={lineSpacing}
        range={LINE_SPACING_RANGE}
        onValueChange={(value) => settings.update({ lineSpacing: value })}
      />
      <View className="gap-3">
        <SegmentedControl
          label={t`Font`}
          segments={fontSegments}
          value={fontFamily}
          onChange={(value) => settings.update({ fontFamily: value })}
        />
        <ThemePicker />
      </View>
    </Sheet>
  );
}
