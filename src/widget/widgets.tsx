import type { WidgetSnapshot } from './WidgetSnapshot';

/**
 * Stores the snapshot for every widget of the platform, and reloads them. Metro resolves this
 * module to widgets.ios.tsx or widgets.android.tsx; TypeScript takes its signature from here.
 */
export function updateWidgets(_snapshot: WidgetSnapshot): void {
  throw new Error('updateWidgets is implemented only for iOS and Android.');
}
