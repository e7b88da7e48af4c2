import { useLingui } from '@lingui/react/macro';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewInstance } from 'react-native';

import { ArticleListView } from '@/components/feed/ArticleListView';
import { TagInput } from '@/components/filter/TagInput';
import { SearchActions } from '@/components/search/SearchActions';
import { TagShortcuts } from '@/components/search/TagShortcuts';
import { MAX_SEARCH_TAG_COUNT, useSearchTags } from '@/components/search/useSearchTags';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

export function SearchScreen(): ReactElement {
  const { t } = useLingui();
  const { tags, text, isOverLimit, setText, addTag, removeTag, clearTags } = useSearchTags();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useScrollToTop(scrollViewRef);
  const hasTags = tags.length > 0;
  // In a short window the title would push the suggestions under the keyboard.
  const hasTitle = !useIsShortWindow();

  const header = (
    <>
      {hasTitle ? <TabHeader title={t`Search`} /> : <View className="h-3" />}
      <View className={hasTags ? 'gap-1 px-4 pb-3' : 'px-4 pb-1'}>
        <TagInput
          placeholder={hasTags ? t`Add another tag` : t`Find a tag`}
          label={t`Find a tag`}
          tags={tags}
          text={text}
          error={
            isOverLimit ? t`A search can have at most ${MAX_SEARCH_TAG_COUNT} tags` : undefined
          }
          onChangeText={setText}
          onAddTag={addTag}
          onRemoveTag={removeTag}
        />
        {hasTags && <SearchActions tags={tags} />}
      </View>
    </>
  );

  return (
    <Screen>
      {hasTags ? (
        <ArticleListView
          source={{ kind: 'search', tags }}
          header={header}
          emptyState={
            <EmptyState
              icon="search"
              title={t`Nothing found`}
              description={t`Check the spelling or try a broader tag.`}
              action={{ label: t`New search`, onPress: clearTags }}
            />
          }
        />
      ) : (
        <ScrollView
          ref={scrollViewRef}
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className="w-full max-w-column grow self-center">
            {header}
            {text.trim() === '' && <TagShortcuts onSelect={addTag} />}
          </View>
        </ScrollView>
      )}
    </Screen>
  );
}
