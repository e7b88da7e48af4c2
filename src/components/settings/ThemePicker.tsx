import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { ThemeId } from '@/domain/themeId';
import { useRuntime } from '@/hooks/useRuntime';
import { useSetting, useThemeId } from '@/hooks/useSettings';

import { THEME_NAMES } from './themeNames';
import { ThemeSwatchGroup } from './ThemeSwatchGroup';

interface SeasonQuestionProps {
  themeId: ThemeId;
  onConfirm: () => void;
  onCancel: () => void;
}

function SeasonQuestion({ themeId, onConfirm, onCancel }: SeasonQuestionProps): ReactElement {
  const { t } = useLingui();
  const themeName = t(THEME_NAMES[themeId]);
  return (
    <View className="gap-1 rounded-control bg-surface-muted p-3">
      <Text role="heading" weight="bold">{t`Turn off switching by season?`}</Text>
      <Text size="small" tone="secondary">{t`The ${themeName} theme will stay on all year.`}</Text>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <View className="grow">
          <Button label={t`Cancel`} variant="secondary" onPress={onCancel} />
        </View>
        <View className="grow">
          <Button label={t`Turn off`} onPress={onConfirm} />
        </View>
      </View>
    </View>
  );
}

/** Sets the theme. It asks in place, not in a modal, because it is also used inside a `Sheet`. */
export function ThemePicker(): ReactElement {
  const { t } = useLingui();
  const { settings } = useRuntime();
  const themeId = useThemeId();
  const isSeasonAuto = useSetting('seasonAuto');
  const [pendingThemeId, setPendingThemeId] = useState<ThemeId | null>(null);
  if (!isSeasonAuto && pendingThemeId !== null) setPendingThemeId(null);

  function handleChange(selectedThemeId: ThemeId): void {
    if (isSeasonAuto) {
      setPendingThemeId(selectedThemeId);
      AccessibilityInfo.announceForAccessibility(t`Turn off switching by season?`);
    } else {
      settings.selectTheme(selectedThemeId);
    }
  }

  return (
    <View className="gap-3">
      {/* The swatches end the reading sheet, so a question under them would be off the screen. */}
      {pendingThemeId !== null && (
        <SeasonQuestion
          themeId={pendingThemeId}
          onConfirm={() => settings.selectTheme(pendingThemeId)}
          onCancel={() => setPendingThemeId(null)}
        />
      )}
      <ThemeSwatchGroup label={t`Theme`} value={themeId} onChange={handleChange} />
    </View>
  );
}
