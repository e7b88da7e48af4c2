import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { DurableStorage } from '@/storage/DurableStorage';
import { loadDurableStore } from '@/storage/loadDurableStore';
import { removeDuplicates } from '@/utils/collections';

const MAX_RECENT_TAG_COUNT = 10;
const MAX_READING_POSITION_COUNT = 100;

/** Both lists are most recent first. */
const historySchema = z.object({
  recentTags: z.array(z.string()),
  readingPositions: z.array(z.object({ articleId: z.string(), fraction: z.number() })),
});

export class HistoryStore {
  private constructor(readonly state: StoreApi<z.infer<typeof historySchema>>) {}

  static async load(storage: DurableStorage): Promise<HistoryStore> {
    const initialState = { recentTags: [], readingPositions: [] };
    return new HistoryStore(
      await loadDurableStore(storage, 'history', historySchema, initialState),
    );
  }

  addRecentTag(tag: string): void {
    this.state.setState(({ recentTags }) => ({
      recentTags: removeDuplicates([tag, ...recentTags]).slice(0, MAX_RECENT_TAG_COUNT),
    }));
  }

  clearRecentTags(): void {
    this.state.setState({ recentTags: [] });
  }

  /** Returns a fraction of the article's height from 0 to 1. */
  getReadingPosition(articleId: string): number {
    const { readingPositions } = this.state.getState();
    return readingPositions.find((position) => position.articleId === articleId)?.fraction ?? 0;
  }

  /** Each call writes to storage, so call it when scrolling ends, not on every frame. */
  saveReadingPosition(articleId: string, fraction: number): void {
    const position = { articleId, fraction: Math.min(Math.max(fraction || 0, 0), 1) };
    this.state.setState(({ readingPositions }) => ({
      readingPositions: [
        position,
        ...readingPositions.filter((other) => other.articleId !== articleId),
      ].slice(0, MAX_READING_POSITION_COUNT),
    }));
  }
}
