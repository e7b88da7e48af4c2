import { createStore } from 'zustand/vanilla';

import { ApiError } from '@/api/ApiError';
import type { AppEvent } from '@/domain/appEvent';
import { getNextRange } from '@/domain/syncState';
import type { Bookmarks } from '@/storage/Bookmarks';
import type { ArticleCache } from '@/storage/cache/ArticleCache';
import { Emitter } from '@/utils/Emitter';
import { logError } from '@/utils/logError';

import type { ArticleDownloader } from './ArticleDownloader';
import type { CacheMaintenance } from './CacheMaintenance';
import type { Connectivity } from './Connectivity';
import type { ImageDownloader } from './ImageDownloader';

/**
 * A `manual` refresh reports every failure, and a `silent` one none. An `automatic` one reports
 * only the first failure after a success, and never a known lack of connection.
 */
export type RefreshTrigger = 'manual' | 'automatic' | 'silent';

export type RefreshOutcome = 'succeeded' | 'failed' | 'cancelled';

export interface RefreshState {
  isRefreshing: boolean;
  /** Null until the first refresh of this process ends. */
  lastOutcome: RefreshOutcome | null;
}

export interface RefresherDependencies {
  cache: ArticleCache;
  bookmarks: Bookmarks;
  downloader: ArticleDownloader;
  imageDownloader: ImageDownloader;
  maintenance: CacheMaintenance;
  connectivity: Connectivity;
  events: Emitter<AppEvent>;
}

interface RefreshRun {
  controller: AbortController;
  triggers: Set<RefreshTrigger>;
  /** The callers that wait for a newest page which has not been requested yet. */
  newestPageCallbacks: (() => void)[];
}

/** Runs one refresh at a time. A further request joins it and makes it fetch the newest page again. */
export class Refresher {
  readonly state = createStore<RefreshState>(() => ({ isRefreshing: false, lastOutcome: null }));
  private run: RefreshRun | null = null;
  private outcome: Promise<RefreshOutcome> = Promise.resolve('cancelled');
  private hasReportedFailure = false;

  constructor(private readonly dependencies: RefresherDependencies) {}

  /** Resolves when the offline window is stored. Images are saved afterwards. Never rejects. */
  refresh(trigger: RefreshTrigger): Promise<RefreshOutcome> {
    void this.refreshNewest(trigger);
    return this.outcome;
  }

  /** Starts the same refresh, but resolves as soon as its first page is stored or has failed. */
  refreshNewest(trigger: RefreshTrigger): Promise<void> {
    return new Promise((resolve) => {
      if (this.run && !this.run.controller.signal.aborted) {
        this.run.triggers.add(trigger);
        this.run.newestPageCallbacks.push(resolve);
        return;
      }
      const run: RefreshRun = {
        controller: new AbortController(),
        triggers: new Set([trigger]),
        newestPageCallbacks: [resolve],
      };
      this.run = run;
      this.outcome = this.outcome.then(() => this.execute(run));
      this.state.setState({ isRefreshing: true });
    });
  }

  /** Replaces the running refresh, whose request is lost with a change of network or a suspension. */
  restart(trigger: RefreshTrigger): Promise<RefreshOutcome> {
    this.run?.controller.abort();
    return this.refresh(trigger);
  }

  /** Keeps the running refresh from reporting a failure. */
  suppressFailureReport(): void {
    this.run?.triggers.clear();
  }

  /** Resolves when the running refresh, if any, has stopped. */
  async cancel(): Promise<void> {
    this.run?.controller.abort();
    if (!this.run) this.state.setState({ lastOutcome: 'cancelled' });
    await Promise.all([this.outcome, this.dependencies.imageDownloader.cancel()]);
  }

  private async execute(run: RefreshRun): Promise<RefreshOutcome> {
    const { cache, maintenance, imageDownloader } = this.dependencies;
    const initialByteCount = cache.getByteCount();
    const { signal } = run.controller;
    let outcome: RefreshOutcome = 'succeeded';
    try {
      do {
        await this.downloadPages(run);
        await this.downloadBookmarkBodies(signal);
        await maintenance.enforceLimits();
      } while (run.newestPageCallbacks.length > 0);
    } catch (error) {
      outcome = signal.aborted ? 'cancelled' : 'failed';
      if (outcome === 'failed') this.reportFailure(error, run.triggers);
    }
    if (outcome === 'succeeded') this.hasReportedFailure = false;
    if (this.run === run) this.run = null;
    this.state.setState({ isRefreshing: this.run !== null, lastOutcome: outcome });
    for (const resolve of run.newestPageCallbacks) resolve();
    if (outcome === 'failed' && cache.getByteCount() > initialByteCount) {
      await maintenance.enforceLimits().catch(logError);
    }
    if (outcome === 'succeeded' && !signal.aborted) void imageDownloader.saveAhead();
    return outcome;
  }

  private async downloadPages(run: RefreshRun): Promise<void> {
    const { cache, downloader, connectivity } = this.dependencies;
    const { signal } = run.controller;
    if (!connectivity.state.getState().isConnected) {
      throw new ApiError('unreachable', 'The device has no connection');
    }
    while (run.newestPageCallbacks.length > 0 || getNextRange(cache.getSyncState())) {
      const callbackCount = run.newestPageCallbacks.length;
      if (callbackCount > 0) await downloader.downloadNewest(signal);
      else await downloader.downloadNextRangePage(signal);
      for (const resolve of run.newestPageCallbacks.splice(0, callbackCount)) resolve();
    }
  }

  private async downloadBookmarkBodies(signal: AbortSignal): Promise<void> {
    const { bookmarks, downloader } = this.dependencies;
    const complete = (await bookmarks.listArticles()).filter(({ bodyHtml }) => bodyHtml !== null);
    const completeIds = new Set(complete.map(({ id }) => id));
    const incompleteIds = bookmarks.listIds().filter((id) => !completeIds.has(id));
    await downloader.downloadArticles(incompleteIds, signal);
  }

  private reportFailure(error: unknown, triggers: ReadonlySet<RefreshTrigger>): void {
    const { connectivity, events } = this.dependencies;
    const { isConnected } = connectivity.state.getState();
    const isUnexpected = isConnected && !this.hasReportedFailure;
    if (triggers.has('manual') || (triggers.has('automatic') && isUnexpected)) {
      this.hasReportedFailure = true;
      events.emit({ type: error instanceof ApiError ? 'refreshFailed' : 'saveFailed' });
    }
  }
}
