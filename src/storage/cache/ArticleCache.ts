import { createStore } from 'zustand/vanilla';

import { mergeVersions, toCard, type Article, type ArticleCard } from '@/domain/article';
import { matchesQuery, type ArticleQuery } from '@/domain/articleQuery';
import { isExpired, selectEvictions, type EvictionTarget } from '@/domain/eviction';
import { getPosition, type Position } from '@/domain/position';
import { applyEviction, reopenRange, type SyncState } from '@/domain/syncState';
import type { Timestamp } from '@/domain/time';
import type { KeyValueStore } from '@/platform/KeyValueStore';
import { isPresent, splitIntoChunks, sumBy } from '@/utils/collections';
import { Emitter } from '@/utils/Emitter';
import { logError } from '@/utils/logError';
import { TaskQueue } from '@/utils/TaskQueue';

import { decodeValue, dropOversizedBody, encodeValue } from '../codec';
import {
  cacheStateSchema,
  EMPTY_CACHE_STATE,
  mergeSummaries,
  type CacheState,
  type SegmentSummary,
} from './cacheState';
import { findInFirstPage } from './firstPage';
import { countRows, findRows, MAX_INDEX_BATCH_SIZE, type IndexSource } from './indexSearch';
import { CACHE_STATE_KEY } from './keys';
import {
  decodeIndex,
  getSegment,
  getSegmentEnd,
  getSegmentStart,
  groupBySegment,
  type IndexEntry,
  type IndexRow,
  type SegmentIndex,
} from './segmentIndex';
import { SegmentStorage } from './SegmentStorage';

/** The changes to the state that precede any change to the segments. */
const CHANGE_STARTED = { needsReconciliation: true, firstPage: null };

export type CacheEvent = { type: 'saved'; cards: ArticleCard[] } | { type: 'cleared' };

/** Committed together with the articles that justify it. */
export interface SyncUpdate {
  apply: (sync: SyncState) => SyncState;
  refreshedAtMs?: number;
}

/** The downloaded articles and the sync state that describes which ones are missing. */
export class ArticleCache {
  readonly state = createStore<CacheState>(() => EMPTY_CACHE_STATE);
  readonly events = new Emitter<CacheEvent>();
  private readonly queue = new TaskQueue();
  private readonly segments: SegmentStorage;

  constructor(private readonly store: KeyValueStore) {
    this.segments = new SegmentStorage(store);
  }

  async load(): Promise<void> {
    const [value] = await this.store.getMany([CACHE_STATE_KEY]);
    const stored = decodeValue(value, cacheStateSchema);
    this.state.setState(stored ?? { needsReconciliation: true });
    // Without the list of segments no query can run, so this case cannot wait for the next write.
    if (!stored) await this.reconcile().catch(logError);
  }

  getSyncState(): SyncState {
    return this.state.getState().sync;
  }

  getByteCount(): number {
    return sumBy(this.state.getState().segments, (summary) => summary.byteCount);
  }

  getArticles(ids: readonly string[]): Promise<(Article | null)[]> {
    return this.segments.readArticles(ids);
  }

  /** Returns the first `limit` matching cards after `position`, in list order. */
  findCards(query: ArticleQuery, position: Position | null, limit: number): Promise<ArticleCard[]> {
    return this.queue.run(
      async () =>
        findInFirstPage(this.state.getState().firstPage, query, position, limit) ??
        this.searchSegments(query, position, limit),
    );
  }

  /** Stores the first `limit` cards of `query`, for `findCards` to use until the cache changes. */
  saveFirstPage(query: ArticleQuery, limit: number): Promise<void> {
    return this.queue.run(async () => {
      if (findInFirstPage(this.state.getState().firstPage, query, null, limit)) return;
      const cards = await this.searchSegments(query, null, limit);
      const isComplete = cards.length < limit;
      await this.commit({ firstPage: { queryJson: JSON.stringify(query), cards, isComplete } });
    });
  }

  /** Reads every index (about 100 bytes an article), so that no later query waits for storage. */
  async preloadIndexes(): Promise<void> {
    for (const batch of splitIntoChunks(this.listSegments(), MAX_INDEX_BATCH_SIZE)) {
      await this.queue.run(() => this.detectDamage(batch));
    }
  }

  countArticles(query: ArticleQuery): Promise<number> {
    return this.queue.run(() => countRows(this.getIndexSource(), query));
  }

  listEntriesSince(time: Timestamp): Promise<IndexEntry[]> {
    return this.queue.run(async () => {
      const segments = this.listSegments().filter((segment) => segment >= getSegment(time));
      const indexes = (await this.segments.readIndexes(segments)).filter(isPresent);
      return indexes.flatMap(decodeIndex).filter(({ publishedAt }) => publishedAt >= time);
    });
  }

  /** Stores the articles that are new, later than the stored version, or damaged. */
  saveArticles(incoming: readonly Article[], update?: SyncUpdate): Promise<void> {
    return this.queue.run(async () => {
      await this.detectDamage(incoming.map(({ publishedAt }) => getSegment(publishedAt)));
      await this.reconcileIfNeeded();
      const { articles, storedIds } = await this.mergeWithStored(incoming);
      const summaries: SegmentSummary[] = [];
      for (const [segment, group] of groupBySegment(articles)) {
        const entries = await this.segments.readEntries(segment);
        const versions = new Map(entries.map(({ id, updatedAt }) => [id, updatedAt]));
        const changed = group.filter(
          ({ id, updatedAt }) => !storedIds.has(id) || versions.get(id) !== updatedAt,
        );
        if (changed.length === 0) continue;
        if (summaries.length === 0) await this.commit(CHANGE_STARTED);
        summaries.push(await this.segments.writeArticles(segment, entries, changed));
      }
      if (summaries.length === 0 && !update) return;
      const { segments, sync, lastRefreshAtMs } = this.state.getState();
      await this.commit({
        segments: mergeSummaries(segments, summaries),
        sync: update?.apply(sync) ?? sync,
        lastRefreshAtMs: update?.refreshedAtMs ?? lastRefreshAtMs,
        needsReconciliation: false,
      });
      this.events.emit({ type: 'saved', cards: articles.map(toCard) });
    });
  }

  /** Evicts one segment per queued task, so that lists can read between them. */
  async evict(target: EvictionTarget): Promise<void> {
    let { excessBytes } = target;
    for (const segment of this.listSegments().reverse()) {
      if (excessBytes <= 0 && !isExpired(getSegmentStart(segment), target.expiresBefore)) return;
      excessBytes -= await this.queue.run(() =>
        this.evictFromSegment(segment, { ...target, excessBytes }),
      );
    }
  }

  /** Repairs the effects of an interrupted change or a damaged index, if there was one. */
  reconcile(): Promise<void> {
    return this.queue.run(() => this.reconcileIfNeeded());
  }

  clear(): Promise<void> {
    return this.queue.run(async () => {
      // A removal succeeds on full storage, and a missing state is rebuilt on launch.
      await this.store.removeMany([CACHE_STATE_KEY]);
      this.state.setState({ ...EMPTY_CACHE_STATE, needsReconciliation: true });
      this.events.emit({ type: 'cleared' });
      await this.segments.removeAll();
      await this.commit({ needsReconciliation: false });
    });
  }

  private listSegments(): number[] {
    return this.state.getState().segments.map(({ segment }) => segment);
  }

  private async commit(changes: Partial<CacheState>): Promise<void> {
    const state = { ...this.state.getState(), ...changes };
    await this.store.setMany([[CACHE_STATE_KEY, encodeValue(state)]]);
    this.state.setState(state);
  }

  private async reconcileIfNeeded(): Promise<void> {
    if (!this.state.getState().needsReconciliation) return;
    const segments = mergeSummaries([], await this.segments.reconcile());
    const lost = this.listSegments().find((old) => !segments.some((kept) => kept.segment === old));
    const sync = this.getSyncState();
    this.state.setState({
      segments,
      firstPage: null,
      sync: lost === undefined ? sync : reopenRange(sync, getSegmentEnd(lost)),
    });
    await this.commit({ needsReconciliation: false });
  }

  /** Reads the indexes of `segments`, and reopens the range of a listed one that is damaged. */
  private async detectDamage(segments: readonly number[]): Promise<(SegmentIndex | null)[]> {
    const indexes = await this.segments.readIndexes(segments);
    segments.forEach((segment, offset) => {
      if (indexes[offset] || !this.listSegments().includes(segment)) return;
      this.state.setState((state) => ({
        segments: state.segments.filter((summary) => summary.segment !== segment),
        sync: reopenRange(state.sync, getSegmentEnd(segment)),
        ...CHANGE_STARTED,
      }));
    });
    return indexes;
  }

  private getIndexSource(): IndexSource {
    return { segments: this.listSegments(), readIndexes: (batch) => this.detectDamage(batch) };
  }

  private async searchSegments(
    query: ArticleQuery,
    position: Position | null,
    limit: number,
  ): Promise<ArticleCard[]> {
    const cards: ArticleCard[] = [];
    let after = position;
    for (;;) {
      const missingCount = limit - cards.length;
      const rows = await findRows(this.getIndexSource(), query, after, missingCount);
      const candidates = await this.segments.readCards(rows);
      const damagedRows = rows.filter((_, offset) => candidates[offset] === null);
      await this.dropDamagedRows(damagedRows).catch(logError);
      cards.push(...candidates.filter(isPresent).filter((card) => matchesQuery(card, query)));
      const lastRow = rows[missingCount - 1];
      if (!lastRow || cards.length === limit) return cards;
      after = getPosition(lastRow);
    }
  }

  /** Also removes a stored version from its segment if the server has changed `publishedAt`. */
  private async mergeWithStored(
    incoming: readonly Article[],
  ): Promise<{ articles: Article[]; storedIds: Set<string> }> {
    const stored = await this.segments.readArticles(incoming.map(({ id }) => id));
    const articles = incoming.map((article, offset) =>
      dropOversizedBody(mergeVersions(stored[offset], article)),
    );
    const moved = stored.filter(
      (old, offset) => old?.publishedAt !== articles[offset]?.publishedAt,
    );
    for (const [segment, group] of groupBySegment(moved.filter(isPresent))) {
      // The article value stays: after an interruption it is the only record of the old segment.
      await this.removeCards(segment, group, this.getSyncState());
    }
    return { articles, storedIds: new Set(stored.filter(isPresent).map(({ id }) => id)) };
  }

  private async dropDamagedRows(rows: readonly IndexRow[]): Promise<void> {
    for (const [segment, damaged] of groupBySegment(rows)) {
      const sync = reopenRange(this.getSyncState(), getSegmentEnd(segment));
      await this.segments.removeArticleValues(damaged);
      await this.removeCards(segment, damaged, sync);
    }
  }

  /** Returns the number of bytes freed. */
  private async evictFromSegment(segment: number, target: EvictionTarget): Promise<number> {
    const byteCount = this.getByteCount();
    await this.detectDamage([segment]);
    const entries = await this.segments.readEntries(segment);
    const candidates = entries.map((entry) => ({ ...entry, time: entry.publishedAt })).reverse();
    const evicted = selectEvictions(candidates, target);
    const newest = evicted[evicted.length - 1];
    if (newest) {
      await this.segments.removeArticleValues(evicted);
      await this.removeCards(segment, evicted, applyEviction(this.getSyncState(), newest.time));
    }
    return byteCount - this.getByteCount();
  }

  /** Commits `sync` before the cards go, so an interruption cannot leave a hidden gap. */
  private async removeCards(
    segment: number,
    articles: readonly { id: string }[],
    sync: SyncState,
  ): Promise<void> {
    const { segments, needsReconciliation } = this.state.getState();
    await this.commit({ sync, ...CHANGE_STARTED });
    const summary = await this.segments.removeCards(segment, new Set(articles.map(({ id }) => id)));
    await this.commit({ segments: mergeSummaries(segments, [summary]), needsReconciliation });
  }
}
