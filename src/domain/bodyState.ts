import type { Article } from './article';

export type BodyState =
  | { status: 'ready'; html: string }
  | { status: 'loading' }
  /** The server has not extracted the text yet. */
  | { status: 'pending' }
  /** The text could not be cleaned; the summary is all there is. */
  | { status: 'unavailable' }
  /** The text is not saved, and there is no connection. */
  | { status: 'offline' }
  /** The server no longer has the article. */
  | { status: 'missing' }
  | { status: 'failed' };

/** The state of the request for the server's current version. */
export type Revalidation = 'running' | 'found' | 'notFound' | 'failed' | 'offline';

export function getBodyState(article: Article | null, revalidation: Revalidation): BodyState {
  if (article && article.bodyHtml !== null) return { status: 'ready', html: article.bodyHtml };
  if (article && article.bodyStatus !== 'pending') return { status: 'unavailable' };
  switch (revalidation) {
    case 'running':
      return { status: 'loading' };
    case 'found':
      return { status: 'pending' };
    case 'notFound':
      return { status: 'missing' };
    case 'failed':
    case 'offline':
      return { status: revalidation };
  }
}
