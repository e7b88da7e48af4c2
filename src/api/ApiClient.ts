import type { z } from 'zod';

import type { Article } from '@/domain/article';
import type { Sources } from '@/domain/sources';
import type { PageCursors } from '@/domain/syncState';
import { Emitter } from '@/utils/Emitter';
import { runWithTimeout } from '@/utils/runWithTimeout';

import { ApiError } from './ApiError';
import { getGetSourcesUrl, getListArticlesUrl, getSendFeedbackUrl } from './generated/hortai';
import type { Feedback, ListArticlesParams } from './generated/hortai.schemas';
import { articlePageSchema, sourcesSchema } from './schemas';

export const REQUEST_TIMEOUT_MS = 10_000;
export const MAX_PAGE_SIZE = 100;

export interface FetchResponse {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}

export type Fetch = (url: string, init: RequestInit) => Promise<FetchResponse>;

export interface ArticlePage extends PageCursors {
  articles: Article[];
}

export interface VersionedSources {
  sources: Sources;
  etag: string | null;
}

interface CompleteResponse {
  path: string;
  status: number;
  etag: string | null;
  body: string;
}

function assertStatus({ path, status }: CompleteResponse, expectedStatus: number): void {
  if (status !== expectedStatus) {
    throw new ApiError('status', `${path} returned ${status}, expected ${expectedStatus}`, status);
  }
}

function parseBody<Body>(response: CompleteResponse, schema: z.ZodType<Body>): Body {
  assertStatus(response, 200);
  try {
    return schema.parse(JSON.parse(response.body));
  } catch (error) {
    throw new ApiError('invalidResponse', `${response.path} returned an invalid body: ${error}`);
  }
}

/** Every method rejects with an `ApiError`. */
export class ApiClient {
  /** Emits after each request whether a complete response arrived. */
  readonly reachability = new Emitter<boolean>();
  private readonly baseUrl: string;
  private readonly fetch: Fetch;

  constructor(baseUrl: string, fetch: Fetch) {
    this.baseUrl = baseUrl.replace(/\/+$/, '');
    // A global `fetch` must not be called as a method of another object.
    this.fetch = (url, init) => fetch(url, init);
  }

  async listArticles(params: ListArticlesParams, signal?: AbortSignal): Promise<ArticlePage> {
    return parseBody(await this.send(getListArticlesUrl(params), {}, signal), articlePageSchema);
  }

  /** Returns null if `etag` is current. */
  async getSources(etag: string | null, signal?: AbortSignal): Promise<VersionedSources | null> {
    const headers = etag === null ? undefined : { 'If-None-Match': etag };
    const response = await this.send(getGetSourcesUrl(), { headers }, signal);
    // URLSession can answer a 304 with the 200 from its own cache.
    if (response.status === 304 || (etag !== null && response.etag === etag)) return null;
    return { sources: parseBody(response, sourcesSchema), etag: response.etag };
  }

  async sendFeedback(feedback: Feedback): Promise<void> {
    const response = await this.send(getSendFeedbackUrl(), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(feedback),
    });
    assertStatus(response, 201);
  }

  private async send(
    path: string,
    init: RequestInit,
    callerSignal?: AbortSignal,
  ): Promise<CompleteResponse> {
    try {
      const response = await runWithTimeout(REQUEST_TIMEOUT_MS, callerSignal, async (signal) => {
        // A page from the HTTP cache could be older than the sync cursor.
        const head = await this.fetch(this.baseUrl + path, { ...init, cache: 'no-cache', signal });
        return {
          path,
          status: head.status,
          etag: head.headers.get('ETag'),
          body: await head.text(),
        };
      });
      this.reachability.emit(true);
      return response;
    } catch (error) {
      if (callerSignal?.aborted) throw new ApiError('cancelled', `${path} was cancelled`);
      this.reachability.emit(false);
      throw new ApiError('unreachable', `${path} received no response: ${error}`);
    }
  }
}
