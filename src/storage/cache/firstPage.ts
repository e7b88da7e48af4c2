import { z } from 'zod';

import { cardSchema } from '@/api/schemas';
import type { ArticleCard } from '@/domain/article';
import type { ArticleQuery } from '@/domain/articleQuery';
import { getPosition, isAfter, type Position } from '@/domain/position';

/** The stored result of one query, which spares a launch the scan for a filter with few matches. */
export const firstPageSchema = z.object({
  queryJson: z.string(),
  cards: z.array(cardSchema),
  /** No other cached article matches the query. */
  isComplete: z.boolean(),
});

export type FirstPage = z.infer<typeof firstPageSchema>;

/** Returns the first `limit` matching cards after `position`, or null if `page` cannot tell. */
export function findInFirstPage(
  page: FirstPage | null,
  query: ArticleQuery,
  position: Position | null,
  limit: number,
): ArticleCard[] | null {
  if (page?.queryJson !== JSON.stringify(query)) return null;
  const cards = page.cards.filter(
    (card) => position === null || isAfter(getPosition(card), position),
  );
  return page.isComplete || cards.length >= limit ? cards.slice(0, limit) : null;
}
