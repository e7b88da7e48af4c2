import type { WidgetSnapshot } from './WidgetSnapshot';

/** Stores `snapshot` for every widget of the platform, and reloads them. */
export function updateWidgets(snapshot: WidgetSnapshot): void;
