import { removeDuplicates } from '@/utils/collections';
import { countCodePoints } from '@/utils/text';

import type { Language } from './language';
import type { DictionaryTag } from './sources';

export const MAX_TAG_LENGTH = 40;

const MAX_SUGGESTION_COUNT = 8;

/** Must agree with the server; both are tested against server/api/tag-normalization.json. */
export function normalizeTag(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase().replace(/[’ʼ]/g, "'");
}

export function isTagTooLong(tag: string): boolean {
  return countCodePoints(tag) > MAX_TAG_LENGTH;
}

/** The API separates tags with commas, so a tag contains none. */
function normalizeInput(text: string): string {
  return normalizeTag(text.replace(/,/g, ' '));
}

/** Maps every spelling of a dictionary tag, in any language, to the key that articles carry. */
export class TagDictionary {
  private readonly tagsByKey: Map<string, DictionaryTag>;
  private spellingIndex: Map<string, string> | null = null;

  constructor(private readonly tags: readonly DictionaryTag[]) {
    this.tagsByKey = new Map(tags.map((tag) => [tag.key, tag]));
  }

  /** Returns the dictionary key for `text`, or its normalized form if it has none. */
  resolveTag(text: string): string {
    const spelling = normalizeInput(text);
    if (this.tagsByKey.has(spelling)) return spelling;
    return this.getSpellingIndex().get(spelling) ?? spelling;
  }

  /** Returns one tag for a key and all its aliases, in the original order. */
  resolveTags(texts: readonly string[]): string[] {
    return removeDuplicates(texts.map((text) => this.resolveTag(text))).filter((tag) => tag !== '');
  }

  getLabel(tag: string, language: Language): string {
    return this.tagsByKey.get(tag)?.labels[language] ?? tag;
  }

  /** Ranks an exact spelling, a prefix of the label in `language`, any prefix, then a later word. */
  suggestTags(text: string, language: Language, excludedTags: readonly string[] = []): string[] {
    const prefix = normalizeInput(text);
    if (prefix === '') return [];
    const spellings = [...this.getSpellingIndex()];
    const prefixMatches = spellings.filter(([spelling]) => spelling.startsWith(prefix));
    const matches = [
      ...prefixMatches.filter(([spelling]) => spelling === prefix),
      ...prefixMatches.filter(
        ([spelling, key]) => spelling === normalizeTag(this.getLabel(key, language)),
      ),
      ...prefixMatches,
      ...spellings.filter(([spelling]) => spelling.includes(` ${prefix}`)),
    ];
    return removeDuplicates(matches.map(([, key]) => key))
      .filter((key) => !excludedTags.includes(key))
      .slice(0, MAX_SUGGESTION_COUNT);
  }

  /** Built on first use, because launch needs labels only. */
  private getSpellingIndex(): Map<string, string> {
    this.spellingIndex ??= new Map(
      this.tags.flatMap(({ key, labels, aliases }) =>
        [key, ...Object.values(labels).map(normalizeTag), ...aliases].map(
          (spelling) => [spelling, key] as const,
        ),
      ),
    );
    return this.spellingIndex;
  }
}
