import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { MAX_FILTER_TAG_COUNT } from '@/domain/filters';
import { useRuntime } from '@/hooks/useRuntime';
import type { TabParamList } from '@/navigation/routes';

/** Every search can be saved as a filter. */
export const MAX_SEARCH_TAG_COUNT = MAX_FILTER_TAG_COUNT;

interface SearchTags {
  tags: string[];
  /** Typed, but not yet a tag. */
  text: string;
  /** The last tag was refused because of `MAX_SEARCH_TAG_COUNT`. */
  isOverLimit: boolean;
  setText: (text: string) => void;
  addTag: (tag: string) => void;
  removeTag: (tag: string) => void;
  clearTags: () => void;
}

/** The state of the search field. The route's `tag` parameter replaces it. */
export function useSearchTags(): SearchTags {
  const { history } = useRuntime();
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Search'>>();
  const routeTag = useRoute<RouteProp<TabParamList, 'Search'>>().params?.tag;
  const [appliedRouteTag, setAppliedRouteTag] = useState<string>();
  const [{ tags, isOverLimit }, setSelection] = useState({
    tags: [] as string[],
    isOverLimit: false,
  });
  const [text, setText] = useState('');

  function replaceTags(newTags: string[]): void {
    setSelection({ tags: newTags, isOverLimit: false });
  }

  if (routeTag !== appliedRouteTag) {
    setAppliedRouteTag(routeTag);
    if (routeTag !== undefined) {
      replaceTags([routeTag]);
      setText('');
    }
  }

  // The parameter is cleared once applied, so that the same tag can start another search.
  useEffect(() => {
    if (routeTag === undefined) return;
    history.addRecentTag(routeTag);
    navigation.setParams({ tag: undefined });
  }, [history, navigation, routeTag]);

  function addTag(tag: string): void {
    if (tags.length >= MAX_SEARCH_TAG_COUNT) return setSelection({ tags, isOverLimit: true });
    // The keyboard would cover the results.
    Keyboard.dismiss();
    history.addRecentTag(tag);
    replaceTags([...tags, tag]);
  }

  return {
    tags,
    text,
    isOverLimit,
    setText,
    addTag,
    removeTag: (tag) => replaceTags(tags.filter((other) => other !== tag)),
    clearTags: () => replaceTags([]),
  };
}
