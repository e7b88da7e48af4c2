import type { Fetch } from '@/api/ApiClient';
import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { BackgroundScheduler } from '@/platform/BackgroundScheduler';
import type { Billing } from '@/platform/Billing';
import type { Clock } from '@/platform/Clock';
import type { DevicePreferences } from '@/platform/DevicePreferences';
import type { FileStore } from '@/platform/FileStore';
import type { ImageCache } from '@/platform/ImageCache';
import type { KeyValueStore } from '@/platform/KeyValueStore';
import type { LinkSource } from '@/platform/LinkSource';
import type { NetworkMonitor } from '@/platform/NetworkMonitor';
import type { Notifier } from '@/platform/Notifier';
import type { ShareSheet } from '@/platform/ShareSheet';
import type { WidgetBridge } from '@/platform/WidgetBridge';

/** Everything the app takes from its environment. An entry point supplies it. */
export interface AppServices {
  apiUrl: string;
  fetch: Fetch;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  imageCache: ImageCache;
  networkMonitor: NetworkMonitor;
  clock: Clock;
  lifecycle: AppLifecycle;
  devicePreferences: DevicePreferences;
  billing: Billing;
  widgetBridge: WidgetBridge;
  backgroundScheduler: BackgroundScheduler;
  linkSource: LinkSource;
  shareSheet: ShareSheet;
  notifier?: Notifier;
}
