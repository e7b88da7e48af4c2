export const CACHE_STATE_KEY = 'cache';

const ARTICLE_PREFIX = 'a:';
const SHARD_PREFIX = 'cards:';
const INDEX_PREFIX = 'index:';

export function getArticleKey(id: string): string {
  return ARTICLE_PREFIX + id;
}

export function getShardKey(segment: number, shard: number): string {
  return `${SHARD_PREFIX}${segment}:${shard}`;
}

export function getIndexKey(segment: number): string {
  return INDEX_PREFIX + segment;
}

export function parseIndexKey(key: string): number | null {
  return key.startsWith(INDEX_PREFIX) ? Number(key.slice(INDEX_PREFIX.length)) : null;
}

export function isCacheContentKey(key: string): boolean {
  return [ARTICLE_PREFIX, SHARD_PREFIX, INDEX_PREFIX].some((prefix) => key.startsWith(prefix));
}
