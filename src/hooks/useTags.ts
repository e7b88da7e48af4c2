import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';
import { useSetting } from './useSettings';

export interface TagTools {
  /** The label in the interface language; a tag outside the dictionary is its own label. */
  getLabel(tag: string): string;
  /** The tag to store or search for typed text; empty for blank text. */
  resolveTag(text: string): string;
  /** One tag for a key and all its aliases. */
  resolveTags(texts: readonly string[]): string[];
  suggestTags(text: string, excludedTags: readonly string[]): string[];
  frequentTags: string[];
}

export function useTags(): TagTools {
  const { dictionary, sources } = useStore(useRuntime().catalog.state);
  const language = useSetting('language');
  return useMemo(
    () => ({
      getLabel: (tag) => dictionary.getLabel(tag, language),
      resolveTag: (text) => dictionary.resolveTag(text),
      resolveTags: (texts) => dictionary.resolveTags(texts),
      suggestTags: (text, excludedTags) => dictionary.suggestTags(text, language, excludedTags),
      frequentTags: sources.frequentTags,
    }),
    [dictionary, sources, language],
  );
}

export function useRecentTags(): string[] {
  return useStore(useRuntime().history.state, ({ recentTags }) => recentTags);
}
