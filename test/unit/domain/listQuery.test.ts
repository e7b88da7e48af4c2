import type * as Api from '@/api/generated/hortai.schemas';
import { matchesQuery } from '@/domain/articleQuery';
import type { FeedFilter, FilterDraft, FilterSelection } from '@/domain/filters';
import { createMyFeedQuery, type QueryContext } from '@/domain/listQuery';
import { toServerFilter } from '@/domain/serverFilter';
import { createDefaultSettings, type Settings } from '@/domain/settings';

import { buildArticle, buildFilterDraft, buildSources } from '../../fakes/builders';

function buildFilter(id: string, overrides: Partial<FilterDraft>): FeedFilter {
  return { ...buildFilterDraft(overrides), id, createdAt: '' };
}

function buildContext(
  selection: Partial<FilterSelection>,
  settings: Partial<Settings> = {},
): QueryContext {
  return {
    settings: { ...createDefaultSettings(['uk'], false), ...settings },
    sources: buildSources(),
    selection: { filters: [], activeFilterIds: [], activeTags: [], ...selection },
  };
}

function pinFilters(...drafts: Partial<FilterDraft>[]): QueryContext {
  const filters = drafts.map((draft, index) => buildFilter(`${index}`, { ...draft, pinned: true }));
  return buildContext({ filters });
}

const energyFilter = buildFilter('energy', { includeTags: ['energy'] });

test.each<[string, boolean, Partial<Api.Article>, QueryContext]>([
  ['a Ukrainian publisher', true, {}, buildContext({}, { language: 'en' })],
  [
    'a publisher in the interface language',
    true,
    { publisherId: 'courier' },
    buildContext({}, { language: 'en' }),
  ],
  ['a publisher in another language', false, { publisherId: 'courier' }, buildContext({})],
  [
    'a publisher switched on',
    true,
    { publisherId: 'courier' },
    buildContext({}, { publisherChoices: { courier: true } }),
  ],
  ['a publisher switched off', false, {}, buildContext({}, { publisherChoices: { obrii: false } })],
  [
    'a rubric switched off',
    false,
    { rubricId: 'sport' },
    buildContext({}, { disabledRubricIds: ['sport'] }),
  ],
  ['a mismatch of an inactive filter', true, {}, buildContext({ filters: [energyFilter] })],
  [
    'a mismatch of an active filter',
    false,
    {},
    buildContext({ filters: [energyFilter], activeFilterIds: ['energy'] }),
  ],
  [
    'one of the include tags',
    true,
    { tags: ['kyiv'] },
    pinFilters({ includeTags: ['energy', 'kyiv'] }),
  ],
  [
    'an exclude tag',
    false,
    { tags: ['kyiv', 'energy'] },
    pinFilters({ includeTags: ['kyiv'], excludeTags: ['energy'] }),
  ],
  [
    'a match of one filter of two',
    false,
    { tags: ['kyiv'] },
    pinFilters({ includeTags: ['kyiv'] }, { rubricIds: ['war'] }),
  ],
  [
    'one active tag of two',
    false,
    { tags: ['kyiv'] },
    buildContext({ activeTags: ['kyiv', 'energy'] }),
  ],
  [
    'a rubric named like the tag',
    false,
    { rubricId: 'economy' },
    buildContext({ activeTags: ['economy'] }),
  ],
])('My feed membership for %s is %s', (_, expected, overrides, context) => {
  expect(matchesQuery(buildArticle(overrides), createMyFeedQuery(context))).toBe(expected);
});

test('the server filter has the smallest tag group and the enabled publishers', () => {
  const context = pinFilters({ includeTags: ['a', 'b'] }, { includeTags: ['c'] });

  expect(toServerFilter(createMyFeedQuery(context), context.sources)).toEqual({
    tags: ['c'],
    publisherIds: ['obrii', 'khvylia'],
  });
});

test.each([
  ['tags', pinFilters({ includeTags: ['a'] }, { excludeTags: ['a'] })],
  ['rubrics', pinFilters({ rubricIds: ['war'] }, { rubricIds: ['sport'] })],
])('contradictory %s need no request', (_, context) => {
  expect(toServerFilter(createMyFeedQuery(context), context.sources)).toBeNull();
});
