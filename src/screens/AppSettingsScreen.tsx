import { useLingui } from '@lingui/react/macro';
import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';

import { IconCircle } from '@/components/settings/IconCircle';
import { OfflineSettings } from '@/components/settings/OfflineSettings';
import { OptionRow } from '@/components/settings/OptionRow';
import { RemoveAdsSheet } from '@/components/settings/RemoveAdsSheet';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { ThemeSettings } from '@/components/settings/ThemeSettings';
import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import type { RootScreenProps } from '@/navigation/routes';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function AppSettingsScreen({ navigation }: RootScreenProps<'AppSettings'>): ReactElement {
  const { t } = useLingui();
  const { settings } = useRuntime();
  const { language, adsRemoved } = useSettings();
  const [isAdsSheetOpen, setIsAdsSheetOpen] = useState(false);
  const version = Constants.expoConfig?.version;

  return (
    <FormScreen title={t`Settings`}>
      <ThemeSettings />
      <OfflineSettings />
      <SettingsGroup title={t`App`}>
        <OptionRow
          leading={<IconCircle icon="globe" tint="green" />}
          label={t`Language`}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(newLanguage) => settings.update({ language: newLanguage })}
        />
        <SettingsRow
          leading={<IconCircle icon="zap" tint="violet" />}
          label={adsRemoved ? t`Ads are removed` : t`Remove ads`}
          onPress={() => setIsAdsSheetOpen(true)}
        />
        <SettingsRow
          leading={<IconCircle icon="message-circle" tint="pink" />}
          label={t`Feedback`}
          onPress={() => navigation.navigate('Feedback')}
        />
        <SettingsRow
          leading={<IconCircle icon="file-text" tint="slate" />}
          label={t`Licences`}
          onPress={() => navigation.navigate('Licences')}
        />
      </SettingsGroup>
      {version && (
        <Text size="small" tone="secondary" className="text-center">
          {t`Hortai, version ${version}`}
        </Text>
      )}
      {isAdsSheetOpen && <RemoveAdsSheet onClose={() => setIsAdsSheetOpen(false)} />}
    </FormScreen>
  );
}
