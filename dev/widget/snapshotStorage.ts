import type { WidgetSnapshot } from '@/widget/WidgetSnapshot';

/** The localStorage key that stands in for the storage shared by the app and its widget. */
export const SNAPSHOT_STORAGE_KEY = 'hortai.widgetSnapshot';

export function readStoredSnapshot(): WidgetSnapshot | undefined {
  const json = localStorage.getItem(SNAPSHOT_STORAGE_KEY);
  return json === null ? undefined : JSON.parse(json);
}

export function writeStoredSnapshot(snapshot: WidgetSnapshot): void {
  localStorage.setItem(SNAPSHOT_STORAGE_KEY, JSON.stringify(snapshot));
}
