import type { z } from 'zod';

import type { Article } from '@/domain/article';

export const FORMAT_VERSION = 1;

/**
 * On iOS, AsyncStorage keeps values of up to 1,024 characters in one manifest file that it rewrites
 * whole. Padding gives each value its own file.
 */
const MIN_VALUE_LENGTH = 1025;
/** Android cannot read a value over about 2 MB, and a character takes up to 3 bytes. */
const MAX_BODY_LENGTH = 500_000;

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data }).padEnd(MIN_VALUE_LENGTH);
}

/** Returns null for a missing or damaged value, and for an unknown format version. */
export function decodeValue<Data>(
  value: string | null | undefined,
  schema: z.ZodType<Data>,
): Data | null {
  if (!value) return null;
  try {
    const { version, data } = JSON.parse(value);
    return version === FORMAT_VERSION ? schema.parse(data) : null;
  } catch {
    return null;
  }
}

export function dropOversizedBody(article: Article): Article {
  if ((article.bodyHtml?.length ?? 0) <= MAX_BODY_LENGTH) return article;
  return { ...article, bodyHtml: null, bodyStatus: 'unavailable' };
}
