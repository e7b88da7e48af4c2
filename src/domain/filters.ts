import { z } from 'zod';

import { countCodePoints } from '@/utils/text';

import { isTagTooLong, normalizeTag } from './tags';

export const MAX_FILTER_NAME_LENGTH = 30;
/** Include and exclude tags together. */
export const MAX_FILTER_TAG_COUNT = 10;

const filterDraftSchema = z.object({
  name: z.string(),
  includeTags: z.array(z.string()),
  excludeTags: z.array(z.string()),
  rubricIds: z.array(z.string()),
  publisherIds: z.array(z.string()),
  pinned: z.boolean(),
});

const feedFilterSchema = filterDraftSchema.extend({ id: z.string(), createdAt: z.string() });

export const filterSelectionSchema = z.object({
  filters: z.array(feedFilterSchema),
  activeFilterIds: z.array(z.string()),
  activeTags: z.array(z.string()),
});

export type FilterDraft = z.infer<typeof filterDraftSchema>;
export type FilterCriteria = Omit<FilterDraft, 'name' | 'pinned'>;
export type FeedFilter = z.infer<typeof feedFilterSchema>;
export type FilterSelection = z.infer<typeof filterSelectionSchema>;

export const EMPTY_FILTER_DRAFT: FilterDraft = {
  name: '',
  includeTags: [],
  excludeTags: [],
  rubricIds: [],
  publisherIds: [],
  pinned: false,
};

/** The `message` of a validation issue; the form translates it. */
export type FilterErrorCode =
  'nameRequired' | 'nameTooLong' | 'nameTaken' | 'tooManyTags' | 'tagTooLong' | 'tagConflict';

function validateName(name: string, otherNames: readonly string[]): FilterErrorCode | null {
  if (name === '') return 'nameRequired';
  if (countCodePoints(name) > MAX_FILTER_NAME_LENGTH) return 'nameTooLong';
  return otherNames.map(normalizeTag).includes(normalizeTag(name)) ? 'nameTaken' : null;
}

function validateTags(tags: string[], precedingTags: string[]): FilterErrorCode | null {
  if (tags.some(isTagTooLong)) return 'tagTooLong';
  if (tags.some((tag) => precedingTags.includes(tag))) return 'tagConflict';
  const exceedsLimit = precedingTags.length + tags.length > MAX_FILTER_TAG_COUNT;
  return tags.length > 0 && exceedsLimit ? 'tooManyTags' : null;
}

/** `otherNames` are the names of all filters except the edited one. */
export function createFilterFormSchema(
  otherNames: readonly string[],
): z.ZodType<FilterDraft, FilterDraft> {
  return filterDraftSchema.extend({ name: z.string().trim() }).superRefine((draft, context) => {
    const errors = {
      name: validateName(draft.name, otherNames),
      includeTags: validateTags(draft.includeTags, []),
      excludeTags: validateTags(draft.excludeTags, draft.includeTags),
    };
    for (const [field, message] of Object.entries(errors)) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}

export function listAppliedFilters({ filters, activeFilterIds }: FilterSelection): FeedFilter[] {
  return filters.filter((filter) => filter.pinned || activeFilterIds.includes(filter.id));
}
