import type { WidgetBridge } from '@/platform/WidgetBridge';
import type { WidgetSnapshot } from '@/widget/WidgetSnapshot';

export class FakeWidgetBridge implements WidgetBridge {
  /** Every completed write, each of which reloads the widget. */
  readonly snapshots: WidgetSnapshot[] = [];
  /** Awaited by each write, so that a test can delay or fail it. */
  beforeWrite: () => Promise<void> = async () => undefined;

  async writeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    await this.beforeWrite();
    this.snapshots.push(snapshot);
  }
}
