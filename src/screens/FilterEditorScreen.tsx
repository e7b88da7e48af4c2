import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceField } from '@/components/filter/ChoiceField';
import { DeleteFilterButton } from '@/components/filter/DeleteFilterButton';
import { FilterFooter } from '@/components/filter/FilterFooter';
import { FilterNameFields } from '@/components/filter/FilterNameFields';
import { FilterTagField } from '@/components/filter/FilterTagField';
import { useFilterChoices } from '@/components/filter/useFilterChoices';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { FormScreen } from '@/components/ui/FormScreen';
import { EMPTY_FILTER_DRAFT, type FilterDraft } from '@/domain/filters';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { TAG_FIELD_NAMES, useFilterForm } from '@/hooks/useFilterForm';
import { useFilters } from '@/hooks/useFilters';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useRuntime } from '@/hooks/useRuntime';
import { useSectionScroll } from '@/hooks/useSectionScroll';
import type { RootScreenProps } from '@/navigation/routes';

export function FilterEditorScreen({
  navigation,
  route: { params },
}: RootScreenProps<'FilterEditor'>): ReactElement {
  const { t } = useLingui();
  const runtime = useRuntime();
  const { filters } = useFilters();
  // Read once, so that the screen keeps its content while it closes after Delete.
  const [filter] = useState(() => filters.find(({ id }) => id === params?.filterId));
  const initialDraft = filter ?? { ...EMPTY_FILTER_DRAFT, includeTags: params?.includeTags ?? [] };
  const form = useFilterForm(initialDraft, filter?.id);
  const choices = useFilterChoices(initialDraft);
  const discardGuard = useDiscardGuard(form.isDirty);
  const { scrollRef, recordOffset, scrollToSection } = useSectionScroll<keyof FilterDraft>();
  // In a short window a footer and the keyboard would cover the whole form.
  const hasFooter = !useIsShortWindow();

  function saveFilter(draft: FilterDraft): void {
    runtime.filters.saveFilter(draft, filter?.id);
    discardGuard.disable();
    navigation.navigate('Tabs', { screen: 'MyFeed' }, { pop: true });
  }

  function deleteFilter(id: string): void {
    runtime.filters.deleteFilter(id);
    discardGuard.disable();
    navigation.goBack();
  }

  function scrollToFirstError(errors: FieldErrors<FilterDraft>): void {
    const tagFieldName = TAG_FIELD_NAMES.find((name) => errors[name]);
    scrollToSection(errors.name || !tagFieldName ? 'name' : tagFieldName);
  }

  const footer = (
    <FilterFooter
      criteria={form.criteria}
      isSaving={form.isSubmitting}
      onSave={() => form.submit(saveFilter, scrollToFirstError)}
    />
  );

  return (
    <FormScreen
      title={filter ? t`Edit filter` : t`New filter`}
      scrollRef={scrollRef}
      footer={hasFooter && footer}
      actions={
        <>
          {!hasFooter && footer}
          {filter && (
            <DeleteFilterButton filter={filter} onConfirm={() => deleteFilter(filter.id)} />
          )}
        </>
      }
    >
      <FilterNameFields control={form.control} onFocus={() => scrollToSection('name')} />
      {TAG_FIELD_NAMES.map((name) => (
        <View key={name} onLayout={(event) => recordOffset(name, event)}>
          {/* Scrolling on focus leaves room for the suggestions above the keyboard. */}
          <FilterTagField form={form} name={name} onFocus={() => scrollToSection(name)} />
        </View>
      ))}
      <View onLayout={(event) => recordOffset('rubricIds', event)}>
        <ChoiceField
          label={t`Rubrics`}
          emptyHint={t`All rubrics, unless you choose some`}
          searchPlaceholder={t`Find a rubric`}
          choices={choices.rubrics}
          selectedIds={form.criteria.rubricIds}
          onChange={(ids) => form.setCriterion('rubricIds', ids)}
          onFocus={() => scrollToSection('rubricIds')}
        />
      </View>
      <View onLayout={(event) => recordOffset('publisherIds', event)}>
        <ChoiceField
          label={t`Publishers`}
          emptyHint={
            choices.publishers.length > 0
              ? t`All publishers, unless you choose some`
              : t`No publishers to choose from yet`
          }
          searchPlaceholder={t`Find a publisher`}
          choices={choices.publishers}
          selectedIds={form.criteria.publisherIds}
          onChange={(ids) => form.setCriterion('publisherIds', ids)}
          onFocus={() => scrollToSection('publisherIds')}
        />
      </View>
      {discardGuard.isConfirming && (
        <DiscardSheet
          description={t`Your changes to this filter have not been saved.`}
          onConfirm={discardGuard.confirm}
          onCancel={discardGuard.cancel}
        />
      )}
    </FormScreen>
  );
}
