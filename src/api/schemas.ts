import { z } from 'zod';

import { GetSourcesResponse, ListArticlesResponse } from './generated/hortai.zod';

/** An invalid element is skipped, so that one bad record cannot block all others. */
function createLenientArray<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .transform((items) => items.flatMap((item) => itemSchema.safeParse(item).data ?? []));
}

function isDate(timestamp: string): boolean {
  return !Number.isNaN(Date.parse(timestamp));
}

const { articles } = ListArticlesResponse.shape;
const { publishers, rubrics, tags, sponsors } = GetSourcesResponse.shape;

export const articleSchema = articles.element.omit({ fetchedAt: true });

export const cardSchema = articleSchema.omit({ bodyHtml: true, bodyStatus: true });

/** The sync state orders cursors, so it depends on their `<publishedAt>_<id>` form. */
export const positionSchema = z.string().regex(/^\d{4}-[\d-]{5}T[\d:.]{12}Z_/);

export const articlePageSchema = ListArticlesResponse.extend({
  nextBefore: positionSchema.nullable(),
  articles: createLenientArray(
    articleSchema.refine((article) => isDate(article.publishedAt) && isDate(article.updatedAt)),
  ),
});

export const sourcesSchema = GetSourcesResponse.extend({
  publishers: createLenientArray(publishers.element.omit({ feedUrl: true, addedAt: true })),
  rubrics: createLenientArray(rubrics.element.omit({ title: true })),
  tags: createLenientArray(tags.element),
  sponsors: createLenientArray(sponsors.element),
});
