import { createId } from '@paralleldrive/cuid2';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/ApiClient';
import { isApiError } from '@/api/ApiError';
import type { AppEvent } from '@/domain/appEvent';
import {
  feedbackFormSchema,
  feedbackMessageSchema,
  type FeedbackDraft,
  type FeedbackMessage,
  type FeedbackStatus,
} from '@/domain/feedback';
import { toTimestamp } from '@/domain/time';
import type { Clock } from '@/platform/Clock';
import type { DurableStorage } from '@/storage/DurableStorage';
import { loadDurableStore } from '@/storage/loadDurableStore';
import type { Emitter } from '@/utils/Emitter';
import { TaskQueue } from '@/utils/TaskQueue';

import type { Connectivity } from './Connectivity';

const MAX_SENT_MESSAGE_COUNT = 20;

/** Newest first. */
const stateSchema = z.object({ messages: z.array(feedbackMessageSchema) });

export interface FeedbackQueueDependencies {
  api: ApiClient;
  storage: DurableStorage;
  connectivity: Connectivity;
  clock: Clock;
  events: Emitter<AppEvent>;
}

function isRejection(error: unknown): boolean {
  const status = isApiError(error, 'status') ? (error.status ?? 0) : 0;
  return status >= 400 && status < 500 && status !== 429;
}

export class FeedbackQueue {
  private readonly queue = new TaskQueue();

  private constructor(
    private readonly dependencies: FeedbackQueueDependencies,
    readonly state: StoreApi<z.infer<typeof stateSchema>>,
  ) {}

  static async load(dependencies: FeedbackQueueDependencies): Promise<FeedbackQueue> {
    const { storage } = dependencies;
    const state = await loadDurableStore(storage, 'feedback', stateSchema, { messages: [] });
    return new FeedbackQueue(dependencies, state);
  }

  /** Stores the message, tries to send it, and resolves to its status after that attempt. */
  async submit(draft: FeedbackDraft, replacedId?: string): Promise<FeedbackStatus> {
    const { type, text, sourceUrl } = feedbackFormSchema.parse(draft);
    const message: FeedbackMessage = {
      id: createId(),
      type,
      text,
      sourceUrl: sourceUrl || null,
      status: 'queued',
      createdAt: toTimestamp(this.dependencies.clock.now()),
    };
    this.state.setState(({ messages }) => ({
      messages: [message, ...messages.filter(({ id }) => id !== replacedId)],
    }));
    await this.dependencies.storage.flush();
    await this.sendQueued();
    return this.state.getState().messages.find(({ id }) => id === message.id)?.status ?? 'queued';
  }

  remove(id: string): void {
    this.state.setState(({ messages }) => ({ messages: messages.filter((old) => old.id !== id) }));
  }

  /** Sends oldest first, and stops at the first failure that a retry can resolve. */
  sendQueued(): Promise<void> {
    const { api, connectivity, events } = this.dependencies;
    return this.queue.run(async () => {
      if (!connectivity.state.getState().isConnected) return;
      const queued = this.state.getState().messages.filter(({ status }) => status === 'queued');
      for (const { id, type, text, sourceUrl } of queued.reverse()) {
        try {
          await api.sendFeedback({ id, type, text, sourceUrl });
          this.setStatus(id, 'sent');
          events.emit({ type: 'feedbackSent' });
        } catch (error) {
          if (!isRejection(error)) return;
          this.setStatus(id, 'failed');
          events.emit({ type: 'feedbackRejected' });
        }
      }
    });
  }

  private setStatus(id: string, status: FeedbackStatus): void {
    const messages = this.state
      .getState()
      .messages.map((message) => (message.id === id ? { ...message, status } : message));
    const expired = messages.filter((old) => old.status === 'sent').slice(MAX_SENT_MESSAGE_COUNT);
    this.state.setState({ messages: messages.filter((message) => !expired.includes(message)) });
  }
}
