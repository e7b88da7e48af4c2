import { createAppLifecycle } from '@/platform/phone/appLifecycle';
import { createBackgroundScheduler } from '@/platform/phone/backgroundScheduler';
import { createBilling } from '@/platform/phone/billing';
import { createClock } from '@/platform/phone/clock';
import { createDevicePreferences } from '@/platform/phone/devicePreferences';
import { createFetch } from '@/platform/phone/fetch';
import { createFileStore } from '@/platform/phone/fileStore';
import { createImageCache } from '@/platform/phone/imageCache';
import { createKeyValueStore } from '@/platform/phone/keyValueStore';
import { createLinkSource } from '@/platform/phone/linkSource';
import { createNetworkMonitor } from '@/platform/phone/networkMonitor';
import { createShareSheet } from '@/platform/phone/shareSheet';
import { createWidgetBridge } from '@/platform/phone/widgetBridge';
import { updateWidgets } from '@/widget/widgets';

import type { AppServices } from './AppServices';

export function createProductionServices(): AppServices {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

  return {
    apiUrl,
    fetch: createFetch(),
    keyValueStore: createKeyValueStore(),
    fileStore: createFileStore(),
    imageCache: createImageCache(),
    networkMonitor: createNetworkMonitor(),
    clock: createClock(),
    lifecycle: createAppLifecycle(),
    devicePreferences: createDevicePreferences(),
    billing: createBilling(),
    widgetBridge: createWidgetBridge(updateWidgets),
    backgroundScheduler: createBackgroundScheduler(),
    linkSource: createLinkSource(),
    shareSheet: createShareSheet(),
  };
}
