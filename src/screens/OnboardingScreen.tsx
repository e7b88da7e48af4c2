import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RubricTile } from '@/components/feed/RubricTile';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { LargeTitle } from '@/components/ui/LargeTitle';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TileGrid } from '@/components/ui/TileGrid';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { useRuntime } from '@/hooks/useRuntime';
import { useSetting } from '@/hooks/useSettings';
import { useRubrics } from '@/hooks/useSources';

const MIN_TILE_WIDTH = 140;

function LanguageChips(): ReactElement {
  const { t } = useLingui();
  const { settings } = useRuntime();
  const selectedLanguage = useSetting('language');

  return (
    <View
      role="radiogroup"
      aria-label={t`Language`}
      className="shrink flex-row flex-wrap gap-x-1.5"
    >
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          role="radio"
          label={LANGUAGE_NAMES[language]}
          isSelected={language === selectedLanguage}
          onPress={() => settings.update({ language })}
        />
      ))}
    </View>
  );
}

export function OnboardingScreen(): ReactElement {
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  const { settings } = useRuntime();
  const rubrics = useRubrics();
  const hasSelection = rubrics.some(({ isEnabled }) => isEnabled);

  return (
    <Screen>
      <ScrollView
        persistentScrollbar
        contentContainerClassName="w-full max-w-column gap-2 self-center px-4 py-4"
      >
        <View className="mb-2 gap-2 px-1">
          <LargeTitle>{t`What interests you?`}</LargeTitle>
          <Text tone="secondary">{t`Choose rubrics for your feed. You can change them at any time.`}</Text>
        </View>
        <TileGrid minTileWidth={MIN_TILE_WIDTH}>
          {rubrics.map((rubric) => (
            <RubricTile
              key={rubric.id}
              rubric={rubric}
              onToggle={() => settings.setRubricEnabled(rubric.id, !rubric.isEnabled)}
            />
          ))}
        </TileGrid>
      </ScrollView>
      <View className="border-t border-border" style={{ paddingBottom: bottom }}>
        <View className="w-full max-w-column flex-row flex-wrap items-center gap-x-6 gap-y-2 self-center px-4 pb-3 pt-2">
          <LanguageChips />
          <View className="grow basis-60">
            <Button
              label={hasSelection ? t`Continue` : t`Choose at least one rubric`}
              isDisabled={!hasSelection}
              onPress={() => settings.update({ onboarded: true })}
            />
          </View>
        </View>
      </View>
    </Screen>
  );
}
