import type { AppServices } from '@/bootstrap/AppServices';

import { API_URL } from './builders';
import { FakeApiServer } from './FakeApiServer';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLinkSource, FakeShareSheet } from './systemUiFakes';
import {
  FakeBilling,
  FakeClock,
  FakeFileStore,
  FakeLifecycle,
  FakeNetworkMonitor,
} from './platformFakes';
import { FakeWidgetBridge } from './FakeWidgetBridge';

export interface TestServices extends AppServices {
  server: FakeApiServer;
  keyValueStore: FakeKeyValueStore;
  fileStore: FakeFileStore;
  networkMonitor: FakeNetworkMonitor;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  billing: FakeBilling;
  widgetBridge: FakeWidgetBridge;
  linkSource: FakeLinkSource;
  shareSheet: FakeShareSheet;
}

/** An English-language phone on Wi-Fi with empty storage, and a server without articles. */
export function createTestServices(): TestServices {
  const clock = new FakeClock();
  const networkMonitor = new FakeNetworkMonitor();
  const isConnected = (): boolean => networkMonitor.status.isConnected;
  const server = new FakeApiServer(isConnected);
  return {
    server,
    apiUrl: API_URL,
    fetch: server.fetch,
    keyValueStore: new FakeKeyValueStore(),
    fileStore: new FakeFileStore(clock, isConnected),
    imageCache: { clear: async () => undefined },
    networkMonitor,
    clock,
    lifecycle: new FakeLifecycle(),
    devicePreferences: { getLanguageCodes: () => ['en'], isDarkMode: () => false },
    billing: new FakeBilling(),
    widgetBridge: new FakeWidgetBridge(),
    backgroundScheduler: { schedulePeriodicTask: async () => undefined },
    linkSource: new FakeLinkSource(),
    shareSheet: new FakeShareSheet(),
  };
}
