import type { Timestamp } from './time';

export type BodyStatus = 'pending' | 'ready' | 'unavailable';

/** Everything about an article except its body. */
export interface ArticleCard {
  id: string;
  publisherId: string;
  rubricId: string;
  title: string;
  summary: string;
  imageUrl: string | null;
  thumbnailUrl: string | null;
  link: string;
  tags: string[];
  publishedAt: Timestamp;
  updatedAt: Timestamp;
  isExpandedCandidate: boolean;
}

export interface Article extends ArticleCard {
  bodyHtml: string | null;
  bodyStatus: BodyStatus;
}

export function toCard({ bodyHtml, bodyStatus, ...card }: Article): ArticleCard {
  return card;
}

/** A card that is bookmarked without its body is `pending`, whatever the status on the server. */
function isLaterVersion(incoming: Article, stored: Article): boolean {
  if (incoming.updatedAt !== stored.updatedAt) return incoming.updatedAt > stored.updatedAt;
  return stored.bodyStatus === 'pending' && incoming.bodyStatus !== 'pending';
}

/** The later version wins, but a missing body never replaces a stored one. */
export function mergeVersions(stored: Article | null | undefined, incoming: Article): Article {
  if (!stored) return incoming;
  const [earlier, later] = isLaterVersion(incoming, stored)
    ? [stored, incoming]
    : [incoming, stored];
  if (later.bodyHtml !== null || earlier.bodyHtml === null) return later;
  return { ...later, bodyHtml: earlier.bodyHtml, bodyStatus: 'ready' };
}

export function listCardImageUrls(card: ArticleCard): string[] {
  return [card.thumbnailUrl, card.imageUrl].filter((url) => url !== null);
}

/** The server's sanitizer emits double-quoted attributes, so a pattern is sufficient. */
export function listBodyImageUrls(article: Article): string[] {
  const matches = (article.bodyHtml ?? '').matchAll(/<img\b[^>]*?\ssrc="(https?:\/\/[^"]+)"/g);
  return [...matches].map(([, url = '']) => url.replace(/&amp;/g, '&'));
}
