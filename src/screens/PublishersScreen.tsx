import { useLingui } from '@lingui/react/macro';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { MissingCatalogState } from '@/components/publisher/MissingCatalogState';
import { PublisherGrid, PublisherGridSkeleton } from '@/components/publisher/PublisherGrid';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { normalizeTag } from '@/domain/tags';
import { useSortedPublishers } from '@/hooks/useSortedPublishers';
import type { PublishersStackParamList } from '@/navigation/routes';

interface PublisherResultsProps {
  searchText: string;
  onSelect: (publisherId: string) => void;
}

function PublisherResults({ searchText, onSelect }: PublisherResultsProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const publishers = useSortedPublishers();
  const query = normalizeTag(searchText);
  const matches = publishers.filter(
    ({ name, isEnabled }) => isEnabled && normalizeTag(name).includes(query),
  );
  const settingsAction = {
    label: t`Choose publishers`,
    onPress: () => navigation.navigate('FeedSettings', { section: 'publishers' }),
  };

  if (publishers.length === 0) return <MissingCatalogState skeleton={<PublisherGridSkeleton />} />;
  if (matches.length === 0 && query === '') {
    return (
      <EmptyState
        icon="grid"
        title={t`All publishers are switched off`}
        description={t`Switch on at least one to see its news.`}
        action={settingsAction}
      />
    );
  }
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t`Nothing found`}
        description={t`Check the spelling. Publishers that are switched off are not listed here.`}
        action={settingsAction}
      />
    );
  }
  return (
    <>
      <PublisherGrid publishers={matches} onSelect={onSelect} />
      <Button variant="secondary" icon="sliders" {...settingsAction} />
    </>
  );
}

export function PublishersScreen({
  navigation,
}: NativeStackScreenProps<PublishersStackParamList, 'Publishers'>): ReactElement {
  const { t } = useLingui();
  const [searchText, setSearchText] = useState('');
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <ScrollView
        ref={scrollViewRef}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-column grow self-center"
      >
        <TabHeader title={t`Publishers`} />
        <View className="grow gap-4 px-4 pb-4">
          <SearchField
            placeholder={t`Find a publisher`}
            value={searchText}
            onChangeText={setSearchText}
          />
          <PublisherResults
            searchText={searchText}
            onSelect={(publisherId) => navigation.navigate('PublisherFeed', { publisherId })}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}
