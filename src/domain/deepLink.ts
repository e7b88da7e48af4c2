export type DeepLink = { kind: 'feed' } | { kind: 'article'; articleId: string };

const ARTICLE_LINK_PATTERN = /^app:\/\/article\/([\w-]{1,64})\/?(?:[?#].*)?$/i;

/** Anything that is not a well-formed article link opens My feed. */
export function parseDeepLink(url: string): DeepLink {
  const articleId = ARTICLE_LINK_PATTERN.exec(url)?.[1];
  return articleId === undefined ? { kind: 'feed' } : { kind: 'article', articleId };
}
