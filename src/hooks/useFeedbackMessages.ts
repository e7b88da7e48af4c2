import { useStore } from 'zustand';

import type { FeedbackMessage } from '@/domain/feedback';

import { useRuntime } from './useRuntime';

/** Newest first. */
export function useFeedbackMessages(): FeedbackMessage[] {
  return useStore(useRuntime().feedback.state, ({ messages }) => messages);
}
