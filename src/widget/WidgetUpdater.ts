import { z } from 'zod';

import type { Runtime } from '@/bootstrap/createRuntime';
import { subscribeToMyFeed } from '@/bootstrap/runtimeActions';
import { decodeValue, encodeValue } from '@/storage/codec';
import { logError } from '@/utils/logError';
import { TaskQueue } from '@/utils/TaskQueue';

import { createSnapshot } from './createSnapshot';

const STORAGE_KEY = 'widgetSnapshot';

const writtenSnapshotSchema = z.object({ json: z.string(), articleIds: z.array(z.string()) });

/** What the widget displays. It is stored, because the widget outlives the process. */
type WrittenSnapshot = z.infer<typeof writtenSnapshotSchema>;

/** Keeps the widget equal to the top of My feed, and its articles in the cache. */
export class WidgetUpdater {
  private readonly queue = new TaskQueue();
  private queuedUpdate: Promise<void> | null = null;
  private writtenJson: string | null = null;
  private releaseArticles: (() => void) | null = null;

  private constructor(private readonly runtime: Runtime) {}

  /** Follows `runtime` for its lifetime. Must resolve before the runtime's first eviction. */
  static async start(runtime: Runtime): Promise<WidgetUpdater> {
    const updater = new WidgetUpdater(runtime);
    const [value] = await runtime.services.keyValueStore.getMany([STORAGE_KEY]);
    const written = decodeValue(value, writtenSnapshotSchema);
    if (written) updater.setWrittenSnapshot(written);

    const requestUpdate = (): void => void updater.update();
    subscribeToMyFeed(runtime, requestUpdate);
    runtime.settings.state.subscribe(requestUpdate);
    runtime.settings.seasonState.subscribe(requestUpdate);
    return updater;
  }

  /**
   * Never rejects: a failed write is repeated by the next update. Calls made during a write share
   * one further update, which reads the state as it is by then.
   */
  update(): Promise<void> {
    this.queuedUpdate ??= this.queue.run(async () => {
      this.queuedUpdate = null;
      await this.writeIfChanged().catch(logError);
    });
    return this.queuedUpdate;
  }

  private async writeIfChanged(): Promise<void> {
    const { services, evictionGuard } = this.runtime;
    const snapshot = await createSnapshot(this.runtime);
    const json = JSON.stringify(snapshot);
    if (json === this.writtenJson) return;

    const written = { json, articleIds: snapshot.headlines.map(({ articleId }) => articleId) };
    // Until the write ends, the widget may display either snapshot.
    const releasePendingArticles = evictionGuard.protect(written.articleIds);
    try {
      await services.widgetBridge.writeSnapshot(snapshot);
      this.setWrittenSnapshot(written);
    } finally {
      releasePendingArticles();
    }
    await services.keyValueStore.setMany([[STORAGE_KEY, encodeValue(written)]]);
  }

  private setWrittenSnapshot({ json, articleIds }: WrittenSnapshot): void {
    this.writtenJson = json;
    this.releaseArticles?.();
    this.releaseArticles = this.runtime.evictionGuard.protect(articleIds);
  }
}
