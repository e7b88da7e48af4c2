import type { ArticleCard } from './article';

/** A searchable property of an article: a field prefix followed by a value. */
export type Term = string;

export const TERM_PREFIXES = { publisher: '@', rubric: '/', tag: '#' } as const;

export type TermField = keyof typeof TERM_PREFIXES;

/** An article matches if it has a term of every `required` group and no `excluded` term. */
export interface ArticleQuery {
  required: Term[][];
  excluded: Term[];
}

export function toTerms(field: TermField, values: readonly string[]): Term[] {
  return values.map((value) => TERM_PREFIXES[field] + value);
}

export function getTermValues(field: TermField, terms: readonly Term[]): string[] {
  return terms.filter((term) => term.startsWith(TERM_PREFIXES[field])).map((term) => term.slice(1));
}

export function listTerms(card: ArticleCard): Term[] {
  return [
    TERM_PREFIXES.publisher + card.publisherId,
    TERM_PREFIXES.rubric + card.rubricId,
    ...toTerms('tag', card.tags),
  ];
}

export function combineQueries(queries: readonly ArticleQuery[]): ArticleQuery {
  return {
    required: queries.flatMap((query) => query.required),
    excluded: queries.flatMap((query) => query.excluded),
  };
}

export function matchesQuery(card: ArticleCard, query: ArticleQuery): boolean {
  const terms = listTerms(card);
  return (
    query.required.every((group) => group.some((term) => terms.includes(term))) &&
    !terms.some((term) => query.excluded.includes(term))
  );
}
