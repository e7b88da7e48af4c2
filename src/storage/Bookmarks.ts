import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { articleSchema } from '@/api/schemas';
import { mergeVersions, type Article } from '@/domain/article';
import type { Timestamp } from '@/domain/time';
import { isPresent } from '@/utils/collections';
import { TaskQueue } from '@/utils/TaskQueue';

import { dropOversizedBody } from './codec';
import type { DurableStorage } from './DurableStorage';
import { loadDurableStore } from './loadDurableStore';

/** Most recently added first. */
const bookmarkListSchema = z.object({
  entries: z.array(z.object({ articleId: z.string(), createdAt: z.string() })),
});

export type BookmarkList = z.infer<typeof bookmarkListSchema>;

/** What is needed to undo a removal. */
export interface RemovedBookmark {
  article: Article;
  createdAt: Timestamp;
  listIndex: number;
}

function getArticleKey(id: string): string {
  return `bookmark:${id}`;
}

/** Each bookmark holds a full copy of its article, independent of the cache. */
export class Bookmarks {
  /** Increases when a bookmark is added or its article is updated. */
  readonly revision = createStore(() => 0);
  private readonly articles = new Map<string, Article>();
  private readonly queue = new TaskQueue();

  private constructor(
    private readonly storage: DurableStorage,
    readonly state: StoreApi<BookmarkList>,
  ) {}

  static async load(storage: DurableStorage): Promise<Bookmarks> {
    const state = await loadDurableStore(storage, 'bookmarks', bookmarkListSchema, { entries: [] });
    return new Bookmarks(storage, state);
  }

  listIds(): string[] {
    return this.state.getState().entries.map(({ articleId }) => articleId);
  }

  has(id: string): boolean {
    return this.state.getState().entries.some(({ articleId }) => articleId === id);
  }

  async getArticle(id: string): Promise<Article | null> {
    if (!this.articles.has(id) && this.has(id)) {
      const stored = await this.storage.read(getArticleKey(id), articleSchema);
      if (stored && !this.articles.has(id)) this.articles.set(id, stored);
    }
    return this.articles.get(id) ?? null;
  }

  async listArticles(): Promise<Article[]> {
    return (await Promise.all(this.listIds().map((id) => this.getArticle(id)))).filter(isPresent);
  }

  add(article: Article, createdAt: Timestamp, listIndex = 0): Promise<void> {
    return this.queue.run(async () => {
      if (this.has(article.id)) return;
      const entries = [...this.state.getState().entries];
      entries.splice(listIndex, 0, { articleId: article.id, createdAt });
      // The article is written before the list. If it is refused, a refresh downloads it again.
      const write = this.saveArticle(article);
      this.state.setState({ entries });
      this.revision.setState((revision) => revision + 1);
      await write;
    });
  }

  remove(id: string): Promise<RemovedBookmark | null> {
    return this.queue.run(async () => {
      const article = await this.getArticle(id);
      const { entries } = this.state.getState();
      const listIndex = entries.findIndex(({ articleId }) => articleId === id);
      const entry = entries[listIndex];
      if (!entry) return null;
      this.articles.delete(id);
      this.state.setState({ entries: entries.filter((other) => other !== entry) });
      await this.storage.remove(getArticleKey(id));
      return article && { article, createdAt: entry.createdAt, listIndex };
    });
  }

  /** Applies later versions of those `articles` that are bookmarked. */
  update(articles: readonly Article[]): Promise<void> {
    return this.queue.run(async () => {
      const ids = new Set(this.listIds());
      for (const incoming of articles.filter(({ id }) => ids.has(id))) {
        const stored = await this.getArticle(incoming.id);
        const merged = mergeVersions(stored, dropOversizedBody(incoming));
        if (merged === stored) continue;
        await this.saveArticle(merged);
        this.revision.setState((revision) => revision + 1);
      }
    });
  }

  private saveArticle(article: Article): Promise<void> {
    const storable = dropOversizedBody(article);
    this.articles.set(article.id, storable);
    return this.storage.write(getArticleKey(article.id), storable);
  }
}
