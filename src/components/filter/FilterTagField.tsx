import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { FormField } from '@/components/ui/FormField';
import type { FilterForm, TagFieldName } from '@/hooks/useFilterForm';

import { TagInput } from './TagInput';
import { useFilterErrorMessage } from './useFilterErrorMessage';

interface FilterTagFieldProps {
  form: FilterForm;
  name: TagFieldName;
  onFocus: () => void;
}

export function FilterTagField({ form, name, onFocus }: FilterTagFieldProps): ReactElement {
  const { t } = useLingui();
  const error = useFilterErrorMessage(form.errors[name]);
  const tags = form.criteria[name];
  const { label, hint } = {
    includeTags: { label: t`Include tags`, hint: t`Show news with any of these tags` },
    excludeTags: { label: t`Exclude tags`, hint: t`Hide news with any of these tags` },
  }[name];

  function removeTag(tag: string): void {
    const remainingTags = tags.filter((other) => other !== tag);
    form.setCriterion(name, remainingTags);
  }

  return (
    <FormField label={label} hint={hint}>
      <TagInput
        label={label}
        placeholder={t`Add a tag`}
        tags={tags}
        text={form.tagTexts[name]}
        error={error}
        onChangeText={(text) => form.setTagText(name, text)}
        onAddTag={(tag) => form.setCriterion(name, [...tags, tag])}
        onRemoveTag={removeTag}
        onFocus={onFocus}
      />
    </FormField>
  );
}
