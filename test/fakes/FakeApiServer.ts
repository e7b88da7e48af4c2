import { createHash } from 'node:crypto';

import type { Fetch, FetchResponse } from '@/api/ApiClient';
import type * as Api from '@/api/generated/hortai.schemas';
import { compareArticles, getPosition, isAfter } from '@/domain/position';
import { toTimestamp } from '@/domain/time';

import { buildSources, TEST_NOW_MS } from './builders';

/** A number is an HTTP status. `hang` answers only after `releaseRequests`. */
export type ServerFault = number | 'unreachable' | 'hang' | 'loginPage';

function createResponse(status: number, body: string, etag: string | null = null): FetchResponse {
  const headers = { get: (name: string) => (name.toLowerCase() === 'etag' ? etag : null) };
  return { status, headers, text: async () => body };
}

function matchesList(list: string | null, values: readonly string[]): boolean {
  return list === null || list.split(',').some((value) => values.includes(value));
}

/** The HTTP API in memory, behind the `fetch` that the app takes as a service. */
export class FakeApiServer {
  sources: Api.Sources = buildSources();
  /** The server's own clock, from which `updatedAt` is issued. */
  nowMs = TEST_NOW_MS;
  /** Applies to every request, or to those that a function selects. */
  fault: ServerFault | ((url: URL) => ServerFault | null) | null = null;
  readonly requests: URL[] = [];
  readonly feedback: Api.Feedback[] = [];
  private readonly articles = new Map<string, Api.Article>();
  private lastChangeMs = TEST_NOW_MS - 1;
  private heldRequests: (() => void)[] = [];

  constructor(private readonly isConnected: () => boolean = () => true) {}

  readonly fetch: Fetch = async (address, init) => {
    if (!this.isConnected()) throw new TypeError('Network request failed');
    const url = new URL(address);
    this.requests.push(url);
    const fault = typeof this.fault === 'function' ? this.fault(url) : this.fault;
    if (fault === 'unreachable') throw new TypeError('Network request failed');
    if (fault === 'loginPage') return createResponse(200, '<html><body>Sign in</body></html>');
    if (typeof fault === 'number') return createResponse(fault, '{}');
    if (fault === 'hang') await new Promise<void>((resolve) => this.heldRequests.push(resolve));
    return this.respond(url, init);
  };

  /** Adds or replaces articles, giving each the next `updatedAt` in commit order. */
  publish(...articles: Api.Article[]): void {
    for (const article of articles) {
      this.lastChangeMs = Math.max(this.nowMs, this.lastChangeMs + 1);
      this.articles.set(article.id, { ...article, updatedAt: toTimestamp(this.lastChangeMs) });
    }
  }

  updateArticle(id: string, changes: Partial<Api.Article>): void {
    const article = this.articles.get(id);
    if (!article) throw new Error(`The fake server has no article ${id}`);
    this.publish({ ...article, ...changes });
  }

  deleteArticle(id: string): void {
    this.articles.delete(id);
  }

  /** In list order. */
  listArticles(): Api.Article[] {
    return [...this.articles.values()].sort(compareArticles);
  }

  /** Ends the fault and answers the requests that `hang` is holding. */
  releaseRequests(): void {
    this.fault = null;
    for (const release of this.heldRequests.splice(0)) release();
  }

  private respond(url: URL, init: RequestInit): FetchResponse {
    switch (url.pathname) {
      case '/v1/articles':
        return createResponse(200, JSON.stringify(this.selectPage(url.searchParams)));
      case '/v1/sources':
        return this.respondWithSources(init);
      case '/v1/feedback':
        return this.storeFeedback(JSON.parse(String(init.body)));
      default:
        return createResponse(404, '{}');
    }
  }

  private respondWithSources(init: RequestInit): FetchResponse {
    const body = JSON.stringify(this.sources);
    const etag = `"${createHash('sha1').update(body).digest('hex')}"`;
    const headers = (init.headers ?? {}) as Record<string, string>;
    return headers['If-None-Match'] === etag
      ? createResponse(304, '')
      : createResponse(200, body, etag);
  }

  private storeFeedback(message: Api.Feedback): FetchResponse {
    if (!this.feedback.some(({ id }) => id === message.id)) this.feedback.push(message);
    return createResponse(201, '');
  }

  private selectPage(params: URLSearchParams): Api.ArticlePage {
    const since = params.get('since');
    const before = params.get('before');
    const limit = Number(params.get('limit') ?? 100);
    const matching = this.listArticles().filter(
      (article) =>
        (since === null || article.updatedAt > since) &&
        (before === null || isAfter(getPosition(article), before)) &&
        matchesList(params.get('ids'), [article.id]) &&
        matchesList(params.get('rubricIds'), [article.rubricId]) &&
        matchesList(params.get('publisherIds'), [article.publisherId]) &&
        matchesList(params.get('tags'), article.tags),
    );
    const last = matching.length > limit ? matching[limit - 1] : undefined;
    return {
      articles: matching.slice(0, limit),
      nextBefore: last ? getPosition(last) : null,
      nextSince: toTimestamp(this.lastChangeMs),
    };
  }
}
