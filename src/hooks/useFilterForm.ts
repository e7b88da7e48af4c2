import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control, type FieldErrors } from 'react-hook-form';

import type { FilterCriteria, FilterDraft } from '@/domain/filters';

import { useFilterFormSchema } from './useFilters';
import { useTags } from './useTags';

export const TAG_FIELD_NAMES = ['includeTags', 'excludeTags'] as const;

export type TagFieldName = (typeof TAG_FIELD_NAMES)[number];

const EMPTY_TAG_TEXTS: Record<TagFieldName, string> = { includeTags: '', excludeTags: '' };

export interface FilterForm {
  control: Control<FilterDraft>;
  criteria: FilterCriteria;
  errors: FieldErrors<FilterDraft>;
  /** The text in each tag field that is typed but not yet a tag. */
  tagTexts: Record<TagFieldName, string>;
  isDirty: boolean;
  isSubmitting: boolean;
  setCriterion(name: keyof FilterCriteria, values: string[]): void;
  setTagText(name: TagFieldName, text: string): void;
  /** Turns `tagTexts` into tags, then validates the form. */
  submit(
    onValid: (draft: FilterDraft) => void,
    onInvalid: (errors: FieldErrors<FilterDraft>) => void,
  ): Promise<void>;
}

export function useFilterForm(defaultValues: FilterDraft, filterId?: string): FilterForm {
  const { resolveTags } = useTags();
  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    resolver: zodResolver(useFilterFormSchema(filterId)),
    defaultValues,
    mode: 'onChange',
  });
  const [includeTags, excludeTags, rubricIds, publisherIds] = useWatch({
    control,
    name: ['includeTags', 'excludeTags', 'rubricIds', 'publisherIds'],
  });
  const criteria = { includeTags, excludeTags, rubricIds, publisherIds };
  const [tagTexts, setTagTexts] = useState(EMPTY_TAG_TEXTS);

  return {
    control,
    criteria,
    errors: formState.errors,
    tagTexts,
    isDirty: formState.isDirty || TAG_FIELD_NAMES.some((name) => tagTexts[name].trim() !== ''),
    isSubmitting: formState.isSubmitting,
    setCriterion(name, values) {
      setValue(name, values, { shouldDirty: true });
      // The tag limit and conflicts span both fields.
      void trigger(TAG_FIELD_NAMES);
    },
    setTagText(name, text) {
      setTagTexts((texts) => ({ ...texts, [name]: text }));
    },
    submit(onValid, onInvalid) {
      for (const name of TAG_FIELD_NAMES) {
        setValue(name, resolveTags([...criteria[name], tagTexts[name]]), { shouldDirty: true });
      }
      setTagTexts(EMPTY_TAG_TEXTS);
      return handleSubmit(onValid, onInvalid)();
    },
  };
}
