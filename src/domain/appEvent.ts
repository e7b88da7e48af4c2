/** Outcomes of background work that the interface announces. */
export type AppEvent =
  | { type: 'refreshFailed' }
  | { type: 'feedbackSent' }
  | { type: 'feedbackRejected' }
  /** Device storage refused a write, even after part of the cache was evicted. */
  | { type: 'saveFailed' };
