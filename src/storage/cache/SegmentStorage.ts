import { z } from 'zod';

import { articleSchema, cardSchema } from '@/api/schemas';
import { toCard, type Article, type ArticleCard } from '@/domain/article';
import { listTerms } from '@/domain/articleQuery';
import type { KeyValueEntry, KeyValueStore } from '@/platform/KeyValueStore';
import { groupBy, removeDuplicates, splitIntoChunks, sumBy } from '@/utils/collections';
import { countUtf8Bytes } from '@/utils/text';

import { decodeValue, encodeValue } from '../codec';
import type { SegmentSummary } from './cacheState';
import { getArticleKey, getIndexKey, getShardKey, isCacheContentKey, parseIndexKey } from './keys';
import {
  decodeIndex,
  decodeRows,
  encodeIndex,
  getSegment,
  segmentIndexSchema,
  type IndexEntry,
  type IndexRow,
  type SegmentIndex,
} from './segmentIndex';

const CARDS_PER_SHARD = 10;
const REMOVAL_BATCH_SIZE = 500;

/** Cards by id. A card is validated when it is requested, not with its shard. */
const shardSchema = z.record(z.string(), z.unknown());

type Shard = z.infer<typeof shardSchema>;

function getRowShardKey(row: IndexRow): string {
  return getShardKey(getSegment(row.publishedAt), row.shard);
}

function summarize(segment: number, rows: readonly IndexRow[], indexValue: string): SegmentSummary {
  const byteCount = sumBy(rows, (row) => row.byteCount) + countUtf8Bytes(indexValue);
  return { segment, articleCount: rows.length, byteCount };
}

/** Returns a function that assigns each new card to the last shard, or to a new one when full. */
function createShardAllocator(rows: readonly IndexRow[]): () => number {
  const lastShard = rows.reduce((last, { shard }) => Math.max(last, shard), 0);
  let slot = lastShard * CARDS_PER_SHARD + rows.filter(({ shard }) => shard === lastShard).length;
  return () => Math.floor(slot++ / CARDS_PER_SHARD);
}

/**
 * The values of a segment: one per article, card shards, and the index that lists them. The caller
 * serializes all calls except `readArticles`.
 */
export class SegmentStorage {
  private readonly indexes = new Map<number, SegmentIndex | null>();

  constructor(private readonly store: KeyValueStore) {}

  async readArticles(ids: readonly string[]): Promise<(Article | null)[]> {
    const values = await this.store.getMany(ids.map(getArticleKey));
    return values.map((value) => decodeValue(value, articleSchema));
  }

  /** Null stands for a missing or damaged index. */
  async readIndexes(segments: readonly number[]): Promise<(SegmentIndex | null)[]> {
    const unread = removeDuplicates(segments).filter((segment) => !this.indexes.has(segment));
    const values = unread.length > 0 ? await this.store.getMany(unread.map(getIndexKey)) : [];
    unread.forEach((segment, offset) => {
      this.indexes.set(segment, decodeValue(values[offset], segmentIndexSchema));
    });
    return segments.map((segment) => this.indexes.get(segment) ?? null);
  }

  async readEntries(segment: number): Promise<IndexEntry[]> {
    const [index] = await this.readIndexes([segment]);
    return index ? decodeIndex(index) : [];
  }

  /** Null stands for a missing or damaged card. */
  async readCards(rows: readonly IndexRow[]): Promise<(ArticleCard | null)[]> {
    const shards = await this.readShards(rows);
    return rows.map(
      (row) => cardSchema.safeParse(shards.get(getRowShardKey(row))?.[row.id]).data ?? null,
    );
  }

  /** Writes articles, then shards, then the index, so the index never lists unwritten data. */
  async writeArticles(
    segment: number,
    existingEntries: readonly IndexEntry[],
    articles: readonly Article[],
  ): Promise<SegmentSummary> {
    const entries = new Map(existingEntries.map((entry) => [entry.id, entry]));
    const allocateShard = createShardAllocator(existingEntries);
    const changes = articles.map((article) => {
      const { id, publishedAt, updatedAt } = article;
      const card = toCard(article);
      const value = encodeValue(article);
      const entry: IndexEntry = {
        id,
        publishedAt,
        updatedAt,
        shard: entries.get(id)?.shard ?? allocateShard(),
        byteCount: countUtf8Bytes(value) + countUtf8Bytes(JSON.stringify({ [id]: card })),
        terms: listTerms(card),
      };
      entries.set(id, entry);
      return { entry, card, value };
    });

    const shards = await this.readShards(changes.map(({ entry }) => entry));
    for (const { entry, card } of changes) {
      const key = getRowShardKey(entry);
      shards.set(key, { ...shards.get(key), [card.id]: card });
    }
    await this.store.setMany(changes.map(({ card, value }) => [getArticleKey(card.id), value]));
    await this.store.setMany([...shards].map(([key, shard]) => [key, encodeValue(shard)]));
    return this.writeIndex(segment, [...entries.values()]);
  }

  /** Needs no free space, so it can precede the other writes of an eviction. */
  async removeArticleValues(articles: readonly { id: string }[]): Promise<void> {
    await this.removeKeys(articles.map(({ id }) => getArticleKey(id)));
  }

  async removeCards(segment: number, ids: ReadonlySet<string>): Promise<SegmentSummary> {
    const entries = await this.readEntries(segment);
    const removed = entries.filter(({ id }) => ids.has(id));
    const kept = entries.filter(({ id }) => !ids.has(id));
    const keptByShard = groupBy(kept, getRowShardKey);
    const shards = await this.readShards(
      removed.filter((entry) => keptByShard.has(getRowShardKey(entry))),
    );
    const reducedShards = [...shards].map(([key, shard]): KeyValueEntry => {
      const cards = (keptByShard.get(key) ?? []).map(({ id }) => [id, shard[id]]);
      return [key, encodeValue(Object.fromEntries(cards))];
    });
    const shardKeys = removeDuplicates(removed.map(getRowShardKey));
    await this.removeKeys(shardKeys.filter((key) => !keptByShard.has(key)));
    await this.store.setMany(reducedShards);
    return this.writeIndex(segment, kept);
  }

  /** Deletes the values that no valid index lists, and summarizes the segments that remain. */
  async reconcile(): Promise<SegmentSummary[]> {
    this.indexes.clear();
    const orphanKeys = new Set((await this.store.listKeys()).filter(isCacheContentKey));
    const summaries: SegmentSummary[] = [];
    for (const segment of [...orphanKeys].flatMap((key) => parseIndexKey(key) ?? [])) {
      const [value] = await this.store.getMany([getIndexKey(segment)]);
      const index = decodeValue(value, segmentIndexSchema);
      if (!value || !index) continue;
      const rows = decodeRows(index);
      orphanKeys.delete(getIndexKey(segment));
      for (const { id, shard } of rows) {
        orphanKeys.delete(getArticleKey(id));
        orphanKeys.delete(getShardKey(segment, shard));
      }
      summaries.push(summarize(segment, rows, value));
    }
    await this.removeKeys([...orphanKeys]);
    return summaries;
  }

  async removeAll(): Promise<void> {
    this.indexes.clear();
    const keys = (await this.store.listKeys()).filter(isCacheContentKey);
    // Without their indexes, values left by an interruption are orphans that `reconcile` deletes.
    await this.removeKeys(keys.filter((key) => parseIndexKey(key) !== null));
    await this.removeKeys(keys.filter((key) => parseIndexKey(key) === null));
  }

  private async readShards(rows: readonly IndexRow[]): Promise<Map<string, Shard>> {
    const keys = removeDuplicates(rows.map(getRowShardKey));
    const values = await this.store.getMany(keys);
    return new Map(
      keys.map((key, offset) => [key, decodeValue(values[offset], shardSchema) ?? {}]),
    );
  }

  private async writeIndex(segment: number, entries: IndexEntry[]): Promise<SegmentSummary> {
    const index = encodeIndex(entries);
    const value = encodeValue(index);
    if (entries.length > 0) await this.store.setMany([[getIndexKey(segment), value]]);
    else await this.store.removeMany([getIndexKey(segment)]);
    this.indexes.set(segment, entries.length > 0 ? index : null);
    return summarize(segment, entries, value);
  }

  private async removeKeys(keys: readonly string[]): Promise<void> {
    for (const batch of splitIntoChunks(keys, REMOVAL_BATCH_SIZE)) {
      await this.store.removeMany(batch);
    }
  }
}
