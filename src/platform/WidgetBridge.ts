import type { WidgetSnapshot } from '@/widget/WidgetSnapshot';

export interface WidgetBridge {
  /**
   * Replaces what the home-screen widget displays, and reloads it. Each `thumbnailUri` is a
   * `FileStore` URI; the bridge copies the file to storage that the widget can read.
   */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
