import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SEASONS, type Season } from '@/domain/season';
import type { ThemeId } from '@/domain/themeId';
import { useRuntime } from '@/hooks/useRuntime';
import { useSeason, useSetting } from '@/hooks/useSettings';
import type { IconTint } from '@/theme/palette';

import { IconCircle } from './IconCircle';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { SwitchRow } from './SwitchRow';
import { THEME_NAMES } from './themeNames';
import { ThemePicker } from './ThemePicker';
import { ThemeSwatchGroup } from './ThemeSwatchGroup';

interface SeasonDetails {
  name: MessageDescriptor;
  months: MessageDescriptor;
  icon: IconName;
  tint: IconTint;
}

const SEASON_DETAILS: Record<Season, SeasonDetails> = {
  winter: { name: msg`Winter`, months: msg`December to February`, icon: 'cloud-snow', tint: 'sky' },
  spring: { name: msg`Spring`, months: msg`March to May`, icon: 'droplet', tint: 'green' },
  summer: { name: msg`Summer`, months: msg`June to August`, icon: 'sunrise', tint: 'amber' },
  autumn: { name: msg`Autumn`, months: msg`September to November`, icon: 'wind', tint: 'red' },
};

function SeasonRow({ season }: { season: Season }): ReactElement {
  const { t } = useLingui();
  const { settings } = useRuntime();
  const themeId = useSetting('seasonThemes')[season];
  const isCurrent = useSeason() === season;
  const [isOpen, setIsOpen] = useState(false);
  const { name, months, icon, tint } = SEASON_DETAILS[season];
  const seasonName = t(name);

  function selectTheme(selectedThemeId: ThemeId): void {
    setIsOpen(false);
    settings.setSeasonTheme(season, selectedThemeId);
  }

  return (
    <>
      <SettingsRow
        leading={<IconCircle icon={icon} tint={tint} />}
        label={isCurrent ? t`${seasonName} (now)` : seasonName}
        value={t(THEME_NAMES[themeId])}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={seasonName} onClose={() => setIsOpen(false)}>
          <Text size="small" tone="secondary" className="mb-4">
            {t(months)}
          </Text>
          <ThemeSwatchGroup label={seasonName} value={themeId} onChange={selectTheme} />
        </Sheet>
      )}
    </>
  );
}

export function ThemeSettings(): ReactElement {
  const { t } = useLingui();
  const { settings } = useRuntime();
  const isSeasonAuto = useSetting('seasonAuto');

  return (
    <SettingsGroup title={t`Theme`}>
      <View className="px-2 pb-3 pt-4">
        <ThemePicker />
      </View>
      <SwitchRow
        leading={<IconCircle icon="sun" tint="amber" />}
        label={t`Switch by season`}
        isOn={isSeasonAuto}
        onChange={(seasonAuto) => settings.update({ seasonAuto })}
      />
      {isSeasonAuto && SEASONS.map((season) => <SeasonRow key={season} season={season} />)}
    </SettingsGroup>
  );
}
