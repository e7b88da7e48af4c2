import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isExpired } from '@/domain/eviction';
import type { Timestamp } from '@/domain/time';
import { removeDuplicates } from '@/utils/collections';

import type { DurableStorage } from './DurableStorage';
import { loadDurableStore } from './loadDurableStore';

interface FlaggedArticle {
  id: string;
  publishedAt: Timestamp;
}

const shardSchema = z.array(z.string());
/** For each shard that can expire, the date of its last change. */
const directorySchema = z.object({ changeDates: z.record(z.string(), z.string()) });

type Directory = z.infer<typeof directorySchema>;

export interface ReadFlagState {
  /** The ids of read articles, by publication date. Only loaded shards are present. */
  shards: Record<string, ReadonlySet<string>>;
}

function toDate(time: Timestamp): string {
  return time.slice(0, 'YYYY-MM-DD'.length);
}

function getShardKey(date: string): string {
  return `read:${date}`;
}

export function isArticleRead({ shards }: ReadFlagState, article: FlaggedArticle): boolean {
  return shards[toDate(article.publishedAt)]?.has(article.id) ?? false;
}

/** Stored apart from articles, so neither eviction nor Clear cache makes an article unread. */
export class ReadFlags {
  readonly state = createStore<ReadFlagState>(() => ({ shards: {} }));

  private constructor(
    private readonly storage: DurableStorage,
    private readonly directory: StoreApi<Directory>,
    private readonly getServerTime: () => Timestamp | null,
  ) {}

  static async load(
    storage: DurableStorage,
    getServerTime: () => Timestamp | null,
  ): Promise<ReadFlags> {
    const directory = await loadDurableStore(storage, 'read', directorySchema, { changeDates: {} });
    return new ReadFlags(storage, directory, getServerTime);
  }

  /** Call before showing `articles`. */
  async loadFlags(articles: readonly FlaggedArticle[]): Promise<void> {
    const dates = removeDuplicates(articles.map(({ publishedAt }) => toDate(publishedAt)));
    await Promise.all(dates.map((date) => this.loadShard(date)));
  }

  async setRead(article: FlaggedArticle, isRead: boolean): Promise<void> {
    const date = toDate(article.publishedAt);
    if (!this.state.getState().shards[date]) await this.loadShard(date);
    const ids = new Set(this.state.getState().shards[date]);
    if (ids.has(article.id) === isRead) return;
    if (isRead) ids.add(article.id);
    else ids.delete(article.id);

    const serverDate = toDate(this.getServerTime() ?? article.publishedAt);
    const { changeDates } = this.directory.getState();
    if (serverDate > (changeDates[date] ?? '')) {
      this.directory.setState({ changeDates: { ...changeDates, [date]: serverDate } });
    }
    await this.saveShard(date, ids);
  }

  /** Removes the flags of shards unchanged since `expiresBefore`, except those of `keptIds`. */
  async removeExpired(
    expiresBefore: Timestamp | null,
    keptIds: ReadonlySet<string>,
  ): Promise<void> {
    const expiryDate = expiresBefore && toDate(expiresBefore);
    for (const [date, changeDate] of Object.entries(this.directory.getState().changeDates)) {
      if (!isExpired(changeDate, expiryDate)) continue;
      await this.loadShard(date);
      const ids = [...(this.state.getState().shards[date] ?? [])];
      await this.saveShard(date, new Set(ids.filter((id) => keptIds.has(id))));
      const { [date]: _, ...changeDates } = this.directory.getState().changeDates;
      this.directory.setState({ changeDates });
    }
  }

  private async loadShard(date: string): Promise<void> {
    if (this.state.getState().shards[date]) return;
    const ids = await this.storage.read(getShardKey(date), shardSchema);
    // A shard that a concurrent call has loaded, and possibly changed, takes precedence.
    this.state.setState(({ shards }) => ({ shards: { [date]: new Set(ids), ...shards } }));
  }

  private async saveShard(date: string, ids: ReadonlySet<string>): Promise<void> {
    this.state.setState(({ shards }) => ({ shards: { ...shards, [date]: ids } }));
    if (ids.size > 0) await this.storage.write(getShardKey(date), [...ids]);
    else await this.storage.remove(getShardKey(date));
  }
}
