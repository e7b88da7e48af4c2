import { combineQueries, toTerms, type ArticleQuery } from './articleQuery';
import { listAppliedFilters, type FilterCriteria, type FilterSelection } from './filters';
import type { Settings } from './settings';
import { isPublisherEnabled, isRubricEnabled, type Sources } from './sources';

export type ListSource =
  | { kind: 'myFeed' }
  | { kind: 'rubric'; rubricId: string }
  | { kind: 'publisher'; publisherId: string }
  /** Matches articles with any of `tags`. */
  | { kind: 'search'; tags: string[] };

export interface QueryContext {
  settings: Settings;
  sources: Sources;
  selection: FilterSelection;
}

function requireAny(terms: string[]): ArticleQuery {
  return { required: [terms], excluded: [] };
}

function excludeDisabledPublishers({ settings, sources }: QueryContext): ArticleQuery {
  const disabled = sources.publishers.filter((other) => !isPublisherEnabled(other, settings));
  const ids = disabled.map(({ id }) => id);
  return { required: [], excluded: toTerms('publisher', ids) };
}

function excludeDisabledRubrics({ settings, sources }: QueryContext): ArticleQuery {
  const ids = sources.rubrics
    .filter((other) => !isRubricEnabled(other, settings))
    .map(({ id }) => id);
  return { required: [], excluded: toTerms('rubric', ids) };
}

function toFilterQuery(criteria: FilterCriteria): ArticleQuery {
  const groups = [
    toTerms('tag', criteria.includeTags),
    toTerms('rubric', criteria.rubricIds),
    toTerms('publisher', criteria.publisherIds),
  ];
  return {
    required: groups.filter((group) => group.length > 0),
    excluded: toTerms('tag', criteria.excludeTags),
  };
}

/** What My feed would list if `criteria` were its only filter. */
export function createFilterQuery(criteria: FilterCriteria, context: QueryContext): ArticleQuery {
  return combineQueries([
    toFilterQuery(criteria),
    excludeDisabledPublishers(context),
    excludeDisabledRubrics(context),
  ]);
}

/** The one definition of My feed, shared by its screen, the widget and image saving. */
export function createMyFeedQuery(context: QueryContext): ArticleQuery {
  return combineQueries([
    ...toTerms('tag', context.selection.activeTags).map((term) => requireAny([term])),
    ...listAppliedFilters(context.selection).map(toFilterQuery),
    excludeDisabledPublishers(context),
    excludeDisabledRubrics(context),
  ]);
}

export function createListQuery(source: ListSource, context: QueryContext): ArticleQuery {
  switch (source.kind) {
    case 'myFeed':
      return createMyFeedQuery(context);
    case 'rubric':
      return combineQueries([
        requireAny(toTerms('rubric', [source.rubricId])),
        excludeDisabledPublishers(context),
      ]);
    case 'publisher':
      return requireAny(toTerms('publisher', [source.publisherId]));
    case 'search':
      return combineQueries([
        requireAny(toTerms('tag', source.tags)),
        excludeDisabledPublishers(context),
      ]);
  }
}
