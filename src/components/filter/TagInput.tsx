import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { SearchField } from '@/components/ui/SearchField';
import { isTagTooLong, MAX_TAG_LENGTH } from '@/domain/tags';
import { useTags } from '@/hooks/useTags';

interface TagInputProps {
  /** The field's accessibility label; defaults to `placeholder`. */
  label?: string;
  placeholder: string;
  /** Resolved tags, shown as removable chips. */
  tags: readonly string[];
  /** The text that is typed but not yet a tag. */
  text: string;
  error?: string;
  onChangeText: (text: string) => void;
  /** Receives a resolved tag that is not in `tags` and is within `MAX_TAG_LENGTH`. */
  onAddTag: (tag: string) => void;
  onRemoveTag: (tag: string) => void;
  onFocus?: () => void;
}

/** A tag is added by a suggestion, the return key or a trailing comma. */
export function TagInput({
  placeholder,
  label = placeholder,
  tags,
  text,
  error,
  onChangeText,
  onAddTag,
  onRemoveTag,
  onFocus,
}: TagInputProps): ReactElement {
  const { t } = useLingui();
  const { getLabel, resolveTag, suggestTags } = useTags();
  const typedTag = resolveTag(text);
  const isTooLong = isTagTooLong(typedTag);
  const suggestions = suggestTags(text, tags);
  // Outlets' own tags are not in the dictionary, so the typed text is offered too.
  const isTypedTagOffered = typedTag !== '' && ![...tags, ...suggestions].includes(typedTag);
  const errorMessage = isTooLong ? t`A tag can have at most ${MAX_TAG_LENGTH} characters` : error;

  function addTag(tag: string): void {
    if (isTagTooLong(tag)) return;
    onChangeText('');
    if (tag !== '' && !tags.includes(tag)) onAddTag(tag);
  }

  function handleChangeText(newText: string): void {
    // A keyboard can correct the word, or move a space, in the same change that adds the comma.
    if (newText.trimEnd().endsWith(',')) {
      addTag(resolveTag(newText));
    } else {
      onChangeText(newText);
    }
  }

  function renderSuggestion(tag: string, tagLabel: string): ReactElement {
    return (
      <Chip
        key={tag}
        label={tagLabel}
        aria-label={t`Add tag ${tagLabel}`}
        icon="plus"
        onPress={() => addTag(tag)}
      />
    );
  }

  function renderTag(tag: string): ReactElement {
    const tagLabel = getLabel(tag);
    return (
      <Chip
        key={tag}
        label={tagLabel}
        aria-label={t`Remove tag ${tagLabel}`}
        isSelected
        trailingIcon="x"
        onPress={() => onRemoveTag(tag)}
      />
    );
  }

  return (
    <View className="gap-1">
      <SearchField
        aria-label={label}
        placeholder={placeholder}
        value={text}
        enterKeyHint="done"
        onChangeText={handleChangeText}
        onFocus={onFocus}
        onSubmitEditing={() => addTag(typedTag)}
      />
      {errorMessage && <FieldError message={errorMessage} />}
      {typedTag !== '' && !isTooLong && (
        <View className="flex-row flex-wrap gap-x-2">
          {suggestions.map((tag) => renderSuggestion(tag, getLabel(tag)))}
          {isTypedTagOffered && renderSuggestion(typedTag, t`“${typedTag}”`)}
        </View>
      )}
      {tags.length > 0 && <View className="flex-row flex-wrap gap-x-2">{tags.map(renderTag)}</View>}
    </View>
  );
}
