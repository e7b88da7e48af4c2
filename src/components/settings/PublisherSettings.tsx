import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MissingCatalogState } from '@/components/publisher/MissingCatalogState';
import { PublisherLogo } from '@/components/publisher/PublisherLogo';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { LANGUAGES, type Language } from '@/domain/language';
import { normalizeTag } from '@/domain/tags';
import { useRuntime } from '@/hooks/useRuntime';
import { useSetting } from '@/hooks/useSettings';
import { useSortedPublishers } from '@/hooks/useSortedPublishers';
import type { PublisherOption } from '@/hooks/useSources';

import { SettingsGroup } from './SettingsGroup';
import { ROW_CLASS_NAME } from './SettingsRow';
import { SwitchRow } from './SwitchRow';

const SKELETON_ROW_COUNT = 6;

const GROUP_TITLES: Record<Language, MessageDescriptor> = {
  uk: msg`In Ukrainian`,
  en: msg`In English`,
  ru: msg`In Russian`,
};

function PublisherRowsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SettingsGroup>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} className={ROW_CLASS_NAME}>
            <SkeletonBlock className="h-9 w-9 rounded-[10px]" />
            <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
            <SkeletonBlock className="ml-auto h-7 w-12 rounded-full" />
          </View>
        ))}
      </SettingsGroup>
    </Skeleton>
  );
}

interface PublisherGroupProps {
  language: Language;
  publishers: readonly PublisherOption[];
}

function PublisherGroup({ language, publishers }: PublisherGroupProps): ReactElement | null {
  const { t } = useLingui();
  const { settings } = useRuntime();
  const storedChoices = useSetting('publisherChoices');
  if (publishers.length === 0) return null;

  const title = t(GROUP_TITLES[language]);
  const areAllEnabled = publishers.every(({ isEnabled }) => isEnabled);
  const actionLabel = areAllEnabled ? t`Turn all off` : t`Turn all on`;

  function toggleAll(): void {
    const choices = Object.fromEntries(publishers.map(({ id }) => [id, !areAllEnabled]));
    settings.update({ publisherChoices: { ...storedChoices, ...choices } });
  }

  return (
    <SettingsGroup
      title={title}
      action={{
        label: actionLabel,
        accessibilityLabel: `${actionLabel}, ${title}`,
        onPress: toggleAll,
      }}
    >
      {publishers.map((publisher) => (
        <SwitchRow
          key={publisher.id}
          leading={<PublisherLogo publisher={publisher} size={36} />}
          label={publisher.name}
          isOn={publisher.isEnabled}
          onChange={(isEnabled) => settings.setPublisherEnabled(publisher.id, isEnabled)}
        />
      ))}
    </SettingsGroup>
  );
}

export function PublisherSettings(): ReactElement {
  const { t } = useLingui();
  const publishers = useSortedPublishers();
  const [searchText, setSearchText] = useState('');
  if (publishers.length === 0) return <MissingCatalogState skeleton={<PublisherRowsSkeleton />} />;

  const query = normalizeTag(searchText);
  const matches = publishers.filter(({ name }) => normalizeTag(name).includes(query));

  return (
    <View className="gap-1">
      <SearchField
        placeholder={t`Find a publisher`}
        value={searchText}
        onChangeText={setSearchText}
      />
      {LANGUAGES.map((language) => (
        <PublisherGroup
          key={language}
          language={language}
          publishers={matches.filter((publisher) => publisher.language === language)}
        />
      ))}
      {matches.length === 0 && (
        <EmptyState
          icon="search"
          title={t`Nothing found`}
          action={{ label: t`Show all publishers`, onPress: () => setSearchText('') }}
        />
      )}
    </View>
  );
}
