/** Increment on an incompatible change: a layout treats any other version as no snapshot. */
export const WIDGET_SNAPSHOT_VERSION = 1;

/** One instant in both display forms. The layout chooses by the date on which it is rendered. */
export interface WidgetTime {
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
  sameDayText: string;
  otherDayText: string;
}

export interface WidgetHeadline {
  articleId: string;
  url: string;
  title: string;
  publisherName: string;
  publishedAt: WidgetTime;
  thumbnailUri?: string;
}

export interface WidgetColors {
  background: string;
  border: string;
  textPrimary: string;
  textSecondary: string;
}

/**
 * Everything that a layout displays, already translated and formatted. iOS stores it as a property
 * list, which cannot hold null, so a missing value is an absent key.
 */
export interface WidgetSnapshot {
  version: typeof WIDGET_SNAPSHOT_VERSION;
  appName: string;
  colors: WidgetColors;
  headlines: WidgetHeadline[];
  /** Displayed when `headlines` is empty. */
  emptyText: string;
  /** The last successful refresh; absent before the first one and after Clear cache. */
  updatedAt?: WidgetTime;
}
