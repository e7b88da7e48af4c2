import { countCodePoints } from '@/utils/text';

import { getTermValues, type ArticleQuery, type TermField } from './articleQuery';
import type { Sources } from './sources';
import { MAX_TAG_LENGTH } from './tags';

const MAX_ID_COUNT = 200;

export interface ServerFilter {
  tags?: string[];
  rubricIds?: string[];
  publisherIds?: string[];
}

/** Returns the values of each required group of `field`, without the excluded ones. */
function listGroups(query: ArticleQuery, field: TermField): string[][] {
  const excluded = getTermValues(field, query.excluded);
  return query.required
    .map((group) => getTermValues(field, group))
    .filter((values) => values.length > 0)
    .map((values) => values.filter((value) => !excluded.includes(value)));
}

/** An article has one publisher and one rubric, so their groups intersect. */
function listAllowedIds(
  query: ArticleQuery,
  field: TermField,
  records: readonly { id: string }[],
): string[] | undefined {
  const groups = listGroups(query, field);
  const excluded = getTermValues(field, query.excluded);
  if (groups.length === 0 && excluded.length === 0) return undefined;
  const ids = (groups[0] ?? records.map(({ id }) => id)).filter(
    (id) => !excluded.includes(id) && groups.every((group) => group.includes(id)),
  );
  return ids.length <= MAX_ID_COUNT ? ids : undefined;
}

/**
 * Returns the narrowest API parameters that cover `query`, or null if nothing can match. The API
 * takes one tag group and no exclusions, so the caller applies `query` to the response.
 */
export function toServerFilter(query: ArticleQuery, sources: Sources): ServerFilter | null {
  const [tags] = listGroups(query, 'tag').sort((a, b) => a.length - b.length);
  const filter = {
    tags: tags?.filter((tag) => countCodePoints(tag) <= MAX_TAG_LENGTH),
    rubricIds: listAllowedIds(query, 'rubric', sources.rubrics),
    publisherIds: listAllowedIds(query, 'publisher', sources.publishers),
  };
  const groups = [...query.required, ...Object.values(filter)];
  return groups.some((group) => group?.length === 0) ? null : filter;
}

export function isUnfiltered(filter: ServerFilter): boolean {
  return !filter.tags && !filter.rubricIds && !filter.publisherIds;
}
